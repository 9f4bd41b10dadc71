import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

export default function Divider({ isInset = false }) {
  const backgroundColor = useTheme().border;
  return (
    <View style={[styles.line, isInset && styles.inset, { backgroundColor }]} />
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: SPACING.lg },
});

import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import layout from '../layout.js';

/** Stands for text that has not arrived. */
export default function PlaceholderLines() {
  const backgroundColor = useTheme().neutralBackground;
  return (
    <View testID="placeholder" style={layout.stack}>
      <View style={[styles.line, { backgroundColor }]} />
      <View style={[styles.line, styles.lastLine, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: SPACING.md, borderRadius: RADII.pill },
  lastLine: { width: '60%' },
});

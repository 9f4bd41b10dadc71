import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

export default function ProgressBar({
  label,
  value,
  maxValue,
  color = 'scoreBar',
  trackColor = 'neutralBackground',
}) {
  const colors = useTheme();
  const width = `${(value / maxValue) * 100}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.sm, borderRadius: RADII.pill },
});

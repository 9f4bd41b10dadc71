import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

/** A list card has no padding or gap: its rows define their own. */
export default function Card({
  isList = false,
  isFloating = false,
  background = 'surface',
  style,
  ...props
}) {
  const colors = useTheme();
  return (
    <View
      style={[
        styles.card,
        isList ? styles.list : styles.padded,
        isFloating && styles.floating,
        { backgroundColor: colors[background], borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  list: { overflow: 'hidden' },
  // The border separates the card from a dark backdrop, where no shadow shows.
  floating: { borderWidth: 1, boxShadow: SHADOWS.overlay },
});

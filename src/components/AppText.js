import { StyleSheet, Text } from 'react-native';

import { TYPOGRAPHY } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

// Display sizes are large already. Every other variant scales without limit.
const MAX_FONT_SCALES = { score: 1.3, title: 1.4, heading: 1.6 };

/** variant is a key of TYPOGRAPHY, and color a key of the theme's colors. */
export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...props
}) {
  const colors = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
});

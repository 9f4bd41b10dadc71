import { StyleSheet, TextInput } from 'react-native';

import { SIZES, TYPOGRAPHY } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

export default function AppTextInput({ label, style, ...props }) {
  const colors = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts single-line text off center on iOS.
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    padding: 0,
  },
});

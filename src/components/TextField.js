import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppTextInput from './AppTextInput.js';
import Icon from './Icon.js';
import layout from './layout.js';

/** A boxed single-line input. trailing is a control at its end. */
export default function TextField({
  icon,
  trailing,
  hasError = false,
  background = 'background',
  ...inputProps
}) {
  const colors = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? colors.accent : colors.border;

  return (
    <View
      style={[
        layout.tightRow,
        styles.box,
        !trailing && styles.paddedEnd,
        {
          backgroundColor: colors[background],
          borderColor: hasError ? colors.danger : restingBorder,
        },
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      <AppTextInput
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={layout.fill}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.input,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  paddedEnd: { paddingRight: SPACING.md },
});

import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY, SIZES } from '../constants/theme.js';

/** The base of every control: a role, a label, a 44 point target and a pressed state. */
export default function Touchable({
  label,
  role = 'button',
  disabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && !disabled && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});

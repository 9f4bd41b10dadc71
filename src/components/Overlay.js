import { Animated, Pressable, StyleSheet } from 'react-native';

import { useFadeIn } from '../hooks/useFadeIn.js';
import { useHardwareBack } from '../hooks/useHardwareBack.js';
import { useTheme } from '../hooks/useTheme.js';

/** Dims its parent behind children. Back, Escape and a tap outside call onDismiss. */
export default function Overlay({ onDismiss, style, children }) {
  const backgroundColor = useTheme().backdrop;
  const opacity = useFadeIn();
  useHardwareBack(onDismiss);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor, opacity }, style]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Animated.View>
  );
}

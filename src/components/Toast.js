import { Animated, StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../constants/theme.js';
import { useFadeIn } from '../hooks/useFadeIn.js';
import { useToastStore } from '../hooks/useStores.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';

function ToastMessage({ message, isError }) {
  const backgroundColor = useTheme().inverseBackground;
  const opacity = useFadeIn();

  return (
    <Animated.View
      style={[layout.tightRow, styles.toast, { backgroundColor, opacity }]}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="inverse" />
      <AppText variant="bodyStrong" color="inverse" style={layout.shrink}>
        {message}
      </AppText>
    </Animated.View>
  );
}

export default function Toast({ bottomInset }) {
  const toast = useToastStore(state => state.toast);
  if (toast === null) {
    return null;
  }
  return (
    <View style={[styles.anchor, { bottom: bottomInset + SPACING.md }]}>
      <ToastMessage
        key={toast.id}
        message={toast.message}
        isError={toast.isError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.overlay,
  },
});

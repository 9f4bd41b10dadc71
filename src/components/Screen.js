import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme.js';
import layout from './layout.js';
import Toast from './Toast.js';

/**
 * The frame of every screen. footer stays pinned above the keyboard. overlay
 * covers the screen and hides the rest from screen readers.
 */
export default function Screen({
  header,
  footer,
  overlay,
  hasTabBar = false,
  children,
}) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };

  return (
    <View style={layout.fill}>
      {/* Edge-to-edge Android does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={Boolean(overlay)}
        style={layout.fill}
      >
        {header}
        <View style={[layout.fill, sideInsets]}>
          {children}
          {isFocused && <Toast bottomInset={footer ? 0 : bottomInset} />}
        </View>
        {footer && (
          <View style={[sideInsets, { paddingBottom: bottomInset }]}>
            <View style={[layout.content, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: SPACING.sm, gap: SPACING.sm },
});

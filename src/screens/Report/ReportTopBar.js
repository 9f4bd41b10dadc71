import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText.js';
import BackButton from '../../components/BackButton.js';
import Button from '../../components/Button.js';
import Gradient from '../../components/Gradient.js';
import IconButton from '../../components/IconButton.js';
import layout from '../../components/layout.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFadeIn } from '../../hooks/useFadeIn.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

export const TOP_BAR_HEIGHT = SIZES.touchTarget + SPACING.sm * 2;

const JUMP_LABEL = 'Jump to the listing description';

function SolidBackground() {
  const opacity = useFadeIn();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <Gradient variant="header" />
    </Animated.View>
  );
}

function JumpButton({ onPress }) {
  const props = { icon: 'text-box-outline', variant: 'header', onPress };
  return useIsCompact() ? (
    <IconButton label={JUMP_LABEL} {...props} />
  ) : (
    <Button title="Description" label={JUMP_LABEL} isSmall {...props} />
  );
}

/** Floats over the photo, and turns solid once the photo has scrolled away. */
export default function ReportTopBar({
  title,
  isSolid,
  isMenuOpen,
  onBack,
  onJumpToDescription,
  onOpenMenu,
}) {
  const paddingTop = useSafeAreaInsets().top;
  const variant = isSolid ? 'header' : 'photo';

  return (
    <View style={[styles.bar, { paddingTop }]}>
      {isSolid && <SolidBackground />}
      <View style={[layout.column, layout.tightRow, styles.controls]}>
        <BackButton variant={variant} onPress={onBack} />
        {isSolid && (
          <>
            <AppText
              variant="button"
              color="onBrand"
              numberOfLines={1}
              style={layout.fill}
            >
              {title}
            </AppText>
            <JumpButton onPress={onJumpToDescription} />
          </>
        )}
        <IconButton
          icon="dots-horizontal"
          label="More options"
          aria-expanded={isMenuOpen}
          variant={variant}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // First in the tree for screen readers, and raised above the scroll view.
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  controls: {
    height: TOP_BAR_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});

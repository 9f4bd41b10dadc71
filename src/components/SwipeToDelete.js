import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';

function DeletePanel() {
  const backgroundColor = useTheme().dangerFill;
  return (
    <View aria-hidden style={[layout.center, styles.panel]}>
      <View style={[styles.panelFill, { backgroundColor }]} />
      <Icon name="trash-can-outline" color="onBrand" size={SIZES.iconLarge} />
      <AppText
        variant="captionStrong"
        color="onBrand"
        maxFontSizeMultiplier={1.4}
      >
        Delete
      </AppText>
    </View>
  );
}

const renderDeletePanel = () => <DeletePanel />;

/** A swipe to the left calls onDelete, and the row closes once that settles. */
export default function SwipeToDelete({ itemId, onDelete, children }) {
  const swipeableRef = useRef(null);

  // FlashList recycles rows, and an open swipe must not pass to another item.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return () => swipeable.reset();
  }, [itemId]);

  async function handleOpen() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID={`swipe-${itemId}`}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableWillOpen={handleOpen}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  panel: { width: SIZES.thumbnailWidth },
  // Extends under the row's rounded corners.
  panelFill: {
    ...StyleSheet.absoluteFill,
    left: -SPACING.xxl,
    borderRadius: RADII.card,
  },
});

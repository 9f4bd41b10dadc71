import { useEffect, useRef, useState } from 'react';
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

/**
 * A swipe to the left calls onDelete, and the row closes once that settles.
 * children(isSwiping) renders the row, which must ignore presses while it is true.
 */
export default function SwipeToDelete({ itemId, onDelete, children }) {
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  // FlashList recycles rows, and an open swipe must not pass to another item.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return () => {
      swipeable.reset();
      setIsSwiping(false);
    };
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
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
    >
      {children(isSwiping)}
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

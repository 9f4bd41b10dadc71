import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';
import Touchable from './Touchable.js';

const MAX_CHIP_WIDTH = 280;

/** With detail, the chip also shows a chevron, since it opens a screen. */
export default function PropertyChip({ name, detail, label, onPress }) {
  const backgroundColor = useTheme().accentBackground;
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor }]}>
        <Icon name="home-outline" size={SIZES.iconSmall} />
        <AppText
          variant="captionStrong"
          color="accent"
          numberOfLines={1}
          style={layout.shrink}
        >
          {name}
        </AppText>
        {detail && (
          <>
            <AppText variant="captionStrong" color="accent">
              · {detail}
            </AppText>
            <Icon name="chevron-right" size={SIZES.iconSmall} />
          </>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, maxWidth: MAX_CHIP_WIDTH },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});

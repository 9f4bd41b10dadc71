import { ScrollView, StyleSheet, View } from 'react-native';

import {
  ILLUSTRATION_SWATCHES,
  RADII,
  SIZES,
  SPACING,
} from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';
import layout from './layout.js';
import Message from './Message.js';

function Illustration({ icon }) {
  const colors = useTheme();
  return (
    <View
      style={[
        layout.center,
        styles.circle,
        { backgroundColor: colors.accentBackground },
      ]}
    >
      <Icon name={icon} size={SIZES.iconHero * 2} />
      <View style={[styles.swatches, { borderColor: colors.background }]}>
        {ILLUSTRATION_SWATCHES.map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[styles.swatch, { backgroundColor }]}
          />
        ))}
      </View>
    </View>
  );
}

/** children is the button for the next step. */
export default function EmptyState({ icon, heading, text, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.centeredContent, styles.content]}
    >
      <Message
        picture={<Illustration icon={icon} />}
        heading={heading}
        text={text}
      />
      <View style={styles.action}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xxl, gap: SPACING.md },
  circle: {
    width: SIZES.illustration,
    height: SIZES.illustration,
    borderRadius: RADII.pill,
  },
  swatches: {
    position: 'absolute',
    bottom: -SPACING.sm,
    flexDirection: 'row',
    borderWidth: SPACING.xs,
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
  swatch: { width: SPACING.xl, height: SPACING.xl },
  action: { alignSelf: 'center', minWidth: SIZES.illustration + SPACING.xxl },
});

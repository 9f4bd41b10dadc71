import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import layout from './layout.js';

export default function NumberedList({ items }) {
  const backgroundColor = useTheme().accentBackground;
  return items.map((item, index) => (
    <View key={index} accessible style={layout.topRow}>
      <View style={[layout.center, styles.number, { backgroundColor }]}>
        <AppText variant="captionStrong" color="accent">
          {index + 1}
        </AppText>
      </View>
      <AppText style={layout.fill}>{item}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  number: {
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});

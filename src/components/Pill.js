import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';

export default function Pill({ text, icon, tone = 'accent' }) {
  const backgroundColor = useTheme()[`${tone}Background`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} color={tone} size={SIZES.iconSmall} />}
      <AppText variant="captionStrong" color={tone} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});

import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon.js';
import {
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

export function useScreenOptions() {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const labelGrowth = TYPOGRAPHY.label.lineHeight * (fontScale - 1);

  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: true,
    tabBarLabelStyle: TYPOGRAPHY.label,
    tabBarStyle: [
      styles.tabBar,
      { height: SIZES.tabBar + labelGrowth + insets.bottom },
    ],
  };
}

/** icon names the filled glyph; an inactive tab shows its outlined variant. */
export function createTabOptions(label, icon) {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'accent' : 'textSecondary'}
        size={SIZES.iconLarge}
      />
    ),
  };
}

// A detail screen has no tab and hides the tab bar. Without tabBarItemStyle,
// its empty item would still take a share of the bar's width.
export const DETAIL_OPTIONS = {
  tabBarButton: () => null,
  tabBarItemStyle: { display: 'none' },
  tabBarStyle: { display: 'none' },
};

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: SPACING.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: SHADOWS.tabBar,
    elevation: 0,
  },
});

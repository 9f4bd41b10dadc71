import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Gradient from './Gradient.js';
import layout from './layout.js';

/**
 * leading is drawn before the title, and children below it. A collapsed header
 * drops its title row to leave space for the keyboard.
 */
export default function ScreenHeader({
  title,
  subtitle,
  leading,
  subtitleIcon,
  isCollapsed = false,
  children,
}) {
  const backgroundColor = useTheme().gradientStart;
  const paddingTop = useSafeAreaInsets().top;

  return (
    <View style={[styles.header, { backgroundColor, paddingTop }]}>
      <Gradient variant="header" />
      <View style={[layout.content, isCollapsed && styles.collapsed]}>
        {!isCollapsed && (
          <View style={layout.row}>
            {leading}
            <View style={layout.fill}>
              <AppText
                role="heading"
                variant={leading ? 'heading' : 'title'}
                color="onBrand"
                numberOfLines={3}
              >
                {title}
              </AppText>
              <View style={layout.tightRow}>
                {subtitleIcon}
                <AppText color="onBrand" style={layout.shrink}>
                  {subtitle}
                </AppText>
              </View>
            </View>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    overflow: 'hidden',
  },
  collapsed: { paddingVertical: SPACING.sm },
});

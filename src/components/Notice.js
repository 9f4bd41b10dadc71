import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';

/** A tinted message inside a screen. children are its actions. */
export default function Notice({
  heading,
  advice,
  icon = 'alert-circle-outline',
  tone = 'danger',
  isAnnounced = true,
  children,
}) {
  const backgroundColor = useTheme()[`${tone}Background`];
  useAnnouncement(isAnnounced ? `${heading} ${advice}` : null);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} color={tone} />
        <View style={layout.fill}>
          <AppText variant="captionStrong" color={tone}>
            {heading}
          </AppText>
          <AppText variant="caption" color={tone}>
            {advice}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADII.input },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
});

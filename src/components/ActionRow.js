import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import layout from './layout.js';
import Touchable from './Touchable.js';

/** One action in a list card or a menu. */
export default function ActionRow({
  title,
  icon,
  isDestructive = false,
  isDisabled = false,
  onPress,
}) {
  const enabledColor = isDestructive ? 'danger' : 'textPrimary';
  const color = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      label={title}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="bodyStrong" color={color} style={layout.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.mainButton,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});

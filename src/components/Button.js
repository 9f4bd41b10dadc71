import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Gradient from './Gradient.js';
import Icon from './Icon.js';
import layout from './layout.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { color: 'onBrand', background: 'gradientStart' },
  secondary: { color: 'accent', background: 'accentBackground' },
  danger: { color: 'onBrand', background: 'dangerFill' },
  surface: { color: 'accent', background: 'surface' },
  photo: { color: 'onBrand', background: 'photoControl' },
  header: { color: 'onBrand', background: 'onBrandFill' },
  disabled: { color: 'neutral', background: 'neutralBackground' },
};

export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}) {
  const colors = useTheme();
  const shownVariant = isDisabled ? 'disabled' : variant;
  const { color, background } = VARIANTS[shownVariant];

  return (
    <Touchable
      label={label}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[
        layout.tightRow,
        styles.button,
        isSmall ? styles.small : styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {shownVariant === 'primary' && <Gradient variant="button" />}
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={isSmall ? 'captionStrong' : 'button'}
        color={color}
        isCentered
        style={layout.shrink}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    overflow: 'hidden',
  },
  regular: { minHeight: SIZES.mainButton, borderRadius: RADII.button },
  small: { borderRadius: RADII.input },
});

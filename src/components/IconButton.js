import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';
import layout from './layout.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  plain: { color: 'textSecondary' },
  photo: { color: 'onBrand', background: 'photoControl' },
  header: { color: 'onBrand', background: 'onBrandFill' },
};

export default function IconButton({ icon, variant = 'plain', ...props }) {
  const colors = useTheme();
  const { color, background } = VARIANTS[variant];
  return (
    <Touchable
      style={[
        layout.center,
        styles.button,
        { backgroundColor: colors[background] },
      ]}
      {...props}
    >
      <Icon name={icon} color={color} size={SIZES.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.input },
});

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { SIZES } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';

/** Decorative: the control or text beside it carries the meaning. */
export default function Icon({ name, color = 'accent', size = SIZES.icon }) {
  const colors = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}

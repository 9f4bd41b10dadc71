import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';
import layout from './layout.js';

export default function IconTile({ icon, tone = 'accent', isLarge = false }) {
  const colors = useTheme();
  return (
    <View
      style={[
        layout.center,
        isLarge ? styles.large : styles.regular,
        { backgroundColor: colors[`${tone}Background`] },
      ]}
    >
      <Icon
        name={icon}
        color={tone}
        size={isLarge ? SIZES.iconHero : SIZES.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  regular: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.tile,
  },
  large: {
    width: SIZES.iconTile * 2,
    height: SIZES.iconTile * 2,
    borderRadius: RADII.header,
    alignSelf: 'center',
  },
});

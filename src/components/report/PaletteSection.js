import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import layout from '../layout.js';
import Touchable from '../Touchable.js';

function Swatch({ hex, name, usage }) {
  const copyText = useCopyText();
  const isCompact = useIsCompact();
  const hexText = (
    <AppText variant="captionStrong" color="textSecondary">
      {hex}
    </AppText>
  );

  return (
    <Touchable
      label={`Copy ${hex}, ${name}, ${usage}`}
      onPress={() => copyText(hex, hex)}
      style={[layout.row, styles.swatch]}
    >
      <View style={[styles.color, { backgroundColor: hex }]} />
      <View style={[layout.fill, styles.text]}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {usage}
        </AppText>
        {isCompact && hexText}
      </View>
      {!isCompact && hexText}
      <Icon name="content-copy" color="textSecondary" size={SIZES.iconSmall} />
    </Touchable>
  );
}

export default function PaletteSection({ values }) {
  return (
    <Card isList>
      {values.palette.map((color, index) => (
        <Swatch key={index} {...color} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { paddingRight: SPACING.lg },
  color: { width: '24%', alignSelf: 'stretch' },
  text: { paddingVertical: SPACING.sm },
});

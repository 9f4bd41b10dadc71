import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/theme.js';

const MIN_CELL_WIDTH = 104;

/** Gives its children equal widths, and stacks them when large text needs the width. */
export default function EqualRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_CELL_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

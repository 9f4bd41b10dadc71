import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../constants/theme.js';

const column = {
  width: '100%',
  maxWidth: SIZES.readableColumn,
  alignSelf: 'center',
};

export default StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  spread: { justifyContent: 'space-between' },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.xs },
  center: { alignItems: 'center', justifyContent: 'center' },
  // Keeps lines readable on tablets.
  column,
  content: { ...column, padding: SPACING.lg, gap: SPACING.md },
  centeredContent: {
    ...column,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
});

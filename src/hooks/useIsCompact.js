import { useWindowDimensions } from 'react-native';

import { SIZES } from '../constants/theme.js';

/** Tells whether a narrow screen or large system text leaves little width in a row. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZES.compactScreenWidth;
}

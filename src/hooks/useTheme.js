import { createContext, useContext } from 'react';

import { LIGHT_COLORS } from '../constants/theme.js';

export const ThemeContext = createContext(LIGHT_COLORS);

/** Returns the colors of the current appearance. */
export function useTheme() {
  return useContext(ThemeContext);
}

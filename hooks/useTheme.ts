import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorSchemeName()];
}

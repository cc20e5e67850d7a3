import { COLORS, type ColorScheme } from '@/theme';

function createPalette(
  scheme: ColorScheme,
  colors: Record<'land' | 'urban' | 'park' | 'road' | 'water' | 'shore', string>,
) {
  const { textSecondary, primary } = COLORS[scheme];
  return { ...colors, label: textSecondary, circleStroke: primary, circleFill: `${primary}0F` };
}

/** Muted colours, against which the markers stand out. */
export const MAP_PALETTES = {
  light: createPalette('light', {
    land: '#F1F1E7',
    urban: '#E6DED3',
    park: '#C9E2BC',
    road: '#FFFFFF',
    water: '#B5D5F2',
    shore: '#9CC2E8',
  }),
  dark: createPalette('dark', {
    land: '#222A33',
    urban: '#363D48',
    park: '#224031',
    road: '#39434F',
    water: '#10294A',
    shore: '#28496F',
  }),
};

export type MapPalette = (typeof MAP_PALETTES)[ColorScheme];

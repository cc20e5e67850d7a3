import { COLORS, type ColorScheme } from '@/theme';

function createPalette(
  scheme: ColorScheme,
  colors: Record<'land' | 'urban' | 'park' | 'road' | 'water' | 'shore', string>,
) {
  const { textSecondary, primary } = COLORS[scheme];
  return { ...colors, label: textSecondary, circleStroke: primary, circleFill: `${primary}0A` };
}

/** Muted colours, against which the markers stand out. */
export const MAP_PALETTES = {
  light: createPalette('light', {
    land: '#F5F4EA',
    urban: '#EDE0CE',
    park: '#C9E2BC',
    road: '#FFFFFF',
    water: '#B5D5F2',
    shore: '#9CC2E8',
  }),
  dark: createPalette('dark', {
    land: '#2C3540',
    urban: '#39404B',
    park: '#2A4C3B',
    road: '#4A5563',
    water: '#0F2440',
    shore: '#38567C',
  }),
};

export type MapPalette = (typeof MAP_PALETTES)[ColorScheme];

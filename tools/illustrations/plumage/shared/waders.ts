import type { Color, Feathers, Figure, Mark, WingPlumage } from '../../core/types';
import { head } from './marks';
import { createStreaks, softenEdge } from './paints';

export const DARK_PRIMARIES = '#332e2a';

export const createWaderLegs = (color: Color, feathering = 0.29): Figure['legs'] => ({ color, feathering });

export const createPlainWaderWing = (color: Color, edge?: Color, primaries: Feathers = DARK_PRIMARIES): WingPlumage => {
  const style = { color, edge, edgeWidth: 1.3 };
  return { all: style, scapulars: style, primaries };
};

/** Returns a wing with dark-centred feathers. `fringeColor` applies to the scapulars and tertials. */
export const createFringedWaderWing = (
  covertColor: Color,
  fringeColor: Color,
  edge: Color,
  center = '#2a231e',
): WingPlumage => ({
  all: { color: '#5d5246', edge },
  coverts: { color: covertColor, center: '#5d5246', centerWidth: 0.45, edge },
  tertials: { color: fringeColor, center, centerWidth: 0.78, edge },
  scapulars: { color: fringeColor, center, centerWidth: 0.72, edge, edgeWidth: 1.5 },
  primaries: DARK_PRIMARIES,
});

export const createNotchedWing = (color: Color, notches: Color, barWidth = 0.4, covertColor = color): WingPlumage => ({
  all: { color, notches, barCount: 8, barWidth },
  coverts: { color: covertColor, notches, barCount: 3, barWidth },
  scapulars: { color, notches, barCount: 4, barWidth },
  primaryCoverts: color,
  alula: color,
  primaries: DARK_PRIMARIES,
});

/** Returns streaked head, neck, breast and mantle regions with a pale supercilium and dark lores. */
export const createStreakedRegions = (
  groundColor: Color,
  streakColor: Color,
  crownColor: Color,
  supercilium = '#f3eee2',
): NonNullable<Figure['regions']> => ({
  mantle: createStreaks(undefined, streakColor, 0.8, 1.4),
  breast: createStreaks(groundColor, streakColor, 0.55, 0.8),
  neck: createStreaks(groundColor, streakColor, 0.42, 0.7),
  head: { color: groundColor, pattern: { kind: 'streaks', color: streakColor, size: 0.3, density: 0.6, opacity: 0.6 } },
  chin: softenEdge('#f5f2e9'),
  crown: createStreaks(crownColor, streakColor, 0.38, 1.3),
  supercilium,
  lores: softenEdge(streakColor, 0.7),
});

/** Returns the pale lines along the mantle and the scapulars. */
export const createMantleLines = (color: Color, width: number): Mark[] =>
  ['2.15,0.09 3,0.07 3.6,0.06 4.2,0.05', '2.35,0.28 3,0.27 3.7,0.24 4.45,0.16'].map((stroke) => ({
    frame: 'body',
    layer: 'front',
    edge: 'feathered',
    stroke,
    width,
    color,
  }));

/** Returns a dark line through the eye that starts at the bill. */
export const createEyeLine = (color: Color, width = 0.15): Mark =>
  head.drawStroke('-1.1,0.02 -0.36,-0.12 0.2,-0.08 0.7,0.06', [width, width, width * 0.8, 0.02], color);

export const createWingStroke = (stroke: string, width: Mark['width'], color: Color, layer?: Mark['layer']): Mark => ({
  frame: 'wing',
  edge: 'feathered',
  stroke,
  width,
  color,
  layer,
});

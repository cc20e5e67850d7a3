import { sampleRange } from './core/geometry';
import type { Bill, Color, FeatherStyle, Figure, Mark, PaintStyle, PointList, WingPlumage } from './core/types';

/** The fields that the figures of one species or genus share. */
export type FigureBase = Omit<Figure, 'speciesId' | 'plumage'>;

export const BLACK = '#1a1a1e';
export const WHITE = '#f8f6f0';

export const createThinBill = (length: number, depth: number, color: Color = '#26221f', lowerColor = color): Bill => ({
  shape: 'thin',
  length,
  depth,
  color,
  lowerColor,
  tip: color,
  tipLength: 0.35,
});

export const createConicalBill = (length: number, depth: number, color: Color, lowerColor = color): Bill => ({
  shape: 'conical',
  length,
  depth,
  color,
  lowerColor,
});

/** Returns `color` overlaid with streaks; the default `size` suits the head. */
export const createStreakedPaint = (color: Color, streakColor: Color, size = 0.5, weight = 1): PaintStyle => ({
  color,
  pattern: { kind: 'streaks', color: streakColor, size, weight, opacity: 0.75 },
});

export const createHeadPatch = (polygon: PointList, color: Color, edge?: Mark['edge']): Mark => ({
  frame: 'head',
  polygon,
  color,
  edge: edge ?? 'feathered',
});

export const createBodyPatch = (polygon: PointList, color: Color, edge?: Mark['edge']): Mark => ({
  ...createHeadPatch(polygon, color, edge),
  frame: 'body',
});

export const createHeadStripe = (stroke: PointList, width: Mark['width'], color: Color): Mark => ({
  frame: 'head',
  stroke,
  width,
  color,
});

export const createHeadSpot = (ellipse: Mark['ellipse'], color: Color, edge?: Mark['edge']): Mark => ({
  frame: 'head',
  ellipse,
  color,
  edge: edge ?? 'feathered',
});

export const createBroadSupercilium = (color: Color, width = 0.26): Mark =>
  createHeadStripe('-1.02,-0.14 -0.45,-0.39 0.15,-0.36 0.88,-0.1', width, color);

/** Returns a line along the upper, rear and lower edge of the ear coverts. */
export const createEarCovertBorder = (color: Color, width = 0.12): Mark =>
  createHeadStripe(
    '-0.24,-0.13 0.25,-0.13 0.58,0.06 0.46,0.42 0.05,0.46 -0.45,0.28 -0.85,0.13',
    [0.6, 1, 1.2, 1.2, 0.8, 0.2].map((factor) => factor * width),
    color,
  );

/** Returns a patch over the lores, ear coverts and throat. */
export const createFacePatch = (color: Color): Mark =>
  createHeadPatch('-1.4,-0.2! -0.85,-0.24 -0.35,-0.33 0.25,-0.18 0.6,0.25 0.42,0.85 -0.2,1.35 -1.4,1.4!', color);

/** Returns raised crown feathers that peak `height` head radii above the head centre. */
export const createCrownPeak = (color: Color, height: number): Mark => ({
  frame: 'head',
  layer: 'behind',
  polygon: `-0.7,-0.52! -0.15,${-0.45 - height * 0.42} 0.72,${-height}! 0.7,${0.14 - height}! 0.86,${0.12 - height}! 0.82,${0.28 - height}! 0.94,${0.28 - height}! 0.94,-0.3!`,
  color,
});

/** Returns one staggered row of streaks from `startX` to `endX` at each body-frame y of `rows`. */
function createStreakRows(color: Color, width: number, rows: number[], startX: number, endX: number, count: number) {
  const step = (endX - startX) / count;
  return rows.flatMap((y, rowIndex) =>
    sampleRange(count, (_, index): Mark => {
      const x = startX + step * (index + ((rowIndex * 0.43) % 0.8));
      const offset = 0.01 * Math.sin(index * 2.4 + rowIndex * 1.7);
      const stroke = sampleRange(3, (t) => `${(x + step * 0.98 * t).toFixed(3)},${(y + offset).toFixed(3)}`).join(' ');
      return { frame: 'body', stroke, width, color, edge: 'sharp' };
    }),
  );
}

/** `braceColor` adds two pale lines between the dark rows. */
export const createMantleStreaks = (color: Color, width = 7, braceColor?: Color): Mark[] => [
  ...(braceColor ? createStreakRows(braceColor, 8, [0.08, 0.22], 2.1, 3.8, 1) : []),
  ...createStreakRows(color, width, [0.03, 0.12, 0.185, 0.27, 0.34], 2, 3.9, 4),
];

export const createFlankStreaks = (color: Color, width = 5): Mark[] =>
  createStreakRows(color, width, [0.66, 0.73, 0.8], 2.8, 4.6, 5);

export const createBreastStreaks = (color: Color, width = 5): Mark[] =>
  createStreakRows(color, width, [0.56, 0.63, 0.7, 0.77, 0.85, 0.93], 1.55, 2.85, 4);

export const createPlainWing = (color: Color, edge: Color, covertColor = color): WingPlumage => ({
  all: { color, edge },
  coverts: covertColor,
  greaterCoverts: { color: covertColor, edge },
});

/** Returns a wing with broad fringes and pale tips on the median and greater coverts. */
export const createBarredWing = (color: Color, edge: Color, barColor: Color, lesserCoverts = edge): WingPlumage => ({
  all: { color, edge },
  lesserCoverts,
  medianCoverts: { color, tip: barColor, tipLength: 0.28 },
  greaterCoverts: { color, edge, edgeWidth: 3.2, tip: barColor, tipLength: 0.11 },
  tertials: { color, edge, edgeWidth: 5 },
});

export const createWhiteSidedTail = (color: Color, edge: Color): FeatherStyle => ({
  color,
  edge,
  outer: WHITE,
  outerCount: 2,
});

export const createPrimaryPatch = (color: Color, length = 0.12): Mark => ({
  frame: 'wing',
  polygon: `0.42,0.2! ${0.42 + length},0.16! ${0.38 + length},0.4! 0.41,0.4!`,
  color,
});

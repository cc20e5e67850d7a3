import { sampleRange } from '../../core/geometry';
import type { Color, FeatherStyle, Mark, WingPlumage } from '../../core/types';
import { head } from './marks';
import { WARM_WHITE } from './paints';

export const createBroadSupercilium = (color: Color, width = 0.26): Mark =>
  head.drawStroke('-1.02,-0.14 -0.45,-0.39 0.15,-0.36 0.88,-0.1', width, color);

/** Returns a line along the upper, rear and lower edge of the ear coverts. */
export const createEarCovertBorder = (color: Color, width = 0.12): Mark =>
  head.drawStroke(
    '-0.24,-0.13 0.25,-0.13 0.58,0.06 0.46,0.42 0.05,0.46 -0.45,0.28 -0.85,0.13',
    [0.6, 1, 1.2, 1.2, 0.8, 0.2].map((factor) => factor * width),
    color,
  );

/** Returns a patch over the lores, ear coverts and throat. */
export const createFacePatch = (color: Color): Mark =>
  head.fillPolygon('-1.4,-0.2! -0.85,-0.24 -0.35,-0.33 0.25,-0.18 0.6,0.25 0.42,0.85 -0.2,1.35 -1.4,1.4!', color);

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
  outer: WARM_WHITE,
  outerCount: 2,
});

export const createPrimaryPatch = (color: Color, length = 0.12): Mark => ({
  frame: 'wing',
  polygon: `0.42,0.2! ${0.42 + length},0.16! ${0.38 + length},0.4! 0.41,0.4!`,
  color,
});

/** Returns a wing whose feathers have the color `center` and the fringe `edge`, with plain lesser coverts. */
export function createFringedWing(center: Color, edge: Color, coverts: Color, edgeWidth = 2): WingPlumage {
  return {
    all: { color: center, edge, edgeWidth },
    primaries: { color: center, edge, edgeWidth: Math.min(edgeWidth, 1.4) },
    lesserCoverts: coverts,
    medianCoverts: { color: coverts, edge },
  };
}

/** Returns the ground color, wing and tail of a figure without wing bars. */
export function createPlainUpperparts(upperparts: Color, center: Color, edge: Color) {
  return { upperparts, wing: createFringedWing(center, edge, upperparts), tail: { color: center, edge } };
}

/** Returns coverts whose tips form a wing bar. */
export function createWingBar(color: Color, edge: Color, tip: Color, tipLength = 0.2): FeatherStyle {
  return { color, edge, tip, tipLength };
}

/** Returns a streak pattern without a ground color in the body-frame rectangle `box`. */
export function createBodyStreaks(box: NonNullable<Mark['box']>, color: Color, size = 0.7, weight = 1.3): Mark {
  return { frame: 'body', box, pattern: { kind: 'streaks', color, size, weight } };
}

/** Returns a supercilium that ends at the head-frame x `endX`. */
export function createSupercilium(color: Color, endX: number, width: number): Mark {
  const endY = -0.36 + 0.3 * endX ** 2;
  return head.drawStroke(`-1.04,-0.1 -0.5,-0.33 ${(endX - 0.4) / 2},-0.37 ${endX},${endY.toFixed(2)}`, width, color);
}

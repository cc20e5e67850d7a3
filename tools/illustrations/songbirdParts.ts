import type { Bill, Color, FeatherStyle, Mark, PaintStyle, WingPlumage } from './core/types';
import { createHeadStripe } from './passerineParts';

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

/** Returns a thin bill with a pale lower mandible and a dark tip. */
export function createWarblerBill(length: number, depth: number, lowerColor: Color, tipLength = 0.25): Bill {
  return { shape: 'thin', length, depth, color: '#43382e', lowerColor, tip: '#43382e', tipLength };
}

export function createStreaks(color: Color, streakColor: Color, size = 1, weight = 1.3): PaintStyle {
  return { color, pattern: { kind: 'streaks', color: streakColor, size, weight } };
}

/** Returns a streak pattern without a ground color in the body-frame rectangle `box`. */
export function createBodyStreaks(box: NonNullable<Mark['box']>, color: Color, size = 0.7, weight = 1.3): Mark {
  return { frame: 'body', box, pattern: { kind: 'streaks', color, size, weight } };
}

/** Returns a supercilium that ends at the head-frame x `endX`. */
export function createSupercilium(color: Color, endX: number, width: number): Mark {
  const endY = -0.36 + 0.3 * endX ** 2;
  return createHeadStripe(`-1.04,-0.1 -0.5,-0.33 ${(endX - 0.4) / 2},-0.37 ${endX},${endY.toFixed(2)}`, width, color);
}

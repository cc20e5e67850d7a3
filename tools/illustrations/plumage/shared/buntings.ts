import { bunting } from '../../bodyPlans/bunting';
import type { Color, Figure } from '../../core/types';
import { createConicalBill } from './bills';
import { body } from './marks';
import { softenEdge } from './paints';
import { createBarredWing, createMantleStreaks, createWhiteSidedTail } from './songbirds';

export const rufousWing = createBarredWing('#30261e', '#ad7440', '#d9bd8c', '#9c5a2e');

export const buntingBase = {
  plan: bunting,
  bill: createConicalBill(0.47, 0.38, '#5f646e', '#a6adb8'),
  legs: { color: '#c69c82' },
  wing: rufousWing,
  tail: createWhiteSidedTail('#382e26', '#97784e'),
} satisfies Partial<Figure>;

export const mantleStreaks = createMantleStreaks('#2c221a', 8);

export const bracedMantleStreaks = createMantleStreaks('#231c16', 9, '#e2cc9e');

export const createBreastBand = (color: Color) =>
  body.fillPolygon('2.05,1.1! 2.05,0.75 2,0.48! 2.6,0.5! 2.55,0.75 2.5,1.1!', softenEdge(color));

export const createUpperBreastPatch = (color: Color) =>
  body.fillPolygon('1.7,1.1! 1.7,0.45! 2.25,0.5 2.45,0.75 2.5,1.1!', softenEdge(color));

import type { Bill, BillOutline, Color } from '../../core/types';
import { BLACK } from './paints';

/** Long and straight with a terminal hook, as in cormorants, frigatebirds and pelicans. */
export const HOOKED_SEABIRD_BILL: BillOutline = {
  culmen: '0,-0.5 0.35,-0.32 0.75,-0.24 0.93,-0.24 1,0.14 0.98,0.56',
  cuttingEdge: '0,0.1 0.6,0.08 0.9,0.12 0.98,0.56',
  lowerEdge: '0,0.5 0.5,0.38 0.92,0.32',
  gape: 0.9,
};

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

/** Returns a thin bill with a pale lower mandible and a dark tip. */
export function createWarblerBill(length: number, depth: number, lowerColor: Color, tipLength = 0.25): Bill {
  return { shape: 'thin', length, depth, color: '#43382e', lowerColor, tip: '#43382e', tipLength };
}

/** Returns a slender bill with a dark tip. `baseColor` covers the fraction `baseLength`. */
export const createWaderBill = (
  length: number,
  depth: number,
  curve = 0,
  baseColor?: Color,
  baseLength = 0.45,
): Bill => ({
  shape: 'wader',
  length,
  depth,
  curve,
  color: '#211e1d',
  base: baseColor,
  baseLength,
});

export const createDuckBill = (length: number, color: string, overrides: Partial<Bill> = {}): Bill => ({
  shape: 'duck',
  length,
  depth: 0.58,
  color,
  tip: BLACK,
  tipLength: 0.06,
  ...overrides,
});

export function createOwlBill(color: Color, length = 0.3): Bill {
  return { shape: 'hooked', length, depth: length / 2, color };
}

export const createDaggerBill = (length: number, depth: number, color: Color, overrides: Partial<Bill> = {}): Bill => ({
  shape: 'dagger',
  length,
  depth,
  color,
  ...overrides,
});

export const createGamebirdBill = (length: number, depth: number, color = '#222022'): Bill => ({
  shape: 'gamebird',
  length,
  depth,
  color,
});

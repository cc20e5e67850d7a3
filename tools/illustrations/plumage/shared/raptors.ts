import type { Bill, Color, Mark } from '../../core/types';

export const RAPTOR_YELLOW = '#e6bf38';

export function createHookedBill(length: number, depth: number, cere: Color = RAPTOR_YELLOW): Bill {
  return { shape: 'hooked', length, depth, color: '#737983', tip: '#22232a', tipLength: 0.4, cere };
}

/** Returns the two feet that lie against the vent of a soaring bird. */
export function createTuckedFeet(color: Color = RAPTOR_YELLOW): Mark[] {
  return [0.33, 0.67].map((y) => ({ frame: 'body', ellipse: [5.05, y, 0.24, 0.1], color, edge: 'sharp' }));
}

export function createCarpalPatch(color: Color): Mark {
  return { frame: 'wing', ellipse: [0.52, 0.24, 0.085, 0.25], color, surface: 'under' };
}

/** Returns the row of pale spots along the scapulars of an owl. */
export function createScapularSpots(color: Color): Mark {
  return {
    frame: 'wing',
    layer: 'front',
    stroke: '0.12,-0.12 0.3,-0.14 0.52,-0.26',
    width: 22,
    pattern: { kind: 'drops', color, size: 1.3, density: 1.8 },
  };
}

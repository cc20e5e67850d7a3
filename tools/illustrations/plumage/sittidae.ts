import { nuthatch } from '../bodyPlans/nuthatch';
import type { Figure, Mark } from '../core/types';
import { head } from './shared/marks';
import { softenEdge } from './shared/paints';
import { createFringedWing } from './shared/songbirds';

const TRUNK: Mark = {
  frame: 'plan',
  layer: 'behind',
  polygon:
    '352,640! 470,534 610,406 730,262 800,160! 850,190! 872,176! 900,232! 800,420 690,560 612,660! 540,646! 470,664!',
  color: '#8d7d6b',
  pattern: [
    { kind: 'streaks', color: '#574a3d', size: 1.5, weight: 0.8, opacity: 0.45 },
    { kind: 'mottling', color: '#b3b89c', density: 0.15, opacity: 0.5 },
  ],
};

export const figures: Figure[] = [
  {
    speciesId: 'sitta-europaea',
    plumage: 'adult',
    plan: nuthatch,
    bill: { shape: 'dagger', length: 0.92, depth: 0.27, curve: -0.03, color: '#363a42', lowerColor: '#8d96a3' },
    legs: { color: '#a98558' },
    upperparts: '#7890a8',
    underparts: '#f7f2e8',
    regions: {
      flanks: '#ecd0a6',
      vent: { color: '#a9512a', pattern: { kind: 'drops', color: '#f7f2e8', density: 0.6 } },
    },
    wing: { ...createFringedWing('#617890', '#8aa0b5', '#7890a8'), primaries: { color: '#454e5b', edge: '#7a8b9c' } },
    tail: { color: '#7088a0', outer: { color: '#22252b', mirror: '#f7f7f3' }, outerCount: 2 },
    marks: [
      TRUNK,
      head.fillPolygon('-1.2,0.08! 0.2,0 1,-0.02 1.1,0.6 0,1.1 -1.2,1!', softenEdge('#faf8f2')),
      head.drawStroke('-1.15,0 -0.36,-0.13 0.4,-0.1 1,-0.1 1.5,-0.26', [0.16, 0.22, 0.22, 0.24, 0.08], '#16181d'),
    ],
  },
];

import { stork } from '../bodyPlans/stork';
import { sampleRange } from '../core/geometry';
import type { Figure } from '../core/types';
import { createHood } from './shared/ducks';
import { body, head, planBehind } from './shared/marks';
import { BLACK, diffuseEdge, WHITE } from './shared/paints';

const RED = '#dc3a28';
const STORK = {
  plumage: 'adult',
  plan: stork,
  bill: { shape: 'dagger', length: 3.9, depth: 0.72, color: RED },
  legs: { color: '#dc4c38', thigh: WHITE, feathering: 0.22 },
  underparts: WHITE,
} as const;
const createNeckPlumes = (color: string) =>
  sampleRange(4, (t) =>
    planBehind.drawStroke(
      `${318 + 10 * t},${230 + 40 * t} ${306 + 18 * t},${290 + 30 * t} ${310 + 34 * t},${336 + 36 * t}`,
      16,
      color,
    ),
  );

export const figures: Figure[] = [
  {
    ...STORK,
    speciesId: 'ciconia-nigra',
    upperparts: '#1a1c20',
    eye: { ring: RED, ringWidth: 0.9 },
    wing: {
      all: '#1a1b1f',
      coverts: { color: '#1c2022', edge: '#2b4a40' },
      scapulars: { color: '#201d26', edge: '#473556' },
    },
    tail: BLACK,
    marks: [
      createHood('#1a1c20', 2.6),
      body.fillBox([1.1, 0.2, 1.6, 0.8], diffuseEdge('#1c4c3c')),
      body.fillBox([1.8, 0.3, 2.3, 0.8], diffuseEdge('#3f2c52')),
      head.fillPolygon('-1.2,-0.24! -0.36,-0.26! -0.36,0! -1.2,0.3!', RED),
      ...createNeckPlumes('#1a1c20'),
    ],
  },
  {
    ...STORK,
    speciesId: 'ciconia-ciconia',
    upperparts: WHITE,
    wing: { all: '#1b1c20', coverts: WHITE, alula: WHITE, scapulars: WHITE },
    tail: WHITE,
    marks: [head.drawStroke('-0.9,-0.06 -0.4,-0.14 0.05,-0.12', 0.16, BLACK), ...createNeckPlumes('#efefea')],
  },
];

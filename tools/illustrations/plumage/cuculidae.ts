import { cuckoo } from '../bodyPlans/cuckoo';
import { sampleRange } from '../core/geometry';
import type { Figure } from '../core/types';
import { body, createUnderpartBars, headFront } from './shared/marks';
import { softenEdge } from './shared/paints';

const commonCuckoo: Figure = {
  speciesId: 'cuculus-canorus',
  plumage: 'male',
  plan: cuckoo,
  bill: { shape: 'thin', length: 0.68, depth: 0.32, curve: 0.14, color: '#33343a', base: '#d9b83c', baseLength: 0.25 },
  eye: { iris: '#eeb422', ring: '#f2d030', ringWidth: 0.24 },
  legs: { color: '#e9bd30', thigh: '#f4f2ec', feathering: 0.7 },
  upperparts: '#7b8695',
  underparts: '#f4f2ec',
  regions: { rump: '#7b8695' },
  wing: { all: '#68717e', coverts: '#757f8d', scapulars: '#7b8695', primaries: '#4b4f58' },
  tail: { color: '#434852', notches: '#f1f0ea', barCount: 7, barWidth: 0.14, tip: '#f1f0ea', tipLength: 0.035 },
  marks: [
    ...createUnderpartBars('#35373e', [1.9, 5.2], 23, 4.6, 0.75),
    body.fillBox([-1, 0.4, 2.3, 2], softenEdge('#9da7b3')),
  ],
};

export const figures: Figure[] = [
  commonCuckoo,
  {
    ...commonCuckoo,
    speciesId: 'cuculus-canorus',
    plumage: 'female',
    upperparts: '#b56c38',
    underparts: '#f2e8d4',
    regions: { upperparts: { pattern: { kind: 'bars', color: '#33261e', size: 0.6, weight: 1.2 } } },
    wing: {
      all: { color: '#b56c38', bars: '#33261e', barCount: 7 },
      coverts: { color: '#b96f3a', bars: '#33261e', barCount: 2 },
      scapulars: { color: '#b96f3a', bars: '#33261e', barCount: 3 },
      primaries: { color: '#43342a', notches: '#b56c38', barCount: 9 },
    },
    tail: { color: '#b56c38', bars: '#33261e', barCount: 10, tip: '#f1f0ea', tipLength: 0.035 },
    marks: [
      { frame: 'body', box: [0.3, 0.55, 2.4, 2], color: '#e6c08c', edge: 'soft' },
      ...createUnderpartBars('#3d3129', [0.6, 5.2], 30, 3.8, 0.75),
    ],
  },
  {
    ...commonCuckoo,
    speciesId: 'clamator-glandarius',
    plumage: 'adult',
    setting: 'branch',
    proportions: { tailLength: 1.2, wingLength: 0.9, tailLift: -12, legLength: 1.15 },
    bill: { shape: 'thin', length: 0.8, depth: 0.36, curve: 0.14, color: '#2c2d32' },
    eye: { iris: '#4a3018', ring: '#d4552e' },
    legs: { color: '#6c7078' },
    upperparts: '#574f49',
    underparts: '#f6f2e6',
    regions: { breast: '#f1e4bc', throat: '#f0dca4', cap: '#a9afb6' },
    crest: { color: '#b4bac0', tip: '#7f868e', length: 1.3, angle: 12, spread: 40, count: 5 },
    wing: {
      all: { color: '#524a45', tip: '#faf8f2', tipLength: 0.07 },
      coverts: { color: '#574f49', tip: '#faf8f2', tipLength: 0.22 },
      scapulars: { color: '#574f49', tip: '#faf8f2', tipLength: 0.14 },
      primaries: '#453e3a',
    },
    tail: { color: '#423d3b', tip: '#faf8f2', tipLength: 0.1 },
    marks: sampleRange(5, (t) =>
      headFront.drawStroke(
        `${-0.3 + 0.5 * t},${-0.74 + 0.24 * t} ${0.5 + 0.3 * t},${-0.98 + 0.54 * t} ${1.4 + 0.2 * Math.sin(3 * t)},${-1.26 + t}`,
        0.1,
        '#8d949c',
      ),
    ),
  },
];

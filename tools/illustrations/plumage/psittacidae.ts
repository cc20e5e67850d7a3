import { parrot, PARROT_BILL } from '../bodyPlans/parrot';
import type { Figure, Mark } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'myiopsitta-monachus',
    plumage: 'adult',
    plan: parrot,
    bill: { shape: PARROT_BILL, length: 0.48, depth: 0.72, color: '#dca470' },
    legs: { color: '#85858a' },
    upperparts: '#58a93e',
    underparts: '#96c74c',
    regions: {
      breast: { color: '#c4c6c2', pattern: { kind: 'scales', color: '#eeeeea', size: 0.7 } },
      foreneck: '#c9cbc8',
      face: '#c9ccca',
      forehead: '#bcc2c6',
      belly: '#c6cf62',
    },
    wing: {
      all: '#4c9c3c',
      coverts: '#5aab40',
      scapulars: '#5ca542',
      primaryCoverts: '#2f62a8',
      primaries: '#2b579c',
      secondaries: '#35779a',
    },
    tail: '#3f9460',
  },
  {
    speciesId: 'ara-ararauna',
    plumage: 'adult',
    plan: parrot,
    proportions: { tailLength: 1.3, head: 1.06 },
    bill: { shape: PARROT_BILL, length: 0.74, depth: 1, color: '#232327' },
    eye: { iris: '#ece6b4' },
    legs: { color: '#4a4a4f' },
    upperparts: '#1f8fcb',
    underparts: '#f6b71e',
    regions: { forehead: '#4aa85a' },
    wing: { all: '#1a78bd', coverts: '#2496d0', scapulars: '#2496d0', primaries: '#1c4f9e' },
    tail: { color: '#1c6cb4', outer: '#d6a52a' },
    marks: [
      { frame: 'head', ellipse: [0.1, 0.55, 0.5, 0.7], color: '#f6b71e' },
      { frame: 'head', stroke: '0.05,0.2 -0.3,0.75 -1,1', width: [0.05, 0.36, 0.4], color: '#1b1c1e' },
      { frame: 'head', polygon: '-1.1,-0.35! -0.3,-0.5 0.08,-0.2 -0.15,0.4 -0.6,0.62 -1.1,0.5!', color: '#f8f5ee' },
      ...[-0.02, 0.12, 0.26].map((y): Mark => ({
        frame: 'head',
        stroke: `-0.65,${y - 0.08} -0.35,${y + 0.03} -0.05,${y - 0.03}`,
        width: 0.045,
        color: '#1b1c1e',
        edge: 'sharp',
      })),
    ],
  },
];

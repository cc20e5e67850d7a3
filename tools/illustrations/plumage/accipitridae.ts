import { buzzard } from '../bodyPlans/buzzard';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'buteo-buteo',
    plumage: 'adult',
    plan: buzzard,
    bill: {
      shape: 'hooked',
      length: 0.55,
      depth: 0.52,
      color: '#6c7078',
      tip: '#22232a',
      tipLength: 0.4,
      cere: '#e6c340',
    },
    eye: { iris: '#5c3a1c', brow: true },
    legs: { color: '#e3be3e', thigh: '#7c5d40', feathering: 0.68 },
    upperparts: '#5e4531',
    underparts: '#eee3cc',
    regions: {
      belly: { pattern: { kind: 'bars', color: '#6e4f35', size: 0.8 } },
      flanks: { color: '#74553a', pattern: { kind: 'bars', color: '#dcc9a6', size: 0.8, weight: 0.7 } },
      head: { color: '#6e5139', pattern: { kind: 'streaks', color: '#3f2d20', size: 0.55 } },
      throat: { color: '#e2d3b6', edge: 'soft', pattern: { kind: 'streaks', color: '#5e4531', size: 0.5 } },
    },
    wing: {
      all: { color: '#54402f', bars: '#382a20', edge: '#7d6348' },
      coverts: { color: '#624833', center: '#46321f', edge: '#a3835c' },
      scapulars: { color: '#58402d', edge: '#94744f' },
      primaries: '#30261f',
    },
    tail: { color: '#998468', bars: '#54412f', barCount: 10, bands: [[0.86, 0.96, '#3b2d22']] },
    marks: [
      {
        frame: 'body',
        box: [1.35, 0.3, 2.65, 2],
        color: '#73543a',
        edge: 'soft',
        pattern: { kind: 'streaks', color: '#dcc9a6', size: 0.8, density: 0.6 },
      },
      { frame: 'body', box: [2.6, 0.5, 3.2, 1], pattern: { kind: 'drops', color: '#73543a', size: 0.7, density: 0.6 } },
    ],
  },
];

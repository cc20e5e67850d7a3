import { soaringOsprey } from '../bodyPlans/soaringRaptors';
import type { Figure } from '../core/types';
import { createCarpalPatch, createHookedBill, createTuckedFeet } from './shared/raptors';

export const figures: Figure[] = [
  {
    speciesId: 'pandion-haliaetus',
    plumage: 'adult',
    plan: soaringOsprey,
    bill: { ...createHookedBill(0.62, 0.5, '#8d9aa8'), color: '#2a2b30' },
    eye: { iris: '#efc82c' },
    upperparts: '#f8f7f2',
    underparts: '#f8f7f2',
    regions: { crown: { pattern: { kind: 'streaks', color: '#5a4636', size: 0.35, density: 0.6 } } },
    wing: {
      all: { color: '#b5afa6', bars: '#6c6259', barCount: 5, tip: '#4a413a', tipLength: 0.12 },
      coverts: '#f8f7f2',
      greaterCoverts: { color: '#f8f7f2', tip: '#352a23', tipLength: 0.45 },
      primaryCoverts: '#2c231e',
      primaries: {
        color: '#dedad2',
        bars: '#80766c',
        tip: '#4a413a',
        outer: { color: '#e6e3dc', tip: '#211d1c', tipLength: 0.5 },
        outerCount: 5,
      },
    },
    tail: { color: '#cfc9bf', bars: '#776c61', bands: [[0.86, 0.96, '#4a413a']] },
    marks: [
      {
        frame: 'head',
        stroke: '-0.95,-0.08 -0.35,-0.16 0.4,0.05 1.2,0.45 1.9,0.7',
        width: [0.14, 0.38, 0.44, 0.44, 0.3],
        color: '#35281f',
      },
      {
        frame: 'body',
        box: [1.9, 0.1, 2.45, 1.2],
        color: '#c9b08a',
        opacity: 0.6,
        edge: 'soft',
        pattern: { kind: 'streaks', color: '#7d5e3e', size: 0.55, density: 1.3 },
      },
      createCarpalPatch('#2c231e'),
      ...createTuckedFeet('#a9b4ba'),
    ],
  },
];

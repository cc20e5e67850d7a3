import { gull } from '../bodyPlans/gull';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'larus-argentatus',
    plumage: 'adult',
    plan: gull,
    bill: { shape: 'gull', length: 1.22, depth: 0.42, color: '#edc638', gonysSpot: '#d63a26' },
    eye: { iris: '#f1e6a0', ring: '#e39a3c', ringWidth: 0.16, size: 0.85 },
    legs: { color: '#dfaca4', feathering: 0.3 },
    upperparts: '#fcfcfa',
    underparts: '#fcfcfa',
    regions: { mantle: { color: '#a6b1ba', edge: 'feathered' } },
    wing: {
      all: '#a6b1ba',
      scapulars: '#a9b4bd',
      tertials: { color: '#a6b1ba', tip: '#ffffff', tipLength: 0.14 },
      secondaries: { color: '#a6b1ba', tip: '#ffffff', tipLength: 0.08 },
      primaries: { color: '#1c1d21', tip: '#ffffff', tipLength: 0.035 },
    },
    tail: '#fcfcfa',
  },
];

import { reedWarbler } from '../bodyPlans/reedWarbler';
import type { Figure } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { createBoldStreaks } from './shared/paints';
import { createFringedWing } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'cisticola-juncidis',
    plumage: 'adult',
    plan: reedWarbler,
    proportions: {
      head: 1.12,
      tailLength: 0.88,
      tailLift: 20,
      tailWidth: 1.25,
      wingProjection: 0.08,
      wingLength: 0.92,
    },
    bill: { ...createWarblerBill(0.52, 0.2, '#dbb8a0'), curve: 0.1 },
    eye: { iris: '#9b7340', ring: '#f3e7cc' },
    legs: { color: '#e0ab8e' },
    upperparts: '#c9a366',
    underparts: '#f6efdd',
    regions: {
      mantle: createBoldStreaks('#d1ad70', '#251d17', 1.4, 2.2),
      rump: '#bb7a3c',
      flanks: '#e5c184',
      face: '#e4cda0',
      throat: '#faf6ea',
      crown: createBoldStreaks('#b58e55', '#251d17', 0.6, 1.9),
    },
    wing: createFringedWing('#2f251d', '#d3ae70', '#a98551', 3.6),
    tail: { color: '#7a5f40', bands: [[0.74, 0.9, '#201b18']], tip: '#faf8f1', tipLength: 0.1 },
  },
];

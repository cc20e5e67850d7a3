import { whitethroat } from '../bodyPlans/whitethroat';
import type { Figure } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { createFringedWing, createSupercilium } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'cettia-cetti',
    plumage: 'adult',
    plan: whitethroat,
    setting: 'reed',
    proportions: { tailLift: 18, tailLength: 0.88, tailWidth: 1.4, plumpness: 1.05, wingProjection: 0.13 },
    bill: createWarblerBill(0.48, 0.18, '#bd9c84'),
    eye: { ring: '#eee9df' },
    legs: { color: '#b98a70' },
    upperparts: '#7f4e30',
    underparts: '#d5d2cb',
    regions: {
      breast: '#bdbbb6',
      flanks: '#a08a76',
      vent: { color: '#96785e', pattern: { kind: 'scales', color: '#e2d9ca' } },
      earCoverts: { color: '#9b9088', edge: 'soft' },
      throat: '#f4f2ec',
      eyeStripe: '#553a29',
    },
    wing: createFringedWing('#573826', '#8f5834', '#7f4e30'),
    tail: { color: '#5f3c28', edge: '#7f4e30' },
    marks: [createSupercilium('#d6d2ca', 0.45, 0.13)],
  },
];

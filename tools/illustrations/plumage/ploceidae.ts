import { sparrow } from '../bodyPlans/sparrow';
import type { Figure } from '../core/types';
import { createConicalBill } from './shared/bills';
import { head } from './shared/marks';
import { SOFT_BLACK } from './shared/paints';
import { createBarredWing, createMantleStreaks } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'ploceus-intermedius',
    plumage: 'male',
    plan: sparrow,
    setting: 'reed',
    proportions: { tailLength: 0.82, head: 0.94, plumpness: 0.92 },
    bill: createConicalBill(0.72, 0.44, SOFT_BLACK),
    eye: { iris: '#f4ecb8', size: 1.1 },
    legs: { color: '#7f8c9e' },
    upperparts: '#b9b238',
    underparts: '#f6d426',
    regions: { rump: '#e9cc2c', hood: { color: '#f0c222', edge: 'soft' }, crown: { color: '#dc9620', edge: 'soft' } },
    wing: createBarredWing('#3d3c26', '#d5ca44', '#ecd83c', '#9c9834'),
    tail: { color: '#6d6c34', edge: '#b2ac40' },
    marks: [
      ...createMantleStreaks('#84822e', 5),
      head.fillPolygon('-1.4,-1! -0.25,-1! -0.05,-0.4 0.35,0.1 0.15,0.65 -0.7,1.5! -1.4,1.4!', SOFT_BLACK),
    ],
  },
];

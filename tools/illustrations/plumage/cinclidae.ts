import { dipper } from '../bodyPlans/dipper';
import type { Figure } from '../core/types';
import { head } from './shared/marks';
import { createFringedWing } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'cinclus-cinclus',
    plumage: 'adult',
    plan: dipper,
    bill: { shape: 'thin', length: 0.58, depth: 0.22, color: '#262428' },
    legs: { color: '#6b5a52' },
    upperparts: '#3a3c43',
    underparts: '#2f2927',
    regions: {
      mantle: { color: '#40434b', pattern: { kind: 'scales', color: '#202126', size: 1.15 } },
      hood: { color: '#574032', edge: 'soft' },
      vent: '#34353b',
    },
    wing: createFringedWing('#2a2a2f', '#565a64', '#393b42'),
    tail: { color: '#2f3036', edge: '#4c4f58' },
    marks: [
      {
        frame: 'plan',
        polygon: '180,236! 224,250 280,278 326,318 338,380 318,440 280,480! 170,440!',
        color: '#fcfbf7',
      },
      head.drawStroke('-0.5,-0.28 -0.36,-0.33 -0.22,-0.28', 0.05, '#eeeae2'),
    ],
  },
];

import { earedOwl } from '../bodyPlans/earedOwl';
import type { Figure } from '../core/types';
import { createOwlBill } from './shared/bills';

const HEART_SHAPED_DISC =
  '0,-0.42! 0.2,-0.62 0.54,-0.6 0.78,-0.22 0.68,0.3 0.34,0.68 0,0.88! -0.34,0.68 -0.68,0.3 -0.78,-0.22 -0.54,-0.6 -0.2,-0.62';

export const figures: Figure[] = [
  {
    speciesId: 'tyto-alba',
    plumage: 'adult',
    plan: earedOwl,
    setting: 'post',
    proportions: { head: 1.08, legLength: 1.45, legThickness: 0.8, tailLength: 0.8, wingLength: 0.96 },
    bill: createOwlBill('#e9cdb8', 0.36),
    eye: { iris: '#15100e', size: 0.85 },
    legs: { color: '#bfae98', thigh: '#fff6e4', feathering: 0.8 },
    upperparts: '#d4a55e',
    underparts: '#f4e6cb',
    regions: {
      underparts: { pattern: { kind: 'spots', color: '#5c4c40', size: 0.45, density: 0.2 } },
      hood: { color: '#dcb373', edge: 'soft' },
      crown: { color: '#b9ac98', edge: 'soft', pattern: { kind: 'spots', color: '#f6f2e8', size: 0.35, density: 0.4 } },
    },
    wing: {
      all: { color: '#dcb474', bars: '#9a8a74', barCount: 5, barWidth: 0.25 },
      coverts: { color: '#d6a862', tip: '#a3a19f', tipLength: 0.35, mirror: '#faf7ef' },
      scapulars: { color: '#a9a6a2', base: '#d6a862', baseLength: 0.55, mirror: '#faf7ef' },
    },
    tail: { color: '#dcb474', bars: '#9a8a74', barCount: 4, barWidth: 0.25 },
    marks: [
      { frame: 'head', polygon: HEART_SHAPED_DISC, color: '#fbf9f3' },
      {
        frame: 'head',
        mirror: true,
        stroke: '0,-0.42 0.2,-0.62 0.54,-0.6 0.78,-0.22 0.68,0.3 0.34,0.68 0,0.88',
        width: [0.04, 0.07, 0.08, 0.08, 0.06],
        color: '#a4703a',
      },
      { frame: 'head', mirror: true, ellipse: [0.27, 0, 0.13, 0.2, 25], color: '#b98a5e', opacity: 0.7, edge: 'soft' },
      { frame: 'head', stroke: '0,-0.42 0,0.1', width: 0.04, color: '#d9cdb8' },
    ],
  },
];

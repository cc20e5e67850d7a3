import { tit } from '../bodyPlans/tit';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'parus-major',
    plumage: 'adult',
    plan: tit,
    bill: { shape: 'thin', length: 0.44, depth: 0.27, color: '#2a2a2e' },
    legs: { color: '#6f7f94', thigh: '#d9d8c8' },
    upperparts: '#849548',
    underparts: '#ecd23f',
    regions: { breast: '#ecd23f', rump: '#7d8f9c', vent: '#ecebe0', hood: '#15181f', cheek: '#fbfbf7' },
    wing: {
      all: { color: '#343a43', edge: '#8fa1b0' },
      coverts: '#74899c',
      greaterCoverts: { color: '#4d5b6a', edge: '#8397a9', tip: '#f8f7ef', tipLength: 0.24 },
      tertials: { color: '#2b3037', edge: '#e3e4c8', edgeWidth: 3.2 },
      secondaries: { color: '#343a43', edge: '#a7b37e' },
    },
    tail: { color: '#465463', edge: '#7d90a2', outer: '#f4f4f0' },
    marks: [
      { frame: 'body', polygon: '1,1.1! 1.2,0.76 2,0.8 3,0.86 4,0.86 4.9,0.96 4.9,1.1!', color: '#15181f' },
      { frame: 'body', ellipse: [1.75, 0.03, 0.3, 0.12], color: '#e4e6b0', edge: 'soft' },
    ],
  },
];

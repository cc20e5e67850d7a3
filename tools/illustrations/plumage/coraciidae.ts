import { roller } from '../bodyPlans/roller';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'coracias-garrulus',
    plumage: 'adult',
    plan: roller,
    bill: { shape: 'shrike', length: 0.86, depth: 0.42, color: '#26262b' },
    legs: { color: '#b79a55' },
    upperparts: '#b46e3e',
    underparts: '#74c6cf',
    regions: {
      rump: '#3d4aa8',
      hood: { color: '#62bccb', edge: 'soft' },
      throat: { pattern: { kind: 'streaks', color: '#c6ecee', size: 0.5 } },
      forehead: { color: '#cfe6e0', edge: 'soft' },
    },
    wing: {
      all: '#232a47',
      coverts: '#5cb9cf',
      lesserCoverts: '#3546b0',
      alula: '#5cb9cf',
      primaryCoverts: '#4aa6cc',
      tertials: '#b46e3e',
      scapulars: '#b8713f',
      primaries: { color: '#1f2233', base: '#5cb9cf', baseLength: 0.35 },
    },
    tail: { color: '#3f6874', outer: { color: '#6cc3d6', tip: '#1f2233', tipLength: 0.07 }, outerCount: 3 },
    marks: [{ frame: 'head', stroke: '-1.05,-0.02 -0.4,-0.14 0.08,-0.04', width: 0.17, color: '#2c2a2b' }],
  },
];

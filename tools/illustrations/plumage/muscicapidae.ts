import { chat } from '../bodyPlans/chat';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'luscinia-svecica',
    plumage: 'male',
    plan: chat,
    bill: { shape: 'thin', length: 0.64, depth: 0.21, color: '#2a2420' },
    legs: { color: '#4c3d34' },
    upperparts: '#77664f',
    underparts: '#f0ebdf',
    regions: {
      flanks: '#d6c5a4',
      undertailCoverts: { color: '#ecd9b6', edge: 'soft' },
      crown: { color: '#62523f', pattern: { kind: 'streaks', color: '#43372b', size: 0.5 } },
      earCoverts: { color: '#6e5a44', pattern: { kind: 'streaks', color: '#a08a68', size: 0.5, opacity: 0.5 } },
      supercilium: '#f7f1df',
      lores: '#40352b',
    },
    wing: { all: { color: '#54463a', edge: '#94805f' }, coverts: { color: '#6f5e49', edge: '#857258' } },
    tail: {
      color: '#3f342c',
      edge: '#6a5844',
      outer: { color: '#3f342c', base: '#cb6528', baseLength: 0.64 },
      outerCount: 4,
    },
    marks: [
      { frame: 'body', polygon: '2,1.1! 2,0.56 2.6,0.58 2.95,0.76 3.05,1.1!', color: '#c5602a' },
      { frame: 'body', polygon: '1.6,1.1! 1.7,0.56 2.3,0.56 2.6,0.75 2.7,1.1!', color: '#f6f2e8' },
      { frame: 'body', polygon: '1.2,1.1! 1.3,0.58 2.1,0.52 2.48,0.74 2.58,1.1!', color: '#191c28' },
      {
        frame: 'body',
        polygon: '-0.1,1.1! 0,0.8 0.6,0.7 1.2,0.56 1.95,0.55 2.3,0.74 2.4,1.1!',
        color: '#2470dc',
        pattern: { kind: 'streaks', color: '#6db2ff', size: 0.5, opacity: 0.45 },
      },
      { frame: 'body', ellipse: [1.62, 1, 0.36, 0.22], color: '#d06a2a' },
    ],
  },
];

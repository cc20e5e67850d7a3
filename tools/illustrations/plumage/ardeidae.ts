import { heron } from '../bodyPlans/heron';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'ardea-cinerea',
    plumage: 'adult',
    plan: heron,
    bill: { shape: 'dagger', length: 3.1, depth: 0.66, color: '#d9a83e' },
    eye: { iris: '#ecd03c', size: 1.15 },
    legs: { color: '#a08d62', thigh: '#f0f0ec', feathering: 0.25 },
    upperparts: '#939da6',
    underparts: '#efefeb',
    regions: { neck: '#cfcfd0', foreneck: '#f6f6f2', head: '#f8f8f5' },
    wing: {
      all: '#2f3540',
      coverts: '#97a1ab',
      tertials: '#8b96a1',
      secondaries: '#5a6470',
      scapulars: { color: '#a3adb6', center: '#ccd3d8', centerWidth: 0.2 },
    },
    tail: '#7e8892',
    marks: [
      { frame: 'head', stroke: '-0.5,-0.42 0.3,-0.4 1.2,-0.05', width: [0.1, 0.42, 0.5, 0.3], color: '#1b1e26' },
      { frame: 'head', layer: 'behind', stroke: '0.8,-0.25 1.8,0 2.9,0.9', width: [0.3, 0.16, 0.02], color: '#1b1e26' },
      {
        frame: 'body',
        box: [1.15, 0.76, 2.1, 0.88],
        pattern: { kind: 'streaks', color: '#1b1e26', size: 0.55, density: 1.4, weight: 1.5 },
      },
      { frame: 'body', stroke: '2.1,0.55 2.7,0.72 3.8,0.84', width: 30, color: '#1f232b' },
      { frame: 'plan', layer: 'behind', stroke: '318,260 320,320 338,372', width: 10, color: '#f2f2ee' },
      { frame: 'plan', layer: 'behind', stroke: '328,280 336,335 358,388', width: 12, color: '#e6e6e2' },
    ],
  },
];

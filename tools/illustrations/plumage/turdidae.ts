import { thrush } from '../bodyPlans/thrush';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'turdus-philomelos',
    plumage: 'adult',
    plan: thrush,
    bill: {
      shape: 'thin',
      length: 0.78,
      depth: 0.27,
      color: '#3a3028',
      lowerColor: '#c9a66a',
      tip: '#3a3028',
      tipLength: 0.4,
    },
    eye: { ring: '#eadfc0' },
    legs: { color: '#d3a58a' },
    upperparts: '#826a48',
    underparts: '#f6f1e4',
    regions: {
      rump: '#7c6e52',
      flanks: '#e4cf9f',
      breast: '#ecd39a',
      throat: '#f4ead0',
      earCoverts: { color: '#b79c6c', pattern: { kind: 'streaks', color: '#66502f', size: 0.45 } },
      submoustachial: '#f1e2bc',
      moustachial: '#57432b',
      malar: '#45362a',
    },
    wing: {
      all: { color: '#68533a', edge: '#a08455' },
      coverts: '#826a48',
      medianCoverts: { color: '#765f40', tip: '#e0bf80' },
      greaterCoverts: { color: '#765f40', edge: '#94794e', tip: '#d8b678', tipLength: 0.08 },
    },
    tail: '#735c3e',
    marks: [
      {
        frame: 'body',
        box: [1.3, 0.56, 2.4, 1],
        pattern: { kind: 'drops', color: '#3a2d22', size: 0.8, density: 1.1 },
      },
      {
        frame: 'body',
        polygon: '2.4,1! 2.4,0.5! 4.8,0.55! 4.5,0.8 3.6,0.95',
        pattern: { kind: 'drops', color: '#3a2d22', size: 1.1, density: 0.8 },
      },
    ],
  },
];

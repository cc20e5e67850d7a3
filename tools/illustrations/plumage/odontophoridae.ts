import { partridge } from '../bodyPlans/partridge';
import type { Figure } from '../core/types';
import { head, headBehind } from './shared/marks';
import { BLACK, createPattern, WHITE } from './shared/paints';

export const figures: Figure[] = [
  {
    speciesId: 'colinus-virginianus',
    plumage: 'male',
    plan: partridge,
    proportions: { neck: 0.92, head: 1.06 },
    bill: { shape: 'gamebird', length: 0.4, depth: 0.4, color: BLACK },
    legs: { color: '#b09c88' },
    upperparts: '#94603a',
    underparts: '#ebe0ca',
    regions: {
      upperparts: createPattern(undefined, 'mottling', '#38261a', { size: 0.6 }),
      underparts: createPattern(undefined, 'scales', '#261c16', { weight: 1.1 }),
      flanks: createPattern(undefined, 'streaks', '#a4522a', { size: 2.4, weight: 1.7 }),
      neck: { ...createPattern('#9c562e', 'spots', WHITE, { size: 0.55 }), edge: 'soft' },
      crown: '#5c341e',
    },
    wing: {
      all: '#75624e',
      coverts: { color: '#a06c42', bars: '#5c4028', barWidth: 0.2 },
      tertials: { color: '#54381f', edge: '#e6cc98', edgeWidth: 3 },
      scapulars: { color: '#96603a', center: '#33241a', edge: '#d2b07c' },
    },
    tail: '#85828a',
    marks: [
      headBehind.fillPolygon('-0.6,-0.62 0,-0.94 0.76,-0.9! 0.8,-0.4 0,-0.3', '#5c341e'),
      head.fillPolygon('-1.3,-0.2! -0.4,-0.24 0.6,-0.06 0.66,0.6 0,1.3 -1.3,1.5!', '#261c18'),
      head.fillPolygon('-1.3,0.2! -0.5,0.18 0.14,0.34 0.06,0.8 -0.5,1.1 -1.3,1.1!', WHITE),
      head.drawStroke('-1,-0.2 -0.4,-0.38 0.4,-0.28 0.9,0.3', [0.16, 0.22, 0.2, 0.06], WHITE),
    ],
  },
];

import { hoopoe } from '../bodyPlans/hoopoe';
import type { Figure, Mark } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'upupa-epops',
    plumage: 'adult',
    plan: hoopoe,
    bill: { shape: 'needle', length: 2.7, depth: 0.3, curve: 0.17, color: '#37332f', base: '#ad9484', baseLength: 0.2 },
    legs: { color: '#77736f' },
    upperparts: '#cf9c6c',
    underparts: '#f3ebde',
    regions: {
      hood: { color: '#e2a76e', edge: 'soft' },
      breast: '#e0a97e',
      flanks: { color: '#ecd6bd', pattern: { kind: 'streaks', color: '#54463a', density: 0.3 } },
      rump: '#f8f6f0',
    },
    crest: { color: '#e49c52', tip: '#1b1a1d', length: 2.5, angle: 66, spread: 105, count: 13, position: [0.1, -0.4] },
    wing: { all: '#1b1a1d', lesserCoverts: '#cf9c6c', medianCoverts: { color: '#1b1a1d', base: '#cf9c6c' } },
    tail: { color: '#1b1a1d', bands: [[0.52, 0.66, '#f8f6f0']] },
    marks: [
      ...[0.33, 0.46, 0.59, 0.72].map((x): Mark => ({
        frame: 'wing',
        stroke: `${x - 0.03},-0.55 ${x + 0.01},-0.1 ${x - 0.04},0.45`,
        width: [24, 26, 20],
        color: x < 0.4 ? '#f1dcba' : '#f8f6f0',
      })),
      { frame: 'body', stroke: '3.35,-0.05 3.3,0.25', width: [22, 18], color: '#1b1a1d' },
      { frame: 'body', stroke: '3.65,-0.05 3.6,0.25', width: [22, 18], color: '#f1dcba' },
      { frame: 'body', stroke: '3.95,-0.05 3.9,0.25', width: [22, 18], color: '#1b1a1d' },
    ],
  },
];

import { sandgrouse } from '../bodyPlans/sandgrouse';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'syrrhaptes-paradoxus',
    plumage: 'male',
    plan: sandgrouse,
    bill: { shape: 'gamebird', length: 0.36, depth: 0.28, color: '#8e949c' },
    eye: { ring: '#a9c0cf', ringWidth: 0.2 },
    legs: { color: '#cdbb9a', thigh: '#f1e6cf', feathering: 0.97 },
    upperparts: '#d3b078',
    underparts: '#dbc9a6',
    regions: {
      mantle: { pattern: { kind: 'bars', color: '#33281f', size: 0.7, density: 0.9, weight: 1.2 } },
      rump: { pattern: { kind: 'bars', color: '#33281f', size: 0.7 } },
      hood: { color: '#bdb9ae', edge: 'soft' },
      breast: '#c6bfae',
      face: '#e2ac5c',
      throat: '#db8a36',
      vent: '#f3eee2',
    },
    wing: {
      all: '#d6b67e',
      coverts: '#dab980',
      greaterCoverts: { color: '#dab980', tip: '#8d4e2e', tipLength: 0.14 },
      scapulars: { color: '#d6b277', bars: '#33281f', barCount: 3, barWidth: 0.3 },
      tertials: { color: '#d6b277', bars: '#33281f', barCount: 5, barWidth: 0.25 },
      primaries: '#a6adb5',
    },
    tail: { color: '#cbb088', bars: '#54463a', barCount: 9, barWidth: 0.25 },
    marks: [
      { frame: 'body', box: [3.45, 0.68, 4.35, 1.2], color: '#241f1d' },
      {
        frame: 'body',
        box: [2.5, 0.55, 2.75, 1.2],
        pattern: { kind: 'scales', color: '#33281f', size: 0.55, density: 1.6 },
      },
      { frame: 'tail', layer: 'behind', stroke: '0.6,-0.2 1.1,-0.25 1.55,-0.5', width: [14, 7, 1], color: '#54504c' },
      { frame: 'wing', layer: 'front', stroke: '0.88,0 1.02,-0.01 1.18,-0.06', width: [10, 5, 1], color: '#6e737a' },
      {
        frame: 'wing',
        box: [0.14, -0.2, 0.32, 0.1],
        pattern: { kind: 'spots', color: '#33281f', size: 0.8, density: 0.4 },
      },
    ],
  },
];

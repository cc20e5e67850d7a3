import { waxwing } from '../bodyPlans/waxwing';
import type { Figure, Mark, Point } from '../core/types';
import { head } from './shared/marks';

const BERRY_CENTERS: Point[] = [
  [212, 600],
  [238, 606],
  [190, 616],
  [222, 626],
  [250, 630],
  [200, 642],
  [230, 652],
];
const ROWAN_BERRIES = BERRY_CENTERS.flatMap(([x, y]): Mark[] => [
  { frame: 'plan', layer: 'behind', stroke: `226,546 ${x},${y}`, width: [3, 2], color: '#7a5a3c' },
  { frame: 'plan', layer: 'front', ellipse: [x, y, 13, 13], color: '#d8402a' },
  { frame: 'plan', layer: 'front', ellipse: [x - 4, y - 4, 3, 3], color: '#f4a088' },
]);

export const figures: Figure[] = [
  {
    speciesId: 'bombycilla-garrulus',
    plumage: 'adult',
    plan: waxwing,
    bill: { shape: 'stout', length: 0.38, depth: 0.27, color: '#232226', base: '#8b8d94' },
    eye: { iris: '#5d2014' },
    legs: { color: '#26252a' },
    upperparts: '#ab9180',
    underparts: '#bcaba0',
    regions: {
      hood: { color: '#c6a088', edge: 'diffuse' },
      breast: '#c0a694',
      rump: '#92979f',
      belly: '#c5bfb8',
      undertailCoverts: '#9d4423',
      forehead: { color: '#c5703f', edge: 'soft' },
    },
    wing: {
      all: '#9a8474',
      coverts: '#a38b7a',
      primaryCoverts: { color: '#1d1d22', tip: '#fbfaf6', tipLength: 0.24 },
      secondaries: { color: '#55565e', tip: '#fbfaf6', tipLength: 0.16 },
      primaries: { color: '#1d1d22', tip: '#f5d126', tipLength: 0.09, edge: '#4a4a50', edgeWidth: 1 },
    },
    tail: { color: '#80858e', bands: [[0.62, 0.84, '#1d1d22']], tip: '#f5cd20', tipLength: 0.17 },
    marks: [
      {
        frame: 'head',
        layer: 'front',
        polygon:
          '-0.6,-0.56! -0.05,-0.86 0.7,-1.22 1.5,-1.4! 1.1,-1.12! 1.3,-1.08! 0.92,-0.8 0.84,-0.42! 0.66,-0.58 0.1,-0.52',
        color: '#c69e84',
        edge: 'feathered',
        pattern: { kind: 'streaks', color: '#a97f66', size: 0.7, weight: 0.5, opacity: 0.4 },
      },
      { frame: 'head', ellipse: [-0.4, 0.3, 0.42, 0.24], color: '#cd8555', edge: 'soft' },
      head.drawStroke('-1.15,-0.04 -0.4,-0.16 0.15,-0.3 0.66,-0.54', [0.24, 0.34, 0.2, 0.03], '#17161a'),
      head.fillPolygon('-1.3,0.14! -0.86,0.2 -0.56,0.56 -0.56,0.9 -1.3,1!', '#17161a'),
      head.drawStroke('-0.94,0.17 -0.72,0.26 -0.54,0.42', 0.09, '#fbfaf6'),
      { frame: 'wing', polygon: '0.61,0.2! 0.69,0! 0.74,0! 0.67,0.21!', color: '#dc2f24' },
      { frame: 'wing', stroke: '0.68,0.25 0.84,0.15 0.98,0.03', width: 9, color: '#f5d126' },
      ...ROWAN_BERRIES,
    ],
  },
];

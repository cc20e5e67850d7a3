import { woodpecker } from '../bodyPlans/woodpecker';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'dendrocopos-major',
    plumage: 'male',
    plan: woodpecker,
    bill: { shape: 'chisel', length: 1, depth: 0.33, color: '#44484f' },
    eye: { iris: '#5a2018' },
    legs: { color: '#6c7074' },
    upperparts: '#17181d',
    underparts: '#f0e9da',
    regions: {
      vent: { color: '#d5282e', edge: 'feathered' },
      face: { color: '#f8f5ec', edge: 'feathered' },
      crown: '#17181d',
      forehead: '#e6d3b0',
    },
    wing: {
      all: { color: '#1a1b20', bars: '#f8f7f2', barCount: 5, barWidth: 0.24 },
      coverts: '#1a1b20',
      alula: '#1a1b20',
      primaryCoverts: '#1a1b20',
      tertials: '#1a1b20',
    },
    tail: { color: '#1a1b20', outer: { color: '#f3f0e6', bars: '#1a1b20', barWidth: 0.25 }, outerCount: 2 },
    marks: [
      { frame: 'head', ellipse: [0.95, -0.25, 0.3, 0.3], color: '#d5282e' },
      { frame: 'head', ellipse: [0.6, 0.95, 0.34, 0.3], color: '#f8f5ec' },
      { frame: 'head', stroke: '-1,0.18 -0.3,0.46 0.3,0.52 0.95,0.2', width: [0.08, 0.2, 0.28, 0.2], color: '#17181d' },
      { frame: 'head', stroke: '0.1,0.5 0.1,1.1 -0.2,1.8', width: [0.3, 0.34, 0.04], color: '#17181d' },
      { frame: 'wing', polygon: '0.1,-0.1 0.2,-0.32 0.42,-0.36 0.52,-0.2 0.36,-0.04', color: '#f8f7f2' },
    ],
  },
];

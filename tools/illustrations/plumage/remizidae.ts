import { smallTit } from '../bodyPlans/smallTit';
import type { Figure } from '../core/types';
import { head } from './shared/marks';
import { createFringedWing } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'remiz-pendulinus',
    plumage: 'adult',
    plan: smallTit,
    setting: 'reed',
    proportions: { head: 0.92, plumpness: 0.92 },
    bill: { shape: 'chisel', length: 0.44, depth: 0.25, color: '#55565c' },
    legs: { color: '#33363f' },
    upperparts: '#c9a571',
    underparts: '#f0e2c8',
    regions: { hood: '#d3d5d6', throat: '#faf9f5', flanks: '#e2c398' },
    wing: {
      ...createFringedWing('#3c342f', '#e6dac2', '#b3763e', 2.6),
      greaterCoverts: { color: '#85401f', edge: '#a55c2e', tip: '#dcbb8a' },
    },
    tail: { color: '#3f3833', edge: '#ddd2bc' },
    marks: [
      { frame: 'body', box: [1.9, -1, 3.3, 0.42], color: '#97491f', edge: 'soft' },
      {
        frame: 'body',
        box: [2.2, 0.6, 3, 1],
        pattern: { kind: 'mottling', color: '#b56a3e', opacity: 0.55, density: 0.7 },
      },
      head.fillPolygon('-1.2,-0.46! -0.7,-0.46 -0.1,-0.32 0.46,-0.06 0.42,0.34 -0.2,0.28 -1.15,0.1!', '#18171b'),
    ],
  },
];

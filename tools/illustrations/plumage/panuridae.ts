import { reedling } from '../bodyPlans/reedling';
import type { Figure } from '../core/types';
import { head } from './shared/marks';
import { createFringedWing } from './shared/songbirds';

const MALE: Figure = {
  speciesId: 'panurus-biarmicus',
  plumage: 'male',
  plan: reedling,
  bill: { shape: 'conical', length: 0.36, depth: 0.25, curve: 0.06, color: '#f0a92c' },
  eye: { iris: '#f2b52e' },
  legs: { color: '#232226' },
  upperparts: '#cf9450',
  underparts: '#f1e4d5',
  regions: { flanks: '#d4955a', breast: '#f2e4de', head: '#a3b2c5', throat: '#fbfaf6', undertailCoverts: '#19191d' },
  wing: {
    ...createFringedWing('#b8763a', '#d9a25f', '#cf9450'),
    greaterCoverts: { color: '#231e1c', edge: '#cf9450', edgeWidth: 3.4 },
    tertials: { color: '#231e1c', edge: '#eedcb8', edgeWidth: 4 },
    primaries: { color: '#77706a', edge: '#fbfaf6', edgeWidth: 2.6 },
  },
  tail: { color: '#c4833f', edge: '#daa362', outer: '#ece4d6' },
  marks: [head.fillPolygon('-1,-0.06! -0.5,-0.24 -0.26,0.1 -0.14,0.7 -0.14,1.36! -0.52,0.8 -0.72,0.3', '#17171b')],
};

export const figures: Figure[] = [
  MALE,
  {
    ...MALE,
    plumage: 'female',
    bill: { ...MALE.bill, color: '#d29c48' },
    upperparts: '#c9a068',
    regions: { flanks: '#d6a670', head: '#c9ab7e', throat: '#f6f0e4', vent: '#e4c79c' },
    marks: [],
  },
];

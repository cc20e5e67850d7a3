import { leafWarbler } from '../bodyPlans/leafWarbler';
import type { Figure } from '../core/types';
import { head } from './shared/marks';
import { createFringedWing, createSupercilium } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'vireo-olivaceus',
    plumage: 'adult',
    plan: leafWarbler,
    proportions: { head: 1.06, tailLength: 0.88, wingProjection: 0.29, legThickness: 1.25, tailShape: 'square' },
    bill: { shape: 'shrike', length: 0.66, depth: 0.26, color: '#4b4d55', lowerColor: '#a4abb5' },
    eye: { iris: '#c0261c', size: 1.1 },
    legs: { color: '#74859e' },
    upperparts: '#808c48',
    underparts: '#f6f5ee',
    regions: { crown: '#7f8b98', vent: '#eeeab4', flanks: '#dfe0bc', eyeStripe: '#41443c' },
    wing: createFringedWing('#595e3c', '#939e56', '#808c48'),
    tail: { color: '#60663e', edge: '#939e56' },
    marks: [
      head.drawStroke('-0.98,-0.24 -0.5,-0.48 0.15,-0.51 0.75,-0.32', 0.11, '#24262a'),
      createSupercilium('#fbfbf6', 0.7, 0.21),
    ],
  },
];

import { bulbul } from '../bodyPlans/bulbul';
import type { Figure } from '../core/types';
import { head } from './shared/marks';
import { createFringedWing } from './shared/songbirds';

const BLACK = '#1a1a1f';

export const figures: Figure[] = [
  {
    speciesId: 'pycnonotus-leucotis',
    plumage: 'adult',
    plan: bulbul,
    bill: { shape: 'thin', length: 0.52, depth: 0.28, curve: 0.05, color: '#232227' },
    eye: { ring: '#d9cf9c', ringWidth: 0.2 },
    legs: { color: '#45454b' },
    upperparts: '#968d7e',
    underparts: '#d9d4c8',
    regions: { hood: BLACK, undertailCoverts: '#f3c422' },
    wing: createFringedWing('#6d655a', '#9d9485', '#968d7e'),
    tail: { color: '#6d655a', bands: [[0.55, 0.92, '#242327']], tip: '#f8f6f0', tipLength: 0.09 },
    marks: [head.fillPolygon('-0.56,0.18! 0,0.02 0.56,0.06 0.62,0.5 0.1,0.7 -0.3,0.5', '#fbfaf5')],
  },
  {
    speciesId: 'hypsipetes-leucocephalus',
    plumage: 'adult',
    plan: bulbul,
    proportions: { legLength: 0.86, wingLength: 1.1, wingProjection: 0.26, tailShape: 'notched', plumpness: 0.95 },
    bill: { shape: 'thin', length: 0.8, depth: 0.26, curve: 0.04, color: '#e5452a' },
    legs: { color: '#e5552e' },
    upperparts: '#34373f',
    underparts: '#50545d',
    regions: { hood: { color: BLACK, edge: 'soft' }, vent: { pattern: { kind: 'scales', color: '#b9bcc2' } } },
    crest: { color: BLACK, length: 1.05, angle: 32, spread: 44, count: 6 },
    wing: createFringedWing('#23252b', '#5b606b', '#31343c'),
    tail: { color: '#23252b', edge: '#484c56' },
  },
];

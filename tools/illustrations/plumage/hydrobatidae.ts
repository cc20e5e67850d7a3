import { stormPetrel } from '../bodyPlans/stormPetrel';
import type { Figure } from '../core/types';
import { body } from './shared/marks';
import { BLACK, WHITE } from './shared/paints';

export const figures: Figure[] = [
  {
    speciesId: 'hydrobates-pelagicus',
    plumage: 'adult',
    plan: stormPetrel,
    bill: { shape: 'tubenose', length: 0.56, depth: 0.27, color: BLACK },
    upperparts: '#292524',
    underparts: '#322c2a',
    wing: { all: '#252222', greaterCoverts: { color: '#2e2927', tip: '#6f675f', tipLength: 0.06 } },
    underwing: { all: '#3a3533', greaterCoverts: '#ecebe6' },
    tail: '#211e1e',
    marks: [body.fillBox([4.8, -1, 5.9, 0.74], WHITE)],
  },
  {
    speciesId: 'hydrobates-leucorhous',
    plumage: 'adult',
    plan: stormPetrel,
    proportions: { tailShape: 'forked', tailLength: 1.3, tailWidth: 1.1, plumpness: 0.92 },
    bill: { shape: 'tubenose', length: 0.66, depth: 0.29, color: BLACK },
    upperparts: '#423a36',
    underparts: '#483f3a',
    wing: { all: '#292524', lesserCoverts: '#3a332f', medianCoverts: '#7f756a', greaterCoverts: '#a3998c' },
    underwing: { all: '#423b37' },
    tail: '#2e2927',
    marks: [body.fillBox([5.1, -1, 6.2, 0.46], WHITE), body.drawStroke('5.1,0.08 5.6,0.1 6,0.14', 6, '#6f675f')],
  },
];

import { frigatebird } from '../bodyPlans/glidingSeabirds';
import type { Figure } from '../core/types';
import { HOOKED_SEABIRD_BILL } from './shared/bills';
import { headFront } from './shared/marks';
import { BLACK } from './shared/paints';

export const figures: Figure[] = [
  {
    speciesId: 'fregata-sp',
    plumage: 'male',
    plan: frigatebird,
    proportions: { plumpness: 0.88 },
    bill: { shape: HOOKED_SEABIRD_BILL, length: 2.1, depth: 0.42, color: '#8f98a3' },
    eye: { iris: '#3a2a20' },
    upperparts: '#1b1c24',
    underparts: '#202026',
    wing: { all: '#26262c', coverts: '#1d1d23' },
    tail: BLACK,
    marks: [headFront.fillPolygon('-1.2,0.26! -0.5,0.36 0.25,0.7 0.3,1.25 -0.35,1.35 -0.9,0.85', '#d42c28')],
  },
];

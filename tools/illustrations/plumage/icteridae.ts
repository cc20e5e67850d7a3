import { redstart } from '../bodyPlans/redstart';
import { thrush } from '../bodyPlans/thrush';
import type { Figure } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, WARM_WHITE } from './shared/paints';

export const figures: Figure[] = [
  {
    speciesId: 'xanthocephalus-xanthocephalus',
    plumage: 'male',
    plan: thrush,
    setting: 'reed',
    proportions: { tailLength: 1.05, legThickness: 1.1, legLength: 0.92 },
    bill: createConicalBill(0.8, 0.44, '#222124'),
    legs: { color: '#252427' },
    upperparts: SOFT_BLACK,
    underparts: '#1f1f23',
    wing: {
      all: '#1f1f23',
      primaryCoverts: WARM_WHITE,
      greaterCoverts: { color: '#1f1f23', outer: WARM_WHITE, outerCount: 3 },
    },
    tail: SOFT_BLACK,
    marks: [
      body.fillPolygon('-1,-1! 1.7,-1! 1.8,0.3 2.3,0.6 2.85,1.1! -1,2!', '#f7c41c'),
      head.fillPolygon('-1.3,-0.24! -0.4,-0.34 -0.08,-0.12 -0.5,0.14 -0.8,0.5 -1.3,0.5!', SOFT_BLACK),
    ],
  },
  {
    speciesId: 'icterus-galbula',
    plumage: 'male',
    plan: redstart,
    proportions: { head: 0.94, legLength: 0.88, legThickness: 1.15, wingLength: 1.04, tailShape: 'rounded' },
    bill: createConicalBill(0.8, 0.38, '#4a505c', '#9aa6b8'),
    legs: { color: '#66707f' },
    upperparts: SOFT_BLACK,
    underparts: '#f6921a',
    regions: { rump: '#f6921a', breast: '#f47c12' },
    wing: {
      all: { color: SOFT_BLACK, edge: '#dcdad4', edgeWidth: 1.4 },
      coverts: '#f6921a',
      alula: SOFT_BLACK,
      primaryCoverts: SOFT_BLACK,
      greaterCoverts: { color: SOFT_BLACK, tip: WARM_WHITE, tipLength: 0.22 },
    },
    tail: { color: SOFT_BLACK, outer: { color: '#f6a226', base: SOFT_BLACK, baseLength: 0.5 }, outerCount: 3 },
    marks: [body.fillPolygon('-1,-1! 2,-1! 1.9,0.42 1.6,0.66 2.2,1.1! -1,2!', SOFT_BLACK)],
  },
];

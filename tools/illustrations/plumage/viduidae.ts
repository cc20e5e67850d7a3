import { smallFinch } from '../bodyPlans/smallFinch';
import type { Color, Figure, Mark } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, planBehind } from './shared/marks';
import { SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';

const createTailPlume = (stroke: string, width: number[], color: Color): Mark => ({
  frame: 'plan',
  layer: 'behind',
  stroke,
  width,
  color,
});

export const figures: Figure[] = [
  {
    speciesId: 'vidua-macroura',
    plumage: 'male',
    plan: smallFinch,
    proportions: { tailLength: 0.8, tailShape: 'square' },
    bill: createConicalBill(0.42, 0.44, '#e0342a'),
    legs: { color: '#3a3638' },
    upperparts: SOFT_BLACK,
    underparts: WARM_WHITE,
    regions: { rump: '#e4e2dc', hood: WARM_WHITE, cap: SOFT_BLACK, chin: SOFT_BLACK },
    wing: { all: '#202024', lesserCoverts: WARM_WHITE, medianCoverts: WARM_WHITE },
    tail: { color: SOFT_BLACK, outer: WARM_WHITE },
    marks: [
      body.fillPolygon('1.9,0.3! 2.4,0.3! 2.4,0.6 2.25,0.76! 2,0.55', SOFT_BLACK),
      createTailPlume('650,480 850,590 1100,650 1380,640', [20, 22, 18, 12, 2], '#26262b'),
      createTailPlume('650,486 840,620 1080,720 1340,760', [20, 24, 20, 12, 2], SOFT_BLACK),
      createTailPlume('650,490 820,630 1020,760 1230,850', [20, 20, 16, 10, 2], '#2c2c31'),
    ],
  },
  {
    speciesId: 'vidua-obtusa',
    plumage: 'male',
    plan: smallFinch,
    proportions: { tailLength: 0.8, tailShape: 'square' },
    bill: createConicalBill(0.46, 0.46, SOFT_BLACK),
    legs: { color: '#433a38' },
    upperparts: SOFT_BLACK,
    underparts: '#eed9a2',
    regions: { breast: '#9c4420', undertailCoverts: SOFT_BLACK, hindneck: '#cf7a2c' },
    wing: { all: '#222125' },
    tail: SOFT_BLACK,
    marks: [
      body.fillPolygon('1.1,-0.1! 1.1,0.7! 2.1,0.7! 2.1,-0.1!', softenEdge('#cf7a2c')),
      body.fillPolygon('-1,-1! 1.1,-1! 1.15,0.45 1.6,0.7 2,1.1! -1,2!', SOFT_BLACK),
      planBehind.fillPolygon('630,470! 800,490 980,570 1110,670 1116,750 1040,760 820,640 630,510!', '#2f2f36'),
      planBehind.fillPolygon('630,476! 790,540 950,650 1040,760 1020,834 940,820 770,680 630,514!', SOFT_BLACK),
    ],
  },
];

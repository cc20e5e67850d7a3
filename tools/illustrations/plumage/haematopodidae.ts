import { oystercatcher } from '../bodyPlans/oystercatcher';
import type { Figure, FigureBase } from '../core/types';
import { body, head, plan } from './shared/marks';
import { BLACK, WHITE } from './shared/paints';
import { createPlainWaderWing, createWaderLegs, createWingStroke } from './shared/waders';

const OYSTERCATCHER: FigureBase = {
  plan: oystercatcher,
  bill: { shape: 'wader', length: 2.7, depth: 0.54, color: '#ee5a1c', tip: '#f39230' },
  eye: { iris: '#d21f1a', ring: '#ee5a1c' },
  legs: createWaderLegs('#e59a98', 0.35),
  upperparts: BLACK,
  underparts: WHITE,
  wing: createPlainWaderWing('#1d1e22', undefined, BLACK),
  tail: { color: WHITE, tip: BLACK, tipLength: 0.45 },
};
const BLACK_HOOD = plan.fillPolygon('200,60! 440,60! 440,260! 376,296 336,334 250,346!', BLACK);
const WING_BAR = createWingStroke('0.2,0.2 0.42,0.22 0.66,0.14', 13, WHITE);

export const figures: Figure[] = [
  {
    speciesId: 'haematopus-ostralegus',
    plumage: 'summer',
    ...OYSTERCATCHER,
    marks: [BLACK_HOOD, WING_BAR, head.fillEllipse([-0.34, 0.12, 0.08, 0.035], WHITE)],
  },
  {
    speciesId: 'haematopus-ostralegus',
    plumage: 'winter',
    ...OYSTERCATCHER,
    setting: 'shore',
    bill: { ...OYSTERCATCHER.bill, tip: '#7a4028' },
    marks: [BLACK_HOOD, WING_BAR, body.drawStroke('1.05,0.3 1.2,0.65 1.2,1.1', [2, 18, 24], WHITE)],
  },
];

import { avocet } from '../bodyPlans/avocet';
import { stilt } from '../bodyPlans/stilt';
import type { Figure } from '../core/types';
import { body, plan, planFront } from './shared/marks';
import { BLACK, softenEdge, WHITE } from './shared/paints';
import { createPlainWaderWing, createWaderLegs, createWingStroke } from './shared/waders';

export const figures: Figure[] = [
  {
    speciesId: 'recurvirostra-avosetta',
    plumage: 'adult',
    plan: avocet,
    bill: { shape: 'needle', length: 4, depth: 0.38, curve: -0.38, color: BLACK },
    legs: createWaderLegs('#8ba4b8', 0.2),
    upperparts: WHITE,
    underparts: WHITE,
    regions: { cap: BLACK },
    wing: { all: WHITE, primaries: BLACK },
    tail: WHITE,
    marks: [
      plan.fillPolygon('300,96! 360,80! 372,216! 346,212 328,170 318,128', BLACK),
      planFront.drawStroke('384,268 450,266 520,276 590,290', [6, 28, 24, 3], { color: BLACK, edge: 'feathered' }),
      createWingStroke('0.12,0.14 0.3,0.14 0.5,0.02 0.72,-0.16', [2, 34, 38, 28, 3], BLACK),
    ],
  },
  {
    speciesId: 'himantopus-himantopus',
    plumage: 'adult',
    plan: stilt,
    bill: { shape: 'needle', length: 3.1, depth: 0.3, color: BLACK },
    eye: { iris: '#9c1f1a' },
    legs: createWaderLegs('#e4707a', 0.13),
    upperparts: WHITE,
    underparts: WHITE,
    regions: { nape: softenEdge('#6c6e72', 0.6) },
    wing: createPlainWaderWing('#171d1f', undefined, BLACK),
    tail: '#dcdee0',
    marks: [body.fillBox([2.25, -0.2, 4.8, 0.4], '#171d1f')],
  },
];

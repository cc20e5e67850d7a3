import { divingDuck } from '../bodyPlans/divingDuck';
import { sawbill } from '../bodyPlans/sawbill';
import { seaDuck } from '../bodyPlans/seaDuck';
import { sampleRange } from '../core/geometry';
import type { Bill, Figure } from '../core/types';
import { createBreast, createFlank, createHood, createStern, DIVING_FLANK, SAWBILL_FLANK } from './shared/ducks';
import { head, headBehind, headFront, plan, planFront } from './shared/marks';
import { BLACK, createPattern, createVermiculation, diffuseEdge, softenEdge, WHITE } from './shared/paints';

const RED_BILL: Bill = { shape: 'sawbill', length: 1.6, depth: 0.5, color: '#b8242a', tip: '#301a1a', tipLength: 0.08 };
const THIN_BILL: Bill = { shape: 'sawbill', length: 1.7, depth: 0.38, color: '#d8382c', curve: -0.03 };
const SMEW = {
  speciesId: 'mergellus-albellus',
  plan: divingDuck,
  bill: { shape: 'sawbill', length: 0.76, depth: 0.44, color: '#6c7682' },
  tail: '#7c8086',
} as const;
const createGreyFemale = (color: string) =>
  ({
    plumage: 'female',
    upperparts: color,
    underparts: color,
    wing: { all: '#45474c', coverts: color, tertials: color, scapulars: color, secondaries: WHITE },
    tail: color,
  }) as const;
const createSpikyCrest = (color: string, length: number) =>
  sampleRange(8, (t) =>
    headBehind.drawStroke(
      `0.3,${-0.62 + 0.7 * t} 1,${-0.76 + 0.95 * t} ${length - 0.3 * Math.sin(t * 9) ** 2},${-1 + 1.55 * t}`,
      [0.26, 0.13, 0.01],
      color,
    ),
  );

export const figures: Figure[] = [
  {
    ...SMEW,
    plumage: 'male',
    upperparts: WHITE,
    underparts: WHITE,
    wing: { all: '#2a2b30', coverts: WHITE, tertials: '#9a9ea4', scapulars: WHITE },
    marks: [
      headBehind.fillPolygon('-0.6,-0.7 0,-1.08 0.8,-0.86 1.36,0.1! 0.6,0.2', WHITE),
      head.fillPolygon('-1.2,-0.14! -0.5,-0.46 -0.1,-0.34 -0.14,0.12 -0.6,0.34 -1.2,0.3!', BLACK),
      headFront.drawStroke('0.3,-0.36 0.8,-0.16 1.2,0.2', [0.03, 0.26, 0.12], BLACK),
      createStern(softenEdge('#9a9ea4')),
      ...createFlank(DIVING_FLANK, createVermiculation('#dfe1e2', '#55565a', 0.35)),
      planFront.drawStroke('372,362 460,336 570,332 660,358', 20, BLACK),
      planFront.drawStroke('380,358 316,396 282,462', [9, 7, 1], BLACK),
      planFront.drawStroke('420,372 366,420 350,488', [9, 7, 1], BLACK),
      planFront.drawStroke('396,404 520,404 650,398', 8, BLACK),
    ],
  },
  {
    ...SMEW,
    ...createGreyFemale('#7d8188'),
    marks: [
      createBreast(softenEdge('#a4a7ab')),
      createHood('#8c4426', 1.5),
      head.fillPolygon('-1.2,0.24! -0.3,0.14 0.44,0.2 0.54,0.8 0.2,1.36 -1.2,1.3!', WHITE),
      head.fillEllipse([-0.6, -0.1, 0.42, 0.24], softenEdge('#3d261c')),
      ...createFlank(DIVING_FLANK, '#93979c'),
    ],
  },
  {
    speciesId: 'lophodytes-cucullatus',
    plumage: 'male',
    plan: seaDuck,
    bill: { shape: 'sawbill', length: 0.98, depth: 0.36, color: BLACK },
    eye: { iris: '#f6cc24', size: 1.15 },
    upperparts: BLACK,
    underparts: '#4a3e36',
    wing: { all: '#26242a', scapulars: BLACK, tertials: { color: BLACK, center: WHITE, centerWidth: 0.3 } },
    tail: '#3d352f',
    marks: [
      createBreast(WHITE),
      createHood(BLACK),
      headFront.fillPolygon('-0.7,-0.5 -0.3,-1.26 0.6,-1.5 1.44,-0.9 1.56,0 1,0.6 0.2,0.3', BLACK),
      headFront.fillPolygon('0,-0.16! 0.2,-1.26! 0.8,-1.26 1.32,-0.76 1.38,0.06! 0.7,0.12', {
        color: WHITE,
        edge: 'feathered',
      }),
      ...createFlank(DIVING_FLANK, createVermiculation('#b8702e', '#4a2a14')),
      planFront.drawStroke('352,360 302,420 290,500', [24, 18, 2], BLACK),
      planFront.drawStroke('390,370 352,430 350,510', [22, 18, 6], BLACK),
    ],
  },
  {
    speciesId: 'mergus-serrator',
    plumage: 'male',
    plan: sawbill,
    proportions: { neck: 1.08, head: 0.96 },
    bill: THIN_BILL,
    eye: { iris: '#dc2820' },
    upperparts: BLACK,
    underparts: '#a6a9ac',
    wing: { all: '#26272b', coverts: WHITE, secondaries: WHITE, scapulars: BLACK },
    tail: '#6b6d72',
    marks: [
      ...createSpikyCrest('#12261f', 2),
      plan.fillBox([120, 360, 330, 540], createPattern('#b07c4c', 'streaks', '#33241a', { size: 0.6, weight: 1.4 })),
      createHood(WHITE, 1.8),
      createHood('#12261f', 1.38),
      head.fillEllipse([0.2, 0, 0.5, 0.35], diffuseEdge('#175038')),
      createStern(createVermiculation('#a6a9ac')),
      ...createFlank(SAWBILL_FLANK, createVermiculation('#b9bcbf')),
      planFront.drawStroke('390,428 520,424 680,424', 30, WHITE),
      planFront.fillPolygon('326,392! 396,380! 404,420 384,462 344,486! 314,440', { color: BLACK, edge: 'feathered' }),
      planFront.fillEllipse(
        [356, 432, 28, 28],
        createPattern(undefined, 'spots', WHITE, { size: 1.2, weight: 1.3, opacity: 1 }),
      ),
    ],
  },
  {
    ...createGreyFemale('#7e7870'),
    speciesId: 'mergus-serrator',
    plan: sawbill,
    proportions: { neck: 1.08, head: 0.94 },
    bill: { ...THIN_BILL, color: '#dc5c34' },
    eye: { iris: '#b83c20' },
    marks: [
      ...createSpikyCrest('#9a6238', 1.75),
      createBreast(diffuseEdge('#c2bcb2')),
      createHood(diffuseEdge('#ac7044'), 1.45),
      head.fillEllipse([-0.5, 0.8, 0.55, 0.4], diffuseEdge('#e2d6c4')),
      ...createFlank(SAWBILL_FLANK, createPattern('#8e8880', 'scales', '#b9b4ac', { size: 1.7, weight: 0.7 })),
    ],
  },
  {
    speciesId: 'mergus-merganser',
    plumage: 'male',
    plan: sawbill,
    bill: RED_BILL,
    upperparts: BLACK,
    underparts: '#fbf0e2',
    wing: {
      all: '#2a2b30',
      coverts: '#fcf6ec',
      secondaries: WHITE,
      tertials: { color: WHITE, edge: BLACK },
      scapulars: BLACK,
    },
    tail: '#777b82',
    marks: [
      headBehind.fillPolygon('0.2,-0.8 0.95,-0.42 1.28,0.36 1,1 0.4,0.6', '#11261f'),
      plan.fillPolygon('120,330! 340,330! 336,396 380,440! 380,540! 120,540!', '#fbf0e2'),
      createHood('#11261f', 1.6),
      head.fillEllipse([0.2, 0.05, 0.55, 0.4], diffuseEdge('#15523a')),
      plan.fillPolygon('690,380! 860,420! 860,520! 770,490', softenEdge('#969aa0')),
      ...createFlank('330,520! 318,466 356,432 460,432 580,440 690,438 750,462 746,496 720,520!', '#fbf0e2'),
    ],
  },
  {
    ...createGreyFemale('#8f959d'),
    speciesId: 'mergus-merganser',
    plan: sawbill,
    bill: RED_BILL,
    marks: [
      ...sampleRange(7, (t) =>
        headBehind.drawStroke(
          `0.3,${-0.66 + 0.7 * t} 1,${-0.44 + 0.8 * t} ${1.7 - 0.2 * t},${0.1 + 0.9 * t}`,
          [0.34, 0.26, 0.02],
          '#86421f',
        ),
      ),
      plan.fillEllipse([210, 440, 90, 100], softenEdge('#f0efea')),
      createHood('#924824', 1.6),
      head.fillPolygon('-1.1,0.42! -0.5,0.42 -0.16,0.66 -0.3,0.9! -1.1,0.8!', WHITE),
      ...createFlank(SAWBILL_FLANK, createPattern('#a6abb2', 'scales', '#d0d3d6', { size: 1.7, weight: 0.7 })),
    ],
  },
];

import { divingDuck } from '../bodyPlans/divingDuck';
import { sampleRange } from '../core/geometry';
import type { Figure, WingPlumage } from '../core/types';
import { createDuckBill } from './shared/bills';
import { createBreast, createFlank, createHood, createStern, DIVING_FLANK } from './shared/ducks';
import { bill, head, headBehind, plan, planFront } from './shared/marks';
import { BLACK, createPattern, createVermiculation, diffuseEdge, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const DRAKE = { plumage: 'male', plan: divingDuck, upperparts: BLACK, underparts: BLACK, tail: '#26262a' } as const;
const YELLOW_EYE = { iris: '#f6d426', size: 1.1 };
const PEAKED_PLAN = overrideHead(divingDuck, { profile: 'peaked' });
const SLOPING_PLAN = overrideHead(divingDuck, { profile: 'peaked', stretch: 1.12, tilt: -12 });
const BLUE_BILL = createDuckBill(1.04, '#a0b4c8');
const createWing = (color: string): WingPlumage => ({ all: color, scapulars: color });
const createGreyBack = (color: string, opacity: number) => {
  const paint = createVermiculation(color, '#33343a', opacity);
  return [
    plan.fillPolygon('380,420! 396,320! 660,300! 690,400!', paint),
    planFront.fillPolygon('384,420! 396,372 460,346 570,340 650,362 690,396 660,430!', paint),
  ];
};
const createHeadGloss = (color: string) => head.fillEllipse([0.2, 0.05, 0.68, 0.55], diffuseEdge(color, 0.85));
const createFemale = (speciesId: string, backColor: string) =>
  ({
    speciesId,
    plumage: 'female',
    plan: divingDuck,
    upperparts: backColor,
    underparts: backColor,
    wing: createWing(backColor),
    tail: backColor,
  }) as const;
const createScaledFlank = (color: string, edgeColor: string) =>
  createFlank(DIVING_FLANK, createPattern(color, 'scales', edgeColor, { size: 1.9, weight: 0.9, opacity: 0.6 }));
const GOLDENEYE = { plan: PEAKED_PLAN, proportions: { head: 1.14, neck: 1.02 } };

export const figures: Figure[] = [
  {
    ...DRAKE,
    speciesId: 'oxyura-jamaicensis',
    plan: {
      ...divingDuck,
      tail: { base: [716, 474], tip: [858, 326], width: 64, tipWidth: 78, shape: 'rounded', spread: true },
    },
    proportions: { neck: 0.86, head: 1.08, wingLength: 0.9 },
    bill: createDuckBill(1.08, '#58aee8', { depth: 0.62, tip: undefined, curve: -0.05 }),
    upperparts: '#97401e',
    underparts: '#9e4420',
    wing: { ...createWing('#97401e'), primaries: '#4a3226' },
    marks: [
      head.fillPolygon('-1.3,0.1! -0.3,-0.05 0.6,0 1,0.7! 1.5,0.6! 1.4,-1.3! -1.3,-1.3!', BLACK),
      head.fillPolygon('-1.2,0.1! -0.3,-0.04 0.5,-0.02 0.66,0.44 0.1,0.86 -1.2,0.9!', WHITE),
      plan.fillEllipse([780, 500, 70, 40, -20], WHITE),
      ...createFlank(DIVING_FLANK, '#a24822'),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'netta-rufina',
    proportions: { head: 1.14, neck: 1.06 },
    bill: createDuckBill(1.05, '#e42c34', { depth: 0.48, tip: '#f0b0a0' }),
    eye: { iris: '#d82820' },
    wing: { ...createWing('#8d755c'), primaries: '#5c4c3e' },
    marks: [
      plan.fillEllipse([500, 360, 150, 50], '#8d755c'),
      createHood('#c05e24', 1.4),
      head.fillEllipse([0, -0.75, 0.9, 0.5], diffuseEdge('#f0ac48')),
      ...createFlank(DIVING_FLANK, WHITE),
      planFront.drawStroke('376,420 390,380 424,352', 14, WHITE),
    ],
  },
  {
    ...createFemale('netta-rufina', '#957c60'),
    proportions: { head: 1.04 },
    bill: createDuckBill(1.1, '#45444a', { depth: 0.5 }),
    marks: [
      createHood(softenEdge('#ddd8cc'), 1.55),
      head.fillPolygon('-1.3,0.06! -0.3,0 0.45,0.06 0.8,0.8 0.9,1.4! 1.5,1.2! 1.4,-1.3! -1.3,-1.3!', '#694a32'),
      bill.fillBox([0.74, -1, 0.92, 1], '#e8908c'),
      ...createScaledFlank('#ad9474', '#c9b496'),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'aythya-nyroca',
    plan: SLOPING_PLAN,
    bill: createDuckBill(1.1, '#626c78', { tipLength: 0.1 }),
    eye: { iris: WHITE, size: 1.1 },
    upperparts: '#33241e',
    underparts: '#76301c',
    wing: createWing('#33241e'),
    marks: [
      createBreast('#76301c'),
      createHood('#803420'),
      plan.fillPolygon('724,440! 830,462! 830,540! 712,540!', WHITE),
      ...createFlank(DIVING_FLANK, '#854024'),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'aythya-ferina',
    plan: SLOPING_PLAN,
    bill: createDuckBill(1.16, BLACK),
    eye: { iris: '#e8341e' },
    wing: { all: '#bdbfc1', primaries: '#77787c' },
    marks: [
      createHood('#9a3e1c'),
      createHeadGloss('#b45026'),
      bill.fillPolygon('0.36,-1! 0.78,-1! 0.7,1! 0.42,1!', '#a9bccf'),
      ...createGreyBack('#c3c5c7', 0.25),
      ...createFlank(DIVING_FLANK, createVermiculation('#d3d5d6', '#55565a', 0.25)),
    ],
  },
  {
    ...createFemale('aythya-ferina', '#7e766c'),
    plan: SLOPING_PLAN,
    bill: createDuckBill(1.14, '#36363a'),
    eye: { ring: '#dcd0ba' },
    marks: [
      createBreast(softenEdge('#7a5e44')),
      createHood(softenEdge('#8a6a4a')),
      head.fillEllipse([-0.72, 0.34, 0.34, 0.36], softenEdge('#d2c0a2')),
      head.drawStroke('-0.2,-0.22 0.2,-0.14 0.6,0.14', 0.09, '#d2c0a2'),
      bill.fillBox([0.56, -1, 0.76, 1], '#98a8b8'),
      createStern(softenEdge('#574a3e')),
      ...createFlank(DIVING_FLANK, createVermiculation('#a8a196')),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'aythya-collaris',
    plan: PEAKED_PLAN,
    bill: createDuckBill(1.1, '#6d7c8e', { tipLength: 0.2 }),
    eye: { iris: '#f2b424' },
    wing: createWing('#191a1e'),
    marks: [
      headBehind.fillPolygon('-0.5,-0.68 0.1,-1.04 0.56,-1.08 0.9,-0.6 1.04,0.1 0,0', BLACK),
      createHeadGloss('#32264a'),
      bill.fillBox([0.64, -1, 0.8, 1], WHITE),
      bill.fillBox([-0.4, -1, 0.05, 1], WHITE),
      ...createFlank(DIVING_FLANK, createVermiculation('#b4b8bc', '#55565a', 0.25)),
      planFront.fillPolygon('378,366! 392,420 398,470 400,520! 354,520! 340,450', { color: WHITE, edge: 'feathered' }),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'aythya-fuligula',
    bill: { ...BLUE_BILL, tipLength: 0.15 },
    eye: YELLOW_EYE,
    wing: createWing('#191a1e'),
    marks: [
      createHeadGloss('#35254e'),
      ...sampleRange(3, (t) =>
        headBehind.drawStroke(
          `0.1,-0.76 ${0.86 + 0.08 * t},${-0.52 - 0.08 * t} ${1.16 + 0.16 * t},0 ${1.2 + 0.24 * t},${0.78 - 0.2 * t}`,
          [0.3, 0.26, 0.16, 0.02],
          BLACK,
        ),
      ),
      ...createFlank(DIVING_FLANK, WHITE),
    ],
  },
  {
    ...createFemale('aythya-fuligula', '#3f3026'),
    bill: createDuckBill(1.02, '#7c8a9a', { tipLength: 0.15 }),
    eye: YELLOW_EYE,
    marks: [
      createHeadGloss('#553a28'),
      headBehind.drawStroke('0.2,-0.78 0.9,-0.58 1.36,-0.1', [0.3, 0.26, 0.02], '#3f3026'),
      ...createScaledFlank('#836648', '#a88c68'),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'aythya-affinis',
    plan: PEAKED_PLAN,
    bill: { ...BLUE_BILL, length: 1, depth: 0.54 },
    eye: YELLOW_EYE,
    wing: { all: '#2e2e33', coverts: '#b4b6b8', tertials: '#aeb0b3' },
    marks: [
      headBehind.fillPolygon('-0.4,-0.74 0.1,-1.02 0.56,-1.02 0.9,-0.5 0.4,-0.2', BLACK),
      createHeadGloss('#40285e'),
      ...createGreyBack('#c4c6c8', 0.9),
      ...createFlank(DIVING_FLANK, createVermiculation('#f0f0ee', '#55565a', 0.2)),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'aythya-marila',
    proportions: { head: 1.06 },
    bill: { ...BLUE_BILL, length: 1.08, depth: 0.62 },
    eye: YELLOW_EYE,
    wing: { all: '#2e2e33', coverts: '#b4b6b8', tertials: '#aeb0b3' },
    marks: [createHeadGloss('#144c38'), ...createGreyBack('#d3d5d7', 0.45), ...createFlank(DIVING_FLANK, WHITE)],
  },
  {
    ...createFemale('aythya-marila', '#54402f'),
    wing: { all: '#54402f', coverts: '#756a5e', tertials: '#6e6256' },
    proportions: { head: 1.06 },
    bill: createDuckBill(1.06, '#8494a6', { depth: 0.62 }),
    eye: YELLOW_EYE,
    marks: [
      head.fillPolygon('-1.3,-0.6! -0.7,-0.56 -0.6,0 -0.5,0.5 -0.6,0.8! -1.3,0.8!', WHITE),
      head.fillEllipse([0.3, 0.26, 0.18, 0.26], softenEdge('#b4a084', 0.7)),
      ...createGreyBack('#756a5e', 0.4),
      ...createFlank(DIVING_FLANK, createVermiculation('#a0907c')),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'bucephala-albeola',
    proportions: { head: 1.22, neck: 0.98 },
    bill: createDuckBill(0.62, '#7f90a2', { depth: 0.44 }),
    wing: { ...createWing('#191a1e'), coverts: WHITE },
    tail: '#7b7c80',
    marks: [
      createBreast(WHITE),
      createStern('#dcdddd'),
      createHood('#221c34', 1.45),
      head.fillEllipse([-0.66, -0.4, 0.3, 0.36], diffuseEdge('#17604a')),
      head.fillEllipse([0, 0.45, 0.5, 0.25], diffuseEdge('#552a6a')),
      head.fillPolygon('-0.14,-0.1! 0.16,-1.1! 1.3,-1! 1.3,0.24! 0.5,0.12', WHITE),
      ...createFlank(DIVING_FLANK, WHITE),
    ],
  },
  {
    ...DRAKE,
    ...GOLDENEYE,
    speciesId: 'bucephala-clangula',
    bill: createDuckBill(0.72, BLACK, { depth: 0.56 }),
    eye: YELLOW_EYE,
    wing: { ...createWing('#191a1e'), coverts: WHITE, secondaries: WHITE },
    marks: [
      createBreast(WHITE),
      createHood('#11221d', 1.5),
      createHeadGloss('#14563c'),
      head.fillEllipse([-0.62, 0.22, 0.21, 0.24], WHITE),
      ...createFlank(DIVING_FLANK, WHITE),
      planFront.fillPolygon('366,420! 400,376 500,366 620,380 660,412! 500,430', WHITE),
      ...sampleRange(6, (t) =>
        planFront.drawStroke(
          `${410 + 170 * t},${358 + 6 * t} ${440 + 170 * t},${378 + 4 * t} ${482 + 164 * t},402`,
          [10, 7, 1],
          BLACK,
        ),
      ),
    ],
  },
  {
    ...createFemale('bucephala-clangula', '#6d7076'),
    ...GOLDENEYE,
    bill: createDuckBill(0.72, '#2a2828', { depth: 0.54 }),
    eye: { iris: '#f4eaa8', size: 1.1 },
    wing: {
      all: '#45464c',
      scapulars: { color: '#64676e', edge: '#9a9da2' },
      secondaries: WHITE,
      greaterCoverts: { color: WHITE, tip: BLACK },
    },
    marks: [
      createBreast(createPattern('#9a9da2', 'scales', '#cfd1d3')),
      createHood(WHITE, 1.76),
      createHood('#573622', 1.48),
      bill.fillBox([0.66, -1, 0.9, 1], '#eaa636'),
      ...createScaledFlank('#8c9096', '#cfd1d3'),
    ],
  },
];

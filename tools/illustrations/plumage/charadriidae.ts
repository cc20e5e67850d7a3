import { lapwing } from '../bodyPlans/lapwing';
import { largePlover } from '../bodyPlans/largePlover';
import { smallPlover } from '../bodyPlans/smallPlover';
import type { Bill, Color, Figure, FigureBase, Mark } from '../core/types';
import { body, head, headBehind, plan } from './shared/marks';
import {
  BLACK,
  createBars,
  createChevrons,
  createMottling,
  createSpots,
  diffuseEdge,
  softenEdge,
  WHITE,
} from './shared/paints';
import {
  createEyeLine,
  createNotchedWing,
  createPlainWaderWing,
  createStreakedRegions,
  createWaderLegs,
} from './shared/waders';

const SAND = '#a08d72';
const createPloverBill = (length: number, depth = 0.27): Bill => ({ shape: 'plover', length, depth, color: BLACK });
const WHITE_COLLAR = body.fillPolygon('0.98,-0.2! 1.02,0.4 0.75,0.7 0.3,1.1! 1.6,1.2! 1.5,0.5 1.4,-0.2!', WHITE);
const createBreastBand = (color: Color, end: number) =>
  body.fillPolygon(`1.42,-0.2! 1.5,0.4 1.42,1.2! ${end},1.2! ${end - 0.05},0.6 1.85,0.25 1.7,-0.2!`, color);
const createMask = (color: Color) =>
  head.fillPolygon('-1.2,-0.1! -0.7,-0.14 -0.35,-0.34 0.2,-0.22 0.66,0 0.56,0.3 0,0.28 -0.5,0.14 -1.2,0.26!', color);
const createFrontalBar = (color: Color) =>
  head.fillPolygon('-0.8,-0.8! -0.36,-1.1! -0.24,-0.6 -0.2,-0.2! -0.5,-0.2! -0.58,-0.5', color);
const WHITE_FOREHEAD = head.fillPolygon('-1.3,0! -0.5,-0.1! -0.5,-0.5 -0.6,-0.9! -1.3,-0.9!', WHITE);
const SHORT_SUPERCILIUM = head.drawStroke('-0.3,-0.38 0.1,-0.36 0.6,-0.16', 0.17, WHITE);

const SMALL_PLOVER: FigureBase = {
  plan: smallPlover,
  proportions: { head: 1.06 },
  bill: createPloverBill(0.52),
  legs: createWaderLegs('#ec9326', 0.34),
  upperparts: SAND,
  underparts: WHITE,
  regions: { cap: SAND, throat: WHITE },
  wing: createPlainWaderWing(SAND, '#b5a48a'),
  tail: { color: '#5d5042', outer: WHITE },
};
const createSandPloverMarks = (bandColor: Color, bandEnd: number): Mark[] => [
  body.fillPolygon(
    `0.9,-0.2! 1.1,0.4 1.3,1.2! ${bandEnd},1.2! ${bandEnd},0.6 2.1,0.36 1.7,-0.2!`,
    softenEdge(bandColor),
  ),
  head.fillPolygon('-1.3,0.1! 0.5,0.1 0.4,0.7 -0.1,1.1 -1.2,1.3!', WHITE),
];
const SAND_PLOVER: FigureBase = {
  ...SMALL_PLOVER,
  legs: createWaderLegs('#4a4c48', 0.32),
  proportions: { legLength: 1.15 },
  regions: { cap: SAND, nape: '#cf9257', forehead: '#cf9257' },
};

/** Returns the black face and underparts, which end at body x = `end`, with a white border of `borderWidth`. */
const createBlackUnderparts = (end: number, borderWidth: number): Mark[] => [
  plan.fillPolygon(
    `230,120! 285,108 322,128 326,180 318,240 336,310 420,360 ${end - 60},400 ${end},450 ${end - 20},520! 200,520!`,
    BLACK,
  ),
  plan.drawStroke(
    '244,116 270,100 312,104 336,140 334,196 328,250 344,310 384,356',
    [12, 15, 16, borderWidth * 0.6, borderWidth, borderWidth * 1.2, borderWidth * 0.6],
    WHITE,
  ),
];
const GOLDEN_PLOVER: FigureBase = {
  plan: largePlover,
  bill: createPloverBill(0.7, 0.28),
  legs: createWaderLegs('#3d3f42', 0.32),
  upperparts: '#c7a343',
  underparts: WHITE,
  regions: {
    mantle: createSpots('#2d271d', '#e0b842', 0.65, 1.5),
    hindneck: createSpots('#c7a343', '#2d271d', 0.45),
    cap: createSpots('#3a3122', '#e0b842', 0.4, 1.6),
  },
  wing: createNotchedWing('#2d271d', '#e0b842', 0.52),
  tail: { color: '#3a3122', bars: '#d2b053' },
};
const LAPWING: FigureBase = {
  plan: lapwing,
  bill: createPloverBill(0.68),
  legs: createWaderLegs('#9c5650', 0.33),
  upperparts: '#35614c',
  underparts: WHITE,
  regions: { head: '#f1eee6', neck: '#f1eee6', hindneck: '#9a9c88', undertailCoverts: '#cf7e3c' },
  wing: { all: '#28483f', coverts: '#2d5a4e', lesserCoverts: '#27505c', scapulars: '#3f6e50', primaries: BLACK },
  tail: { color: WHITE, tip: BLACK, tipLength: 0.45 },
};
const LAPWING_MARKS: Mark[] = [
  plan.fillPolygon('220,170! 262,176 272,214 292,254 340,276 372,290 362,350 320,384 250,392! 210,300!', '#15191d'),
  head.fillPolygon('-1.3,0.2! -0.6,0.14 -0.62,-0.3 -0.2,-0.48 0.5,-0.46 1.1,-0.4! 1,-1.3! -1.3,-1.2!', '#15191d'),
  head.drawStroke('-0.8,0.1 -0.3,0.16 0.2,0.16 0.6,0.06', 0.19, '#15191d'),
  { frame: 'wing', layer: 'front', ellipse: [0.2, -0.16, 0.1, 0.07], color: '#74407e', edge: 'soft', opacity: 0.6 },
];
const createLapwingCrest = (height: number): Mark[] => [
  headBehind.drawStroke(
    `0,-0.74 0.9,-0.92 1.7,${-0.6 - height * 0.45} 2.2,${-0.6 - height}`,
    [0.4, 0.2, 0.11, 0.02],
    BLACK,
  ),
  headBehind.drawStroke(
    `0.2,-0.62 1,-0.72 1.6,${-0.55 - height * 0.25} 2,${-0.5 - height * 0.55}`,
    [0.34, 0.15, 0.08, 0.02],
    BLACK,
  ),
];
const DOTTEREL: FigureBase = {
  plan: largePlover,
  proportions: { neck: 0.86, legLength: 0.88, head: 1.05 },
  bill: createPloverBill(0.52, 0.22),
  legs: createWaderLegs('#cfae55', 0.35),
  upperparts: '#847c6e',
  underparts: WHITE,
  wing: createPlainWaderWing('#776d5d', '#d6b47c'),
  tail: { color: '#5d5548', tip: WHITE },
};
const DOTTEREL_SUPERCILIUM = head.drawStroke(
  '-0.8,-0.34 -0.3,-0.44 0.4,-0.3 1.15,0.16',
  [0.1, 0.24, 0.26, 0.16],
  WHITE,
);
const DOTTEREL_BREAST_LINE = body.drawStroke('2.3,0.42 2.42,0.7 2.42,1.1', [6, 13, 13], WHITE);

export const figures: Figure[] = [
  {
    speciesId: 'pluvialis-squatarola',
    plumage: 'summer',
    ...GOLDEN_PLOVER,
    setting: 'shore',
    bill: createPloverBill(0.92, 0.36),
    legs: { color: '#26272a', feathering: 0.32, thigh: BLACK },
    upperparts: '#dcdcd8',
    regions: {
      mantle: createSpots('#e6e6e2', BLACK, 0.75, 1.4),
      hindneck: '#e8e8e4',
      cap: createSpots('#e4e4e0', '#75767a', 0.35),
    },
    wing: createNotchedWing('#222326', '#f0f0ec', 0.58),
    tail: { color: WHITE, bars: BLACK },
    marks: createBlackUnderparts(560, 50),
  },
  {
    speciesId: 'pluvialis-squatarola',
    plumage: 'winter',
    ...GOLDEN_PLOVER,
    setting: 'shore',
    bill: createPloverBill(0.92, 0.36),
    upperparts: '#94928b',
    regions: createStreakedRegions('#dcdad3', '#7d7b75', '#94928b'),
    wing: createNotchedWing('#77756f', '#e6e4de'),
    tail: { color: WHITE, bars: '#55534f' },
  },
  {
    speciesId: 'pluvialis-apricaria',
    plumage: 'summer',
    ...GOLDEN_PLOVER,
    marks: [
      ...createBlackUnderparts(590, 26),
      plan.drawStroke('330,290 376,366 470,410 620,430', [20, 46, 50, 40], WHITE),
    ],
  },
  {
    speciesId: 'pluvialis-apricaria',
    plumage: 'winter',
    ...GOLDEN_PLOVER,
    wing: createNotchedWing('#4a3e28', '#dbb957', 0.5),
    regions: {
      ...createStreakedRegions('#d9c07c', '#6b5a36', '#9c8340', '#ead9a0'),
      flanks: createChevrons('#e9dfc0', '#9c8a5e'),
      breast: createMottling('#d9c07c', '#8a7548', 0.7),
    },
  },
  {
    speciesId: 'pluvialis-dominica',
    plumage: 'summer',
    ...GOLDEN_PLOVER,
    proportions: { plumpness: 0.9, wingLength: 1.08, wingProjection: 0.28, legLength: 1.06 },
    legs: { color: '#3d3f42', feathering: 0.3, thigh: BLACK },
    wing: {
      ...createNotchedWing('#232120', '#d6bb68', 0.38),
      coverts: { color: '#35322e', notches: '#e6e2d4', barCount: 3 },
    },
    marks: [body.fillBox([3.5, 0.45, 7, 2], BLACK), ...createBlackUnderparts(700, 50)],
  },
  {
    speciesId: 'pluvialis-fulva',
    plumage: 'summer',
    ...GOLDEN_PLOVER,
    bill: createPloverBill(0.84, 0.28),
    proportions: { plumpness: 0.92, wingProjection: 0.12, wingLength: 0.97, legLength: 1.16 },
    legs: createWaderLegs('#55585c', 0.24),
    wing: { ...GOLDEN_PLOVER.wing, coverts: { color: '#35302a', notches: '#f0ead6', barCount: 3, barWidth: 0.55 } },
    marks: [
      ...createBlackUnderparts(620, 28),
      plan.drawStroke('366,346 470,402 620,430 740,440', [24, 40, 44, 30], createBars(WHITE, BLACK, 0.9, 0.7)),
    ],
  },
  {
    speciesId: 'eudromias-morinellus',
    plumage: 'summer',
    ...DOTTEREL,
    regions: {
      breast: '#8d8b86',
      neck: '#8d8b86',
      head: '#9a968e',
      throat: WHITE,
      cheek: softenEdge('#eeeae0'),
      crown: '#30281f',
    },
    marks: [
      body.fillPolygon('2.4,0.42! 4.7,0.42! 4.8,1.1! 2.42,1.1! 2.45,0.7', '#bb5f28'),
      body.fillPolygon('3.4,1.1! 3.6,0.84 4.6,0.72 4.8,1.1!', softenEdge('#231a17')),
      body.drawStroke('2.22,0.44 2.33,0.7 2.33,1.1', 6, '#30281f'),
      DOTTEREL_BREAST_LINE,
      DOTTEREL_SUPERCILIUM,
      createEyeLine('#6b6255', 0.1),
    ],
  },
  {
    speciesId: 'eudromias-morinellus',
    plumage: 'juvenile',
    ...DOTTEREL,
    underparts: '#e8d6b0',
    wing: createPlainWaderWing('#40362b', '#ecd9ac'),
    regions: { ...createStreakedRegions('#cdb78e', '#7a6848', '#40362b'), throat: '#eee2c4' },
    marks: [DOTTEREL_BREAST_LINE, { ...DOTTEREL_SUPERCILIUM, color: '#f4e8c8' }],
  },
  {
    speciesId: 'charadrius-hiaticula',
    plumage: 'adult',
    ...SMALL_PLOVER,
    bill: { ...createPloverBill(0.5, 0.3), color: '#f0941f', tip: BLACK, tipLength: 0.4 },
    marks: [
      WHITE_COLLAR,
      createBreastBand(BLACK, 2.3),
      WHITE_FOREHEAD,
      SHORT_SUPERCILIUM,
      createFrontalBar(BLACK),
      createMask(BLACK),
    ],
  },
  {
    speciesId: 'charadrius-hiaticula',
    plumage: 'juvenile',
    ...SMALL_PLOVER,
    legs: createWaderLegs('#c9a050', 0.34),
    wing: createPlainWaderWing('#97846a', '#e0d3b8'),
    marks: [
      WHITE_COLLAR,
      body.fillPolygon('1.42,-0.2! 1.5,0.5 1.7,0.95! 2.2,0.65 1.9,0.25 1.7,-0.2!', '#76644e'),
      WHITE_FOREHEAD,
      SHORT_SUPERCILIUM,
      createMask('#76644e'),
    ],
  },
  {
    speciesId: 'thinornis-dubius',
    plumage: 'adult',
    ...SMALL_PLOVER,
    proportions: { plumpness: 0.92, head: 0.98, wingProjection: 0.1, legLength: 1.06, legThickness: 0.85 },
    bill: createPloverBill(0.56, 0.21),
    eye: { ring: '#f7d117', ringWidth: 0.5 },
    legs: createWaderLegs('#cba995', 0.3),
    marks: [
      WHITE_COLLAR,
      createBreastBand(BLACK, 2),
      WHITE_FOREHEAD,
      head.drawStroke('-0.3,-1.05 -0.16,-0.56 0.14,-0.34 0.66,-0.12', [0.2, 0.18, 0.16, 0.06], WHITE),
      createFrontalBar(BLACK),
      createMask(BLACK),
    ],
  },
  {
    speciesId: 'vanellus-vanellus',
    plumage: 'summer',
    ...LAPWING,
    marks: [...LAPWING_MARKS, ...createLapwingCrest(1.6)],
  },
  {
    speciesId: 'vanellus-vanellus',
    plumage: 'winter',
    ...LAPWING,
    regions: { ...LAPWING.regions, head: '#dfc89e' },
    wing: {
      ...LAPWING.wing,
      coverts: { color: '#2d5a4e', tip: '#d6bf8c', tipLength: 0.08 },
      scapulars: { color: '#3f6e50', edge: '#cbb684' },
    },
    marks: [
      ...LAPWING_MARKS,
      head.fillPolygon('-1.3,0.26! -0.5,0.34 0.1,0.8 0,1.5 -1.3,1.6!', WHITE),
      ...createLapwingCrest(0.8),
    ],
  },
  {
    speciesId: 'vanellus-cinereus',
    plumage: 'adult',
    ...LAPWING,
    proportions: { legLength: 1.4, neck: 1.1 },
    bill: { ...createPloverBill(1, 0.3), color: '#eec622', tip: BLACK, tipLength: 0.32 },
    eye: { iris: '#c22a1e', ring: '#eec622' },
    legs: createWaderLegs('#e9c226', 0.24),
    upperparts: '#97836a',
    regions: { head: '#9aa0a8', neck: '#9aa0a8' },
    wing: { ...createPlainWaderWing('#97836a', undefined, BLACK), secondaries: WHITE },
    marks: [
      body.fillBox([1.9, 0.42, 2.5, 1.2], '#9aa0a8'),
      body.drawStroke('2.35,0.44 2.55,0.7 2.58,1.1', [8, 30, 34], BLACK),
    ],
  },
  {
    speciesId: 'vanellus-gregarius',
    plumage: 'summer',
    ...LAPWING,
    proportions: { legLength: 1.22, neck: 1.08, plumpness: 0.94 },
    legs: createWaderLegs('#2a2a2c', 0.27),
    upperparts: '#a29682',
    regions: { breast: '#a8a090', flanks: '#a09888', neck: '#b9ad96', head: '#e2cb9c', chin: WHITE, crown: BLACK },
    wing: { ...createPlainWaderWing('#a29682', undefined, BLACK), secondaries: WHITE },
    marks: [
      body.fillBox([3, 0.55, 4.3, 1.2], softenEdge('#241e1c')),
      body.fillBox([4.2, 0.6, 4.7, 1.2], '#8f4524'),
      DOTTEREL_SUPERCILIUM,
      createEyeLine(BLACK),
    ],
  },
  {
    speciesId: 'vanellus-leucurus',
    plumage: 'adult',
    ...LAPWING,
    setting: 'shallows',
    proportions: { legLength: 1.55, neck: 1.12, plumpness: 0.86, head: 0.94 },
    bill: createPloverBill(0.9),
    eye: { iris: '#8a2a1c' },
    legs: createWaderLegs('#f2cd1c', 0.2),
    upperparts: '#ab9788',
    regions: { belly: '#eed9c2', breast: '#a29ea2', neck: '#b8aaa0', head: '#c6b8aa', face: '#e8e0d4' },
    wing: { ...createPlainWaderWing('#ab9788', undefined, BLACK), secondaries: WHITE, primaryCoverts: WHITE },
    tail: WHITE,
  },
  {
    speciesId: 'anarhynchus-asiaticus',
    plumage: 'male',
    ...SAND_PLOVER,
    plan: largePlover,
    proportions: { plumpness: 0.86, wingLength: 1.04, legLength: 1.08 },
    bill: createPloverBill(0.72, 0.22),
    legs: createWaderLegs('#a39d78', 0.27),
    regions: { hindneck: SAND, face: WHITE, throat: WHITE, crown: SAND, forehead: WHITE },
    marks: [
      body.fillPolygon('1.6,0.35! 1.55,1.2! 2.5,1.2! 2.4,0.4!', '#b85c2a'),
      body.drawStroke('2.4,0.45 2.5,0.7 2.52,1.1', [4, 12, 14], BLACK),
      head.drawStroke('-0.4,-0.16 0.1,-0.04 0.8,0.2', 0.28, '#86745a'),
    ],
  },
  {
    speciesId: 'anarhynchus-veredus',
    plumage: 'male',
    ...SAND_PLOVER,
    plan: largePlover,
    proportions: { plumpness: 0.86, neck: 1.15, head: 0.92, wingLength: 1.06, legLength: 1.22 },
    bill: createPloverBill(0.76, 0.23),
    legs: createWaderLegs('#dcb070', 0.24),
    regions: { head: '#f7f2e6', neck: '#f3e6cc' },
    marks: [
      head.fillEllipse([0.35, -0.8, 0.7, 0.36], softenEdge('#b8a688')),
      body.fillBox([1.85, 0.4, 2.6, 1.2], diffuseEdge('#c8702f')),
      body.drawStroke('2.55,0.48 2.68,0.7 2.7,1.1', [8, 28, 32], BLACK),
    ],
  },
  {
    speciesId: 'anarhynchus-atrifrons',
    plumage: 'summer',
    ...SAND_PLOVER,
    bill: createPloverBill(0.64, 0.25),
    marks: [...createSandPloverMarks('#dc9552', 2.5), { ...WHITE_FOREHEAD, color: BLACK }, createMask(BLACK)],
  },
  {
    speciesId: 'anarhynchus-mongolus',
    plumage: 'summer',
    ...SAND_PLOVER,
    bill: createPloverBill(0.54, 0.29),
    proportions: { legLength: 1.04 },
    regions: { ...SAND_PLOVER.regions, flanks: createMottling(undefined, '#b9a88e', 0.9) },
    marks: [
      ...createSandPloverMarks('#b9562a', 2.85),
      head.drawStroke('0.56,0.2 0.4,0.72 -0.1,1.1 -0.8,1.3', 0.07, BLACK),
      WHITE_FOREHEAD,
      head.drawStroke('-0.66,-0.86 -0.5,-0.52 -0.38,-0.24', [0.14, 0.14], BLACK),
      createMask(BLACK),
    ],
  },
  {
    speciesId: 'anarhynchus-leschenaultii',
    plumage: 'summer',
    ...SAND_PLOVER,
    bill: createPloverBill(0.92, 0.32),
    proportions: { legLength: 1.3, head: 1.03 },
    legs: createWaderLegs('#9a9870', 0.27),
    upperparts: '#b29e80',
    wing: createPlainWaderWing('#b29e80', '#d2b58a'),
    marks: [
      ...createSandPloverMarks('#d2823f', 2.1),
      WHITE_FOREHEAD,
      head.drawStroke('-0.66,-0.86 -0.5,-0.52 -0.38,-0.24', [0.12, 0.12], BLACK),
      createMask(BLACK),
    ],
  },
  {
    speciesId: 'anarhynchus-alexandrinus',
    plumage: 'male',
    ...SMALL_PLOVER,
    proportions: { wingLength: 0.94, tailLength: 0.8, legLength: 1.12 },
    bill: createPloverBill(0.58, 0.21),
    legs: createWaderLegs('#2c2d30', 0.3),
    upperparts: '#bba98e',
    regions: { cheek: WHITE, cap: '#cb965c' },
    wing: createPlainWaderWing('#bba98e', '#cfc0a8'),
    marks: [
      WHITE_COLLAR,
      WHITE_FOREHEAD,
      SHORT_SUPERCILIUM,
      head.fillEllipse([-0.52, -0.76, 0.17, 0.24], BLACK),
      createEyeLine(BLACK),
      head.fillEllipse([0.24, 0.02, 0.36, 0.15, 15], BLACK),
      body.drawStroke('1.55,0.2 1.7,0.45 1.85,0.7', 26, BLACK),
    ],
  },
];

import { bittern } from '../bodyPlans/bittern';
import { egret } from '../bodyPlans/egret';
import { heron } from '../bodyPlans/heron';
import { stockyHeron } from '../bodyPlans/stockyHeron';
import { sampleRange } from '../core/geometry';
import type { Figure } from '../core/types';
import { createDaggerBill } from './shared/bills';
import { body, head, headBehind, headFront, planBehind, planFront } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, softenEdge, WHITE } from './shared/paints';
import { overrideHead, overrideLegs } from './shared/planOverrides';

const YELLOW_EYE = { iris: '#ecd03c', size: 1.15 };
const WHITE_PLUMAGE = {
  plumage: 'adult',
  eye: YELLOW_EYE,
  upperparts: WHITE,
  underparts: WHITE,
  wing: { all: WHITE, scapulars: WHITE },
  tail: WHITE,
} as const;
const createLores = (color: string) => head.fillPolygon('-1.2,-0.24! -0.36,-0.26! -0.36,0! -1.2,0.14!', color);
const createNapePlume = (color: string, endY: number) =>
  headBehind.drawStroke(`0.8,-0.25 1.8,${endY * 0.2 - 0.2} 2.9,${endY}`, [0.26, 0.14, 0.02], color);
const createBreastPlumes = (color: string) =>
  sampleRange(4, (t) =>
    planBehind.drawStroke(
      `${316 + 18 * t},${260 + 36 * t} ${316 + 26 * t},${320 + 24 * t} ${330 + 38 * t},${372 + 30 * t}`,
      10,
      color,
    ),
  );
const createBackPlumes = (color: string) => [
  planFront.fillPolygon('490,312 570,350 650,450 630,478 550,410', { color, edge: 'soft', opacity: 0.8 }),
  ...sampleRange(12, (t, index) =>
    planFront.drawStroke(
      `${520 - 30 * t},${320 + 22 * t} ${612 - 46 * t},${382 + 22 * t} ${664 - 56 * t},${450 + 10 * t} ${682 - 66 * t},${492 + 22 * Math.sin(index * 2.3)}`,
      3,
      { color, opacity: 0.8 },
    ),
  ),
];
const FORENECK_STREAKS = body.fillBox(
  [1.15, 0.76, 2.1, 0.88],
  createPattern(undefined, 'streaks', '#1b1e26', { size: 0.55, density: 1.4, weight: 1.5 }),
);
const createNeckStripes = (color: string, width: number) =>
  sampleRange(4, (t) =>
    body.drawStroke(`1,${0.66 + 0.3 * t} 2,${0.62 + 0.32 * t} 3.3,${0.66 + 0.28 * t}`, width, { color, opacity: 0.85 }),
  );
const createReed = (baseX: number, topX: number, topY: number) => [
  planBehind.drawStroke(`${baseX},716 ${baseX * 0.6 + topX * 0.4},480 ${topX},${topY}`, [8, 6, 3], '#c2a868'),
  ...sampleRange(5, (t) =>
    planBehind.drawStroke(
      `${topX},${topY + 14 - 30 * t} ${topX - 12},${topY - 16 - 36 * t} ${topX - 46 + 20 * t},${topY - 26 - 56 * t}`,
      9,
      '#a88c62',
    ),
  ),
];
const REED_STEMS = [
  ...createReed(290, 200, 210),
  ...createReed(320, 246, 330),
  ...createReed(600, 640, 200),
  ...createReed(640, 716, 310),
];
const BITTERN = {
  plumage: 'adult',
  plan: bittern,
  eye: YELLOW_EYE,
  legs: { color: '#9aa848', feathering: 0.42 },
} as const;
const CATTLE_EGRET = {
  ...WHITE_PLUMAGE,
  plan: heron,
  setting: 'grass',
  legs: { color: '#b89a5c', feathering: 0.3 },
} as const;
const GREY_HERON = {
  speciesId: 'ardea-cinerea',
  plan: heron,
  proportions: { head: 1.08 },
  eye: YELLOW_EYE,
  legs: { color: '#a08d62', thigh: '#f0f0ec', feathering: 0.25 },
  tail: '#7e8892',
};

export const figures: Figure[] = [
  {
    ...BITTERN,
    speciesId: 'botaurus-stellaris',
    bill: createDaggerBill(1.9, 0.52, '#c9bc58'),
    upperparts: '#bf9450',
    underparts: '#e2c88e',
    regions: {
      upperparts: createPattern(undefined, 'bars', '#45301a', { size: 0.6, opacity: 0.55 }),
      underparts: createPattern(undefined, 'streaks', '#5c3c1e', { size: 1.3 }),
      face: '#d2ac68',
      throat: '#f3e8c8',
      crown: '#1f1a16',
    },
    wing: {
      all: { color: '#aa7438', bars: '#2f2216', barCount: 8 },
      coverts: { color: '#cca460', bars: '#65482a', barCount: 4, barWidth: 0.25 },
      scapulars: { color: '#c89c54', center: '#261c14', centerWidth: 0.55 },
    },
    tail: { color: '#bf9450', bars: '#45301a' },
    marks: [
      ...REED_STEMS,
      ...createNeckStripes('#84502a', 10),
      head.drawStroke('-0.9,0.16 -0.2,0.36 0.7,0.56', [0.1, 0.3, 0.08], '#261c14'),
    ],
  },
  {
    ...BITTERN,
    speciesId: 'botaurus-lentiginosus',
    bill: createDaggerBill(2.1, 0.48, '#6e6440', { lowerColor: '#dcc860' }),
    upperparts: '#96764a',
    underparts: '#eadcb8',
    regions: {
      upperparts: createPattern(undefined, 'vermiculation', '#45301a', { opacity: 0.5 }),
      face: '#b89a62',
      throat: WHITE,
      crown: '#7c4826',
      supercilium: '#e6d6a8',
    },
    wing: {
      all: '#3d3630',
      coverts: { color: '#a88a58', edge: '#c9b080' },
      tertials: '#84643c',
      scapulars: { color: '#7c5c36', edge: '#b0925c' },
    },
    tail: '#84643c',
    marks: [
      ...createNeckStripes('#96502a', 15),
      head.drawStroke('-0.7,0.26 0.4,0.44 1.9,0.86', [0.06, 0.26, 0.4, 0.05], BLACK),
    ],
    proportions: { head: 1.2 },
    eye: { ...YELLOW_EYE, ring: '#3a2a18', size: 1.2 },
  },
  {
    speciesId: 'botaurus-minutus',
    plumage: 'male',
    plan: overrideLegs(overrideHead(stockyHeron, { tilt: 8 }), { toeLength: 40, thickness: 12 }),
    setting: 'reed',
    proportions: { head: 0.9, plumpness: 0.9, legLength: 0.86 },
    bill: createDaggerBill(1.8, 0.46, '#eab436'),
    eye: YELLOW_EYE,
    legs: { color: '#a4ac48' },
    upperparts: '#161c1e',
    underparts: '#ecd8ac',
    regions: { hood: softenEdge('#d8bc90'), face: '#c6bab0', crown: '#161c1e' },
    wing: { all: '#181c1f', coverts: '#ead4a4', greaterCoverts: '#e6e0d0', scapulars: '#161c1e' },
    tail: BLACK,
    marks: [...createNeckStripes('#d2a460', 7), createLores('#d8c858')],
  },
  {
    ...WHITE_PLUMAGE,
    speciesId: 'egretta-garzetta',
    plan: egret,
    setting: 'shore',
    proportions: { neck: 0.88, legLength: 0.88, head: 1.06 },
    bill: createDaggerBill(2.9, 0.52, '#1f2024'),
    legs: { color: '#1f2024', footColor: '#ecd028', feathering: 0.24 },
    marks: [
      createLores('#a9b8bc'),
      createNapePlume(WHITE, 1),
      createNapePlume(WHITE, 1.8),
      ...createBreastPlumes(WHITE),
      ...createBackPlumes('#f1f1ec'),
    ],
  },
  {
    speciesId: 'nycticorax-nycticorax',
    plumage: 'adult',
    plan: stockyHeron,
    setting: 'branch',
    bill: createDaggerBill(1.55, 0.52, '#1f2024', { curve: 0.04 }),
    eye: { iris: '#dc2420', size: 1.25 },
    legs: { color: '#e2c050' },
    upperparts: '#18222c',
    underparts: '#eeeeec',
    regions: { hood: softenEdge('#dcdee0'), face: WHITE },
    wing: { all: '#8e959e', coverts: '#a4aab2', scapulars: '#18222c' },
    tail: '#989ea6',
    marks: [
      head.fillPolygon('-0.84,-0.6! -0.6,-0.36 0.2,-0.24 1.2,0.1! 1.2,-1! -0.6,-1!', '#18222c'),
      headFront.drawStroke('0.9,-0.26 1.9,0.2 3,1.3', [0.1, 0.09, 0.02], WHITE),
      headFront.drawStroke('0.9,-0.2 1.7,0.36 2.5,1.4', [0.1, 0.08, 0.02], WHITE),
    ],
  },
  {
    speciesId: 'ardeola-ralloides',
    plumage: 'adult',
    plan: stockyHeron,
    proportions: { head: 0.86, neck: 1.2 },
    bill: createDaggerBill(1.8, 0.48, '#6ca4cc', { tip: BLACK, tipLength: 0.32 }),
    eye: YELLOW_EYE,
    legs: { color: '#d0a860' },
    upperparts: '#c89c6c',
    underparts: WHITE,
    regions: {
      breast: '#e8c484',
      hood: softenEdge('#e6c07c'),
      throat: softenEdge(WHITE),
      crown: createPattern(undefined, 'streaks', '#33281e', { size: 0.6 }),
    },
    wing: { all: WHITE, lesserCoverts: '#ecd4a0', tertials: '#cca478', scapulars: '#c2966c' },
    tail: WHITE,
    marks: [
      createLores('#a4c470'),
      ...sampleRange(4, (t) => `0.4,${-0.5 + 0.4 * t} 1.3,${-0.1 + 0.5 * t} ${2.3 - 0.7 * t},${1 + 0.5 * t}`).flatMap(
        (shaft) => [headFront.drawStroke(shaft, 0.17, '#33281e'), headFront.drawStroke(shaft, 0.1, WHITE)],
      ),
    ],
  },
  {
    ...WHITE_PLUMAGE,
    speciesId: 'ardea-alba',
    plan: egret,
    proportions: { neck: 1.14, legLength: 1.04 },
    bill: createDaggerBill(3.3, 0.64, '#f0bc28'),
    legs: { color: '#33312e', feathering: 0.2 },
    marks: [createLores('#bcd060'), head.drawStroke('-1.1,0.1 -0.5,0.12 0,0.14', 0.06, '#77786a')],
  },
  {
    ...CATTLE_EGRET,
    speciesId: 'ardea-ibis',
    proportions: { head: 1.25, neck: 0.76, legLength: 0.74 },
    bill: createDaggerBill(1.6, 0.58, '#f0b030'),
    regions: { crown: softenEdge('#eebc74') },
    marks: [
      ...createBackPlumes('#f0cc94'),
      createLores('#e6d060'),
      body.fillBox([1.8, 0.66, 2.6, 2], diffuseEdge('#eec484')),
    ],
  },
  {
    ...CATTLE_EGRET,
    speciesId: 'ardea-coromanda',
    proportions: { head: 1.2, neck: 0.8, legLength: 0.8 },
    bill: createDaggerBill(1.9, 0.58, '#f0a830'),
    regions: { hood: softenEdge('#e8a444'), neck: diffuseEdge('#e8a444') },
    marks: [createLores('#e6d060'), ...createBreastPlumes('#e8a444'), ...createBackPlumes('#e6ac58')],
  },
  {
    speciesId: 'ardea-purpurea',
    plumage: 'adult',
    plan: egret,
    bill: createDaggerBill(3.6, 0.58, '#d8a838'),
    eye: YELLOW_EYE,
    legs: { color: '#a48844', thigh: '#a85c30', feathering: 0.25 },
    upperparts: '#5e606c',
    underparts: '#56261f',
    regions: {
      hood: softenEdge('#b8642e'),
      neck: softenEdge('#b8642e'),
      foreneck: '#e2c8a0',
      throat: WHITE,
      crown: BLACK,
    },
    wing: {
      all: '#363842',
      coverts: '#666874',
      lesserCoverts: '#7c3a30',
      tertials: '#5e606c',
      scapulars: { color: '#62636e', center: '#b47848', centerWidth: 0.3 },
    },
    tail: '#4a4c56',
    marks: [
      createNapePlume(BLACK, 0.7),
      head.drawStroke('-0.9,0.14 0,0.16 1,0', 0.12, BLACK),
      body.drawStroke('0.6,0.6 1.1,0.55 1.3,0.55 1.5,0.56 1.7,0.6 2,0.68', [2, 7, 7, 4], BLACK),
      ...createBreastPlumes('#d8ccb8'),
      ...createBackPlumes('#a87448').slice(3),
    ],
  },
  {
    ...GREY_HERON,
    plumage: 'adult',
    bill: createDaggerBill(3, 0.64, '#d9a83e'),
    upperparts: '#939da6',
    underparts: '#efefeb',
    regions: { neck: '#cfcfd0', foreneck: '#f6f6f2', head: '#f8f8f5' },
    wing: {
      all: '#2f3540',
      coverts: '#97a1ab',
      tertials: '#8b96a1',
      secondaries: '#76818c',
      scapulars: { color: '#a3adb6', center: '#ccd3d8', centerWidth: 0.2 },
    },
    marks: [
      head.drawStroke('-0.5,-0.42 0.3,-0.4 1.2,-0.05', [0.1, 0.42, 0.5, 0.3], '#1b1e26'),
      createNapePlume('#1b1e26', 0.9),
      FORENECK_STREAKS,
      body.drawStroke('2.1,0.55 2.7,0.72 3.8,0.84', 30, '#1f232b'),
      ...createBreastPlumes('#efefeb'),
    ],
  },
  {
    ...GREY_HERON,
    plumage: 'juvenile',
    bill: createDaggerBill(2.9, 0.62, '#66645c', { lowerColor: '#cbb860' }),
    upperparts: '#858a90',
    underparts: '#d8d8d4',
    regions: { neck: '#a2a5a8', foreneck: '#e2e2de', head: '#b4b6b8', throat: '#efefeb', crown: '#565a62' },
    wing: { all: '#3a3f48', coverts: '#898e94', tertials: '#80868d', secondaries: '#6a7078', scapulars: '#8a8e92' },
    marks: [FORENECK_STREAKS],
  },
];

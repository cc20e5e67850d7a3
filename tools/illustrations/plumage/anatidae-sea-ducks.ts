import { seaDuck } from '../bodyPlans/seaDuck';
import { sampleRange } from '../core/geometry';
import type { Bill, Figure, Paint } from '../core/types';
import { createDuckBill } from './shared/bills';
import { createBreast, createFlank, createHood, createScapularPlumes, createStern, DIVING_FLANK } from './shared/ducks';
import { bill, billFront, body, head, headFront, plan, planBehind, planFront } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const DRAKE = {
  plumage: 'male',
  plan: seaDuck,
  upperparts: BLACK,
  underparts: '#1c1c20',
  wing: { all: '#222227', scapulars: { color: '#222227', edge: '#3d3e46' } },
  tail: BLACK,
} as const;
const ROUND_HEADED_PLAN = overrideHead(seaDuck, {
  profile: 'steep',
  stretch: 1.04,
  eye: [-0.32, -0.22],
  eyeRadius: 0.11,
});
const EIDER = { plan: overrideHead(seaDuck, { stretch: 1.2, tilt: -12 }), proportions: { tailLength: 0.86 } };
const createEiderBill = (color: string): Bill => ({
  shape: 'goose',
  length: 1.08,
  depth: 0.66,
  color,
  tip: '#ded8b8',
  tipLength: 0.14,
});
const createBillLobe = (color: string) =>
  headFront.fillPolygon('-1.2,-0.04! -0.86,-0.36 -0.56,-0.46 -0.66,-0.24 -0.98,0.08', color);
const createBarredFemale = (speciesId: string, groundColor: string, flankPattern: Paint) => ({
  speciesId,
  plumage: 'female' as const,
  upperparts: groundColor,
  underparts: groundColor,
  tail: '#3d3026',
  regions: {
    body: createPattern(undefined, 'bars', '#33251a', { size: 0.8, weight: 1.2, opacity: 0.75 }),
    hood: createPattern(groundColor, 'streaks', '#33251a', { size: 0.35, opacity: 0.5 }),
  },
  wing: {
    all: { color: '#3d2e22', edge: groundColor },
    scapulars: { color: '#382a1e', edge: groundColor, edgeWidth: 4 },
    greaterCoverts: { color: '#4a3828', tip: WHITE, tipLength: 0.1 },
  },
  marks: createFlank(DIVING_FLANK, flankPattern),
});
const EIDER_FEMALE = createBarredFemale(
  'somateria-mollissima',
  '#a27c50',
  createPattern('#a27c50', 'bars', '#33251a', { size: 1.25, weight: 1.3 }),
);
const WHITE_WINGED = { ...DRAKE, eye: { iris: WHITE }, wing: { ...DRAKE.wing, secondaries: WHITE } };
const createEyeMark = (endY: number) =>
  head.drawStroke(`-0.42,-0.26 -0.2,-0.14 0.08,-0.22 0.24,${endY}`, [0.08, 0.18, 0.12, 0.02], WHITE);
const createBrownFemale = (speciesId: string, color: string) =>
  ({
    speciesId,
    plumage: 'female',
    plan: seaDuck,
    upperparts: color,
    underparts: color,
    wing: { all: color, scapulars: { color, edge: '#75624e' } },
    tail: color,
  }) as const;
const VELVET_FEMALE = createBrownFemale('melanitta-fusca', '#42352b');
const BROWN_FLANK = createFlank(
  DIVING_FLANK,
  createPattern('#544334', 'scales', '#75624e', { size: 1.8, weight: 0.7 }),
);
const LONG_TAILED = {
  ...DRAKE,
  speciesId: 'clangula-hyemalis',
  plan: ROUND_HEADED_PLAN,
  bill: createDuckBill(0.7, BLACK, { depth: 0.54 }),
};
const TAIL_STREAMERS = [
  planBehind.drawStroke('790,440 920,386 1040,280', [20, 11, 6, 1], '#221c1a'),
  planBehind.drawStroke('790,446 920,400 1030,322', [16, 9, 5, 1], '#221c1a'),
  bill.fillBox([0.45, -1, 0.85, 0.44], '#f094a0'),
];

export const figures: Figure[] = [
  {
    ...LONG_TAILED,
    plumage: 'winter',
    upperparts: '#2c221e',
    eye: { iris: '#b8742c' },
    wing: { all: '#2c221e' },
    tail: { color: '#2c221e', outer: WHITE, outerCount: 3 },
    marks: [
      plan.fillPolygon('100,100! 420,100! 420,350 330,396 200,410! 100,410!', WHITE),
      plan.fillPolygon('150,410! 240,408 340,388 420,346! 420,540! 150,540!', '#2c221e'),
      head.fillEllipse([-0.42, -0.04, 0.52, 0.42], softenEdge('#c2b4a2')),
      head.fillEllipse([0.34, 0.46, 0.42, 0.46], '#3d2c24'),
      head.fillEllipse([-0.32, -0.22, 0.2, 0.18], WHITE),
      plan.fillBox([670, 436, 860, 540], WHITE),
      ...createFlank('420,520! 404,460 440,420 540,414 630,404 690,424 704,468 686,520!', '#e2e4e5'),
      ...sampleRange(4, (t) =>
        planFront.drawStroke(
          `${470 - 50 * t},${338 + 16 * t} ${580 - 50 * t},${344 + 24 * t} ${700 - 80 * t},${392 + 12 * t}`,
          26,
          '#eceeee',
        ),
      ),
      ...TAIL_STREAMERS,
    ],
  },
  {
    ...LONG_TAILED,
    plumage: 'summer',
    upperparts: '#2f241e',
    underparts: '#2f241e',
    wing: { all: '#2c221e', scapulars: { color: '#261c18', edge: '#b87c40', edgeWidth: 4 } },
    marks: [
      head.fillPolygon('-0.92,-0.1 -0.5,-0.5 0,-0.42 0.46,-0.08! -0.1,0.16 -0.7,0.3', '#ebe6dc'),
      plan.fillBox([670, 436, 860, 540], WHITE),
      ...createFlank('420,520! 404,460 440,420 540,414 630,404 690,424 704,468 686,520!', '#e2e4e5'),
      ...TAIL_STREAMERS,
    ],
  },
  {
    ...LONG_TAILED,
    plumage: 'female',
    bill: createDuckBill(0.68, '#5c6670', { depth: 0.54 }),
    upperparts: '#5c4a3a',
    underparts: '#ecebe6',
    wing: { all: '#45382e', scapulars: { color: '#4a3a2e', edge: '#a88a66', edgeWidth: 3 } },
    tail: '#54463a',
    marks: [
      createBreast(softenEdge('#94826e')),
      createHood(softenEdge(WHITE)),
      head.fillEllipse([0, -0.86, 0.95, 0.42], softenEdge('#40332a')),
      head.fillEllipse([0.28, 0.48, 0.36, 0.34], softenEdge('#54443a')),
      ...createFlank(DIVING_FLANK, '#e8e6e0'),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'polysticta-stelleri',
    plan: overrideHead(seaDuck, { profile: 'flat', stretch: 1.08, eye: [-0.3, -0.18] }),
    bill: createDuckBill(0.9, '#76879a', { shape: 'goose', tip: '#aab4bc' }),
    underparts: '#e4b474',
    wing: { all: '#1b1c28', coverts: WHITE, secondaries: '#2c3478' },
    marks: [
      createBreast('#f3e2c2'),
      plan.fillEllipse([230, 510, 110, 70], diffuseEdge('#cc8440')),
      createHood(BLACK, 1.8),
      createHood(WHITE, 1.52),
      head.fillEllipse([-0.3, -0.18, 0.24, 0.22], BLACK),
      head.fillEllipse([-0.66, 0.72, 0.5, 0.24, 20], BLACK),
      head.fillEllipse([-0.8, -0.1, 0.14, 0.16], softenEdge('#9cb47c')),
      headFront.fillEllipse([0.88, -0.26, 0.13, 0.22, -25], { color: '#5c7c4c', edge: 'feathered' }),
      createStern(BLACK),
      ...createFlank(DIVING_FLANK, '#eed2a0'),
      planFront.fillEllipse([520, 500, 150, 34], diffuseEdge('#c87c3c')),
      planFront.fillEllipse([352, 452, 13, 13], BLACK),
      ...createScapularPlumes('#1e2448', WHITE),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'somateria-spectabilis',
    plan: ROUND_HEADED_PLAN,
    proportions: { head: 1.08, tailLength: 0.86 },
    bill: createDuckBill(0.76, '#e23c2c', { depth: 0.5, tip: '#f0d4c0', tipLength: 0.12 }),
    marks: [
      createBreast('#f3d4b8'),
      createHood(softenEdge(WHITE)),
      head.fillPolygon('-0.6,-1.2! -0.4,-0.24 0.3,0 0.8,0.7! 1.4,0.7! 1.4,-1.2!', '#a9c2e0'),
      head.fillEllipse([-0.3, 0.22, 0.5, 0.26, 10], softenEdge('#b4d4a8')),
      headFront.fillPolygon('-1.14,0.1! -1.3,-0.4 -1.08,-0.84 -0.66,-0.74 -0.5,-0.3 -0.8,0.22!', BLACK),
      headFront.fillPolygon('-1.12,0.06! -1.25,-0.4 -1.06,-0.76 -0.72,-0.68 -0.6,-0.3 -0.86,0.1!', '#f6a020'),
      ...createFlank(DIVING_FLANK, '#1c1c20'),
      planFront.drawStroke('400,404 490,402 580,410', 16, WHITE),
      planFront.fillEllipse([700, 456, 42, 32, -25], { color: WHITE, edge: 'feathered' }),
      planBehind.fillPolygon('510,346! 566,322 602,300! 612,356!', BLACK),
    ],
  },
  {
    ...createBarredFemale(
      'somateria-spectabilis',
      '#b07842',
      createPattern('#b07842', 'chevrons', '#33251a', { size: 1.3, weight: 1.4 }),
    ),
    plan: ROUND_HEADED_PLAN,
    proportions: { tailLength: 0.86 },
    bill: createDuckBill(0.84, '#2f2f33', { shape: 'goose' }),
    eye: { ring: '#dcc49a', ringWidth: 0.5 },
  },
  {
    ...DRAKE,
    ...EIDER,
    speciesId: 'somateria-mollissima',
    bill: createEiderBill('#aeb070'),
    upperparts: WHITE,
    wing: { all: '#1b1b1f', coverts: WHITE, tertials: WHITE, secondaries: WHITE, scapulars: WHITE },
    marks: [
      createBreast(WHITE),
      plan.fillEllipse([230, 470, 90, 70], diffuseEdge('#f4dcc8')),
      createHood(WHITE),
      head.fillPolygon('0.3,0.1 0.9,-0.2 1.3,0.2! 1.2,1! 0.6,0.9 0.24,0.5', '#b4d096'),
      head.drawStroke('0.6,0 0.54,0.4 0.7,0.9', 0.05, WHITE),
      head.fillPolygon('-1.2,0.2! -0.66,-0.04 -0.1,-0.12 0.5,-0.2 1,-0.36! 0.9,-1.2! -1.2,-1!', BLACK),
      createStern(BLACK),
      createBillLobe('#aeb070'),
      ...createFlank(DIVING_FLANK, '#1a1a1e'),
      planFront.fillEllipse([704, 454, 44, 33, -25], { color: WHITE, edge: 'feathered' }),
    ],
  },
  {
    ...EIDER_FEMALE,
    ...EIDER,
    bill: createEiderBill('#767c6c'),
    marks: [
      ...EIDER_FEMALE.marks,
      head.drawStroke('-0.6,-0.42 -0.1,-0.52 0.6,-0.3', 0.12, softenEdge('#ceb084')),
      createBillLobe('#767c6c'),
    ],
  },
  {
    speciesId: 'histrionicus-histrionicus',
    plumage: 'male',
    plan: ROUND_HEADED_PLAN,
    proportions: { tailLength: 1.15 },
    bill: createDuckBill(0.66, '#8494a6', { depth: 0.48, tip: '#c4ccd2' }),
    upperparts: '#38465e',
    underparts: '#3f4e68',
    wing: { all: '#2c3446', scapulars: '#38465e', tertials: { color: BLACK, center: WHITE } },
    tail: BLACK,
    marks: [
      head.drawStroke('-0.3,-0.6 0.3,-0.6 0.85,-0.26', 0.17, '#b05428'),
      head.fillPolygon('-1.1,0.4! -1,-0.3 -0.6,-0.66 -0.06,-0.68! -0.54,-0.36 -0.58,0.1 -0.7,0.5', WHITE),
      head.fillEllipse([0.22, 0.12, 0.12, 0.12], WHITE),
      head.drawStroke('0.62,-0.06 0.7,0.4 0.6,0.9', 0.16, WHITE),
      body.drawStroke('1.8,0.05 1.78,0.5 1.8,1', 26, BLACK),
      body.drawStroke('1.8,0.05 1.78,0.5 1.8,1', 14, WHITE),
      createStern(BLACK),
      ...createFlank(DIVING_FLANK, '#a04622'),
      planFront.drawStroke('376,370 334,430 330,506', 34, BLACK),
      planFront.drawStroke('376,370 334,430 330,506', 19, WHITE),
      planFront.drawStroke('430,366 520,362 630,374', 18, WHITE),
      plan.fillEllipse([734, 456, 9, 9], WHITE),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'melanitta-nigra',
    plan: ROUND_HEADED_PLAN,
    proportions: { tailLength: 1.25, tailLift: 10 },
    bill: createDuckBill(1.05, BLACK),
    eye: { ring: '#a08a30', ringWidth: 0.15 },
    marks: [
      billFront.fillEllipse([0.08, -0.42, 0.17, 0.3], BLACK),
      bill.fillPolygon('0.2,-0.6! 0.72,-0.2! 0.68,0.26 0.3,0.2', '#f4b41e'),
      ...createFlank(DIVING_FLANK, '#202024'),
    ],
  },
  {
    ...createBrownFemale('melanitta-nigra', '#483a2e'),
    plan: ROUND_HEADED_PLAN,
    proportions: { tailLength: 1.15, tailLift: 8 },
    bill: createDuckBill(1, '#2c2c2e'),
    marks: [
      head.fillPolygon('-1.2,0.14! -0.3,0 0.5,0.04 0.64,0.7 0.3,1.3 -1.2,1.3!', softenEdge('#c9bca6')),
      ...BROWN_FLANK,
    ],
  },
  {
    ...DRAKE,
    speciesId: 'melanitta-americana',
    plan: ROUND_HEADED_PLAN,
    proportions: { tailLength: 1.15, tailLift: 6 },
    bill: createDuckBill(1.02, BLACK),
    marks: [
      billFront.fillPolygon('-0.08,0.24! -0.08,-0.5 0.2,-0.7 0.48,-0.4 0.6,0.14 0.3,0.3', '#f8b01c'),
      ...createFlank(DIVING_FLANK, '#202024'),
    ],
  },
  {
    ...DRAKE,
    speciesId: 'melanitta-perspicillata',
    eye: { iris: WHITE },
    bill: { shape: 'goose', length: 1.2, depth: 0.86, color: '#ee6422', tip: '#f4cc4c', tipLength: 0.16 },
    marks: [
      head.fillEllipse([-0.52, -0.68, 0.26, 0.15, -35], WHITE),
      head.fillPolygon('0.66,-0.36! 1.3,-0.3! 1.2,0.9! 0.8,0.4', WHITE),
      bill.fillPolygon('-0.3,-0.3! 0.3,-0.16 0.46,0.3! -0.3,0.5!', WHITE),
      bill.fillEllipse([0.08, 0.06, 0.13, 0.19], BLACK),
      ...createFlank(DIVING_FLANK, '#202024'),
    ],
  },
  {
    ...WHITE_WINGED,
    speciesId: 'melanitta-fusca',
    bill: createDuckBill(1.14, '#f2a422', { depth: 0.66, tip: '#e8642c', tipLength: 0.1 }),
    marks: [
      createEyeMark(-0.3),
      bill.fillPolygon('-0.4,-1! 0.42,-1! 0.38,0 0.1,0.16 0.06,0.6! -0.4,0.6!', BLACK),
      ...createFlank(DIVING_FLANK, '#202024'),
    ],
  },
  {
    ...VELVET_FEMALE,
    bill: createDuckBill(1.12, '#2f2f33', { depth: 0.64 }),
    wing: { ...VELVET_FEMALE.wing, secondaries: WHITE },
    marks: [
      head.fillEllipse([-0.66, 0.06, 0.2, 0.22], softenEdge('#d2c6b2')),
      head.fillEllipse([0.26, 0.12, 0.2, 0.2], softenEdge('#e6ddcc')),
      ...BROWN_FLANK,
    ],
  },
  {
    ...WHITE_WINGED,
    speciesId: 'melanitta-deglandi',
    bill: createDuckBill(1.1, '#e8685c', {
      depth: 0.66,
      tip: '#ee8a3c',
      tipLength: 0.14,
      base: BLACK,
      baseLength: 0.42,
    }),
    marks: [
      createEyeMark(-0.56),
      billFront.fillEllipse([0.2, -0.24, 0.22, 0.28], BLACK),
      ...createFlank(DIVING_FLANK, BLACK),
      planFront.fillEllipse([530, 462, 150, 40], diffuseEdge('#4e3c30')),
    ],
  },
  {
    ...WHITE_WINGED,
    speciesId: 'melanitta-stejnegeri',
    bill: createDuckBill(1.18, '#e0402e', { depth: 0.68, tip: undefined, base: BLACK, baseLength: 0.4 }),
    marks: [
      createEyeMark(-0.62),
      billFront.fillPolygon('-0.05,-0.5! 0.22,-0.54 0.42,-0.62 0.42,-0.3 0.44,0.04! 0,0.1!', BLACK),
      bill.drawStroke('0.4,0.32 0.66,0.4 0.9,0.42', 7, '#f6cc30'),
      ...createFlank(DIVING_FLANK, '#1c1c20'),
    ],
  },
];

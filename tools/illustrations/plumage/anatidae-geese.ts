import { standingGoose } from '../bodyPlans/standingGoose';
import { sampleRange } from '../core/geometry';
import type { Bill, FeatherStyle, Figure, Mark, WingPlumage } from '../core/types';
import { bill, body, head, plan, planFront } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const ORANGE = '#ee8a2a';
const PINK = '#e69a9c';
const BLACK_LEGS = { color: '#26262a', thigh: '#dddcd6', feathering: 0.42 };
const createGooseLegs = (color: string) => ({ ...BLACK_LEGS, color });
const createGooseBill = (length: number, depth: number, color: string, tip?: string): Bill => ({
  shape: 'goose',
  length,
  depth,
  color,
  tip,
  tipLength: 0.11,
});
const createWing = (color: string, edge: string, primaries = '#38342f'): WingPlumage => ({
  all: primaries,
  coverts: { color, edge, edgeWidth: 1.3 },
  secondaries: color,
  tertials: { color, edge, edgeWidth: 2.4 },
  scapulars: { color, edge, edgeWidth: 1.9 },
});
const SCALED_FEATHERS: FeatherStyle = { color: '#8b94a2', bands: [[0.8, 0.92, BLACK]], tip: WHITE, tipLength: 0.08 };
const SLATE_WING: WingPlumage = {
  all: '#33363c',
  coverts: '#969da7',
  secondaries: '#7d848e',
  tertials: { color: '#8b929c', tip: BLACK, edge: WHITE },
};
/** Grey back with rows of black subterminal bands and white tips. */
const BARRED_BACK = [
  planFront.fillPolygon('372,390! 376,330 410,288 500,298 600,330 680,376 650,416 520,416', {
    color: '#969da7',
    edge: 'feathered',
  }),
  ...sampleRange(9, (t) => {
    const [x, topY, bottomY] = [392 + 250 * t, 286 + 26 * t + 46 * t * t, 398 + 22 * t];
    const formatArc = (offsetX: number) =>
      `${x + offsetX},${topY} ${x + offsetX + 16},${(topY + bottomY) / 2} ${x + offsetX - 6},${bottomY}`;
    return [
      planFront.drawStroke(formatArc(0), 15, { color: BLACK, edge: 'feathered' }),
      planFront.drawStroke(formatArc(9), 5.5, { color: WHITE, edge: 'feathered' }),
    ];
  }).flat(),
];

const WHITE_VENT = plan.fillPolygon('470,560! 590,490 650,420 670,340! 860,360! 860,560!', WHITE);
const FLANK_LINE = planFront.drawStroke('372,402 460,418 560,428 660,434', 8, WHITE);
/** Returns the flank patch with pale feather tips in rows, followed by the white vent. */
const createBarredFlank = (color: string, barColor: string, barWidth = 5): Mark[] => [
  plan.fillPolygon('340,380 380,450 480,486 600,484 690,440 660,380', softenEdge(color)),
  ...sampleRange(9, (t) =>
    plan.drawStroke(
      `${340 + 280 * t},${392 + 26 * t} ${356 + 280 * t},${436 + 16 * t} ${344 + 270 * t},${478 + 14 * t}`,
      barWidth,
      { color: barColor, opacity: 0.8 },
    ),
  ),
  WHITE_VENT,
];
const createNeckFurrows = (color: string) =>
  sampleRange(4, (t) =>
    body.drawStroke(`1.08,${0.25 + 0.48 * t} 1.35,${0.18 + 0.5 * t} 1.66,${0.12 + 0.5 * t}`, 3, {
      color,
      opacity: 0.55,
      edge: 'sharp',
    }),
  );

interface GreyGooseColors {
  headColor: string;
  breastColor: string;
  backColor: string;
  flankColor: string;
}
function createGreyGoose(
  speciesId: string,
  { headColor, breastColor, backColor, flankColor }: GreyGooseColors,
  marks: Mark[],
) {
  return {
    speciesId,
    plumage: 'adult',
    plan: standingGoose,
    upperparts: backColor,
    underparts: breastColor,
    regions: {
      body: createPattern(undefined, 'bars', backColor, { opacity: 0.25, size: 0.9 }),
      hood: diffuseEdge(headColor),
      head: softenEdge(headColor),
    },
    wing: createWing(backColor, '#ddd6c6'),
    tail: { color: backColor, tip: WHITE, tipLength: 0.2, edge: WHITE },
    marks: [...createNeckFurrows('#2e261e'), ...createBarredFlank(flankColor, '#d8d0be'), FLANK_LINE, ...marks],
  } satisfies Partial<Figure>;
}
const createBellyBars = (count: number) =>
  sampleRange(count, (t) =>
    plan.drawStroke(
      `${296 + 34 * count * t},${410 + 52 * t} ${318 + 34 * count * t},${456 + 40 * t} ${316 + 34 * count * t},${510 + 34 * t}`,
      21,
      '#1f1c1a',
    ),
  );
const createChinstrap = () =>
  head.fillPolygon('0.2,-0.42 0.52,-0.3 0.58,0.3 0.36,0.92 -0.3,1.5! -1.3,1.3! -0.8,0.6 -0.2,0.22', WHITE);
const createBlackNeck = (endX: number) => body.fillBox([-1, -1, endX, 2], BLACK);
const BRANTA = { plumage: 'adult', plan: standingGoose, legs: BLACK_LEGS, tail: BLACK } as const;
const WHITE_GOOSE = {
  plumage: 'adult',
  plan: standingGoose,
  upperparts: WHITE,
  underparts: WHITE,
  legs: createGooseLegs('#dc8490'),
  wing: { all: WHITE, scapulars: WHITE, primaries: BLACK, primaryCoverts: '#b5b8bc' },
  tail: WHITE,
} as const;

export const figures: Figure[] = [
  {
    ...BRANTA,
    speciesId: 'branta-bernicla',
    proportions: { neck: 0.82, legLength: 0.9 },
    bill: createGooseBill(0.85, 0.58, BLACK),
    upperparts: '#48464a',
    underparts: '#66635f',
    wing: createWing('#48464a', '#605d5e', '#222226'),
    marks: [
      ...createBarredFlank('#6b6865', '#cfcdc8', 7),
      createBlackNeck(2.62),
      body.fillPolygon(
        '1.16,0.3! 1.13,0.9! 1.3,0.85! 1.28,0.55',
        createPattern(WHITE, 'streaks', BLACK, { size: 0.55, density: 1.6 }),
      ),
    ],
  },
  {
    ...BRANTA,
    speciesId: 'branta-ruficollis',
    proportions: { neck: 0.82, legLength: 0.92 },
    bill: createGooseBill(0.62, 0.52, BLACK),
    upperparts: BLACK,
    underparts: BLACK,
    wing: {
      all: '#1d1e22',
      scapulars: '#1d1e22',
      medianCoverts: { color: BLACK, tip: '#dddddd', tipLength: 0.12 },
      greaterCoverts: { color: BLACK, tip: '#dddddd', tipLength: 0.1 },
    },
    marks: [
      WHITE_VENT,
      body.fillPolygon('1.1,1.2! 1.1,0.4! 1.7,0.34 2.1,0.34 2.5,0.5 2.66,1.2!', WHITE),
      body.fillPolygon('1.1,1.2! 1.1,0.5! 1.7,0.43 2.1,0.4 2.44,0.56 2.56,1.2!', '#ab401c'),
      head.fillPolygon('-0.1,-0.3 0.5,-0.36 0.86,0.2 0.66,1.5! 0.2,0.8 -0.16,0.3', WHITE),
      head.fillPolygon('0.06,-0.12 0.46,-0.18 0.7,0.2 0.56,0.9! 0.04,0.32', '#ab401c'),
      head.fillEllipse([-0.68, 0.04, 0.19, 0.28], WHITE),
      planFront.drawStroke('340,396 450,424 560,438 680,440', [6, 34, 40, 36, 20], { color: WHITE, edge: 'feathered' }),
      ...sampleRange(3, (t) =>
        plan.drawStroke(`${570 + 60 * t},450 ${580 + 60 * t},474 ${566 + 60 * t},500`, 12, BLACK),
      ),
    ],
  },
  {
    ...BRANTA,
    speciesId: 'branta-canadensis',
    proportions: { neck: 1.16, head: 0.94 },
    bill: createGooseBill(1.25, 0.66, BLACK),
    upperparts: '#6d5c49',
    underparts: '#ddd5c4',
    wing: createWing('#6a5945', '#c8b99e', '#2c2622'),
    marks: [...createBarredFlank('#8d7a62', '#d8ccb4'), createBlackNeck(1.84), createChinstrap()],
  },
  {
    ...BRANTA,
    speciesId: 'branta-leucopsis',
    proportions: { neck: 0.88 },
    bill: createGooseBill(0.74, 0.56, BLACK),
    upperparts: '#555a62',
    underparts: '#f0f0ed',
    wing: SLATE_WING,
    marks: [
      ...createBarredFlank('#e8e9e8', '#b4b8bd', 9),
      createBlackNeck(2.66),
      ...BARRED_BACK,
      head.fillPolygon('-1.2,-0.4! -0.5,-0.72 0.1,-0.5 0.48,-0.1 0.42,0.5 0,0.96! -1.2,0.8!', '#f8f4e6'),
      head.drawStroke('-1.1,0.06 -0.7,-0.12 -0.22,-0.28', [0.34, 0.2, 0.24], BLACK),
    ],
  },
  {
    ...BRANTA,
    speciesId: 'branta-hutchinsii',
    plan: overrideHead(standingGoose, { profile: 'steep', stretch: 1, eyeRadius: 0.11 }),
    proportions: { neck: 0.76, legLength: 0.92 },
    bill: createGooseBill(0.7, 0.56, BLACK),
    upperparts: '#7c7264',
    underparts: '#c4b6a0',
    wing: createWing('#82796c', '#ddd6c8', '#2c2622'),
    marks: [
      ...createBarredFlank('#94866f', '#ddd4c2'),
      body.fillBox([1.7, 0.4, 1.93, 2], WHITE),
      createBlackNeck(1.84),
      createChinstrap(),
    ],
  },
  {
    speciesId: 'anser-indicus',
    plumage: 'adult',
    plan: standingGoose,
    bill: createGooseBill(1.1, 0.66, '#f0b42c', BLACK),
    legs: createGooseLegs('#f0a030'),
    upperparts: '#b4b6b6',
    underparts: '#cfd0ce',
    wing: createWing('#b0b3b5', '#f0f0ec', '#45484e'),
    tail: { color: '#b0b3b5', tip: WHITE },
    marks: [
      ...createBarredFlank('#99958f', '#e6e6e2'),
      body.fillBox([1, -1, 1.9, 2], softenEdge('#56545a')),
      body.fillBox([-1, -1, 1.08, 2], WHITE),
      body.drawStroke('0.9,0.5 1.4,0.5 1.95,0.46', [26, 18, 14, 4], WHITE),
      head.drawStroke('-0.3,-0.24 0.15,-0.4 0.56,-0.8', [0.12, 0.24, 0.3], BLACK),
      head.drawStroke('0.2,0.14 0.66,0.02 1.1,-0.26', [0.05, 0.22, 0.28], BLACK),
    ],
  },
  {
    speciesId: 'anser-canagicus',
    plumage: 'adult',
    plan: standingGoose,
    proportions: { neck: 0.8, legLength: 0.9 },
    bill: createGooseBill(0.8, 0.6, '#e2a8b4'),
    legs: { ...createGooseLegs(ORANGE), thigh: '#8b94a2' },
    upperparts: '#8b94a2',
    underparts: '#959eab',
    regions: {
      body: {
        pattern: [
          { kind: 'scales', color: WHITE, size: 1.3 },
          { kind: 'scales', color: BLACK, size: 1.3, weight: 1.3 },
        ],
      },
      hood: WHITE,
    },
    wing: { ...SLATE_WING, coverts: SCALED_FEATHERS, scapulars: SCALED_FEATHERS },
    tail: WHITE,
    marks: [body.fillPolygon('0.1,1.2! 0.3,0.75 1,0.6 1.5,0.45 1.85,0.3! 1.85,1.2!', BLACK)],
  },
  {
    ...WHITE_GOOSE,
    speciesId: 'anser-rossii',
    plan: overrideHead(standingGoose, { profile: 'round', stretch: 1, eyeRadius: 0.11 }),
    proportions: { neck: 0.76, legLength: 0.9 },
    bill: { ...createGooseBill(0.76, 0.62, '#e08494'), base: '#8c93a6', baseLength: 0.3 },
  },
  {
    ...WHITE_GOOSE,
    speciesId: 'anser-caerulescens',
    bill: createGooseBill(1.3, 0.8, '#e4848c', '#f2ddd4'),
    regions: { face: softenEdge('#f3e6c6', 0.7) },
    marks: [bill.drawStroke('0,0.24 0.4,0.24 0.85,0.34', 8, BLACK)],
  },
  {
    ...createGreyGoose(
      'anser-anser',
      { headColor: '#9a9184', breastColor: '#bdb7aa', backColor: '#7b7368', flankColor: '#867d70' },
      [plan.fillEllipse([390, 490, 60, 14, 20], createPattern(undefined, 'spots', '#38332e', { density: 0.5 }))],
    ),
    proportions: { head: 1.08, plumpness: 1.05 },
    bill: createGooseBill(1.3, 0.86, '#f2903e', '#f4e2d0'),
    eye: { ring: '#eea070' },
    legs: createGooseLegs(PINK),
    wing: {
      ...createWing('#7b7368', '#e0dacd'),
      lesserCoverts: '#aab1b8',
      medianCoverts: { color: '#9a9fa3', tip: '#e0dacd' },
      primaryCoverts: '#b4bbc2',
    },
  },
  {
    ...createGreyGoose(
      'anser-cygnoides',
      { headColor: '#f0e6d0', breastColor: '#d6bd96', backColor: '#75604a', flankColor: '#856d52' },
      [
        body.fillPolygon('-0.5,-0.3! -0.5,0.3! 0.3,0.42 1,0.42 2,0.34! 2,-0.3!', '#5e3a22'),
        head.fillEllipse([0, 0.2, 0.6, 0.32], softenEdge('#cfa874')),
        head.drawStroke('-0.84,-0.42 -0.86,0 -0.82,0.5', 0.14, WHITE),
      ],
    ),
    proportions: { neck: 1.16, head: 0.94 },
    bill: { ...createGooseBill(1.75, 0.76, BLACK), shape: 'swan' },
    legs: createGooseLegs(ORANGE),
  },
  {
    ...createGreyGoose(
      'anser-erythropus',
      { headColor: '#54473b', breastColor: '#92836f', backColor: '#594e42', flankColor: '#5d5144' },
      [
        ...createBellyBars(3),
        head.fillPolygon('-1.3,0.6! -0.78,0.5 -0.62,-0.05 -0.46,-0.5 -0.06,-0.7 0,-1.1! -1.3,-1!', WHITE),
      ],
    ),
    plan: overrideHead(standingGoose, { profile: 'steep', stretch: 1, eye: [-0.24, -0.2], eyeRadius: 0.12 }),
    proportions: { neck: 0.8, wingLength: 1.07, legLength: 0.94 },
    bill: createGooseBill(0.76, 0.6, '#f092a4', '#f6e6e0'),
    eye: { ring: '#ffd91a', ringWidth: 0.75 },
    legs: createGooseLegs(ORANGE),
  },
  {
    ...createGreyGoose(
      'anser-albifrons',
      { headColor: '#756552', breastColor: '#aa9d88', backColor: '#675a4b', flankColor: '#6b5d4d' },
      [
        ...createBellyBars(5),
        head.fillPolygon('-1.3,0.7! -0.72,0.56 -0.66,0 -0.58,-0.8! -1.3,-0.8!', WHITE),
        head.drawStroke('-0.52,-0.7 -0.6,0 -0.66,0.6', 0.1, softenEdge('#33291f')),
      ],
    ),
    proportions: { neck: 0.95 },
    bill: createGooseBill(1.15, 0.7, '#eea4a0', '#f6e6e0'),
    legs: createGooseLegs(ORANGE),
  },
  {
    ...createGreyGoose(
      'anser-serrirostris',
      { headColor: '#43352a', breastColor: '#a3957f', backColor: '#5c4e3f', flankColor: '#5f5142' },
      [bill.fillBox([0.62, -1, 0.85, 1], ORANGE)],
    ),
    proportions: { neck: 0.84, head: 1.06 },
    bill: createGooseBill(1.12, 0.84, BLACK),
    legs: createGooseLegs(ORANGE),
  },
  {
    ...createGreyGoose(
      'anser-brachyrhynchus',
      { headColor: '#4a382c', breastColor: '#c9b298', backColor: '#80848a', flankColor: '#6a6058' },
      [bill.fillPolygon('0.5,-1! 0.86,-1! 0.86,0.5! 0.3,0.36! 0.52,0.1', '#f08ca4')],
    ),
    plan: overrideHead(standingGoose, { profile: 'round', stretch: 1.02, eyeRadius: 0.11 }),
    proportions: { neck: 0.8 },
    bill: createGooseBill(0.9, 0.64, BLACK),
    legs: createGooseLegs('#ec8ca4'),
    wing: createWing('#858b93', '#e4e4e0', '#45464b'),
  },
  {
    ...createGreyGoose(
      'anser-fabalis',
      { headColor: '#554434', breastColor: '#ac9e87', backColor: '#625341', flankColor: '#665744' },
      [
        bill.fillPolygon('0.3,-1! 0.89,-1! 0.89,0.42! 0,0.34! 0.3,0.08', ORANGE),
        head.drawStroke('-0.9,-0.36 -0.92,-0.1 -0.92,0.1', 0.07, '#e8e2d4'),
      ],
    ),
    proportions: { neck: 1.16, head: 0.96 },
    bill: createGooseBill(1.58, 0.7, BLACK),
    legs: createGooseLegs(ORANGE),
  },
];

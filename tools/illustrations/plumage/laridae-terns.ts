import { tern, ternInFlight } from '../bodyPlans/tern';
import type { Figure, Mark, WingPlumage } from '../core/types';
import { GULL_WHITE, PALE_GRAY } from './shared/gulls';
import { body, head, headBehind } from './shared/marks';
import { BLACK, diffuseEdge, sharpenEdge, softenEdge } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const CAP = head.fillPolygon(
  '-1.4,-0.08! -0.85,-0.08 -0.36,0.03 0.3,0.06 0.9,0.4 1.5,0.72! 1.6,-1.3! -1.4,-1.3!',
  sharpenEdge(BLACK),
);
const WHITE_FORECROWN = head.fillPolygon(
  '-1.5,0.15! -0.6,0.1! -0.56,-0.3 -0.1,-0.48 0.1,-1.2! -1.5,-1.2!',
  softenEdge(GULL_WHITE),
);
const SHAGGY_CREST = [
  '0.3,-0.56 1,-0.42 1.66,-0.2',
  '0.4,-0.44 1.1,-0.22 1.76,0.06',
  '0.5,-0.3 1.1,-0.02 1.68,0.3',
  '0.6,-0.1 1.1,0.2 1.56,0.5',
].map((stroke) => headBehind.drawStroke(stroke, [0.3, 0.3, 0.01], BLACK));

/** Returns a white forehead above a black loral stripe, with its rear point at head-frame `endX`. */
const createForeheadBlaze = (endX: number): Mark =>
  head.fillPolygon(
    `-1.4,-0.1! -0.95,-0.14 -0.6,-0.27 ${endX},-0.34! -0.55,-0.52 -0.62,-1! -1.4,-1!`,
    sharpenEdge(GULL_WHITE),
  );

const createTernPlumage = (mantleColor: string, primaries: WingPlumage['primaries']) =>
  ({
    plumage: 'summer',
    plan: tern,
    eye: { iris: '#33241c', size: 0.9 },
    upperparts: GULL_WHITE,
    underparts: GULL_WHITE,
    regions: { mantle: mantleColor },
    wing: { all: mantleColor, scapulars: mantleColor, primaries },
    tail: GULL_WHITE,
    marks: [CAP],
  }) satisfies Partial<Figure>;

const commonTern: Figure = {
  speciesId: 'sterna-hirundo',
  ...createTernPlumage('#bcc6ce', { color: '#a9b3bc', outer: '#565c65', outerCount: 5 }),
  proportions: { tailLength: 0.9, legLength: 1.1 },
  bill: { shape: 'dagger', length: 1.36, depth: 0.31, curve: 0.03, color: '#e8502a', tip: BLACK, tipLength: 0.27 },
  legs: { color: '#e2482a' },
  marks: [body.fillBox([2.1, 0.5, 4.8, 2], diffuseEdge('#eceff1')), CAP],
};

const arcticTern: Figure = {
  speciesId: 'sterna-paradisaea',
  ...createTernPlumage('#b8c3cc', '#c3cbd2'),
  plan: overrideHead(tern, { profile: 'round', stretch: 1.05 }),
  proportions: { neck: 0.88, tailLength: 1.36, legLength: 0.66 },
  bill: { shape: 'dagger', length: 1.06, depth: 0.29, color: '#bd1622' },
  legs: { color: '#bd1a24' },
  marks: [
    body.fillBox([1.2, 0.3, 5, 2], diffuseEdge('#c9d0d7')),
    head.drawStroke('-1.1,0.12 -0.2,0.22 0.9,0.55', 0.42, softenEdge(GULL_WHITE)),
    CAP,
  ],
};

const sandwichTern: Figure = {
  speciesId: 'thalasseus-sandvicensis',
  ...createTernPlumage('#d3dae0', { color: '#c3cbd2', outer: '#8b949d', outerCount: 3 }),
  setting: 'post',
  proportions: { neck: 1.12, tailLength: 0.8, legLength: 1.14 },
  bill: { shape: 'dagger', length: 1.72, depth: 0.3, curve: 0.03, color: BLACK, tip: '#f0d548', tipLength: 0.2 },
  legs: { color: BLACK },
  marks: [CAP, ...SHAGGY_CREST],
};

const caspianTern: Figure = {
  speciesId: 'hydroprogne-caspia',
  ...createTernPlumage('#c8d0d6', '#6b727b'),
  proportions: {
    head: 1.14,
    neck: 1.16,
    plumpness: 1.14,
    tailLength: 0.62,
    tailShape: 'forked',
    legLength: 1.45,
    legThickness: 1.3,
  },
  bill: { shape: 'stout', length: 1.5, depth: 0.48, color: '#dc2c1e' },
  legs: { color: BLACK },
  marks: [CAP, { frame: 'bill', box: [0.8, -2, 0.91, 2], color: '#3a2422', edge: 'soft' }],
};

const blackTern: Figure = {
  speciesId: 'chlidonias-niger',
  plumage: 'summer',
  plan: ternInFlight,
  proportions: { tailShape: 'notched', tailLength: 0.82, tailWidth: 0.8 },
  bill: { shape: 'dagger', length: 1.1, depth: 0.25, color: BLACK },
  eye: { iris: '#3a2a20' },
  upperparts: '#6d747e',
  underparts: '#2c2e34',
  regions: { hood: softenEdge('#1b1c20'), vent: GULL_WHITE },
  wing: { all: '#79818b', primaries: { color: '#79818b', outer: '#5b626b', outerCount: 3 } },
  underwing: { all: '#b6bdc5', coverts: '#d3d8dd' },
  tail: '#838b95',
};

const TERN_JUVENILE_WING: WingPlumage = {
  all: '#b9c1c8',
  lesserCoverts: '#585b62',
  scapulars: { color: '#bfbab0', bands: [[0.76, 0.87, '#7a6650']], tip: '#efe8da', tipLength: 0.1 },
  tertials: { color: '#b3b4b2', bands: [[0.84, 0.92, '#7a6650']], edge: '#efe8da' },
  primaries: { color: '#79818a', edge: '#dfe3e6', edgeWidth: 1 },
};

export const figures: Figure[] = [
  commonTern,
  {
    ...commonTern,
    plumage: 'juvenile',
    proportions: { tailLength: 0.66, wingLength: 0.92, legLength: 1.1 },
    bill: { shape: 'dagger', length: 1.14, depth: 0.3, color: '#2a2321', base: '#e58e48', baseLength: 0.5 },
    legs: { color: '#e29a62' },
    regions: { mantle: '#c4b8a4' },
    wing: TERN_JUVENILE_WING,
    marks: [CAP, WHITE_FORECROWN],
  },
  arcticTern,
  {
    ...arcticTern,
    plumage: 'juvenile',
    proportions: { neck: 0.88, tailLength: 0.7, wingLength: 0.92, legLength: 0.66 },
    bill: { shape: 'dagger', length: 0.92, depth: 0.27, color: BLACK },
    legs: { color: '#b8583e' },
    wing: {
      ...TERN_JUVENILE_WING,
      lesserCoverts: '#939aa3',
      scapulars: { color: '#b8c3cc', bands: [[0.82, 0.89, '#77736e']], tip: GULL_WHITE, tipLength: 0.1 },
      secondaries: GULL_WHITE,
    },
    marks: [CAP, WHITE_FORECROWN],
  },
  {
    speciesId: 'sterna-dougallii',
    ...createTernPlumage('#dde3e7', { color: '#d3dae0', outer: '#747b84', outerCount: 2 }),
    underparts: '#fcebe8',
    proportions: { tailLength: 1.65, wingLength: 0.92, legLength: 1.2 },
    bill: { shape: 'dagger', length: 1.48, depth: 0.27, curve: 0.04, color: BLACK, base: '#b92a26', baseLength: 0.2 },
    legs: { color: '#e03a2a' },
  },
  {
    speciesId: 'sterna-forsteri',
    ...createTernPlumage('#ccd4da', '#dde2e6'),
    plumage: 'winter',
    setting: 'post',
    proportions: { tailLength: 1.08, legLength: 1.3 },
    bill: { shape: 'dagger', length: 1.34, depth: 0.34, color: BLACK },
    legs: { color: '#e56a34' },
    tail: '#dbe0e4',
    marks: [head.fillPolygon('-0.66,-0.16 -0.3,-0.36 0.3,-0.22 0.6,0.16 0.24,0.28 -0.4,0.08', BLACK)],
  },
  sandwichTern,
  { ...sandwichTern, plumage: 'winter', marks: [CAP, ...SHAGGY_CREST, WHITE_FORECROWN] },
  caspianTern,
  {
    speciesId: 'gelochelidon-nilotica',
    ...createTernPlumage('#cdd5db', '#969fa8'),
    setting: 'shore',
    proportions: { head: 1.06, plumpness: 1.06, tailLength: 0.68, tailShape: 'forked', legLength: 1.6 },
    bill: { shape: 'stout', length: 1.04, depth: 0.41, color: BLACK },
    legs: { color: BLACK },
  },
  {
    speciesId: 'sternula-albifrons',
    ...createTernPlumage(PALE_GRAY, { color: '#b4bdc5', outer: '#34373d', outerCount: 3 }),
    setting: 'shore',
    proportions: { head: 1.14, neck: 0.94, wingLength: 0.92, tailLength: 0.7, legLength: 0.94 },
    bill: { shape: 'dagger', length: 1.3, depth: 0.27, color: '#f0c62a', tip: BLACK, tipLength: 0.14 },
    legs: { color: '#eda22e' },
    marks: [CAP, createForeheadBlaze(-0.2)],
  },
  {
    speciesId: 'onychoprion-fuscatus',
    ...createTernPlumage('#232328', BLACK),
    plumage: 'adult',
    setting: 'shore',
    proportions: { tailLength: 1.05, legLength: 1.08 },
    bill: { shape: 'dagger', length: 1.36, depth: 0.31, color: BLACK },
    legs: { color: BLACK },
    regions: { mantle: '#232328', rump: '#232328' },
    tail: { color: '#232328', outer: GULL_WHITE },
    marks: [body.fillBox([0.9, -1, 2.3, 0.26], '#232328'), CAP, createForeheadBlaze(-0.42)],
  },
  {
    speciesId: 'onychoprion-anaethetus',
    ...createTernPlumage('#6f6a66', '#37332f'),
    plumage: 'adult',
    setting: 'post',
    proportions: { tailLength: 1.18, plumpness: 0.92 },
    bill: { shape: 'dagger', length: 1.36, depth: 0.28, color: BLACK },
    legs: { color: BLACK },
    regions: { hindneck: softenEdge('#d5d6d6'), mantle: softenEdge('#77736f'), rump: '#77736f' },
    tail: { color: '#77736f', outer: GULL_WHITE, outerCount: 2 },
    marks: [CAP, createForeheadBlaze(0.2)],
  },
  blackTern,
  {
    ...blackTern,
    plumage: 'juvenile',
    upperparts: GULL_WHITE,
    underparts: GULL_WHITE,
    regions: { mantle: '#6c655f', rump: '#969ca4' },
    wing: { all: '#868d96', lesserCoverts: '#55545a', medianCoverts: { color: '#85868a', edge: '#c9c2b6' } },
    marks: [
      head.fillPolygon('-0.5,-1.2! -0.5,-0.3 -0.5,0 0,0.04 0.3,0.46 0.6,0.1 0.8,-0.2 1.2,-0.4! 1,-1.2!', BLACK),
      body.fillEllipse([2.1, 0.4, 0.26, 0.24], softenEdge('#55525a')),
    ],
  },
  {
    ...blackTern,
    speciesId: 'chlidonias-leucopterus',
    bill: { shape: 'dagger', length: 0.88, depth: 0.26, color: '#4a1c20' },
    upperparts: '#212227',
    underparts: BLACK,
    regions: { rump: GULL_WHITE, vent: GULL_WHITE },
    wing: {
      all: '#b4bdc6',
      lesserCoverts: GULL_WHITE,
      medianCoverts: '#f1f3f4',
      greaterCoverts: '#d8dde2',
      alula: GULL_WHITE,
      primaries: { color: '#c6cdd4', outer: '#555b64', outerCount: 2 },
    },
    underwing: { all: '#c9cfd5', coverts: BLACK, primaryCoverts: '#26272c', alula: BLACK },
    tail: GULL_WHITE,
    marks: [body.drawStroke('4.9,0.9 5.4,0.88 5.9,0.9', 11, '#d63a2c')],
  },
  {
    speciesId: 'chlidonias-hybrida',
    ...createTernPlumage('#a3acb5', '#9aa3ac'),
    setting: 'post',
    proportions: { tailShape: 'notched', tailLength: 0.62, wingLength: 0.95, legLength: 1.2 },
    bill: { shape: 'dagger', length: 1.06, depth: 0.33, color: '#8f1c26' },
    legs: { color: '#a5242a', thigh: '#5b616a' },
    tail: '#b4bcc4',
    marks: [
      body.fillBox([1.3, -1, 3, 2], diffuseEdge('#929aa4')),
      body.fillBox([2.5, 0.4, 4.9, 2], softenEdge('#5b616a', 0.9)),
      body.fillBox([2, 0.4, 3, 2], diffuseEdge('#727983')),
      CAP,
    ],
  },
];

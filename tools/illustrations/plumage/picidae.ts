import { woodpecker } from '../bodyPlans/woodpecker';
import { wryneck } from '../bodyPlans/wryneck';
import type { Figure, Mark, WingPlumage } from '../core/types';
import { overrideLegs } from './shared/planOverrides';

const BLACK = '#18191e';
const WHITE = '#f8f6ef';
const RED = '#d5282e';

const barredWing: WingPlumage = {
  all: { color: BLACK, bars: WHITE, barCount: 5, barWidth: 0.24 },
  coverts: BLACK,
  alula: BLACK,
  primaryCoverts: BLACK,
  tertials: BLACK,
};
const shoulderPatch: Mark = {
  frame: 'wing',
  polygon: '0.1,-0.1 0.2,-0.32 0.42,-0.36 0.52,-0.2 0.36,-0.04',
  color: WHITE,
};
const moustache: Mark = { frame: 'head', stroke: '-1,0.18 -0.3,0.48 0.2,0.6', width: [0.08, 0.2, 0.3], color: BLACK };
const neckStripe: Mark = { frame: 'head', stroke: '0.1,0.5 0.1,1.1 -0.2,1.8', width: [0.3, 0.34, 0.04], color: BLACK };
const neckPatch: Mark = { frame: 'head', ellipse: [0.55, 0.8, 0.36, 0.55], color: WHITE };
const redCrown: Mark = {
  frame: 'head',
  polygon: '-0.8,-0.6! -0.45,-0.44 0.3,-0.42 0.95,-0.25! 1.1,-1.1! -0.7,-1.1!',
  color: RED,
};
const flankStreaks: Mark = {
  frame: 'body',
  box: [2.2, 0.55, 4.7, 1.2],
  pattern: { kind: 'streaks', color: '#33302f', size: 0.9, density: 0.7, weight: 0.8 },
};
const greatSpottedMarks: Mark[] = [
  { frame: 'head', ellipse: [0.6, 0.95, 0.34, 0.3], color: WHITE },
  { frame: 'head', stroke: '-1,0.18 -0.3,0.46 0.3,0.52 0.95,0.2', width: [0.08, 0.2, 0.28, 0.2], color: BLACK },
  neckStripe,
  shoulderPatch,
];
const greenWoodpeckerHeadMarks: Mark[] = [
  {
    frame: 'head',
    polygon: '-1.2,-0.2! -0.5,-0.4 0.3,-0.36 0.8,0 1.05,0.7! 1.6,0.6! 1.3,-1.2! -1.2,-1.2!',
    color: RED,
  },
  { frame: 'head', polygon: '-1.2,-0.2! -0.45,-0.42 0.08,-0.16 -0.2,0.16 -1.2,0.25!', color: BLACK },
  { frame: 'head', stroke: '-1,0.2 -0.5,0.42 0.05,0.64', width: [0.2, 0.38, 0.34, 0.1], color: BLACK },
];
const threeToedMarks: Mark[] = [
  { frame: 'head', stroke: '-0.2,-0.24 0.45,-0.18 0.9,0.3 1.05,1', width: [0.06, 0.14, 0.2, 0.3], color: WHITE },
  { frame: 'head', stroke: '-1.1,-0.02 -0.5,0.18 0.1,0.42 0.35,0.9', width: [0.14, 0.18, 0.2, 0.1], color: WHITE },
  { frame: 'body', box: [1.5, -1, 4.8, 0.15], color: WHITE },
  { frame: 'body', box: [2.7, 0.5, 5.4, 0.9], pattern: { kind: 'bars', color: '#33302f', size: 0.7 } },
  { frame: 'body', box: [1.8, 0.55, 2.8, 0.9], pattern: { kind: 'streaks', color: '#33302f', size: 0.8 } },
];

function createBackBars(positions: number[]): Mark[] {
  return positions.flatMap((x): Mark[] => [
    { frame: 'wing', stroke: `${x},-0.55 ${x + 0.015},-0.2 ${x},0.15`, width: [15, 15, 9], color: WHITE },
  ]);
}

const greatSpotted: Figure = {
  speciesId: 'dendrocopos-major',
  plumage: 'male',
  plan: woodpecker,
  bill: { shape: 'chisel', length: 1, depth: 0.33, color: '#44484f' },
  eye: { iris: '#5a2018' },
  legs: { color: '#6c7074' },
  upperparts: BLACK,
  underparts: '#f0e9da',
  regions: {
    vent: { color: RED, edge: 'feathered' },
    face: { color: WHITE, edge: 'feathered' },
    crown: BLACK,
    forehead: '#e6d3b0',
  },
  wing: barredWing,
  tail: { color: BLACK, outer: { color: WHITE, bars: BLACK, barWidth: 0.25 }, outerCount: 2 },
  marks: [{ frame: 'head', ellipse: [0.95, -0.25, 0.3, 0.3], color: RED }, ...greatSpottedMarks],
};

const lesserSpotted: Figure = {
  ...greatSpotted,
  speciesId: 'dryobates-minor',
  plumage: 'male',
  proportions: { head: 1.16, tailLength: 0.88, plumpness: 1.04 },
  bill: { shape: 'chisel', length: 0.56, depth: 0.26, color: '#44484f' },
  regions: { face: { color: '#efe6d4', edge: 'feathered' }, crown: BLACK, forehead: '#e6d3b0' },
  marks: [
    neckPatch,
    moustache,
    { frame: 'head', stroke: '0.1,0.5 0.1,0.9 0,1.2', width: [0.3, 0.26, 0.04], color: BLACK },
    { frame: 'head', polygon: '-0.65,-0.6! -0.35,-0.48 0.45,-0.5! 0.6,-1.1! -0.7,-1.1!', color: RED },
    flankStreaks,
    ...createBackBars([0.27, 0.37, 0.47, 0.57, 0.67]),
    ...[3.1, 3.45, 3.8, 4.15].map((x): Mark => ({ frame: 'body', box: [x, -1, x + 0.17, 0.3], color: WHITE })),
  ],
};

const whiteBacked: Figure = {
  ...greatSpotted,
  speciesId: 'dendrocopos-leucotos',
  plumage: 'male',
  proportions: { neck: 1.15 },
  bill: { shape: 'chisel', length: 1.25, depth: 0.33, color: '#555a62' },
  regions: {
    ...greatSpotted.regions,
    vent: { color: '#e4707c', edge: 'soft' },
    belly: { color: '#f0cfc8', opacity: 0.8 },
  },
  marks: [
    neckPatch,
    moustache,
    neckStripe,
    { frame: 'head', stroke: '0.1,0.6 0.45,0.4 0.55,0.15', width: [0.26, 0.2, 0.04], color: BLACK },
    flankStreaks,
    { frame: 'body', box: [3.3, -1, 5.2, 0.35], color: WHITE },
    ...createBackBars([0.33, 0.44, 0.55, 0.66]),
    { frame: 'wing', polygon: '0.4,-0.6! 0.42,-0.3 0.62,-0.24 0.7,-0.6!', color: WHITE },
    redCrown,
  ],
};

const threeToed: Figure = {
  ...greatSpotted,
  speciesId: 'picoides-tridactylus',
  plumage: 'male',
  underparts: '#ebe8e0',
  regions: { head: BLACK, throat: WHITE },
  wing: { ...barredWing, all: BLACK, primaries: { color: BLACK, notches: WHITE, barCount: 6, barWidth: 0.2 } },
  marks: [
    ...threeToedMarks,
    { frame: 'head', stroke: '-1,0.26 -0.35,0.56 0.05,1 0,1.6', width: [0.08, 0.2, 0.22, 0.04], color: BLACK },
    { frame: 'head', polygon: '-0.8,-0.55! -0.4,-0.46 0.4,-0.5! 0.5,-1.1! -0.7,-1.1!', color: '#ecc42c' },
  ],
  plan: overrideLegs(woodpecker, { foot: 'threeToedClimbing' }),
};

const greenWoodpecker: Figure = {
  ...greatSpotted,
  speciesId: 'picus-viridis',
  plumage: 'male',
  proportions: { plumpness: 1.06, tailLength: 0.92 },
  bill: { shape: 'chisel', length: 1.25, depth: 0.33, color: '#55595c', lowerColor: '#a8a578' },
  eye: { iris: '#f3f1e6' },
  legs: { color: '#7f8574' },
  upperparts: '#789a38',
  underparts: '#ccd4a4',
  regions: { rump: '#dcd938', face: '#c6d0a4', vent: { pattern: { kind: 'chevrons', color: '#87946a', size: 0.7 } } },
  wing: {
    all: '#6f8e36',
    coverts: '#7a9c3a',
    primaryCoverts: '#4a4c3c',
    primaries: { color: '#3f4038', bars: '#eeeadb', barCount: 8, barWidth: 0.26 },
  },
  tail: { color: '#4a5536', bars: '#7b8358', barCount: 7 },
  marks: [
    ...greenWoodpeckerHeadMarks,
    { frame: 'head', stroke: '-0.78,0.31 -0.45,0.45 -0.08,0.58', width: 0.19, color: RED },
  ],
};

const greyHeaded: Figure = {
  ...greenWoodpecker,
  speciesId: 'picus-canus',
  plumage: 'male',
  proportions: {},
  bill: { shape: 'chisel', length: 0.98, depth: 0.3, color: '#55595c', lowerColor: '#b5ac66' },
  eye: { iris: '#8c3a26' },
  upperparts: '#7f9848',
  underparts: '#b9c0b0',
  regions: { rump: '#c6cc44', hood: { color: '#a3a9ab', edge: 'soft' }, throat: '#cfd2cc', lores: BLACK },
  marks: [
    { frame: 'head', stroke: '-0.95,0.24 -0.5,0.42 0,0.58', width: 0.13, color: BLACK },
    { frame: 'head', polygon: '-1.05,-0.3! -0.55,-0.42 -0.05,-0.56! 0,-1.1! -1,-1!', color: RED },
  ],
};

const blackWoodpecker: Figure = {
  ...greatSpotted,
  speciesId: 'dryocopus-martius',
  plumage: 'male',
  proportions: { neck: 1.25, head: 0.94, tailLength: 1.2, plumpness: 0.95 },
  bill: { shape: 'chisel', length: 1.45, depth: 0.42, color: '#e4dec4', tip: '#6c7078', tipLength: 0.22 },
  eye: { iris: '#f3efd6' },
  upperparts: BLACK,
  underparts: '#1e1f24',
  regions: {},
  wing: { all: '#1d1d22', primaries: '#272528' },
  tail: BLACK,
  marks: [
    { frame: 'head', polygon: '-1.1,-0.28! -0.45,-0.44 0.35,-0.38 1.2,-0.05! 1.2,-1.2! -1.1,-1.1!', color: RED },
    { frame: 'head', layer: 'behind', polygon: '0.1,-0.72! 1.14,-0.6! 0.95,-0.1!', color: RED, edge: 'feathered' },
  ],
};

export const figures: Figure[] = [
  greatSpotted,
  { ...greatSpotted, speciesId: 'dendrocopos-major', plumage: 'female', marks: greatSpottedMarks },
  {
    ...greatSpotted,
    speciesId: 'dendrocopos-major',
    plumage: 'juvenile',
    regions: { ...greatSpotted.regions, vent: { color: '#e58a8e', edge: 'soft' } },
    marks: [
      ...greatSpottedMarks,
      { frame: 'head', polygon: '-0.65,-0.6! -0.35,-0.52 0.55,-0.52! 0.7,-1.1! -0.7,-1.1!', color: RED },
    ],
  },
  {
    ...greatSpotted,
    speciesId: 'dendrocoptes-medius',
    plumage: 'adult',
    proportions: { head: 1.06 },
    bill: { shape: 'chisel', length: 0.76, depth: 0.28, color: '#5c6068' },
    underparts: '#eee0bf',
    regions: {
      vent: { color: '#e8858e', edge: 'soft' },
      face: { color: WHITE, edge: 'feathered' },
      forehead: '#e6dcc6',
    },
    marks: [
      neckPatch,
      { frame: 'head', stroke: '-0.35,0.55 0.1,0.62 0.5,0.35', width: 0.24, color: BLACK },
      neckStripe,
      flankStreaks,
      shoulderPatch,
      { ...redCrown, color: '#e23a3c' },
    ],
  },
  lesserSpotted,
  {
    ...lesserSpotted,
    speciesId: 'dryobates-minor',
    plumage: 'female',
    marks: lesserSpotted.marks?.map((mark) => (mark.color === RED ? { ...mark, color: '#eee6d4' } : mark)),
  },
  whiteBacked,
  {
    ...whiteBacked,
    speciesId: 'dendrocopos-leucotos',
    plumage: 'female',
    marks: whiteBacked.marks?.filter((mark) => mark !== redCrown),
  },
  threeToed,
  greenWoodpecker,
  { ...greenWoodpecker, speciesId: 'picus-viridis', plumage: 'female', marks: greenWoodpeckerHeadMarks },
  greyHeaded,
  {
    ...greyHeaded,
    speciesId: 'picus-canus',
    plumage: 'female',
    marks: greyHeaded.marks?.filter(({ color }) => color !== RED),
  },
  blackWoodpecker,
  {
    ...blackWoodpecker,
    speciesId: 'dryocopus-martius',
    plumage: 'female',
    marks: [{ frame: 'head', ellipse: [0.8, -0.42, 0.36, 0.28, -35], color: RED }],
  },
  {
    speciesId: 'jynx-torquilla',
    plumage: 'adult',
    plan: wryneck,
    bill: { shape: 'chisel', length: 0.56, depth: 0.26, color: '#94826e' },
    eye: { iris: '#7a4a24' },
    legs: { color: '#a8957a' },
    upperparts: '#9a9388',
    underparts: '#ebe2cc',
    regions: {
      upperparts: {
        pattern: [
          { kind: 'vermiculation', color: '#54493f', size: 0.9 },
          { kind: 'spots', color: '#3a3029', size: 0.4, density: 0.3 },
        ],
      },
      belly: { pattern: { kind: 'chevrons', color: '#5f4e3e', size: 0.5, density: 0.5 } },
      flanks: { pattern: { kind: 'bars', color: '#5f4e3e', size: 0.6, density: 0.7, weight: 0.7 } },
      vent: { pattern: { kind: 'bars', color: '#5f4e3e', size: 0.6, density: 0.6, weight: 0.7 } },
    },
    wing: {
      all: { color: '#664d36', bars: '#b8935f', barCount: 8 },
      coverts: { color: '#96795a', center: '#3a2d23', centerWidth: 0.14, mirror: '#e6d6b4' },
      tertials: { color: '#96795a', center: '#2c231c', centerWidth: 0.2, mirror: '#e6d6b4' },
    },
    tail: { color: '#9c9384', bars: '#463a30', barCount: 5, barWidth: 0.16 },
    marks: [
      {
        frame: 'body',
        box: [0.2, 0.6, 2.6, 1.2],
        color: '#e0c188',
        edge: 'soft',
        pattern: { kind: 'bars', color: '#54412f', size: 0.5, density: 1.3, weight: 0.9 },
      },
      {
        frame: 'head',
        stroke: '-0.9,-0.04 -0.3,-0.1 0.5,0.2 1.05,0.95',
        width: [0.08, 0.26, 0.36, 0.3, 0.08],
        color: '#5a3e29',
      },
      { frame: 'body', stroke: '0.75,0.04 2,0.1 3,0.1 3.9,0.08', width: [4, 20, 30, 6], color: '#33261d' },
      { frame: 'wing', stroke: '0.1,-0.2 0.3,-0.28 0.5,-0.34', width: 16, color: '#33261d' },
      {
        frame: 'wing',
        box: [0, -0.5, 0.6, 0.3],
        pattern: { kind: 'vermiculation', color: '#3a2d23', size: 0.9, density: 0.7, opacity: 0.6 },
      },
      {
        frame: 'tail',
        box: [0, -1, 1.1, 1],
        pattern: { kind: 'vermiculation', color: '#463a30', size: 0.9, density: 0.8, opacity: 0.6 },
      },
    ],
  },
];

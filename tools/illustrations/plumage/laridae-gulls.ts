import { gull } from '../bodyPlans/gull';
import { smallGull } from '../bodyPlans/smallGull';
import type { Figure } from '../core/types';
import { createBillBand, createEyeCrescents, createFullHood, createGullPlumage, GULL_WHITE } from './shared/gulls';
import { body, head } from './shared/marks';
import { BLACK, createPattern, softenEdge } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const WINTER_HEAD_STREAKS = body.fillBox(
  [0.35, -1, 1.9, 0.85],
  createPattern(undefined, 'streaks', '#7f7364', { size: 0.6, density: 1.2, opacity: 0.7 }),
);

/** Returns the chequered brown plumage of a young gull. */
const createJuvenilePlumage = (groundColor: string, centerColor: string, fringeColor: string, primaryColor: string) =>
  ({
    plumage: 'juvenile',
    eye: { iris: '#2c2018', size: 0.85 },
    legs: { color: '#cfa7a0', feathering: 0.3 },
    upperparts: groundColor,
    underparts: groundColor,
    regions: {
      body: createPattern(undefined, 'mottling', centerColor, { opacity: 0.4 }),
      mantle: createPattern(centerColor, 'scales', fringeColor),
      hood: createPattern(undefined, 'streaks', centerColor, { size: 0.55, opacity: 0.6 }),
      undertailCoverts: createPattern(fringeColor, 'bars', centerColor),
    },
    wing: {
      all: { color: centerColor, edge: fringeColor },
      coverts: { color: fringeColor, bars: centerColor, barCount: 3, barWidth: 0.58 },
      scapulars: { color: centerColor, edge: fringeColor, edgeWidth: 3.4 },
      tertials: { color: centerColor, edge: fringeColor, notches: fringeColor },
      primaries: primaryColor,
    },
    tail: { color: fringeColor, tip: primaryColor, tipLength: 0.4 },
  }) satisfies Partial<Figure>;

const herringGull: Figure = {
  speciesId: 'larus-argentatus',
  plumage: 'adult',
  plan: gull,
  bill: { shape: 'gull', length: 1.22, depth: 0.44, color: '#edc638', gonysSpot: '#d63a26' },
  eye: { iris: '#f1e6a0', ring: '#e39a3c', ringWidth: 0.16, size: 0.85 },
  legs: { color: '#dfaca4', feathering: 0.3 },
  ...createGullPlumage('#a6b1ba'),
};

const greatBlackBackedGull: Figure = {
  speciesId: 'larus-marinus',
  plumage: 'adult',
  plan: gull,
  proportions: { head: 1.1, plumpness: 1.12, wingLength: 0.96, wingProjection: 0.21, legThickness: 1.2 },
  bill: { shape: 'gull', length: 1.28, depth: 0.54, color: '#eec745', gonysSpot: '#d63222' },
  eye: { iris: '#b5a877', ring: '#d23c2a', ringWidth: 0.2, size: 0.7 },
  legs: { color: '#e6bdb8', feathering: 0.3 },
  ...createGullPlumage('#2b2d33', { color: BLACK, tip: GULL_WHITE, tipLength: 0.045 }),
};

const lesserBlackBackedGull: Figure = {
  speciesId: 'larus-fuscus',
  plumage: 'adult',
  plan: overrideHead(gull, { profile: 'round', stretch: 1.06 }),
  proportions: {
    head: 0.94,
    plumpness: 0.9,
    wingLength: 1.1,
    wingProjection: 0.33,
    legLength: 0.94,
    legThickness: 0.92,
  },
  bill: { shape: 'gull', length: 1.2, depth: 0.39, color: '#f2c722', gonysSpot: '#d63222' },
  eye: { iris: '#f3eab0', ring: '#d23c2a', ringWidth: 0.2, size: 0.85 },
  legs: { color: '#f0c52c', feathering: 0.3 },
  ...createGullPlumage('#303239', { color: BLACK, tip: GULL_WHITE, tipLength: 0.014 }),
};

const caspianGull: Figure = {
  speciesId: 'larus-cachinnans',
  plumage: 'adult',
  plan: overrideHead(gull, { stretch: 1.2, tilt: -7 }),
  proportions: {
    head: 0.88,
    neck: 1.24,
    plumpness: 0.95,
    wingLength: 1.06,
    wingProjection: 0.3,
    legLength: 1.26,
    legThickness: 0.85,
  },
  bill: {
    shape: {
      culmen: '0,-0.5 0.5,-0.44 0.82,-0.26 1,0.3',
      cuttingEdge: '0,0.1 0.6,0.05 0.86,0.12 1,0.3',
      lowerEdge: '0,0.5 0.5,0.44 0.76,0.45 0.96,0.28',
      gape: 0.8,
      nostril: [0.4, -0.16],
    },
    length: 1.66,
    depth: 0.41,
    color: '#d9d27c',
    gonysSpot: '#d4533a',
  },
  eye: { iris: '#2a1e18', ring: '#c2503a', ringWidth: 0.12, size: 0.76 },
  legs: { color: '#d4c8ac', feathering: 0.24 },
  ...createGullPlumage('#aab3ba'),
  marks: [createBillBand(0.78, 0.82, '#6b6450')],
};

const glaucousGull: Figure = {
  speciesId: 'larus-hyperboreus',
  plumage: 'adult',
  plan: gull,
  proportions: { head: 1.07, plumpness: 1.12, wingLength: 0.93, wingProjection: 0.18, legThickness: 1.12 },
  bill: { shape: 'gull', length: 1.28, depth: 0.47, color: '#ecca4c', gonysSpot: '#d63a26' },
  eye: { iris: '#f1e6a0', ring: '#e6b84a', ringWidth: 0.14, size: 0.72 },
  legs: { color: '#e5aaa8', feathering: 0.3 },
  ...createGullPlumage('#cbd4da', '#f8f8f6'),
};

const commonGull: Figure = {
  speciesId: 'larus-canus',
  plumage: 'summer',
  plan: smallGull,
  setting: 'post',
  proportions: { head: 1.04, plumpness: 1.05 },
  bill: { shape: 'stout', length: 0.86, depth: 0.29, curve: 0.03, color: '#d6ce4e' },
  eye: { iris: '#241a15', ring: '#c8402e', ringWidth: 0.1 },
  legs: { color: '#c6c660', feathering: 0.3 },
  ...createGullPlumage('#97a4b0', { color: BLACK, tip: GULL_WHITE, tipLength: 0.045 }),
};

export const figures: Figure[] = [
  herringGull,
  { ...herringGull, plumage: 'winter', marks: [WINTER_HEAD_STREAKS] },
  {
    ...herringGull,
    ...createJuvenilePlumage('#bcb0a0', '#75634f', '#e2d9c8', '#352a23'),
    bill: { shape: 'gull', length: 1.18, depth: 0.42, color: '#2b2626', base: '#8f7772' },
  },
  greatBlackBackedGull,
  {
    ...greatBlackBackedGull,
    ...createJuvenilePlumage('#efebe2', '#5c5046', '#f0ebe0', '#26211e'),
    bill: { shape: 'gull', length: 1.26, depth: 0.53, color: BLACK },
  },
  lesserBlackBackedGull,
  {
    ...lesserBlackBackedGull,
    ...createJuvenilePlumage('#b9b0a4', '#43372f', '#c4b7a3', '#1f1b19'),
    bill: { shape: 'gull', length: 1.18, depth: 0.39, color: BLACK },
    marks: [head.fillEllipse([-0.15, -0.05, 0.5, 0.26], softenEdge('#5a4d42', 0.7))],
  },
  caspianGull,
  {
    ...caspianGull,
    ...createJuvenilePlumage(GULL_WHITE, '#7a6a5a', '#ece6da', '#2a2320'),
    bill: { ...caspianGull.bill, color: '#242122', gonysSpot: undefined },
    regions: { mantle: '#b0a89c' },
    wing: {
      all: { color: '#7a6a5a', tip: '#ece6da', tipLength: 0.12 },
      scapulars: { color: '#b0a89c', center: '#6c6258', centerWidth: 0.16 },
      tertials: { color: '#463a32', tip: GULL_WHITE, tipLength: 0.1 },
      primaries: '#2a2320',
    },
    marks: [body.fillBox([1.55, -1, 2.1, 0.55], createPattern(undefined, 'streaks', '#75675a', { size: 0.6 }))],
  },
  {
    speciesId: 'larus-michahellis',
    plumage: 'adult',
    plan: gull,
    proportions: { head: 1.05, plumpness: 1.04, wingLength: 1.04, wingProjection: 0.28, legLength: 1.1 },
    bill: { shape: 'gull', length: 1.18, depth: 0.5, color: '#f5c116', gonysSpot: '#d92a1c' },
    eye: { iris: '#efe08e', ring: '#d42e22', ringWidth: 0.28, size: 0.8 },
    legs: { color: '#f4c41c', feathering: 0.28 },
    ...createGullPlumage('#8a959f', { color: BLACK, tip: GULL_WHITE, tipLength: 0.02 }),
    marks: [{ frame: 'bill', ellipse: [0.76, 0.26, 0.1, 0.3], color: '#d92a1c' }],
  },
  glaucousGull,
  {
    ...glaucousGull,
    ...createJuvenilePlumage('#e2d8c6', '#c0ad92', '#f3ede0', '#efe9dc'),
    bill: { shape: 'gull', length: 1.28, depth: 0.47, color: '#e6b4ae', tip: BLACK, tipLength: 0.28 },
  },
  {
    speciesId: 'larus-glaucoides',
    plumage: 'adult',
    plan: overrideHead(gull, { profile: 'round', stretch: 1.02 }),
    proportions: { neck: 0.88, wingLength: 1.08, wingProjection: 0.33, legLength: 0.82 },
    bill: { shape: 'gull', length: 0.92, depth: 0.35, color: '#d8d468', gonysSpot: '#d63a26' },
    eye: { iris: '#efe6a8', ring: '#bd4a48', ringWidth: 0.16, size: 0.92 },
    legs: { color: '#dc9fa2', feathering: 0.34 },
    ...createGullPlumage('#d0d8de', '#fafaf8'),
  },
  commonGull,
  {
    ...commonGull,
    plumage: 'winter',
    bill: { ...commonGull.bill, color: '#bfc084' },
    legs: { color: '#aab494', feathering: 0.3 },
    marks: [WINTER_HEAD_STREAKS, createBillBand(0.68, 0.76, '#55523f')],
  },
  {
    ...commonGull,
    ...createJuvenilePlumage('#e3ddd2', '#8c7a66', '#e6dcc9', '#382e27'),
    bill: { ...commonGull.bill, color: '#d2a9a0', tip: BLACK, tipLength: 0.36 },
    wing: {
      all: { color: '#8c7a66', edge: '#e6dcc9', edgeWidth: 2.6 },
      scapulars: { color: '#857360', edge: '#e6dcc9', edgeWidth: 3 },
      greaterCoverts: '#aaa59e',
      primaries: '#382e27',
    },
  },
  {
    speciesId: 'larus-delawarensis',
    plumage: 'adult',
    plan: smallGull,
    proportions: { head: 1.06, plumpness: 1.1, legLength: 1.06, legThickness: 1.1 },
    bill: { shape: 'gull', length: 1.02, depth: 0.39, color: '#ecca3a' },
    eye: { iris: '#f1e8b0', ring: '#cf3a2a', ringWidth: 0.16, size: 0.85 },
    legs: { color: '#e4c843', feathering: 0.3 },
    ...createGullPlumage('#bcc6ce', { color: BLACK, tip: GULL_WHITE, tipLength: 0.025 }),
    marks: [createBillBand(0.62, 0.79)],
  },
  {
    speciesId: 'ichthyaetus-ichthyaetus',
    plumage: 'summer',
    plan: overrideHead(gull, { stretch: 1.18 }),
    proportions: { neck: 1.08, legLength: 1.12 },
    bill: { shape: 'gull', length: 1.42, depth: 0.47, color: '#f0b62a', tip: '#dc5428', tipLength: 0.34 },
    legs: { color: '#dcc444', feathering: 0.28 },
    ...createGullPlumage('#b7c1c9', { color: GULL_WHITE, bands: [[0.76, 0.94, BLACK]] }),
    marks: [createFullHood(BLACK), ...createEyeCrescents(0.08), createBillBand(0.7, 0.8)],
  },
];

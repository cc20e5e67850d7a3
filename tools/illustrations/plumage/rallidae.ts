import { crake } from '../bodyPlans/crake';
import { rail } from '../bodyPlans/rail';
import { swimmingCoot } from '../bodyPlans/swimmingCoot';
import { sampleRange } from '../core/geometry';
import type { Color, Figure, FigureBase, Mark, WingPlumage } from '../core/types';
import { body, head, headFront } from './shared/marks';
import { BLACK, createBars, createDrops, createSpots, createStreaks, softenEdge, WHITE } from './shared/paints';
import { createMantleLines, createPlainWaderWing, createWaderLegs, createWingStroke } from './shared/waders';

const SLATE = '#6d7a8a';
const OLIVE = '#86693f';
const createRailWing = (color: Color): WingPlumage => {
  const style = { color, center: '#241d17', centerWidth: 0.55 };
  return { all: style, coverts: { ...style, centerWidth: 0.25 }, scapulars: style, primaries: '#4a3b2b' };
};
const createFlankBars = (groundColor: Color, start: number, width = 7): Mark[] => [
  body.fillBox([start, 0.5, 5.35, 1.2], softenEdge(groundColor)),
  ...sampleRange(Math.round((5.2 - start) * 5), (fraction) => {
    const x = start + 0.1 + fraction * (5.1 - start);
    return body.drawStroke(`${x},0.5 ${x + 0.05},0.68 ${x - 0.02},0.84 ${x + 0.02},1`, width, WHITE);
  }),
];
const createWhiteFlecks = (density: number): Mark => ({
  frame: 'wing',
  layer: 'front',
  polygon: '0.1,-0.3 0.4,-0.36 0.72,-0.14 0.5,0.16 0.14,0.14',
  pattern: { kind: 'streaks', color: WHITE, size: 0.55, density, weight: 1.4 },
});
const CRAKE: FigureBase = {
  plan: crake,
  bill: { shape: 'conical', length: 0.7, depth: 0.38, color: '#8fae4c' },
  eye: { iris: '#b8281e' },
  legs: createWaderLegs('#8a9a52', 0.35),
  upperparts: OLIVE,
  underparts: SLATE,
  regions: {
    mantle: createStreaks(undefined, '#241d17', 1),
    head: SLATE,
    hindneck: OLIVE,
    nape: OLIVE,
    crown: createStreaks(OLIVE, '#241d17', 0.4),
    supercilium: SLATE,
  },
  wing: createRailWing(OLIVE),
  tail: { color: OLIVE, center: '#241d17' },
};
const createShield = (color: Color, height: number) =>
  headFront.fillPolygon(
    `-1.12,-0.14! -0.98,-0.4 -0.72,${-height} -0.52,${0.04 - height} -0.6,-0.36 -0.72,-0.06! -0.98,0.16!`,
    color,
  );
const COOT: FigureBase = {
  plan: swimmingCoot,
  bill: { shape: 'conical', length: 0.82, depth: 0.5, color: '#f7f0ec' },
  eye: { iris: '#b8201c' },
  upperparts: '#34373d',
  underparts: '#3d4046',
  regions: { head: '#131417', neck: '#17181b' },
  wing: createPlainWaderWing('#35383e', undefined, '#25272b'),
  tail: '#25272b',
};
const MOORHEN: FigureBase = {
  ...CRAKE,
  plan: rail,
  setting: 'grass',
  proportions: { plumpness: 1.08, wingLength: 1.05 },
  bill: { shape: 'conical', length: 0.82, depth: 0.44, color: '#dc2820', tip: '#f0d02c', tipLength: 0.36 },
  legs: createWaderLegs('#a3b244', 0.37),
  upperparts: '#4a3f2e',
  underparts: '#394050',
  regions: { head: '#1d2028', neck: '#282d38' },
  wing: createPlainWaderWing('#4d412e'),
  tail: '#25221e',
};
const MOORHEN_MARKS: Mark[] = [
  body.fillBox([5.3, 0.42, 6.3, 1.2], WHITE),
  ...sampleRange(5, (fraction) =>
    createWingStroke(
      `${0.12 + fraction * 0.5},${0.34 + 0.1 * Math.sin(fraction * 2.6)} ${0.28 + fraction * 0.5},${0.42 + 0.05 * Math.sin(fraction * 3.4)}`,
      9,
      WHITE,
      'front',
    ),
  ),
];

export const figures: Figure[] = [
  {
    speciesId: 'rallus-aquaticus',
    plumage: 'adult',
    ...CRAKE,
    plan: rail,
    bill: {
      shape: 'needle',
      length: 1.95,
      depth: 0.38,
      curve: 0.07,
      color: '#a83428',
      lowerColor: '#e03c2a',
      tip: '#4a2c26',
    },
    legs: createWaderLegs('#bb8c78', 0.35),
    marks: [...createFlankBars('#222226', 3.4), body.fillBox([5.35, 0.42, 6.3, 1.2], '#f1e6d0')],
  },
  {
    speciesId: 'crex-crex',
    plumage: 'adult',
    ...CRAKE,
    setting: 'grass',
    proportions: { neck: 1.24, head: 0.92, tailLift: -22, tailLength: 0.85, plumpness: 0.94 },
    bill: { shape: 'conical', length: 0.66, depth: 0.44, color: '#d2a293' },
    eye: { iris: '#7a4a24' },
    legs: createWaderLegs('#c9a698', 0.35),
    upperparts: '#b89c68',
    underparts: '#d6c4a0',
    regions: {
      mantle: createDrops(undefined, '#241d17', 0.9, 1.4),
      foreneck: '#a6adb2',
      hindneck: createStreaks('#b89c68', '#4a3b2b', 0.5),
      head: '#a6adb2',
      nape: '#b89c68',
      crown: createStreaks('#b89c68', '#241d17', 0.4),
      supercilium: '#a6adb2',
      mask: softenEdge('#b8945e'),
    },
    wing: {
      ...createRailWing('#b89c68'),
      coverts: '#b45f2c',
      alula: '#b45f2c',
      primaryCoverts: '#b45f2c',
      secondaries: '#a4562a',
      primaries: '#94502a',
    },
    tail: { color: '#b89c68', center: '#241d17' },
    marks: createFlankBars('#b0733f', 3.2),
  },
  {
    speciesId: 'porzana-carolina',
    plumage: 'adult',
    ...CRAKE,
    bill: { shape: 'conical', length: 0.68, depth: 0.48, color: '#f0cc28' },
    eye: { iris: '#6a2a18' },
    underparts: '#8c96a0',
    regions: { ...CRAKE.regions, head: '#8c96a0', supercilium: '#8c96a0', crownStripe: BLACK },
    marks: [
      ...createFlankBars('#54483a', 3.2),
      body.fillBox([5.35, 0.42, 6.3, 1.2], '#f3eee2'),
      head.fillPolygon('-1.3,-0.5! -0.7,-0.34 -0.4,-0.1 -0.52,0.4 -0.3,1 -0.2,1.9 -1.3,1.9!', BLACK),
      createWhiteFlecks(0.14),
    ],
  },
  {
    speciesId: 'porzana-porzana',
    plumage: 'adult',
    ...CRAKE,
    bill: { shape: 'conical', length: 0.66, depth: 0.42, color: '#d8c03c', base: '#dc4a22', baseLength: 0.3 },
    eye: { iris: '#6a2a18' },
    underparts: '#827c6e',
    regions: {
      ...CRAKE.regions,
      breast: createSpots('#77705e', WHITE, 0.6),
      neck: createSpots('#72767a', WHITE, 0.45),
      hindneck: createSpots(OLIVE, WHITE, 0.4),
      head: createSpots('#77828e', WHITE, 0.28, 0.6),
      earCoverts: softenEdge('#94794f'),
      lores: '#2a2522',
    },
    marks: [
      ...createFlankBars('#5d4e38', 3.2),
      body.fillBox([5.35, 0.42, 6.3, 1.2], '#e6c68c'),
      createWhiteFlecks(0.4),
    ],
  },
  {
    speciesId: 'gallinula-chloropus',
    plumage: 'adult',
    ...MOORHEN,
    marks: [...MOORHEN_MARKS, createShield('#dc2820', 0.62)],
  },
  {
    speciesId: 'gallinula-chloropus',
    plumage: 'juvenile',
    ...MOORHEN,
    bill: { shape: 'conical', length: 0.82, depth: 0.42, color: '#77703f' },
    eye: {},
    upperparts: '#6a5940',
    underparts: '#948a7a',
    regions: { belly: '#d2ccc0', head: '#776850', throat: softenEdge('#e6e1d4') },
    wing: createPlainWaderWing('#6a5940'),
    marks: MOORHEN_MARKS,
  },
  { speciesId: 'fulica-atra', plumage: 'adult', ...COOT, marks: [createShield('#fbf8f4', 0.72)] },
  {
    speciesId: 'fulica-atra',
    plumage: 'juvenile',
    ...COOT,
    bill: { ...COOT.bill, color: '#b4b0a8' },
    eye: {},
    upperparts: '#5a5650',
    underparts: '#76736e',
    wing: createPlainWaderWing('#5a5650'),
    regions: {
      breast: '#d8d6d0',
      foreneck: '#e9e7e1',
      throat: '#e9e7e1',
      cheek: softenEdge('#e9e7e1'),
      cap: '#55514c',
    },
  },
  {
    speciesId: 'zapornia-parva',
    plumage: 'male',
    ...CRAKE,
    proportions: { plumpness: 0.9, wingLength: 1.14, wingProjection: 0.28, tailLength: 1.15 },
    bill: { ...CRAKE.bill, base: '#d6301f', baseLength: 0.2 },
    wing: { ...createRailWing('#8f7a52'), coverts: '#8f7a52' },
    marks: [
      ...createFlankBars(SLATE, 4.6, 4),
      body.fillBox([5.35, 0.42, 6.3, 1.2], createBars('#33363c', WHITE, 0.8)),
      ...createMantleLines('#cdbb94', 7),
    ],
  },
  {
    speciesId: 'zapornia-pusilla',
    plumage: 'adult',
    ...CRAKE,
    proportions: { head: 1.06, neck: 0.88, wingProjection: 0.05, wingLength: 0.96 },
    bill: { ...CRAKE.bill, length: 0.6, color: '#6f9450' },
    legs: createWaderLegs('#a89878', 0.35),
    wing: createRailWing('#9c6634'),
    marks: [
      ...createFlankBars('#222226', 3.8, 6),
      body.fillBox([5.35, 0.42, 6.3, 1.2], createBars('#222226', WHITE, 0.8)),
      createWhiteFlecks(0.55),
    ],
  },
];

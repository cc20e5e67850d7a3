import { fulmar, shearwater } from '../bodyPlans/glidingSeabirds';
import type { Figure, Mark, PointList } from '../core/types';
import { bill, body, head, tail } from './shared/marks';
import { BLACK, createPattern, softenEdge, WHITE } from './shared/paints';

const createUnderwingMark = (polygon: PointList, color: string): Mark => ({
  frame: 'wing',
  surface: 'under',
  polygon,
  color,
});

/** Returns a shearwater with `color` upperparts and a white underwing bordered in `borderColor`. */
const createShearwaterPlumage = (color: string, borderColor: string) =>
  ({
    plumage: 'adult',
    plan: shearwater,
    upperparts: color,
    underparts: WHITE,
    wing: { all: color },
    underwing: {
      all: { color: borderColor, base: WHITE, baseLength: 0.6 },
      coverts: WHITE,
      primaryCoverts: WHITE,
      alula: borderColor,
      primaries: borderColor,
    },
    tail: borderColor,
  }) satisfies Partial<Figure>;

const createLeadingEdge = (color: string, chordFraction = 0.07) =>
  createUnderwingMark(`0,-0.2! 1,-0.2! 1,0.4! 0.6,${chordFraction * 2}! 0,${chordFraction}!`, color);

const CALONECTRIS_MARKS = [
  head.fillEllipse([0.1, 0, 1.2, 0.55], softenEdge('#918779')),
  createLeadingEdge('#574c42'),
  bill.fillBox([0.7, -2, 0.86, 2], '#4a4438'),
];

const corysShearwater: Figure = {
  speciesId: 'calonectris-borealis',
  ...createShearwaterPlumage('#857868', '#453c35'),
  proportions: { head: 1.08, plumpness: 1.06 },
  bill: { shape: 'tubenose', length: 1.2, depth: 0.42, color: '#e5cc5c' },
  marks: [
    { frame: 'wing', polygon: '0.4,0.1! 0.62,0.12 0.74,0.4 0.62,0.7 0.4,0.72!', color: WHITE, edge: 'soft' },
    ...CALONECTRIS_MARKS,
  ],
  underwing: {
    all: { color: '#453c35', base: WHITE, baseLength: 0.6 },
    coverts: WHITE,
    primaryCoverts: WHITE,
    alula: WHITE,
    primaries: '#453c35',
  },
};

export const figures: Figure[] = [
  {
    speciesId: 'fulmarus-glacialis',
    plumage: 'adult',
    plan: { ...fulmar, spreadWings: fulmar.spreadWings?.map((wing) => ({ ...wing, layer: 'behind' })) },
    proportions: { plumpness: 1.12 },
    bill: { shape: 'tubenose', length: 0.8, depth: 0.46, color: '#a3ab9c', tip: '#dcc25a', tipLength: 0.38 },
    eye: { size: 1.15 },
    upperparts: WHITE,
    underparts: WHITE,
    regions: { mantle: softenEdge('#a9b1b9'), rump: '#c4cad0' },
    wing: {
      all: '#7f8892',
      coverts: '#949da6',
      primaries: { color: '#c9ced2', tip: '#747c86', tipLength: 0.3, outer: '#59606a', outerCount: 5 },
    },
    tail: '#b8bfc6',
    marks: [
      head.fillEllipse([-0.52, -0.17, 0.22, 0.13], softenEdge('#3a3c42')),
      bill.fillBox([-0.1, -0.7, 0.42, -0.2], '#5d6468'),
    ],
  },
  corysShearwater,
  {
    ...corysShearwater,
    speciesId: 'calonectris-diomedea',
    upperparts: '#8f8578',
    proportions: { head: 0.98, plumpness: 0.94 },
    bill: { ...corysShearwater.bill, length: 1.14, depth: 0.35, color: '#e6d486' },
    underwing: {
      all: WHITE,
      secondaries: { color: '#453c35', base: WHITE, baseLength: 0.65 },
      primaries: { color: '#453c35', base: WHITE, baseLength: 0.68 },
    },
    marks: CALONECTRIS_MARKS,
  },
  {
    speciesId: 'ardenna-grisea',
    ...createShearwaterPlumage('#3d3531', '#332d2a'),
    underparts: '#524943',
    bill: { shape: 'tubenose', length: 1.12, depth: 0.29, color: '#2a2829' },
    underwing: {
      all: '#413a36',
      greaterCoverts: '#b9b9b6',
      medianCoverts: { color: '#dcdcd8', center: '#77716c', centerWidth: 0.15 },
      primaryCoverts: '#d3d3d0',
    },
  },
  {
    speciesId: 'ardenna-gravis',
    ...createShearwaterPlumage('#62554a', '#372f2a'),
    bill: { shape: 'tubenose', length: 1.14, depth: 0.3, color: BLACK },
    regions: { hood: WHITE, uppertailCoverts: WHITE, undertailCoverts: '#62554a' },
    marks: [
      head.fillPolygon('-1.4,0.06! -0.4,0.1 0.4,0 0.8,-0.4 0.7,-1.3! -1.4,-1.3!', '#2c2521'),
      body.fillEllipse([3.9, 0.85, 0.6, 0.17], softenEdge('#85776a')),
      body.fillEllipse([2.1, 0.4, 0.24, 0.22], softenEdge('#62554a')),
      createLeadingEdge('#43392f', 0.05),
      { frame: 'wing', surface: 'under', stroke: '0.02,0.7 0.18,0.4 0.42,0.14', width: 14, color: '#62554a' },
      { frame: 'wing', surface: 'under', box: [0, 0.2, 0.2, 0.7], ...createPattern(undefined, 'spots', '#62554a') },
    ],
  },
  {
    speciesId: 'puffinus-puffinus',
    ...createShearwaterPlumage('#1e1e22', '#25252a'),
    proportions: { head: 0.94, plumpness: 0.92 },
    bill: { shape: 'tubenose', length: 1.04, depth: 0.26, color: '#2c2c30' },
    eye: { iris: '#3a2a20' },
    marks: [
      body.fillBox([4.6, 0.2, 7, 2], WHITE),
      tail.fillEllipse([0.3, 0.06, 0.52, 0.42], WHITE),
      head.drawStroke('0.3,0.5 0.5,0.1 0.42,-0.16', 0.2, WHITE),
      createLeadingEdge('#25252a', 0.05),
    ],
  },
  {
    speciesId: 'puffinus-yelkouan',
    ...createShearwaterPlumage('#574a40', '#433932'),
    underparts: '#e9e3d8',
    proportions: { tailLength: 0.86 },
    bill: { shape: 'tubenose', length: 1.1, depth: 0.28, color: '#4a4442' },
    regions: { flanks: softenEdge('#a59888', 0.8), vent: softenEdge('#85776a'), face: softenEdge('#6f6255', 0.8) },
    marks: [
      createLeadingEdge('#574a40', 0.1),
      createUnderwingMark('0,0.2! 0.2,0.4 0.16,0.7 0,0.9!', '#94877a'),
      { frame: 'tail', layer: 'front', stroke: '0.4,0.3 0.8,0.24 1.2,0.2', width: [6, 9, 14, 3], color: '#b99690' },
    ],
  },
];

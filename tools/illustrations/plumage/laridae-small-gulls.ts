import { roundWingedGullInFlight, smallGull, smallGullInFlight } from '../bodyPlans/smallGull';
import type { Figure } from '../core/types';
import {
  createBillBand,
  createEyeCrescents,
  createFullHood,
  createGullPlumage,
  EAR_SPOT,
  GULL_WHITE,
  PALE_GRAY,
} from './shared/gulls';
import { body, head } from './shared/marks';
import { BLACK, diffuseEdge, softenEdge } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const blackHeadedGull: Figure = {
  speciesId: 'chroicocephalus-ridibundus',
  plumage: 'summer',
  plan: smallGull,
  bill: { shape: 'stout', length: 1.04, depth: 0.28, curve: 0.04, color: '#8e2226' },
  legs: { color: '#9c2a2a', feathering: 0.3 },
  ...createGullPlumage(PALE_GRAY, '#222226'),
  marks: [
    head.fillPolygon('-1.5,-1.3! 0.3,-1.2! 0.44,-0.5 0.34,0.2 -0.1,0.85 -0.7,1.2! -1.5,1.2!', '#4d352a'),
    ...createEyeCrescents(0.055),
  ],
};

const blackHeadedGullInWinter: Figure = {
  ...blackHeadedGull,
  plumage: 'winter',
  bill: { ...blackHeadedGull.bill, color: '#cf3f2e', tip: BLACK },
  legs: { color: '#d24a34', feathering: 0.3 },
  marks: [
    head.drawStroke('-0.4,-0.1 -0.34,-0.5 -0.2,-0.9', 0.2, softenEdge('#85858a', 0.5)),
    head.drawStroke('0.3,0 0.36,-0.4 0.3,-0.85', 0.2, softenEdge('#85858a', 0.5)),
    EAR_SPOT,
  ],
};

const mediterraneanGull: Figure = {
  speciesId: 'ichthyaetus-melanocephalus',
  plumage: 'summer',
  plan: smallGull,
  proportions: { head: 1.06, plumpness: 1.06, legLength: 1.08, wingLength: 0.96 },
  bill: { shape: 'gull', length: 0.96, depth: 0.37, color: '#d42a26', tip: '#e8b23c', tipLength: 0.12 },
  legs: { color: '#c62a28', feathering: 0.3 },
  ...createGullPlumage('#d5dce1', '#fafaf8'),
  marks: [createFullHood(BLACK), ...createEyeCrescents(0.09), createBillBand(0.7, 0.8)],
};

const littleGull: Figure = {
  speciesId: 'hydrocoloeus-minutus',
  plumage: 'summer',
  plan: roundWingedGullInFlight,
  proportions: { head: 1.08 },
  bill: { shape: 'thin', length: 0.72, depth: 0.23, color: '#3a1c1e' },
  ...createGullPlumage(PALE_GRAY),
  underparts: '#fcf3f0',
  wing: {
    all: { color: PALE_GRAY, tip: GULL_WHITE, tipLength: 0.15 },
    coverts: PALE_GRAY,
    primaryCoverts: PALE_GRAY,
    alula: PALE_GRAY,
  },
  underwing: {
    all: { color: '#33353b', tip: GULL_WHITE, tipLength: 0.13 },
    coverts: '#4a4d55',
    primaryCoverts: '#3d4047',
    alula: '#4a4d55',
  },
  marks: [
    head.fillPolygon('-1.5,-1.3! 1,-1.3! 1.05,-0.2 0.8,0.6 0.3,1.3! -1.5,1.3!', BLACK),
    body.drawStroke('5.1,0.92 5.5,0.9 5.9,0.92', 11, '#cf3a30'),
  ],
};

const kittiwake: Figure = {
  speciesId: 'rissa-tridactyla',
  plumage: 'adult',
  plan: smallGull,
  setting: 'rock',
  proportions: { head: 1.06, neck: 0.92, legLength: 0.7, legThickness: 1.15, tailShape: 'notched' },
  bill: { shape: 'stout', length: 0.88, depth: 0.33, curve: 0.06, color: '#e2d84e' },
  eye: { iris: '#1c1614', ring: '#c23a2c', ringWidth: 0.08 },
  legs: { color: '#1f1d1e', feathering: 0.38 },
  ...createGullPlumage('#9ca8b3', { color: '#bcc5cc', tip: BLACK, tipLength: 0.36 }),
};

export const figures: Figure[] = [
  blackHeadedGull,
  blackHeadedGullInWinter,
  {
    ...blackHeadedGullInWinter,
    plumage: 'juvenile',
    bill: { ...blackHeadedGull.bill, color: '#d9a070', tip: BLACK, tipLength: 0.3 },
    legs: { color: '#d9a47e', feathering: 0.3 },
    regions: { mantle: '#a37d55', hindneck: softenEdge('#bd9c76'), crown: softenEdge('#b2916c') },
    wing: {
      all: { color: '#84613f', edge: '#e4d0b0', edgeWidth: 2.4 },
      scapulars: { color: '#96704a', edge: '#e4d0b0', edgeWidth: 2.8 },
      greaterCoverts: PALE_GRAY,
      primaries: '#2a2523',
    },
    tail: { color: GULL_WHITE, tip: BLACK },
  },
  {
    speciesId: 'chroicocephalus-philadelphia',
    plumage: 'summer',
    plan: smallGull,
    proportions: { head: 0.96, plumpness: 0.92, legLength: 0.82 },
    bill: { shape: 'thin', length: 0.88, depth: 0.24, color: BLACK },
    legs: { color: '#e0705a', feathering: 0.32 },
    ...createGullPlumage('#b4bfc9', { color: BLACK, tip: GULL_WHITE, tipLength: 0.015 }),
    marks: [
      head.fillPolygon('-1.5,-1.3! 0.7,-1.2! 0.74,-0.4 0.5,0.35 -0.1,0.92 -0.7,1.2! -1.5,1.2!', '#2b2e35'),
      ...createEyeCrescents(0.065),
    ],
  },
  {
    speciesId: 'chroicocephalus-genei',
    plumage: 'summer',
    plan: overrideHead(smallGull, { profile: 'flat', stretch: 1.24, tilt: -8 }),
    proportions: { head: 0.86, neck: 1.3, legLength: 1.18 },
    bill: { shape: 'stout', length: 1.5, depth: 0.33, curve: 0.04, color: '#7e1d26' },
    eye: { iris: '#efe8c4', ring: '#c0392e', ringWidth: 0.14, size: 0.8 },
    legs: { color: '#b92e2c', feathering: 0.26 },
    ...createGullPlumage('#cdd5db', '#222226'),
    marks: [body.fillBox([2, 0.5, 4.8, 2], diffuseEdge('#f8dcd8'))],
  },
  mediterraneanGull,
  {
    ...mediterraneanGull,
    plumage: 'winter',
    marks: [
      head.fillPolygon('-0.56,-0.2 0,-0.34 0.6,-0.4 0.56,0.1 0.1,0.2 -0.45,0.04', softenEdge('#45464b', 0.85)),
      ...createEyeCrescents(0.06),
      createBillBand(0.68, 0.82),
    ],
  },
  {
    speciesId: 'leucophaeus-atricilla',
    plumage: 'summer',
    plan: overrideHead(smallGull, { profile: 'flat', stretch: 1.1 }),
    proportions: { wingLength: 1.08, wingProjection: 0.36, legLength: 1.14 },
    bill: { shape: 'gull', length: 1.22, depth: 0.35, curve: 0.06, color: '#8f2028' },
    legs: { color: '#47232a', feathering: 0.28 },
    ...createGullPlumage('#69737e', BLACK),
    marks: [createFullHood(BLACK), ...createEyeCrescents(0.065)],
  },
  {
    speciesId: 'leucophaeus-pipixcan',
    plumage: 'summer',
    plan: smallGull,
    proportions: { head: 1.05, neck: 0.9, wingLength: 0.95, legLength: 0.86 },
    bill: { shape: 'gull', length: 0.84, depth: 0.31, color: '#b92428' },
    legs: { color: '#8f262a', feathering: 0.32 },
    ...createGullPlumage('#6f7a86', { color: GULL_WHITE, bands: [[0.74, 0.92, BLACK]] }),
    marks: [
      body.fillBox([2, 0.55, 4.8, 2], diffuseEdge('#f9e2de')),
      createFullHood(BLACK),
      ...createEyeCrescents(0.14),
      createBillBand(0.7, 0.78),
    ],
  },
  littleGull,
  {
    ...littleGull,
    plumage: 'winter',
    underparts: GULL_WHITE,
    marks: [head.fillPolygon('-0.4,-1.2! -0.25,-0.5 0.4,-0.4 0.85,-0.5 0.9,-1.2!', softenEdge('#5c5f66')), EAR_SPOT],
  },
  {
    speciesId: 'rhodostethia-rosea',
    plumage: 'summer',
    plan: smallGull,
    proportions: { head: 0.96, neck: 0.86, legLength: 0.68, wingLength: 1.02, tailShape: 'pointed', tailLength: 1.5 },
    bill: { shape: 'stout', length: 0.52, depth: 0.23, color: BLACK },
    eye: { ring: '#c8402e', ringWidth: 0.12, size: 1.1 },
    legs: { color: '#d83c2c', feathering: 0.38 },
    ...createGullPlumage('#ccd4db', '#bcc5cd'),
    upperparts: '#fdf3f0',
    underparts: '#f8d6d4',
    marks: [
      head.fillEllipse([-0.2, 0.1, 1.2, 0.8], diffuseEdge('#fdf5f2')),
      head.drawStroke('0.92,-0.5 0.66,0.2 0.1,0.78 -0.8,1.02', [0.13, 0.11, 0.08, 0.07], BLACK),
    ],
  },
  kittiwake,
  {
    ...kittiwake,
    plumage: 'juvenile',
    plan: smallGullInFlight,
    setting: 'flight',
    proportions: { head: 1.06, tailShape: 'notched' },
    bill: { ...kittiwake.bill, color: BLACK },
    wing: {
      all: GULL_WHITE,
      lesserCoverts: '#a5b0ba',
      medianCoverts: '#a5b0ba',
      greaterCoverts: '#dde2e6',
      alula: BLACK,
      primaryCoverts: { color: GULL_WHITE, outer: BLACK, outerCount: 6 },
      primaries: { color: GULL_WHITE, outer: BLACK, outerCount: 4 },
    },
    underwing: {
      all: GULL_WHITE,
      primaries: { color: GULL_WHITE, outer: { color: GULL_WHITE, tip: BLACK, tipLength: 0.25 }, outerCount: 4 },
    },
    tail: { color: GULL_WHITE, tip: BLACK, tipLength: 0.18 },
    marks: [
      EAR_SPOT,
      body.fillPolygon('1.5,-1! 1.95,-1! 1.9,0.3 1.7,0.52! 1.55,0.3', BLACK),
      { frame: 'wing', surface: 'upper', stroke: '0.02,0.85 0.26,0.45 0.52,0.08', width: [26, 38, 36], color: BLACK },
      { frame: 'wing', surface: 'upper', box: [0.5, -0.2, 1, 0.2], color: BLACK },
    ],
  },
  {
    speciesId: 'xema-sabini',
    plumage: 'summer',
    plan: smallGullInFlight,
    proportions: { tailShape: 'forked', tailLength: 1.15 },
    bill: { shape: 'stout', length: 0.78, depth: 0.28, color: BLACK, tip: '#eecb3a', tipLength: 0.32 },
    eye: { ring: '#c8402e', ringWidth: 0.12 },
    ...createGullPlumage('#8b96a1'),
    wing: {
      all: GULL_WHITE,
      coverts: '#8b96a1',
      tertials: '#8b96a1',
      alula: BLACK,
      primaryCoverts: { color: GULL_WHITE, outer: BLACK, outerCount: 6 },
      primaries: { color: GULL_WHITE, outer: { color: BLACK, tip: GULL_WHITE, tipLength: 0.03 }, outerCount: 5 },
    },
    underwing: {
      all: GULL_WHITE,
      primaries: { color: GULL_WHITE, outer: { color: GULL_WHITE, tip: BLACK, tipLength: 0.3 }, outerCount: 5 },
    },
    marks: [
      head.fillPolygon('-1.5,-1.3! 0.8,-1.3! 0.85,-0.2 0.6,0.6 0.2,1.3! -1.5,1.3!', '#5b616b'),
      head.drawStroke('0.8,-1 0.85,-0.2 0.6,0.6 0.2,1.3', [0.14, 0.14], BLACK),
      { frame: 'wing', surface: 'upper', box: [0.52, -0.2, 0.95, 0.2], color: BLACK },
    ],
  },
  {
    speciesId: 'pagophila-eburnea',
    plumage: 'adult',
    plan: smallGull,
    setting: 'rock',
    proportions: { neck: 0.88, plumpness: 1.14, legLength: 0.76, legThickness: 1.25, wingLength: 0.96 },
    bill: { shape: 'gull', length: 0.84, depth: 0.33, color: '#8c9f9c', tip: '#e8c23e', tipLength: 0.38 },
    legs: { color: BLACK, feathering: 0.44 },
    ...createGullPlumage('#fbfaf5', '#fbfaf5'),
  },
];

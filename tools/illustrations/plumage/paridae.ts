import { smallTit } from '../bodyPlans/smallTit';
import { tit } from '../bodyPlans/tit';
import { sampleRange } from '../core/geometry';
import type { Figure } from '../core/types';
import { head, headFront } from './shared/marks';
import { sharpenEdge } from './shared/paints';
import { createFringedWing, createWingBar } from './shared/songbirds';

const BLACK = '#15181f';
const WHITE = '#fbfbf7';
const STUBBY_BILL = { shape: 'thin', length: 0.32, depth: 0.24, color: '#2a2a2e' } as const;
const BLUE_GRAY_LEGS = { color: '#68788e' };
const NARROW_EYE_STRIPE = '-1.1,0 -0.36,-0.13 0.3,-0.1 1,0.1';

/** Black feathers with white fringes, from the long recurved ones at the rear to the short ones on the forehead. */
const CREST_FEATHERS = sampleRange(8, (t) => {
  const [baseX, baseY] = [0.56 - 1.16 * t, -0.52 - 0.16 * Math.sin(Math.PI * t)];
  const length = 0.4 + 0.76 * Math.sin(Math.PI * (0.26 + 0.7 * t));
  const shaft = `${baseX},${baseY} ${baseX + length * 0.42},${baseY - length * 0.46} ${baseX + length * (0.5 + 0.3 * t)},${baseY - length * (1.04 - 0.3 * t)}`;
  return [
    headFront.drawStroke(shaft, [0.14, 0.26, 0.2, 0.02], WHITE),
    headFront.drawStroke(shaft, [0.04, 0.17, 0.13, 0.02], BLACK),
  ];
}).flat();

export const figures: Figure[] = [
  {
    speciesId: 'parus-major',
    plumage: 'adult',
    plan: tit,
    bill: { shape: 'thin', length: 0.44, depth: 0.27, color: '#2a2a2e' },
    legs: { color: '#6f7f94', thigh: '#d9d8c8' },
    upperparts: '#849548',
    underparts: '#ecd23f',
    regions: { breast: '#ecd23f', rump: '#7d8f9c', vent: '#ecebe0', hood: '#15181f', cheek: '#fbfbf7' },
    wing: {
      all: { color: '#343a43', edge: '#8fa1b0' },
      coverts: '#74899c',
      greaterCoverts: { color: '#4d5b6a', edge: '#8397a9', tip: '#f8f7ef', tipLength: 0.24 },
      tertials: { color: '#2b3037', edge: '#e3e4c8', edgeWidth: 3.2 },
      secondaries: { color: '#343a43', edge: '#a7b37e' },
    },
    tail: { color: '#465463', edge: '#7d90a2', outer: '#f4f4f0' },
    marks: [
      { frame: 'body', polygon: '1,1.1! 1.2,0.76 2,0.8 3,0.86 4,0.86 4.9,0.96 4.9,1.1!', color: '#15181f' },
      { frame: 'body', ellipse: [1.75, 0.03, 0.3, 0.12], color: '#e4e6b0', edge: 'soft' },
    ],
  },
  {
    speciesId: 'cyanistes-caeruleus',
    plumage: 'adult',
    plan: smallTit,
    bill: STUBBY_BILL,
    legs: BLUE_GRAY_LEGS,
    upperparts: '#8ba062',
    underparts: '#eed545',
    regions: { breast: '#eed545', vent: '#efe7a8', head: WHITE },
    wing: {
      all: { color: '#33547f', edge: '#5d9ad6' },
      coverts: '#3f83c9',
      greaterCoverts: createWingBar('#3470b5', '#5d9ad6', WHITE),
      tertials: { color: '#37598a', edge: '#8fb0b0', tip: WHITE, tipLength: 0.12 },
    },
    tail: { color: '#3c76b8', edge: '#69a1d8' },
    marks: [
      { frame: 'body', ellipse: [1.6, 0.04, 0.3, 0.16], color: '#dce6ee', edge: 'soft' },
      head.fillPolygon('-0.72,-0.62! -0.3,-0.48 0.3,-0.42 0.86,-0.36! 0.7,-1.1! -0.5,-1.1!', '#3d8bd8'),
      head.drawStroke('1.02,-0.3 0.92,0.25 0.5,0.74 -0.15,0.86 -0.7,0.7', [0.3, 0.34, 0.2, 0.15, 0.2], '#1d3569'),
      head.fillPolygon('-1.2,0.16! -0.86,0.2 -0.5,0.66 -0.5,0.9 -1.1,0.9!', '#18223f'),
      head.drawStroke(NARROW_EYE_STRIPE, [0.12, 0.15, 0.12, 0.18], '#18264a'),
      { frame: 'body', stroke: '2.9,0.97 3.5,0.94 4.1,0.97', width: 14, color: '#3a4356' },
    ],
  },
  {
    speciesId: 'cyanistes-cyanus',
    plumage: 'adult',
    plan: smallTit,
    proportions: { tailLength: 1.3, tailShape: 'rounded' },
    bill: STUBBY_BILL,
    legs: BLUE_GRAY_LEGS,
    upperparts: '#92aac4',
    underparts: WHITE,
    regions: { hood: WHITE },
    wing: {
      all: { color: '#2c4d86', edge: '#6d9bd6' },
      coverts: '#3465b3',
      greaterCoverts: createWingBar('#2c559c', '#4779c0', WHITE, 0.5),
      tertials: { color: '#2c4d86', tip: WHITE, tipLength: 0.32 },
    },
    tail: { color: '#3a68b0', tip: WHITE, tipLength: 0.12, outer: WHITE, outerCount: 2 },
    marks: [
      head.drawStroke(NARROW_EYE_STRIPE, [0.1, 0.13, 0.11, 0.16], '#1c2c56'),
      head.drawStroke('1.05,-0.3 0.95,0.15 0.66,0.56', [0.28, 0.26, 0.03], '#23407c'),
    ],
  },
  {
    speciesId: 'periparus-ater',
    plumage: 'adult',
    plan: smallTit,
    setting: 'conifer',
    proportions: { head: 1.04, tailLength: 0.92 },
    bill: { ...STUBBY_BILL, length: 0.42, depth: 0.2 },
    legs: BLUE_GRAY_LEGS,
    upperparts: '#74818c',
    underparts: '#e2d7c0',
    regions: { flanks: '#cdb792', hood: BLACK },
    wing: {
      ...createFringedWing('#3d434b', '#88949c', '#6a7784'),
      medianCoverts: createWingBar('#343a43', '#343a43', WHITE, 0.34),
      greaterCoverts: createWingBar('#343a43', '#76828c', WHITE),
      tertials: { color: '#3d434b', edge: '#88949c', tip: WHITE, tipLength: 0.07 },
    },
    tail: { color: '#4d555e', edge: '#838e96' },
    marks: [
      { frame: 'body', polygon: '1.2,0.62 2,0.62 2.2,0.8 2.15,1.1! 1.2,1.1!', color: BLACK },
      head.fillPolygon('-0.82,0.14! -0.25,0.1 0.4,0.02 0.72,0.3 0.5,0.78 -0.05,0.72 -0.5,0.44', WHITE),
      head.fillPolygon('0.5,-0.8! 0.66,-0.44 1.02,-0.08 1.4,0.1! 1.4,-0.7!', WHITE),
    ],
  },
  {
    speciesId: 'lophophanes-cristatus',
    plumage: 'adult',
    plan: smallTit,
    setting: 'conifer',
    bill: { ...STUBBY_BILL, length: 0.38, depth: 0.2 },
    eye: { iris: '#8b3a1c' },
    legs: BLUE_GRAY_LEGS,
    upperparts: '#8d7959',
    underparts: '#ece4d2',
    regions: {
      flanks: '#d8c09a',
      head: '#f3f0e6',
      bib: BLACK,
      crown: { color: '#e9e7e0', pattern: { kind: 'spots', color: BLACK, size: 0.55, weight: 1.5, density: 1.3 } },
    },
    wing: createFringedWing('#655640', '#968262', '#87745a'),
    tail: { color: '#6f604a', edge: '#968262' },
    crest: { color: '#22242a', length: 0.9, angle: 52, spread: 30, count: 5, position: [0.14, -0.62] },
    marks: [
      ...CREST_FEATHERS,
      head.drawStroke('-0.36,-0.13 0.15,-0.14 0.5,0.04 0.42,0.34 0.05,0.46', [0.1, 0.13, 0.17, 0.14, 0.03], BLACK),
      head.drawStroke('0.92,-0.5 0.98,0.15 0.56,0.72 -0.1,0.92 -0.6,0.86', [0.16, 0.15, 0.13, 0.15, 0.24], BLACK),
    ],
  },
  {
    speciesId: 'poecile-palustris',
    plumage: 'adult',
    plan: tit,
    proportions: { head: 0.97, tailLength: 0.92 },
    bill: { ...STUBBY_BILL, length: 0.36, depth: 0.26 },
    legs: BLUE_GRAY_LEGS,
    upperparts: '#927f65',
    underparts: '#e6dcc9',
    regions: {
      flanks: '#d6c4a6',
      neck: '#cdbda2',
      foreneck: '#e6dcc9',
      head: '#d6c8b0',
      cheek: { color: WHITE, edge: 'soft' },
    },
    wing: createFringedWing('#776650', '#927f65', '#8d7a61'),
    tail: { color: '#75654f', edge: '#927f65' },
    marks: [
      head.fillPolygon('-1.3,0.06! -0.7,0.08 -0.3,0.06 0.4,-0.04 0.95,0.04 1.3,0! 1.2,-1.2! -1.3,-1.2!', '#0f121b'),
      {
        frame: 'head',
        stroke: '-0.6,-0.5 -0.1,-0.66 0.45,-0.54',
        width: 0.13,
        color: '#7f95bd',
        edge: 'soft',
        opacity: 0.75,
      },
      head.fillPolygon('-1.2,0.16! -0.9,0.2 -0.72,0.44 -0.8,0.58 -1.2,0.6!', sharpenEdge(BLACK)),
      { frame: 'bill', ellipse: [0.14, -0.04, 0.15, 0.13], color: '#f0f0ea' },
    ],
  },
  {
    speciesId: 'poecile-montanus',
    plumage: 'adult',
    plan: smallTit,
    setting: 'conifer',
    proportions: { head: 1.05, tailLength: 1.1, tailShape: 'rounded' },
    bill: { ...STUBBY_BILL, length: 0.36, depth: 0.21 },
    legs: { color: '#566070' },
    upperparts: '#8f8e89',
    underparts: '#efede6',
    regions: { flanks: '#e0d8ca', hood: WHITE },
    wing: {
      ...createFringedWing('#54534f', '#94938d', '#85847f'),
      secondaries: { color: '#9c9b95', edge: '#f1f0ea', edgeWidth: 3 },
      tertials: { color: '#54534f', edge: '#e9e8e1', edgeWidth: 3 },
    },
    tail: { color: '#5c5b57', edge: '#a4a39d' },
    marks: [
      head.fillPolygon('-1.3,0.06! -0.7,0.07 -0.3,0.05 0.4,-0.06 1,0.1 1.5,0.2! 1.7,-1.2! -1.3,-1.2!', '#24211f'),
      {
        frame: 'head',
        polygon: '-1.3,0.14! -0.86,0.2 -0.52,0.56 -0.3,0.9 -0.66,1 -1.3,1!',
        color: '#24211f',
        pattern: { kind: 'streaks', color: '#24211f', size: 0.5, density: 2 },
      },
    ],
  },
  {
    speciesId: 'poecile-cinctus',
    plumage: 'adult',
    plan: smallTit,
    setting: 'conifer',
    proportions: { plumpness: 1.08, tailLength: 1.25, tailShape: 'rounded' },
    bill: STUBBY_BILL,
    legs: { color: '#566070' },
    upperparts: '#a3815a',
    underparts: '#efe9dc',
    regions: { flanks: '#d6a468', hood: WHITE, cap: '#6f6054', lores: '#3b322c', eyeStripe: '#463b34' },
    wing: {
      ...createFringedWing('#484745', '#c9c7c0', '#857b6e'),
      secondaries: { color: '#6d6c69', edge: '#e8e7e0', edgeWidth: 2.6 },
    },
    tail: { color: '#56575a', edge: '#a4a39d' },
    marks: [
      {
        frame: 'head',
        polygon: '-1.3,0.14! -0.84,0.2 -0.4,0.6 0,1.1 -0.4,1.36 -1.2,1.3!',
        color: '#2b2724',
        pattern: { kind: 'streaks', color: '#2b2724', size: 0.7, density: 2 },
      },
    ],
  },
];

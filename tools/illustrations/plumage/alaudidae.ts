import { lark } from '../bodyPlans/lark';
import type { Bill, Color, Figure, Mark, WingPlumage } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { head } from './shared/marks';
import { createBoldStreaks } from './shared/paints';
import { createBodyStreaks, createFringedWing, createSupercilium } from './shared/songbirds';

const WHITE = '#f9f6ee';
const BLACK = '#1e1b1b';
const DARK_BROWN = '#3e2f22';
const BASE = {
  plumage: 'adult',
  plan: lark,
  legs: { color: '#cf9f7c' },
  underparts: '#f4eedf',
  tail: { color: '#4a3a2a', edge: '#b39a70', outer: WHITE, outerCount: 2 },
} satisfies Partial<Figure>;
const HEAVY_BILL: Bill = { shape: 'stout', length: 0.68, depth: 0.46, color: '#8a7656', lowerColor: '#e0c488' };
const PALE_EYE_RING = { ring: '#f1e8d2' };
const CHEEK_BORDER = head.drawStroke('0.66,-0.12 0.68,0.34 0.2,0.66 -0.4,0.48 -0.85,0.2', 0.16, '#eadfc4');

function createCrest(polygon: string, color: Color, streakColor: Color): Mark {
  return {
    frame: 'head',
    layer: 'front',
    polygon,
    edge: 'feathered',
    ...createBoldStreaks(color, streakColor, 0.5, 1.6),
  };
}

function createLarkWing(center: Color, edge: Color): WingPlumage {
  return {
    all: { color: center, edge, edgeWidth: 4 },
    primaries: { color: center, edge },
    secondaries: { color: center, edge, edgeWidth: 2.4 },
    lesserCoverts: { color: edge, center, centerWidth: 0.5 },
  };
}

function createLarkRegions(color: Color, streakColor: Color, earColor: Color): Figure['regions'] {
  return {
    mantle: createBoldStreaks(color, streakColor, 1.25, 1.8),
    hindneck: createBoldStreaks(color, streakColor, 0.55, 1),
    crown: createBoldStreaks(color, streakColor, 0.55, 1.6),
    earCoverts: createBoldStreaks(earColor, streakColor, 0.4, 0.6),
  };
}

export const figures: Figure[] = [
  {
    ...BASE,
    speciesId: 'alauda-arvensis',
    bill: createWarblerBill(0.56, 0.29, '#d9c298'),
    eye: PALE_EYE_RING,
    upperparts: '#ab8f63',
    regions: { ...createLarkRegions('#ab8f63', DARK_BROWN, '#ab8c60'), breast: '#e3cc9e', flanks: '#e3d2ae' },
    wing: {
      ...createLarkWing('#4f3d2b', '#c0a575'),
      secondaries: { color: '#5a4733', edge: '#b89c6c', tip: WHITE, tipLength: 0.08 },
    },
    marks: [
      createCrest(
        '-0.62,-0.6! -0.1,-0.88 0.6,-1.04! 0.56,-0.94! 0.82,-0.92! 0.74,-0.8! 0.92,-0.74! 0.8,-0.48! 0.1,-0.56',
        '#ab8f63',
        DARK_BROWN,
      ),
      CHEEK_BORDER,
      createSupercilium('#eee2c4', 0.6, 0.17),
      createBodyStreaks([1.6, 0.5, 2.8, 0.98], DARK_BROWN, 0.75, 1.4),
    ],
  },
  {
    ...BASE,
    speciesId: 'lullula-arborea',
    setting: 'conifer',
    proportions: { tailLength: 0.76, tailShape: 'square', head: 1.04, wingLength: 0.95 },
    bill: createWarblerBill(0.55, 0.21, '#d3b598'),
    upperparts: '#b08f5c',
    regions: {
      ...createLarkRegions('#b08f5c', '#2b2119', '#b06f3c'),
      breast: '#eddfbe',
      eyeStripe: '#58402b',
      moustachial: '#58402b',
    },
    wing: {
      ...createLarkWing('#443424', '#c5a169'),
      primaryCoverts: { color: BLACK, tip: WHITE, tipLength: 0.28 },
      alula: { color: BLACK, tip: WHITE, tipLength: 0.4 },
    },
    tail: { color: '#3c2f24', edge: '#8a7350', tip: WHITE, tipLength: 0.1 },
    marks: [
      CHEEK_BORDER,
      head.drawStroke('-1.02,-0.12 -0.45,-0.37 0.3,-0.33 1.2,0.06', [0.1, 0.22, 0.24, 0.18], '#faf3de'),
      createBodyStreaks([1.5, 0.52, 2.8, 0.98], '#261d17', 0.8, 1.4),
    ],
  },
  {
    ...BASE,
    speciesId: 'galerida-cristata',
    setting: 'shore',
    proportions: { tailLength: 0.88, plumpness: 1.05, wingProjection: 0.1, wingLength: 0.95 },
    bill: { ...createWarblerBill(0.8, 0.29, '#d9c6a6'), curve: 0.07 },
    eye: PALE_EYE_RING,
    upperparts: '#a39075',
    underparts: '#e9dfca',
    regions: { ...createLarkRegions('#a39075', '#685744', '#a08a6c'), breast: '#dbc9a8', malar: '#574635' },
    wing: createLarkWing('#6d5b47', '#b5a285'),
    tail: { color: '#4e4032', edge: '#93805f', outer: '#c8955c', outerCount: 2 },
    marks: [
      createCrest(
        '-0.56,-0.62! -0.02,-1.06 0.66,-1.84! 0.56,-1.4! 0.82,-1.6! 0.56,-1.04 0.62,-0.62! 0.1,-0.6',
        '#9a866b',
        '#4d3f30',
      ),
      createSupercilium('#e9dfc8', 0.6, 0.14),
      createBodyStreaks([1.6, 0.52, 2.8, 0.98], '#54432f', 0.8, 1.5),
    ],
  },
  {
    ...BASE,
    speciesId: 'eremophila-alpestris',
    setting: 'shore',
    bill: { shape: 'thin', length: 0.5, depth: 0.25, color: '#38373c', lowerColor: '#85868c' },
    legs: { color: '#26252a' },
    upperparts: '#b39883',
    underparts: '#f7f4ee',
    regions: { mantle: createBoldStreaks('#a8917b', '#6a5644', 1.2), flanks: '#d8bca6', hindneck: '#bf9c88' },
    wing: { ...createLarkWing('#6c5947', '#c0a891'), lesserCoverts: '#b89580' },
    marks: [
      head.fillPolygon('-1.3,-0.6! -0.4,-0.5 0.4,-0.36 0.68,0.15 0.36,0.8 -0.3,1.16 -1.3,1.2!', '#f4dc58'),
      head.fillPolygon('-1.15,-0.08! -0.36,-0.22 -0.04,0.1 0.14,0.66! -0.24,0.52 -0.56,0.16 -1.1,0.13!', BLACK),
      { frame: 'body', polygon: '1.5,1.1! 1.5,0.8 1.56,0.52! 1.95,0.68 2.25,1.1!', color: BLACK },
      head.drawStroke('-0.76,-0.56 -0.3,-0.6 0.3,-0.54', [0.26, 0.24, 0.12], BLACK),
      { ...head.drawStroke('0,-0.56 0.42,-0.66 0.76,-1.14', [0.16, 0.16, 0.01], BLACK), layer: 'front' },
      { ...head.drawStroke('-0.2,-0.7 0.14,-0.88 0.36,-1.22', [0.15, 0.13, 0.01], BLACK), layer: 'behind' },
    ],
  },
  {
    ...BASE,
    speciesId: 'alauda-leucoptera',
    bill: { ...HEAVY_BILL, length: 0.52, depth: 0.38 },
    eye: PALE_EYE_RING,
    proportions: { wingProjection: 0.28, wingLength: 1.05 },
    upperparts: '#a68e6e',
    underparts: WHITE,
    regions: { ...createLarkRegions('#a68e6e', DARK_BROWN, '#c48e5c'), crown: '#b96c36' },
    wing: {
      ...createLarkWing('#463729', '#c2a67c'),
      lesserCoverts: '#b96c36',
      medianCoverts: '#b0662f',
      primaryCoverts: '#b96c36',
      secondaries: { color: '#ffffff', base: BLACK, baseLength: 0.35 },
    },
    marks: [CHEEK_BORDER, createSupercilium(WHITE, 0.7, 0.22), createBodyStreaks([1.8, 0.5, 2.7, 0.8], '#a9764a', 0.6)],
  },
  {
    ...BASE,
    speciesId: 'calandrella-brachydactyla',
    setting: 'shore',
    proportions: { plumpness: 0.94, wingProjection: 0.06, wingLength: 0.93 },
    bill: { shape: 'conical', length: 0.5, depth: 0.33, color: '#b39a72', lowerColor: '#e6d0a4' },
    eye: PALE_EYE_RING,
    upperparts: '#c4aa80',
    regions: {
      ...createLarkRegions('#c4aa80', '#6a543c', '#bea073'),
      crown: createBoldStreaks('#bf8d58', '#6a4a2e', 0.5),
      breast: '#eee0c2',
      eyeStripe: '#8f7450',
    },
    wing: {
      ...createLarkWing('#6d583f', '#d6bf95'),
      medianCoverts: { color: '#33281e', edge: '#dcc7a0', edgeWidth: 3 },
    },
    marks: [
      CHEEK_BORDER,
      createSupercilium(WHITE, 0.7, 0.22),
      { frame: 'body', ellipse: [1.85, 0.64, 0.11, 0.09], color: DARK_BROWN },
    ],
  },
  {
    ...BASE,
    speciesId: 'alaudala-heinei',
    setting: 'shore',
    proportions: { wingProjection: 0.3, tailLength: 1.08, head: 1.04 },
    bill: { shape: 'conical', length: 0.38, depth: 0.34, color: '#a89a80', lowerColor: '#dbd0b4' },
    eye: PALE_EYE_RING,
    upperparts: '#c2b8a6',
    regions: createLarkRegions('#c2b8a6', '#7d7160', '#b3a187'),
    wing: createLarkWing('#7d7263', '#d6cdbb'),
    marks: [
      CHEEK_BORDER,
      createSupercilium('#eee6d4', 0.4, 0.15),
      createBodyStreaks([1.6, 0.5, 2.8, 0.98], '#6a5e50', 0.55, 0.7),
      createBodyStreaks([2.9, 0.6, 4.3, 0.78], '#8a7a64', 0.9, 0.7),
    ],
  },
  {
    ...BASE,
    speciesId: 'melanocorypha-calandra',
    proportions: { head: 1.1, plumpness: 1.08, tailLength: 0.85, wingProjection: 0.25 },
    bill: HEAVY_BILL,
    eye: PALE_EYE_RING,
    upperparts: '#a08c6c',
    regions: { ...createLarkRegions('#a08c6c', DARK_BROWN, '#9b825e'), breast: '#ebdfc4' },
    wing: {
      ...createLarkWing('#4d3f30', '#bba57f'),
      secondaries: { color: '#342b24', edge: '#8a7758', tip: '#ffffff', tipLength: 0.2 },
    },
    marks: [
      CHEEK_BORDER,
      createSupercilium('#f1e8d2', 0.6, 0.2),
      { frame: 'body', ellipse: [1.85, 0.72, 0.22, 0.2], color: BLACK },
      createBodyStreaks([2.25, 0.6, 2.8, 0.98], '#6a5640', 0.55),
    ],
  },
  {
    ...BASE,
    speciesId: 'melanocorypha-bimaculata',
    setting: 'shore',
    proportions: { head: 1.08, plumpness: 1.05, tailLength: 0.76, tailShape: 'square', wingProjection: 0.25 },
    bill: { ...HEAVY_BILL, length: 0.75, depth: 0.42 },
    upperparts: '#b39a76',
    regions: {
      ...createLarkRegions('#b39a76', '#4c3b2a', '#b07f4e'),
      breast: '#e9d7b6',
      eyeStripe: DARK_BROWN,
      moustachial: '#5d4831',
    },
    wing: createLarkWing('#584632', '#c8af86'),
    tail: { color: '#41342a', edge: '#9c8560', tip: WHITE, tipLength: 0.12 },
    marks: [
      CHEEK_BORDER,
      createSupercilium('#ffffff', 0.8, 0.25),
      { frame: 'body', ellipse: [1.85, 0.76, 0.14, 0.23], color: BLACK },
    ],
  },
  {
    ...BASE,
    speciesId: 'melanocorypha-yeltoniensis',
    plumage: 'male',
    proportions: { head: 1.06, plumpness: 1.1, wingProjection: 0.25 },
    bill: { ...HEAVY_BILL, length: 0.6, color: '#d9d0a8', lowerColor: '#e6dfbc' },
    legs: { color: '#35343a' },
    upperparts: '#1f1d20',
    underparts: '#1d1b1e',
    regions: {
      mantle: { pattern: { kind: 'scales', color: '#d9cdb4', density: 0.8 } },
      crown: { pattern: { kind: 'scales', color: '#b9ae98', size: 0.5, density: 0.5 } },
    },
    wing: createFringedWing('#1d1b1e', '#77705f', '#232124', 1.3),
    tail: { color: '#1d1b1e', edge: '#555047' },
  },
];

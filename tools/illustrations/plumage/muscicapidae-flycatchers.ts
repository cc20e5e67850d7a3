import { chat } from '../bodyPlans/chat';
import { flycatcher } from '../bodyPlans/flycatcher';
import type { Color, FeatherStyle, Figure, WingPlumage } from '../core/types';
import { createThinBill } from './shared/bills';
import { body, head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createBreastStreaks, createBroadSupercilium, createPlainWing, createPrimaryPatch } from './shared/songbirds';

const flycatcherBase = {
  plan: flycatcher,
  bill: createThinBill(0.42, 0.21),
  legs: { color: '#2a2624' },
} satisfies Partial<Figure>;

const createPiedWing = (color: Color, tipLength: number): WingPlumage => ({
  all: color,
  greaterCoverts: { color, tip: WARM_WHITE, tipLength, outer: color, outerCount: 3 },
  tertials:
    tipLength > 0.5 ? { color: WARM_WHITE, tip: color, tipLength: 0.1 } : { color, edge: WARM_WHITE, edgeWidth: 3.4 },
});
const piedCap = head.fillPolygon('-1.3,0.1! -0.8,0.14 -0.2,0.36 0.4,0.42 0.75,0.1 0.6,-0.5 -1.2,-0.6!', SOFT_BLACK);
const whiteBasedTail: FeatherStyle = {
  color: '#25221f',
  outer: { color: '#25221f', base: WARM_WHITE, baseLength: 0.68 },
  outerCount: 3,
};

const maleRedBreastedFlycatcher: Figure = {
  ...flycatcherBase,
  speciesId: 'ficedula-parva',
  plumage: 'male',
  plan: chat,
  proportions: { head: 1.06, neck: 0.84, tailLift: 6, legLength: 0.76, legThickness: 0.85, wingProjection: 0.26 },
  bill: createThinBill(0.4, 0.19, '#3c3129', '#bf9f78'),
  eye: { ring: WARM_WHITE, ringWidth: 0.24, size: 1.05 },
  upperparts: '#85745c',
  underparts: '#f4f0e6',
  regions: {
    uppertailCoverts: { color: '#4a4038', edge: 'soft' },
    flanks: '#e6d8bc',
    hood: { color: '#8d9198', edge: 'soft' },
    crown: { color: '#827d76', edge: 'soft' },
  },
  wing: createPlainWing('#5d4f3f', '#917e60', '#7f6e57'),
  tail: whiteBasedTail,
  marks: [body.fillPolygon('-0.1,1.1! 0,0.8 0.7,0.72 1.5,0.64 2.05,0.72 2.25,1.1!', '#ea8034')],
};

export const figures: Figure[] = [
  {
    ...flycatcherBase,
    speciesId: 'ficedula-hypoleuca',
    plumage: 'male',
    upperparts: '#222123',
    underparts: WARM_WHITE,
    wing: { ...createPiedWing('#242224', 0.62), primaries: '#37302c' },
    tail: { color: '#222123', outer: WARM_WHITE },
    marks: [
      body.fillPolygon('0.6,0.1! 0.8,0.5 1.5,0.4 2.5,0.5! 2.4,0.1!', '#222123'),
      { ...piedCap, color: '#222123' },
      head.fillEllipse([-0.9, -0.28, 0.13, 0.12], WARM_WHITE),
    ],
  },
  {
    ...flycatcherBase,
    speciesId: 'ficedula-hypoleuca',
    plumage: 'female',
    upperparts: '#83735e',
    underparts: '#f3efe5',
    regions: {
      breast: '#ded4c0',
      earCoverts: { color: '#8c7b64', edge: 'soft' },
      malar: { color: '#aa9c84', opacity: 0.7 },
    },
    wing: { ...createPiedWing('#483d33', 0.26), lesserCoverts: '#7a6a56', medianCoverts: '#6a5b4a' },
    tail: { color: '#483d33', outer: WARM_WHITE },
  },
  {
    ...flycatcherBase,
    speciesId: 'ficedula-albicollis',
    plumage: 'male',
    upperparts: SOFT_BLACK,
    underparts: WARM_WHITE,
    regions: { rump: '#dcdcda', uppertailCoverts: SOFT_BLACK },
    wing: createPiedWing(SOFT_BLACK, 0.72),
    tail: SOFT_BLACK,
    marks: [
      body.fillPolygon('1.15,-0.1! 1.1,0.4 1.1,0.8! 2,0.8! 1.95,0.4 1.9,-0.1!', WARM_WHITE),
      piedCap,
      head.fillEllipse([-0.82, -0.42, 0.3, 0.22, 40], WARM_WHITE),
      createPrimaryPatch(WARM_WHITE, 0.14),
    ],
  },
  maleRedBreastedFlycatcher,
  {
    ...maleRedBreastedFlycatcher,
    plumage: 'female',
    regions: { flanks: '#e6d8bc', breast: '#eadcc0', earCoverts: { color: '#94836a', edge: 'soft' } },
    marks: [],
  },
  {
    ...maleRedBreastedFlycatcher,
    speciesId: 'ficedula-albicilla',
    bill: createThinBill(0.4, 0.2),
    upperparts: '#776b5c',
    regions: {
      uppertailCoverts: SOFT_BLACK,
      flanks: '#d8d2c6',
      breast: '#b2b3b4',
      foreneck: '#a6a8ac',
      earCoverts: { color: '#7d7162', edge: 'soft' },
      throat: '#ea8034',
    },
    marks: [],
  },
  {
    ...flycatcherBase,
    speciesId: 'ficedula-narcissina',
    plumage: 'male',
    upperparts: SOFT_BLACK,
    underparts: '#f7cf2a',
    regions: {
      rump: '#f7cf2a',
      uppertailCoverts: SOFT_BLACK,
      vent: WARM_WHITE,
      foreneck: '#f8a81e',
      throat: { color: '#f58a1a', edge: 'soft' },
    },
    wing: { ...createPiedWing(SOFT_BLACK, 0.9), tertials: SOFT_BLACK },
    tail: SOFT_BLACK,
    marks: [piedCap, createBroadSupercilium('#f9c623', 0.2)],
  },
  {
    ...flycatcherBase,
    speciesId: 'muscicapa-striata',
    plumage: 'adult',
    proportions: { wingLength: 1.06, wingProjection: 0.34, plumpness: 0.92, tailLength: 1.06 },
    bill: createThinBill(0.54, 0.22),
    upperparts: '#867c6d',
    underparts: '#f1eee6',
    regions: {
      flanks: '#ddd6c8',
      breast: '#e0dacd',
      earCoverts: { color: '#8e8373', edge: 'soft' },
      crown: { ...createFaintStreaks('#a09786', '#40382e', 0.5, 1.3), edge: 'soft' },
      malar: { color: '#988e7d', opacity: 0.7 },
    },
    wing: {
      all: { color: '#584f44', edge: '#a79d8a' },
      coverts: '#7d7364',
      greaterCoverts: { color: '#584f44', edge: '#cfc7b5', edgeWidth: 2.2 },
      tertials: { color: '#584f44', edge: '#d9d2c2', edgeWidth: 2.6 },
    },
    tail: { color: '#5a5146', edge: '#857b6b' },
    marks: createBreastStreaks('#8e8474', 4.5),
  },
  {
    ...flycatcherBase,
    speciesId: 'muscicapa-dauurica',
    plumage: 'adult',
    proportions: { head: 1.06, tailLength: 0.88 },
    bill: createThinBill(0.48, 0.24, '#2c2622', '#dcb574'),
    eye: { ring: WARM_WHITE, size: 1.12 },
    upperparts: '#8b8377',
    underparts: '#f3f1ea',
    regions: {
      breast: '#d3cec3',
      lores: { color: '#e8e4da', edge: 'soft' },
      submoustachial: '#f3f1ea',
      malar: '#aaa396',
    },
    wing: createPlainWing('#5b5349', '#b5ad9d', '#7f776b'),
    tail: '#5f574c',
  },
];

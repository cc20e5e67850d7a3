import { shrike } from '../bodyPlans/shrike';
import type { Bill, Color, Feathers, Figure, Mark, WingPlumage } from '../core/types';
import { head } from './shared/marks';
import { softenEdge } from './shared/paints';
import { createFringedWing, createPrimaryPatch, createSupercilium } from './shared/songbirds';

const BLACK = '#18191e';
const WHITE = '#faf9f5';
const BILL: Bill = { shape: 'shrike', length: 0.56, depth: 0.37, color: '#25252a' };
const PALE_BILL: Bill = { ...BILL, color: '#4a403c', base: '#c9aaa0' };
const BASE = { plan: shrike, bill: BILL, legs: { color: '#2d2c30' } };
const SHORT_TAIL = { tailLength: 0.84, head: 1.03 };
const PIED_TAIL: Feathers = { color: BLACK, edge: '#34363f', outer: WHITE, outerCount: 2 };
const PIED_WING: WingPlumage = {
  all: { color: BLACK, edge: '#363943', edgeWidth: 1 },
  tertials: { color: BLACK, tip: WHITE, tipLength: 0.1 },
};
const PRIMARY_PATCH: Mark = { frame: 'wing', polygon: '0.42,0.22! 0.54,0.16! 0.58,0.46! 0.44,0.5!', color: WHITE };
const WHITE_SCAPULARS: Mark = {
  frame: 'wing',
  layer: 'front',
  polygon: '0.05,-0.1! 0.2,-0.32 0.4,-0.38 0.55,-0.3! 0.36,-0.17 0.2,-0.12',
  color: WHITE,
  edge: 'feathered',
};
const PALE_CHEEK = head.fillPolygon('-1.2,0.1! 0.5,0.1 0.7,0.5 0.2,1.1 -1.2,1!', softenEdge(WHITE));
const BLACK_FOREHEAD = head.fillPolygon('-1.3,0! -0.3,-0.1! -0.2,-0.4 -0.34,-0.9! -1.3,-0.9!', BLACK);

function createMask(color: Color): Mark {
  return head.fillPolygon('-1.2,-0.14! -0.45,-0.3 0.2,-0.24 0.62,0.06 0.4,0.28 -0.35,0.1 -1.15,0.12!', color);
}

function createBarring(color: Color, opacity: number): Mark {
  return {
    frame: 'body',
    box: [1.6, 0.52, 4.6, 0.94],
    pattern: { kind: 'scales', color, size: 0.85, weight: 0.8, opacity },
  };
}

export const figures: Figure[] = [
  {
    ...BASE,
    speciesId: 'lanius-excubitor',
    plumage: 'adult',
    proportions: { tailShape: 'graduated', tailLength: 1.05 },
    upperparts: '#aab1b8',
    underparts: '#f4f3f0',
    wing: { ...PIED_WING, lesserCoverts: '#9aa2aa' },
    tail: PIED_TAIL,
    marks: [
      PALE_CHEEK,
      createSupercilium(WHITE, 0.3, 0.14),
      createMask(BLACK),
      PRIMARY_PATCH,
      { ...WHITE_SCAPULARS, polygon: '0.1,-0.17! 0.24,-0.3 0.42,-0.36 0.55,-0.33! 0.38,-0.25 0.22,-0.2' },
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-borealis',
    plumage: 'adult',
    bill: { ...PALE_BILL, length: 0.64 },
    setting: 'conifer',
    proportions: { tailShape: 'graduated' },
    upperparts: '#aaa79f',
    underparts: '#e9e4d9',
    regions: { uppertailCoverts: WHITE },
    wing: PIED_WING,
    tail: { color: BLACK, outer: WHITE },
    marks: [
      PALE_CHEEK,
      createSupercilium(WHITE, 0.5, 0.17),
      head.fillPolygon('-1.1,-0.02! -0.4,-0.18 0.2,-0.18 0.6,0.08 0.36,0.24 -0.35,0.04', '#2f2a29'),
      createBarring('#7d7468', 0.7),
      { frame: 'wing', ellipse: [0.47, 0.34, 0.03, 0.1], color: WHITE },
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-minor',
    plumage: 'adult',
    bill: { ...BILL, length: 0.48, depth: 0.42 },
    proportions: { tailLength: 0.8, wingLength: 1.14, wingProjection: 0.33 },
    upperparts: '#98a1ab',
    underparts: '#f5efea',
    regions: { breast: '#eed3cb', flanks: '#ebcfc6' },
    wing: PIED_WING,
    tail: PIED_TAIL,
    marks: [
      PALE_CHEEK,
      createMask(BLACK),
      BLACK_FOREHEAD,
      { ...PRIMARY_PATCH, polygon: '0.38,0.18! 0.53,0.12! 0.57,0.46! 0.4,0.5!' },
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-collurio',
    plumage: 'male',
    proportions: SHORT_TAIL,
    upperparts: '#a2aebb',
    underparts: '#f6ebe4',
    regions: { mantle: '#a65a2e', breast: '#f0d3c8', flanks: '#eac4b6', vent: WHITE },
    wing: createFringedWing('#43332a', '#b06a38', '#a65a2e', 3.2),
    tail: { color: BLACK, outer: { color: WHITE, tip: BLACK, tipLength: 0.3 }, outerCount: 2 },
    marks: [PALE_CHEEK, createMask(BLACK)],
  },
  {
    ...BASE,
    speciesId: 'lanius-collurio',
    plumage: 'female',
    bill: PALE_BILL,
    proportions: SHORT_TAIL,
    upperparts: '#95816f',
    underparts: '#f1e9d9',
    regions: { mantle: '#9a6842', crown: '#94704f' },
    wing: createFringedWing('#4f3d2f', '#b0804f', '#9a6842', 3),
    tail: { color: '#72503a', outer: '#e5dccb' },
    marks: [
      PALE_CHEEK,
      createSupercilium('#efe5d0', 0.5, 0.16),
      head.fillPolygon('-0.5,-0.14! 0.15,-0.2 0.58,0.06 0.34,0.27 -0.3,0.1', '#6f472e'),
      createBarring('#6c5a48', 0.8),
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-senator',
    plumage: 'adult',
    proportions: SHORT_TAIL,
    upperparts: '#222127',
    underparts: '#f8f3e8',
    regions: { rump: '#8e9094', uppertailCoverts: WHITE, flanks: '#f0e1c6' },
    wing: PIED_WING,
    tail: PIED_TAIL,
    marks: [
      PALE_CHEEK,
      head.fillPolygon('-0.5,-1! -0.3,-0.2 0.5,0.1 0.95,0.62 1.6,0.66! 1.6,-1!', '#b14e24'),
      createMask(BLACK),
      head.drawStroke('0.2,0 0.66,0.4 0.9,0.95', [0.34, 0.3, 0.2], BLACK),
      BLACK_FOREHEAD,
      { frame: 'head', ellipse: [-0.98, -0.1, 0.17, 0.12], color: WHITE },
      WHITE_SCAPULARS,
      PRIMARY_PATCH,
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-nubicus',
    plumage: 'adult',
    bill: { ...BILL, depth: 0.3 },
    proportions: { plumpness: 0.9, head: 0.95, tailWidth: 0.8, tailLength: 1.05 },
    upperparts: BLACK,
    underparts: WHITE,
    regions: { flanks: '#e59d56', breast: '#f3d3a6' },
    wing: PIED_WING,
    tail: PIED_TAIL,
    marks: [
      PALE_CHEEK,
      head.fillPolygon('-1.3,0! -0.4,-0.2 0.25,-0.3! -0.3,-0.5 -0.5,-0.9! -1.3,-0.9!', WHITE),
      head.drawStroke('-0.8,-0.06 -0.3,-0.1 0.4,0 0.9,0.2', [0.06, 0.26, 0.36, 0.4], BLACK),
      WHITE_SCAPULARS,
      PRIMARY_PATCH,
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-isabellinus',
    plumage: 'adult',
    bill: PALE_BILL,
    proportions: { tailLength: 0.88 },
    upperparts: '#bfa98a',
    underparts: '#efdcbf',
    regions: { rump: '#cc8548', flanks: '#e9c79c' },
    wing: createFringedWing('#65543f', '#d6c09c', '#b9a283', 2.6),
    tail: { color: '#be6f38', edge: '#d69359' },
    marks: [
      createSupercilium('#e9d6b6', 0.4, 0.14),
      head.fillPolygon('-0.9,-0.04! -0.42,-0.26 0.2,-0.2 0.6,0.06 0.38,0.25 -0.35,0.08', '#2a2422'),
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-phoenicuroides',
    plumage: 'adult',
    proportions: { tailLength: 0.88 },
    upperparts: '#9c8569',
    underparts: '#f8f3ea',
    regions: { rump: '#b9652f', crown: '#b9713e', flanks: '#f0dcc8' },
    wing: createFringedWing('#40352c', '#bda580', '#98816a', 2.4),
    tail: { color: '#ab5527', edge: '#c87b44' },
    marks: [PALE_CHEEK, createSupercilium(WHITE, 0.6, 0.24), createMask(BLACK), createPrimaryPatch(WHITE, 0.09)],
  },
  {
    ...BASE,
    speciesId: 'lanius-cristatus',
    plumage: 'adult',
    bill: { ...BILL, depth: 0.43, length: 0.6 },
    proportions: { head: 1.07, tailShape: 'graduated', tailWidth: 0.8, wingProjection: 0.17 },
    upperparts: '#90653f',
    underparts: '#eed5a6',
    regions: { crown: '#a2653a', rump: '#a66c3c', flanks: '#e2b878' },
    wing: createFringedWing('#4b3a2c', '#b58d5c', '#8b623e', 2.4),
    tail: { color: '#8f5f38', edge: '#ab7a4c' },
    marks: [
      PALE_CHEEK,
      createSupercilium(WHITE, 0.65, 0.28),
      head.fillPolygon('-1.3,-0.1! -0.75,-0.25 -0.74,-0.6! -1.3,-0.6!', softenEdge(WHITE)),
      createMask(BLACK),
    ],
  },
  {
    ...BASE,
    speciesId: 'lanius-schach',
    plumage: 'adult',
    proportions: { tailLength: 1.36, tailShape: 'graduated', tailWidth: 0.85, wingProjection: 0.17 },
    upperparts: '#a1a8af',
    underparts: '#f7f1e8',
    regions: { rump: '#d58e4c', flanks: '#e2a565', vent: '#e2a565' },
    wing: { ...PIED_WING, tertials: { color: BLACK, edge: '#d3b58c' } },
    tail: { color: BLACK, outer: '#c5a279' },
    marks: [
      { frame: 'body', box: [3, -1, 5, 0.42], color: '#d0935a', edge: 'diffuse' },
      PALE_CHEEK,
      createMask(BLACK),
      head.fillPolygon('-1.3,0! -0.5,-0.1! -0.66,-0.7! -1.3,-0.7!', BLACK),
      { frame: 'wing', ellipse: [0.5, 0.33, 0.03, 0.1], color: WHITE },
    ],
  },
];

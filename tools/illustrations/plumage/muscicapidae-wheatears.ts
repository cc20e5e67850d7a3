import { wheatear } from '../bodyPlans/wheatear';
import type { FeatherStyle, Figure } from '../core/types';
import { createThinBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createBroadSupercilium, createFacePatch, createPlainWing } from './shared/songbirds';

/** The central feathers and the terminal band of `bandLength` form the black T. */
const createWheatearTail = (bandLength: number): FeatherStyle => ({
  color: SOFT_BLACK,
  base: WARM_WHITE,
  baseLength: 0.4,
  outer: { color: WARM_WHITE, tip: SOFT_BLACK, tipLength: bandLength },
  outerCount: 5,
});
const wheatearBase = {
  plan: wheatear,
  bill: createThinBill(0.66, 0.21),
  legs: { color: '#232122' },
  wing: { all: '#252325' },
  tail: createWheatearTail(0.3),
} satisfies Partial<Figure>;
const slimProportions = { legLength: 0.88, plumpness: 0.9, tailLength: 1.12 };
const whiteRump = body.fillPolygon('4.5,-0.2! 4.6,0.4 4.9,1.1! 7,1.1! 7,-0.2!', WARM_WHITE);
const blackMask = head.fillPolygon(
  '-1.2,-0.08! -0.4,-0.27 0.3,-0.16 0.66,0.16 0.36,0.42 -0.3,0.16 -1.15,0.12!',
  SOFT_BLACK,
);
const throatToWingPatch = body.fillPolygon('0.9,0.45! 1.7,0.42 2.6,0.36! 2.6,0.6! 1.8,0.64 1.3,0.9!', SOFT_BLACK);

export const figures: Figure[] = [
  {
    ...wheatearBase,
    speciesId: 'oenanthe-oenanthe',
    plumage: 'male',
    upperparts: '#98a1ab',
    underparts: '#f6f0e2',
    regions: {
      breast: '#f0d7ac',
      foreneck: '#f0d2a2',
      throat: { color: '#f2dab0', edge: 'soft' },
      submoustachial: WARM_WHITE,
    },
    marks: [whiteRump, createBroadSupercilium(WARM_WHITE, 0.2), blackMask],
  },
  {
    ...wheatearBase,
    speciesId: 'oenanthe-oenanthe',
    plumage: 'female',
    upperparts: '#9a8c78',
    underparts: '#f1e6d0',
    regions: {
      breast: '#e8cba0',
      foreneck: '#ead2ac',
      earCoverts: { color: '#84694b', edge: 'soft' },
      supercilium: '#f3e9d4',
      lores: '#54453a',
    },
    wing: createPlainWing('#40362e', '#97815f'),
    marks: [whiteRump],
  },
  {
    ...wheatearBase,
    speciesId: 'oenanthe-isabellina',
    plumage: 'adult',
    setting: 'shore',
    proportions: { legLength: 1.1, tailLength: 0.92, wingProjection: 0.24 },
    bill: createThinBill(0.74, 0.24),
    upperparts: '#bda887',
    underparts: '#f2e9d6',
    regions: {
      breast: '#e8d5b2',
      earCoverts: { color: '#c8ab80', edge: 'soft' },
      supercilium: '#f7f0e0',
      lores: '#3a312a',
    },
    wing: { ...createPlainWing('#7d6b54', '#d3bf9c', '#b29c7a'), alula: SOFT_BLACK },
    tail: createWheatearTail(0.44),
    marks: [whiteRump],
  },
  {
    ...wheatearBase,
    speciesId: 'oenanthe-deserti',
    plumage: 'male',
    setting: 'shore',
    proportions: { legLength: 0.95, tailLength: 1.08 },
    upperparts: '#d2b484',
    underparts: '#f5eddc',
    regions: { breast: '#ecd6ae', supercilium: WARM_WHITE },
    wing: { all: '#252325', tertials: { color: '#252325', edge: '#e0d0b0', edgeWidth: 3 } },
    tail: SOFT_BLACK,
    marks: [whiteRump, throatToWingPatch, createFacePatch(SOFT_BLACK)],
  },
  {
    ...wheatearBase,
    speciesId: 'oenanthe-hispanica',
    plumage: 'male',
    proportions: slimProportions,
    upperparts: '#dfad68',
    underparts: '#f6ecd8',
    regions: {
      breast: '#ecc68c',
      throat: { color: WARM_WHITE, edge: 'soft' },
      supercilium: { color: '#f7ecd4', edge: 'soft' },
    },
    tail: createWheatearTail(0.16),
    marks: [whiteRump, blackMask],
  },
  {
    ...wheatearBase,
    speciesId: 'oenanthe-melanoleuca',
    plumage: 'male',
    proportions: slimProportions,
    upperparts: '#efe6d4',
    underparts: WARM_WHITE,
    regions: { breast: '#f3e6cc', crown: { color: '#dcd7cd', edge: 'soft' } },
    tail: createWheatearTail(0.16),
    marks: [whiteRump, createFacePatch(SOFT_BLACK), head.fillEllipse([-0.96, -0.2, 0.2, 0.16], SOFT_BLACK)],
  },
  {
    ...wheatearBase,
    speciesId: 'oenanthe-pleschanka',
    plumage: 'male',
    proportions: slimProportions,
    upperparts: '#e9e7e2',
    underparts: WARM_WHITE,
    regions: {
      mantle: { color: SOFT_BLACK, edge: 'feathered' },
      breast: '#f1e7d2',
      crown: { color: '#d8d6d2', edge: 'soft' },
    },
    tail: createWheatearTail(0.18),
    marks: [
      whiteRump,
      { ...throatToWingPatch, polygon: '0.9,0.5 1.6,0.3 2.6,0.2 2.6,0.6 2.1,0.7 1.95,1.1! 1,1.1!' },
      createFacePatch(SOFT_BLACK),
    ],
  },
];

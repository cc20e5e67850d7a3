import { sparrow } from '../bodyPlans/sparrow';
import type { Color, Figure, WingPlumage } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createBarredWing, createMantleStreaks } from './shared/songbirds';

const sparrowWing: WingPlumage = {
  ...createBarredWing('#33271e', '#b07a40', '#c99c62', '#8a4824'),
  medianCoverts: { color: '#33271e', tip: WARM_WHITE, tipLength: 0.42 },
};
const sparrowBase = {
  plan: sparrow,
  legs: { color: '#b8917a' },
  wing: sparrowWing,
  tail: { color: '#574838', edge: '#917a58' },
} satisfies Partial<Figure>;
const mantleStreaks = createMantleStreaks('#271e17', 9, '#d6b57e');
const createCheek = (color: Color) =>
  head.fillPolygon('-0.9,0.16! -0.3,0.08 0.35,0.06 0.8,0.4 0.6,0.9 -0.2,1.05 -0.6,0.6', color);

export const figures: Figure[] = [
  {
    ...sparrowBase,
    speciesId: 'passer-domesticus',
    plumage: 'male',
    bill: createConicalBill(0.5, 0.46, '#2a2727'),
    upperparts: '#96602f',
    underparts: '#c6c4be',
    regions: { rump: '#8d8a82', flanks: '#b3afa6', cap: '#7d3f20' },
    marks: [
      ...mantleStreaks,
      createCheek('#d6d5d1'),
      head.fillPolygon('-1.3,-0.14! -0.85,-0.22 -0.3,-0.4 0.4,-0.46 1.1,-0.3! 1.1,-1.3! -1.3,-1.3!', '#82858a'),
      head.fillPolygon('-1.2,-0.14! -0.4,-0.28 -0.14,-0.1 -0.4,0.05 -1.1,0.2!', SOFT_BLACK),
      body.fillPolygon('-0.1,1.1! 0,0.76 0.6,0.8 1.2,0.82 1.7,0.68 2.25,0.72 2.5,1.1!', '#211f20'),
      { frame: 'body', box: [2.1, 0.7, 2.6, 1], pattern: { kind: 'spots', color: '#211f20', size: 0.8 } },
      head.fillEllipse([-0.14, -0.26, 0.07, 0.04], WARM_WHITE),
    ],
  },
  {
    ...sparrowBase,
    speciesId: 'passer-domesticus',
    plumage: 'female',
    bill: createConicalBill(0.5, 0.45, '#9a8668', '#d4bc84'),
    upperparts: '#9a8564',
    underparts: '#cfc6b4',
    regions: {
      flanks: '#bcae96',
      breast: '#c0b5a0',
      earCoverts: { color: '#ab9d86', edge: 'soft' },
      crown: '#88755a',
      eyeStripe: '#75634c',
    },
    wing: createBarredWing('#40342a', '#b0925f', '#e0d2b4', '#917a58'),
    marks: [
      ...createMantleStreaks('#382d23', 8, '#dcc596'),
      head.drawStroke('-0.4,-0.32 0.2,-0.3 0.85,-0.05', 0.18, '#dfcca2'),
    ],
  },
  {
    ...sparrowBase,
    speciesId: 'passer-montanus',
    plumage: 'adult',
    proportions: { plumpness: 0.94, tailLength: 0.94 },
    bill: createConicalBill(0.45, 0.4, '#252324'),
    upperparts: '#a2733f',
    underparts: '#d9d3c6',
    regions: { rump: '#a18a62', flanks: '#c4b08e', cap: '#81452c' },
    wing: {
      ...sparrowWing,
      greaterCoverts: { color: '#33271e', edge: '#b07a40', edgeWidth: 3.2, tip: '#f2ead8', tipLength: 0.1 },
    },
    marks: [
      ...mantleStreaks,
      createCheek(WARM_WHITE),
      head.drawStroke('0.2,0.8 0.8,0.52 1.3,0.16', [0.3, 0.3, 0.2], WARM_WHITE),
      head.fillEllipse([0.1, 0.42, 0.24, 0.2, -20], SOFT_BLACK),
      head.fillPolygon('-1.2,-0.12! -0.4,-0.24 -0.1,-0.04 -0.4,0.07 -1.1,0.2!', SOFT_BLACK),
      head.fillPolygon('-1.3,0.14! -0.82,0.2 -0.58,0.58 -0.46,1.02 -0.75,1.14 -1.3,1!', SOFT_BLACK),
    ],
  },
  {
    ...sparrowBase,
    speciesId: 'passer-hispaniolensis',
    plumage: 'male',
    bill: createConicalBill(0.55, 0.5, '#252324'),
    upperparts: '#5d4a38',
    underparts: '#f0ede5',
    regions: { rump: '#7d766b', cap: '#86401f', lores: SOFT_BLACK },
    marks: [
      ...createMantleStreaks(SOFT_BLACK, 11, '#eee0c0'),
      createCheek(WARM_WHITE),
      body.fillPolygon('-0.1,1.1! 0,0.76 0.6,0.8 1.2,0.8 1.7,0.56 2.4,0.56 2.65,1.1!', SOFT_BLACK),
      {
        frame: 'body',
        box: [2.4, 0.55, 4.7, 0.92],
        pattern: { kind: 'drops', color: SOFT_BLACK, size: 1.25, density: 1.5 },
      },
      head.drawStroke('-0.9,-0.2 -0.4,-0.33 0,-0.26', 0.07, WARM_WHITE),
    ],
  },
];

import { groundBunting } from '../bodyPlans/groundBunting';
import type { Figure } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';
import { createBarredWing, createEarCovertBorder, createFlankStreaks, createMantleStreaks } from './shared/songbirds';

const summerSnowBunting: Figure = {
  speciesId: 'plectrophenax-nivalis',
  plumage: 'summer',
  plan: groundBunting,
  bill: createConicalBill(0.42, 0.37, '#222124'),
  legs: { color: '#222124' },
  upperparts: WARM_WHITE,
  underparts: WARM_WHITE,
  wing: {
    all: SOFT_BLACK,
    coverts: WARM_WHITE,
    secondaries: WARM_WHITE,
    primaryCoverts: { color: WARM_WHITE, tip: SOFT_BLACK, tipLength: 0.2 },
    primaries: { color: SOFT_BLACK, base: WARM_WHITE, baseLength: 0.38 },
  },
  tail: { color: SOFT_BLACK, outer: WARM_WHITE, outerCount: 3 },
  marks: [body.fillPolygon('2.1,-0.1! 2.15,0.2 2.5,0.42! 4.8,0.42! 4.9,-0.1!', SOFT_BLACK)],
};
const maleLongspur: Figure = {
  speciesId: 'calcarius-lapponicus',
  plumage: 'male',
  plan: groundBunting,
  setting: 'grass',
  proportions: { wingLength: 0.97 },
  bill: { ...createConicalBill(0.46, 0.4, '#ecc63e'), tip: SOFT_BLACK, tipLength: 0.2 },
  legs: { color: '#2e2826' },
  upperparts: '#a58a5e',
  underparts: WARM_WHITE,
  wing: createBarredWing('#30271f', '#b08350', '#ece0c6'),
  tail: { color: '#332b25', edge: '#a58a5e', outer: WARM_WHITE },
  marks: [
    ...createMantleStreaks('#231d18', 9, '#ead9b4'),
    ...createFlankStreaks(SOFT_BLACK, 8).slice(0, 9),
    body.fillPolygon('0.8,-0.1! 0.9,0.4! 2,0.42! 2.15,-0.1!', '#ac4a20'),
    body.fillPolygon('-1,-1! 0.9,-1! 0.95,0.3 1.4,0.5 2.3,0.56 2.55,0.76 2.5,1.1! -1,2!', SOFT_BLACK),
    head.drawStroke('-0.28,-0.26 0.3,-0.24 0.62,0.15 0.52,0.7 0.75,1.3', [0.08, 0.2, 0.2, 0.22, 0.26, 0.2], '#f7f1de'),
  ],
};

export const figures: Figure[] = [
  summerSnowBunting,
  {
    ...summerSnowBunting,
    plumage: 'winter',
    setting: 'shore',
    bill: { ...createConicalBill(0.42, 0.37, '#e8b43e'), tip: '#4a3a28', tipLength: 0.18 },
    upperparts: '#e8d8bc',
    regions: {
      mantle: '#c4a878',
      rump: '#d8b078',
      face: '#f5ecda',
      earCoverts: { color: '#cc965a', edge: 'soft' },
      crown: { color: '#b88048', edge: 'soft' },
    },
    wing: {
      ...summerSnowBunting.wing,
      tertials: { color: SOFT_BLACK, edge: '#bf8446', edgeWidth: 5 },
      primaries: { color: SOFT_BLACK, edge: '#d6d0c4', edgeWidth: 1.2 },
    },
    marks: [
      ...createMantleStreaks('#33291f', 8),
      body.fillPolygon('1.8,0.5 2.3,0.5 2.4,0.75 2.2,0.92 1.95,0.75', softenEdge('#d6a062')),
    ],
  },
  maleLongspur,
  {
    ...maleLongspur,
    plumage: 'winter',
    bill: { ...maleLongspur.bill, color: '#d6ac7c', lowerColor: '#dcb888' },
    underparts: '#f2ece0',
    regions: {
      nape: '#ad6c3c',
      face: '#d2a468',
      earCoverts: '#bf8a50',
      crown: createFaintStreaks('#6a5236', SOFT_BLACK),
      crownStripe: '#d6bc8c',
      supercilium: '#e2c490',
      submoustachial: '#f2e8d2',
      malar: '#2c2520',
    },
    wing: {
      ...maleLongspur.wing,
      greaterCoverts: { color: '#a85428', edge: '#b86a34', tip: WARM_WHITE, tipLength: 0.1 },
    },
    marks: [
      ...createMantleStreaks('#231d18', 9, '#ead9b4'),
      ...createFlankStreaks('#3d3026'),
      createEarCovertBorder('#30261e', 0.1),
      {
        frame: 'body',
        box: [1.75, 0.6, 2.4, 1],
        pattern: { kind: 'mottling', color: '#332c28', density: 1.3, size: 0.8 },
      },
    ],
  },
];

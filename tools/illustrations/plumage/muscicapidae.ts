import { bluethroat } from '../bodyPlans/bluethroat';
import { chat } from '../bodyPlans/chat';
import { robin } from '../bodyPlans/robin';
import type { Figure } from '../core/types';
import { createThinBill } from './shared/bills';
import { body, head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';
import { createBroadSupercilium, createFacePatch, createPlainWing } from './shared/songbirds';

const maleBluethroat: Figure = {
  speciesId: 'luscinia-svecica',
  plumage: 'male',
  plan: bluethroat,
  bill: createThinBill(0.62, 0.21),
  eye: { ring: '#cdbb9a', ringWidth: 0.14 },
  legs: { color: '#4c3d34' },
  upperparts: '#7b684f',
  underparts: '#f4efe3',
  regions: {
    mantle: { pattern: { kind: 'streaks', color: '#54452f', size: 1.2, opacity: 0.25 } },
    uppertailCoverts: { color: '#8f6338', edge: 'soft' },
    flanks: { color: '#e0cfac', edge: 'diffuse' },
    undertailCoverts: { color: '#efd9b0', edge: 'soft' },
    earCoverts: {
      color: '#755a3e',
      edge: 'soft',
      pattern: { kind: 'streaks', color: '#b89a6c', size: 0.5, opacity: 0.5 },
    },
    crown: createFaintStreaks('#6a5741', '#4a3c2d'),
    lateralCrownStripe: { color: '#382c22', opacity: 0.8 },
    lores: '#352b23',
  },
  wing: {
    ...createPlainWing('#4f4235', '#a38a63', '#73614a'),
    tertials: { color: '#4f4235', edge: '#a88f68', edgeWidth: 2.8 },
  },
  tail: {
    color: '#4a3c30',
    edge: '#66543f',
    edgeWidth: 1,
    outer: { color: '#2c2521', base: '#dc6e28', baseLength: 0.68 },
    outerCount: 5,
  },
  marks: [
    body.fillPolygon('2,1.1! 2,0.56 2.5,0.55 2.95,0.72 3.14,1.1!', softenEdge('#d98b48')),
    body.fillPolygon('2,1.1! 2,0.56 2.5,0.55 2.86,0.74 2.98,1.1!', '#c6571f'),
    body.fillPolygon('1.6,1.1! 1.7,0.56 2.25,0.54 2.58,0.74 2.7,1.1!', WARM_WHITE),
    body.fillPolygon('1.2,1.1! 1.3,0.56 2.08,0.51 2.48,0.74 2.6,1.1!', '#14172a'),
    body.fillPolygon('-0.1,1.1! 0,0.8 0.6,0.69 1.2,0.54 1.95,0.53 2.33,0.74 2.44,1.1!', '#1a5fd6'),
    {
      frame: 'body',
      polygon: '0.3,1.1! 0.5,0.84 1.2,0.66 1.9,0.64 2.2,0.8 2.3,1.1!',
      color: '#2f8df5',
      edge: 'soft',
      pattern: { kind: 'streaks', color: '#8fd0ff', size: 0.4, opacity: 0.45 },
    },
    { frame: 'head', ellipse: [-0.7, 1.42, 0.58, 0.36], ...createFaintStreaks('#cf5520', '#e47a35', 0.4) },
    createBroadSupercilium('#faf4e2', 0.19),
  ],
};

const nightingale = {
  plan: chat,
  bill: createThinBill(0.62, 0.22, '#43362c', '#c4a688'),
  eye: { ring: '#e9e0cb', ringWidth: 0.22 },
  legs: { color: '#bb9a86' },
} satisfies Partial<Figure>;

const maleBluetail: Figure = {
  speciesId: 'tarsiger-cyanurus',
  plumage: 'male',
  plan: robin,
  setting: 'conifer',
  proportions: { plumpness: 0.9, head: 0.94, tailLength: 1.08 },
  bill: createThinBill(0.46, 0.19),
  legs: { color: '#3a302c' },
  upperparts: '#35609f',
  underparts: WARM_WHITE,
  regions: { rump: '#3f8be0', lores: '#1c2c4c', earCoverts: { color: '#294b82', edge: 'soft' } },
  wing: { ...createPlainWing('#3a4150', '#5a7cac', '#35609f'), lesserCoverts: '#4596ea' },
  tail: { color: '#2c5cab', edge: '#4f94e6' },
  marks: [
    body.fillPolygon('2.5,0.55! 2.7,0.74 3.6,0.84 4.5,0.76 4.4,0.55!', softenEdge('#f0952c')),
    body.fillPolygon('0.1,0.6! 0.2,0.8 1,0.76 2,0.68 2.6,0.52! 2.4,0.3! 1,0.4!', '#35609f'),
    createBroadSupercilium('#b4d8f8', 0.14),
  ],
};

export const figures: Figure[] = [
  maleBluethroat,
  {
    ...maleBluethroat,
    plumage: 'female',
    regions: { ...maleBluethroat.regions, throat: '#f6efdc', submoustachial: '#f6efdc', malar: '#2b2521' },
    marks: [
      {
        frame: 'body',
        polygon: '1.2,0.66 1.6,0.54 2.2,0.64 2.45,1.05! 2.05,1.05! 1.85,0.76',
        color: '#6a6055',
        edge: 'soft',
        pattern: { kind: 'drops', color: '#201d20', size: 0.7, density: 2.2 },
      },
      createBroadSupercilium('#f6efdc', 0.2),
    ],
  },
  {
    speciesId: 'erithacus-rubecula',
    plumage: 'adult',
    plan: robin,
    bill: createThinBill(0.48, 0.19, '#30261f'),
    legs: { color: '#7d5f4a' },
    upperparts: '#85724c',
    underparts: '#f2eee3',
    regions: { flanks: '#cdb990' },
    wing: createPlainWing('#63523a', '#9c8558', '#85724c'),
    tail: { color: '#6f5a3c', edge: '#8d744a' },
    marks: [
      body.fillPolygon('0.3,0.1 0.62,0.2 1.2,0.3 2.1,0.38 2.8,0.56 3.05,0.8 2.6,1 0.5,0.8', softenEdge('#a9b3b8')),
      body.fillPolygon('1,1.1! 1,0.6! 1.3,0.5 1.9,0.46 2.55,0.56 2.92,0.76 2.9,1.1!', '#e8752a'),
      head.fillPolygon('-1.4,-0.5! -0.72,-0.52 -0.2,-0.42 0.14,-0.05 0.32,0.5 0.36,1.2! -1.4,1.3!', '#e8752a'),
    ],
  },
  {
    speciesId: 'erithacus-rubecula',
    plumage: 'juvenile',
    plan: robin,
    proportions: { tailLength: 0.9 },
    bill: createThinBill(0.44, 0.2, '#4a3a2c', '#c9ab6a'),
    legs: { color: '#a5846a' },
    upperparts: '#75603e',
    underparts: '#e9e0c8',
    regions: {
      face: '#9c8250',
      upperparts: { pattern: { kind: 'drops', color: '#d5b06a', size: 0.6 } },
      breast: { color: '#d8b672', pattern: { kind: 'scales', color: '#5e482c', size: 0.8, density: 1.3 } },
      throat: { color: '#dcc288', edge: 'soft', pattern: { kind: 'scales', color: '#5e482c', size: 0.5 } },
    },
    wing: {
      ...createPlainWing('#63523a', '#9c8558', '#75603e'),
      greaterCoverts: { color: '#63523a', tip: '#dcae5c', tipLength: 0.12 },
    },
    tail: '#6f5a3c',
  },
  {
    ...nightingale,
    speciesId: 'luscinia-luscinia',
    plumage: 'adult',
    proportions: { wingProjection: 0.27, tailLength: 1.08 },
    upperparts: '#74644e',
    underparts: '#e6e1d4',
    regions: {
      uppertailCoverts: { color: '#7a573c', edge: 'soft' },
      flanks: '#bab09c',
      breast: { color: '#c2b9a6', pattern: { kind: 'mottling', color: '#7f7460', opacity: 0.32, density: 1.2 } },
      throat: { color: '#efebdf', edge: 'soft' },
      malar: { color: '#857962', opacity: 0.7 },
    },
    wing: createPlainWing('#5c4c3b', '#8a7455', '#74624a'),
    tail: { color: '#754e35', edge: '#886042' },
  },
  {
    ...nightingale,
    speciesId: 'luscinia-megarhynchos',
    plumage: 'adult',
    proportions: { tailLength: 1.15, tailLift: 6, tailWidth: 1.15 },
    upperparts: '#9a7147',
    underparts: '#f0e8d6',
    regions: {
      rump: '#b0652f',
      flanks: '#dcc6a0',
      breast: '#dbc8a8',
      undertailCoverts: { color: '#e9d0a2', edge: 'soft' },
      supercilium: { color: '#aaa08e', edge: 'soft', opacity: 0.6 },
    },
    wing: createPlainWing('#77543a', '#b07f4c', '#9a6d42'),
    tail: { color: '#ac582a', edge: '#c47238' },
  },
  {
    speciesId: 'calliope-calliope',
    plumage: 'male',
    plan: chat,
    proportions: { tailLift: 6 },
    bill: createThinBill(0.6, 0.22),
    legs: { color: '#a58d7e' },
    upperparts: '#7d6a4a',
    underparts: '#ece5d4',
    regions: { flanks: '#bfa982', breast: '#9b9a94', foreneck: '#9b9a94', supercilium: WARM_WHITE, lores: SOFT_BLACK },
    wing: createPlainWing('#63513a', '#9a8054', '#7d6a4a'),
    tail: '#6a563c',
    marks: [
      head.fillPolygon('-1.3,0! -0.5,0.08 -0.05,0.45 0,1.1 -0.45,1.5 -1.3,1.5!', '#26242a'),
      head.fillPolygon('-1.3,0.26! -0.8,0.34 -0.3,0.66 -0.14,1.05 -0.5,1.38 -1.3,1.36!', '#e81f34'),
      head.drawStroke('-0.98,0.16 -0.5,0.3 0.02,0.56', 0.17, WARM_WHITE),
    ],
  },
  {
    speciesId: 'irania-gutturalis',
    plumage: 'male',
    plan: chat,
    setting: 'rock',
    proportions: { tailLength: 1.15, wingProjection: 0.27, plumpness: 0.93 },
    bill: createThinBill(0.72, 0.23),
    legs: { color: '#2e2a2a' },
    upperparts: '#6d7888',
    underparts: '#e58c38',
    regions: { vent: WARM_WHITE },
    wing: createPlainWing('#454b56', '#7f8998', '#6d7888'),
    tail: SOFT_BLACK,
    marks: [
      createFacePatch(SOFT_BLACK),
      head.fillPolygon('-1.3,0.2! -0.85,0.26 -0.5,0.7 -0.45,1.3! -1.3,1.4!', WARM_WHITE),
      createBroadSupercilium(WARM_WHITE, 0.15),
    ],
  },
  maleBluetail,
  {
    ...maleBluetail,
    plumage: 'female',
    eye: { ring: WARM_WHITE },
    upperparts: '#84785a',
    underparts: '#f1ede2',
    regions: { uppertailCoverts: { color: '#5588c4', edge: 'soft' }, breast: '#c2baa4' },
    wing: createPlainWing('#62553f', '#9a875e', '#84785a'),
    marks: [
      body.fillPolygon('2.6,0.55! 2.8,0.74 3.6,0.84 4.5,0.76 4.4,0.55!', softenEdge('#ec9f42')),
      body.fillPolygon('0.1,0.6! 0.2,0.8 1,0.76 2,0.72 2.5,0.52! 2.3,0.36! 1,0.45!', softenEdge('#968b6e')),
    ],
  },
];

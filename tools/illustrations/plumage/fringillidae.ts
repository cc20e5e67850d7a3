import { bullfinch } from '../bodyPlans/bullfinch';
import { finch } from '../bodyPlans/finch';
import { groundBunting } from '../bodyPlans/groundBunting';
import type { Color, Figure, Mark, WingPlumage } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';
import {
  createBarredWing,
  createBreastStreaks,
  createFlankStreaks,
  createMantleStreaks,
  createPlainWing,
  createWhiteSidedTail,
} from './shared/songbirds';

const createChaffinchWing = (barColor: Color, shoulderColor: Color, color: Color): WingPlumage => ({
  all: { color, edge: '#b5b078' },
  lesserCoverts: shoulderColor,
  medianCoverts: WARM_WHITE,
  alula: color,
  primaryCoverts: color,
  greaterCoverts: { color, tip: barColor, tipLength: 0.26 },
  tertials: { color, edge: '#c4a570', edgeWidth: 2.6 },
});
const bramblingWing: WingPlumage = {
  ...createChaffinchWing('#f0b06a', '#ea8f36', SOFT_BLACK),
  tertials: { color: SOFT_BLACK, edge: '#e09a50', edgeWidth: 3.2 },
};
const bramblingFlankSpots: Mark = {
  frame: 'body',
  box: [3.6, 0.62, 4.8, 0.84],
  pattern: { kind: 'spots', color: '#2f2a28', density: 0.6 },
};
const orangeScapulars = body.fillPolygon('2,0.5! 2.3,0.32 3,0.27 3.3,0.4! 2.8,0.6!', '#ea8f36');

const maleBrambling: Figure = {
  speciesId: 'fringilla-montifringilla',
  plumage: 'male',
  plan: finch,
  proportions: { tailLength: 0.94, wingProjection: 0.3 },
  bill: { ...createConicalBill(0.56, 0.44, '#e6c050'), tip: '#2c2826' },
  legs: { color: '#957560' },
  upperparts: '#2a2729',
  underparts: WARM_WHITE,
  regions: {
    mantle: { pattern: { kind: 'scales', color: '#b08a58', opacity: 0.7 } },
    rump: WARM_WHITE,
    uppertailCoverts: '#3a383a',
    flanks: '#f3d2a4',
    breast: '#ec9540',
    foreneck: '#ec9540',
    throat: '#eea050',
  },
  wing: bramblingWing,
  tail: '#222124',
  marks: [
    orangeScapulars,
    bramblingFlankSpots,
    {
      ...head.fillPolygon('-1.3,0.16! -0.7,0.3 0,0.72 0.8,0.7 1.3,0.2! 1,-1.2! -1.3,-1.2!', '#242226'),
      pattern: { kind: 'scales', color: '#9a9186', size: 0.5, opacity: 0.3 },
    },
  ],
};

const bullfinchCap = head.fillPolygon(
  '-1.4,0.66! -0.76,0.62 -0.56,0.2 -0.2,0.04 0.4,-0.1 1.2,-0.14! 1.2,-1.2! -1.4,-1.2!',
  '#16171d',
);
const maleBullfinch: Figure = {
  speciesId: 'pyrrhula-pyrrhula',
  plumage: 'male',
  plan: bullfinch,
  bill: { shape: 'stout', length: 0.34, depth: 0.48, color: '#1d1d21' },
  legs: { color: '#54423c', thigh: '#cfc6c2' },
  upperparts: '#8b939f',
  underparts: '#e8544a',
  regions: {
    rump: { color: WARM_WHITE, edge: 'feathered' },
    uppertailCoverts: '#181a24',
    vent: WARM_WHITE,
    face: '#e8544a',
  },
  wing: {
    all: '#1a1c28',
    lesserCoverts: '#858d99',
    medianCoverts: '#858d99',
    greaterCoverts: { color: '#1a1c28', tip: '#e6e7e8', tipLength: 0.36 },
  },
  tail: '#181a24',
  marks: [head.fillPolygon('-0.7,0! 0.5,-0.15! 0.72,0.4 0.55,1.1 -0.6,1!', softenEdge('#e8544a')), bullfinchCap],
};

const malePineGrosbeak: Figure = {
  speciesId: 'pinicola-enucleator',
  plumage: 'male',
  plan: bullfinch,
  setting: 'conifer',
  proportions: { head: 0.9, tailLength: 1.14, tailShape: 'notched', wingProjection: 0.28, wingLength: 1.04 },
  bill: { shape: 'stout', length: 0.48, depth: 0.54, curve: 0.08, color: '#35302f', lowerColor: '#6f625a' },
  legs: { color: '#332c2b', thigh: '#a3a2a4' },
  upperparts: '#c9434e',
  underparts: '#d24f58',
  regions: {
    mantle: { color: '#b5505a', pattern: { kind: 'drops', color: '#4f4046', size: 1.1, opacity: 0.7 } },
    belly: '#aaa8aa',
    flanks: '#b08e94',
    vent: '#b4b3b5',
    lores: { color: '#4a3a3e', edge: 'soft' },
  },
  wing: {
    ...createBarredWing('#353136', '#9d969a', WARM_WHITE, '#8a5a62'),
    greaterCoverts: { color: '#353136', tip: WARM_WHITE, tipLength: 0.16 },
    tertials: { color: '#2e2b2f', edge: WARM_WHITE, edgeWidth: 3.2 },
  },
  tail: { color: '#353136', edge: '#6d666b' },
};

const maleRosefinch: Figure = {
  speciesId: 'carpodacus-erythrinus',
  plumage: 'male',
  plan: finch,
  proportions: { head: 1.04, tailLength: 0.94 },
  bill: { shape: 'stout', length: 0.44, depth: 0.48, color: '#7a716c', lowerColor: '#a3968a' },
  legs: { color: '#8d6e5c' },
  upperparts: '#8a6556',
  underparts: '#eee2da',
  regions: {
    rump: '#cf3440',
    flanks: '#dec0b4',
    breast: { color: '#da4650', edge: 'diffuse' },
    hood: { color: '#d42836', edge: 'soft' },
    earCoverts: { color: '#ab3a3e', edge: 'soft' },
  },
  wing: createBarredWing('#574439', '#a5806c', '#d09a8e', '#94605a'),
  tail: { color: '#574439', edge: '#94705e' },
  marks: createMantleStreaks('#74504a', 5),
};

const desertFinchBase = {
  plan: groundBunting,
  proportions: { head: 1.08, tailLength: 0.85, wingLength: 0.95, legLength: 0.92 },
  legs: { color: '#d9a088' },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    speciesId: 'fringilla-coelebs',
    plumage: 'male',
    plan: finch,
    bill: createConicalBill(0.56, 0.41, '#78879a', '#97a3b0'),
    legs: { color: '#98796a' },
    upperparts: '#87553a',
    underparts: '#cf9480',
    regions: {
      rump: '#86944a',
      belly: '#e2c0b0',
      breast: '#c98670',
      vent: '#f2ece4',
      hood: { color: '#c47e62', edge: 'soft' },
    },
    wing: createChaffinchWing('#f4efd6', '#7c8ca2', '#242326'),
    tail: createWhiteSidedTail('#302f33', '#6a6e6a'),
    marks: [
      head.fillPolygon(
        '-1.3,-0.2! -0.8,-0.3 -0.3,-0.38 0.3,-0.22 0.6,0.25 0.62,0.8! 1.2,0.55 1.7,0.2! 1.3,-1.2! -1.3,-1.2!',
        '#7589a4',
      ),
      head.fillEllipse([-0.98, -0.28, 0.16, 0.17], SOFT_BLACK),
    ],
  },
  {
    speciesId: 'fringilla-coelebs',
    plumage: 'female',
    plan: finch,
    bill: createConicalBill(0.56, 0.41, '#8f8076', '#c0aa9c'),
    legs: { color: '#98796a' },
    upperparts: '#887c60',
    underparts: '#d6cdbb',
    regions: {
      rump: '#8a9452',
      breast: '#c4b8a2',
      vent: '#f2ece4',
      nape: '#99968a',
      earCoverts: { color: '#a09378', edge: 'soft' },
      lateralCrownStripe: { color: '#6c6048', edge: 'soft' },
      supercilium: { color: '#bab098', edge: 'soft' },
    },
    wing: createChaffinchWing('#f1ecd6', '#8a8472', '#38332e'),
    tail: createWhiteSidedTail('#403a33', '#77745c'),
  },
  maleBrambling,
  {
    ...maleBrambling,
    plumage: 'female',
    upperparts: '#8a7358',
    regions: {
      ...maleBrambling.regions,
      mantle: { pattern: { kind: 'drops', color: '#2f2824', density: 1.3 } },
      breast: '#e8ac68',
      foreneck: '#e6bc88',
      throat: '#e8d0ac',
      nape: '#b0b0b0',
      earCoverts: { color: '#9c8a74', edge: 'soft' },
      crown: createFaintStreaks('#85745f', '#3a322b'),
    },
    marks: [
      orangeScapulars,
      bramblingFlankSpots,
      head.drawStroke('-0.6,-0.52 0.2,-0.54 0.8,-0.15 1.05,0.45', 0.17, '#38312c'),
    ],
  },
  maleBullfinch,
  {
    ...maleBullfinch,
    plumage: 'female',
    upperparts: '#8b8076',
    underparts: '#b29c8c',
    regions: { ...maleBullfinch.regions, face: '#b29c8c', nape: '#92969e' },
    marks: [bullfinchCap],
  },
  malePineGrosbeak,
  {
    ...malePineGrosbeak,
    plumage: 'female',
    upperparts: '#c49a3c',
    underparts: '#a6a5a2',
    regions: {
      mantle: { color: '#8d8c86', pattern: { kind: 'drops', color: '#55534f', opacity: 0.6 } },
      breast: { color: '#c9a850', edge: 'diffuse' },
      hood: { color: '#cc9e3a', edge: 'soft' },
      lores: { color: '#55504a', edge: 'soft' },
    },
    wing: { ...malePineGrosbeak.wing, lesserCoverts: '#7c7b76' },
  },
  maleRosefinch,
  {
    ...maleRosefinch,
    plumage: 'female',
    upperparts: '#8b8064',
    underparts: '#e8e2d0',
    regions: { breast: '#d6ccb2', crown: createFaintStreaks('#8b8064', '#655b45') },
    wing: createBarredWing('#574c3c', '#a09470', '#ded4b4', '#8b8064'),
    tail: { color: '#574c3c', edge: '#8d8262' },
    marks: [
      ...createMantleStreaks('#6c624a', 5),
      ...createBreastStreaks('#8d8268'),
      ...createFlankStreaks('#a69c82', 4),
    ],
  },
  {
    speciesId: 'carpodacus-sibiricus',
    plumage: 'male',
    plan: finch,
    proportions: { tailLength: 1.5, tailShape: 'rounded', wingLength: 0.92, wingProjection: 0.2 },
    bill: { shape: 'stout', length: 0.32, depth: 0.42, color: '#b9a27e' },
    legs: { color: '#9d7a66' },
    upperparts: '#cc8490',
    underparts: '#df7f90',
    regions: {
      rump: '#df6680',
      vent: '#f2dede',
      hood: { ...createFaintStreaks('#e6a6b2', '#fbeff0'), edge: 'soft' },
      forehead: '#b82a44',
      lores: '#a8243c',
      chin: '#b82a44',
    },
    wing: {
      ...createBarredWing('#26232a', '#ece6e6', WARM_WHITE, '#cf7084'),
      greaterCoverts: { color: '#26232a', tip: WARM_WHITE, tipLength: 0.36 },
    },
    tail: createWhiteSidedTail('#232127', '#8a7078'),
    marks: createMantleStreaks('#43343a'),
  },
  {
    speciesId: 'carpodacus-roseus',
    plumage: 'male',
    plan: finch,
    setting: 'conifer',
    proportions: { plumpness: 1.07, tailLength: 1.05 },
    bill: createConicalBill(0.46, 0.46, '#8d8078', '#b8a898'),
    legs: { color: '#a5806a' },
    upperparts: '#c8647a',
    underparts: '#dc5f7a',
    regions: {
      rump: '#e2688a',
      belly: '#f0d2d6',
      vent: '#f4e4e4',
      hood: { color: '#d64a6a', edge: 'soft' },
      bib: { pattern: { kind: 'spots', color: WARM_WHITE, size: 0.4, density: 1.8 } },
      forehead: { pattern: { kind: 'spots', color: WARM_WHITE, size: 0.4, density: 2 } },
    },
    wing: createBarredWing('#43342f', '#d49a98', '#f6dfe0', '#b85c70'),
    tail: { color: '#43342f', edge: '#c07c84' },
    marks: createMantleStreaks('#35282a', 8),
  },
  {
    ...desertFinchBase,
    speciesId: 'bucanetes-githagineus',
    plumage: 'male',
    bill: { shape: 'stout', length: 0.42, depth: 0.54, color: '#e8502e' },
    upperparts: '#b39c8c',
    underparts: '#dcb4aa',
    regions: {
      rump: '#e29a9c',
      breast: '#dfa6a2',
      hood: { color: '#aaa6a8', edge: 'soft' },
      chin: { color: '#e09a98', edge: 'soft' },
    },
    wing: createPlainWing('#6d5c54', '#e2a0a0', '#b0948a'),
    tail: { color: '#5c4e48', edge: '#d99a98' },
  },
  {
    ...desertFinchBase,
    speciesId: 'bucanetes-mongolicus',
    plumage: 'male',
    bill: { shape: 'stout', length: 0.36, depth: 0.44, color: '#cbb486' },
    upperparts: '#a8937a',
    underparts: '#e6d6c8',
    regions: {
      rump: '#e2a0a4',
      breast: '#e2b0ac',
      flanks: '#e2bcb4',
      throat: { color: '#e2a8a8', edge: 'soft' },
      supercilium: '#e6a4a6',
    },
    wing: {
      ...createPlainWing('#4f433c', '#e08a94', '#a8937a'),
      greaterCoverts: { color: '#dc7f8c', base: WARM_WHITE, baseLength: 0.68 },
      secondaries: { color: '#4f433c', edge: WARM_WHITE, edgeWidth: 4 },
    },
    tail: { color: '#4f433c', edge: '#e6c4c0' },
    marks: createMantleStreaks('#86725c', 5),
  },
];

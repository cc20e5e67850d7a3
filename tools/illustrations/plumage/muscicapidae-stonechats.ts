import { stonechat } from '../bodyPlans/stonechat';
import type { Figure, Mark } from '../core/types';
import { createThinBill } from './shared/bills';
import { body, head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';
import { createBarredWing, createBroadSupercilium, createMantleStreaks, createPlainWing } from './shared/songbirds';

const stonechatBase = {
  plan: stonechat,
  bill: createThinBill(0.46, 0.2),
  legs: { color: '#262322' },
} satisfies Partial<Figure>;
const whiteInnerCoverts: Mark = {
  frame: 'wing',
  polygon: '0.14,-0.2! 0.3,-0.42 0.5,-0.36! 0.46,-0.2 0.3,-0.13',
  color: WARM_WHITE,
};
const blackHood = body.fillPolygon('-1,-1! 2,-1! 1.9,0.25 1.25,0.45 1.3,0.7 1.6,1.1! -1,2!', SOFT_BLACK);

const maleWhinchat: Figure = {
  ...stonechatBase,
  speciesId: 'saxicola-rubetra',
  plumage: 'male',
  proportions: { head: 0.93, plumpness: 0.92, wingProjection: 0.28, wingLength: 1.04 },
  upperparts: '#a98a5a',
  underparts: '#f4ead6',
  regions: {
    upperparts: { pattern: { kind: 'streaks', color: '#33281d', size: 0.7, weight: 1.3 } },
    flanks: '#eecb9a',
    breast: '#eca55c',
    foreneck: '#eb9f54',
    throat: '#eb9f54',
    crown: createFaintStreaks('#6d573a', '#251d16', 0.5, 1.5),
  },
  wing: {
    all: { color: '#382e26', edge: '#a98d64' },
    coverts: '#2f2823',
    primaryCoverts: { color: '#2f2823', base: WARM_WHITE, baseLength: 0.75 },
  },
  tail: { color: '#2f2823', outer: { color: '#2f2823', base: WARM_WHITE, baseLength: 0.6 }, outerCount: 3 },
  marks: [
    ...createMantleStreaks('#2d241b', 9),
    head.fillPolygon('-1.15,-0.08! -0.4,-0.26 0.4,-0.2 0.72,0.15 0.45,0.55 -0.3,0.36 -1.1,0.14!', '#33291f'),
    createBroadSupercilium(WARM_WHITE, 0.23),
    head.drawStroke('-1.04,0.2 -0.4,0.44 0.25,0.66 0.7,0.6', 0.18, WARM_WHITE),
    whiteInnerCoverts,
  ],
};

export const figures: Figure[] = [
  maleWhinchat,
  {
    ...maleWhinchat,
    plumage: 'female',
    regions: {
      ...maleWhinchat.regions,
      breast: '#e9c490',
      foreneck: '#ecce9f',
      throat: '#f2e2c2',
      earCoverts: createFaintStreaks('#8c7048', '#57432b'),
    },
    wing: createBarredWing('#43372b', '#b89c70', '#e6d5b0'),
    marks: [...createMantleStreaks('#3a2e22', 8), createBroadSupercilium('#f2e2bf', 0.23)],
  },
  {
    ...stonechatBase,
    speciesId: 'saxicola-rubicola',
    plumage: 'male',
    proportions: { wingProjection: 0.17, wingLength: 0.96 },
    upperparts: '#3d3229',
    underparts: '#eed5b4',
    regions: {
      uppertailCoverts: createFaintStreaks('#d8c8b0', '#3d3229', 0.7),
      flanks: '#e2a066',
      breast: '#d9732e',
      foreneck: '#d9732e',
    },
    wing: { all: { color: '#2b2521', edge: '#77603f' }, coverts: '#26221f' },
    tail: '#28231f',
    marks: [
      ...createMantleStreaks(SOFT_BLACK, 9),
      body.fillPolygon('1.1,0.4 1.6,0.26 2.1,0.4 1.95,0.62 1.4,0.76', WARM_WHITE),
      blackHood,
      whiteInnerCoverts,
    ],
  },
  {
    ...stonechatBase,
    speciesId: 'saxicola-rubicola',
    plumage: 'female',
    proportions: { wingProjection: 0.17, wingLength: 0.96 },
    upperparts: '#806648',
    underparts: '#e6c79e',
    regions: {
      flanks: '#dba870',
      breast: '#d6904e',
      hood: { ...createFaintStreaks('#725c44', '#3f3226'), edge: 'soft' },
      throat: { color: '#9c876c', edge: 'soft' },
    },
    wing: createPlainWing('#3d3229', '#a3835a', '#54432f'),
    tail: '#3a3028',
    marks: [
      ...createMantleStreaks('#382c21', 8),
      body.fillPolygon('1.4,0.44 1.75,0.36 1.95,0.46 1.7,0.64', softenEdge('#e3d3b8')),
      { ...whiteInnerCoverts, polygon: '0.28,-0.28! 0.48,-0.34! 0.44,-0.22' },
    ],
  },
  {
    ...stonechatBase,
    speciesId: 'saxicola-maurus',
    plumage: 'male',
    proportions: { wingProjection: 0.26, plumpness: 0.94 },
    upperparts: '#201e1f',
    underparts: WARM_WHITE,
    regions: { rump: WARM_WHITE },
    wing: { all: '#242122' },
    tail: SOFT_BLACK,
    marks: [
      body.fillPolygon('1.4,1.1! 1.6,0.76 2.3,0.7 2.7,0.85 2.75,1.1!', softenEdge('#e48a44')),
      body.fillPolygon('1.1,0.4 1.5,0.06 2.05,0.2 2.2,0.55 1.3,0.76', WARM_WHITE),
      { ...blackHood, polygon: '-1,-1! 2,-1! 1.8,0.06 1.2,0.3 1.2,0.7 1.5,1.1! -1,2!' },
      { ...whiteInnerCoverts, polygon: '0.1,-0.16! 0.3,-0.46 0.56,-0.36! 0.48,-0.1 0.3,-0.06' },
    ],
  },
  {
    ...stonechatBase,
    speciesId: 'saxicola-caprata',
    plumage: 'male',
    proportions: { tailLength: 1.1, plumpness: 0.94 },
    legs: { color: '#262322', thigh: SOFT_BLACK },
    upperparts: SOFT_BLACK,
    underparts: '#1f1f23',
    regions: { rump: WARM_WHITE, vent: WARM_WHITE },
    wing: { all: '#202024' },
    tail: SOFT_BLACK,
    marks: [{ ...whiteInnerCoverts, polygon: '0.1,-0.08! 0.3,-0.24 0.52,-0.24! 0.4,-0.1' }],
  },
];

import { wagtail } from '../bodyPlans/wagtail';
import type { Color, Figure, WingPlumage } from '../core/types';
import { createThinBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createBroadSupercilium, createWhiteSidedTail } from './shared/songbirds';

const wagtailBase = {
  plan: wagtail,
  bill: createThinBill(0.66, 0.21),
  legs: { color: '#262426' },
  tail: createWhiteSidedTail('#1f1e21', '#45454a'),
} satisfies Partial<Figure>;
const createWagtailWing = (edge: Color, lesserCoverts: Color, tipLength = 0.14): WingPlumage => ({
  all: { color: '#38373a', edge: '#8d8c88' },
  lesserCoverts,
  medianCoverts: { color: '#302f32', tip: edge, tipLength: tipLength * 2 },
  greaterCoverts: { color: '#3d3c3f', edge, tip: edge, tipLength },
  tertials: { color: '#2a292c', edge, edgeWidth: 3.4 },
});

const maleYellowWagtail: Figure = {
  ...wagtailBase,
  speciesId: 'motacilla-flava',
  plumage: 'male',
  setting: 'grass',
  proportions: { tailLength: 0.82 },
  upperparts: '#8a9240',
  underparts: '#f7d920',
  regions: { cap: '#76869e', lores: '#333a48', chin: WARM_WHITE },
  wing: createWagtailWing('#e4e0a8', '#7f8840', 0.1),
  marks: [
    head.fillPolygon('-1.1,0.1! -0.4,-0.1 0.5,-0.2 1.2,0 1.1,0.45 0.3,0.56 -0.4,0.36', '#66758d'),
    head.drawStroke('-1.1,0 -0.36,-0.12 0.4,-0.04', 0.2, '#404a5c'),
    createBroadSupercilium(WARM_WHITE, 0.18),
    head.drawStroke('-1,0.2 -0.4,0.42 0.15,0.58', 0.1, WARM_WHITE),
  ],
};
const maleGreyWagtail: Figure = {
  ...wagtailBase,
  speciesId: 'motacilla-cinerea',
  plumage: 'male',
  setting: 'rock',
  proportions: { tailLength: 1.16, legLength: 0.84, plumpness: 0.94 },
  legs: { color: '#b8917c' },
  upperparts: '#7b838d',
  underparts: '#f6da2c',
  regions: {
    rump: '#bcc044',
    flanks: '#f5efcc',
    vent: '#f9d616',
    face: '#727a85',
    earCoverts: '#69717c',
    lores: '#2e3138',
  },
  wing: { all: '#2e2e32', lesserCoverts: '#6c737d', tertials: { color: '#26262a', edge: '#f0eedc', edgeWidth: 3 } },
  marks: [
    head.fillPolygon('-1.3,0.14! -0.7,0.26 0.1,0.66 0,1.2 -0.5,1.65 -1.3,1.6!', SOFT_BLACK),
    head.drawStroke('-1.02,0.17 -0.4,0.38 0.35,0.72', 0.19, WARM_WHITE),
    createBroadSupercilium(WARM_WHITE, 0.14),
  ],
};
const maleCitrineWagtail: Figure = {
  ...wagtailBase,
  speciesId: 'motacilla-citreola',
  plumage: 'male',
  proportions: { tailLength: 0.9, legLength: 1.05 },
  upperparts: '#858b93',
  underparts: '#f8dd2a',
  regions: { flanks: '#c4c4a0', vent: WARM_WHITE, hood: '#f9dc20' },
  wing: createWagtailWing(WARM_WHITE, '#7c828a', 0.22),
  marks: [body.fillPolygon('1.3,-0.1! 1.55,0.25 2.1,0.52! 2.2,0.25 2.1,-0.1!', SOFT_BLACK)],
};

export const figures: Figure[] = [
  {
    ...wagtailBase,
    speciesId: 'motacilla-alba',
    plumage: 'summer',
    upperparts: '#8f949b',
    underparts: WARM_WHITE,
    regions: { uppertailCoverts: { color: '#45474c', edge: 'soft' }, flanks: '#c6c9cc', hood: WARM_WHITE },
    wing: createWagtailWing(WARM_WHITE, '#868b92', 0.18),
    marks: [
      head.fillPolygon('-0.42,-1.1! -0.3,-0.58 0.3,-0.36 0.66,0.1 0.95,0.5 1.6,0.3! 1.4,-1!', SOFT_BLACK),
      body.fillPolygon('-0.1,1.1! 0,0.8 0.6,0.76 1.3,0.66 1.9,0.52 2.4,0.68 2.6,1.1!', SOFT_BLACK),
    ],
  },
  {
    ...wagtailBase,
    speciesId: 'motacilla-alba',
    plumage: 'juvenile',
    upperparts: '#96968f',
    underparts: '#f1efe6',
    regions: {
      flanks: '#cfcec6',
      earCoverts: { color: '#b4b3a8', edge: 'soft' },
      supercilium: '#e8e5d6',
      malar: '#8a8984',
    },
    wing: createWagtailWing('#e8e5da', '#8f8f88'),
    marks: [body.fillPolygon('1.9,1.1! 1.85,0.8 1.45,0.56! 2.1,0.68 2.35,1.1!', '#4a4948')],
  },
  maleYellowWagtail,
  {
    ...maleYellowWagtail,
    plumage: 'female',
    upperparts: '#8b8762',
    underparts: '#f0e28c',
    regions: {
      throat: { color: '#f5f0dc', edge: 'soft' },
      breast: '#eee4b0',
      earCoverts: '#83806a',
      crown: '#85857a',
      lores: '#5f5c4e',
    },
    wing: createWagtailWing('#e6e2c6', '#838058', 0.1),
    marks: [createBroadSupercilium('#f3eed8', 0.19)],
  },
  maleGreyWagtail,
  {
    ...maleGreyWagtail,
    plumage: 'female',
    underparts: '#f4e68a',
    regions: { ...maleGreyWagtail.regions, foreneck: WARM_WHITE, throat: WARM_WHITE },
    marks: [createBroadSupercilium('#f1ecdc', 0.13)],
  },
  maleCitrineWagtail,
  {
    ...maleCitrineWagtail,
    plumage: 'female',
    underparts: '#f3eab0',
    regions: {
      flanks: '#c8c8bc',
      vent: WARM_WHITE,
      foreneck: '#f5df58',
      face: '#f5df58',
      throat: '#f5df58',
      earCoverts: { color: '#a3a078', edge: 'soft' },
      crown: '#90927f',
    },
    marks: [createBroadSupercilium('#f5df58')],
  },
  {
    ...maleYellowWagtail,
    speciesId: 'motacilla-tschutschensis',
    plumage: 'winter',
    upperparts: '#8a8a86',
    underparts: '#f3f2ec',
    regions: { flanks: '#d6d6d0', earCoverts: '#6c6d6e', crown: '#7d7e7e', lores: '#45464a' },
    wing: createWagtailWing(WARM_WHITE, '#83837f', 0.1),
    marks: [createBroadSupercilium(WARM_WHITE, 0.2)],
  },
];

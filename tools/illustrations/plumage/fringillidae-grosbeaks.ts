import { heavyFinch } from '../bodyPlans/heavyFinch';
import type { Figure } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';
import { createBreastStreaks, createFlankStreaks, createPlainWing } from './shared/songbirds';

const grosbeakBase = {
  plan: heavyFinch,
  setting: 'branch',
  legs: { color: '#d6a690' },
  tail: '#1b1d28',
} satisfies Partial<Figure>;

const maleCrossbill: Figure = {
  speciesId: 'loxia-curvirostra',
  plumage: 'male',
  plan: heavyFinch,
  proportions: { head: 0.93, plumpness: 0.94 },
  bill: { shape: 'crossed', length: 0.78, depth: 0.5, color: '#4a4543', lowerColor: '#857c72' },
  legs: { color: '#54443e' },
  upperparts: '#c4472e',
  underparts: '#d65434',
  regions: {
    mantle: { color: '#a84430', pattern: { kind: 'mottling', color: '#6b3a2e', opacity: 0.4 } },
    rump: '#e85c36',
    belly: '#d4846a',
    vent: createFaintStreaks('#d5ccc4', '#6b5c54', 0.9),
    mask: { color: '#7d4638', edge: 'soft', opacity: 0.6 },
  },
  wing: createPlainWing('#433632', '#74503f', '#5c3d34'),
  tail: { color: '#3d322f', edge: '#6a4a3e' },
};
const maleParrotCrossbill: Figure = {
  ...maleCrossbill,
  speciesId: 'loxia-pytyopsittacus',
  setting: 'conifer',
  proportions: { head: 1.08, plumpness: 1.05, tailLength: 0.95 },
  bill: {
    shape: {
      culmen: '0,-0.5 0.5,-0.46 0.9,-0.04 1,0.66',
      cuttingEdge: '0,0.06 0.4,0.04 0.7,0.1 1,0.66',
      lowerEdge: '0,0.5 0.45,0.54 0.8,0.28 1.06,-0.16',
      gape: 0.26,
      isCrossed: true,
    },
    length: 0.72,
    depth: 0.7,
    color: '#4a4745',
    lowerColor: '#8f8a80',
  },
  upperparts: '#b8402f',
  underparts: '#ca4a36',
  regions: { ...maleCrossbill.regions, nape: { color: '#8f6058', opacity: 0.6 } },
};
const maleTwoBarredCrossbill: Figure = {
  ...maleCrossbill,
  speciesId: 'loxia-leucoptera',
  proportions: { head: 0.88, plumpness: 0.88, tailLength: 1.1 },
  bill: { ...maleCrossbill.bill, depth: 0.42 },
  upperparts: '#d23c50',
  underparts: '#dc4a5c',
  regions: {
    ...maleCrossbill.regions,
    mantle: { color: '#bd3c4e', pattern: { kind: 'mottling', color: '#4a2c32', opacity: 0.5 } },
    rump: '#e8566c',
    belly: '#dba0a4',
  },
  wing: {
    all: '#242125',
    lesserCoverts: '#54303a',
    medianCoverts: { color: '#242125', tip: WARM_WHITE, tipLength: 0.55 },
    greaterCoverts: { color: '#242125', tip: WARM_WHITE, tipLength: 0.34 },
    tertials: { color: '#242125', tip: WARM_WHITE, tipLength: 0.1 },
  },
  tail: '#242125',
};
const femaleCrossbillPlumage = {
  plumage: 'female',
  upperparts: '#8b8c58',
  underparts: '#b0ad68',
  regions: {
    mantle: { color: '#7c7e56', pattern: { kind: 'drops', color: '#4f513c', opacity: 0.6 } },
    rump: '#c9c248',
    belly: '#c0bea4',
    vent: createFaintStreaks('#d5d2c4', '#66645a', 0.9),
    throat: { color: '#b4b4a2', edge: 'soft' },
    earCoverts: { color: '#7a7b5c', edge: 'soft' },
    crown: { pattern: { kind: 'streaks', color: '#565840', size: 0.45 } },
  },
  wing: createPlainWing('#403d36', '#73724f', '#54533f'),
  tail: { color: '#3b3933', edge: '#68684a' },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    ...grosbeakBase,
    speciesId: 'coccothraustes-coccothraustes',
    plumage: 'male',
    proportions: { head: 1.04, tailLength: 0.86, tailShape: 'square' },
    bill: { ...createConicalBill(0.7, 0.76, '#7c889c', '#8f98a6'), tip: '#33363e', tipLength: 0.18 },
    eye: { iris: '#b98a62', size: 1.08 },
    upperparts: '#5e3d2a',
    underparts: '#c9a58a',
    regions: { rump: '#b58450', vent: WARM_WHITE, neck: '#c9a58a', hindneck: '#a2a4aa', nape: '#a2a4aa' },
    wing: {
      all: '#1e2236',
      secondaries: '#2c3a68',
      lesserCoverts: '#4a3226',
      medianCoverts: '#efe9de',
      greaterCoverts: { color: '#e8dcc8', outer: '#1e2236', outerCount: 3 },
      tertials: '#94643a',
      primaries: { color: '#1e2236', bands: [[0.5, 0.6, WARM_WHITE]] },
    },
    tail: { color: '#96693e', tip: WARM_WHITE, tipLength: 0.22 },
    marks: [
      head.fillPolygon('-1.3,-1! 0.8,-1! 0.82,-0.2 0.55,0.45 -0.1,0.85 -1.3,0.9!', softenEdge('#cf8e48')),
      head.fillPolygon(
        '-1.3,-0.44! -0.9,-0.36 -0.3,-0.26! -0.32,-0.04 -0.72,0.16 -0.56,0.55 -0.52,0.95 -1.3,1.05!',
        SOFT_BLACK,
      ),
    ],
  },
  {
    ...grosbeakBase,
    speciesId: 'mycerobas-affinis',
    plumage: 'male',
    proportions: { tailLength: 1.25 },
    bill: createConicalBill(0.68, 0.7, '#8fa4a0'),
    upperparts: '#ecc026',
    underparts: '#f2cc26',
    regions: { rump: '#e9a422', hindneck: '#e9a020', uppertailCoverts: SOFT_BLACK },
    wing: { all: '#1e1e22' },
    marks: [
      body.fillPolygon('-1,-1! 1.15,-1! 1.2,0.45 1.6,0.7 1.95,1.1! -1,2!', SOFT_BLACK),
      body.fillPolygon('2.3,0.5! 2.5,0.22 3.3,0.12 4,0.12! 4,0.5!', '#1e1e22'),
    ],
  },
  {
    ...grosbeakBase,
    speciesId: 'eophona-personata',
    plumage: 'adult',
    proportions: { tailLength: 1.3 },
    bill: createConicalBill(0.78, 0.72, '#f4c428'),
    upperparts: '#a3a3a4',
    underparts: '#c6c4c0',
    regions: { vent: WARM_WHITE, flanks: '#c8bba8' },
    wing: {
      all: '#1b1f30',
      coverts: '#263560',
      lesserCoverts: '#98989a',
      tertials: '#a59c90',
      primaries: { color: '#1b1f30', bands: [[0.5, 0.62, WARM_WHITE]] },
    },
    marks: [head.fillPolygon('-1.4,-1.2! 0.6,-1.2! 0.4,-0.45 -0.15,0 -0.55,0.3 -0.7,0.75 -1.4,0.8!', '#17181f')],
  },
  {
    ...grosbeakBase,
    speciesId: 'eophona-migratoria',
    plumage: 'male',
    proportions: { tailLength: 1.3, head: 0.94, plumpness: 0.93 },
    bill: { ...createConicalBill(0.68, 0.66, '#f2bc28'), tip: '#2a2624', tipLength: 0.22 },
    upperparts: '#9a8b7a',
    underparts: '#cdc6bc',
    regions: { rump: '#b9b6b2', flanks: '#dd9850', vent: WARM_WHITE, hindneck: '#aeaaa4' },
    wing: {
      all: '#1b1f30',
      primaries: { color: '#1b1f30', tip: WARM_WHITE, tipLength: 0.18 },
      primaryCoverts: { color: '#1b1f30', tip: WARM_WHITE, tipLength: 0.25 },
      tertials: { color: '#1b1f30', tip: WARM_WHITE, tipLength: 0.08 },
    },
    marks: [head.fillPolygon('-1.4,-1.2! 0.8,-1.2! 0.62,-0.2 0.3,0.5 -0.4,0.98 -1.4,1.1!', '#17181f')],
  },
  maleCrossbill,
  { ...maleCrossbill, ...femaleCrossbillPlumage },
  maleParrotCrossbill,
  { ...maleParrotCrossbill, ...femaleCrossbillPlumage },
  maleTwoBarredCrossbill,
  {
    ...maleTwoBarredCrossbill,
    ...femaleCrossbillPlumage,
    wing: { ...maleTwoBarredCrossbill.wing, lesserCoverts: '#54533f' },
    marks: [...createBreastStreaks('#74744f', 4), ...createFlankStreaks('#74744f', 4)],
  },
];

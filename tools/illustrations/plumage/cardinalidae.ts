import { bunting } from '../bodyPlans/bunting';
import { finch } from '../bodyPlans/finch';
import { heavyFinch } from '../bodyPlans/heavyFinch';
import type { Figure } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createBarredWing, createCrownPeak, createMantleStreaks, createPlainWing } from './shared/songbirds';

const passerinaBase = {
  plan: finch,
  proportions: { tailLength: 0.9, wingLength: 0.94, wingProjection: 0.22, tailShape: 'square' },
  bill: createConicalBill(0.46, 0.42, '#3a3d46', '#b4bcc8'),
  legs: { color: '#433d3e' },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    speciesId: 'pheucticus-ludovicianus',
    plumage: 'male',
    plan: heavyFinch,
    setting: 'twig',
    proportions: { head: 0.9, tailLength: 1.25, tailShape: 'square' },
    bill: { shape: 'stout', length: 0.58, depth: 0.62, color: '#e6d6c6' },
    legs: { color: '#6d727c' },
    upperparts: SOFT_BLACK,
    underparts: WARM_WHITE,
    regions: { rump: WARM_WHITE, uppertailCoverts: SOFT_BLACK, hood: SOFT_BLACK },
    wing: {
      all: '#1e1e22',
      medianCoverts: WARM_WHITE,
      greaterCoverts: { color: '#1e1e22', tip: WARM_WHITE, tipLength: 0.14 },
      tertials: { color: '#1e1e22', tip: WARM_WHITE, tipLength: 0.08 },
      primaries: { color: '#1e1e22', base: WARM_WHITE, baseLength: 0.45 },
    },
    tail: SOFT_BLACK,
    marks: [body.fillPolygon('1.7,1.1! 1.72,0.58! 2.3,0.68 2.7,0.88 3.3,1! 3.3,1.1!', '#de2848')],
  },
  {
    ...passerinaBase,
    speciesId: 'passerina-cyanea',
    plumage: 'male',
    upperparts: '#1f6fd0',
    underparts: '#2680dc',
    regions: { hood: { color: '#2454c0', edge: 'soft' }, rump: '#2f92e2', lores: '#161c34' },
    wing: createPlainWing('#1e2840', '#3480d2', '#2268c2'),
    tail: { color: '#1e2840', edge: '#3074c2' },
  },
  {
    ...passerinaBase,
    speciesId: 'passerina-amoena',
    plumage: 'male',
    upperparts: '#3d84b4',
    underparts: WARM_WHITE,
    regions: { rump: '#45b0e4', flanks: '#efd6b4', breast: '#e08c44', hood: '#36a6e0', lores: '#1c2636' },
    wing: { ...createBarredWing('#252c38', '#4a90bc', WARM_WHITE, '#3d9ad0'), medianCoverts: WARM_WHITE },
    tail: { color: '#252c38', edge: '#4288b4' },
    marks: createMantleStreaks('#34566e', 5),
  },
  {
    ...passerinaBase,
    speciesId: 'passerina-caerulea',
    plumage: 'male',
    proportions: { head: 1.1, tailShape: 'rounded' },
    bill: createConicalBill(0.6, 0.6, '#33363f', '#b0b8c4'),
    upperparts: '#2c48a4',
    underparts: '#3052b4',
    regions: { lores: SOFT_BLACK, chin: SOFT_BLACK },
    wing: {
      ...createBarredWing('#21242f', '#44548a', '#b9783e', '#2c48a4'),
      medianCoverts: '#a6502a',
      tertials: { color: '#21242f', edge: '#a07048', edgeWidth: 2.6 },
    },
    tail: { color: '#21242f', edge: '#3a4e92' },
    marks: createMantleStreaks('#222c58', 6),
  },
  {
    ...passerinaBase,
    speciesId: 'passerina-ciris',
    plumage: 'male',
    eye: { ring: '#e6342c', ringWidth: 0.34 },
    upperparts: '#9cc42e',
    underparts: '#e2342c',
    regions: { rump: '#dc4034' },
    wing: {
      ...createPlainWing('#4d4040', '#7d6a54', '#54a040'),
      lesserCoverts: '#6a5a92',
      tertials: { color: '#477a3a', edge: '#74ac44' },
    },
    tail: { color: '#54403f', edge: '#8a4e48' },
    marks: [body.fillPolygon('-1,-1! 1.9,-1! 1.95,0.35 1.8,0.66 1,0.78 0,0.8 -1,0.8!', '#3450c8')],
  },
  {
    speciesId: 'cardinalis-cardinalis',
    plumage: 'male',
    plan: bunting,
    proportions: {
      head: 1.08,
      tailLength: 1.12,
      tailWidth: 1.15,
      tailShape: 'rounded',
      wingLength: 0.94,
      wingProjection: 0.15,
    },
    bill: { shape: 'stout', length: 0.52, depth: 0.6, color: '#ee6238' },
    legs: { color: '#9a6c5e' },
    upperparts: '#b43232',
    underparts: '#dc2c2a',
    regions: { hood: { color: '#dc2828', edge: 'soft' } },
    wing: createPlainWing('#8f2a2a', '#c2403a', '#b03030'),
    tail: { color: '#9a2a2a', edge: '#c03a36' },
    marks: [
      createCrownPeak('#dc2828', 1.5),
      head.fillPolygon('-1.3,-0.42! -0.8,-0.34 -0.22,-0.24 -0.3,0.1 -0.46,0.5 -0.5,0.98 -1.3,1.05!', SOFT_BLACK),
    ],
  },
];

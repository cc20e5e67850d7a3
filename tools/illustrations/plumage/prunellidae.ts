import { accentor } from '../bodyPlans/accentor';
import type { Figure } from '../core/types';
import { createThinBill } from './shared/bills';
import { head } from './shared/marks';
import { createFaintStreaks, SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createBarredWing, createBroadSupercilium, createFlankStreaks, createMantleStreaks } from './shared/songbirds';

const accentorBase = {
  plan: accentor,
  bill: createThinBill(0.52, 0.24, '#2c2623'),
  eye: { iris: '#6b3418' },
  legs: { color: '#c68660' },
  wing: createBarredWing('#42321f', '#946a3e', '#c4a272', '#85663f'),
  tail: { color: '#594735', edge: '#806749' },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    ...accentorBase,
    speciesId: 'prunella-modularis',
    plumage: 'adult',
    upperparts: '#8d6a41',
    underparts: '#bdbbb8',
    regions: {
      rump: '#7f6c50',
      flanks: '#b09772',
      breast: '#868c98',
      hood: { color: '#838a98', edge: 'soft' },
      earCoverts: { ...createFaintStreaks('#7b654c', '#b8a688', 0.35), edge: 'soft' },
      crown: { ...createFaintStreaks('#7b6a56', '#473a2c'), edge: 'soft' },
    },
    marks: [
      ...createMantleStreaks('#30241a', 9),
      ...createFlankStreaks('#7a5634', 6),
      createBroadSupercilium('#9097a4', 0.2),
    ],
  },
  {
    ...accentorBase,
    speciesId: 'prunella-collaris',
    plumage: 'adult',
    setting: 'rock',
    proportions: { plumpness: 1.12, wingProjection: 0.3, wingLength: 1.06, tailLength: 0.9 },
    bill: createThinBill(0.56, 0.26, '#2c2623', '#e8be3c'),
    upperparts: '#8f8778',
    underparts: '#a5a4a2',
    regions: {
      hood: { color: '#8d8f94', edge: 'soft' },
      breast: '#96979a',
      vent: { color: '#ddd8d0', pattern: { kind: 'chevrons', color: '#4a3c32' } },
      bib: { color: WARM_WHITE, pattern: { kind: 'spots', color: SOFT_BLACK, size: 0.5, density: 1.2 } },
    },
    wing: {
      ...createBarredWing('#3a3029', '#a5805a', WARM_WHITE, '#8d8a84'),
      greaterCoverts: { color: '#211e1d', tip: WARM_WHITE, tipLength: 0.1 },
    },
    tail: { color: '#453b33', tip: '#e6d9c2', tipLength: 0.06 },
    marks: [
      ...createMantleStreaks('#3a3029', 8),
      {
        frame: 'body',
        box: [2.8, 0.5, 4.8, 0.87],
        pattern: { kind: 'streaks', color: '#a6522a', size: 1.6, weight: 2.2, density: 1.8 },
      },
    ],
  },
  {
    ...accentorBase,
    speciesId: 'prunella-montanella',
    plumage: 'adult',
    upperparts: '#96603c',
    underparts: '#efdcb4',
    regions: {
      rump: '#8a7c68',
      breast: '#e6bb70',
      hindneck: '#93949a',
      foreneck: '#e8c078',
      throat: '#e8c078',
      crown: '#3a302a',
      earCoverts: '#282220',
      lores: '#282220',
    },
    marks: [
      ...createMantleStreaks('#5f3220', 8),
      ...createFlankStreaks('#a5683a'),
      createBroadSupercilium('#ecc57e', 0.28),
      head.fillEllipse([0.42, 0.26, 0.1, 0.08], '#e8c078'),
    ],
  },
  {
    ...accentorBase,
    speciesId: 'prunella-atrogularis',
    plumage: 'adult',
    upperparts: '#94805f',
    underparts: '#f0e4ca',
    regions: {
      breast: '#e6b874',
      foreneck: '#e6b874',
      crown: '#40372f',
      earCoverts: '#24201f',
      lores: '#24201f',
      throat: '#24201f',
      submoustachial: '#eed8a8',
    },
    marks: [
      ...createMantleStreaks('#3a2e24', 8),
      ...createFlankStreaks('#8d6d48'),
      createBroadSupercilium('#f2dfb4', 0.26),
    ],
  },
];

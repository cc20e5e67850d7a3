import { grasshopperWarbler } from '../bodyPlans/grasshopperWarbler';
import type { Figure } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { createBoldStreaks } from './shared/paints';
import { createBodyStreaks, createFringedWing, createSupercilium } from './shared/songbirds';

const BASE = {
  plumage: 'adult',
  plan: grasshopperWarbler,
  bill: createWarblerBill(0.58, 0.2, '#dcbd94'),
  legs: { color: '#dcab94' },
  eye: { ring: '#e6dcc0', ringWidth: 0.2 },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    ...BASE,
    speciesId: 'locustella-naevia',
    setting: 'twig',
    upperparts: '#8f8052',
    underparts: '#e9e1c2',
    regions: {
      mantle: { color: '#8f8052', pattern: { kind: 'drops', color: '#3c3322', size: 1.05, density: 1.4 } },
      rump: createBoldStreaks('#8f7c4e', '#55482e', 0.9),
      crown: createBoldStreaks('#8a7b4f', '#3c3322', 0.45, 1.5),
      flanks: '#c9bb8c',
      breast: '#ddd1a6',
      undertailCoverts: createBoldStreaks('#dfd3ac', '#55482e', 1.2),
    },
    wing: createFringedWing('#4a3f2a', '#a39262', '#84764c', 3.4),
    tail: { color: '#6c5e3e', edge: '#8f8052' },
    marks: [
      createSupercilium('#d5c99c', 0.4, 0.11),
      {
        frame: 'body',
        box: [1.6, 0.68, 2.1, 0.98],
        pattern: { kind: 'spots', color: '#6c5e3e', size: 0.5, density: 0.4 },
      },
    ],
  },
  {
    ...BASE,
    speciesId: 'locustella-lanceolata',
    setting: 'grass',
    proportions: { tailLength: 0.8, tailLift: 16, head: 1.05 },
    upperparts: '#8a7550',
    underparts: '#ebe2c8',
    regions: {
      mantle: createBoldStreaks('#8a7550', '#241d16', 1.3, 2),
      rump: createBoldStreaks('#8a7550', '#241d16'),
      crown: createBoldStreaks('#8a7550', '#241d16', 0.5, 1.8),
      flanks: '#cdb88c',
      vent: '#d9c39a',
    },
    wing: createFringedWing('#292119', '#a88f62', '#7d6a48', 2.8),
    tail: { color: '#5f4f36', edge: '#84704c' },
    marks: [
      createSupercilium('#d9cba4', 0.4, 0.1),
      createBodyStreaks([1.4, 0.55, 3, 0.98], '#2c241b', 0.75, 1.1),
      createBodyStreaks([3, 0.58, 5.6, 0.84], '#2c241b', 1, 1),
    ],
  },
  {
    ...BASE,
    speciesId: 'locustella-fluviatilis',
    setting: 'twig',
    proportions: { wingProjection: 0.29, wingLength: 1.1 },
    upperparts: '#6f654a',
    underparts: '#e7e3d3',
    regions: {
      flanks: '#a69c80',
      breast: '#d5cfb8',
      undertailCoverts: { color: '#9a8a68', pattern: { kind: 'scales', color: '#f8f5ea', size: 1.35, weight: 2.2 } },
    },
    wing: createFringedWing('#594f3a', '#7a6f52', '#6f654a'),
    tail: { color: '#5e513b', edge: '#75684c' },
    marks: [
      createSupercilium('#c5bda0', 0.3, 0.1),
      {
        frame: 'body',
        box: [1, 0.6, 2.9, 0.98],
        pattern: { kind: 'streaks', color: '#6f6750', size: 0.8, weight: 1.8, opacity: 0.65 },
      },
    ],
  },
  {
    ...BASE,
    speciesId: 'locustella-luscinioides',
    bill: createWarblerBill(0.66, 0.2, '#cfae88'),
    legs: { color: '#a8836a' },
    proportions: { wingProjection: 0.24, wingLength: 1.04, tailWidth: 1.12 },
    upperparts: '#85603e',
    underparts: '#e6d8c0',
    regions: { flanks: '#b8946a', breast: '#d1b690', vent: '#c4a075', throat: { color: '#f5efe2', edge: 'soft' } },
    wing: {
      ...createFringedWing('#715135', '#8c6744', '#85603e'),
      primaries: { color: '#634730', edge: '#8c6744', outer: '#dfd0b4' },
    },
    tail: { color: '#6c4b31', bars: '#62432b', barCount: 12, edge: '#85603e' },
    marks: [createSupercilium('#ceb691', 0.4, 0.1)],
  },
  {
    ...BASE,
    speciesId: 'helopsaltes-certhiola',
    upperparts: '#94704a',
    underparts: '#eee4c8',
    regions: {
      mantle: createBoldStreaks('#94704a', '#251d17', 1.3, 2),
      rump: '#a9622f',
      crown: createBoldStreaks('#837866', '#251d17', 0.5, 1.9),
      flanks: '#c9a672',
      vent: '#d6b784',
      eyeStripe: '#5c4630',
    },
    wing: {
      ...createFringedWing('#33271e', '#ad875a', '#8a6844', 2.8),
      tertials: { color: '#2b211a', edge: '#ad875a', tip: '#f6f1e4', tipLength: 0.07 },
    },
    tail: { color: '#7d5433', bands: [[0.68, 0.94, '#2d231c']], tip: '#f1ece0', tipLength: 0.06 },
    marks: [createSupercilium('#f0e6cc', 0.7, 0.18)],
  },
];

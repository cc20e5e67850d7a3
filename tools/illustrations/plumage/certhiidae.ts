import { treecreeper } from '../bodyPlans/treecreeper';
import type { Color, Figure, Mark } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { head } from './shared/marks';
import { createBoldStreaks } from './shared/paints';
import { createBodyStreaks, createSupercilium } from './shared/songbirds';

const BASE = {
  plan: treecreeper,
  legs: { color: '#b8987a' },
  tail: { color: '#8a6a45', edge: '#b4946a', center: '#c4a678', centerWidth: 0.15 },
  wing: {
    all: {
      color: '#463626',
      edge: '#9b7d55',
      edgeWidth: 1.2,
      tip: '#efe6d0',
      tipLength: 0.04,
      bands: [
        [0.42, 0.54, '#e2c48a'],
        [0.54, 0.64, '#261e17'],
      ],
    },
    coverts: { color: '#5a432c', tip: '#eee0c0', tipLength: 0.26 },
    tertials: { color: '#544230', edge: '#ab916a', tip: '#efe6d0', tipLength: 0.1 },
    primaryCoverts: { color: '#2d241b', tip: '#efe6d0', tipLength: 0.14 },
  },
} satisfies Partial<Figure>;

function createMottledBack(streakColor: Color): Mark[] {
  return [
    createBodyStreaks([0.4, 0, 4.4, 0.4], '#37291b', 0.8),
    {
      frame: 'body',
      box: [0.4, 0.02, 4.4, 0.42],
      pattern: { kind: 'drops', color: streakColor, size: 0.75, weight: 0.65, density: 1.1 },
    },
  ];
}

export const figures: Figure[] = [
  {
    ...BASE,
    speciesId: 'certhia-familiaris',
    plumage: 'adult',
    bill: { ...createWarblerBill(0.98, 0.18, '#dcc3ac'), curve: 0.24 },
    upperparts: '#86643f',
    underparts: '#fcfbf7',
    regions: { rump: '#b97d40', earCoverts: createBoldStreaks('#6f5336', '#e6d9bd', 0.35) },
    marks: [...createMottledBack('#f5eedb'), createSupercilium('#ffffff', 0.85, 0.26)],
  },
  {
    ...BASE,
    speciesId: 'certhia-brachydactyla',
    plumage: 'adult',
    bill: { ...createWarblerBill(1.3, 0.18, '#dcc3ac'), curve: 0.27 },
    upperparts: '#6f5d47',
    underparts: '#ddd4c2',
    regions: {
      rump: '#94704a',
      flanks: '#b99e78',
      vent: '#bfa37c',
      throat: '#faf8f2',
      earCoverts: createBoldStreaks('#62513d', '#cfc2a8', 0.35),
    },
    marks: [...createMottledBack('#d3c7ae'), head.drawStroke('-0.5,-0.34 0,-0.37 0.55,-0.24', 0.13, '#d9ceb8')],
  },
];

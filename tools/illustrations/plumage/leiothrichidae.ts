import { jay } from '../bodyPlans/jay';
import type { Feathers, Figure } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { head } from './shared/marks';

const BLACK = '#1e1a1a';
const WHITE = '#f6eeda';
const SPOTTED_FEATHERS: Feathers = { color: '#8b4a28', bands: [[0.72, 0.9, BLACK]], tip: WHITE, tipLength: 0.11 };

export const figures: Figure[] = [
  {
    speciesId: 'ianthocincla-ocellata',
    plumage: 'adult',
    plan: jay,
    proportions: {
      tailLength: 1.2,
      tailShape: 'graduated',
      tailWidth: 1.2,
      wingLength: 0.92,
      wingProjection: 0.1,
      legThickness: 1.2,
    },
    bill: { ...createWarblerBill(0.78, 0.3, '#b9a384'), curve: 0.08 },
    eye: { iris: '#e6d488' },
    legs: { color: '#d3a68c' },
    upperparts: '#94562f',
    underparts: '#dbb67e',
    regions: {
      mantle: {
        pattern: [
          { kind: 'spots', color: BLACK, size: 1.3 },
          { kind: 'spots', color: WHITE, size: 1.1, weight: 0.8, density: 0.8 },
        ],
      },
      breast: { pattern: { kind: 'scales', color: BLACK, weight: 1.4 } },
      throat: BLACK,
      earCoverts: BLACK,
      crown: BLACK,
      supercilium: '#cf9552',
      lores: '#cf9552',
      chin: '#cf9552',
    },
    wing: { all: SPOTTED_FEATHERS, primaries: { color: '#2c2828', edge: '#9b9ea4', tip: WHITE, tipLength: 0.04 } },
    tail: { ...SPOTTED_FEATHERS, bands: [[0.82, 0.95, BLACK]], tipLength: 0.05 },
    marks: [head.drawStroke('-0.16,-0.2 -0.1,-0.02 -0.3,0.12', 0.09, WHITE)],
  },
];

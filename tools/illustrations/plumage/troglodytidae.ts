import { wren } from '../bodyPlans/wren';
import type { Figure } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { createBoldStreaks } from './shared/paints';
import { createSupercilium } from './shared/songbirds';

export const figures: Figure[] = [
  {
    speciesId: 'troglodytes-troglodytes',
    plumage: 'adult',
    plan: wren,
    bill: { ...createWarblerBill(0.62, 0.17, '#cfae84'), curve: 0.07 },
    legs: { color: '#b98d66' },
    upperparts: '#8a5a34',
    underparts: '#c9a87e',
    regions: {
      rump: '#a05e2e',
      flanks: '#b48655',
      vent: '#ad7d4e',
      throat: { color: '#dcc7a4', edge: 'soft' },
      earCoverts: createBoldStreaks('#b08f66', '#6f4a2b', 0.4),
      eyeStripe: '#664226',
    },
    wing: {
      all: { color: '#965f33', bars: '#44291a', barCount: 8, barWidth: 0.4 },
      coverts: '#8a5a34',
      medianCoverts: { color: '#85552f', tip: '#f0e4cc', tipLength: 0.1 },
      greaterCoverts: { color: '#915c32', bars: '#553520', barCount: 4 },
      primaries: { color: '#dcc39a', bars: '#3c2618', barCount: 10 },
    },
    tail: { color: '#a5622f', bars: '#52301a', barCount: 10 },
    marks: [
      createSupercilium('#eddcba', 0.8, 0.16),
      {
        frame: 'body',
        box: [3.3, 0.5, 5.8, 0.96],
        pattern: { kind: 'bars', color: '#55361f', size: 0.85, opacity: 0.65 },
      },
      {
        frame: 'body',
        box: [2.6, 0.04, 5.8, 0.4],
        pattern: { kind: 'bars', color: '#55361f', size: 0.75, opacity: 0.4 },
      },
    ],
  },
];

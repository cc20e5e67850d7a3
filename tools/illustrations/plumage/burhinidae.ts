import { stoneCurlew } from '../bodyPlans/stoneCurlew';
import type { Figure } from '../core/types';
import { head } from './shared/marks';
import { BLACK, createStreaks, WHITE } from './shared/paints';
import { createStreakedRegions, createWaderLegs, createWingStroke } from './shared/waders';

export const figures: Figure[] = [
  {
    speciesId: 'burhinus-oedicnemus',
    plumage: 'adult',
    plan: stoneCurlew,
    bill: { shape: 'plover', length: 0.95, depth: 0.42, color: '#e8cb38', tip: BLACK, tipLength: 0.55 },
    eye: { iris: '#f5d326' },
    legs: createWaderLegs('#dcc455', 0.27),
    upperparts: '#bca37a',
    underparts: '#f3ecdc',
    regions: {
      ...createStreakedRegions('#d3bd94', '#54432f', '#bca37a'),
      lores: WHITE,
      throat: WHITE,
      flanks: createStreaks(undefined, '#6d5a42', 0.9, 0.5),
      undertailCoverts: '#dfbd8c',
    },
    wing: {
      all: { color: '#bca37a', center: '#4a3b2b', centerWidth: 0.22 },
      scapulars: { color: '#bca37a', center: '#4a3b2b', centerWidth: 0.3, edge: '#d8c49c' },
      primaries: BLACK,
    },
    tail: { color: '#bca37a', bars: '#7d6a4c', tip: BLACK, tipLength: 0.1 },
    marks: [
      head.drawStroke('-0.9,-0.04 -0.4,0.2 0.1,0.16 0.55,0', 0.22, WHITE),
      head.drawStroke('-0.8,-0.3 -0.35,-0.5 0.2,-0.36', 0.17, WHITE),
      head.drawStroke('-0.95,0.2 -0.3,0.42 0.5,0.3', 0.17, '#54432f'),
      createWingStroke('0.06,0.06 0.3,0.08 0.56,0', 38, '#2c241d'),
      createWingStroke('0.06,0.06 0.3,0.08 0.56,0', 17, WHITE),
    ],
  },
];

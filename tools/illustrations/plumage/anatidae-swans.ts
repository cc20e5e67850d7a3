import { swan } from '../bodyPlans/swan';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'cygnus-olor',
    plumage: 'adult',
    plan: swan,
    bill: { shape: 'swan', length: 1.55, depth: 0.7, color: '#e8672c', tip: '#1a1818', tipLength: 0.08 },
    upperparts: '#fcfcf9',
    underparts: '#fafaf6',
    regions: { crown: { color: '#f3ecd8', edge: 'soft' } },
    wing: { all: '#fafaf7', scapulars: '#fcfcf9' },
    tail: '#fafaf7',
    marks: [
      {
        frame: 'head',
        layer: 'front',
        polygon: '-0.3,-0.26! -1.1,-0.3! -1.2,0.1 -1.08,0.52! -0.84,0.42 -0.7,0.08',
        color: '#171616',
      },
      { frame: 'head', layer: 'front', ellipse: [-1.12, -0.3, 0.25, 0.25], color: '#171616' },
    ],
  },
];

import { kingfisher } from '../bodyPlans/kingfisher';
import type { Figure } from '../core/types';

const maleKingfisher: Figure = {
  speciesId: 'alcedo-atthis',
  plumage: 'male',
  plan: kingfisher,
  bill: { shape: 'dagger', length: 1.55, depth: 0.3, color: '#1d1e23' },
  legs: { color: '#e4482a' },
  upperparts: '#14799c',
  underparts: '#e27a2a',
  regions: {
    head: '#14749a',
    crown: { pattern: { kind: 'bars', color: '#5cd0ea', size: 0.42, density: 0.8, weight: 1.3 } },
  },
  wing: {
    all: '#17607f',
    coverts: { color: '#146f8c', mirror: '#6cdcf0' },
    scapulars: '#146f8c',
    primaries: '#1f4259',
  },
  tail: '#175a94',
  marks: [
    { frame: 'body', polygon: '1.9,-0.2! 2.6,0.1 4,0.15 5,0.3 6.2,0.45! 6.2,-0.2!', color: '#35c8ee' },
    { frame: 'head', polygon: '-0.35,-0.02! 0.1,-0.1 0.5,0.06! 0.4,0.36! -0.1,0.22', color: '#e27a2a' },
    { frame: 'head', polygon: '0.42,0.06! 0.8,0.16 0.98,0.5! 0.62,0.52 0.36,0.34!', color: '#fbf8ef' },
    { frame: 'head', ellipse: [-0.8, -0.15, 0.17, 0.08], color: '#e27a2a' },
    { frame: 'head', polygon: '-1.2,0.16! -0.75,0.26 -0.35,0.56 -0.1,0.9! -0.6,0.98 -1.2,0.9!', color: '#faf1dc' },
    {
      frame: 'head',
      stroke: '-0.9,0.16 -0.3,0.38 0.3,0.72',
      width: 0.2,
      pattern: { kind: 'spots', color: '#5cd0ea', size: 0.4, density: 1.5 },
    },
  ],
};

export const figures: Figure[] = [
  maleKingfisher,
  {
    ...maleKingfisher,
    speciesId: 'alcedo-atthis',
    plumage: 'female',
    bill: { ...maleKingfisher.bill, lowerColor: '#e2622e', tip: '#1d1e23', tipLength: 0.2 },
  },
];

import { pelican } from '../bodyPlans/pelican';
import type { Figure } from '../core/types';
import { HOOKED_SEABIRD_BILL } from './shared/bills';
import { billFront, body, head, headBehind } from './shared/marks';
import { diffuseEdge, sharpenEdge } from './shared/paints';

const createPouch = (color: string) =>
  billFront.fillPolygon('-0.14,0.4! 0.45,0.34 0.92,0.3! 0.62,1.1 0.28,2 0.02,2.2 -0.12,1.5', color);
const createCrest = (color: string) =>
  ['0.3,-0.5 1.1,-0.4 1.8,-0.1', '0.5,-0.3 1.2,-0.08 1.76,0.3', '0.6,-0.1 1.15,0.24 1.5,0.66'].map((stroke) =>
    headBehind.drawStroke(stroke, [0.36, 0.32, 0.02], color),
  );
const createFacialSkin = (color: string) =>
  head.fillPolygon('-1.3,-0.3! -0.5,-0.42 -0.08,-0.18 -0.34,0.2 -0.6,0.5! -1.3,0.5!', sharpenEdge(color));

export const figures: Figure[] = [
  {
    speciesId: 'pelecanus-onocrotalus',
    plumage: 'adult',
    plan: pelican,
    bill: {
      shape: HOOKED_SEABIRD_BILL,
      length: 5.2,
      depth: 0.6,
      color: '#8fa3bd',
      lowerColor: '#e6b45c',
      tip: '#d9452e',
      tipLength: 0.07,
    },
    upperparts: '#fcf3ee',
    underparts: '#fbf0ea',
    wing: { all: '#fbf3ee', scapulars: '#fcf4ef', primaries: '#222124', secondaries: '#55545a' },
    tail: '#fbf3ee',
    marks: [
      body.fillEllipse([2.2, 0.9, 0.3, 0.25], diffuseEdge('#f1dc9c')),
      createFacialSkin('#f1bcb0'),
      createPouch('#f2c838'),
      ...createCrest('#f8ebe4'),
    ],
  },
  {
    speciesId: 'pelecanus-rufescens',
    plumage: 'adult',
    plan: pelican,
    bill: { shape: HOOKED_SEABIRD_BILL, length: 4.7, depth: 0.58, color: '#e6cfb4', tip: '#e58a48', tipLength: 0.07 },
    upperparts: '#d8d8d6',
    underparts: '#e0dfdc',
    regions: { mantle: '#dcc6c4' },
    wing: {
      all: '#b4b5b7',
      coverts: { color: '#bdbebf', edge: '#e6e5e2' },
      scapulars: '#d3c6c5',
      primaries: '#4a484b',
      secondaries: '#7a7a7e',
    },
    tail: '#bdbebf',
    marks: [
      createFacialSkin('#e6d6c8'),
      head.drawStroke('-0.5,-0.38 -0.68,-0.18 -0.56,0.06', 0.14, sharpenEdge('#4a4546')),
      createPouch('#e9c4a4'),
      ...createCrest('#b4b5b7'),
    ],
  },
];

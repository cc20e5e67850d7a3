import { beeEater } from '../bodyPlans/beeEater';
import type { Color, Figure, Mark } from '../core/types';

const eyeMask: Mark = {
  frame: 'head',
  stroke: '-1.15,0.04 -0.4,-0.12 0.55,0.14',
  width: [0.16, 0.34, 0.34, 0.12],
  color: '#18181c',
};

function createTailStreamer(color: Color, endX: number): Mark {
  return { frame: 'tail', layer: 'behind', stroke: `0.6,-0.1 1,-0.1 ${endX},-0.1`, width: [20, 11, 2], color };
}

const europeanBeeEater: Figure = {
  speciesId: 'merops-apiaster',
  plumage: 'adult',
  plan: beeEater,
  bill: { shape: 'dagger', length: 1.5, depth: 0.3, curve: 0.13, color: '#1d1d21' },
  eye: { iris: '#b9221e' },
  legs: { color: '#5f514b' },
  upperparts: '#9e4c24',
  underparts: '#3eb0b8',
  regions: { rump: '#cfa843', forehead: '#e4f0e4', vent: '#86cdc4' },
  wing: {
    all: '#2f8f88',
    coverts: '#ad5e28',
    lesserCoverts: '#4f9a5e',
    scapulars: '#e6bd48',
    secondaries: { color: '#ad5e28', tip: '#1f2628', tipLength: 0.16 },
    primaries: { color: '#2f8c94', tip: '#1f2628', tipLength: 0.12 },
  },
  tail: '#33857a',
  marks: [
    { frame: 'head', polygon: '-1.3,0.1! -0.3,0.1 0.5,0.2! 0.15,0.8 -0.5,1.15 -1.3,1.1!', color: '#f6d32e' },
    {
      frame: 'head',
      stroke: '0.45,0.3 0.1,0.86 -0.5,1.16 -1.1,1.14',
      width: [0.04, 0.13, 0.14, 0.12],
      color: '#18181c',
    },
    eyeMask,
    createTailStreamer('#2a6c66', 1.38),
  ],
};

export const figures: Figure[] = [
  europeanBeeEater,
  {
    ...europeanBeeEater,
    speciesId: 'merops-persicus',
    plumage: 'adult',
    upperparts: '#55a548',
    underparts: '#6cb85a',
    regions: { forehead: '#eef3ea', supercilium: '#8ed0e6', cheek: '#8ed0e6', throat: '#bf5f2a', chin: '#f2d43e' },
    wing: {
      all: '#4d9a4a',
      coverts: '#5aab4c',
      scapulars: '#5aab4c',
      primaries: { color: '#55944a', tip: '#26302a', tipLength: 0.1 },
    },
    tail: '#4f9550',
    marks: [eyeMask, createTailStreamer('#3d7a44', 1.7)],
  },
  {
    ...europeanBeeEater,
    speciesId: 'merops-nubicus',
    plumage: 'adult',
    upperparts: '#c93848',
    underparts: '#e05a72',
    regions: { rump: '#62c0da', vent: '#74c8de', head: '#2c9a96' },
    wing: {
      all: '#b8323f',
      coverts: '#c63a48',
      scapulars: '#c93848',
      tertials: { color: '#b8323f', tip: '#4a948c', tipLength: 0.35 },
      primaries: { color: '#ac2f3b', tip: '#231e20', tipLength: 0.14 },
    },
    tail: '#a9323f',
    marks: [eyeMask, createTailStreamer('#7d2832', 1.85)],
  },
];

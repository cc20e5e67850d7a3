import { owl } from '../bodyPlans/owl';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'strix-aluco',
    plumage: 'adult',
    plan: owl,
    bill: { shape: 'hooked', length: 0.32, depth: 0.15, color: '#d9cf98' },
    eye: { iris: '#15100e', ring: '#8d6448', ringWidth: 0.12 },
    legs: { color: '#cdbb9c', thigh: '#e6d6b8', feathering: 0.95 },
    upperparts: '#94663f',
    underparts: '#dcc29a',
    regions: {
      body: {
        pattern: [
          { kind: 'bars', color: '#9a6c42', size: 0.7, opacity: 0.55, density: 0.7 },
          { kind: 'streaks', color: '#4a3120', size: 1.8, weight: 0.8, density: 0.9 },
        ],
      },
      hood: {
        color: '#9c6e45',
        edge: 'soft',
        pattern: [
          { kind: 'mottling', color: '#d6b88c', size: 0.6, density: 0.4 },
          { kind: 'streaks', color: '#4a3120', size: 0.75 },
        ],
      },
    },
    facialDisc: { color: '#cfae84', rim: '#55381f', brows: '#f3e9d6', rings: '#a57c52' },
    wing: {
      all: { color: '#a57c50', bars: '#55391f' },
      coverts: { color: '#8d613b', center: '#4f351f', centerWidth: 0.25 },
      medianCoverts: {
        color: '#8d613b',
        center: '#4f351f',
        centerWidth: 0.25,
        outer: { color: '#8d613b', tip: '#f5eedd', tipLength: 0.35 },
        outerCount: 4,
      },
      scapulars: { color: '#8d613b', center: '#4f351f', centerWidth: 0.2 },
    },
    tail: { color: '#9a7048', bars: '#5e4026' },
    marks: [
      { frame: 'head', mirror: true, stroke: '0.14,-0.48 0.2,-0.68 0.36,-0.82', width: 0.09, color: '#eee0c6' },
      {
        frame: 'wing',
        layer: 'front',
        stroke: '0.12,-0.12 0.3,-0.14 0.52,-0.26',
        width: 22,
        pattern: { kind: 'drops', color: '#f7f1e2', size: 1.4, density: 2 },
      },
    ],
  },
];

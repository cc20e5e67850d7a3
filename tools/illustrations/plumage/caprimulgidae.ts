import { nightjar } from '../bodyPlans/nightjar';
import type { Figure } from '../core/types';

const europeanNightjar: Figure = {
  speciesId: 'caprimulgus-europaeus',
  plumage: 'male',
  plan: nightjar,
  bill: { shape: 'thin', length: 0.2, depth: 0.15, curve: 0.2, color: '#2c2825' },
  eye: { iris: '#15100e', ring: '#b4966a', ringWidth: 0.16, brow: true },
  legs: { color: '#7a6252' },
  upperparts: '#8b8274',
  underparts: '#9c8566',
  regions: {
    upperparts: {
      pattern: [
        { kind: 'vermiculation', color: '#3f362e', size: 0.9, density: 1.2 },
        { kind: 'streaks', color: '#211b17', size: 1.3, density: 0.45 },
      ],
    },
    underparts: { pattern: { kind: 'bars', color: '#40332a', size: 0.6, density: 1.3 } },
    breast: {
      color: '#7c6e5c',
      pattern: [
        { kind: 'vermiculation', color: '#332a23', size: 0.9, density: 1.3 },
        { kind: 'mottling', color: '#d0b98f', size: 0.7, density: 0.4 },
      ],
    },
    face: { color: '#8a7052', pattern: { kind: 'vermiculation', color: '#2a211b', size: 0.7, density: 1.4 } },
    lateralCrownStripe: { pattern: { kind: 'streaks', color: '#1d1815', size: 0.8, density: 2.5, weight: 1.3 } },
  },
  wing: {
    all: { color: '#5f4f3f', notches: '#b48b56', barCount: 7, barWidth: 0.3 },
    coverts: { color: '#8b7c67', center: '#332a23', centerWidth: 0.2, mirror: '#dcc394' },
    lesserCoverts: { color: '#3f3229', notches: '#94704a', barCount: 2 },
    medianCoverts: { color: '#5c4c3c', tip: '#ead9b4', tipLength: 0.28 },
    tertials: { color: '#988f80', center: '#2c241e', centerWidth: 0.15 },
    scapulars: { color: '#948b7c', center: '#1d1815', centerWidth: 0.35, edge: '#c9b388' },
  },
  tail: {
    color: '#8d8474',
    bars: '#3a3029',
    barCount: 9,
    barWidth: 0.25,
    outer: { color: '#54463a', bars: '#2c241e', tip: '#faf8f2', tipLength: 0.2 },
    outerCount: 2,
  },
  marks: [
    { frame: 'head', stroke: '-1,0.18 -0.4,0.3 0.35,0.46', width: 0.12, color: '#f1e9d6' },
    { frame: 'head', ellipse: [-0.35, 0.78, 0.24, 0.1, -20], color: '#f6f1e4' },
    {
      frame: 'wing',
      box: [0.25, -0.6, 0.7, 0.3],
      pattern: { kind: 'vermiculation', color: '#2c241e', density: 0.7, opacity: 0.6 },
    },
    { frame: 'wing', stroke: '0.78,0.02 0.76,0.2', width: 12, color: '#faf8f2' },
  ],
};

export const figures: Figure[] = [
  europeanNightjar,
  {
    ...europeanNightjar,
    speciesId: 'caprimulgus-aegyptius',
    plumage: 'adult',
    setting: 'shore',
    upperparts: '#cbb794',
    underparts: '#dbc8a4',
    legs: { color: '#a08a72' },
    regions: {
      upperparts: {
        pattern: [
          { kind: 'vermiculation', color: '#8d7a5e', size: 0.9 },
          { kind: 'spots', color: '#4d4032', size: 0.45, density: 0.2 },
        ],
      },
      underparts: { pattern: { kind: 'bars', color: '#9c8666', size: 0.55, weight: 0.7 } },
      face: { color: '#c4a980', pattern: { kind: 'vermiculation', color: '#8d7a5e', size: 0.7 } },
    },
    wing: {
      all: { color: '#bba47e', bars: '#74624a', barCount: 8, barWidth: 0.25 },
      coverts: { color: '#cbb591', tip: '#e9d8b2', tipLength: 0.22 },
      scapulars: { color: '#cbb794', mirror: '#54463a' },
      primaries: { color: '#74624a', notches: '#cbb591', barCount: 8 },
    },
    tail: { color: '#cbb794', bars: '#74624a', barCount: 9, barWidth: 0.16 },
    marks: [
      { frame: 'head', ellipse: [-0.35, 0.78, 0.24, 0.1, -20], color: '#f6f1e4' },
      {
        frame: 'wing',
        box: [0, -0.6, 0.7, 0.3],
        pattern: { kind: 'vermiculation', color: '#74624a', density: 0.7, opacity: 0.6 },
      },
    ],
  },
];

import { earedOwl } from '../bodyPlans/earedOwl';
import { owl } from '../bodyPlans/owl';
import type { Figure } from '../core/types';
import { createOwlBill } from './shared/bills';
import { createScapularSpots } from './shared/raptors';

const longEaredOwl: Figure = {
  speciesId: 'asio-otus',
  plumage: 'adult',
  plan: earedOwl,
  bill: createOwlBill('#2c2a2a'),
  eye: { iris: '#f0801a', ring: '#1d1815', ringWidth: 0.18 },
  legs: { color: '#d4b584', thigh: '#e6c894', feathering: 0.95 },
  upperparts: '#8d7658',
  underparts: '#dcbc88',
  regions: {
    body: {
      pattern: [
        { kind: 'bars', color: '#7a5f42', size: 0.6, density: 0.7, weight: 0.7, opacity: 0.5 },
        { kind: 'streaks', color: '#3a2a1e', size: 1.7, density: 1.1, weight: 0.9 },
      ],
    },
    hood: {
      color: '#9a8466',
      edge: 'soft',
      pattern: [
        { kind: 'vermiculation', color: '#3a2a1e', size: 0.8 },
        { kind: 'mottling', color: '#e2d3b6', size: 0.5, density: 0.5 },
        { kind: 'streaks', color: '#3a2a1e', size: 0.6, density: 0.6 },
      ],
    },
  },
  facialDisc: { color: '#dba562', rim: '#2f241c', brows: '#f6f1e6', size: 1.08 },
  wing: {
    all: { color: '#a08a68', bars: '#4f3e2e' },
    coverts: { color: '#8f7d64', center: '#43342a', centerWidth: 0.25, mirror: '#eadfc8' },
    scapulars: { color: '#8f7d64', center: '#3a2d23', centerWidth: 0.22 },
    primaries: { color: '#c79c5c', bars: '#4f3e2e', barCount: 7 },
  },
  tail: { color: '#b4925f', bars: '#5a4632', barCount: 8 },
  marks: [
    {
      frame: 'head',
      mirror: true,
      layer: 'behind',
      polygon: '0.2,-0.7! 0.3,-1.12 0.52,-1.54! 0.6,-1.12 0.6,-0.6!',
      color: '#c6a36c',
      edge: 'feathered',
    },
    {
      frame: 'head',
      mirror: true,
      layer: 'front',
      stroke: '0.3,-0.6 0.42,-1.05 0.51,-1.5',
      width: [0.04, 0.18, 0.18, 0.03],
      color: '#30251c',
      edge: 'feathered',
    },
    { frame: 'head', mirror: true, ellipse: [0.29, -0.05, 0.13, 0.28], color: '#2f241c', edge: 'soft' },
    {
      frame: 'wing',
      box: [0, -0.6, 0.7, 0.3],
      pattern: { kind: 'vermiculation', color: '#3a2d23', density: 0.5, opacity: 0.6 },
    },
  ],
};

const snowyOwl: Figure = {
  speciesId: 'bubo-scandiacus',
  plumage: 'male',
  plan: owl,
  setting: 'rock',
  proportions: { head: 0.88, plumpness: 1.1, legThickness: 1.4, tailLength: 0.8, tailLift: 14, wingLength: 0.94 },
  bill: createOwlBill('#26262a', 0.24),
  eye: { iris: '#f4cb1e', ring: '#17161a', ringWidth: 0.2, size: 0.85 },
  legs: { color: '#f0efea', thigh: '#ffffff', feathering: 0.95 },
  upperparts: '#f9f9f6',
  underparts: '#f9f9f6',
  facialDisc: { color: '#fcfcfa', rim: '#e4e5e4', brows: '#ffffff' },
  wing: {
    all: '#f5f5f2',
    tertials: { color: '#f5f5f2', mirror: '#4b4540' },
    scapulars: '#f9f9f6',
    primaries: { color: '#f5f5f2', mirror: '#4b4540' },
  },
  tail: '#f3f3ef',
  marks: [
    {
      frame: 'wing',
      layer: 'front',
      polygon: '0.15,0.1 0.2,-0.3 0.55,-0.25 0.55,0.15',
      pattern: { kind: 'scales', color: '#4b4540', size: 0.8, density: 0.15, weight: 1.6 },
    },
  ],
};

export const figures: Figure[] = [
  longEaredOwl,
  {
    ...longEaredOwl,
    speciesId: 'asio-flammeus',
    plumage: 'adult',
    setting: 'post',
    proportions: { wingLength: 1.06, plumpness: 1.06 },
    eye: { iris: '#f4d428', ring: '#1d1815', ringWidth: 0.2, size: 0.88 },
    upperparts: '#b4935e',
    underparts: '#f0e2c0',
    regions: {
      breast: { color: '#dfc48e', pattern: { kind: 'streaks', color: '#4a3522', size: 1.3, density: 1.3 } },
      belly: { pattern: { kind: 'streaks', color: '#5f452c', size: 1.4, density: 0.6, weight: 0.5 } },
      flanks: { pattern: { kind: 'streaks', color: '#5f452c', size: 1.4, density: 0.6, weight: 0.5 } },
      hood: {
        color: '#cfb27a',
        edge: 'soft',
        pattern: { kind: 'streaks', color: '#4a3522', size: 0.75, density: 1.3, weight: 1.2 },
      },
    },
    facialDisc: { color: '#e9dcc0', rim: '#8a6f48', brows: '#faf6ec', size: 1.08 },
    wing: {
      all: { color: '#d2b277', bars: '#4f3a27', barWidth: 0.5, barCount: 5 },
      coverts: { color: '#57402b', notches: '#e6cf9c', barCount: 2, edge: '#d2b277' },
      scapulars: { color: '#d9bd85', center: '#4a3522', centerWidth: 0.55 },
    },
    tail: { color: '#dcc08a', bars: '#4f3a27', barCount: 5 },
    marks: [
      { frame: 'head', mirror: true, layer: 'behind', polygon: '0.1,-0.8! 0.24,-1.06! 0.34,-0.76!', color: '#5f452c' },
      { frame: 'head', mirror: true, ellipse: [0.37, -0.05, 0.25, 0.22, 15], color: '#1f1916' },
    ],
  },
  {
    ...longEaredOwl,
    speciesId: 'bubo-bubo',
    plumage: 'adult',
    plan: owl,
    setting: 'rock',
    proportions: { head: 0.92, plumpness: 1.14, legThickness: 1.5, tailLength: 0.85, tailLift: 10, wingLength: 0.95 },
    bill: createOwlBill('#26262a', 0.34),
    eye: { iris: '#ee6c12', ring: '#1d1815', ringWidth: 0.16, size: 1.08, brow: true },
    upperparts: '#85623a',
    underparts: '#d5a661',
    regions: {
      body: {
        pattern: [
          { kind: 'vermiculation', color: '#6b4a2a', density: 0.7, opacity: 0.7 },
          { kind: 'streaks', color: '#33241a', size: 1.5, density: 0.5, weight: 0.5 },
        ],
      },
      breast: { pattern: { kind: 'streaks', color: '#261c15', size: 1.7, density: 0.9, weight: 1.6 } },
      hood: {
        color: '#a47c48',
        edge: 'soft',
        pattern: [
          { kind: 'mottling', color: '#dcb97e', size: 0.5, density: 0.5 },
          { kind: 'streaks', color: '#261c15', size: 0.7, density: 1.1, weight: 1.3 },
        ],
      },
    },
    facialDisc: { color: '#b49a72', rim: '#6b5033', brows: '#dccdb0' },
    wing: {
      all: { color: '#b0874e', bars: '#3b2b1e', barWidth: 0.5 },
      coverts: { color: '#3f2e20', notches: '#c49a5c', barCount: 3 },
      scapulars: { color: '#b0874e', center: '#2c2118', notches: '#d9b679', barCount: 3 },
    },
    marks: [
      {
        frame: 'head',
        mirror: true,
        layer: 'front',
        polygon: '0.14,-0.32! 0.46,-0.8 1.12,-1.24! 1,-1.02! 1.1,-1! 0.8,-0.7 0.5,-0.46',
        color: '#2f231a',
        edge: 'feathered',
      },
      {
        frame: 'head',
        mirror: true,
        layer: 'front',
        stroke: '0.45,-0.46 0.78,-0.7 1.02,-0.98',
        width: 0.07,
        color: '#b98f54',
        edge: 'feathered',
      },
      { frame: 'head', stroke: '-0.5,0.6 0,0.76 0.5,0.6', width: 0.2, color: '#eadfc8', edge: 'soft' },
    ],
  },
  snowyOwl,
  {
    ...snowyOwl,
    speciesId: 'bubo-scandiacus',
    plumage: 'female',
    regions: {
      body: { pattern: { kind: 'bars', color: '#463d36', size: 0.9, density: 0.55, weight: 1.2 } },
      crown: { pattern: { kind: 'spots', color: '#463d36', size: 0.65, density: 0.9 } },
    },
    wing: {
      all: { color: '#f5f5f2', bars: '#463d36', barWidth: 0.28 },
      coverts: { color: '#f5f5f2', bars: '#463d36', barCount: 2, barWidth: 0.3 },
      scapulars: { color: '#f5f5f2', bars: '#463d36', barCount: 3, barWidth: 0.3 },
    },
    tail: { color: '#f3f3ef', bars: '#463d36', barCount: 5, barWidth: 0.25 },
    marks: [],
  },
  {
    ...longEaredOwl,
    speciesId: 'otus-scops',
    plumage: 'adult',
    proportions: { head: 1.06, wingLength: 0.92, tailLength: 0.85 },
    eye: { iris: '#eed838', ring: '#1d1815', ringWidth: 0.14 },
    legs: { color: '#98897a', thigh: '#b9ad9c', feathering: 0.85 },
    upperparts: '#8c8072',
    underparts: '#b3a999',
    regions: {
      body: {
        pattern: [
          { kind: 'vermiculation', color: '#54493f', density: 1.2 },
          { kind: 'mottling', color: '#e6e0d3', density: 0.3 },
          { kind: 'streaks', color: '#2c2520', size: 1.8, density: 0.5, weight: 0.55 },
        ],
      },
      hood: {
        color: '#93877a',
        edge: 'soft',
        pattern: [
          { kind: 'vermiculation', color: '#463c34', size: 0.8 },
          { kind: 'streaks', color: '#2c2520', size: 0.7, density: 0.5 },
        ],
      },
    },
    facialDisc: { color: '#aaa194', rim: '#54412f', brows: '#d6d0c4' },
    wing: {
      all: { color: '#857869', bars: '#c6bba8', barWidth: 0.22 },
      coverts: { color: '#927e68', center: '#3a3029', centerWidth: 0.12 },
      scapulars: { color: '#927e68', center: '#3a3029', centerWidth: 0.12 },
    },
    tail: { color: '#857869', bars: '#c6bba8', barWidth: 0.22 },
    marks: [
      {
        frame: 'head',
        mirror: true,
        layer: 'behind',
        polygon: '0.42,-0.68! 0.58,-0.92 0.76,-1.1! 0.75,-0.94! 0.85,-1! 0.8,-0.74 0.8,-0.45!',
        color: '#85786a',
        edge: 'feathered',
        pattern: { kind: 'streaks', color: '#3a3029', size: 0.5 },
      },
      createScapularSpots('#f1ebdc'),
    ],
  },
];

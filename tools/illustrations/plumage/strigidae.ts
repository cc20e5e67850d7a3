import { hawkOwl } from '../bodyPlans/hawkOwl';
import { owl } from '../bodyPlans/owl';
import { smallOwl } from '../bodyPlans/smallOwl';
import type { Figure, Mark } from '../core/types';
import { createOwlBill } from './shared/bills';
import { createScapularSpots } from './shared/raptors';

const tawnyOwl: Figure = {
  speciesId: 'strix-aluco',
  plumage: 'adult',
  plan: owl,
  bill: createOwlBill('#d9cf98', 0.32),
  eye: { iris: '#15100e', ring: '#8d6448', ringWidth: 0.12 },
  legs: { color: '#cdbb9c', thigh: '#e6d6b8', feathering: 0.95 },
  upperparts: '#94663f',
  underparts: '#dcc29a',
  regions: {
    body: {
      pattern: [
        { kind: 'bars', color: '#9a6c42', size: 0.7, density: 0.7, opacity: 0.55 },
        { kind: 'streaks', color: '#4a3120', size: 1.8, density: 0.9, weight: 0.8 },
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
    createScapularSpots('#f7f1e2'),
  ],
};

const borealOwl: Figure = {
  speciesId: 'aegolius-funereus',
  plumage: 'adult',
  plan: smallOwl,
  setting: 'conifer',
  proportions: { head: 1.08 },
  bill: createOwlBill('#d8cf9f', 0.25),
  eye: { iris: '#f2cf25', ring: '#1d1815', ringWidth: 0.2 },
  legs: { color: '#e9e4d8', thigh: '#ffffff', feathering: 0.95 },
  upperparts: '#614a38',
  underparts: '#efeae0',
  regions: {
    body: { pattern: { kind: 'mottling', color: '#8d6f55', size: 1.5, density: 1.1, opacity: 0.75 } },
    hood: { color: '#58422f', edge: 'soft' },
    crown: { pattern: { kind: 'spots', color: '#f6f2e8', size: 0.7, density: 1.1 } },
  },
  facialDisc: { color: '#efece4', rim: '#2f241c', brows: '#ffffff', size: 1.1 },
  wing: {
    all: { color: '#5f4937', notches: '#eee8da', barCount: 4, barWidth: 0.25 },
    coverts: { color: '#614a38', mirror: '#f6f2e8' },
    scapulars: '#614a38',
  },
  tail: { color: '#5f4937', bars: '#e2dac8', barCount: 4, barWidth: 0.12 },
  marks: [
    {
      frame: 'head',
      mirror: true,
      stroke: '0.2,-0.14 0.2,-0.4 0.42,-0.64',
      width: [0.12, 0.12, 0.05],
      color: '#2f241c',
    },
    createScapularSpots('#f7f3ea'),
  ],
};

export const figures: Figure[] = [
  tawnyOwl,
  {
    ...tawnyOwl,
    speciesId: 'strix-uralensis',
    plumage: 'adult',
    proportions: { tailLength: 1.55, tailShape: 'graduated', tailWidth: 1.15 },
    bill: createOwlBill('#e6b62e'),
    eye: { iris: '#15100e', size: 0.7 },
    legs: { color: '#d9d2c2', thigh: '#ece6d8', feathering: 0.95 },
    upperparts: '#b0a592',
    underparts: '#e9e3d5',
    regions: {
      body: { pattern: { kind: 'streaks', color: '#54463a', size: 2, density: 1.1, weight: 0.8 } },
      hood: {
        color: '#d3cab8',
        edge: 'soft',
        pattern: { kind: 'streaks', color: '#54463a', size: 0.9, density: 1.1, weight: 1.2 },
      },
    },
    facialDisc: { color: '#d6cfc0', rim: '#85786a', size: 1.1 },
    wing: {
      all: { color: '#c6bca8', bars: '#63554a', barWidth: 0.5 },
      coverts: { color: '#b8ad99', center: '#5c4e42', centerWidth: 0.4 },
      scapulars: { color: '#cfc6b4', center: '#54463a', centerWidth: 0.3 },
    },
    tail: { color: '#c6bca8', bars: '#63554a', barWidth: 0.5 },
    marks: [createScapularSpots('#f7f3ea')],
  },
  {
    ...tawnyOwl,
    speciesId: 'strix-nebulosa',
    plumage: 'adult',
    setting: 'post',
    proportions: { head: 1.14, tailLength: 1.4 },
    bill: createOwlBill('#e2cb5e', 0.24),
    eye: { iris: '#f2d430', ring: '#26242a', ringWidth: 0.3, size: 0.58 },
    legs: { color: '#a8a6a2', thigh: '#c4c2be', feathering: 0.95 },
    upperparts: '#7d7b79',
    underparts: '#c4c3c0',
    regions: {
      body: {
        pattern: [
          { kind: 'bars', color: '#66625f', size: 0.7, density: 0.8, weight: 0.8, opacity: 0.6 },
          { kind: 'streaks', color: '#45413f', size: 1.9, weight: 0.9 },
        ],
      },
      hood: {
        color: '#8c8a87',
        edge: 'soft',
        pattern: [
          { kind: 'vermiculation', color: '#35322f', size: 0.9 },
          { kind: 'mottling', color: '#d9d8d4', size: 0.5, density: 0.5 },
        ],
      },
    },
    facialDisc: { color: '#c2c1be', rim: '#3b3735', size: 1.17 },
    wing: {
      all: { color: '#9a9793', bars: '#4c4845', barWidth: 0.5 },
      coverts: { color: '#888582', center: '#4c4845', centerWidth: 0.3, mirror: '#d9d8d4' },
      scapulars: { color: '#8f8d8a', center: '#45413f', centerWidth: 0.25 },
    },
    tail: { color: '#9a9793', bars: '#4c4845', barWidth: 0.5 },
    marks: [
      ...[0.2, 0.3, 0.4, 0.5].map((radius): Mark => ({
        frame: 'head',
        mirror: true,
        stroke: `0.24,${-0.04 - radius} ${0.3 + radius * 0.65},${-0.04 - radius * 0.75} ${0.32 + radius},0 ${0.3 + radius * 0.65},${radius * 0.85} 0.22,${radius * 1.1}`,
        width: 0.04,
        color: '#55514e',
        edge: 'sharp',
      })),
      { frame: 'head', mirror: true, stroke: '0.34,-0.4 0.12,-0.26 0.08,0 0.26,0.26', width: 0.14, color: '#fafaf6' },
      {
        frame: 'head',
        polygon: '0,0.3! 0.13,0.5 0.18,0.74! 0,0.7 -0.18,0.74! -0.13,0.5',
        color: '#2c2929',
        edge: 'soft',
      },
      { frame: 'head', mirror: true, stroke: '0.14,0.66 0.36,0.68 0.58,0.58', width: 0.12, color: '#fafaf6' },
      createScapularSpots('#e4e3df'),
    ],
  },
  borealOwl,
  {
    ...borealOwl,
    speciesId: 'aegolius-funereus',
    plumage: 'juvenile',
    upperparts: '#4a3427',
    underparts: '#57402f',
    regions: {},
    facialDisc: { color: '#33261e', rim: '#2a1f19', brows: '#f3efe6', size: 1.1 },
    wing: {
      all: { color: '#4f3a2b', notches: '#eee8da', barCount: 4, barWidth: 0.25 },
      coverts: '#4f3a2b',
      scapulars: '#4f3a2b',
    },
    marks: [],
  },
  {
    ...borealOwl,
    speciesId: 'glaucidium-passerinum',
    plumage: 'adult',
    proportions: { head: 0.92, neck: 0.9, plumpness: 0.92, tailLift: 28, tailLength: 1.35, wingLength: 0.92 },
    bill: createOwlBill('#dccb62', 0.27),
    eye: { iris: '#f2d430', ring: '#1d1815', ringWidth: 0.16, size: 0.85 },
    upperparts: '#65564a',
    underparts: '#f3f0e8',
    regions: {
      belly: { pattern: { kind: 'streaks', color: '#5c4a3b', size: 1.6 } },
      flanks: { pattern: { kind: 'streaks', color: '#5c4a3b', size: 1.6, density: 0.7 } },
      breast: { pattern: { kind: 'streaks', color: '#5c4a3b', size: 1.4, density: 0.9 } },
      hood: { color: '#6b5c4e', edge: 'soft', pattern: { kind: 'spots', color: '#e9e2d2', size: 0.45, density: 0.5 } },
    },
    facialDisc: { color: '#83766a', rim: '#6b5c4e', rings: '#eee9dd', size: 0.92 },
    wing: {
      all: { color: '#5c4e42', notches: '#e2dac8', barCount: 5, barWidth: 0.2 },
      coverts: { color: '#65564a', mirror: '#e9e2d2' },
      scapulars: { color: '#65564a', mirror: '#d6ccb8' },
    },
    tail: { color: '#54463b', bars: '#eee8da', barCount: 5, barWidth: 0.15 },
    marks: [
      {
        frame: 'body',
        polygon: '1.7,0.45 1.8,0.78 2.6,0.72 3.2,0.5',
        color: '#7a6856',
        edge: 'soft',
        pattern: { kind: 'bars', color: '#e6dfd0', size: 0.7, density: 0.6 },
      },
      { frame: 'head', mirror: true, stroke: '0.1,-0.12 0.24,-0.3 0.52,-0.32', width: 0.09, color: '#faf7ef' },
      { frame: 'head', mirror: true, stroke: '0.06,0.3 0.26,0.44 0.56,0.42', width: 0.12, color: '#faf7ef' },
    ],
  },
  {
    ...borealOwl,
    speciesId: 'athene-noctua',
    plumage: 'adult',
    setting: 'post',
    proportions: { head: 0.94, neck: 0.8, legLength: 1.35, tailLength: 0.8 },
    bill: createOwlBill('#cfc874', 0.27),
    eye: { iris: '#eedb3e', ring: '#1d1815', ringWidth: 0.18, brow: true },
    upperparts: '#7d654c',
    underparts: '#ede4d0',
    regions: {
      body: { pattern: { kind: 'streaks', color: '#7a5f44', size: 1.6, density: 1.1, weight: 1.6 } },
      hood: {
        color: '#7d654c',
        edge: 'soft',
        pattern: { kind: 'streaks', color: '#ede4d0', size: 0.5, density: 0.7, weight: 1.4 },
      },
    },
    facialDisc: { color: '#b3a186', rim: '#7d654c', size: 0.95 },
    wing: {
      all: { color: '#755d45', bars: '#e2d6bc', barCount: 5, barWidth: 0.28 },
      coverts: { color: '#7d654c', tip: '#f1e9d6', tipLength: 0.2 },
      scapulars: { color: '#7d654c', mirror: '#f1e9d6' },
    },
    tail: { color: '#755d45', bars: '#d6c6a6', barCount: 4, barWidth: 0.3 },
    marks: [
      { frame: 'head', mirror: true, stroke: '0.05,-0.1 0.3,-0.33 0.72,-0.34', width: 0.14, color: '#faf7ef' },
      { frame: 'head', mirror: true, stroke: '0,0.5 0.4,0.54 0.8,0.3', width: 0.16, color: '#faf7ef' },
      createScapularSpots('#f7f3ea'),
    ],
  },
  {
    ...borealOwl,
    speciesId: 'surnia-ulula',
    plumage: 'adult',
    plan: hawkOwl,
    proportions: {},
    bill: createOwlBill('#e2d072'),
    upperparts: '#4b4039',
    underparts: '#f3f1ea',
    regions: {
      underparts: { pattern: { kind: 'bars', color: '#4b4039', size: 0.8, density: 1.2 } },
      hood: { color: '#3b332f', edge: 'soft' },
      crown: { pattern: { kind: 'spots', color: '#f6f4ee', size: 0.55, density: 2 } },
    },
    facialDisc: { color: '#ebeae5', rim: '#b5b1aa', brows: '#ffffff' },
    wing: {
      all: { color: '#4b4039', notches: '#e9e5da', barCount: 5, barWidth: 0.22 },
      coverts: { color: '#4f443c', mirror: '#f3f1ea' },
      scapulars: { color: '#4f443c', tip: '#ebe8df', tipLength: 0.3 },
    },
    tail: { color: '#4f443c', bars: '#dcd7ca', barCount: 9, barWidth: 0.15 },
    marks: [
      { frame: 'head', mirror: true, ellipse: [0.95, 0.1, 0.14, 0.5], color: '#ebeae5' },
      {
        frame: 'head',
        mirror: true,
        stroke: '0.5,-0.58 0.76,-0.2 0.74,0.28 0.5,0.68',
        width: [0.08, 0.18, 0.2, 0.1],
        color: '#18161a',
      },
      { frame: 'head', stroke: '-0.45,0.62 0,0.6 0.45,0.62', width: 0.26, color: '#4b4039', edge: 'soft' },
      { frame: 'body', box: [1.62, 0.4, 1.9, 1.2], color: '#f3f1ea', edge: 'soft' },
    ],
  },
];

import { starling } from '../bodyPlans/starling';
import type { Bill, Figure } from '../core/types';
import { head } from './shared/marks';
import { sharpenEdge } from './shared/paints';
import { createBodyStreaks, createFringedWing } from './shared/songbirds';

const STARLING_BILL: Bill = { shape: 'dagger', length: 1.02, depth: 0.31, color: '#f0cd32' };
const STARLING: Figure = {
  speciesId: 'sturnus-vulgaris',
  plumage: 'summer',
  plan: starling,
  bill: { ...STARLING_BILL, base: '#b9c4c0', baseLength: 0.15 },
  legs: { color: '#c4745c' },
  upperparts: '#1c2f2b',
  underparts: '#1b2126',
  regions: {
    breast: '#1b3f35',
    mantle: '#1f4035',
    flanks: '#232548',
    hood: { color: '#36244a', edge: 'diffuse' },
    crown: { color: '#1d2c2d', edge: 'soft' },
  },
  wing: {
    ...createFringedWing('#23252a', '#a98c60', '#1f3a38', 1.8),
    secondaries: { color: '#1f3146', edge: '#a98c60' },
  },
  tail: { color: '#2a2a2e', edge: '#9a815c' },
  marks: [
    {
      frame: 'body',
      box: [1.7, 0.03, 5.8, 0.4],
      pattern: { kind: 'drops', color: '#d8c294', size: 0.55, density: 0.55 },
    },
    {
      frame: 'body',
      box: [3, 0.55, 5.9, 0.97],
      pattern: { kind: 'drops', color: '#eae4d4', size: 0.55, density: 0.35 },
    },
    createBodyStreaks([1, 0.5, 2.8, 1], '#3f7f6c', 0.7, 0.6),
  ],
};
const ROSY_STARLING: Figure = {
  speciesId: 'pastor-roseus',
  plumage: 'adult',
  plan: starling,
  bill: { shape: 'thin', length: 0.76, depth: 0.35, curve: 0.04, color: '#eba98a', base: '#2a2630', baseLength: 0.18 },
  legs: { color: '#dda08a', thigh: '#1a1a22' },
  upperparts: '#eebcbc',
  underparts: '#f2c6c4',
  regions: { undertailCoverts: '#1a1a22' },
  crest: { color: '#1f1b2b', length: 1.35, angle: -38, spread: 24, position: [0.42, -0.5] },
  wing: createFringedWing('#191c23', '#31474d', '#1b2029'),
  tail: { color: '#191c23', edge: '#31474d' },
  marks: [{ frame: 'body', polygon: '-1,-1! 1.9,-0.2! 1.9,0.45 2.35,0.7 2.55,1.2! -1,1.2!', color: '#1f1b2b' }],
};
const GLOSSY_BASE = {
  plumage: 'adult',
  plan: starling,
  bill: { shape: 'thin', length: 0.72, depth: 0.32, color: '#1c1c21' },
  legs: { color: '#222227' },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  STARLING,
  {
    ...STARLING,
    plumage: 'winter',
    bill: { ...STARLING_BILL, color: '#3a3634' },
    legs: { color: '#94604c' },
    wing: createFringedWing('#23252a', '#c09c66', '#24332f', 3),
    marks: [
      { frame: 'body', box: [1.4, 0.03, 5.8, 0.42], pattern: { kind: 'drops', color: '#dcbf8a', size: 0.7 } },
      {
        frame: 'body',
        box: [1.4, 0.45, 5.9, 0.98],
        pattern: { kind: 'drops', color: '#f6f3ea', size: 0.8, density: 1.1 },
      },
      { frame: 'body', box: [0.3, 0.03, 1.4, 0.97], pattern: { kind: 'drops', color: '#e6dac0', size: 0.42 } },
    ],
  },
  {
    ...STARLING,
    plumage: 'juvenile',
    bill: { ...STARLING_BILL, length: 0.9, color: '#3a3430' },
    legs: { color: '#7d5c4c' },
    upperparts: '#82735f',
    underparts: '#998b78',
    regions: { throat: { color: '#e3dccb', edge: 'soft' }, lores: '#463c33' },
    wing: createFringedWing('#5d5042', '#b09570', '#82735f'),
    tail: { color: '#5d5042', edge: '#9a8666' },
    marks: [createBodyStreaks([2.8, 0.65, 4.8, 1], '#d6cdba', 0.9, 1)],
  },
  ROSY_STARLING,
  {
    ...ROSY_STARLING,
    plumage: 'juvenile',
    bill: { shape: 'thin', length: 0.72, depth: 0.35, color: '#e6c258', tip: '#a98a58' },
    legs: { color: '#d3a58c' },
    upperparts: '#b9a88e',
    underparts: '#e2d8c4',
    regions: { rump: '#d6c9b0' },
    crest: undefined,
    wing: createFringedWing('#54483c', '#cdbc9c', '#a3927a'),
    tail: { color: '#54483c', edge: '#b9a88e' },
    marks: [],
  },
  {
    speciesId: 'acridotheres-tristis',
    plumage: 'adult',
    plan: starling,
    proportions: { tailLength: 1.25, legLength: 1.08, legThickness: 1.15, head: 1.05, wingProjection: 0.2 },
    bill: { shape: 'stout', length: 0.72, depth: 0.35, color: '#f2c526' },
    legs: { color: '#e9bf34' },
    upperparts: '#6b4a38',
    underparts: '#7c5843',
    regions: { hood: { color: '#1c1b20', edge: 'soft' }, vent: '#f8f6ef' },
    wing: {
      ...createFringedWing('#56402f', '#6f503c', '#6b4a38'),
      primaryCoverts: '#f8f6ef',
      primaries: { color: '#1f1d20', base: '#f8f6ef', baseLength: 0.45 },
    },
    tail: { color: '#1f1d20', tip: '#f8f6ef', tipLength: 0.14 },
    marks: [head.fillPolygon('-1,0.06! -0.5,-0.1 -0.3,-0.24 0.16,-0.1! -0.3,0.16', sharpenEdge('#f2c526'))],
  },
  {
    ...GLOSSY_BASE,
    speciesId: 'lamprotornis-chalybaeus',
    proportions: { tailLength: 1.3 },
    eye: { iris: '#f5b922', size: 1.2 },
    upperparts: '#15848a',
    underparts: '#16758f',
    regions: { flanks: '#3a42a8', belly: '#47379a', rump: '#1a68ad', mask: '#1a2c7c' },
    wing: {
      ...createFringedWing('#13706f', '#2aa39c', '#178c8a'),
      medianCoverts: { color: '#178c8a', tip: '#101c33', tipLength: 0.22 },
      greaterCoverts: { color: '#178c8a', tip: '#101c33', tipLength: 0.13 },
    },
    tail: { color: '#14627f', edge: '#2590a6' },
  },
  {
    ...GLOSSY_BASE,
    speciesId: 'lamprotornis-purpureus',
    proportions: { head: 1.08 },
    eye: { iris: '#f8d122', size: 1.65 },
    upperparts: '#177f8a',
    underparts: '#4a349c',
    regions: { hood: { color: '#53329f', edge: 'soft' }, rump: '#2a50ad', lores: '#191830' },
    wing: {
      ...createFringedWing('#136a74', '#2a9ea3', '#17858c'),
      greaterCoverts: { color: '#17858c', tip: '#101c33', tipLength: 0.1 },
    },
    tail: { color: '#3a379a', edge: '#5558bd' },
  },
];

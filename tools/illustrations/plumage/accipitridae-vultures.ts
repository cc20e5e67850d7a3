import { eagle } from '../bodyPlans/eagle';
import { vulture } from '../bodyPlans/vulture';
import type { Color, Figure, Mark } from '../core/types';

function createRuff(color: Color, streakColor: Color): Mark {
  return {
    frame: 'plan',
    layer: 'front',
    polygon: '268,236 312,214 334,156 384,140 424,176 394,226 336,274 288,280',
    color,
    edge: 'feathered',
    pattern: { kind: 'streaks', color: streakColor, size: 0.7, density: 1.3 },
  };
}

const griffonVulture: Figure = {
  speciesId: 'gyps-fulvus',
  plumage: 'adult',
  plan: vulture,
  bill: { shape: 'hooked', length: 1.05, depth: 0.72, color: '#d6c692', cere: '#6d7078' },
  eye: { iris: '#b98f3c', brow: true },
  legs: { color: '#8b8f94', thigh: '#d9c7a6', feathering: 0.66 },
  upperparts: '#b8905e',
  underparts: '#ac7f4f',
  regions: {
    underparts: { pattern: { kind: 'streaks', color: '#d6b88a', size: 1.1 } },
    hood: '#e9e5dc',
    neck: '#e2ded6',
    lores: '#9a9da4',
  },
  wing: {
    all: '#33291f',
    coverts: { color: '#c09a68', edge: '#d8bb8e' },
    greaterCoverts: { color: '#6b4f33', edge: '#cfae7e', edgeWidth: 3 },
    scapulars: { color: '#b8905e', edge: '#d3b485' },
    primaries: '#211c1a',
  },
  tail: '#28211d',
  marks: [createRuff('#f6f2e8', '#cfc4ae')],
};

export const figures: Figure[] = [
  griffonVulture,
  {
    ...griffonVulture,
    speciesId: 'aegypius-monachus',
    plumage: 'adult',
    proportions: { head: 1.12 },
    bill: { shape: 'hooked', length: 1.05, depth: 0.84, color: '#4a423c', cere: '#a9b4cf' },
    eye: { iris: '#4a3018' },
    legs: { color: '#c3c2c4', thigh: '#362a22', feathering: 0.76 },
    upperparts: '#382b23',
    underparts: '#33271f',
    regions: {
      underparts: { pattern: { kind: 'streaks', color: '#54402f', size: 1.1 } },
      hood: '#b5b6c0',
      crown: '#cbbfa9',
      mask: '#2c231e',
      throat: '#2c231e',
    },
    wing: {
      all: '#29221e',
      coverts: { color: '#3c2e24', edge: '#574435' },
      scapulars: { color: '#3c2e24', edge: '#574435' },
    },
    marks: [createRuff('#5b4634', '#2c231e')],
  },
  {
    speciesId: 'neophron-percnopterus',
    plumage: 'adult',
    plan: eagle,
    proportions: { head: 0.84, plumpness: 0.9, tailShape: 'graduated', tailLength: 1.1, legThickness: 0.75 },
    bill: { shape: 'hooked', length: 1.1, depth: 0.56, color: '#f0b223', tip: '#26272b', tipLength: 0.3 },
    eye: { iris: '#7a2e18' },
    legs: { color: '#dcb69a', feathering: 0.6 },
    upperparts: '#ece4d0',
    underparts: '#f1ebdb',
    regions: { hood: { color: '#eadbb5', edge: 'soft', pattern: { kind: 'streaks', color: '#cbb583', size: 0.8 } } },
    wing: {
      all: '#232124',
      coverts: { color: '#efe8d7', edge: '#d3c7ab' },
      scapulars: { color: '#efe8d7', edge: '#d3c7ab' },
      tertials: '#b4aa98',
      secondaries: { color: '#2a282b', edge: '#a9a59e' },
    },
    tail: '#f6f3ea',
    crest: { color: '#eadbb5', length: 1.5, angle: -25, spread: 50, count: 7, position: [0.35, -0.2] },
    marks: [{ frame: 'head', polygon: '-1.3,-0.7! -0.3,-0.7 0.15,-0.15 0,0.5 -0.5,0.9 -1.3,0.8!', color: '#f0b223' }],
  },
  {
    speciesId: 'gypaetus-barbatus',
    plumage: 'adult',
    plan: eagle,
    proportions: { tailShape: 'graduated', tailLength: 1.35, wingLength: 1.04, legLength: 0.92 },
    bill: { shape: 'hooked', length: 0.95, depth: 0.56, color: '#a49c8c' },
    eye: { iris: '#f1e7b6', ring: '#d0261e', ringWidth: 0.4 },
    legs: { color: '#8b8f94', thigh: '#e2a75f', feathering: 0.97 },
    upperparts: '#3b3e45',
    underparts: '#dd9a4f',
    regions: {
      hood: { color: '#e0a159', pattern: { kind: 'streaks', color: '#c27a35', size: 0.7 } },
      face: '#f2e4c6',
      crown: '#f2e8d0',
    },
    wing: {
      all: '#383a40',
      coverts: { color: '#33353b', center: '#d9d6cb', centerWidth: 0.1 },
      scapulars: { color: '#3e4148', center: '#d9d6cb', centerWidth: 0.08 },
      primaries: '#26272b',
    },
    tail: '#3e4046',
    marks: [
      { frame: 'head', stroke: '-1.1,0.1 -0.6,-0.18 0,-0.36', width: [0.4, 0.44, 0.05], color: '#18181b' },
      {
        frame: 'head',
        layer: 'front',
        polygon: '-0.8,-0.1 -1.12,-0.12 -1.24,0.5 -1.18,1! -0.94,0.55',
        color: '#18181b',
        edge: 'feathered',
      },
    ],
  },
];

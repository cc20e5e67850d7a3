import { swiftFromAbove, swiftFromBelow } from '../bodyPlans/sickleWingedSwift';
import type { Color, Figure, Mark } from '../core/types';
import { body } from './shared/marks';

function createRumpBand(startX: number, endX: number): Mark {
  return { frame: 'body', box: [startX, -1, endX, 2], color: '#f7f6f1' };
}

function createTailSpines(color: Color): Mark[] {
  return [-0.3, -0.15, 0, 0.15, 0.3].map((y) => ({
    frame: 'tail',
    layer: 'behind',
    stroke: `0.8,${y} 1.12,${y}`,
    width: [4, 1],
    color,
  }));
}

const commonSwift: Figure = {
  speciesId: 'apus-apus',
  plumage: 'adult',
  plan: swiftFromBelow,
  bill: { shape: 'thin', length: 0.22, depth: 0.18, curve: 0.2, color: '#1b1b1f' },
  upperparts: '#362f2c',
  underparts: '#38312d',
  regions: { throat: { color: '#bdb6ab', edge: 'soft' } },
  wing: { all: '#4a433f', coverts: '#302a27', primaryCoverts: '#38312d' },
  tail: '#38322f',
  hasBoldContour: true,
};

const pacificSwift: Figure = {
  ...commonSwift,
  speciesId: 'apus-pacificus',
  plumage: 'adult',
  plan: swiftFromAbove,
  proportions: { tailLength: 1.12, plumpness: 0.92 },
  upperparts: '#2b2829',
  underparts: '#2b2829',
  regions: {
    body: { pattern: { kind: 'scales', color: '#77726d', size: 0.7, density: 0.8, weight: 0.6 } },
    head: '#453f3c',
    throat: '#e4e0d8',
  },
  wing: { all: '#363233', coverts: '#29272a' },
  tail: '#2b2829',
  marks: [createRumpBand(4.55, 5.2)],
};

export const figures: Figure[] = [
  commonSwift,
  {
    ...commonSwift,
    speciesId: 'apus-pallidus',
    plumage: 'adult',
    proportions: { tailLength: 0.92, plumpness: 1.08 },
    upperparts: '#7a6c5e',
    underparts: '#736558',
    regions: {
      body: { pattern: { kind: 'scales', color: '#bdb09e', size: 0.75, density: 1.1, weight: 0.8 } },
      face: { color: '#a09482', edge: 'soft' },
      throat: { color: '#ebe6db', edge: 'soft' },
      forehead: '#bdb3a2',
    },
    wing: { all: '#938779', coverts: { color: '#685b4f', edge: '#94877a' }, primaries: '#7d7165' },
    tail: '#6e6256',
    marks: [{ frame: 'head', ellipse: [-0.42, -0.14, 0.3, 0.22], color: '#38312d', edge: 'soft' }],
  },
  {
    ...commonSwift,
    speciesId: 'tachymarptis-melba',
    plumage: 'adult',
    proportions: { tailLength: 0.88, plumpness: 1.12 },
    upperparts: '#77685a',
    underparts: '#77685a',
    regions: { throat: '#faf9f4' },
    wing: { all: '#85796c', coverts: '#5f5246' },
    tail: '#6b5e51',
    marks: [
      { frame: 'body', polygon: '2.2,0.06! 3.5,0.04 4.6,0.25 4.8,0.5 4.6,0.75 3.5,0.96 2.2,0.94!', color: '#faf9f4' },
      { frame: 'body', box: [0.9, 0.45, 1.55, 1.2], color: '#faf9f4' },
    ],
  },
  pacificSwift,
  {
    ...pacificSwift,
    speciesId: 'apus-caffer',
    plumage: 'adult',
    proportions: { tailLength: 1.18, tailWidth: 0.7, plumpness: 0.85 },
    upperparts: '#1e2029',
    underparts: '#1e2029',
    regions: { forehead: '#77726d', throat: '#f7f6f1' },
    wing: { all: '#2f2f35', coverts: '#1e2029', secondaries: { color: '#2f2f35', tip: '#dedcd6', tipLength: 0.08 } },
    marks: [createRumpBand(4.8, 5.15)],
  },
  {
    ...pacificSwift,
    speciesId: 'apus-affinis',
    plumage: 'adult',
    proportions: { tailShape: 'square', tailLength: 0.66, tailWidth: 0.8, plumpness: 1.12 },
    upperparts: '#232329',
    underparts: '#232329',
    regions: { forehead: '#a19b93', throat: '#f7f6f1' },
    tail: '#55504d',
    marks: [createRumpBand(4.2, 5.3)],
  },
  {
    ...commonSwift,
    speciesId: 'hirundapus-caudacutus',
    plumage: 'adult',
    proportions: { tailShape: 'square', tailLength: 0.58, tailWidth: 0.6, plumpness: 1.25, head: 1.08 },
    upperparts: '#3d352f',
    underparts: '#54453a',
    regions: { crown: '#232a2c', throat: '#faf9f4', forehead: '#eeece4' },
    wing: { all: '#45454a', coverts: '#26272b' },
    tail: '#222a2c',
    marks: [
      body.fillBox([0.3, 0.58, 1.75, 1.2], '#faf9f4'),
      { frame: 'body', stroke: '4.1,0.08 5,0.2 5.6,0.5 5,0.8 4.1,0.92', width: [4, 22, 34, 22, 4], color: '#faf9f4' },
      { frame: 'body', box: [5.2, -1, 7, 2], color: '#faf9f4' },
      ...createTailSpines('#222a2c'),
    ],
  },
  {
    ...commonSwift,
    speciesId: 'chaetura-pelagica',
    plumage: 'adult',
    proportions: { tailShape: 'rounded', tailLength: 0.56, tailWidth: 0.55 },
    upperparts: '#544d48',
    underparts: '#5c554f',
    regions: { foreneck: '#928b82', throat: { color: '#b4ada3', edge: 'soft' } },
    wing: { all: '#68625d', coverts: '#403a37' },
    tail: '#4d4743',
    marks: createTailSpines('#38322f'),
  },
];

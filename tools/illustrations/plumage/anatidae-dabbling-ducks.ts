import { dabblingDuck } from '../bodyPlans/dabblingDuck';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'anas-platyrhynchos',
    plumage: 'male',
    plan: dabblingDuck,
    bill: { shape: 'duck', length: 1.25, depth: 0.6, color: '#dcc23c', tip: '#3a3422', tipLength: 0.06 },
    upperparts: '#d3d3cf',
    underparts: '#d3d3cf',
    regions: {
      body: { pattern: { kind: 'vermiculation', color: '#7e7e7c', opacity: 0.4 } },
      hood: '#14603f',
      crown: { color: '#103c30', edge: 'soft' },
      earCoverts: { color: '#1f8a56', edge: 'diffuse' },
    },
    wing: {
      all: '#6d6356',
      coverts: '#8c8478',
      scapulars: { color: '#aaa59b', edge: '#8a7c6a' },
      tertials: { color: '#b3afa6', edge: '#6f5a48' },
      secondaries: { color: '#3849b0', bands: [[0.8, 0.9, '#15151a']], tip: '#ffffff', tipLength: 0.1 },
    },
    tail: { color: '#f3f2ec', center: '#c4c0b6' },
    marks: [
      { frame: 'body', box: [2, -1, 5, 0.15], color: '#8c8172' },
      { frame: 'body', polygon: '1.65,-0.2! 2.3,-0.2! 2.55,0.3 3.1,0.6 3.3,1.1! 1.65,1.1!', color: '#5d3427' },
      { frame: 'body', box: [1.58, -1, 1.7, 2], color: '#ffffff' },
      { frame: 'body', box: [4.85, 0.3, 5.1, 2], color: '#f6f6f2' },
      { frame: 'body', box: [5.05, -1, 7, 2], color: '#14181a' },
      {
        frame: 'plan',
        layer: 'behind',
        stroke: '780,396 814,374 816,350 798,346 796,360',
        width: [14, 10, 7, 2],
        color: '#14181a',
      },
    ],
  },
  {
    speciesId: 'anas-platyrhynchos',
    plumage: 'female',
    plan: dabblingDuck,
    bill: { shape: 'duck', length: 1.22, depth: 0.58, color: '#dd8a30', tip: '#3a3022', tipLength: 0.06 },
    upperparts: '#a98558',
    underparts: '#c19c68',
    regions: {
      body: { pattern: { kind: 'chevrons', color: '#553c26', size: 1.15, weight: 1.5, density: 1.3 } },
      hood: { color: '#cdb285', edge: 'soft', pattern: { kind: 'streaks', color: '#6b5236', size: 0.4, opacity: 0.6 } },
      crown: '#55412d',
      eyeStripe: '#493725',
    },
    wing: {
      all: { color: '#54412d', edge: '#c5a471', edgeWidth: 2.6 },
      scapulars: { color: '#4d3a28', edge: '#cba672', edgeWidth: 3.5 },
      secondaries: { color: '#3849b0', bands: [[0.8, 0.9, '#15151a']], tip: '#ffffff', tipLength: 0.1 },
    },
    tail: { color: '#eadfc8', center: '#8b7252' },
    marks: [{ frame: 'bill', ellipse: [0.45, -0.05, 0.3, 0.28], color: '#4a3826', edge: 'soft' }],
  },
];

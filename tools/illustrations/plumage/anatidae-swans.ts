import { straightNeckedSwan } from '../bodyPlans/straightNeckedSwan';
import { swan } from '../bodyPlans/swan';
import { sampleRange } from '../core/geometry';
import type { Figure } from '../core/types';
import { bill, headFront, planFront } from './shared/marks';
import { BLACK, createPattern, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const WHITE_PLUMAGE = {
  upperparts: '#fcfcf9',
  underparts: WHITE,
  wing: { all: WHITE, scapulars: '#fcfcf9' },
  tail: WHITE,
};
const YELLOW = '#f4c81e';
const MUTE_LORES = headFront.fillPolygon('-0.3,-0.26! -1.1,-0.3! -1.2,0.1 -1.08,0.52! -0.84,0.42 -0.7,0.08', BLACK);
const createLores = (color: string) =>
  headFront.fillPolygon('-0.42,-0.26! -0.9,-0.34! -1.1,-0.2! -1.1,0.36! -0.86,0.36! -0.72,0.02', color);
const WHOOPER_WEDGE = '-0.3,-1! 0.3,-1! 0.36,-0.14! 0.72,0.3! 0.3,0.4 -0.3,0.6!';

export const figures: Figure[] = [
  {
    ...WHITE_PLUMAGE,
    speciesId: 'cygnus-olor',
    plumage: 'adult',
    plan: swan,
    proportions: { head: 1.1 },
    bill: { shape: 'swan', length: 1.55, depth: 0.7, color: '#e8672c', tip: BLACK, tipLength: 0.08 },
    regions: { crown: softenEdge('#f3ecd8') },
    marks: [MUTE_LORES, headFront.fillEllipse([-1.12, -0.3, 0.25, 0.25], BLACK)],
  },
  {
    speciesId: 'cygnus-olor',
    plumage: 'juvenile',
    plan: swan,
    proportions: { head: 1.08 },
    bill: { shape: 'swan', length: 1.5, depth: 0.68, color: '#a8929a', tip: BLACK, tipLength: 0.08 },
    upperparts: '#a89c8e',
    underparts: '#cbc3b8',
    regions: { neck: softenEdge('#b3a89b'), crown: softenEdge('#8d8072') },
    wing: {
      all: '#dcd7ce',
      coverts: { color: '#b0a497', edge: '#cfc8bd' },
      scapulars: { color: '#a39687', edge: '#c6beb2' },
    },
    tail: '#bdb4a8',
    marks: [MUTE_LORES],
  },
  {
    speciesId: 'cygnus-atratus',
    plumage: 'adult',
    plan: swan,
    proportions: { neck: 1.06 },
    bill: { shape: 'swan', length: 1.5, depth: 0.68, color: '#d8232c' },
    eye: { iris: '#d8433a' },
    upperparts: '#222226',
    underparts: '#2b2a2d',
    wing: {
      all: { color: '#222226', edge: '#55545a' },
      primaries: WHITE,
      scapulars: { color: '#26262a', edge: '#605e62', edgeWidth: 2.6 },
    },
    tail: '#222226',
    marks: [
      createLores('#d8232c'),
      bill.fillBox([0.76, -1, 0.88, 1], WHITE),
      ...sampleRange(5, (t) =>
        planFront.fillEllipse(
          [620 + 130 * t, 360 + 6 * t, 28, 17, -40],
          createPattern('#29292d', 'scales', '#66646a', { size: 0.9 }),
        ),
      ),
    ],
  },
  {
    ...WHITE_PLUMAGE,
    speciesId: 'cygnus-columbianus',
    plumage: 'adult',
    plan: overrideHead(straightNeckedSwan, { profile: 'round', stretch: 1.06, eye: [-0.36, -0.24], eyeRadius: 0.11 }),
    proportions: { neck: 0.8, head: 1.08 },
    bill: { shape: 'swan', length: 1.4, depth: 0.7, color: BLACK },
    marks: [headFront.fillPolygon('-0.46,-0.24! -0.9,-0.32 -1.2,-0.14 -1.24,0.1 -1,0.18 -0.76,0', YELLOW)],
  },
  {
    ...WHITE_PLUMAGE,
    speciesId: 'cygnus-cygnus',
    plumage: 'adult',
    plan: straightNeckedSwan,
    proportions: { neck: 1.04 },
    bill: { shape: 'swan', length: 1.9, depth: 0.78, color: BLACK },
    marks: [bill.fillPolygon(WHOOPER_WEDGE, YELLOW), createLores(YELLOW)],
  },
  {
    speciesId: 'cygnus-cygnus',
    plumage: 'juvenile',
    plan: straightNeckedSwan,
    bill: { shape: 'swan', length: 1.85, depth: 0.76, color: '#d49a9c', tip: '#2c282a', tipLength: 0.2 },
    upperparts: '#b4b1ae',
    underparts: '#d3d1ce',
    regions: { neck: softenEdge('#b9b6b3'), crown: softenEdge('#928d89') },
    wing: { all: '#d5d3d0', scapulars: { color: '#b8b5b2', edge: '#d3d1ce' } },
    tail: '#c4c1be',
    marks: [bill.fillPolygon(WHOOPER_WEDGE, softenEdge('#ebe3d2')), createLores('#ebe3d2')],
  },
];

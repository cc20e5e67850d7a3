import { ibis } from '../bodyPlans/ibis';
import { sampleRange } from '../core/geometry';
import type { Bill, BillOutline, Figure } from '../core/types';
import { createHood } from './shared/ducks';
import { body, head, headBehind, planFront } from './shared/marks';
import { BLACK, diffuseEdge, softenEdge, WHITE } from './shared/paints';

const createCurvedBill = (length: number, depth: number, color: string): Bill => ({
  shape: 'wader',
  length,
  depth,
  color,
  curve: 0.26,
});
const SPOON_BILL: BillOutline = {
  culmen: '0,-0.5 0.25,-0.28 0.55,-0.14 0.72,-0.36 0.86,-0.5 0.96,-0.3 1,0.12',
  cuttingEdge: '0,0.14 0.52,0.22 0.72,0.56 0.86,0.72 0.96,0.54 1,0.12',
  lowerEdge: '0,0.5 0.3,0.36 0.58,0.36 0.8,0.7',
  gape: 0.5,
  nostril: [0.12, -0.18],
};
const NAPE_HACKLES = sampleRange(7, (t) =>
  headBehind.drawStroke(
    `0.5,${-0.5 + 0.7 * t} 1.4,${-0.75 + 1.3 * t} ${2.4 - 0.5 * t},${-0.5 + 2.6 * t}`,
    [0.24, 0.24, 0.02],
    BLACK,
  ),
);

export const figures: Figure[] = [
  {
    speciesId: 'plegadis-falcinellus',
    plumage: 'adult',
    plan: ibis,
    bill: createCurvedBill(4.1, 0.64, '#8a7c68'),
    legs: { color: '#6c5e4c', feathering: 0.26 },
    upperparts: '#642c22',
    underparts: '#6c2e22',
    wing: {
      all: '#1c3830',
      lesserCoverts: '#76321f',
      coverts: { color: '#235040', edge: '#563a66' },
      tertials: { color: '#3d2c4a', edge: '#27604a' },
      scapulars: '#5a2a28',
    },
    tail: '#1c302c',
    marks: [
      head.fillPolygon('-1.2,-0.4! -0.36,-0.2! -1.2,0.44!', '#3a4252'),
      head.drawStroke('-1,-0.34 -0.66,-0.36 -0.3,-0.3', 0.09, '#cfe0ee'),
      head.drawStroke('-0.96,0.36 -0.66,0.18 -0.34,0.02', 0.09, '#cfe0ee'),
    ],
  },
  {
    speciesId: 'geronticus-eremita',
    plumage: 'adult',
    plan: ibis,
    setting: 'rock',
    proportions: { legLength: 0.72, legThickness: 1.25, neck: 0.84, wingLength: 1.06 },
    bill: createCurvedBill(3.8, 0.66, '#c8443c'),
    eye: { iris: '#ec8c2c' },
    legs: { color: '#bc5450' },
    upperparts: '#191c1e',
    underparts: '#191a1d',
    wing: {
      all: '#182220',
      coverts: { color: '#1d3830', edge: '#27523f' },
      lesserCoverts: '#5c3454',
      scapulars: '#1a2624',
    },
    tail: BLACK,
    marks: [...NAPE_HACKLES, createHood('#d0746a', 1), head.fillEllipse([0.1, -0.7, 0.7, 0.34], softenEdge('#6a6266'))],
  },
  {
    speciesId: 'platalea-leucorodia',
    plumage: 'adult',
    plan: ibis,
    proportions: { legLength: 1.2, neck: 1.12 },
    bill: { shape: SPOON_BILL, length: 4.6, depth: 0.72, color: '#222226', tip: '#e8bc38', tipLength: 0.12 },
    eye: { iris: '#b02820' },
    legs: { color: '#222226', feathering: 0.22 },
    upperparts: WHITE,
    underparts: WHITE,
    wing: { all: WHITE, scapulars: WHITE },
    tail: WHITE,
    marks: [
      ...sampleRange(5, (t) =>
        headBehind.drawStroke(
          `0.3,-0.5 ${1.3 - 0.3 * t},${0.1 + 0.2 * t} ${2.3 - 0.9 * t},${1 + 0.7 * t}`,
          [0.34, 0.3, 0.02],
          '#f6ecc8',
        ),
      ),
      body.fillBox([1.85, 0.1, 2.15, 2], diffuseEdge('#f0cc70')),
      head.fillEllipse([-0.74, 0.56, 0.42, 0.24, 20], '#eca83c'),
      head.drawStroke('-1.1,-0.04 -0.7,-0.1 -0.36,-0.14', [0.24, 0.1], BLACK),
    ],
  },
  {
    speciesId: 'threskiornis-aethiopicus',
    plumage: 'adult',
    plan: ibis,
    setting: 'grass',
    proportions: { legLength: 0.92, legThickness: 1.15, plumpness: 1.08 },
    bill: createCurvedBill(4.3, 0.84, BLACK),
    legs: { color: '#262428', feathering: 0.28 },
    upperparts: WHITE,
    underparts: WHITE,
    wing: { all: WHITE, scapulars: WHITE, tertials: '#1d2030', primaries: BLACK },
    tail: WHITE,
    marks: [
      createHood('#1d1d20', 1.8),
      ...sampleRange(7, (t) =>
        planFront.drawStroke(
          `${630 - 30 * t},${322 + 40 * t} ${716 - 60 * t},${366 + 26 * t} ${770 - 90 * t},${440 + 12 * t}`,
          20,
          Math.round(t * 6) % 2 ? '#1d2030' : '#2c3044',
        ),
      ),
    ],
  },
];

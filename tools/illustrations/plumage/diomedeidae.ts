import { albatross } from '../bodyPlans/glidingSeabirds';
import type { BillOutline, Figure } from '../core/types';
import { bill, head } from './shared/marks';
import { BLACK, softenEdge, WHITE } from './shared/paints';

const SLATE = '#2e2f35';
const ALBATROSS_BILL: BillOutline = {
  culmen: '0,-0.5 0.35,-0.32 0.66,-0.26 0.88,-0.34 1,0.1 0.97,0.52',
  cuttingEdge: '0,0.14 0.6,0.12 0.86,0.18 0.97,0.52',
  lowerEdge: '0,0.5 0.55,0.4 0.8,0.46 0.92,0.4',
  gape: 0.5,
  nostril: [0.22, -0.16],
};

const mollymawk = {
  plumage: 'adult',
  plan: albatross,
  upperparts: WHITE,
  underparts: WHITE,
  regions: { mantle: SLATE },
  wing: { all: SLATE },
  underwing: {
    all: { color: SLATE, base: WHITE, baseLength: 0.72 },
    coverts: WHITE,
    primaryCoverts: WHITE,
    alula: SLATE,
    primaries: SLATE,
  },
  tail: '#62656d',
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    ...mollymawk,
    speciesId: 'thalassarche-melanophris',
    bill: { shape: ALBATROSS_BILL, length: 1.7, depth: 0.56, color: '#efb850', tip: '#e5713c', tipLength: 0.2 },
    marks: [
      head.drawStroke('-0.8,-0.14 -0.36,-0.24 0.25,-0.14', 0.24, softenEdge(BLACK)),
      { frame: 'wing', polygon: '0,-0.2! 1,-0.2! 1,0.5! 0.6,0.3 0.42,0.38 0.2,0.28 0,0.26!', color: SLATE },
    ],
  },
  {
    ...mollymawk,
    speciesId: 'thalassarche-chlororhynchos',
    proportions: { head: 0.95, plumpness: 0.92 },
    bill: { shape: ALBATROSS_BILL, length: 1.76, depth: 0.5, color: BLACK },
    regions: { mantle: SLATE, hood: softenEdge('#c3c8cf'), forehead: softenEdge(WHITE) },
    marks: [
      head.fillEllipse([-0.5, -0.16, 0.26, 0.15], softenEdge('#3a3c42')),
      bill.drawStroke('0,-0.46 0.35,-0.28 0.66,-0.22 0.9,-0.26', [8, 8], '#f2cb2e'),
      bill.fillBox([0.86, -1, 1.1, 0.1], '#e8743a'),
      { frame: 'wing', polygon: '0,-0.2! 1,-0.2! 1,0.3! 0.6,0.16! 0,0.1!', color: SLATE },
    ],
  },
];

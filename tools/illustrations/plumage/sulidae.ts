import { gannet } from '../bodyPlans/gannet';
import { gannetInFlight } from '../bodyPlans/glidingSeabirds';
import type { BillOutline, Figure } from '../core/types';
import { bill, body, head } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, sharpenEdge, WHITE } from './shared/paints';

const SULID_BILL: BillOutline = {
  culmen: '0,-0.5 0.45,-0.36 0.82,-0.14 1,0.14',
  cuttingEdge: '0,0.1 0.6,0.08 1,0.14',
  lowerEdge: '0,0.5 0.55,0.36 0.98,0.16',
  gape: 0.4,
};
const createFacialSkin = (color: string) =>
  head.fillPolygon(
    '-1.2,-0.34! -0.66,-0.33 -0.42,-0.16 -0.56,0.06 -0.7,0.16! -0.2,0.3! -0.8,0.28! -1.2,0.44!',
    sharpenEdge(color),
  );

export const figures: Figure[] = [
  {
    speciesId: 'morus-bassanus',
    plumage: 'adult',
    plan: gannet,
    bill: { shape: SULID_BILL, length: 1.85, depth: 0.66, color: '#c4ced6' },
    eye: { iris: '#e9eef0', ring: '#4f9ad6', ringWidth: 0.3 },
    legs: { color: '#34393a' },
    upperparts: WHITE,
    underparts: WHITE,
    wing: { all: WHITE, scapulars: WHITE, primaries: '#1f1d1e', primaryCoverts: '#1f1d1e' },
    tail: WHITE,
    marks: [
      body.fillBox([-1, -1, 1.45, 0.8], diffuseEdge('#ecce82')),
      createFacialSkin(BLACK),
      bill.drawStroke('-0.1,0.12 0.5,0.08 0.96,0.13', [3.4, 2.6, 1], BLACK),
      bill.drawStroke('-0.05,-0.24 0.45,-0.16 0.84,-0.02', [2.6, 2, 1], BLACK),
    ],
  },
  {
    speciesId: 'morus-bassanus',
    plumage: 'juvenile',
    plan: gannetInFlight,
    bill: { shape: SULID_BILL, length: 1.85, depth: 0.64, color: '#6f6e6e' },
    eye: { iris: '#a9b4ba' },
    upperparts: '#4a433f',
    underparts: '#8f8880',
    regions: {
      body: createPattern(undefined, 'spots', WHITE, { size: 0.5 }),
      uppertailCoverts: WHITE,
      hood: createPattern('#57504b', 'spots', WHITE, { size: 0.35 }),
    },
    wing: { all: '#332e2c', coverts: { color: '#463f3b', mirror: WHITE } },
    tail: '#332e2c',
  },
  {
    speciesId: 'sula-leucogaster',
    plumage: 'adult',
    plan: gannet,
    proportions: { head: 0.94, plumpness: 0.9, tailLength: 1.1 },
    bill: { shape: SULID_BILL, length: 1.85, depth: 0.66, color: '#e9dc9a' },
    eye: { iris: '#d8d8c8' },
    legs: { color: '#e6d660' },
    upperparts: '#43332a',
    underparts: WHITE,
    wing: { all: '#47362c', scapulars: '#47362c', primaries: '#2c221d' },
    tail: '#352921',
    marks: [body.fillBox([-1, -1, 2.75, 2], '#43332a'), createFacialSkin('#e3d470')],
  },
];

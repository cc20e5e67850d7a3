import { martinInFlight } from '../bodyPlans/martinInFlight';
import { swallowInFlight } from '../bodyPlans/swallowInFlight';
import type { Bill, Color, Figure, Mark, WingPlumage } from '../core/types';
import { head } from './shared/marks';
import { createBoldStreaks } from './shared/paints';
import { createBodyStreaks } from './shared/songbirds';

const WHITE = '#fbfaf6';
const BLUE_BLACK = '#1b2647';
const BILL: Bill = { shape: 'thin', length: 0.3, depth: 0.2, color: '#1b1b1f' };
const BLUE_BLACK_WING: WingPlumage = { all: { color: '#272830', edge: '#42454f', edgeWidth: 1 }, coverts: '#222a45' };
const BROWN_WING: WingPlumage = { all: { color: '#5b4d40', edge: '#77685a', edgeWidth: 1 }, coverts: '#776652' };

function createRumpPatch(color: Color): Mark {
  return { frame: 'body', polygon: '4.3,-0.2! 5.55,-0.2! 5.45,0.3 5.2,0.62! 4.2,0.62! 4.4,0.3', color };
}

function createBreastBand(color: Color): Mark {
  return { frame: 'body', box: [1.4, 0.3, 2.45, 1.2], color };
}

function createThroatPatch(color: Color): Mark {
  return head.fillPolygon('-1.3,0.14! -0.6,0.2 0.1,0.46 0.5,0.95 0.4,1.5! -1.3,1.3!', color);
}

const BARN_SWALLOW: Figure = {
  speciesId: 'hirundo-rustica',
  plumage: 'adult',
  plan: swallowInFlight,
  bill: { ...BILL, length: 0.36 },
  upperparts: '#1d2c55',
  underparts: '#f4ead8',
  regions: { hood: '#1d2c55', forehead: '#a53a24', lores: '#12141c' },
  wing: { all: { color: '#212636', edge: '#39435e', edgeWidth: 1 }, coverts: '#1f305c' },
  underwing: { all: '#585a64', coverts: '#eadcc6' },
  tail: { color: '#1d2438', mirror: '#f6f4ee', outer: '#1d2438' },
  marks: [createBreastBand('#1b284c'), createThroatPatch('#a53a24')],
};
const RED_RUMPED_BASE = {
  plumage: 'adult',
  plan: swallowInFlight,
  bill: BILL,
  upperparts: BLUE_BLACK,
  wing: BLUE_BLACK_WING,
  underwing: { all: '#585a64', coverts: '#ecd7b6' },
  tail: '#1e2232',
} satisfies Partial<Figure>;
const BLACK_UNDERTAIL: Mark = { frame: 'body', box: [5.45, -1, 7, 2], color: '#1a1d2b' };

export const figures: Figure[] = [
  BARN_SWALLOW,
  {
    ...BARN_SWALLOW,
    plumage: 'juvenile',
    proportions: { tailLength: 0.66, tailShape: 'forked', tailWidth: 0.75 },
    upperparts: '#30384f',
    marks: [createBreastBand('#3d3c48'), createThroatPatch('#dba77c')],
    regions: { hood: '#30384f', forehead: '#d3a582', lores: '#1c1d24' },
    wing: { ...BLUE_BLACK_WING, coverts: '#30384f' },
  },
  {
    speciesId: 'delichon-urbicum',
    plumage: 'adult',
    plan: martinInFlight,
    bill: BILL,
    upperparts: BLUE_BLACK,
    underparts: WHITE,
    regions: { lores: '#12141c' },
    wing: BLUE_BLACK_WING,
    underwing: { all: '#74767e', coverts: '#c2c1c0' },
    tail: '#1f222e',
    marks: [head.fillPolygon('-1.3,0.14! -0.3,0.22 0.6,0.3 1.2,0.6 0.8,1.4 -1.2,1.2!', WHITE), createRumpPatch(WHITE)],
  },
  {
    speciesId: 'riparia-riparia',
    plumage: 'adult',
    plan: martinInFlight,
    proportions: { tailShape: 'notched', tailWidth: 0.75, tailLength: 0.9, plumpness: 0.92 },
    bill: BILL,
    upperparts: '#84715b',
    underparts: WHITE,
    regions: { lores: '#4a3e33' },
    wing: BROWN_WING,
    underwing: { all: '#75695e', coverts: '#5f5245' },
    tail: '#5b4d40',
    marks: [
      head.fillPolygon('-1.3,0.14! -0.3,0.3 0.4,0.36 0.8,0.2! 0.8,0.8 0,1.3 -1.2,1.2!', WHITE),
      { frame: 'body', polygon: '2.05,1.1! 1.95,0.7 1.85,0.36! 2.6,0.4! 2.5,0.7 2.55,1.1!', color: '#7a6752' },
    ],
  },
  {
    speciesId: 'ptyonoprogne-rupestris',
    plumage: 'adult',
    plan: martinInFlight,
    proportions: { tailShape: 'square', tailLength: 0.8, tailWidth: 1.15, plumpness: 0.8, head: 0.94 },
    bill: BILL,
    upperparts: '#8a8073',
    underparts: '#cdc1af',
    regions: { vent: { color: '#786d61', edge: 'diffuse' }, throat: createBoldStreaks('#e6dfd2', '#8a8073', 0.35) },
    wing: { ...BROWN_WING, coverts: '#786e62' },
    underwing: { all: '#968e84', coverts: '#352e29' },
    tail: { color: '#574e45', mirror: WHITE, outer: '#574e45' },
  },
  {
    ...RED_RUMPED_BASE,
    speciesId: 'cecropis-rufula',
    underparts: '#f1dcb8',
    regions: { hood: '#f1dcb8', hindneck: '#c9733a', nape: '#c9733a' },
    marks: [
      head.fillPolygon('-1.3,-0.06! -0.4,-0.22 0.3,-0.16 0.7,-0.5 0.5,-1.2! -1.3,-1.2!', BLUE_BLACK),
      createRumpPatch('#d98b4a'),
      { frame: 'body', box: [5.05, -1, 5.55, 0.6], color: '#f3e2c4', edge: 'soft' },
      BLACK_UNDERTAIL,
    ],
  },
  {
    ...RED_RUMPED_BASE,
    speciesId: 'cecropis-daurica',
    underparts: '#eee0c8',
    regions: { face: '#e4cdae', cap: BLUE_BLACK },
    marks: [
      { frame: 'head', ellipse: [0.66, 0.16, 0.5, 0.34, -30], color: '#b85f2e', edge: 'soft' },
      createBodyStreaks([0.5, 0.56, 5, 0.98], '#3e342c', 0.7, 0.8),
      createRumpPatch('#b85f2e'),
      BLACK_UNDERTAIL,
    ],
  },
  {
    speciesId: 'petrochelidon-pyrrhonota',
    plumage: 'adult',
    plan: martinInFlight,
    proportions: { tailShape: 'square', tailLength: 0.8, tailWidth: 0.85 },
    bill: BILL,
    upperparts: BLUE_BLACK,
    underparts: '#f1ebe0',
    regions: {
      neck: '#bfb2a2',
      face: { color: '#8d3a22', edge: 'feathered' },
      throat: '#8d3a22',
      cap: BLUE_BLACK,
      forehead: '#f6edd6',
      lores: '#12141c',
    },
    wing: BLUE_BLACK_WING,
    underwing: { all: '#6b6a6e', coverts: '#a99c8e' },
    tail: '#33302f',
    marks: [createRumpPatch('#dca064'), { frame: 'head', ellipse: [-0.1, 0.95, 0.34, 0.2], color: '#1a1a22' }],
  },
];

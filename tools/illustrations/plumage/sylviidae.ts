import { sylviaWarbler } from '../bodyPlans/sylviaWarbler';
import { whitethroat } from '../bodyPlans/whitethroat';
import type { Bill, Color, Figure, Mark } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { head } from './shared/marks';
import { softenEdge } from './shared/paints';
import { createFringedWing, createSupercilium, createWingBar } from './shared/songbirds';

const WHITE = '#fbfaf5';
const BLACK = '#19191d';
const BILL: Bill = {
  shape: 'thin',
  length: 0.5,
  depth: 0.23,
  color: '#3a383a',
  lowerColor: '#93959c',
  tip: '#3a383a',
  tipLength: 0.35,
};
const FINE_BILL = createWarblerBill(0.46, 0.19, '#dcbc8c', 0.35);
const RED_EYE = { iris: '#a85a28', ring: '#d8392a', ringWidth: 0.38 };
const WHITE_THROAT = head.fillPolygon('-1.3,0.14! -0.7,0.2 -0.1,0.4 0.34,0.74 0.1,1.2 -0.5,1.5 -1.3,1.4!', WHITE);
const GRAY_HEAD = '-1.3,0.12! -0.7,0.18 -0.1,0.4 0.5,0.62 1.1,0.5 1.5,0! 1.2,-1.3! -1.3,-1.3!';
const BLACKCAP_CROWN = '-1.2,-0.1! -0.85,-0.14 -0.4,-0.22 0.2,-0.22 0.76,-0.24 0.98,-0.5! 0.6,-1.2! -1.2,-1.2!';
const LOWER_EYE_CRESCENT = head.drawStroke('-0.52,-0.04 -0.36,0.05 -0.2,-0.04', 0.055, '#eceae4');

const BLACKCAP: Figure = {
  speciesId: 'sylvia-atricapilla',
  plumage: 'male',
  plan: sylviaWarbler,
  bill: BILL,
  legs: { color: '#6f747e' },
  upperparts: '#847f6e',
  underparts: '#dadad5',
  regions: {
    hood: { color: '#a9acae', edge: 'diffuse' },
    breast: '#c1c3c2',
    flanks: '#bab7ab',
    throat: { color: '#d9dad8', edge: 'soft' },
  },
  wing: createFringedWing('#625d50', '#8b8572', '#847f6e'),
  tail: { color: '#625e55', edge: '#847f6e' },
  marks: [head.fillPolygon(BLACKCAP_CROWN, BLACK), LOWER_EYE_CRESCENT],
};
const WHITETHROAT: Figure = {
  speciesId: 'curruca-communis',
  plumage: 'male',
  plan: whitethroat,
  bill: createWarblerBill(0.48, 0.22, '#d6b890', 0.35),
  eye: { iris: '#9a6428', ring: WHITE },
  legs: { color: '#d6a468' },
  upperparts: '#957d5e',
  underparts: '#efe6d9',
  regions: { breast: '#e6cec2', flanks: '#dcc3a2' },
  wing: { ...createFringedWing('#553e2d', '#b9753e', '#977a58', 5), primaries: { color: '#51443a', edge: '#ab8a62' } },
  tail: { color: '#5f5142', edge: '#8d7a60', outer: WHITE },
  marks: [head.fillPolygon(GRAY_HEAD, softenEdge('#8f959d')), WHITE_THROAT],
};
const BARRED_WARBLER: Figure = {
  speciesId: 'curruca-nisoria',
  plumage: 'male',
  plan: sylviaWarbler,
  proportions: { tailLength: 1.12, wingProjection: 0.27, wingLength: 1.04, legThickness: 1.15 },
  bill: { ...BILL, length: 0.6, depth: 0.29 },
  eye: { iris: '#f8d622', size: 1.1 },
  legs: { color: '#85827c' },
  upperparts: '#83888f',
  underparts: '#f2f1ec',
  wing: {
    ...createFringedWing('#585a5e', '#8f9296', '#7e838a'),
    medianCoverts: createWingBar('#6b6f75', '#83888f', WHITE),
    greaterCoverts: createWingBar('#5f6267', '#8f9296', WHITE, 0.12),
    tertials: createWingBar('#585a5e', '#a5a8ab', WHITE, 0.08),
  },
  tail: { color: '#62656a', edge: '#8b8f94', outer: { color: '#85888c', tip: WHITE }, outerCount: 3 },
  marks: [
    {
      frame: 'body',
      box: [1.6, 0.52, 5.9, 0.98],
      pattern: { kind: 'scales', color: '#4d5158', weight: 1.35, density: 1.15 },
    },
    {
      frame: 'body',
      box: [0.6, 0.62, 1.6, 0.98],
      pattern: { kind: 'scales', color: '#62666d', size: 0.6, weight: 1.2 },
    },
  ],
};
const SUBALPINE_BASE = {
  plumage: 'male',
  plan: whitethroat,
  proportions: { tailLength: 0.9 },
  bill: FINE_BILL,
  eye: RED_EYE,
  legs: { color: '#cf9c62' },
  wing: createFringedWing('#524e4c', '#a39a8c', '#818a98', 2.4),
  tail: { color: '#4b4c52', edge: '#7c828c', outer: WHITE },
} satisfies Partial<Figure>;

function createSubalpineFace(headColor: Color, throatColor: Color, stripeWidth: number): Mark[] {
  return [
    { frame: 'body', polygon: '0,0.6! 1.2,0.55 2.6,0.52 2.9,1.2! 0,1.2!', color: throatColor, edge: 'soft' },
    head.fillPolygon(GRAY_HEAD, headColor),
    head.drawStroke('-1,0.16 -0.5,0.33 0.16,0.68', stripeWidth, WHITE),
  ];
}

export const figures: Figure[] = [
  BLACKCAP,
  {
    ...BLACKCAP,
    plumage: 'female',
    upperparts: '#8d8168',
    underparts: '#ded8c8',
    regions: {
      hood: { color: '#aca99e', edge: 'diffuse' },
      breast: '#cbc3b0',
      flanks: '#c5b698',
      throat: { color: '#dedbd1', edge: 'soft' },
    },
    wing: createFringedWing('#685e4b', '#94876c', '#8d8168'),
    marks: [head.fillPolygon(BLACKCAP_CROWN, '#a5582b'), LOWER_EYE_CRESCENT],
  },
  {
    speciesId: 'sylvia-borin',
    plumage: 'adult',
    plan: sylviaWarbler,
    proportions: { head: 1.05, plumpness: 1.07, tailLength: 0.88, wingProjection: 0.28, wingLength: 1.04 },
    bill: { ...BILL, length: 0.42, depth: 0.27, color: '#55504a', lowerColor: '#a9a59c' },
    eye: { ring: '#ddd6c2', ringWidth: 0.22, size: 1.1 },
    legs: { color: '#7d818a' },
    upperparts: '#90866d',
    underparts: '#e9e3d2',
    regions: { breast: '#d8ccb0', flanks: '#cdbf9f' },
    wing: createFringedWing('#726955', '#988e75', '#90866d'),
    tail: { color: '#726955', edge: '#90866d' },
    marks: [
      { frame: 'head', ellipse: [0.7, 0.48, 0.36, 0.56, 25], color: '#9fa2a4', edge: 'diffuse' },
      { ...createSupercilium('#b9b098', 0.1, 0.11), edge: 'soft' },
    ],
  },
  BARRED_WARBLER,
  {
    ...BARRED_WARBLER,
    plumage: 'juvenile',
    eye: { iris: '#4a3c28' },
    bill: { ...BARRED_WARBLER.bill, lowerColor: '#d3bba8' },
    upperparts: '#9a9585',
    underparts: '#eee9db',
    regions: { flanks: '#ddd2b8' },
    wing: {
      ...createFringedWing('#6a665a', '#c9c2ac', '#959081'),
      greaterCoverts: createWingBar('#6f6b5e', '#aaa491', '#e9e2cc', 0.12),
    },
    marks: [
      createSupercilium('#c9c3b0', 0.2, 0.11),
      { frame: 'body', box: [4.5, 0.55, 5.9, 0.96], pattern: { kind: 'chevrons', color: '#7b7668', size: 0.8 } },
    ],
  },
  {
    speciesId: 'curruca-curruca',
    plumage: 'adult',
    plan: sylviaWarbler,
    proportions: { tailLength: 0.92, wingProjection: 0.19, wingLength: 0.95 },
    bill: { ...BILL, length: 0.43, depth: 0.2, color: '#2a2a2e' },
    legs: { color: '#3b3f49' },
    upperparts: '#877d6e',
    underparts: '#f4f1ea',
    regions: { flanks: '#e2d7c6' },
    wing: createFringedWing('#665d51', '#908574', '#877d6e'),
    tail: { color: '#5b5750', edge: '#807a70', outer: WHITE },
    marks: [
      head.fillPolygon(GRAY_HEAD, softenEdge('#8a9099')),
      WHITE_THROAT,
      head.fillPolygon('-1.1,-0.04! -0.4,-0.2 0.25,-0.12 0.52,0.2 0.2,0.46 -0.5,0.24 -1.05,0.13!', '#4c5058'),
      LOWER_EYE_CRESCENT,
    ],
  },
  WHITETHROAT,
  {
    ...WHITETHROAT,
    plumage: 'female',
    upperparts: '#9c8360',
    regions: { breast: '#e6d6ba', flanks: '#dcc39c' },
    eye: { iris: '#77522a', ring: '#efe6d0' },
    marks: [head.fillPolygon(GRAY_HEAD, softenEdge('#9a866a')), WHITE_THROAT],
  },
  {
    speciesId: 'curruca-nana',
    plumage: 'adult',
    plan: whitethroat,
    setting: 'shore',
    proportions: { tailLength: 0.9 },
    bill: createWarblerBill(0.42, 0.18, '#eed070'),
    eye: { iris: '#f6d430', ring: WHITE },
    legs: { color: '#e2c270' },
    upperparts: '#bfae90',
    underparts: '#f6f1e5',
    regions: { rump: '#c98f55', flanks: '#e9dcc2' },
    wing: {
      ...createFringedWing('#94805f', '#cdb994', '#bfae90', 2.6),
      tertials: { color: '#bf915c', center: '#5d4c38', centerWidth: 0.25 },
    },
    tail: { color: '#b87c44', edge: '#cf9c66', outer: WHITE },
  },
  {
    speciesId: 'curruca-undata',
    plumage: 'male',
    plan: whitethroat,
    setting: 'conifer',
    proportions: { tailLength: 1.25, tailLift: 24, tailWidth: 0.85, wingLength: 0.88, wingProjection: 0.13 },
    bill: FINE_BILL,
    eye: RED_EYE,
    legs: { color: '#d3a04e' },
    upperparts: '#595960',
    underparts: '#87463e',
    regions: { belly: '#d9d2cc', vent: '#8c8280' },
    wing: createFringedWing('#3d3734', '#6f6256', '#57555a'),
    tail: { color: '#38383e', edge: '#5f5f66' },
    marks: [
      head.fillPolygon(GRAY_HEAD, '#5f6571'),
      {
        frame: 'head',
        polygon: '-0.9,0.34 -0.3,0.56 -0.2,1 -0.7,1',
        pattern: { kind: 'spots', color: WHITE, size: 0.5, density: 0.7 },
      },
    ],
  },
  {
    speciesId: 'curruca-melanocephala',
    plumage: 'male',
    plan: whitethroat,
    proportions: { tailLift: 8, wingLength: 0.92, wingProjection: 0.14 },
    bill: BILL,
    eye: { ...RED_EYE, ringWidth: 0.48 },
    legs: { color: '#bd8f62' },
    upperparts: '#7b8088',
    underparts: '#e4e4e2',
    regions: { flanks: '#a6aab0', breast: '#cfd1d3' },
    wing: createFringedWing('#3b3c42', '#90939a', '#767b83', 2.6),
    tail: { color: '#25262b', edge: '#4b4d54', outer: WHITE },
    marks: [WHITE_THROAT, head.fillPolygon(GRAY_HEAD, BLACK)],
  },
  {
    ...SUBALPINE_BASE,
    speciesId: 'curruca-subalpina',
    upperparts: '#9199a5',
    underparts: '#e2bbac',
    regions: { belly: '#efe0d6', vent: '#eddcd0' },
    marks: createSubalpineFace('#8c96a5', '#d6a090', 0.11),
  },
  {
    ...SUBALPINE_BASE,
    speciesId: 'curruca-iberiae',
    upperparts: '#858e9b',
    underparts: '#d48b5c',
    regions: { belly: '#e6bf9c', vent: '#e6c6a6' },
    marks: createSubalpineFace('#7f8a9b', '#c86e40', 0.1),
  },
  {
    ...SUBALPINE_BASE,
    speciesId: 'curruca-cantillans',
    upperparts: '#7e8999',
    underparts: '#f4f0ea',
    regions: { flanks: '#dccbc4' },
    marks: createSubalpineFace('#748196', '#a04834', 0.2),
  },
];

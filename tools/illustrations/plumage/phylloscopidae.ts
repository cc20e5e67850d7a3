import { leafWarbler } from '../bodyPlans/leafWarbler';
import type { Color, Figure, Mark, WingPlumage } from '../core/types';
import { createWarblerBill } from './shared/bills';
import { head } from './shared/marks';
import { createBoldStreaks, createFaintStreaks, diffuseEdge } from './shared/paints';
import { createFringedWing, createPlainUpperparts, createSupercilium, createWingBar } from './shared/songbirds';

const PALE_YELLOW = '#f3eec2';
const BASE = {
  plumage: 'adult',
  plan: leafWarbler,
  bill: createWarblerBill(0.48, 0.18, '#dba866'),
} satisfies Partial<Figure>;
const ROUND_BUILD = { head: 1.08, plumpness: 1.06, tailLength: 0.84, wingProjection: 0.2, wingLength: 0.96 };
const SHORT_WINGS = { wingProjection: 0.14, wingLength: 0.88 };
const FINE_DARK_BILL = createWarblerBill(0.4, 0.15, '#86694a', 0.6);
const LONG_EYE_STRIPE = '-1.12,0.02 -0.36,-0.12 0.25,-0.1 0.92,0.06';

function createFaceMarks(cheek: Color, eyeStripe: Color, supercilium: Mark): Mark[] {
  return [
    { frame: 'head', ellipse: [-0.08, 0.2, 0.56, 0.26], color: cheek, edge: 'soft', opacity: 0.8 },
    head.drawStroke(LONG_EYE_STRIPE, 0.16, eyeStripe),
    supercilium,
  ];
}

/** `tipLength` is the length of the greater covert bar; without `medianTip` the wing has one bar. */
function createOliveWing(color: Color, tipLength: number, medianTip?: Color): WingPlumage {
  return {
    ...createFringedWing('#545840', color, color),
    greaterCoverts: createWingBar('#62694a', color, '#f7f4dc', tipLength),
    medianCoverts: { color, tip: medianTip },
  };
}

function createDoubleBarredWing(color: Color, center: Color, bar: Color, medianTip = bar): WingPlumage {
  return {
    ...createFringedWing(center, color, color),
    medianCoverts: createWingBar(center, color, medianTip, 0.34),
    greaterCoverts: createWingBar(center, color, bar, 0.28),
    secondaries: { color: center, edge: color, edgeWidth: 2.4, bands: [[0, 0.4, '#2c2e25']] },
    tertials: { color: center, edge: '#f6f4e2', edgeWidth: 3.2 },
  };
}

export const figures: Figure[] = [
  {
    ...BASE,
    ...createPlainUpperparts('#979865', '#67664a', '#acad74'),
    speciesId: 'phylloscopus-trochilus',
    proportions: { wingProjection: 0.3, wingLength: 1.07, plumpness: 0.95 },
    bill: createWarblerBill(0.5, 0.18, '#e6b068'),
    legs: { color: '#dca56c' },
    underparts: '#f5f3e2',
    regions: {
      foreneck: '#f2ecb6',
      breast: { ...createBoldStreaks('#f1ebb8', '#eee090', 0.9, 0.8), edge: 'diffuse' },
      throat: { color: '#f2ecb6', edge: 'soft' },
    },
    marks: createFaceMarks('#cbca88', '#62663e', createSupercilium('#f4eb9c', 0.72, 0.19)),
  },
  {
    ...BASE,
    ...createPlainUpperparts('#84805a', '#625e46', '#939062'),
    speciesId: 'phylloscopus-collybita',
    proportions: { ...SHORT_WINGS, head: 1.07, plumpness: 1.07, tailLift: -12 },
    bill: { ...FINE_DARK_BILL, color: '#2b2622' },
    legs: { color: '#242021' },
    underparts: '#e6dfc8',
    regions: {
      breast: '#dbd0aa',
      flanks: '#cfc096',
      earCoverts: { color: '#928b66', edge: 'soft' },
      eyeStripe: '#68603f',
    },
    marks: [
      createSupercilium('#d3c898', 0.3, 0.12),
      head.drawStroke('-0.54,-0.04 -0.36,0.06 -0.18,-0.04', 0.075, '#fbf9ee'),
    ],
  },
  {
    ...BASE,
    ...createPlainUpperparts('#7f8350', '#5b5a40', '#8c9258'),
    speciesId: 'phylloscopus-ibericus',
    proportions: { wingProjection: 0.17, wingLength: 0.9, head: 1.04, tailLength: 1.05 },
    bill: createWarblerBill(0.48, 0.16, '#c29a60', 0.4),
    legs: { color: '#54402e' },
    underparts: '#f0eedf',
    regions: {
      breast: { ...createFaintStreaks('#ece8c8', '#dcd070', 0.8), edge: 'diffuse' },
      flanks: diffuseEdge('#dcd8b4'),
      undertailCoverts: '#f0e79c',
    },
    marks: createFaceMarks('#a3a070', '#62603c', createSupercilium('#e9dc78', 0.25, 0.13)),
  },
  {
    ...BASE,
    ...createPlainUpperparts('#8aa544', '#4b5138', '#b6c85e'),
    speciesId: 'phylloscopus-sibilatrix',
    proportions: { wingProjection: 0.36, wingLength: 1.14, tailLength: 0.85 },
    legs: { color: '#c39c66' },
    underparts: '#fdfdfa',
    wing: {
      ...createFringedWing('#4b5138', '#b6c85e', '#8aa544', 2.4),
      tertials: { color: '#3f4433', edge: '#e9edc4', edgeWidth: 3.2 },
    },
    marks: [
      { frame: 'body', polygon: '0,0.6! 0.9,0.5 2.1,0.52 2.3,1.2! 0,1.2!', color: '#f6e548', edge: 'soft' },
      ...createFaceMarks('#e6da48', '#596c2c', createSupercilium('#f9e83e', 0.8, 0.24)),
    ],
  },
  {
    ...BASE,
    ...createPlainUpperparts('#a09c80', '#585a42', '#b9c455'),
    speciesId: 'phylloscopus-bonelli',
    eye: { ring: '#f8f6ea' },
    legs: { color: '#7d6650' },
    underparts: '#fbfaf5',
    regions: {
      rump: '#bdc04e',
      face: { color: '#cbc6ae', edge: 'diffuse' },
      throat: { color: '#fbfaf5', edge: 'soft' },
    },
    marks: [createSupercilium('#e9e5d2', 0.4, 0.13)],
  },
  {
    ...BASE,
    ...createPlainUpperparts('#9b998c', '#5b5c4c', '#a9b072'),
    speciesId: 'phylloscopus-orientalis',
    proportions: { wingProjection: 0.28, wingLength: 1.04 },
    eye: { ring: '#f8f6ea' },
    legs: { color: '#5f5248' },
    underparts: '#f8f8f4',
    regions: {
      rump: '#b0b26a',
      face: { color: '#bdbbae', edge: 'diffuse' },
      throat: { color: '#f8f8f4', edge: 'soft' },
    },
    wing: {
      ...createFringedWing('#5b5c4c', '#a9b072', '#9b998c'),
      greaterCoverts: { color: '#8b8a7c', edge: '#d2d1c4' },
      tertials: { color: '#5b5c4c', edge: '#deddd0', edgeWidth: 2.6 },
    },
    marks: [createSupercilium('#e6e4d8', 0.3, 0.12)],
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-inornatus',
    proportions: ROUND_BUILD,
    bill: createWarblerBill(0.4, 0.16, '#e0a85c', 0.4),
    legs: { color: '#ad8452' },
    upperparts: '#83964e',
    underparts: '#f3f3e6',
    wing: createDoubleBarredWing('#9db058', '#3d4233', '#f6efb4'),
    tail: { color: '#51573c', edge: '#93a556' },
    marks: createFaceMarks('#bcc28c', '#4a562e', createSupercilium('#f7ee9e', 1, 0.24)),
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-humei',
    proportions: ROUND_BUILD,
    bill: { ...FINE_DARK_BILL, color: '#2b2622' },
    legs: { color: '#352e2a' },
    upperparts: '#8e937c',
    underparts: '#e7e5d9',
    regions: { crown: '#8a8b7c' },
    wing: createDoubleBarredWing('#9aa27c', '#585b4b', '#eee8d0', '#a9ad90'),
    tail: { color: '#5b5e4d', edge: '#949b78' },
    marks: createFaceMarks('#c2c0aa', '#666a56', createSupercilium('#ece5cc', 0.92, 0.21)),
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-proregulus',
    proportions: { ...ROUND_BUILD, head: 1.15, tailLength: 0.78, wingLength: 0.9 },
    bill: FINE_DARK_BILL,
    legs: { color: '#75603f' },
    upperparts: '#839c45',
    underparts: '#f6f6ec',
    regions: { crown: '#46552a' },
    wing: createDoubleBarredWing('#a3b850', '#383e2e', '#f6e982'),
    tail: { color: '#51573c', edge: '#98ad50' },
    marks: [
      ...createFaceMarks('#c9cb7c', '#313b22', createSupercilium('#f9de3e', 1, 0.26)),
      head.drawStroke('-0.95,-0.34 -0.52,-0.7 0.15,-0.79 0.9,-0.48', 0.17, '#f3ea94'),
      { frame: 'body', box: [4.55, -1, 5.6, 0.44], color: '#f8ea66' },
    ],
  },
  {
    ...BASE,
    ...createPlainUpperparts('#7d7048', '#655a3c', '#8d7f52'),
    speciesId: 'phylloscopus-schwarzi',
    setting: 'grass',
    proportions: { ...SHORT_WINGS, head: 1.1, legThickness: 1.45, tailLift: 14, tailShape: 'rounded' },
    bill: createWarblerBill(0.44, 0.26, '#e2b680', 0.12),
    legs: { color: '#e2b878' },
    underparts: '#ebe0bc',
    regions: { flanks: '#d2b87e', undertailCoverts: '#e2ac5c', lateralCrownStripe: { color: '#564b30', edge: 'soft' } },
    marks: [
      ...createFaceMarks('#b8a672', '#40361f', createSupercilium('#f3e8c4', 1, 0.24)),
      { frame: 'head', ellipse: [-0.8, -0.22, 0.26, 0.12, -25], color: '#e0bc78', edge: 'soft' },
    ],
  },
  {
    ...BASE,
    ...createPlainUpperparts('#74634e', '#61523f', '#7f6d56'),
    speciesId: 'phylloscopus-fuscatus',
    proportions: { ...SHORT_WINGS, tailLift: 18, tailShape: 'rounded' },
    bill: createWarblerBill(0.46, 0.16, '#cfa470', 0.4),
    legs: { color: '#a2744e' },
    underparts: '#e4ddce',
    regions: { flanks: '#bfa888', breast: '#d0c5b0', undertailCoverts: '#d9c09a' },
    marks: createFaceMarks('#ab987c', '#3b3026', createSupercilium('#f1e8d6', 0.85, 0.19)),
  },
  {
    ...BASE,
    ...createPlainUpperparts('#9a917c', '#746c5a', '#a59c87'),
    speciesId: 'phylloscopus-neglectus',
    proportions: { ...SHORT_WINGS, head: 1.14, plumpness: 1.08, tailLength: 0.76 },
    bill: { ...FINE_DARK_BILL, length: 0.34 },
    legs: { color: '#2c2828' },
    underparts: '#eee9dc',
    regions: { flanks: '#ddd3bc', eyeStripe: '#746c5a' },
    marks: [createSupercilium('#e9e2cf', 0.35, 0.13)],
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-coronatus',
    bill: createWarblerBill(0.6, 0.23, '#efb04e', 0.03),
    legs: { color: '#ab8c66' },
    upperparts: '#7c9645',
    underparts: '#f8f8f3',
    regions: { crown: '#515c48', undertailCoverts: '#f3e88c' },
    wing: createOliveWing('#8fa84c', 0.1, '#c9d18c'),
    tail: { color: '#545840', edge: '#8fa84c' },
    marks: [
      ...createFaceMarks('#cfd2b4', '#38412f', createSupercilium('#f8f6de', 1, 0.19)),
      head.drawStroke('-0.4,-0.74 0.2,-0.78 0.96,-0.42', 0.15, '#dde0c4'),
    ],
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-nitidus',
    bill: createWarblerBill(0.53, 0.21, '#eab060', 0.05),
    legs: { color: '#85735a' },
    upperparts: '#82a04a',
    underparts: '#f3f0c8',
    regions: { breast: '#f2ea9e', throat: { color: '#f3e886', edge: 'soft' } },
    wing: createOliveWing('#8ba850', 0.15, '#b3c276'),
    tail: { color: '#545840', edge: '#8ba850' },
    marks: createFaceMarks('#dcd970', '#526a2e', createSupercilium('#f6e96c', 0.92, 0.22)),
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-plumbeitarsus',
    bill: createWarblerBill(0.53, 0.2, '#eab468', 0.03),
    legs: { color: '#75665a' },
    upperparts: '#72864c',
    underparts: '#f2f3ea',
    wing: createOliveWing('#7f9452', 0.25, PALE_YELLOW),
    tail: { color: '#545840', edge: '#7f9452' },
    marks: createFaceMarks('#b9bf96', '#424e2e', createSupercilium(PALE_YELLOW, 1, 0.21)),
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-trochiloides',
    proportions: { head: 1.07, wingProjection: 0.21, wingLength: 0.96, tailLength: 0.94 },
    bill: createWarblerBill(0.45, 0.18, '#e8b877', 0.04),
    legs: { color: '#665a50' },
    upperparts: '#7f8f68',
    underparts: '#eff0e6',
    regions: { flanks: '#dcdfcc' },
    wing: {
      ...createOliveWing('#889a68', 0.12),
      greaterCoverts: {
        color: '#6f7c58',
        edge: '#889a68',
        outer: createWingBar('#6f7c58', '#889a68', '#f7f6e6', 0.13),
        outerCount: 6,
      },
    },
    tail: { color: '#565c46', edge: '#889a68' },
    marks: createFaceMarks(
      '#c6cbaa',
      '#525d40',
      head.drawStroke('-1.08,-0.18 -0.5,-0.34 0.25,-0.35 0.92,-0.14', [0.14, 0.17, 0.22, 0.04], '#f4f2cf'),
    ),
  },
  {
    ...BASE,
    speciesId: 'phylloscopus-borealis',
    plan: { ...leafWarbler, head: { ...leafWarbler.head, profile: 'flat', stretch: 1.1 } },
    proportions: { wingProjection: 0.31, wingLength: 1.08, tailLength: 0.86, legThickness: 1.15 },
    bill: createWarblerBill(0.6, 0.23, '#eba94e', 0.26),
    legs: { color: '#d3a463' },
    upperparts: '#75824c',
    underparts: '#eeeee0',
    regions: {
      flanks: '#cfd2b8',
      breast: { pattern: { kind: 'streaks', color: '#a3a890', weight: 1.4, opacity: 0.4 } },
    },
    wing: createOliveWing('#829152', 0.12, '#c3c898'),
    tail: { color: '#545840', edge: '#829152' },
    marks: [
      ...createFaceMarks(
        '#b4b88a',
        '#383f26',
        head.drawStroke('-0.86,-0.2 -0.4,-0.34 0.3,-0.32 1.08,-0.2', 0.17, PALE_YELLOW),
      ),
      {
        frame: 'head',
        ellipse: [0, 0.22, 0.5, 0.2],
        pattern: { kind: 'mottling', color: '#6b7546', size: 0.45, opacity: 0.6 },
      },
    ],
  },
];

import { auklet, guillemot, standingAuk, swimmingAuk } from '../bodyPlans/auk';
import { puffin } from '../bodyPlans/puffin';
import type { BillOutline, Figure, Mark, WingPlumage } from '../core/types';
import { bill, body, head, headFront, planFront } from './shared/marks';
import { BLACK, createPattern, sharpenEdge, softenEdge, WHITE } from './shared/paints';

const MURRE_BROWN = '#40342e';
/** The ring separates the eye from a blackish head. */
const DARK_EYE = { iris: '#6a4528', ring: '#8c847d', ringWidth: 0.24, size: 1.15 };
const DARK_LEGS = { color: '#2a2727' };

const PUFFIN_BILL: BillOutline = {
  culmen: '0,-0.5 0.42,-0.42 0.8,-0.16 1,0.16',
  cuttingEdge: '0,0.12 0.5,0.1 1,0.16',
  lowerEdge: '0,0.5 0.45,0.44 0.8,0.3 0.98,0.17',
  gape: 0.14,
};
const RAZORBILL_BILL: BillOutline = {
  culmen: '0,-0.5 0.45,-0.6 0.82,-0.36 1,0.26',
  cuttingEdge: '0,0.12 0.6,0.06 0.88,0.12 1,0.26',
  lowerEdge: '0,0.5 0.4,0.46 0.68,0.54! 0.96,0.26',
  gape: 0.5,
};

const createAukWing = (color: string): WingPlumage => ({
  all: color,
  scapulars: color,
  secondaries: { color, tip: WHITE, tipLength: 0.08 },
});
const SECONDARY_BAR: Mark = {
  frame: 'wing',
  stroke: '0.75,-0.14 0.73,0.08 0.64,0.26',
  width: 9,
  color: WHITE,
  edge: 'sharp',
};

/** Returns a dark head and neck whose lower border meets the foreneck at body-frame `foreneckX`. */
const createAukHood = (color: string, foreneckX: number) =>
  body.fillPolygon(`-1,-1! 2.4,-1! 2.4,0.45! 1.95,0.6 ${foreneckX},0.94 ${foreneckX},1.2! -1,1.2!`, color);
const WINTER_CHEEK = head.fillPolygon('-1.3,0.2! -0.6,0.16 0,0 0.5,-0.2 0.84,0.1 0.7,0.7 0.4,1.4! -1.3,1.4!', WHITE);

const commonMurre: Figure = {
  speciesId: 'uria-aalge',
  plumage: 'summer',
  plan: standingAuk,
  bill: { shape: 'dagger', length: 1.2, depth: 0.36, color: BLACK },
  legs: DARK_LEGS,
  upperparts: MURRE_BROWN,
  underparts: WHITE,
  wing: createAukWing(MURRE_BROWN),
  tail: MURRE_BROWN,
  marks: [
    createAukHood(MURRE_BROWN, 1.7),
    body.fillBox([3.3, 0.5, 4.9, 0.7], createPattern(undefined, 'streaks', MURRE_BROWN, { density: 0.7 })),
    SECONDARY_BAR,
    head.drawStroke('-0.22,-0.13 0.2,-0.02 0.6,0.26', [0.04, 0.03, 0.01], sharpenEdge('#2a211d')),
  ],
  eye: DARK_EYE,
};

const RAZORBILL_BAND = bill.drawStroke('0.52,-0.6 0.62,0 0.56,0.56', [5, 6, 5], WHITE);
const razorbill: Figure = {
  speciesId: 'alca-torda',
  plumage: 'summer',
  plan: standingAuk,
  proportions: { head: 1.14, neck: 0.9, tailLength: 1.4, tailShape: 'pointed', tailLift: 8 },
  bill: { shape: RAZORBILL_BILL, length: 0.98, depth: 0.58, color: BLACK },
  eye: DARK_EYE,
  legs: DARK_LEGS,
  upperparts: BLACK,
  underparts: WHITE,
  wing: createAukWing('#1d1e22'),
  tail: BLACK,
  marks: [
    createAukHood(BLACK, 1.5),
    head.drawStroke('-1.14,-0.22 -0.8,-0.24 -0.46,-0.2', [0.06, 0.055, 0.03], sharpenEdge(WHITE)),
    RAZORBILL_BAND,
    SECONDARY_BAR,
  ],
};

const GUILLEMOT_WING_PATCH: Mark = { frame: 'wing', ellipse: [0.32, 0.02, 0.2, 0.3], color: WHITE };
const blackGuillemot: Figure = {
  speciesId: 'cepphus-grylle',
  plumage: 'summer',
  plan: guillemot,
  bill: { shape: 'dagger', length: 0.98, depth: 0.32, color: BLACK },
  eye: DARK_EYE,
  legs: { color: '#e5301f' },
  upperparts: '#1f1d1f',
  underparts: '#232022',
  wing: { all: '#1f1d1f', scapulars: '#1f1d1f' },
  tail: '#1f1d1f',
  marks: [GUILLEMOT_WING_PATCH],
};

const SCAPULAR_STREAKS = ['440,338 486,360 528,392', '452,330 500,354 544,388', '470,328 516,352 556,384'].map(
  (stroke) => planFront.drawStroke(stroke, 5, WHITE),
);
const littleAuk: Figure = {
  speciesId: 'alle-alle',
  plumage: 'winter',
  plan: auklet,
  bill: { shape: 'stout', length: 0.34, depth: 0.3, color: BLACK },
  eye: DARK_EYE,
  legs: DARK_LEGS,
  upperparts: BLACK,
  underparts: WHITE,
  wing: { ...createAukWing('#1d1e22'), scapulars: '#1d1e22' },
  tail: BLACK,
  marks: [
    head.fillPolygon('-1.3,0.24! -0.7,0.3 -0.1,0.36 0.3,0.1 0.6,-0.1 0.7,0.3 0.3,0.8 -0.2,1.1! -1.3,1.1!', WHITE),
    head.fillPolygon('-1.3,0.2! -0.7,0.32 -0.1,0.38 0.25,0.1 0,-0.5! -1.3,-0.5!', BLACK),
    body.fillPolygon('1.5,0.3! 2.4,0.3! 2.1,0.6 1.85,0.76! 1.65,0.58', BLACK),
    SECONDARY_BAR,
    ...SCAPULAR_STREAKS,
  ],
};

export const figures: Figure[] = [
  commonMurre,
  {
    ...commonMurre,
    plumage: 'winter',
    plan: swimmingAuk,
    marks: [
      WINTER_CHEEK,
      head.drawStroke('-0.4,-0.1 0.15,0.04 0.6,0.42', [0.16, 0.1, 0.03], MURRE_BROWN),
      SECONDARY_BAR,
    ],
  },
  {
    speciesId: 'uria-lomvia',
    plumage: 'summer',
    plan: standingAuk,
    proportions: { head: 1.08, neck: 0.94, plumpness: 1.06 },
    bill: { shape: 'stout', length: 0.92, depth: 0.42, curve: 0.04, color: BLACK },
    eye: DARK_EYE,
    legs: DARK_LEGS,
    upperparts: '#1f1e21',
    underparts: WHITE,
    wing: createAukWing('#1f1e21'),
    tail: BLACK,
    marks: [
      createAukHood('#252123', 1.3),
      SECONDARY_BAR,
      { frame: 'bill', layer: 'front', stroke: '-0.5,0.2 0,0.04 0.5,0', width: 6, color: WHITE },
    ],
  },
  razorbill,
  {
    ...razorbill,
    plumage: 'winter',
    plan: swimmingAuk,
    proportions: { head: 1.06, neck: 0.9, tailLength: 1.35, tailLift: 10 },
    marks: [WINTER_CHEEK, head.fillEllipse([-0.3, -0.02, 0.7, 0.3], softenEdge(BLACK)), RAZORBILL_BAND, SECONDARY_BAR],
  },
  {
    speciesId: 'pinguinus-impennis',
    plumage: 'summer',
    plan: standingAuk,
    proportions: { plumpness: 1.2, wingLength: 0.46, legThickness: 1.25, tailLength: 0.85 },
    bill: { shape: RAZORBILL_BILL, length: 1.55, depth: 0.66, color: '#222124' },
    eye: DARK_EYE,
    legs: DARK_LEGS,
    upperparts: '#1f1d1f',
    underparts: WHITE,
    wing: createAukWing('#232124'),
    tail: BLACK,
    marks: [
      createAukHood('#26201f', 1.35),
      head.fillEllipse([-0.78, -0.18, 0.25, 0.2, -20], sharpenEdge(WHITE)),
      SECONDARY_BAR,
      ...[0.5, 0.6, 0.7, 0.8].map((x) => bill.drawStroke(`${x - 0.05},-0.6 ${x},0 ${x - 0.03},0.55`, 2.4, '#cfcdc6')),
    ],
  },
  blackGuillemot,
  {
    ...blackGuillemot,
    plumage: 'winter',
    plan: swimmingAuk,
    upperparts: '#eeeeea',
    underparts: WHITE,
    regions: {
      mantle: createPattern('#3a3a3e', 'bars', WHITE),
      crown: createPattern('#cfd0d0', 'mottling', '#55555a', { size: 0.5 }),
      hindneck: softenEdge('#b5b6b8'),
      lores: softenEdge('#6a6a6e'),
    },
    wing: { all: '#1f1d1f', scapulars: { color: '#2c2c30', tip: WHITE, tipLength: 0.22 } },
  },
  littleAuk,
  { ...littleAuk, plumage: 'summer', marks: [createAukHood('#201c1d', 2.15), SECONDARY_BAR, ...SCAPULAR_STREAKS] },
  {
    speciesId: 'aethia-psittacula',
    plumage: 'summer',
    plan: auklet,
    proportions: { head: 0.88, neck: 1.15 },
    bill: {
      shape: {
        culmen: '0,-0.5 0.45,-0.5 0.8,-0.36 1,-0.14',
        cuttingEdge: '0,0.16 0.55,0.1 1,-0.14',
        lowerEdge: '0,0.5 0.45,0.42 0.8,0.14 1.06,-0.26',
        gape: 0.25,
      },
      length: 0.56,
      depth: 0.46,
      color: '#e8482a',
      lowerColor: '#f07a3c',
    },
    eye: { iris: '#f6f4ea' },
    legs: { color: '#9aa6ab' },
    upperparts: '#2b2b30',
    underparts: WHITE,
    regions: { breast: createPattern(undefined, 'mottling', '#45454b') },
    wing: { all: '#2b2b30', scapulars: '#2b2b30' },
    tail: BLACK,
    marks: [
      createAukHood('#303036', 2),
      headFront.drawStroke('-0.22,-0.06 0.3,0.14 0.86,0.62', [0.07, 0.06, 0.01], WHITE),
    ],
  },
  {
    speciesId: 'fratercula-arctica',
    plumage: 'summer',
    plan: puffin,
    bill: { shape: PUFFIN_BILL, length: 0.94, depth: 1.1, color: '#e8482a' },
    eye: { iris: '#3a2c26', ring: '#dc3a28', ringWidth: 0.3 },
    legs: { color: '#f0682a' },
    upperparts: BLACK,
    underparts: WHITE,
    wing: { all: '#1d1e22', scapulars: '#1d1e22' },
    tail: BLACK,
    marks: [
      createAukHood(BLACK, 1.85),
      head.fillPolygon(
        '-1.2,-0.36! -0.6,-0.58 0.1,-0.54 0.72,-0.2 0.5,0.42 -0.2,0.76 -0.7,0.72 -1.2,0.6!',
        sharpenEdge('#f0f0ee'),
      ),
      head.fillEllipse([-0.25, 0.5, 0.5, 0.16], softenEdge('#c4c6c9', 0.7)),
      head.fillPolygon('-0.4,-0.3! -0.27,-0.52! -0.2,-0.3!', sharpenEdge('#565c68')),
      head.drawStroke('-0.3,-0.16 0.1,-0.16 0.55,0', [0.07, 0.035, 0.01], sharpenEdge('#6b707a')),
      bill.fillPolygon('-0.4,-0.7! 0.2,-0.6! 0.42,0.05 0.26,0.6! -0.4,0.7!', '#566478'),
      bill.drawStroke('0.22,-0.5 0.42,0.05 0.28,0.5', [5, 6, 5], '#f2d268'),
      bill.drawStroke('-0.1,-0.5 -0.06,0 -0.1,0.5', [9, 8, 6], '#efd88c'),
      bill.drawStroke('0.5,-0.42 0.62,0.05 0.54,0.44', 3, '#a82a1c'),
      bill.drawStroke('0.68,-0.3 0.77,0.08 0.72,0.36', 3, '#a82a1c'),
      headFront.fillEllipse([-0.84, 0.29, 0.09, 0.09], '#f2a832'),
    ],
  },
  {
    speciesId: 'fratercula-cirrhata',
    plumage: 'summer',
    plan: puffin,
    bill: { shape: PUFFIN_BILL, length: 1.02, depth: 1.08, color: '#ea5426' },
    eye: { iris: '#efe8c8', ring: '#dc3a28', ringWidth: 0.3 },
    legs: { color: '#ee5c28' },
    upperparts: BLACK,
    underparts: '#2c2725',
    wing: { all: '#1d1e22', scapulars: '#1d1e22' },
    tail: BLACK,
    marks: [
      head.fillPolygon('-1.2,-0.44! -0.5,-0.56 0.2,-0.42 0.1,-0.04 -0.5,0.3 -1.2,0.5!', sharpenEdge(WHITE)),
      bill.fillPolygon('-0.4,-0.7! 0.3,-0.6! 0.38,0.1! -0.4,0.12!', '#c4b85a'),
      bill.drawStroke('0.54,-0.4 0.64,0.1', 3, '#a82a1c'),
      ...[
        '-0.1,-0.4 0.7,-0.44 1.25,0 1.42,0.8',
        '-0.1,-0.34 0.6,-0.3 1.05,0.14 1.16,0.9',
        '-0.1,-0.3 0.5,-0.18 0.86,0.2 0.92,0.72',
      ].map((stroke) => headFront.drawStroke(stroke, [0.12, 0.22, 0.16, 0.01], '#efd98c')),
    ],
  },
];

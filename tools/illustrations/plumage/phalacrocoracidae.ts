import { cormorant } from '../bodyPlans/cormorant';
import type { Figure, WingPlumage } from '../core/types';
import { HOOKED_SEABIRD_BILL } from './shared/bills';
import { body, head, headBehind } from './shared/marks';
import { BLACK, createPattern, sharpenEdge, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const createScaledWing = (color: string, edge: string): WingPlumage => ({
  all: '#202124',
  coverts: { color, edge, edgeWidth: 2.4 },
  scapulars: { color, edge, edgeWidth: 2.6 },
  tertials: { color, edge },
});

const GULAR_SKIN = head.fillPolygon(
  '-1.3,-0.08! -0.7,-0.04 -0.48,0.1 -0.5,0.4 -0.8,0.66 -1.3,0.6!',
  sharpenEdge('#eab62e'),
);
const createCheekPatch = (color: string) =>
  head.fillPolygon('-0.5,-0.06 -0.1,-0.04 0.14,0.4 -0.05,0.95 -0.5,1.2! -1.2,0.8!', color);

const greatCormorant: Figure = {
  speciesId: 'phalacrocorax-carbo',
  plumage: 'summer',
  plan: cormorant,
  proportions: { head: 1.08 },
  bill: { shape: HOOKED_SEABIRD_BILL, length: 1.62, depth: 0.5, color: '#77787a', lowerColor: '#d3cdbc' },
  eye: { iris: '#2fa37c' },
  legs: { color: BLACK },
  upperparts: '#181c22',
  underparts: '#191d25',
  wing: createScaledWing('#554b3c', '#121316'),
  tail: '#1d1e21',
  marks: [
    body.fillBox(
      [0.7, -1, 1.3, 0.6],
      createPattern(undefined, 'streaks', '#e6e8e8', { size: 0.55, density: 1.6, weight: 0.7 }),
    ),
    createCheekPatch(WHITE),
    GULAR_SKIN,
    body.fillEllipse([4.45, 0.74, 0.36, 0.14], WHITE),
  ],
};

const shag: Figure = {
  speciesId: 'gulosus-aristotelis',
  plumage: 'summer',
  plan: overrideHead(cormorant, { profile: 'steep', stretch: 1.1 }),
  proportions: { head: 0.94, plumpness: 0.92 },
  bill: { shape: HOOKED_SEABIRD_BILL, length: 1.66, depth: 0.37, color: '#2e2e2e' },
  eye: { iris: '#3cb878' },
  legs: { color: BLACK },
  upperparts: '#15291f',
  underparts: '#172b24',
  wing: createScaledWing('#2c4636', '#0e1512'),
  tail: '#171d1b',
  marks: [
    head.fillPolygon('-1.3,0.12! -0.7,0.08 -0.4,0.24! -0.8,0.4 -1.3,0.42!', sharpenEdge('#f0c92a')),
    ...['-0.5,-0.6 -0.36,-1.2 -0.7,-1.7', '-0.3,-0.7 -0.14,-1.3 -0.42,-1.8', '-0.1,-0.7 0.04,-1.2 -0.14,-1.62'].map(
      (stroke) => headBehind.drawStroke(stroke, [0.4, 0.28, 0.02], '#15291f'),
    ),
  ],
};

export const figures: Figure[] = [
  greatCormorant,
  { ...greatCormorant, plumage: 'winter', marks: [createCheekPatch('#cfc9ba'), GULAR_SKIN] },
  {
    ...greatCormorant,
    plumage: 'juvenile',
    upperparts: '#40362e',
    underparts: '#5f5245',
    wing: createScaledWing('#5a4d3f', '#2a231e'),
    legs: { color: BLACK, thigh: '#40362e' },
    marks: [
      body.fillBox([2.2, 0.62, 4.7, 2], softenEdge('#ece8de')),
      body.fillBox([1.4, 0.55, 2.7, 2], createPattern(undefined, 'mottling', '#a59886')),
      createCheekPatch('#cfc6b4'),
      GULAR_SKIN,
    ],
  },
  shag,
  {
    ...shag,
    plumage: 'juvenile',
    upperparts: '#54473a',
    underparts: '#94836c',
    bill: { ...shag.bill, color: '#77705f', lowerColor: '#d6c694' },
    eye: { iris: '#d9d6a4' },
    legs: { color: '#94806c' },
    wing: createScaledWing('#5f5140', '#bfb094'),
    tail: '#40372e',
    marks: [head.fillPolygon('-1.3,0.2! -0.5,0.26 -0.1,0.7 -0.2,1.2! -1.3,1!', softenEdge(WHITE))],
  },
  {
    speciesId: 'microcarbo-pygmaeus',
    plumage: 'summer',
    plan: overrideHead(cormorant, { profile: 'round', stretch: 1.08, tilt: 6 }),
    setting: 'post',
    proportions: { head: 1.08, neck: 0.8, tailLength: 1.4, legLength: 0.92 },
    bill: { shape: HOOKED_SEABIRD_BILL, length: 0.86, depth: 0.4, color: '#38332f' },
    legs: { color: BLACK },
    upperparts: '#1b1f1f',
    underparts: '#1c2020',
    regions: {
      body: createPattern(undefined, 'drops', WHITE, { size: 0.36, density: 0.2, opacity: 0.7 }),
      hood: softenEdge('#5c3a26'),
    },
    wing: createScaledWing('#43484a', '#121316'),
    tail: '#1b1d1e',
  },
];

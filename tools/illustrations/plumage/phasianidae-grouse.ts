import { capercaillie } from '../bodyPlans/capercaillie';
import { displayingBlackGrouse } from '../bodyPlans/displayingBlackGrouse';
import { grouse } from '../bodyPlans/grouse';
import { sampleRange } from '../core/geometry';
import type { Feathers, Figure, Paint, WingPlumage } from '../core/types';
import { createGamebirdBill } from './shared/bills';
import { createHood } from './shared/ducks';
import { body, head, headBehind, headFront, plan, planBehind, planFront } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, softenEdge, WHITE } from './shared/paints';

const COMB_COLOR = '#e0261e';
const createComb = (height: number) =>
  headFront.fillPolygon(
    `-0.66,-0.3! -0.62,${-0.36 - height * 0.7} -0.32,${-0.36 - height} 0,${-0.36 - height * 0.6} 0,-0.26! -0.32,-0.35`,
    COMB_COLOR,
  );
const createBarredFeathers = (color: string, bars: string, edge?: string): Feathers => ({
  color,
  bars,
  barCount: 6,
  barWidth: 0.42,
  edge,
});
const createBarring = (groundColor: string, paleColor: string, size = 0.8): Paint => ({
  color: groundColor,
  edge: 'soft',
  pattern: [
    { kind: 'bars', color: paleColor, size, weight: 0.7, opacity: 0.55, density: 0.6 },
    { kind: 'bars', color: '#261c14', size, opacity: 0.75 },
  ],
});
const PTARMIGAN = {
  plan: grouse,
  proportions: { tailLength: 0.9 },
  underparts: WHITE,
  legs: { color: '#ecebe4', thigh: WHITE, feathering: 1 },
  tail: { color: WHITE, outer: BLACK, outerCount: 4 },
};
const ROCK_PTARMIGAN = {
  ...PTARMIGAN,
  speciesId: 'lagopus-muta',
  setting: 'rock',
  bill: createGamebirdBill(0.42, 0.34),
} as const;
const WILLOW_PTARMIGAN = { ...PTARMIGAN, speciesId: 'lagopus-lagopus', bill: createGamebirdBill(0.5, 0.46) };
const WINTER = { plumage: 'winter', upperparts: WHITE, wing: { all: WHITE, scapulars: WHITE } } as const;
const createSummerUpperparts = (paint: Paint) =>
  body.fillPolygon('-1,-1! 7,-1! 7,0.45! 4,0.4 3,0.55 2.85,1.2! -1,1.2!', paint);
const BLACK_LORES = head.drawStroke('-1.1,0.04 -0.5,-0.12 0.1,-0.08', [0.3, 0.28, 0.04], BLACK);
const createHenWing = (color: string): WingPlumage => ({
  all: createBarredFeathers('#4a3a2a', color),
  coverts: createBarredFeathers(color, '#2b2018', '#dccfb4'),
  scapulars: createBarredFeathers(color, '#2b2018', '#dccfb4'),
});

/** Returns the point at `radius` from `centerX`, `centerY` and `degrees` counterclockwise from the x axis. */
function formatPolarPoint(centerX: number, centerY: number, radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(centerX + radius * Math.cos(radians)).toFixed(1)},${(centerY - radius * Math.sin(radians)).toFixed(1)}`;
}
const CAPERCAILLIE_FAN = sampleRange(15, (t) => {
  const degrees = 122 - 132 * t;
  const formatPoint = (radius: number, offset: number) => formatPolarPoint(650, 410, radius, degrees + offset);
  return [
    planBehind.fillPolygon(
      `650,410! ${formatPoint(276, 5.6)}! ${formatPoint(296, 3)} ${formatPoint(296, -3)} ${formatPoint(276, -5.6)}!`,
      Math.round(t * 14) % 2 ? '#1a1b1f' : '#26272c',
    ),
    planBehind.fillPolygon(
      `${formatPoint(186, 3)}! ${formatPoint(214, 3)}! ${formatPoint(214, -3)}! ${formatPoint(186, -3)}!`,
      createPattern(undefined, 'mottling', '#e6e6e2', { size: 0.6, density: 1.2 }),
    ),
  ];
}).flat();
const LYRE_TAIL = [
  ...sampleRange(4, (t) =>
    planBehind.drawStroke(
      `${650 + 30 * t},360 ${690 + 30 * t},260 ${690 + 34 * t},${170 - 10 * t} ${646 + 24 * t},${124 - 34 * t} ${594 + 4 * t},${150 - 50 * t}`,
      [60, 40, 30, 22, 6],
      t < 0.5 ? '#14161e' : '#1d2232',
    ),
  ),
  ...sampleRange(4, (t) =>
    planBehind.drawStroke(
      `690,${420 - 40 * t} 790,${376 - 44 * t} ${878 + 8 * t},${356 - 50 * t} ${922 + 30 * t},${400 - 54 * t} ${900 + 58 * t},${452 - 36 * t}`,
      [60, 40, 30, 22, 6],
      t < 0.5 ? '#14161e' : '#1d2232',
    ),
  ),
  planBehind.fillPolygon('660,400! 716,180! 810,226 880,310!', '#181a24'),
  ...sampleRange(9, (t) =>
    planBehind.drawStroke(
      `690,390 ${formatPolarPoint(690, 390, 120, 74 - 80 * t)} ${formatPolarPoint(690, 390, 160 + 50 * Math.sin(Math.PI * t), 76 - 84 * t)}`,
      [14, 38, 48, 42, 8],
      Math.round(t * 8) % 2 ? WHITE : '#e2e5e7',
    ),
  ),
];

export const figures: Figure[] = [
  {
    speciesId: 'tetrastes-bonasia',
    plumage: 'male',
    plan: grouse,
    setting: 'conifer',
    proportions: { tailLength: 1.2, neck: 0.92 },
    bill: createGamebirdBill(0.42, 0.36),
    legs: { color: '#8a8078', thigh: '#c9c0b2', feathering: 0.7 },
    upperparts: '#8c8880',
    underparts: '#ece6d8',
    regions: {
      upperparts: createPattern(undefined, 'bars', '#3d352c', { size: 0.6, opacity: 0.6 }),
      underparts: createPattern(undefined, 'scales', '#33281f', { size: 1.15, weight: 2 }),
      neck: createBarring('#a48664', '#ece6d8', 0.55),
      head: softenEdge('#8a7660'),
    },
    wing: {
      all: { color: '#6a5a48', notches: '#dccfb4' },
      coverts: { color: '#8a7458', tip: WHITE, tipLength: 0.14 },
      scapulars: { color: '#96704a', bars: '#3a2c20', barWidth: 0.2 },
    },
    tail: { color: '#96948e', bands: [[0.74, 0.92, BLACK]], tip: WHITE, tipLength: 0.07 },
    marks: [
      ...sampleRange(5, (t) =>
        headBehind.drawStroke(
          `${-0.5 + 0.8 * t},-0.5 ${-0.1 + 0.7 * t},${-0.94 + 0.2 * t} ${0.4 + 0.66 * t},${-1.3 + 0.44 * t}`,
          [0.4, 0.28, 0.02],
          '#75624e',
        ),
      ),
      plan.fillEllipse(
        [320, 410, 50, 80, -30],
        createPattern(undefined, 'drops', '#b0602c', { size: 1.4, weight: 1.2 }),
      ),
      head.fillPolygon('-1.2,-0.2! -0.74,-0.1 -0.2,0.4 0.16,1 -0.2,1.4 -1.2,1.4!', WHITE),
      head.fillPolygon('-1.2,0.16! -0.74,0.2 -0.36,0.54 -0.12,0.96 -0.4,1.2 -1.2,1.1!', BLACK),
      head.drawStroke('-0.16,-0.1 0.1,-0.06 0.4,0.1', 0.15, WHITE),
      body.drawStroke('1.2,0.6 1.7,0.52 2.2,0.46', 14, WHITE),
      createComb(0.1),
    ],
  },
  {
    ...ROCK_PTARMIGAN,
    plumage: 'summer',
    upperparts: '#77746e',
    wing: {
      all: WHITE,
      tertials: createBarredFeathers('#7e7a72', '#38352f'),
      scapulars: createBarredFeathers('#85817a', '#38352f', '#c9c6be'),
    },
    marks: [createSummerUpperparts(createBarring('#7e7b75', '#e2e0da', 0.5)), BLACK_LORES, createComb(0.24)],
  },
  { ...ROCK_PTARMIGAN, ...WINTER, marks: [BLACK_LORES, createComb(0.18)] },
  {
    ...WILLOW_PTARMIGAN,
    plumage: 'summer',
    upperparts: '#84401e',
    wing: {
      all: WHITE,
      tertials: createBarredFeathers('#94542a', '#2f1e14'),
      scapulars: createBarredFeathers('#94542a', '#2f1e14', '#c9a070'),
    },
    marks: [
      createSummerUpperparts(createBarring('#8e4620', '#c88c4c', 0.6)),
      createHood(diffuseEdge('#883a1a'), 1.8),
      head.drawStroke('-0.56,-0.06 -0.36,0.04 -0.16,-0.06', 0.07, WHITE),
      createComb(0.3),
    ],
  },
  { ...WILLOW_PTARMIGAN, ...WINTER, setting: 'rock' },
  {
    speciesId: 'tetrao-urogallus',
    plumage: 'male',
    plan: capercaillie,
    bill: { shape: 'hooked', length: 0.8, depth: 0.58, color: '#e8e0bc' },
    legs: { color: '#5c554c', thigh: '#4c443c', feathering: 0.92 },
    upperparts: '#474b52',
    underparts: '#202226',
    regions: {
      hood: '#40444b',
      upperparts: createPattern(undefined, 'vermiculation', '#a4a8ae', { opacity: 0.4 }),
      face: softenEdge('#1b1c20'),
    },
    wing: { all: '#4c382a', coverts: '#64432a', scapulars: '#5c3e28' },
    tail: '#1d1e22',
    marks: [
      ...CAPERCAILLIE_FAN,
      plan.fillEllipse([226, 370, 56, 84, -14], diffuseEdge('#125a48')),
      ...sampleRange(6, (t) =>
        headBehind.drawStroke(
          `${-0.7 + 0.8 * t},0.4 ${-0.86 + 0.9 * t},0.95 ${-0.9 + 1.1 * t},${1.3 + 0.4 * Math.sin(Math.PI * t)}`,
          [0.4, 0.3, 0.02],
          BLACK,
        ),
      ),
      plan.fillEllipse([470, 540, 130, 22, 8], createPattern(undefined, 'mottling', WHITE, { density: 0.4 })),
      planFront.fillEllipse([334, 396, 19, 16], { color: WHITE, edge: 'feathered' }),
      createComb(0.2),
    ],
  },
  {
    speciesId: 'tetrao-urogallus',
    plumage: 'female',
    plan: grouse,
    proportions: { neck: 1.14, head: 0.92, tailLength: 1.3, tailShape: 'rounded', tailWidth: 1.3 },
    bill: createGamebirdBill(0.62, 0.48, '#5c554a'),
    legs: { color: '#6a6054', thigh: '#b4a484', feathering: 0.9 },
    upperparts: '#8e6a3e',
    underparts: '#dcc8a0',
    regions: {
      body: createBarring('#c8a26a', WHITE, 1),
      upperparts: createBarring('#96703e', '#dccfb4'),
      hood: createBarring('#b4884e', '#dccfb4', 0.45),
    },
    wing: createHenWing('#9c7240'),
    tail: { color: '#aa5a26', bars: '#2b2018', barCount: 8, tip: WHITE, tipLength: 0.05 },
    marks: [plan.fillEllipse([230, 320, 62, 92], diffuseEdge('#d0823a')), createComb(0.06)],
  },
  {
    speciesId: 'lyrurus-tetrix',
    plumage: 'male',
    plan: displayingBlackGrouse,
    bill: createGamebirdBill(0.48, 0.4),
    legs: { color: '#5c554c', thigh: '#77726a', feathering: 0.9 },
    upperparts: '#171a26',
    underparts: '#15161c',
    regions: { neck: diffuseEdge('#1f3260'), rump: diffuseEdge('#1c2a50') },
    wing: {
      all: '#2b2724',
      coverts: '#1d1c20',
      scapulars: '#181b28',
      secondaries: { color: '#26242a', base: WHITE, baseLength: 0.52, tip: WHITE, tipLength: 0.05 },
    },
    tail: WHITE,
    marks: [
      ...LYRE_TAIL,
      plan.fillPolygon('700,290! 716,370 690,470! 800,470! 800,290!', WHITE),
      planFront.fillEllipse([338, 392, 15, 13], { color: WHITE, edge: 'feathered' }),
      createComb(0.66),
    ],
  },
  {
    speciesId: 'lyrurus-tetrix',
    plumage: 'female',
    plan: grouse,
    proportions: { tailShape: 'notched', head: 0.94 },
    bill: createGamebirdBill(0.48, 0.4),
    legs: { color: '#6a6054', thigh: '#b4a890', feathering: 0.9 },
    upperparts: '#846a48',
    underparts: '#9c8664',
    regions: { body: createBarring('#977c56', '#ddd4c0'), hood: createBarring('#a68454', '#dccfb4', 0.45) },
    wing: {
      ...createHenWing('#8e7048'),
      greaterCoverts: { color: '#6e5638', bars: '#2b2018', tip: WHITE, tipLength: 0.14 },
    },
    tail: createBarredFeathers('#86623a', '#2b2018'),
    marks: [createComb(0.06)],
  },
];

import { partridge } from '../bodyPlans/partridge';
import { pheasant } from '../bodyPlans/pheasant';
import { sampleRange } from '../core/geometry';
import type { Feathers, Figure, Paint } from '../core/types';
import { createGamebirdBill } from './shared/bills';
import { createHood } from './shared/ducks';
import { body, head, headBehind, headFront, plan, planFront, tail } from './shared/marks';
import { BLACK, createPattern, createVermiculation, sharpenEdge, softenEdge, WHITE } from './shared/paints';

const createStreakedFeathers = (color: string, barColor: string, shaftColor: string): Feathers => ({
  color,
  bars: barColor,
  barCount: 4,
  barWidth: 0.3,
  center: shaftColor,
  centerWidth: 0.2,
});
const createFlankBars = (width: number, paint: Paint, offsetX = 0) =>
  sampleRange(8, (t) => {
    const [x, y] = [340 + 250 * t + offsetX, 366 + 88 * t];
    return plan.drawStroke(`${x + 10},${y} ${x + 8},${y + 40 - 10 * t} ${x - 16},${y + 84 - 26 * t}`, width, paint);
  });
const createPheasantLegs = (color: string) => ({ color, feathering: 0.4 });

const QUAIL_FEATHERS = createStreakedFeathers('#8c6a40', '#2b2016', '#f3e4b8');
const QUAIL = {
  plumage: 'male',
  plan: partridge,
  proportions: { neck: 0.8, head: 1.08, tailLength: 0.72, legLength: 0.9, wingLength: 1.06 },
  bill: createGamebirdBill(0.38, 0.3, '#57504a'),
  legs: { color: '#dcb094' },
  upperparts: '#96764c',
  underparts: '#e8d6b0',
  wing: {
    all: { color: '#7e6646', bars: '#b89a68' },
    coverts: createStreakedFeathers('#9c7e54', '#65502f', '#eadab0'),
    tertials: QUAIL_FEATHERS,
    scapulars: QUAIL_FEATHERS,
  },
  tail: QUAIL_FEATHERS,
} as const;
const createQuailRegions = (breastColor: string, faceColor: string): Figure['regions'] => ({
  upperparts: createPattern(undefined, 'mottling', '#33261a', { size: 0.7 }),
  flanks: softenEdge('#b47c44'),
  breast: { ...createPattern(breastColor, 'streaks', '#f3e4c0', { size: 0.7 }), edge: 'soft' },
  face: faceColor,
  throat: faceColor,
  crown: '#3d2e1e',
  crownStripe: '#e6d2a0',
  supercilium: '#f6ead0',
});
const QUAIL_FLANK_STREAKS = sampleRange(
  3,
  (t) => `${350 - 20 * t},${376 + 50 * t} ${460 - 20 * t},${436 + 44 * t} ${620 - 50 * t},${478 + 34 * t}`,
).flatMap((line) => [plan.drawStroke(line, 20, '#45301c'), plan.drawStroke(line, 10, '#f8eed2')]);

const ALECTORIS = {
  plumage: 'adult',
  plan: partridge,
  proportions: { neck: 1.08 },
  bill: createGamebirdBill(0.5, 0.38, '#d8282a'),
  eye: { ring: '#d8282a', ringWidth: 0.4 },
  legs: { color: '#d8403c' },
  underparts: '#dcaa66',
  tail: { color: '#8a7c6a', outer: '#a85428', outerCount: 4 },
} as const;
const createGorget = (throatColor: string) => [
  head.fillPolygon('-1.3,-0.2! -0.4,-0.3 0.4,-0.2 0.66,0.4 0.3,1.2 -0.5,1.7 -1.4,1.6!', BLACK),
  head.fillPolygon('-1.3,0.1! -0.4,0.02 0.2,0.04 0.36,0.44 0.04,1.02 -0.56,1.38 -1.4,1.3!', throatColor),
];

export const figures: Figure[] = [
  {
    speciesId: 'perdix-perdix',
    plumage: 'male',
    plan: partridge,
    bill: createGamebirdBill(0.44, 0.36, '#b4b4a0'),
    legs: { color: '#a8a08c' },
    upperparts: '#8e806a',
    underparts: '#b4b6b6',
    regions: {
      body: createPattern(undefined, 'vermiculation', '#45464a', { opacity: 0.4 }),
      neck: { ...createVermiculation('#a6a9ac'), edge: 'soft' },
      vent: '#e2d8c2',
      rump: createPattern(undefined, 'bars', '#7c4424', { density: 0.4 }),
    },
    wing: {
      all: { color: '#75624a', bars: '#c2ac84' },
      coverts: createStreakedFeathers('#8e7452', '#6c3c20', '#f3e6c4'),
      tertials: createStreakedFeathers('#8e7452', '#4c3420', '#f3e6c4'),
      scapulars: createStreakedFeathers('#927a58', '#6c3c20', '#f3e6c4'),
    },
    tail: '#b05a28',
    marks: [
      head.fillPolygon('-1.3,-0.6! -0.4,-0.52 0.4,-0.36 0.34,0.3 0,1 -0.5,1.3 -1.3,1.2!', '#dc883c'),
      head.fillEllipse([0.2, -0.8, 0.8, 0.32], '#7c6448'),
      head.fillEllipse([0.26, 0.04, 0.28, 0.16, 20], softenEdge('#8a7458')),
      ...createFlankBars(17, '#964620'),
      plan.fillPolygon('240,420 290,412 330,470 390,504 396,550! 260,520!', '#542c1a'),
    ],
  },
  {
    speciesId: 'syrmaticus-reevesii',
    plumage: 'male',
    plan: pheasant,
    proportions: { tailLength: 1.55 },
    bill: createGamebirdBill(0.6, 0.42, '#d8d4b0'),
    legs: createPheasantLegs('#8c867c'),
    upperparts: '#dca42c',
    underparts: '#96481e',
    regions: {
      upperparts: createPattern(undefined, 'scales', BLACK, { weight: 1.4 }),
      underparts: createPattern(undefined, 'drops', WHITE, { size: 0.9 }),
      neck: createPattern('#dca42c', 'scales', BLACK, { size: 0.8 }),
    },
    wing: {
      all: { color: '#3d3024', notches: '#d0a050' },
      coverts: { color: WHITE, edge: BLACK, edgeWidth: 5 },
      scapulars: { color: '#e2ac30', edge: BLACK, edgeWidth: 3 },
    },
    tail: { color: '#e6e2d8', bars: '#2f241c', barCount: 24, edge: '#c8964c' },
    marks: [
      createHood(BLACK, 1.6),
      createHood(WHITE, 1.36),
      head.drawStroke('-1.1,-0.06 -0.2,-0.06 1.2,0.1', [0.4, 0.66, 0.4], BLACK),
      head.fillEllipse([-0.3, 0.12, 0.16, 0.08], WHITE),
    ],
  },
  {
    speciesId: 'chrysolophus-pictus',
    plumage: 'male',
    plan: pheasant,
    proportions: { tailLength: 1.2 },
    bill: createGamebirdBill(0.55, 0.4, '#e2c458'),
    eye: { iris: '#f0e6a0' },
    legs: createPheasantLegs('#d2b060'),
    upperparts: '#f4c424',
    underparts: '#cc201e',
    regions: { neck: '#cc201e', head: '#d8985c' },
    wing: { all: '#54402c', coverts: '#7c3c24', tertials: '#24409a', secondaries: '#24409a' },
    tail: '#a8824c',
    marks: [
      plan.fillEllipse([270, 292, 70, 36, 16], createPattern('#186448', 'scales', BLACK, { size: 0.8 })),
      tail.fillBox([0, -1, 1, 1], createPattern(undefined, 'spots', '#33261a', { size: 0.5 })),
      planFront.fillPolygon('160,140 204,150 246,236 226,270 170,262 150,200', '#f09424'),
      ...sampleRange(6, (t) =>
        planFront.drawStroke(
          `${156 + 6 * t},${178 + 76 * t} ${180 + 20 * t},${180 + 82 * t} ${206 + 36 * t},${162 + 82 * t}`,
          5,
          '#1b2038',
        ),
      ),
      headFront.drawStroke('-0.85,-0.44 0,-0.76 1,-0.46 1.8,0.3', [0.2, 0.6, 0.45, 0.04], '#f8d22c'),
      ...sampleRange(3, (t) =>
        planFront.drawStroke(`540,${376 + 16 * t} 640,${374 + 20 * t} ${760 - 40 * t},${366 + 40 * t}`, 12, '#d8281e'),
      ),
    ],
  },
  {
    speciesId: 'phasianus-colchicus',
    plumage: 'male',
    plan: pheasant,
    bill: createGamebirdBill(0.66, 0.44, '#e4dcae'),
    eye: { iris: '#e8b030' },
    legs: { ...createPheasantLegs('#948c7c'), thigh: '#4a3428' },
    upperparts: '#ac5a26',
    underparts: '#bc6a28',
    regions: {
      upperparts: createPattern(undefined, 'scales', '#261a18', { size: 0.8 }),
      rump: '#98907a',
      belly: '#3a2a24',
      flanks: { ...createPattern('#d8903a', 'spots', '#1b1824', { size: 0.95 }), edge: 'soft' },
      breast: { ...createPattern('#963e22', 'scales', '#1f1624', { size: 0.8, weight: 1.2 }), edge: 'soft' },
    },
    wing: {
      all: { color: '#7e684a', bars: '#c9b488' },
      coverts: { color: '#aaa698', edge: '#96603a' },
      tertials: { color: '#b08c58', edge: '#84381e', edgeWidth: 3 },
      scapulars: { color: '#8e3c1e', center: '#ecd09c', centerWidth: 0.35, edge: '#4c2014' },
    },
    tail: { color: '#bc9452', bars: '#2f2218', barCount: 20, barWidth: 0.25, edge: '#96562e' },
    marks: [
      createHood(WHITE, 1.74),
      createHood('#124238', 1.56),
      body.fillBox([1.1, 0.4, 1.5, 2], softenEdge('#222e68')),
      headBehind.drawStroke('0.2,-0.5 0.8,-0.7 1.25,-0.92', [0.4, 0.3, 0.03], '#124238'),
      head.fillPolygon(
        '-0.9,-0.06 -0.5,-0.54 0,-0.46 0.16,0.1 -0.06,0.72 -0.5,0.78 -0.76,0.36',
        sharpenEdge('#dc2422'),
      ),
    ],
  },
  {
    speciesId: 'phasianus-colchicus',
    plumage: 'female',
    plan: pheasant,
    proportions: { tailLength: 0.72, neck: 0.94 },
    bill: createGamebirdBill(0.6, 0.42, '#b8ac8c'),
    eye: { iris: '#a8702c', ring: '#e8dcc0' },
    legs: createPheasantLegs('#a09884'),
    upperparts: '#b0905e',
    underparts: '#d2b888',
    regions: {
      body: createPattern(undefined, 'chevrons', '#54402a', { size: 0.8, weight: 1.3 }),
      hood: { ...createPattern('#c8ac80', 'spots', '#54402a', { size: 0.35 }), edge: 'soft' },
      throat: softenEdge('#e6d8b8'),
      crown: softenEdge('#7c6040'),
    },
    wing: {
      all: { color: '#6c5638', bars: '#c9b080' },
      coverts: { color: '#c2a270', center: '#4c3822' },
      scapulars: { color: '#c09c66', center: '#33261a', edge: '#e2cea0' },
    },
    tail: { color: '#b8965e', bars: '#4a3622', barCount: 14 },
  },
  {
    ...QUAIL,
    speciesId: 'coturnix-japonica',
    regions: createQuailRegions('#cc8e50', '#b45c34'),
    marks: QUAIL_FLANK_STREAKS,
  },
  {
    ...QUAIL,
    speciesId: 'coturnix-coturnix',
    regions: { ...createQuailRegions('#d0a468', '#e8d6b0'), eyeStripe: '#5c4228' },
    marks: [
      ...QUAIL_FLANK_STREAKS,
      head.drawStroke('-0.96,0.3 -0.76,0.6 -0.6,1', [0.2, 0.3, 0.3], '#261c14'),
      head.drawStroke('0.3,0 0.14,0.6 -0.7,0.96', 0.16, '#38281a'),
      head.drawStroke('0.62,0.16 0.36,0.9 -0.7,1.3', 0.13, '#7c4c28'),
      head.drawStroke('-0.86,0.14 -0.5,0.26 -0.16,0.36', 0.12, '#5c4228'),
    ],
  },
  {
    ...ALECTORIS,
    speciesId: 'alectoris-rufa',
    upperparts: '#8e7458',
    regions: { breast: '#9ca4b0', flanks: '#a4aebc', neck: '#9c8468', forehead: softenEdge('#9ca4b0') },
    wing: { all: '#7e6a50', coverts: '#8e7658', scapulars: '#8e7458' },
    marks: [
      body.fillBox(
        [1.1, 0.3, 2.2, 2],
        createPattern(undefined, 'streaks', BLACK, { size: 0.6, weight: 2, density: 1.2 }),
      ),
      ...createGorget(WHITE),
      head.drawStroke('-0.9,-0.3 -0.2,-0.42 0.5,-0.3 0.9,0.2', 0.17, WHITE),
      ...createFlankBars(11, WHITE, -10),
      ...createFlankBars(15, '#9c4220', 8),
      ...createFlankBars(6, BLACK),
    ],
  },
  {
    ...ALECTORIS,
    speciesId: 'alectoris-chukar',
    upperparts: '#9a9490',
    regions: { breast: '#a6acb4', flanks: '#f0e6d0', neck: '#a2a6ae' },
    wing: { all: '#8c8478', coverts: '#9c968e', scapulars: '#a08c84' },
    marks: [
      ...createGorget('#f0e2c0'),
      head.drawStroke('0,-0.16 0.3,-0.1 0.64,0.06', 0.16, '#a05c34'),
      ...createFlankBars(9, '#8c4424', 9),
      ...createFlankBars(13, BLACK),
    ],
  },
];

import { largeGrebe } from '../bodyPlans/largeGrebe';
import { smallGrebe } from '../bodyPlans/smallGrebe';
import { sampleRange } from '../core/geometry';
import type { Figure, Paint } from '../core/types';
import { createFlank, createHood, createStern } from './shared/ducks';
import { body, head, headBehind, headFront } from './shared/marks';
import { BLACK, createPattern, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const LARGE_FLANK = '350,525! 336,474 376,444 470,438 600,440 700,440 744,466 720,525!';
const SMALL_FLANK = '370,520! 352,456 390,410 480,400 590,398 690,396 730,430 706,490 680,520!';
const RED_EYE = { iris: '#e8281e', size: 1.15 };
const createBack = (color: string) => ({ upperparts: color, wing: { all: color, scapulars: color }, tail: color });
const createPlumedFlank = (outline: string, color: string, streakColor: string) =>
  createFlank(outline, {
    ...createPattern(color, 'streaks', streakColor, { size: 1.2, weight: 0.55, density: 2, opacity: 0.4 }),
    edge: 'soft',
  });
const createCap = (color: string, lowerY: number) =>
  head.fillPolygon(`-1.3,-0.06! -0.4,${lowerY} 0.4,${lowerY} 0.9,0.4! 1.4,0.4! 1.3,-1.3! -1.3,-1.3!`, color);
const createPaleCheek = (paint: Paint) =>
  head.fillPolygon('-1.2,0.16! -0.3,0.06 0.5,0.04 0.74,0.4 0.3,0.86 -0.3,1 -1.2,0.8!', paint);

const LITTLE = { speciesId: 'tachybaptus-ruficollis', plan: smallGrebe, proportions: { neck: 0.86 } };
const HORNED = {
  speciesId: 'podiceps-auritus',
  plan: overrideHead(smallGrebe, { profile: 'flat' }),
  eye: RED_EYE,
  bill: { shape: 'dagger', length: 0.8, depth: 0.32, color: '#222226', tip: '#e6e2d8', tipLength: 0.14 },
} as const;
const RED_NECKED = {
  speciesId: 'podiceps-grisegena',
  plan: largeGrebe,
  proportions: { neck: 0.8, head: 1.16 },
  bill: { shape: 'dagger', length: 1.3, depth: 0.4, color: '#2a2826', base: '#f2c626', baseLength: 0.36 },
} as const;
const GREAT_CRESTED = {
  speciesId: 'podiceps-cristatus',
  plan: largeGrebe,
  eye: { iris: '#d02820' },
  underparts: WHITE,
  bill: { shape: 'dagger', length: 1.5, depth: 0.38, color: '#d8989a' },
} as const;
const BLACK_NECKED = {
  speciesId: 'podiceps-nigricollis',
  plan: overrideHead(smallGrebe, { profile: 'steep', stretch: 1 }),
  proportions: { neck: 1.1, head: 0.94 },
  eye: RED_EYE,
  bill: { shape: 'dagger', length: 0.82, depth: 0.26, color: '#222226', curve: -0.12 },
} as const;
const LORAL_LINE = head.drawStroke('-1.1,0.06 -0.7,-0.04 -0.36,-0.15', [0.06, 0.07, 0.1], '#33261e');

export const figures: Figure[] = [
  {
    ...LITTLE,
    ...createBack('#382e27'),
    plumage: 'summer',
    underparts: '#43362c',
    bill: { shape: 'dagger', length: 0.66, depth: 0.32, color: BLACK, tip: '#e6e2d0', tipLength: 0.15 },
    marks: [
      createHood('#26201d'),
      head.fillPolygon('-0.44,0.2 0.1,-0.04 0.7,0.1 0.74,0.8 0.4,1.5 -0.6,1.5! -0.5,0.7', softenEdge('#9c3a1a')),
      createStern(softenEdge('#e2d6c0')),
      ...createPlumedFlank(SMALL_FLANK, '#7a5a3c', '#b08e62'),
      headFront.fillEllipse([-0.86, 0.2, 0.17, 0.11, 30], '#e6e88c'),
    ],
  },
  {
    ...LITTLE,
    ...createBack('#65533f'),
    plumage: 'winter',
    underparts: '#c6a67a',
    bill: { shape: 'dagger', length: 0.66, depth: 0.32, color: '#7c6e56', lowerColor: '#dcc48c' },
    marks: [
      body.fillBox([0, 0.35, 2.3, 2], softenEdge('#ccaa7a')),
      createCap('#54432f', -0.02),
      head.fillEllipse([-0.6, 0.66, 0.45, 0.28], softenEdge('#f2ecdc')),
      createStern(softenEdge('#f2ecdc')),
      ...createPlumedFlank(SMALL_FLANK, '#c2a070', '#e6d4b0'),
    ],
  },
  {
    ...HORNED,
    ...createBack('#2b2828'),
    plumage: 'summer',
    underparts: '#8e3a1c',
    marks: [
      body.fillBox([1, 0.2, 2.6, 2], softenEdge('#943c1c')),
      headFront.fillPolygon('-0.7,0.4 -0.2,-0.1 0.9,-0.3 1.22,0.3 0.8,0.9 0,0.98', { color: BLACK, edge: 'feathered' }),
      createCap(BLACK, 0.6),
      head.drawStroke('-1.05,0.06 -0.7,-0.06 -0.36,-0.14', 0.09, '#b8482c'),
      ...sampleRange(7, (t) =>
        headFront.drawStroke(
          `-0.24,-0.17 0.4,${-0.52 + 0.36 * t} ${1.06 + 0.26 * t},${-0.94 + 0.8 * t}`,
          [0.1, 0.24, 0.22, 0.03],
          t < 0.5 ? '#f4c440' : '#e8a42c',
        ),
      ),
      ...createPlumedFlank(SMALL_FLANK, '#9c4420', '#5a2814'),
    ],
  },
  {
    ...HORNED,
    ...createBack('#3d3e42'),
    plumage: 'winter',
    underparts: WHITE,
    bill: { ...HORNED.bill, color: '#737a84' },
    marks: [
      body.fillBox([0, 0.26, 2.3, 2], WHITE),
      createCap('#222226', -0.04),
      ...createPlumedFlank(SMALL_FLANK, '#c9cbcd', '#65676c'),
    ],
  },
  {
    ...RED_NECKED,
    ...createBack('#3b342f'),
    plumage: 'summer',
    underparts: '#a0421e',
    marks: [
      body.fillBox([1, 0.2, 2.6, 2], softenEdge('#a0421e')),
      headBehind.fillPolygon('-0.2,-0.7 0.5,-0.74 0.98,-0.6 1.04,0 0,0', BLACK),
      createCap(BLACK, 0.1),
      createPaleCheek(WHITE),
      head.fillEllipse([-0.05, 0.48, 0.56, 0.28], softenEdge('#c2c4c6')),
      createStern(softenEdge('#8c8278')),
      ...createPlumedFlank(LARGE_FLANK, '#7c6e62', '#c9c0b4'),
    ],
  },
  {
    ...RED_NECKED,
    ...createBack('#47433f'),
    plumage: 'winter',
    underparts: '#e2e0da',
    bill: { ...RED_NECKED.bill, color: '#5e5a4c', baseLength: 0.5 },
    marks: [
      body.fillBox([1, 0.3, 2, 2], softenEdge('#9c948a')),
      createPaleCheek('#ecebe6'),
      head.fillEllipse([-0.1, 0.16, 0.62, 0.3], softenEdge('#8c8882')),
      createCap('#2f2d2c', 0),
      ...createPlumedFlank(LARGE_FLANK, '#8e8a84', '#dad8d2'),
    ],
  },
  {
    ...GREAT_CRESTED,
    ...createBack('#54473c'),
    plumage: 'summer',
    marks: [
      body.fillBox([-1, 0.28, 2.4, 2], WHITE),
      createCap('#201d1c', -0.38),
      LORAL_LINE,
      ...sampleRange(6, (t) =>
        headBehind.drawStroke(
          `${-0.3 + 0.6 * t},-0.5 ${0.3 + 0.5 * t},${-0.96 + 0.3 * t} ${0.8 + 0.66 * t},${-1.5 + 0.66 * t}`,
          [0.4, 0.3, 0.03],
          '#201d1c',
        ),
      ),
      headFront.fillPolygon('0.4,-0.34 1.06,-0.3 1.36,0.4 1.06,1.2 0.36,1.5 -0.04,0.96', {
        color: '#26201c',
        edge: 'feathered',
      }),
      headFront.fillPolygon('0.2,-0.3 0.76,-0.26 0.98,0.3 0.72,0.92 0.16,1.14 -0.14,0.76 0.16,0.3', {
        ...createPattern('#c0642a', 'streaks', '#7c3818', { size: 0.5, opacity: 0.5 }),
        edge: 'feathered',
      }),
      headFront.fillEllipse([0.08, 0.2, 0.2, 0.42, 10], softenEdge(WHITE)),
      createStern(softenEdge('#b4a490')),
      ...createPlumedFlank(LARGE_FLANK, '#aa7c50', '#e0ccb0'),
    ],
  },
  {
    ...GREAT_CRESTED,
    ...createBack('#5c554e'),
    plumage: 'winter',
    bill: { ...GREAT_CRESTED.bill, color: '#eaa8ac' },
    marks: [
      body.fillBox([-1, 0.24, 2.4, 2], WHITE),
      headBehind.fillPolygon('-0.3,-0.68 0.4,-0.78 1.16,-0.7! 0.96,-0.36 1,0! 0,0', '#38332f'),
      createCap('#38332f', -0.42),
      LORAL_LINE,
      ...createPlumedFlank(LARGE_FLANK, '#b4aca2', '#ecebe6'),
    ],
  },
  {
    ...BLACK_NECKED,
    ...createBack('#1d1c1e'),
    plumage: 'summer',
    underparts: '#1d1c1e',
    marks: [
      headBehind.fillPolygon('-0.84,-0.5 -0.5,-1 -0.06,-1.18 0.5,-0.86 0.96,-0.3 0,0', '#1d1c1e'),
      ...sampleRange(10, (t) =>
        headFront.drawStroke(
          `-0.18,-0.16 ${0.36 - 0.2 * t},${-0.2 + 0.44 * t} ${1 - 0.56 * t * t},${-0.24 + 0.98 * t}`,
          [0.04, 0.1, 0.01],
          '#eebc44',
        ),
      ),
      createStern(softenEdge('#6a5444')),
      ...createPlumedFlank(SMALL_FLANK, '#8e401e', '#2c1c14'),
    ],
  },
  {
    ...BLACK_NECKED,
    ...createBack('#35363a'),
    plumage: 'winter',
    underparts: '#eeeeea',
    bill: { ...BLACK_NECKED.bill, color: '#646a74' },
    marks: [
      body.fillBox([1, 0.3, 1.95, 2], softenEdge('#8e8f92')),
      createPaleCheek(WHITE),
      createCap('#26262a', -0.1),
      head.fillEllipse([-0.1, 0.1, 0.48, 0.36], softenEdge('#45464a')),
      ...createPlumedFlank(SMALL_FLANK, '#a9abae', '#4c4d52'),
    ],
  },
];

import { diver } from '../bodyPlans/diver';
import { sampleRange } from '../core/geometry';
import type { Figure, Mark } from '../core/types';
import { createDaggerBill } from './shared/bills';
import { createHood } from './shared/ducks';
import { body, head, plan, planFront } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, sharpenEdge, softenEdge, WHITE } from './shared/paints';
import { overrideHead } from './shared/planOverrides';

const RED_EYE = { iris: '#a8241e' };
const BLACK_BACKED = {
  plumage: 'summer',
  plan: diver,
  eye: RED_EYE,
  upperparts: BLACK,
  underparts: WHITE,
  wing: { all: '#1b1c20', scapulars: '#1b1c20' },
  tail: BLACK,
} as const;
const HEAVY_PLAN = overrideHead(diver, { profile: 'steep', stretch: 1.2 });
const DARK_FLANK = plan.fillBox([330, 400, 900, 540], BLACK);
const REAR_FLANK_PATCH = planFront.fillPolygon('610,516! 680,492 736,478 768,494 772,516!', {
  color: WHITE,
  edge: 'feathered',
});
const WING_SPOTS = planFront.fillPolygon(
  '390,460 500,450 700,448 740,466 640,490 430,490',
  createPattern(undefined, 'spots', WHITE, { size: 0.7, density: 0.7 }),
);
const createBreastLines = (color: string) =>
  sampleRange(8, (t) =>
    plan.drawStroke(
      `${240 + 74 * t},${420 - 14 * t} ${226 + 98 * t},456 ${250 + 100 * t},506`,
      6.5,
      sharpenEdge(color),
    ),
  );

/** Returns a grid of white rectangles on the scapulars from `startX`, following the curve of the back. */
function createChequers(startX: number, columnCount: number, rowCount: number, width: number): Mark[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const rowIndex = index % rowCount;
    const x = startX + Math.floor(index / rowCount) * (width + 8) + rowIndex * 4;
    const y = 392 + rowIndex * 14 + ((x - 530) / 150) ** 2 * 14;
    return planFront.fillPolygon(
      `${x},${y}! ${x + width},${y}! ${x + width + 2},${y + 10}! ${x + 2},${y + 10}!`,
      WHITE,
    );
  });
}
const createBlackThroatMarks = (napeColor: string, throatColor: string) => [
  DARK_FLANK,
  createHood(napeColor, 1.86),
  head.fillEllipse([-0.8, 0.2, 0.6, 0.6], diffuseEdge('#3a3c42')),
  body.fillBox([1.08, 0.36, 1.9, 0.7], WHITE),
  ...sampleRange(4, (t) =>
    body.drawStroke(`1.04,${0.4 + 0.24 * t} 1.5,${0.38 + 0.24 * t} 1.95,${0.38 + 0.26 * t}`, 4.5, sharpenEdge(BLACK)),
  ),
  body.fillPolygon('1.02,1.2! 1.06,0.7! 1.7,0.68 1.92,0.85 1.92,1.2!', throatColor),
  ...createBreastLines(BLACK),
  ...createChequers(400, 3, 4, 14),
  ...createChequers(500, 7, 4, 14),
  WING_SPOTS,
];
const createGreatDiverMarks = (chequerWidth: number) => [
  DARK_FLANK,
  createHood('#12191a', 1.98),
  body.fillBox([1.7, -1, 1.95, 2], softenEdge('#12362e')),
  ...sampleRange(7, (t) =>
    body.drawStroke(
      `${1.4 + 0.1 * t},${0.12 + 0.5 * t} 1.56,${0.12 + 0.5 * t} ${1.76 - 0.12 * t},${0.12 + 0.5 * t}`,
      6,
      sharpenEdge(WHITE),
    ),
  ),
  body.fillBox(
    [1.08, 0.66, 1.16, 0.96],
    createPattern(undefined, 'streaks', WHITE, { size: 0.35, density: 1.6, weight: 2 }),
  ),
  ...createBreastLines(BLACK).slice(2),
  ...createChequers(380, Math.floor(320 / (chequerWidth + 8)), 4, chequerWidth),
  WING_SPOTS,
];
/** `napeWidth` is the dark fraction of the neck, measured from the dorsal edge. */
function createWinterDiver(
  figure: Figure,
  billColor: string,
  backColor: string,
  napeWidth: number,
  marks: Mark[],
): Figure {
  return {
    ...figure,
    plumage: 'winter',
    bill: { ...figure.bill, color: billColor },
    upperparts: WHITE,
    underparts: WHITE,
    wing: { all: backColor, scapulars: { color: backColor, edge: '#7e8084' } },
    tail: backColor,
    marks: [
      plan.fillPolygon('300,360! 900,360! 900,520! 600,506 380,496 300,450', softenEdge(backColor)),
      body.fillBox([0.9, -1, 2.4, napeWidth], backColor),
      head.fillPolygon(
        `-1.3,-0.1! -0.4,${napeWidth - 0.55} 0.3,${napeWidth - 0.5} 0.8,0.5! 1.4,0.4! 1.3,-1.2! -1.3,-1.2!`,
        backColor,
      ),
      ...marks,
    ],
  };
}

const RED_THROATED: Figure = {
  speciesId: 'gavia-stellata',
  plumage: 'summer',
  plan: overrideHead(diver, { tilt: 13 }),
  proportions: { head: 0.94 },
  eye: RED_EYE,
  bill: createDaggerBill(1.45, 0.42, '#2a2b30', { curve: -0.07 }),
  upperparts: '#47423e',
  underparts: WHITE,
  wing: { all: '#47423e', scapulars: '#4d4742' },
  tail: '#47423e',
  marks: [
    plan.fillBox([330, 400, 900, 540], '#47423e'),
    createHood('#979ca2', 1.92),
    body.fillBox(
      [0.75, -1, 2.1, 0.26],
      createPattern('#34363a', 'streaks', WHITE, { size: 0.7, density: 2, weight: 0.8 }),
    ),
    body.fillPolygon('1.1,1.2! 1.14,0.8 1.6,0.62 1.88,0.6! 1.9,1.2!', '#983420'),
    ...createBreastLines('#47423e').slice(3),
  ],
};
const GREAT_NORTHERN: Figure = {
  ...BLACK_BACKED,
  speciesId: 'gavia-immer',
  plan: HEAVY_PLAN,
  bill: createDaggerBill(1.75, 0.6, BLACK),
  marks: createGreatDiverMarks(12),
};
const WHITE_BILLED: Figure = {
  ...BLACK_BACKED,
  speciesId: 'gavia-adamsii',
  plan: overrideHead(HEAVY_PLAN, { tilt: 11 }),
  bill: createDaggerBill(1.9, 0.62, '#f2e4a4', { curve: -0.08 }),
  marks: createGreatDiverMarks(17),
};
const BLACK_THROATED: Figure = {
  ...BLACK_BACKED,
  speciesId: 'gavia-arctica',
  bill: createDaggerBill(1.55, 0.48, BLACK),
  marks: [...createBlackThroatMarks('#8e939a', BLACK), REAR_FLANK_PATCH],
};

export const figures: Figure[] = [
  RED_THROATED,
  createWinterDiver(RED_THROATED, '#a9aeb4', '#5f6268', 0.24, [
    planFront.fillPolygon(
      '370,420 480,394 620,396 760,446 640,484 400,484',
      createPattern(undefined, 'streaks', WHITE, { size: 0.3, density: 0.16, weight: 2 }),
    ),
  ]),
  GREAT_NORTHERN,
  createWinterDiver(GREAT_NORTHERN, '#aab2bc', '#403e3e', 0.56, [
    body.fillPolygon('1.6,0.3! 1.78,0.86! 2,0.4!', softenEdge('#2f2e2e')),
    head.fillEllipse([-0.42, -0.2, 0.17, 0.18], softenEdge('#c4c4c0')),
  ]),
  WHITE_BILLED,
  {
    ...BLACK_BACKED,
    speciesId: 'gavia-pacifica',
    plan: overrideHead(diver, { profile: 'round', stretch: 1.18 }),
    bill: createDaggerBill(1.25, 0.42, BLACK),
    marks: createBlackThroatMarks('#bfc3c8', '#281e3a'),
  },
  BLACK_THROATED,
  createWinterDiver(BLACK_THROATED, '#8f98a2', '#3a3c42', 0.55, [REAR_FLANK_PATCH]),
];

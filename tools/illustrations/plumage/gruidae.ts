import { crane } from '../bodyPlans/crane';
import { sampleRange } from '../core/geometry';
import type { Color, Figure, FigureBase, Mark } from '../core/types';
import { body, head, headFront, plan, planFront } from './shared/marks';
import { BLACK, diffuseEdge, WHITE } from './shared/paints';
import { createPlainWaderWing, createWaderLegs } from './shared/waders';

/** Returns the elongated tertials that droop over the tail, with their tips in `tipColor`. */
const createBustle = (color: Color, shadeColor: Color, tipColor: Color, height = 1): Mark[] =>
  sampleRange(13, (fraction) => 1 - fraction).flatMap((fraction, index) => {
    const points = [
      [520 + 30 * fraction, 330 - 50 * fraction],
      [590 + 66 * fraction, 346 - 62 * fraction * height],
      [640 + 96 * fraction, 390 - 62 * fraction * height],
      [654 + 124 * fraction, 452 - 40 * fraction * height + (index % 3) * 15],
    ].map((point) => point.join(','));
    const covertTip = `${650 + 112 * fraction},${416 - 54 * fraction * height + (index % 4) * 5}`;
    return [
      planFront.drawStroke(points.slice(1).join(' '), [8, 22, 19, 1], index % 3 === 1 ? shadeColor : tipColor),
      planFront.drawStroke(
        [...points.slice(0, 3), covertTip].join(' '),
        [2, 20, 26, 20, 1],
        index % 2 ? color : shadeColor,
      ),
    ];
  });
const GREY = '#a0a4a8';
const CRANE: FigureBase = {
  plan: crane,
  bill: { shape: 'dagger', length: 2.2, depth: 0.52, color: '#b5ad84' },
  eye: { iris: '#d2641e' },
  legs: createWaderLegs('#35363a', 0.2),
  upperparts: GREY,
  underparts: '#aaaeb2',
  wing: createPlainWaderWing(GREY, '#b4b7ba', BLACK),
  tail: '#7d8185',
};

export const figures: Figure[] = [
  {
    speciesId: 'leucogeranus-leucogeranus',
    plumage: 'adult',
    ...CRANE,
    bill: { ...CRANE.bill, length: 3.1, color: '#86483c' },
    eye: { iris: '#ecdc8c' },
    legs: createWaderLegs('#d98480', 0.2),
    upperparts: WHITE,
    underparts: WHITE,
    wing: createPlainWaderWing(WHITE, undefined, BLACK),
    tail: WHITE,
    marks: [
      head.fillPolygon('-1.4,-1! -0.1,-1! 0.04,-0.1 -0.3,0.36 -1.4,0.6!', '#cc2f28'),
      ...createBustle(WHITE, '#efefeb', '#e2e3e0', 0.7),
    ],
  },
  {
    speciesId: 'antigone-canadensis',
    plumage: 'adult',
    ...CRANE,
    bill: { ...CRANE.bill, length: 2.5, color: '#3d3c3a' },
    regions: { face: '#eeeeea' },
    wing: {
      ...CRANE.wing,
      coverts: { color: '#a8a29a', tip: '#b48c60', tipLength: 0.3 },
      scapulars: { color: '#a99880', edge: '#b89468' },
    },
    marks: [
      head.fillPolygon('-1.4,0.06! -0.4,-0.04 0.1,-0.3 0.3,-1! -1.4,-1!', '#cc2a28'),
      ...createBustle(GREY, '#a39a8e', '#8a8c8e', 0.85),
    ],
  },
  {
    speciesId: 'grus-virgo',
    plumage: 'adult',
    ...CRANE,
    bill: { ...CRANE.bill, length: 1.6, depth: 0.46, tip: '#d08a50' },
    eye: { iris: '#d2281e' },
    upperparts: '#aab2bb',
    underparts: '#aab2bb',
    wing: createPlainWaderWing('#aab2bb', undefined, BLACK),
    regions: { head: BLACK, crown: '#aab2bb' },
    marks: [
      body.fillPolygon('0.9,-0.2! 1.3,-0.2! 1.55,0.4 2.1,0.6 2.5,1.1! 0.9,1.2!', BLACK),
      ...sampleRange(5, (fraction) =>
        planFront.drawStroke(
          `${296 + fraction * 10},220 ${292 + fraction * 26},290 ${304 + fraction * 42},${384 - fraction * 20}`,
          [10, 18, 12, 1],
          BLACK,
        ),
      ),
      ...sampleRange(4, (fraction) =>
        headFront.drawStroke(
          `-0.2,-0.1 0.7,0.02 ${1.5 - fraction * 0.2},${0.4 + fraction * 0.2} ${2.1 - fraction * 0.6},${1.2 + fraction * 0.6}`,
          [0.1, 0.26, 0.18, 0.02],
          WHITE,
        ),
      ),
      ...sampleRange(5, (fraction) =>
        planFront.drawStroke(
          `540,${300 + fraction * 30} 660,${346 + fraction * 26} ${790 - fraction * 50},${440 + fraction * 24}`,
          [4, 24, 18, 1],
          fraction % 0.5 ? '#4a4e54' : '#9da5ae',
        ),
      ),
    ],
  },
  {
    speciesId: 'grus-grus',
    plumage: 'adult',
    ...CRANE,
    wing: { ...CRANE.wing, scapulars: { color: '#9c978e', edge: '#b0aca4' } },
    regions: { head: BLACK },
    marks: [
      body.fillPolygon('0.9,-0.2! 1.5,-0.2! 1.62,0.5 1.85,1.2! 0.9,1.2!', BLACK),
      plan.drawStroke('284,54 306,62 322,92 325,140 326,186', [6, 19, 22, 20, 12], WHITE),
      head.fillEllipse([0, -0.72, 0.46, 0.27], '#d6261f'),
      ...createBustle(GREY, '#8e9297', '#2e3034', 1.15),
    ],
  },
  {
    speciesId: 'grus-grus',
    plumage: 'juvenile',
    ...CRANE,
    eye: {},
    upperparts: '#9c9890',
    wing: createPlainWaderWing('#989690', '#b3a58e', BLACK),
    regions: { head: '#bb9468' },
    marks: [
      body.fillBox([0.8, -0.3, 1.5, 1.3], diffuseEdge('#b3916a')),
      ...createBustle('#989690', '#8a8882', '#6d6a64', 0.6),
    ],
  },
];

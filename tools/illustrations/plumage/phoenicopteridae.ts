import { flamingo } from '../bodyPlans/flamingo';
import { sampleRange } from '../core/geometry';
import type { BillOutline, Figure } from '../core/types';
import { head, planFront } from './shared/marks';
import { BLACK, diffuseEdge } from './shared/paints';

const BENT_BILL: BillOutline = {
  culmen: '0,-0.5 0.42,-0.46 0.72,-0.2 0.93,0.55 1,1.3',
  cuttingEdge: '0,-0.04 0.4,-0.14 0.68,0.12! 1,1.3',
  lowerEdge: '0,0.5 0.36,0.54 0.64,0.82 0.97,1.34',
  gape: 0.2,
  nostril: [0.3, -0.3],
};

interface FlamingoColors {
  bodyColor: string;
  neckColor: string;
  plumeColor: string;
  billColor: string;
}
function createFlamingo(
  speciesId: string,
  { bodyColor, neckColor, plumeColor, billColor }: FlamingoColors,
  billTipLength: number,
) {
  return {
    speciesId,
    plumage: 'adult',
    plan: flamingo,
    upperparts: bodyColor,
    underparts: bodyColor,
    regions: { hood: diffuseEdge(neckColor) },
    eye: { iris: '#f0e08c' },
    bill: { shape: BENT_BILL, length: 1.9, depth: 0.92, color: billColor, tip: BLACK, tipLength: billTipLength },
    wing: {
      all: bodyColor,
      scapulars: bodyColor,
      primaries: BLACK,
      secondaries: plumeColor,
      greaterCoverts: plumeColor,
    },
    tail: bodyColor,
    marks: [
      head.fillPolygon('-1.2,-0.4! -0.3,-0.16! -1.2,0.5!', billColor),
      ...sampleRange(5, (t) =>
        planFront.drawStroke(
          `${540 - 40 * t},${268 + 24 * t} ${620 - 50 * t},${302 + 16 * t} ${674 - 70 * t},${366 + 6 * t}`,
          13,
          Math.round(t * 4) % 2 ? plumeColor : neckColor,
        ),
      ),
    ],
  } satisfies Figure;
}
const CHILEAN = createFlamingo(
  'phoenicopterus-chilensis',
  { bodyColor: '#f9d4c8', neckColor: '#f6b8a6', plumeColor: '#ea5250', billColor: '#f3e6dc' },
  0.54,
);
const PINK_LEGS = { color: '#e8808e', feathering: 0.14 };

export const figures: Figure[] = [
  {
    ...createFlamingo(
      'phoeniconaias-minor',
      { bodyColor: '#f6c8cc', neckColor: '#f2b0ba', plumeColor: '#d83450', billColor: '#621826' },
      0.2,
    ),
    proportions: { neck: 0.86, legLength: 0.82 },
    eye: { iris: '#ec7c24' },
    legs: { ...PINK_LEGS, color: '#d8384a' },
  },
  {
    ...CHILEAN,
    marks: [
      ...CHILEAN.marks,
      planFront.fillEllipse([474, 546, 8, 13], '#e2506a'),
      planFront.fillEllipse([528, 546, 8, 13], '#e2506a'),
    ],
    legs: { ...PINK_LEGS, color: '#a4acac', footColor: '#e2506a' },
  },
  {
    ...createFlamingo(
      'phoenicopterus-roseus',
      { bodyColor: '#fceae6', neckColor: '#f9d6d4', plumeColor: '#ee6a78', billColor: '#f2a4b2' },
      0.22,
    ),
    proportions: { neck: 1.06 },
    legs: PINK_LEGS,
  },
  {
    ...createFlamingo(
      'phoenicopterus-ruber',
      { bodyColor: '#f68c6c', neckColor: '#f2704c', plumeColor: '#e84834', billColor: '#f6ccb8' },
      0.32,
    ),
    proportions: { neck: 1.04 },
    legs: { ...PINK_LEGS, color: '#dc9090', footColor: '#e2606a' },
  },
];

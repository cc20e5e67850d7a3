import { displayingRuff } from '../bodyPlans/displayingRuff';
import { shank } from '../bodyPlans/shank';
import { sampleRange } from '../core/geometry';
import type { Color, Figure, FigureBase, Mark } from '../core/types';
import { createWaderBill } from './shared/bills';
import { head } from './shared/marks';
import {
  createDrops,
  createMottling,
  createScales,
  createSpots,
  createStreaks,
  softenEdge,
  WHITE,
} from './shared/paints';
import { createFringedWaderWing, createPlainWaderWing, createWaderLegs } from './shared/waders';

const RUFF: FigureBase = {
  plan: displayingRuff,
  bill: createWaderBill(1.6, 0.38, 0.06, '#e28a3c', 0.7),
  legs: createWaderLegs('#ec8a2c', 0.28),
  upperparts: '#6d5238',
  underparts: WHITE,
  wing: createFringedWaderWing('#94846a', '#b88448', '#dcc8a0'),
  tail: { color: '#5d564c', outer: '#b8b4aa' },
};

/** Returns feathers that radiate from the head of `displayingRuff` between two angles, in degrees clockwise from the tail. */
function createRuffFeathers(
  layer: Mark['layer'],
  startAngle: number,
  endAngle: number,
  radius: number,
  colors: Color[],
): Mark[] {
  const count = Math.round((endAngle - startAngle) / 6);
  return sampleRange(count, (fraction) => startAngle + fraction * (endAngle - startAngle)).map((degrees, index) => {
    const angle = (degrees * Math.PI) / 180;
    const length = radius * (1 + 0.2 * Math.sin(angle)) + (index % 3) * 6;
    const getPoint = (distance: number, droop: number) =>
      `${(296 + distance * Math.cos(angle)).toFixed(1)},${(190 + distance * Math.sin(angle) + droop).toFixed(1)}`;
    const stroke = [
      getPoint(Math.max(40, length - 90), 0),
      getPoint(Math.max(52, length - 36), 4),
      getPoint(length, 16),
    ].join(' ');
    return { frame: 'plan', layer, stroke, width: [8, 20, 24, 20, 4], color: colors[index % colors.length] };
  });
}
const CHESTNUT_RUFF = ['#b45c26', '#9c4a1e', '#c67034'];
const BARRED_RUFF = ['#c67034', '#2a2026', '#b45c26', '#d4884a'];

export const figures: Figure[] = [
  {
    speciesId: 'calidris-pugnax',
    plumage: 'male',
    ...RUFF,
    regions: {
      breast: '#241d20',
      flanks: createMottling(undefined, '#241d20', 1.5, 1.3),
      neck: '#9c4a1e',
      head: '#33262c',
    },
    marks: [
      ...createRuffFeathers('behind', -50, 140, 128, BARRED_RUFF),
      ...createRuffFeathers('behind', -105, -25, 112, ['#2a2026', '#3f2f3c']),
      ...createRuffFeathers('front', -10, 128, 148, BARRED_RUFF),
      ...createRuffFeathers('front', -10, 124, 100, CHESTNUT_RUFF),
      head.fillEllipse([-0.62, 0, 0.58, 0.5], createSpots('#e09a3c', '#b86a24', 0.25)),
    ],
  },
  {
    speciesId: 'calidris-pugnax',
    plumage: 'female',
    ...RUFF,
    plan: shank,
    proportions: { plumpness: 1.1, head: 0.94, legLength: 0.9, neck: 0.95 },
    bill: createWaderBill(1.35, 0.35, 0.07),
    upperparts: '#94805e',
    regions: {
      mantle: createDrops(undefined, '#2a231e', 1, 1.4),
      breast: createMottling('#bfac8a', '#4a3d2e', 1, 0.6),
      neck: '#bfac8a',
      head: '#bfac8a',
      chin: softenEdge('#eee8d8'),
      crown: createStreaks('#94805e', '#3d342a', 0.35),
    },
    wing: createFringedWaderWing('#94846a', '#b89c6c', '#e6d6b0'),
  },
  {
    speciesId: 'calidris-pugnax',
    plumage: 'juvenile',
    ...RUFF,
    plan: shank,
    proportions: { plumpness: 1.08, head: 0.94, legLength: 0.92 },
    bill: createWaderBill(1.35, 0.35, 0.07),
    legs: createWaderLegs('#96905a'),
    upperparts: '#a88a5c',
    regions: {
      mantle: createScales('#3a2f24', '#e2c690', 0.8),
      flanks: '#e6d2ac',
      breast: '#d8b884',
      neck: '#d4b27c',
      head: '#d4b27c',
      crown: createStreaks('#a88450', '#3d342a', 0.35),
    },
    wing: createPlainWaderWing('#3d3126', '#ecd29c'),
  },
];

import { bustard } from '../bodyPlans/bustard';
import { sampleRange } from '../core/geometry';
import type { Figure, FigureBase } from '../core/types';
import { body, headFront } from './shared/marks';
import {
  BLACK,
  createBars,
  createChevrons,
  createPattern,
  createSpots,
  createStreaks,
  diffuseEdge,
  softenEdge,
  WHITE,
} from './shared/paints';
import { createWaderLegs, DARK_PRIMARIES } from './shared/waders';

const BUSTARD: FigureBase = {
  plan: bustard,
  bill: { shape: 'gamebird', length: 0.9, depth: 0.46, color: '#9a968a', tip: '#4a4640' },
  legs: createWaderLegs('#a59c84', 0.3),
  upperparts: '#c9a874',
  underparts: WHITE,
  wing: {
    all: { color: '#c9a874', bars: '#7a6240', barCount: 9, barWidth: 0.22 },
    scapulars: { color: '#c9a874', bars: '#54432f', barCount: 6, barWidth: 0.22 },
    primaries: DARK_PRIMARIES,
  },
  tail: { color: '#c9a874', bars: '#54432f', barCount: 4, barWidth: 0.2, tip: WHITE, tipLength: 0.08 },
};
const RUFOUS_BARRING = { color: '#cf8d3e', bars: '#2a211a', barCount: 4, barWidth: 0.32 };

export const figures: Figure[] = [
  {
    speciesId: 'otis-tarda',
    plumage: 'male',
    ...BUSTARD,
    proportions: { plumpness: 1.08, tailLift: 14 },
    upperparts: '#cf8d3e',
    regions: { mantle: createBars(undefined, '#2a211a', 0.9), head: '#aeb4bc', neck: '#d8d8d4' },
    wing: {
      all: RUFOUS_BARRING,
      scapulars: RUFOUS_BARRING,
      greaterCoverts: '#e6e6e2',
      alula: '#d0d2d4',
      primaryCoverts: WHITE,
      secondaries: WHITE,
      primaries: DARK_PRIMARIES,
    },
    tail: { color: '#c07a36', bands: [[0.76, 0.86, BLACK]], tip: WHITE, tipLength: 0.12 },
    marks: [
      body.fillBox([1.55, -0.2, 2.1, 1.2], diffuseEdge('#dca860')),
      body.fillPolygon('1.82,-0.2! 2.1,-0.2! 2.45,0.6 2.5,1.2! 1.9,1.2!', softenEdge('#a5512a')),
      ...sampleRange(5, (fraction) =>
        headFront.drawStroke(
          `-0.8,0.34 0,${0.55 + fraction * 0.3} ${1.3 - fraction * 0.5},${0.9 + fraction * 0.8}`,
          0.1,
          WHITE,
        ),
      ),
    ],
  },
  {
    speciesId: 'chlamydotis-macqueenii',
    plumage: 'adult',
    ...BUSTARD,
    setting: 'shore',
    proportions: { plumpness: 0.84, neck: 1.08, head: 0.92, tailLength: 1.25, tailLift: -14, legThickness: 0.8 },
    eye: { iris: '#dcc35c' },
    regions: {
      mantle: createChevrons(undefined, '#54432f'),
      head: '#d2bc94',
      neck: createSpots('#c9c7c0', '#9a9488', 0.3),
      chin: WHITE,
    },
    crest: { color: WHITE, tip: BLACK, length: 1, angle: 24, count: 4 },
    marks: [
      body.drawStroke('1.8,0.7 2.1,0.72 2.5,0.8', 30, WHITE),
      body.drawStroke('1.05,0.35 1.5,0.48 1.95,0.6 2.35,0.66', [4, 20, 28, 6], BLACK),
    ],
  },
  {
    speciesId: 'tetrax-tetrax',
    plumage: 'male',
    ...BUSTARD,
    proportions: { neck: 0.84, head: 1.14, tailLength: 0.8, tailLift: -16, legLength: 0.9, legThickness: 0.8 },
    bill: { ...BUSTARD.bill, length: 0.66 },
    eye: { iris: '#c9983c' },
    regions: {
      mantle: createPattern(undefined, 'vermiculation', '#54432f'),
      head: '#8c96a4',
      crown: createStreaks('#b89868', '#54432f', 0.35),
    },
    wing: { ...BUSTARD.wing, primaryCoverts: WHITE, secondaries: WHITE },
    marks: [
      body.fillPolygon('0.95,-0.2! 1.05,0.5 1.2,1.2! 2.32,1.2! 2.2,0.5 1.95,-0.2!', BLACK),
      body.drawStroke('0.98,0.1 1.16,0.55 1.48,1.1', [8, 14, 16], WHITE),
      body.drawStroke('1.8,-0.1 1.9,0.5 2,1.1', [14, 28, 30], WHITE),
    ],
  },
];

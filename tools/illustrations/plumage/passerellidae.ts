import { accentor } from '../bodyPlans/accentor';
import { bunting } from '../bodyPlans/bunting';
import { sparrow } from '../bodyPlans/sparrow';
import type { Figure } from '../core/types';
import { createConicalBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, softenEdge, WARM_WHITE } from './shared/paints';
import {
  createBarredWing,
  createBreastStreaks,
  createBroadSupercilium,
  createEarCovertBorder,
  createFlankStreaks,
  createMantleStreaks,
  createPlainWing,
  createWhiteSidedTail,
} from './shared/songbirds';

const americanSparrowBase = {
  plan: accentor,
  proportions: { head: 1.04, tailLength: 1.08, tailShape: 'notched' },
  legs: { color: '#cfa288' },
  wing: createBarredWing('#382b21', '#a86c3c', WARM_WHITE, '#94704a'),
  tail: { color: '#5f4c3a', edge: '#977c58' },
} satisfies Partial<Figure>;
const mantleStreaks = createMantleStreaks('#33251b', 8, '#d6bf98');

export const figures: Figure[] = [
  {
    ...americanSparrowBase,
    speciesId: 'zonotrichia-albicollis',
    plumage: 'adult',
    bill: createConicalBill(0.48, 0.4, '#625e5e', '#94908e'),
    upperparts: '#9a6236',
    underparts: '#dedcd8',
    regions: {
      rump: '#8d7a5c',
      flanks: '#bfae92',
      breast: '#a0a2a7',
      hood: { color: '#95989e', edge: 'soft' },
      bib: WARM_WHITE,
      crown: SOFT_BLACK,
      crownStripe: WARM_WHITE,
      eyeStripe: SOFT_BLACK,
    },
    marks: [
      ...mantleStreaks,
      createBroadSupercilium(WARM_WHITE, 0.22),
      head.drawStroke('-1.04,-0.1 -0.75,-0.28 -0.42,-0.37', 0.2, '#f6d220'),
      head.drawStroke('-0.82,0.2 -0.46,0.58 -0.32,0.98 -0.7,1.14', 0.05, '#3a3838'),
    ],
  },
  {
    ...americanSparrowBase,
    speciesId: 'zonotrichia-leucophrys',
    plumage: 'adult',
    plan: bunting,
    bill: createConicalBill(0.46, 0.39, '#dc9a6c'),
    upperparts: '#96866f',
    underparts: '#d2d2d2',
    regions: {
      flanks: '#c0ae92',
      breast: '#a9acb2',
      neck: '#a4a7ae',
      hood: { color: '#a4a7ae', edge: 'soft' },
      throat: { color: '#cfd0d3', edge: 'soft' },
      crown: SOFT_BLACK,
      crownStripe: WARM_WHITE,
    },
    marks: [
      ...createMantleStreaks('#5f3c26', 8, '#c9c6c0'),
      head.drawStroke('-0.5,-0.33 0.2,-0.33 1.05,-0.02', 0.22, WARM_WHITE),
      head.drawStroke('-0.8,-0.25 -0.3,-0.13 0.3,-0.1 0.95,0.16', 0.14, SOFT_BLACK),
    ],
  },
  {
    ...americanSparrowBase,
    speciesId: 'spizelloides-arborea',
    plumage: 'adult',
    plan: bunting,
    proportions: { head: 1.05, plumpness: 1.05 },
    bill: createConicalBill(0.4, 0.35, '#3d3836', '#e6be44'),
    legs: { color: '#4d3c34' },
    upperparts: '#ab7846',
    underparts: '#e2dfd8',
    regions: { flanks: '#d9be94', breast: '#cdcdcc', hood: { color: '#b6b8bc', edge: 'soft' }, crown: '#a64e24' },
    marks: [
      ...mantleStreaks,
      head.drawStroke('-0.25,-0.13 0.25,-0.08 0.75,0.1', 0.13, '#a0522a'),
      { frame: 'body', ellipse: [2.3, 0.93, 0.14, 0.06], color: '#3a3330' },
      body.fillPolygon('2,0.45 2.1,0.6 2.5,0.62 2.5,0.45', softenEdge('#bf8450')),
    ],
  },
  {
    ...americanSparrowBase,
    speciesId: 'melospiza-melodia',
    plumage: 'adult',
    proportions: { tailLift: 22, tailShape: 'rounded', tailLength: 1.1, wingLength: 0.92 },
    bill: createConicalBill(0.48, 0.39, '#5c514a', '#a3958a'),
    upperparts: '#8f7558',
    underparts: '#f1ede2',
    regions: {
      flanks: '#d9cab0',
      face: '#aaa69e',
      throat: WARM_WHITE,
      crown: '#74462a',
      crownStripe: '#a9a59c',
      supercilium: '#cfccc4',
      submoustachial: '#f1e8d2',
      malar: '#40291c',
    },
    wing: createBarredWing('#43301f', '#9c6438', '#bfa078'),
    tail: { color: '#74502f', edge: '#96693e' },
    marks: [
      ...mantleStreaks,
      ...createBreastStreaks('#5c3a24', 7),
      ...createFlankStreaks('#6d4428', 6),
      createEarCovertBorder('#6d4428', 0.1),
      { frame: 'body', ellipse: [2.25, 0.92, 0.2, 0.08], color: '#40291c' },
    ],
  },
  {
    ...americanSparrowBase,
    speciesId: 'junco-hyemalis',
    plumage: 'male',
    setting: 'grass',
    bill: createConicalBill(0.44, 0.37, '#ecccc4'),
    upperparts: '#50545e',
    underparts: '#5c606a',
    regions: { vent: WARM_WHITE, hood: { color: '#464a53', edge: 'soft' }, lores: { color: '#26282e', edge: 'soft' } },
    wing: createPlainWing('#3a3c43', '#757982', '#50545e'),
    tail: createWhiteSidedTail('#33353b', '#54575f'),
    marks: [body.fillPolygon('2.75,1.1! 2.95,0.8 3.8,0.72 5,0.6! 5,1.1!', WARM_WHITE)],
  },
  {
    speciesId: 'calamospiza-melanocorys',
    plumage: 'male',
    plan: sparrow,
    setting: 'post',
    proportions: { head: 0.95, tailLength: 0.92 },
    bill: createConicalBill(0.58, 0.52, '#8f9cb0', '#b4bfcc'),
    legs: { color: '#7d6254' },
    upperparts: SOFT_BLACK,
    underparts: '#202024',
    wing: {
      all: '#202024',
      medianCoverts: WARM_WHITE,
      greaterCoverts: WARM_WHITE,
      tertials: { color: '#202024', edge: WARM_WHITE, edgeWidth: 2.6 },
    },
    tail: { color: '#202024', tip: WARM_WHITE, tipLength: 0.07 },
  },
];

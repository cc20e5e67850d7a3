import { heavySkuaInFlight, skuaInFlight } from '../bodyPlans/skuaInFlight';
import type { Feathers, Figure, Mark, PointList, WingPlumage } from '../core/types';
import { body, head } from './shared/marks';
import { BLACK, createPattern, softenEdge, WHITE } from './shared/paints';

const BROWN = '#54473d';
const DARK_BROWN = '#2c2521';

const createCap = (color: string, lowerY: number) =>
  head.fillPolygon(`-1.4,${lowerY}! -0.8,${lowerY} -0.2,0.14 0.4,-0.05 0.85,-0.4 0.9,-1.3! -1.4,-1.3!`, color);
const createNeckWash = (color: string) => body.fillBox([0.75, -1, 1.6, 0.8], softenEdge(color));
const createCentralRectrix = (polygon: PointList): Mark => ({
  frame: 'tail',
  layer: 'behind',
  polygon,
  color: DARK_BROWN,
});

/** Returns a wing whose outer primaries are white up to the fraction `flashLength` of their length. */
const createFlashedWing = (coverts: Feathers, flashLength: number, outerCount = 7): WingPlumage => ({
  all: '#3d342e',
  coverts,
  primaries: { color: DARK_BROWN, outer: { color: DARK_BROWN, bands: [[0.2, flashLength, '#f1ede4']] }, outerCount },
});

const parasiticJaeger: Figure = {
  speciesId: 'stercorarius-parasiticus',
  plumage: 'adult',
  plan: skuaInFlight,
  bill: { shape: 'gull', length: 0.84, depth: 0.32, color: '#2e2b2b' },
  upperparts: WHITE,
  underparts: WHITE,
  regions: { mantle: BROWN, rump: BROWN, vent: softenEdge('#6b5e53') },
  wing: createFlashedWing(BROWN, 0.44, 5),
  underwing: createFlashedWing('#4a3f37', 0.54),
  tail: '#3a312b',
  marks: [
    createNeckWash('#f1e4b4'),
    body.fillBox([1.9, -1, 2.4, 2], softenEdge('#9c9184', 0.8)),
    createCap('#40352e', 0.14),
    head.fillEllipse([-1.05, -0.2, 0.13, 0.13], '#ddd4c2'),
    createCentralRectrix('0.7,-0.18! 1.15,-0.14 1.62,-0.08! 1.15,0.02 0.7,0.04!'),
    createCentralRectrix('0.7,-0.04! 1.15,-0.02 1.58,0.1! 1.15,0.15 0.7,0.18!'),
  ],
};

const createJuvenilePlumage = (groundColor: string, fringeColor: string) =>
  ({
    plumage: 'juvenile',
    bill: { shape: 'gull', length: 0.82, depth: 0.33, color: '#93a0a8', tip: BLACK, tipLength: 0.35 },
    upperparts: groundColor,
    underparts: groundColor,
    regions: {
      body: createPattern(undefined, 'bars', '#43362d', { opacity: 0.7 }),
      mantle: createPattern('#43362d', 'scales', fringeColor),
      hood: createPattern(undefined, 'streaks', '#43362d', { size: 0.5 }),
      undertailCoverts: createPattern(fringeColor, 'bars', '#372d27'),
    },
    wing: createFlashedWing({ color: '#43362d', tip: fringeColor, tipLength: 0.12 }, 0.42, 4),
    underwing: createFlashedWing({ color: fringeColor, bars: '#43362d', barCount: 3 }, 0.55),
  }) satisfies Partial<Figure>;

const longTailedJaeger: Figure = {
  speciesId: 'stercorarius-longicaudus',
  plumage: 'adult',
  plan: skuaInFlight,
  proportions: { plumpness: 0.88, tailWidth: 0.8 },
  bill: { shape: 'gull', length: 0.68, depth: 0.32, color: BLACK },
  upperparts: WHITE,
  underparts: WHITE,
  regions: { mantle: '#8a857e', rump: '#8a857e' },
  wing: { all: '#252326', coverts: '#8a857e', primaryCoverts: '#55524f', alula: '#55524f' },
  underwing: { all: '#46433f', coverts: '#56524e' },
  tail: '#332f2e',
  marks: [
    body.fillBox([3.9, 0.3, 7, 2], { color: '#85817c', edge: 'diffuse' }),
    createNeckWash('#f5e7a8'),
    createCap(BLACK, 0.2),
    createCentralRectrix('0.7,-0.16! 1.6,-0.1 2.6,-0.2! 1.6,0.01 0.7,0.04!'),
    createCentralRectrix('0.7,-0.02! 1.6,0.03 2.5,0.04! 1.6,0.13 0.7,0.18!'),
  ],
};

export const figures: Figure[] = [
  parasiticJaeger,
  {
    ...parasiticJaeger,
    ...createJuvenilePlumage('#a67a50', '#cf9f68'),
    marks: [createCentralRectrix('0.7,-0.2! 1.16,0! 0.7,0.2!')],
  },
  longTailedJaeger,
  {
    ...longTailedJaeger,
    ...createJuvenilePlumage('#b5aea3', '#e6e1d6'),
    wing: createFlashedWing({ color: '#57504a', tip: '#e6e1d6', tipLength: 0.12 }, 0.4, 1),
    marks: [createCentralRectrix('0.7,-0.16! 1.2,-0.1 1.26,0 1.2,0.1 0.7,0.16!')],
  },
  {
    speciesId: 'stercorarius-pomarinus',
    plumage: 'adult',
    plan: skuaInFlight,
    proportions: { head: 1.08, plumpness: 1.14 },
    bill: { shape: 'gull', length: 0.92, depth: 0.38, color: '#c9aaa0', tip: BLACK, tipLength: 0.34 },
    upperparts: WHITE,
    underparts: WHITE,
    regions: {
      mantle: '#3d342e',
      rump: '#3d342e',
      flanks: createPattern(undefined, 'bars', '#43382f'),
      vent: '#3d342e',
    },
    wing: createFlashedWing('#40362f', 0.44, 6),
    underwing: createFlashedWing('#352d28', 0.56),
    tail: DARK_BROWN,
    marks: [
      createNeckWash('#f2df92'),
      body.fillBox([1.85, -1, 2.4, 2], createPattern('#6b5c4f', 'mottling', DARK_BROWN)),
      createCap('#211c1a', 0.5),
      createCentralRectrix('0.7,-0.22! 1.12,-0.16 1.38,-0.27 1.6,-0.2 1.63,0.12 1.42,0.26 1.12,0.17 0.7,0.22!'),
    ],
  },
  {
    speciesId: 'stercorarius-skua',
    plumage: 'adult',
    plan: heavySkuaInFlight,
    proportions: { head: 1.12, plumpness: 1.25, tailLength: 0.86, tailWidth: 1.15 },
    bill: { shape: 'gull', length: 0.96, depth: 0.43, color: '#262424' },
    upperparts: '#5a4533',
    underparts: '#74563c',
    regions: {
      body: createPattern(undefined, 'streaks', '#b08e5e', { opacity: 0.6 }),
      neck: createPattern(undefined, 'streaks', '#d3b273', { size: 0.6, density: 1.3 }),
      cap: softenEdge('#3a2c23'),
    },
    wing: createFlashedWing({ color: '#54402f', center: '#9c7c52', centerWidth: 0.25 }, 0.58, 9),
    underwing: createFlashedWing('#43342a', 0.62, 9),
    tail: '#352b25',
  },
];

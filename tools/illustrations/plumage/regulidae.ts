import { goldcrest } from '../bodyPlans/goldcrest';
import type { Color, Figure, Mark } from '../core/types';
import { head } from './shared/marks';
import { createFringedWing, createWingBar } from './shared/songbirds';

const BASE = {
  plan: goldcrest,
  bill: { shape: 'thin', length: 0.36, depth: 0.14, color: '#222024' },
  legs: { color: '#94693f' },
  tail: { color: '#55523f', edge: '#9ba25c' },
  wing: {
    ...createFringedWing('#45443a', '#aab064', '#85904f'),
    medianCoverts: createWingBar('#55563f', '#85904f', '#f5f2de', 0.3),
    greaterCoverts: createWingBar('#3c3c33', '#85904f', '#f8f6e6', 0.28),
    primaryCoverts: '#23221f',
    secondaries: { color: '#55543f', edge: '#bfc06c', bands: [[0, 0.46, '#1d1c1a']] },
    tertials: { color: '#383730', edge: '#9ba25c', tip: '#f5f2de', tipLength: 0.1 },
  },
} satisfies Partial<Figure>;
const CROWN_BORDER = head.drawStroke(
  '-0.86,-0.38 -0.42,-0.55 0.15,-0.57 0.8,-0.44',
  [0.04, 0.18, 0.2, 0.06],
  '#19181a',
);
const GOLDCREST_FACE: Mark[] = [
  { frame: 'head', ellipse: [-0.47, -0.05, 0.3, 0.23], color: '#e6e3d0', edge: 'soft' },
  head.drawStroke('-0.98,0.16 -0.8,0.26 -0.66,0.44', 0.05, '#4a4436'),
  CROWN_BORDER,
];
const GOLDCREST = {
  ...BASE,
  speciesId: 'regulus-regulus',
  upperparts: '#8b9456',
  underparts: '#ddd7bd',
  regions: {
    head: { color: '#a9a986', edge: 'diffuse' },
    throat: { color: '#ddd7bd', edge: 'soft' },
    flanks: '#cfc79e',
  },
} satisfies Partial<Figure>;

function createCrownPatch(color: Color): Mark {
  return head.fillPolygon('-0.78,-0.5! -0.36,-0.6 0.15,-0.62 0.76,-0.52! 0.5,-1.1! -0.5,-1.1!', color);
}

export const figures: Figure[] = [
  {
    ...GOLDCREST,
    plumage: 'male',
    marks: [
      ...GOLDCREST_FACE,
      createCrownPatch('#f8cf1e'),
      head.drawStroke('-0.3,-0.8 0.15,-0.82 0.64,-0.66', 0.13, '#f28a1a'),
    ],
  },
  { ...GOLDCREST, plumage: 'female', marks: [...GOLDCREST_FACE, createCrownPatch('#f5df36')] },
  {
    ...BASE,
    speciesId: 'regulus-ignicapilla',
    plumage: 'male',
    setting: 'twig',
    upperparts: '#8ba043',
    underparts: '#eeebdf',
    regions: { earCoverts: '#a3a69a', forehead: '#d9b87e' },
    marks: [
      { frame: 'head', ellipse: [0.7, 0.52, 0.52, 0.34, -30], color: '#cba62e', edge: 'diffuse' },
      head.drawStroke('-1,-0.12 -0.45,-0.3 0.15,-0.31 0.72,-0.2', 0.3, '#fbfaf5'),
      head.drawStroke('-1.1,0.04 -0.42,-0.06 0.4,-0.04', 0.2, '#1f1e20'),
      head.drawStroke('-0.64,0.14 -0.4,0.19 -0.16,0.13', 0.11, '#fbfaf5'),
      head.drawStroke('-0.98,0.16 -0.76,0.28 -0.6,0.46', 0.06, '#2a2826'),
      CROWN_BORDER,
      createCrownPatch('#f47a16'),
    ],
  },
];

import type { Mark, Shape } from './types';

const defineBodyRegion = (shape: Shape, edge: Mark['edge'] = 'soft'): Mark => ({ frame: 'body', edge, ...shape });
const defineHeadRegion = (shape: Shape, edge: Mark['edge'] = 'feathered'): Mark => ({ frame: 'head', edge, ...shape });

/** Topography regions, painted in this order. */
export const REGIONS = {
  body: defineBodyRegion({ box: [1.8, -1, 7, 2] }),
  upperparts: defineBodyRegion({ polygon: '-1,-1! 7,-1! 7,0.45! 4,0.45 2.4,0.46 1.4,0.55 0.6,0.6 -1,0.5!' }),
  underparts: defineBodyRegion({ box: [1.7, 0.47, 7, 2] }),
  mantle: defineBodyRegion({ box: [1.9, -1, 4.5, 0.42] }),
  rump: defineBodyRegion({ box: [4.4, -1, 7, 0.42] }),
  uppertailCoverts: defineBodyRegion({ box: [5.3, -1, 7, 0.45] }, 'feathered'),
  belly: defineBodyRegion({ polygon: '3,1.1! 3.3,0.82 4.2,0.74 5,0.8 5.1,1.1!' }),
  flanks: defineBodyRegion({ polygon: '2.7,0.45 3,0.72 4,0.8 5,0.72 5.2,0.42 4,0.36' }),
  breast: defineBodyRegion({ polygon: '1.6,1.1! 1.7,0.5 2.2,0.36 2.9,0.45 3.15,0.75 3.15,1.1!' }),
  vent: defineBodyRegion({ polygon: '4.7,1.1! 4.7,0.5! 5.4,0.4! 6.2,0.4! 6.2,1.1!' }),
  undertailCoverts: defineBodyRegion({ box: [5.2, 0.45, 7, 2] }, 'feathered'),
  neck: defineBodyRegion({ box: [0.9, -1, 2.1, 2] }),
  foreneck: defineBodyRegion({ box: [0.9, 0.58, 2.1, 2] }),
  hindneck: defineBodyRegion({ box: [0.9, -1, 2.1, 0.4] }),
  breastBand: defineBodyRegion({ polygon: '2.15,1.1! 2.1,0.7 2.1,0.38! 2.4,0.42! 2.55,0.7 2.6,1.1!' }, 'feathered'),
  head: defineBodyRegion({ box: [-1, -1, 1.2, 2] }),
  hood: defineBodyRegion({ box: [-1, -1, 1.75, 2] }, 'feathered'),
  collar: defineBodyRegion({ box: [1.55, -1, 1.85, 2] }, 'feathered'),
  nape: defineHeadRegion({ polygon: '0.45,-1! 1.6,-0.9! 1.7,0.4! 1,0.5 0.62,0' }, 'soft'),
  face: defineHeadRegion({ polygon: '-1.4,-0.4! -0.4,-0.45 0.55,-0.25 0.72,0.35 0.1,0.9 -1.2,1!' }, 'soft'),
  throat: defineHeadRegion({ polygon: '-1.3,0.16! -0.75,0.22 -0.25,0.6 0,1.1 -0.4,1.4 -1.3,1.3!' }),
  bib: defineHeadRegion({ polygon: '-1.3,0.14! -0.8,0.2 -0.48,0.58 -0.32,0.98 -0.7,1.12 -1.3,1!' }),
  chin: defineHeadRegion({ polygon: '-1.3,0.14! -0.84,0.2 -0.62,0.48 -0.75,0.7 -1.3,0.7!' }),
  cheek: defineHeadRegion({ polygon: '-0.8,0.14! -0.25,0.08 0.45,-0.04 0.8,0.2 0.5,0.62 -0.1,0.68 -0.52,0.42' }),
  earCoverts: defineHeadRegion({ polygon: '-0.6,0.1! -0.15,-0.1 0.45,-0.1 0.62,0.2 0.3,0.5 -0.2,0.42' }),
  crown: defineHeadRegion({ polygon: '-1.3,-0.2! -0.9,-0.24 -0.4,-0.42 0.3,-0.4 1.3,-0.1! 1.2,-1.3! -1.2,-1.3!' }),
  cap: defineHeadRegion({ polygon: '-1.4,0.08! -0.8,0.06 -0.3,0.06 0.4,0 1,0.22 1.6,0.3! 1.3,-1.3! -1.3,-1.3!' }),
  forehead: defineHeadRegion({ polygon: '-1.4,-0.02! -0.88,-0.08 -0.58,-0.38 -0.45,-1.1! -1.4,-1!' }),
  lateralCrownStripe: defineHeadRegion({ stroke: '-1,-0.22 -0.5,-0.52 0.2,-0.58 0.95,-0.28', width: 0.22 }),
  crownStripe: defineHeadRegion({ stroke: '-0.95,-0.35 -0.5,-0.74 0.15,-0.84 0.85,-0.55', width: 0.24 }),
  supercilium: defineHeadRegion({ stroke: '-1,-0.12 -0.45,-0.35 0.1,-0.35 0.7,-0.16', width: 0.18 }),
  lores: defineHeadRegion({ polygon: '-1.15,-0.08! -0.4,-0.24! -0.4,0! -1.1,0.14!' }),
  eyeStripe: defineHeadRegion({ stroke: '-1.15,0.02 -0.36,-0.13 0.2,-0.11 0.75,0.04', width: 0.17 }),
  mask: defineHeadRegion({ polygon: '-1.2,-0.14! -0.4,-0.3 0.25,-0.2 0.62,0.1 0.25,0.28 -0.4,0.1 -1.15,0.14!' }),
  submoustachial: defineHeadRegion({ stroke: '-0.92,0.2 -0.45,0.42 0.15,0.72', width: 0.2 }),
  moustachial: defineHeadRegion({ stroke: '-0.88,0.13 -0.4,0.3 0.2,0.52', width: 0.11 }),
  malar: defineHeadRegion({ stroke: '-0.92,0.28 -0.56,0.58 -0.2,1.02', width: [0.02, 0.1, 0.17, 0.2, 0.04] }),
} satisfies Record<string, Mark>;

export type RegionName = keyof typeof REGIONS;

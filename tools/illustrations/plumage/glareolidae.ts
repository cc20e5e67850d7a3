import { courser } from '../bodyPlans/courser';
import { pratincole } from '../bodyPlans/pratincole';
import type { Color, Figure, FigureBase } from '../core/types';
import { head } from './shared/marks';
import { BLACK, softenEdge, WHITE } from './shared/paints';
import { addRaisedWing } from './shared/planOverrides';
import { createPlainWaderWing, createWaderLegs } from './shared/waders';

const THROAT_OUTLINE = '-0.4,-0.04 -0.2,0.4 -0.3,0.9 -0.8,1.25';
const createPratincole = (color: Color, throatColor: Color, redLength: number): FigureBase => ({
  plan: pratincole,
  bill: {
    shape: 'stout',
    length: 0.46,
    depth: 0.32,
    curve: 0.14,
    color: BLACK,
    base: '#d52b22',
    baseLength: redLength,
  },
  eye: { ring: '#eee8d8', ringWidth: 0.16 },
  legs: createWaderLegs('#35302d', 0.34),
  upperparts: color,
  underparts: WHITE,
  regions: { breast: softenEdge('#bba683'), neck: color, head: color, lores: '#2c2622' },
  wing: createPlainWaderWing(color, undefined, '#262322'),
  tail: { color: BLACK, base: WHITE, baseLength: 0.5 },
  marks: [
    head.fillPolygon(`-1.3,0.1! ${THROAT_OUTLINE} -1.3,1.2!`, throatColor),
    head.drawStroke(THROAT_OUTLINE, [0.1, 0.17, 0.17], WHITE),
    head.drawStroke(THROAT_OUTLINE, [0.09, 0.09], BLACK),
  ],
});
const COLLARED_PRATINCOLE = createPratincole('#a08a68', '#efdca6', 0.45);
const ORIENTAL_PRATINCOLE = createPratincole('#867358', '#ecd096', 0.32);

export const figures: Figure[] = [
  {
    speciesId: 'cursorius-cursor',
    plumage: 'adult',
    plan: courser,
    bill: { shape: 'thin', length: 0.95, depth: 0.28, curve: 0.2, color: BLACK },
    legs: createWaderLegs('#e6e1d2', 0.24),
    upperparts: '#dfbc88',
    underparts: '#ecd4ac',
    regions: { vent: '#f7f0e2', head: '#e4c595', chin: '#f7f0e2' },
    wing: createPlainWaderWing('#dfbc88', undefined, BLACK),
    tail: { color: '#dfbc88', tip: WHITE },
    marks: [
      head.fillEllipse([0.65, -0.55, 0.6, 0.4, 30], softenEdge('#93a0b0')),
      head.drawStroke('-0.4,-0.34 0.4,-0.24 1.1,0.2', [0.1, 0.22, 0.16], WHITE),
      head.drawStroke('-0.3,-0.12 0.4,-0.02 1.1,0.42', [0.14, 0.22, 0.14], BLACK),
    ],
  },
  {
    speciesId: 'glareola-maldivarum',
    plumage: 'adult',
    ...ORIENTAL_PRATINCOLE,
    proportions: { tailLength: 0.6 },
    regions: { ...ORIENTAL_PRATINCOLE.regions, belly: softenEdge('#e8bc84', 0.7), flanks: softenEdge('#e0b078', 0.8) },
  },
  {
    speciesId: 'glareola-nordmanni',
    plumage: 'adult',
    ...createPratincole('#746857', '#eadfbc', 0.08),
    proportions: { tailLength: 0.8, legLength: 1.14, wingLength: 1.03 },
    plan: addRaisedWing(pratincole, [450, 300]),
    underwing: { all: '#38332f', coverts: '#18171a' },
  },
  {
    speciesId: 'glareola-pratincola',
    plumage: 'adult',
    ...COLLARED_PRATINCOLE,
    proportions: { tailLength: 1.12 },
    wing: { ...COLLARED_PRATINCOLE.wing, secondaries: { color: '#a08a68', tip: WHITE, tipLength: 0.08 } },
  },
];

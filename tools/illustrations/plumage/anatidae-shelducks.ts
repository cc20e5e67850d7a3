import { shelduck } from '../bodyPlans/shelduck';
import type { Figure, WingPlumage } from '../core/types';
import { createDuckBill } from './shared/bills';
import { body, head, headFront, plan } from './shared/marks';
import { BLACK, createPattern, diffuseEdge, softenEdge, WHITE } from './shared/paints';

const SHELDUCK = {
  plumage: 'male',
  plan: shelduck,
  bill: createDuckBill(1.05, BLACK),
  legs: { color: '#2b2a2c' },
  tail: BLACK,
} as const;
const createWing = (backColor: string, tertials: string): WingPlumage => ({
  all: BLACK,
  coverts: WHITE,
  secondaries: '#1b5c42',
  tertials,
  scapulars: backColor,
});

export const figures: Figure[] = [
  {
    ...SHELDUCK,
    speciesId: 'alopochen-aegyptiaca',
    plumage: 'adult',
    proportions: { legLength: 1.25, neck: 1.2, head: 0.9 },
    bill: createDuckBill(1.1, '#dd9098', { shape: 'goose', depth: 0.66, tipLength: 0.1 }),
    eye: { iris: '#eca83a', size: 1.2 },
    legs: { color: '#e08a92' },
    upperparts: '#9a7856',
    underparts: '#d2c2a4',
    regions: {
      body: createPattern(undefined, 'vermiculation', '#6b5a44', { opacity: 0.3 }),
      hood: softenEdge('#e0d9ca'),
      hindneck: softenEdge('#b08a62'),
      collar: softenEdge('#8e4e2a'),
    },
    wing: createWing('#866446', '#a04e22'),
    marks: [
      head.fillEllipse([-0.3, -0.22, 0.4, 0.34], '#6e341a'),
      head.drawStroke('-0.9,-0.4 -0.92,0 -0.86,0.5', 0.2, '#6e341a'),
      plan.fillEllipse([290, 440, 34, 26, 40], '#60301a'),
    ],
  },
  {
    ...SHELDUCK,
    speciesId: 'tadorna-tadorna',
    bill: createDuckBill(1.15, '#d8282e', { curve: -0.08, tipLength: 0.04 }),
    legs: { color: '#e6a0a0' },
    upperparts: WHITE,
    underparts: WHITE,
    regions: { hood: '#11291f', earCoverts: diffuseEdge('#17503a'), undertailCoverts: softenEdge('#d9a262') },
    wing: { ...createWing('#171d1c', '#a3521f') },
    tail: { color: WHITE, tip: BLACK, tipLength: 0.14 },
    marks: [
      plan.fillPolygon('344,250! 412,250! 384,340 350,410 344,500! 240,450! 280,380 322,320', '#b65e20'),
      plan.drawStroke('320,480 460,508 620,500', 44, BLACK),
      headFront.fillEllipse([-1.04, -0.26, 0.2, 0.26, 20], '#d8282e'),
    ],
  },
  {
    ...SHELDUCK,
    speciesId: 'tadorna-cana',
    upperparts: '#b8682c',
    underparts: '#bc6c2e',
    regions: { breast: diffuseEdge('#deac66'), hood: '#8f9094' },
    wing: createWing('#b3622a', '#8e421c'),
  },
  {
    ...SHELDUCK,
    speciesId: 'tadorna-ferruginea',
    upperparts: '#d47c2c',
    underparts: '#d0742a',
    regions: {
      hood: softenEdge('#e6b877'),
      face: diffuseEdge('#f6ead0'),
      crown: softenEdge('#f0dcb4'),
      uppertailCoverts: BLACK,
    },
    wing: { ...createWing('#d47e30', '#c06a26'), coverts: '#f6ecd6' },
    marks: [body.fillBox([1.68, -1, 1.78, 2], BLACK)],
  },
  {
    ...SHELDUCK,
    speciesId: 'tadorna-variegata',
    upperparts: '#303032',
    underparts: '#38363a',
    regions: {
      body: createPattern(undefined, 'vermiculation', '#b0aca4', { opacity: 0.35 }),
      hood: '#121a1a',
      undertailCoverts: '#a85424',
    },
    wing: createWing('#333336', '#a85424'),
  },
  {
    ...SHELDUCK,
    speciesId: 'tadorna-tadornoides',
    upperparts: '#252426',
    underparts: '#29282a',
    regions: { hood: '#121d1a' },
    wing: createWing('#29282a', '#9c4a20'),
    marks: [body.fillBox([1.75, -1, 2.85, 2], '#cc8a44'), body.fillBox([1.66, -1, 1.8, 2], WHITE)],
  },
];

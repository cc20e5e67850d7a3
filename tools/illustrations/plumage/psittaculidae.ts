import { parrot, PARROT_BILL } from '../bodyPlans/parrot';
import type { Figure, Mark } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'psittacula-krameri',
    plumage: 'male',
    plan: parrot,
    proportions: { tailLength: 1.3, plumpness: 0.94 },
    bill: { shape: PARROT_BILL, length: 0.54, depth: 0.76, color: '#cc2630', lowerColor: '#3a2226' },
    eye: { iris: '#efe9bc', ring: '#e8792a' },
    legs: { color: '#94968e' },
    upperparts: '#6fbb46',
    underparts: '#a4d45c',
    regions: { head: '#7fcb4c', nape: '#8cbcae' },
    wing: { all: '#58a53e', coverts: '#68b444', scapulars: '#6fbb46', primaries: '#3c8440' },
    tail: { color: '#47a598', outer: '#a4c648', outerCount: 2 },
    marks: [
      { frame: 'head', stroke: '-0.1,0.92 0.6,0.76 1.25,0.3', width: [0.08, 0.16, 0.14], color: '#ee8b9c' },
      {
        frame: 'head',
        stroke: '-0.95,0.45 -0.55,0.8 0,0.82 0.6,0.62',
        width: [0.4, 0.26, 0.12, 0.03],
        color: '#18191e',
      },
      { frame: 'head', stroke: '-0.95,-0.3 -0.35,-0.28', width: 0.05, color: '#26302a' },
    ],
  },
  {
    speciesId: 'melopsittacus-undulatus',
    plumage: 'male',
    plan: parrot,
    setting: 'twig',
    proportions: { head: 1.1, tailLength: 0.92 },
    bill: { shape: PARROT_BILL, length: 0.27, depth: 0.5, color: '#d6bd72' },
    eye: { iris: '#eeeadb' },
    legs: { color: '#a3a0ae' },
    upperparts: '#e6dc48',
    underparts: '#62c23e',
    regions: { rump: '#62c23e', head: '#f6e846' },
    wing: {
      all: { color: '#33402f', edge: '#cdd857' },
      coverts: { color: '#26282a', edge: '#ece252', edgeWidth: 4.5 },
      scapulars: { color: '#26282a', edge: '#ece252', edgeWidth: 5 },
    },
    tail: '#24508a',
    marks: [
      {
        frame: 'head',
        polygon: '-0.1,-1! 1.3,-0.9! 2,1.4! 0.7,1.3 0.15,0.3',
        pattern: { kind: 'bars', color: '#26282a', size: 0.5, density: 1.4, weight: 1.1 },
      },
      { frame: 'head', ellipse: [-0.3, 0.42, 0.17, 0.09, -45], color: '#4a42ae' },
      ...[-0.7, -0.42, -0.12].map((x): Mark => ({
        frame: 'head',
        ellipse: [x, 0.76, 0.07, 0.08],
        color: '#18191e',
        edge: 'sharp',
      })),
      { frame: 'bill', layer: 'front', ellipse: [0.05, -0.45, 0.5, 0.2], color: '#3a68c9' },
    ],
  },
];

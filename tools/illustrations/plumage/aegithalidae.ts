import { longTailedTit } from '../bodyPlans/longTailedTit';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'aegithalos-caudatus',
    plumage: 'adult',
    plan: longTailedTit,
    proportions: { tailLength: 0.9, tailWidth: 1.15 },
    bill: { shape: 'conical', length: 0.2, depth: 0.19, color: '#1d1c20' },
    eye: { ring: '#e9c060', ringWidth: 0.16 },
    legs: { color: '#342a2a' },
    upperparts: '#1c1b20',
    underparts: '#faf8f5',
    regions: { hood: '#fdfdfb', breast: '#faf8f5', flanks: '#e9cdc9', vent: '#dcaeac' },
    wing: {
      all: { color: '#1f1e24', edge: '#45434a' },
      secondaries: { color: '#3b393f', edge: '#fbfaf6', edgeWidth: 2.6 },
      tertials: { color: '#7c7672', edge: '#fbfaf6', edgeWidth: 5 },
    },
    tail: { color: '#1c1b20', outer: { color: '#f8f7f3', edge: '#c9c7c4', edgeWidth: 0.8 }, outerCount: 3 },
    marks: [
      {
        frame: 'wing',
        layer: 'front',
        polygon: '0.04,-0.08! 0.16,-0.34 0.38,-0.44 0.55,-0.36! 0.36,-0.2 0.2,-0.1',
        color: '#cf9c99',
        edge: 'feathered',
        pattern: { kind: 'streaks', color: '#f0dcd8', size: 0.7, opacity: 0.6 },
      },
    ],
  },
];

import { swallowInFlight } from '../bodyPlans/swallowInFlight';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'hirundo-rustica',
    plumage: 'adult',
    plan: swallowInFlight,
    bill: { shape: 'thin', length: 0.36, depth: 0.2, color: '#1b1b1f' },
    upperparts: '#1d2c55',
    underparts: '#f4ead8',
    regions: {
      hood: '#1d2c55',
      breastBand: '#1a2442',
      neck: '#1d2c55',
      throat: '#a53a24',
      forehead: '#a53a24',
      lores: '#12141c',
    },
    wing: { all: { color: '#212636', edge: '#39435e', edgeWidth: 1 }, coverts: '#1f305c' },
    underwing: { all: '#585a64', coverts: '#eadcc6' },
    tail: { color: '#1d2438', mirror: '#f6f4ee', outer: '#1d2438' },
  },
];

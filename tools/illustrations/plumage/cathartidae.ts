import { soaringEagle } from '../bodyPlans/soaringRaptors';
import type { Figure } from '../core/types';
import { createTuckedFeet } from './shared/raptors';

export const figures: Figure[] = [
  {
    speciesId: 'cathartes-aura',
    plumage: 'adult',
    plan: soaringEagle,
    proportions: { head: 0.8, tailLength: 1.25, tailWidth: 0.6 },
    bill: { shape: 'hooked', length: 0.85, depth: 0.52, color: '#eee6d2', cere: '#cc4540' },
    upperparts: '#29221f',
    underparts: '#29221f',
    regions: { head: '#c8423e' },
    wing: {
      all: '#a9abad',
      coverts: '#2b2421',
      primaryCoverts: '#2b2421',
      alula: '#2b2421',
      primaries: { color: '#b1b3b4', tip: '#6c6c6e', tipLength: 0.25 },
    },
    tail: '#8c8d8f',
    marks: createTuckedFeet('#d7a79c'),
  },
];

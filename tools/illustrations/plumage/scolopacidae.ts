import { curlew } from '../bodyPlans/curlew';
import type { Figure } from '../core/types';

export const figures: Figure[] = [
  {
    speciesId: 'numenius-arquata',
    plumage: 'adult',
    plan: curlew,
    bill: {
      shape: 'wader',
      length: 4.7,
      depth: 0.46,
      curve: 0.3,
      color: '#3a302b',
      lowerColor: '#c4978a',
      tip: '#3a302b',
      tipLength: 0.55,
    },
    eye: { ring: '#f0e9d8' },
    legs: { color: '#8b98a0', feathering: 0.27 },
    upperparts: '#b09a76',
    underparts: '#f3efe4',
    regions: {
      mantle: { pattern: { kind: 'drops', color: '#4a3b2b', density: 1.6 } },
      flanks: { pattern: { kind: 'chevrons', color: '#5d4b37', size: 0.85, weight: 0.7 } },
      breast: { color: '#d8c7a4', pattern: { kind: 'streaks', color: '#54432f', size: 0.8 } },
      neck: { color: '#cdba96', pattern: { kind: 'streaks', color: '#5d4b37', size: 0.55 } },
      head: { color: '#cdba96', pattern: { kind: 'streaks', color: '#6b5840', size: 0.35 } },
      chin: '#f3efe4',
      crown: { color: '#9c8562', pattern: { kind: 'streaks', color: '#4a3b2b', size: 0.35 } },
    },
    wing: {
      all: { color: '#6d5a42', notches: '#d9c9a6', edge: '#cdbb97' },
      coverts: { color: '#c3b08c', center: '#65523b', edge: '#e2d6ba' },
      scapulars: { color: '#4f3f2e', notches: '#c8b088', barCount: 4, edge: '#c8b088' },
      primaries: '#3b3229',
    },
    tail: { color: '#e6dcc6', bars: '#65523b' },
  },
];

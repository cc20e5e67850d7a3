import { oriole } from '../bodyPlans/oriole';
import type { Figure } from '../core/types';
import { createBodyStreaks, createFringedWing } from './shared/songbirds';

const MALE: Figure = {
  speciesId: 'oriolus-oriolus',
  plumage: 'male',
  plan: oriole,
  bill: { shape: 'thin', length: 0.9, depth: 0.35, curve: 0.04, color: '#c65a50' },
  eye: { iris: '#a5241c' },
  legs: { color: '#68768a' },
  upperparts: '#f5cb14',
  underparts: '#f8d420',
  regions: { lores: '#18181c' },
  wing: {
    all: { color: '#19191e', edge: '#3c3c42', edgeWidth: 1 },
    primaryCoverts: { color: '#19191e', tip: '#f8dc48', tipLength: 0.5 },
    secondaries: { color: '#19191e', tip: '#f2e6a0', tipLength: 0.04 },
  },
  tail: { color: '#19191e', outer: { color: '#19191e', tip: '#f8d420', tipLength: 0.4 }, outerCount: 4 },
};

export const figures: Figure[] = [
  MALE,
  {
    ...MALE,
    plumage: 'female',
    upperparts: '#aab23e',
    underparts: '#f1efde',
    regions: { lores: '#6c6e52', flanks: '#ebe08a', vent: '#eed640', rump: '#c5c238' },
    wing: {
      ...createFringedWing('#484a38', '#8e9460', '#8b9440'),
      primaryCoverts: { color: '#3c3d30', tip: '#eee8b0' },
    },
    tail: { color: '#646a36', outer: { color: '#484a38', tip: '#eed640', tipLength: 0.25 }, outerCount: 3 },
    marks: [createBodyStreaks([1.3, 0.58, 4.6, 0.98], '#5d5c48', 1, 0.7)],
  },
];

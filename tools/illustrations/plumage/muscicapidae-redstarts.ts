import { redstart } from '../bodyPlans/redstart';
import { robin } from '../bodyPlans/robin';
import { thrush } from '../bodyPlans/thrush';
import type { Figure } from '../core/types';
import { createThinBill } from './shared/bills';
import { body, head } from './shared/marks';
import { SOFT_BLACK, WARM_WHITE } from './shared/paints';
import { createFacePatch, createPlainWing } from './shared/songbirds';

const redstartBase = {
  plan: redstart,
  bill: createThinBill(0.54, 0.2),
  legs: { color: '#2a2523' },
  tail: { color: '#74401f', outer: { color: '#dd6a26', edge: '#e88a40' }, outerCount: 5 },
} satisfies Partial<Figure>;

export const figures: Figure[] = [
  {
    ...redstartBase,
    speciesId: 'phoenicurus-phoenicurus',
    plumage: 'male',
    upperparts: '#7e8896',
    underparts: '#ec9a4c',
    regions: { rump: '#e0732c', belly: '#f5e2c6', breast: '#e5762a', vent: '#f1c48e' },
    wing: createPlainWing('#4a423d', '#84766a', '#5f5e63'),
    marks: [
      head.fillPolygon('-1.3,-0.3! -0.85,-0.68 -0.4,-0.6 0.45,-0.24! -0.4,-0.2', WARM_WHITE),
      createFacePatch(SOFT_BLACK),
    ],
  },
  {
    ...redstartBase,
    speciesId: 'phoenicurus-phoenicurus',
    plumage: 'female',
    eye: { ring: '#eee5d2' },
    upperparts: '#93816a',
    underparts: '#efe3cc',
    regions: { rump: '#d9803c', flanks: '#e6bd8a', breast: '#ddb88a' },
    wing: createPlainWing('#605143', '#a8916e', '#87755f'),
  },
  {
    ...redstartBase,
    speciesId: 'phoenicurus-ochruros',
    plumage: 'male',
    setting: 'rock',
    upperparts: '#4a4d55',
    underparts: '#62656c',
    regions: {
      uppertailCoverts: '#d9682a',
      belly: '#94969a',
      breast: '#202024',
      foreneck: '#202024',
      undertailCoverts: { color: '#e0934e', edge: 'soft' },
    },
    wing: {
      all: '#303136',
      coverts: '#3c3e45',
      secondaries: { color: '#45464b', edge: WARM_WHITE, edgeWidth: 4, outer: '#303136', outerCount: 2 },
      tertials: { color: '#303136', edge: '#e4e4e2', edgeWidth: 3 },
    },
    marks: [{ ...createFacePatch(SOFT_BLACK), edge: 'soft' }],
  },
  {
    ...redstartBase,
    speciesId: 'phoenicurus-ochruros',
    plumage: 'female',
    setting: 'rock',
    eye: { ring: '#b5ada2', ringWidth: 0.2 },
    upperparts: '#6f6963',
    underparts: '#8f8982',
    regions: { uppertailCoverts: '#cf6d32', belly: '#aaa49c', undertailCoverts: { color: '#d9a06a', edge: 'soft' } },
    wing: createPlainWing('#4c4641', '#878078', '#66605a'),
  },
  {
    ...redstartBase,
    speciesId: 'phoenicurus-auroreus',
    plumage: 'male',
    upperparts: '#262427',
    underparts: '#e5802f',
    regions: { rump: '#e0732c' },
    wing: { all: '#222124' },
    marks: [
      body.fillPolygon('-0.1,-0.1! 0,0.45 1,0.42 1.7,0.34 1.95,-0.1!', '#c4c8ce'),
      createFacePatch(SOFT_BLACK),
      { frame: 'wing', polygon: '0.45,-0.26! 0.58,-0.2! 0.54,0.1 0.44,0.22! 0.46,0', color: WARM_WHITE },
    ],
  },
  {
    ...redstartBase,
    speciesId: 'phoenicurus-fuliginosus',
    plumage: 'male',
    plan: robin,
    setting: 'rock',
    proportions: { head: 0.92, tailWidth: 1.6, tailShape: 'rounded', legLength: 0.9 },
    bill: createThinBill(0.48, 0.2),
    upperparts: '#47597a',
    underparts: '#51648a',
    regions: { uppertailCoverts: '#b4481f', undertailCoverts: '#b4481f', lores: '#232b3d' },
    wing: createPlainWing('#2e3649', '#56698c', '#47597a'),
    tail: '#b4481f',
  },
  {
    speciesId: 'monticola-saxatilis',
    plumage: 'male',
    plan: thrush,
    setting: 'rock',
    proportions: { tailLength: 0.72, head: 1.08, wingLength: 0.97, legLength: 0.9 },
    bill: createThinBill(0.84, 0.26),
    legs: { color: '#3d3430' },
    upperparts: '#414b62',
    underparts: '#e07a2c',
    regions: { hood: '#7391ba', neck: '#7391ba' },
    wing: createPlainWing('#38322f', '#655a50'),
    tail: { color: '#7b4425', outer: '#d66a28', outerCount: 5 },
    marks: [body.fillPolygon('2.8,-0.1! 2.9,0.16 3.5,0.26 4.3,0.2 4.4,-0.1!', WARM_WHITE)],
  },
  {
    speciesId: 'monticola-solitarius',
    plumage: 'male',
    plan: thrush,
    setting: 'rock',
    proportions: { plumpness: 0.9, tailLength: 0.95, legLength: 0.9 },
    bill: createThinBill(1.02, 0.27),
    legs: { color: '#2a282a' },
    upperparts: '#41608f',
    underparts: '#46679a',
    regions: {
      underparts: { pattern: { kind: 'scales', color: '#2b3f61', opacity: 0.35 } },
      crown: { color: '#4f76ad', edge: 'soft' },
      lores: '#232f48',
    },
    wing: createPlainWing('#252a37', '#435679', '#2f3b55'),
    tail: '#262d3e',
  },
];

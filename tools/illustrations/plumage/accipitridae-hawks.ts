import {
  harrierInFlight,
  narrowWingedHarrierInFlight,
  pointedWingedHarrierInFlight,
} from '../bodyPlans/harrierInFlight';
import { hawk } from '../bodyPlans/hawk';
import type { Figure } from '../core/types';
import { createHookedBill, RAPTOR_YELLOW } from './shared/raptors';

const sparrowhawk: Figure = {
  speciesId: 'accipiter-nisus',
  plumage: 'male',
  plan: hawk,
  proportions: { legThickness: 0.8 },
  bill: createHookedBill(0.42, 0.42),
  eye: { iris: '#f09a1a', brow: true },
  legs: { color: RAPTOR_YELLOW, thigh: '#ecc7a2', feathering: 0.5 },
  upperparts: '#5b6a7c',
  underparts: '#f5ede0',
  regions: {
    cheek: { color: '#d3935f', edge: 'soft' },
    throat: { color: '#f1dfc8', pattern: { kind: 'streaks', color: '#b9733f', size: 0.4 } },
    undertailCoverts: '#f8f5ee',
  },
  wing: { all: '#536172', coverts: '#5d6c7f', scapulars: '#5d6c7f', primaries: { color: '#414a57', bars: '#2d333d' } },
  tail: { color: '#6c7887', bars: '#333b46', barCount: 5, barWidth: 0.34, tip: '#dcdfe0', tipLength: 0.025 },
  marks: [
    { frame: 'body', box: [1.3, 0.5, 3, 1.2], color: '#e7ab77', opacity: 0.55, edge: 'soft' },
    {
      frame: 'body',
      box: [1.35, 0.48, 5, 1.2],
      pattern: { kind: 'bars', color: '#c66a2e', size: 0.75, density: 1.2, weight: 1.1 },
    },
  ],
};

const goshawk: Figure = {
  speciesId: 'astur-gentilis',
  plumage: 'adult',
  plan: hawk,
  setting: 'conifer',
  proportions: {
    plumpness: 1.2,
    legThickness: 1.55,
    legLength: 0.96,
    tailWidth: 1.25,
    tailLength: 0.92,
    tailShape: 'rounded',
  },
  bill: createHookedBill(0.56, 0.52, '#cfc565'),
  eye: { iris: '#ea6f1a', brow: true, size: 0.88 },
  legs: { color: RAPTOR_YELLOW, thigh: '#eceae4', feathering: 0.7 },
  upperparts: '#626a73',
  underparts: '#f1f0ec',
  regions: {
    crown: '#363b43',
    earCoverts: '#3b4048',
    supercilium: '#f6f6f2',
    throat: { pattern: { kind: 'streaks', color: '#5b5f66', size: 0.4 } },
  },
  wing: { all: '#5b626b', coverts: '#666e78', scapulars: '#666e78', primaries: { color: '#484c53', bars: '#33363c' } },
  tail: { color: '#787e86', bars: '#3b3f46', barCount: 4, tip: '#e8e8e4', tipLength: 0.03 },
  marks: [
    {
      frame: 'body',
      box: [1.3, 0.48, 5.1, 1.2],
      pattern: { kind: 'bars', color: '#4a4e56', size: 0.65, density: 1.2, weight: 0.9 },
    },
    { frame: 'head', stroke: '-0.85,-0.3 -0.35,-0.44 0.2,-0.36 0.85,-0.16', width: 0.2, color: '#f6f6f2' },
  ],
};

const marshHarrier: Figure = {
  speciesId: 'circus-aeruginosus',
  plumage: 'male',
  plan: harrierInFlight,
  bill: createHookedBill(0.54, 0.5),
  eye: { iris: '#ecc93a', brow: true },
  upperparts: '#5b3d29',
  underparts: '#8c4a27',
  regions: {
    underparts: { pattern: { kind: 'streaks', color: '#552c18', size: 0.9 } },
    hood: { color: '#e3cfa4', edge: 'soft', pattern: { kind: 'streaks', color: '#7b5634', size: 0.5 } },
    uppertailCoverts: '#a7a9a8',
  },
  wing: {
    all: '#aeb6bd',
    coverts: { color: '#65432b', edge: '#8a6340' },
    greaterCoverts: '#a3abb3',
    tertials: '#5b3d29',
    lesserCoverts: { color: '#8c6540', edge: '#c9a976' },
    primaries: { color: '#aeb6bd', outer: '#1d1c1f', outerCount: 6 },
  },
  underwing: {
    all: '#d9dcdd',
    coverts: '#c79a68',
    primaries: { color: '#e3e5e5', outer: { color: '#1d1c1f', base: '#e3e5e5' }, outerCount: 6 },
  },
  tail: '#b1b8be',
  marks: [
    {
      frame: 'wing',
      polygon: '-0.1,0.1! 0.42,0.14 0.4,0.45 0.15,0.66 -0.1,0.8!',
      surface: 'upper',
      color: '#5f3f29',
      opacity: 0.9,
      pattern: { kind: 'scales', color: '#8a6340', size: 0.8 },
    },
    { frame: 'body', stroke: '4.5,0.93 5.2,0.88 5.7,0.8', width: [5, 8, 12], color: RAPTOR_YELLOW },
  ],
};

const henHarrier: Figure = {
  ...marshHarrier,
  speciesId: 'circus-cyaneus',
  plumage: 'male',
  upperparts: '#a4afba',
  underparts: '#f6f6f3',
  regions: { hood: '#9da9b5', breast: '#a6b1bc', uppertailCoverts: '#fcfcfa' },
  wing: {
    all: '#adb7c1',
    secondaries: { color: '#adb7c1', tip: '#5d6570', tipLength: 0.13 },
    primaries: { color: '#adb7c1', tip: '#5d6570', tipLength: 0.1, outer: '#1b1b1f', outerCount: 6 },
  },
  underwing: {
    all: '#f3f4f3',
    secondaries: { color: '#eceeee', tip: '#4d545d', tipLength: 0.15 },
    primaries: { color: '#eceeee', tip: '#4d545d', tipLength: 0.12, outer: '#1b1b1f', outerCount: 6 },
  },
  tail: '#aab4be',
  marks: [{ frame: 'body', stroke: '4.5,0.93 5.2,0.88 5.7,0.8', width: [5, 8, 12], color: RAPTOR_YELLOW }],
};

const henHarrierFemale: Figure = {
  ...henHarrier,
  speciesId: 'circus-cyaneus',
  plumage: 'female',
  upperparts: '#6a5039',
  underparts: '#e6d3af',
  regions: {
    underparts: { pattern: { kind: 'streaks', color: '#6d4a2d', weight: 1.2 } },
    hood: { color: '#a58761', pattern: { kind: 'streaks', color: '#4f3926', size: 0.5 } },
    earCoverts: '#64472f',
    supercilium: '#eadfc6',
    uppertailCoverts: '#fcfcfa',
  },
  wing: {
    all: { color: '#75604a', bars: '#44352a', barCount: 4 },
    coverts: { color: '#6a5039', edge: '#94764f' },
    medianCoverts: { color: '#b3935f', center: '#6a5039' },
  },
  underwing: {
    all: { color: '#ddd5c5', bars: '#4c3d31', barCount: 4 },
    coverts: { color: '#dcc59c', center: '#7a5838', centerWidth: 0.35 },
  },
  tail: { color: '#9a866b', bars: '#43342a', barCount: 5 },
  marks: [
    { frame: 'head', stroke: '0.35,-0.4 0.68,0.15 0.3,0.7 -0.4,0.8', width: 0.13, color: '#eadfc6' },
    ...(henHarrier.marks ?? []),
  ],
};

export const figures: Figure[] = [
  sparrowhawk,
  {
    ...sparrowhawk,
    speciesId: 'accipiter-nisus',
    plumage: 'female',
    proportions: { plumpness: 1.06, legThickness: 0.9 },
    eye: { iris: '#f0cb2c', brow: true },
    legs: { color: RAPTOR_YELLOW, thigh: '#e9e3d6', feathering: 0.5 },
    upperparts: '#6a645f',
    underparts: '#f3efe6',
    regions: {
      cheek: { color: '#b7a794', edge: 'soft', pattern: { kind: 'streaks', color: '#6a5d52', size: 0.4 } },
      throat: { pattern: { kind: 'streaks', color: '#6a5d52', size: 0.4 } },
      supercilium: '#eee9de',
    },
    wing: { all: '#615b56', scapulars: '#6d6761', primaries: { color: '#4d4742', bars: '#34302d' } },
    tail: { color: '#837b72', bars: '#3d3834', barCount: 5, barWidth: 0.34 },
    marks: [
      {
        frame: 'body',
        box: [1.35, 0.48, 5, 1.2],
        pattern: { kind: 'bars', color: '#5f5348', size: 0.75, density: 1.2 },
      },
    ],
  },
  goshawk,
  {
    ...goshawk,
    speciesId: 'astur-gentilis',
    plumage: 'juvenile',
    eye: { iris: '#e5dc8c', brow: true, size: 0.88 },
    legs: { color: '#d8c45e', thigh: '#e2c592', feathering: 0.7 },
    upperparts: '#6b513a',
    underparts: '#e5c896',
    regions: {
      head: { color: '#b89668', pattern: { kind: 'streaks', color: '#4d3826', size: 0.5, density: 1.3 } },
      supercilium: '#ecdcb8',
    },
    wing: {
      all: { color: '#67503b', bars: '#43342a' },
      coverts: { color: '#6b513a', edge: '#c4a473' },
      scapulars: { color: '#634a35', edge: '#b8976a' },
    },
    tail: { color: '#95805f', bars: '#43342a', barCount: 5, tip: '#e8dfc9', tipLength: 0.03 },
    marks: [
      {
        frame: 'body',
        box: [1.3, 0.48, 5, 1.2],
        pattern: { kind: 'streaks', color: '#4a3220', size: 1.1, density: 0.8, weight: 1.8 },
      },
    ],
  },
  marshHarrier,
  {
    ...marshHarrier,
    speciesId: 'circus-aeruginosus',
    plumage: 'female',
    eye: { iris: '#6b4722', brow: true },
    upperparts: '#46301f',
    underparts: '#4a3121',
    regions: { crown: '#edd9a3', throat: '#edd9a3', nape: '#e5cd93', mask: '#3a281c' },
    wing: { all: '#44311f', coverts: { color: '#4d3522', edge: '#634630' }, primaries: '#2c221b' },
    underwing: { all: '#5d4f44', coverts: '#46301f', primaries: { color: '#3a2f28', base: '#8b7f72' } },
    tail: '#5f4733',
    marks: [
      {
        frame: 'wing',
        polygon: '0,-0.1! 0.48,-0.1! 0.42,0.12 0.1,0.2',
        surface: 'upper',
        color: '#e5cd93',
        pattern: { kind: 'streaks', color: '#634630', size: 0.5, density: 0.6 },
      },
    ],
  },
  henHarrier,
  henHarrierFemale,
  {
    ...henHarrier,
    speciesId: 'circus-pygargus',
    plumage: 'male',
    plan: narrowWingedHarrierInFlight,
    proportions: { plumpness: 0.88, tailLength: 1.06, tailWidth: 0.85 },
    upperparts: '#838e9b',
    regions: {
      hood: '#838e9b',
      breast: '#8b96a2',
      belly: { pattern: { kind: 'streaks', color: '#a5532a', size: 0.9, density: 1.3, weight: 1.3 } },
      flanks: { pattern: { kind: 'streaks', color: '#a5532a', size: 0.9, density: 1.3, weight: 1.3 } },
    },
    wing: {
      all: '#a9b2bc',
      coverts: '#838e9b',
      secondaries: { color: '#a9b2bc', bands: [[0.44, 0.6, '#1b1b1f']] },
      primaries: { color: '#1b1b1f', base: '#a9b2bc', baseLength: 0.2, outer: '#1b1b1f', outerCount: 6 },
    },
    underwing: {
      all: '#e8eaea',
      coverts: { color: '#efeeea', center: '#a5532a', centerWidth: 0.3 },
      secondaries: {
        color: '#e2e5e6',
        bands: [
          [0.45, 0.54, '#1b1b1f'],
          [0.66, 0.74, '#1b1b1f'],
        ],
        tip: '#78808a',
        tipLength: 0.08,
      },
      primaries: '#1b1b1f',
    },
    tail: { color: '#98a2ad', outer: { color: '#e2e2de', bars: '#9b7659' }, outerCount: 2 },
  },
  {
    ...henHarrierFemale,
    speciesId: 'circus-pygargus',
    plumage: 'juvenile',
    plan: narrowWingedHarrierInFlight,
    proportions: { plumpness: 0.88, tailWidth: 0.85 },
    eye: { iris: '#4a3018' },
    upperparts: '#503a29',
    underparts: '#bb6a32',
    regions: { hood: '#a9632f', crown: '#6b472b', face: '#f0e6d2', earCoverts: '#463020', uppertailCoverts: '#fcfcfa' },
    wing: { all: '#3f3129', coverts: { color: '#503a29', edge: '#a76c3a' } },
    underwing: {
      all: '#55504c',
      coverts: '#bb6a32',
      primaries: { color: '#c9c3b8', bars: '#4c3d31', tip: '#26211f', tipLength: 0.3 },
    },
    marks: [],
  },
  {
    ...henHarrier,
    speciesId: 'circus-macrourus',
    plumage: 'male',
    plan: pointedWingedHarrierInFlight,
    proportions: { plumpness: 0.88, tailWidth: 0.85 },
    upperparts: '#c3cbd3',
    underparts: '#fbfbf9',
    regions: { face: '#e9ecee' },
    wing: { all: '#c7cfd6' },
    underwing: { all: '#f8f8f6' },
    tail: { color: '#c3cbd3', outer: { color: '#eceeee', bars: '#aab2ba' }, outerCount: 2 },
    marks: [{ frame: 'wing', polygon: '0.66,0.36! 0.92,0! 1.05,0! 1.05,1! 0.92,0.9!', color: '#1b1b1f' }],
  },
];

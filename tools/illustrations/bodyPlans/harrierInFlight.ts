import type { BodyPlan } from '../core/types';

export const harrierInFlight: BodyPlan = {
  head: { center: [196, 432], radius: 46, profile: 'raptor', tilt: -10, eyeRadius: 0.16 },
  dorsal: 'nape:246,410 hindneck:282,412 mantle:356,412 back:446,428 rump:526,450 uppertail:596,468',
  ventral: 'throat:190,480 foreneck:246,504 breast:336,530 belly:436,534 vent:526,524 undertail:592,514',
  spreadWings: [
    {
      leadingEdge: '286,430 256,350 wrist:214,262 190,160 176,60',
      trailingEdge: '430,440 396,340 wrist:356,222 312,128 252,76 176,60',
      surface: 'under',
      layer: 'behind',
      fingerCount: 5,
    },
    {
      leadingEdge: '296,452 326,350 wrist:380,222 492,126 620,38',
      trailingEdge: '490,468 540,380 wrist:614,258 668,166 668,92 620,38',
      surface: 'upper',
      layer: 'front',
      fingerCount: 5,
    },
  ],
  tail: { base: [550, 484], tip: [830, 540], width: 54, tipWidth: 104, shape: 'rounded', spread: true },
  setting: 'flight',
};

export const narrowWingedHarrierInFlight: BodyPlan = {
  ...harrierInFlight,
  spreadWings: [
    {
      leadingEdge: '286,430 254,350 wrist:212,258 202,146 200,28',
      trailingEdge: '420,440 386,340 wrist:340,226 304,130 258,66 200,28',
      surface: 'under',
      layer: 'behind',
      fingerCount: 3,
    },
    {
      leadingEdge: '296,452 324,350 wrist:382,214 526,118 690,28',
      trailingEdge: '476,468 516,376 wrist:582,258 650,172 688,98 690,28',
      surface: 'upper',
      layer: 'front',
      fingerCount: 3,
    },
  ],
};

export const pointedWingedHarrierInFlight: BodyPlan = {
  ...harrierInFlight,
  spreadWings: [
    {
      leadingEdge: '286,430 254,350 wrist:214,258 204,140 214,10',
      trailingEdge: '410,440 376,340 wrist:328,226 290,116 214,10',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '300,452 328,350 wrist:390,218 540,112 730,20',
      trailingEdge: '462,468 498,376 wrist:556,262 650,152 730,20',
      surface: 'upper',
      layer: 'front',
    },
  ],
};

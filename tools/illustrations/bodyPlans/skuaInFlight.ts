import type { BodyPlan } from '../core/types';

export const skuaInFlight: BodyPlan = {
  head: { center: [196, 424], radius: 50, profile: 'flat', tilt: -3, stretch: 1.08 },
  dorsal: 'nape:252,402 hindneck:290,408 mantle:360,406 back:450,418 rump:534,440 uppertail:604,458',
  ventral: 'throat:186,470 foreneck:244,500 breast:330,536 belly:436,542 vent:530,524 undertail:602,500',
  spreadWings: [
    {
      leadingEdge: '290,420 258,340 wrist:220,262 218,156 268,24',
      trailingEdge: '430,430 396,346 wrist:356,246 320,130 268,24',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '304,442 326,350 wrist:370,236 510,130 720,52',
      trailingEdge: '486,460 510,380 wrist:552,280 642,176 720,52',
      surface: 'upper',
      layer: 'front',
    },
  ],
  tail: { base: [556, 472], tip: [730, 502], width: 52, tipWidth: 80, shape: 'rounded', spread: true },
  setting: 'flight',
};

export const heavySkuaInFlight: BodyPlan = {
  ...skuaInFlight,
  spreadWings: [
    {
      leadingEdge: '286,420 252,340 wrist:212,258 200,160 232,46',
      trailingEdge: '440,430 412,340 wrist:372,232 318,122 232,46',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '296,442 320,350 wrist:366,232 494,132 676,66',
      trailingEdge: '510,464 542,384 wrist:586,280 650,176 676,66',
      surface: 'upper',
      layer: 'front',
    },
  ],
};

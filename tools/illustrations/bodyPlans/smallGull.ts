import type { BodyPlan } from '../core/types';
import { ternInFlight } from './tern';

export const smallGull: BodyPlan = {
  head: { center: [256, 186], radius: 61, profile: 'round', tilt: -4, stretch: 1.04 },
  dorsal: 'nape:321,194 332,238 hindneck:366,268 mantle:465,278 back:585,306 rump:685,350 uppertail:750,382',
  ventral: 'throat:213,254 foreneck:206,322 breast:266,410 belly:430,464 vent:600,440 undertail:745,410',
  wing: { shoulder: [310, 328], tip: [895, 354], width: 144, projection: 0.31 },
  tail: { base: [690, 388], tip: [806, 400], width: 40, shape: 'square' },
  legs: {
    joints: ['400,430 412,494 394,580', '450,430 472,494 464,590'],
    thickness: 9.5,
    foot: 'webbed',
    toeLength: 54,
    thighWidth: 40,
  },
  setting: 'shore',
};

export const smallGullInFlight: BodyPlan = {
  ...ternInFlight,
  head: { ...ternInFlight.head, profile: 'round', tilt: -4, stretch: 1.02 },
  tail: { ...ternInFlight.tail, tip: [716, 496], tipWidth: 84, shape: 'square' },
};

export const roundWingedGullInFlight: BodyPlan = {
  ...smallGullInFlight,
  spreadWings: [
    {
      leadingEdge: '296,420 262,344 wrist:226,272 210,176 240,66',
      trailingEdge: '430,430 402,346 wrist:368,244 324,132 240,66',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '310,440 332,350 wrist:374,250 500,152 676,100',
      trailingEdge: '478,456 508,382 wrist:556,294 644,196 676,100',
      surface: 'upper',
      layer: 'front',
    },
  ],
};

import type { BodyPlan } from '../core/types';

export const stint: BodyPlan = {
  head: { center: [290, 214], radius: 63, profile: 'round', tilt: -11, stretch: 1.04, eyeRadius: 0.125 },
  dorsal: 'nape:357,202 hindneck:404,240 mantle:494,246 back:602,282 rump:698,332 uppertail:760,358',
  ventral: 'throat:266,280 foreneck:272,338 breast:336,436 belly:474,484 vent:632,450 undertail:754,392',
  wing: { shoulder: [362, 310], tip: [822, 354], width: 146, projection: 0.17 },
  tail: { base: [706, 364], tip: [810, 386], width: 40, shape: 'rounded' },
  legs: {
    joints: ['452,450 476,514 430,598', '508,450 552,510 548,608'],
    thickness: 10,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 40,
  },
  setting: 'shore',
};

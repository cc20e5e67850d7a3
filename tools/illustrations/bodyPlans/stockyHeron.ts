import type { BodyPlan } from '../core/types';

export const stockyHeron: BodyPlan = {
  head: { center: [300, 150], radius: 52, profile: 'flat', tilt: -3, stretch: 1.24 },
  dorsal: 'nape:370,150 394,186 hindneck:432,212 mantle:510,244 back:600,318 rump:668,402 uppertail:704,456',
  ventral: 'throat:280,200 280,244 foreneck:286,312 breast:356,414 belly:466,476 vent:584,494 undertail:680,488',
  wing: { shoulder: [380, 268], tip: [728, 486], width: 168, projection: 0.1 },
  tail: { base: [650, 446], tip: [730, 516], width: 48, shape: 'square' },
  legs: {
    joints: ['456,440 470,540 432,630', '504,450 532,544 520,640'],
    thickness: 14,
    foot: 'wading',
    toeLength: 70,
    thighWidth: 50,
  },
  setting: 'shore',
};

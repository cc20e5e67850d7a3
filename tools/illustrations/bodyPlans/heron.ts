import type { BodyPlan } from '../core/types';

export const heron: BodyPlan = {
  head: { center: [330, 82], radius: 31, profile: 'flat', tilt: -3, stretch: 1.3 },
  dorsal:
    'nape:378,86 382,128 354,182 352,220 hindneck:396,238 mantle:470,258 back:560,330 rump:618,405 uppertail:650,460',
  ventral:
    'throat:338,106 338,128 308,178 302,238 foreneck:334,302 breast:392,378 belly:480,440 vent:565,472 undertail:628,486',
  wing: { shoulder: [372, 268], tip: [672, 496], width: 146, projection: 0.1 },
  tail: { base: [600, 446], tip: [672, 516], width: 44, shape: 'square' },
  legs: {
    joints: ['470,410 470,548 440,690', '505,420 530,550 526,698'],
    thickness: 10,
    foot: 'wading',
    toeLength: 62,
    thighWidth: 38,
  },
  setting: 'shallows',
};

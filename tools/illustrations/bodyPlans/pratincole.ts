import type { BodyPlan } from '../core/types';

export const pratincole: BodyPlan = {
  head: { center: [270, 196], radius: 57, profile: 'flat', tilt: 2, stretch: 1.04, eyeRadius: 0.16 },
  dorsal: 'nape:333,202 hindneck:374,264 mantle:458,286 back:560,324 rump:650,370 uppertail:714,396',
  ventral: 'throat:238,252 foreneck:230,322 breast:286,426 belly:426,480 vent:584,458 undertail:708,426',
  wing: { shoulder: [326, 332], tip: [880, 394], width: 136, projection: 0.38 },
  tail: { base: [660, 402], tip: [868, 446], width: 40, shape: 'forked' },
  legs: {
    joints: ['406,448 420,516 392,604', '456,448 486,514 482,614'],
    thickness: 9,
    foot: 'wading',
    toeLength: 44,
    thighWidth: 38,
  },
  setting: 'shore',
};

import type { BodyPlan } from '../core/types';

export const crane: BodyPlan = {
  head: { center: [290, 56], radius: 26, profile: 'flat', tilt: -5, stretch: 1.25 },
  dorsal:
    'nape:325,58 330,110 326,170 334,218 hindneck:374,246 mantle:456,244 back:556,278 rump:640,332 uppertail:688,374',
  ventral: 'throat:292,80 296,118 288,180 foreneck:296,270 breast:364,366 belly:474,416 vent:586,420 undertail:678,402',
  wing: { shoulder: [362, 290], tip: [716, 392], width: 142, projection: 0.08 },
  tail: { base: [640, 372], tip: [712, 410], width: 40, shape: 'rounded' },
  legs: {
    joints: ['466,386 468,546 424,702', '506,390 536,546 538,710'],
    thickness: 10,
    foot: 'wading',
    toeLength: 50,
    thighWidth: 38,
  },
  setting: 'grass',
};

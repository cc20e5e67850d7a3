import type { BodyPlan } from '../core/types';

export const crake: BodyPlan = {
  head: { center: [280, 176], radius: 54, profile: 'round', tilt: -4, stretch: 1.06, eyeRadius: 0.13 },
  dorsal: 'nape:340,176 356,222 hindneck:396,256 mantle:486,258 back:596,286 rump:692,330 uppertail:756,342',
  ventral: 'throat:258,232 260,272 foreneck:266,334 breast:334,442 belly:484,494 vent:652,458 undertail:768,378',
  wing: { shoulder: [364, 320], tip: [746, 356], width: 144, projection: 0.12, flankCover: 0.1 },
  tail: { base: [712, 366], tip: [822, 326], width: 44, shape: 'pointed' },
  legs: {
    joints: ['460,460 476,532 420,618', '520,460 572,528 564,630'],
    thickness: 14,
    foot: 'wading',
    toeLength: 86,
    thighWidth: 50,
  },
  setting: 'shore',
};

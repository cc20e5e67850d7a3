import type { BodyPlan } from '../core/types';

export const grasshopperWarbler: BodyPlan = {
  head: { center: [266, 226], radius: 68, profile: 'flat', tilt: 14, stretch: 1.08, eyeRadius: 0.145 },
  dorsal: 'nape:340,230 hindneck:382,254 mantle:470,276 back:564,324 rump:638,378 uppertail:706,428',
  ventral: 'throat:220,286 foreneck:246,346 breast:324,434 belly:450,478 vent:590,482 680,492 undertail:752,512',
  wing: { shoulder: [340, 322], tip: [648, 432], width: 136, projection: 0.2 },
  tail: { base: [640, 416], tip: [876, 560], width: 56, tipWidth: 96, shape: 'rounded' },
  legs: {
    joints: ['410,434 424,488 362,556', '466,440 498,494 452,576'],
    thickness: 9.5,
    foot: 'perching',
    toeLength: 46,
  },
  setting: 'reed',
};

import type { BodyPlan } from '../core/types';

export const whitethroat: BodyPlan = {
  head: { center: [276, 214], radius: 77, profile: 'steep', tilt: 8, eyeRadius: 0.14 },
  dorsal: 'nape:358,210 hindneck:394,248 mantle:478,282 back:566,334 rump:640,368 uppertail:712,374',
  ventral: 'throat:220,284 foreneck:240,344 breast:314,436 belly:444,480 vent:586,462 undertail:716,420',
  wing: { shoulder: [342, 320], tip: [664, 416], width: 138, projection: 0.18 },
  tail: { base: [645, 404], tip: [920, 346], width: 46, tipWidth: 64, shape: 'rounded' },
  legs: {
    joints: ['414,436 434,492 378,576', '470,440 508,492 466,588'],
    thickness: 9,
    foot: 'perching',
    toeLength: 44,
  },
  setting: 'twig',
};

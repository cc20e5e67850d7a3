import type { BodyPlan } from '../core/types';

export const bunting: BodyPlan = {
  head: { center: [290, 186], radius: 74, profile: 'round', tilt: 5, eyeRadius: 0.13 },
  dorsal: 'nape:369,184 hindneck:399,223 mantle:474,268 back:560,344 rump:624,408 uppertail:694,466',
  ventral: 'throat:232,258 foreneck:232,311 breast:282,408 belly:406,478 vent:550,490 undertail:672,504',
  wing: { shoulder: [334, 288], tip: [660, 488], width: 138, projection: 0.2 },
  tail: { base: [628, 452], tip: [886, 622], width: 48, tipWidth: 66, shape: 'notched' },
  legs: {
    joints: ['396,436 406,490 360,556', '452,442 480,498 442,566'],
    thickness: 8,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

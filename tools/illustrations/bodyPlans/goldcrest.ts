import type { BodyPlan } from '../core/types';

export const goldcrest: BodyPlan = {
  head: { center: [290, 256], radius: 98, profile: 'round', tilt: -3, eye: [-0.42, -0.06], eyeRadius: 0.13 },
  dorsal: 'nape:394,226 hindneck:432,250 mantle:510,282 back:590,340 rump:648,396 uppertail:704,428',
  ventral: 'throat:232,356 foreneck:264,408 breast:340,482 belly:464,514 vent:590,480 undertail:694,466',
  wing: { shoulder: [378, 346], tip: [700, 456], width: 150, projection: 0.22 },
  tail: { base: [640, 424], tip: [846, 494], width: 46, tipWidth: 58, shape: 'notched' },
  legs: {
    joints: ['430,470 446,522 392,594', '488,468 522,518 480,604'],
    thickness: 7.5,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'conifer',
};

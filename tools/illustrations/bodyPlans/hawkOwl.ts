import type { BodyPlan } from '../core/types';

export const hawkOwl: BodyPlan = {
  head: { center: [370, 122], radius: 88, profile: 'front', eye: [-0.32, -0.1] },
  dorsal: 'nape:461,126 hindneck:482,186 mantle:526,246 back:562,330 rump:580,408 uppertail:598,472',
  ventral: 'throat:285,160 foreneck:282,214 breast:296,306 belly:362,402 vent:464,456 undertail:552,498',
  wing: { shoulder: [418, 190], tip: [612, 512], width: 144, projection: 0.27 },
  tail: { base: [546, 432], tip: [730, 704], width: 62, tipWidth: 64, shape: 'graduated' },
  legs: {
    joints: ['376,380 384,428 374,458', '424,392 436,438 428,464'],
    thickness: 15,
    foot: 'talons',
    toeLength: 30,
    thighWidth: 52,
  },
  setting: 'conifer',
};

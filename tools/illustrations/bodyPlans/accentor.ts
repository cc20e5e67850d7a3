import type { BodyPlan } from '../core/types';

export const accentor: BodyPlan = {
  head: { center: [258, 250], radius: 74, profile: 'round', tilt: 0, eyeRadius: 0.135 },
  dorsal: 'nape:338,232 hindneck:382,260 mantle:470,280 back:572,328 rump:646,384 uppertail:716,422',
  ventral: 'throat:210,326 foreneck:232,376 breast:310,460 belly:450,502 vent:600,478 undertail:706,460',
  wing: { shoulder: [338, 334], tip: [690, 432], width: 140, projection: 0.17 },
  tail: { base: [655, 424], tip: [900, 490], width: 46, tipWidth: 56, shape: 'square' },
  legs: {
    joints: ['420,460 436,512 380,580', '480,460 516,508 470,590'],
    thickness: 8.5,
    foot: 'perching',
    toeLength: 44,
  },
  setting: 'branch',
};

import type { BodyPlan } from '../core/types';

export const hawk: BodyPlan = {
  head: { center: [350, 104], radius: 56, profile: 'raptor', tilt: -2, eyeRadius: 0.18 },
  dorsal: 'nape:412,108 hindneck:440,162 mantle:500,226 back:548,326 rump:578,416 uppertail:606,494',
  ventral: 'throat:308,164 foreneck:294,220 breast:310,322 belly:380,422 vent:478,474 undertail:566,522',
  wing: { shoulder: [392, 178], tip: [606, 520], width: 150, projection: 0.27 },
  tail: { base: [558, 452], tip: [694, 716], width: 58, tipWidth: 70, shape: 'square' },
  legs: {
    joints: ['378,380 398,456 372,540', '424,394 452,466 430,546'],
    thickness: 11,
    foot: 'talons',
    toeLength: 42,
    thighWidth: 58,
  },
  setting: 'branch',
};

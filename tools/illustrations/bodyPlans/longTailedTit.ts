import type { BodyPlan } from '../core/types';

export const longTailedTit: BodyPlan = {
  head: { center: [214, 196], radius: 76, profile: 'round', tilt: 3, eye: [-0.46, -0.1], eyeRadius: 0.115 },
  dorsal: 'nape:298,182 hindneck:330,206 mantle:392,244 back:450,304 rump:490,360 uppertail:530,400',
  ventral: 'throat:148,266 foreneck:162,320 breast:218,394 belly:320,428 vent:428,416 undertail:510,430',
  wing: { shoulder: [272, 280], tip: [530, 412], width: 118, projection: 0.2 },
  tail: { base: [475, 386], tip: [960, 624], width: 38, tipWidth: 54, shape: 'graduated' },
  legs: {
    joints: ['292,390 300,436 260,488', '340,392 362,438 328,496'],
    thickness: 6.5,
    foot: 'perching',
    toeLength: 32,
  },
  setting: 'twig',
};

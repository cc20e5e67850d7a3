import type { BodyPlan } from '../core/types';

export const starling: BodyPlan = {
  head: {
    center: [268, 156],
    radius: 64,
    profile: 'flat',
    tilt: 8,
    stretch: 1.1,
    eye: [-0.46, -0.12],
    eyeRadius: 0.135,
  },
  dorsal: 'nape:340,162 hindneck:372,212 mantle:460,264 back:556,346 rump:630,428 uppertail:692,486',
  ventral: 'throat:224,220 foreneck:226,284 breast:272,398 belly:404,486 vent:554,506 undertail:672,530',
  wing: { shoulder: [320, 284], tip: [700, 508], width: 150, projection: 0.29 },
  tail: { base: [632, 478], tip: [790, 566], width: 58, tipWidth: 66, shape: 'square' },
  legs: {
    joints: ['392,440 402,514 356,608', '454,448 490,520 462,620'],
    thickness: 11.5,
    foot: 'wading',
    toeLength: 54,
  },
  setting: 'grass',
};

import type { BodyPlan } from '../core/types';

export const snipe: BodyPlan = {
  head: {
    center: [300, 180],
    radius: 56,
    profile: 'round',
    tilt: -24,
    stretch: 1.08,
    eye: [-0.18, -0.22],
    eyeRadius: 0.135,
  },
  dorsal: 'nape:359,160 378,206 hindneck:414,238 mantle:502,250 back:612,294 rump:704,354 uppertail:758,388',
  ventral: 'throat:290,244 286,280 foreneck:290,334 breast:352,438 belly:492,490 vent:644,470 undertail:750,428',
  wing: { shoulder: [374, 312], tip: [780, 392], width: 148, projection: 0.07 },
  tail: { base: [704, 392], tip: [826, 424], width: 50, shape: 'rounded' },
  legs: {
    joints: ['468,456 488,520 448,598', '524,456 560,518 552,608'],
    thickness: 11,
    foot: 'wading',
    toeLength: 64,
    thighWidth: 42,
  },
  setting: 'grass',
};

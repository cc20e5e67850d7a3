import type { BodyPlan } from '../core/types';

export const lapwing: BodyPlan = {
  head: { center: [290, 168], radius: 52, profile: 'steep', tilt: -3, stretch: 1.04, eyeRadius: 0.16 },
  dorsal: 'nape:347,168 358,216 hindneck:394,254 mantle:486,274 back:600,320 rump:702,378 uppertail:766,412',
  ventral: 'throat:266,220 258,256 foreneck:250,314 breast:306,430 belly:460,496 vent:624,484 undertail:756,450',
  wing: { shoulder: [346, 316], tip: [832, 416], width: 156, projection: 0.13 },
  tail: { base: [704, 416], tip: [808, 456], width: 46, shape: 'square' },
  legs: {
    joints: ['450,462 464,550 430,662', '504,462 536,548 532,672'],
    thickness: 11,
    foot: 'running',
    toeLength: 52,
    thighWidth: 42,
  },
  setting: 'grass',
};

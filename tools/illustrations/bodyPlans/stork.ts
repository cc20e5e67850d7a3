import type { BodyPlan } from '../core/types';

export const stork: BodyPlan = {
  head: { center: [320, 84], radius: 34, profile: 'round', tilt: -18, stretch: 1.14, eyeRadius: 0.13 },
  dorsal: 'nape:361,76 376,130 378,190 hindneck:412,236 mantle:490,254 back:590,314 rump:668,388 uppertail:706,430',
  ventral:
    'throat:324,118 324,160 310,222 foreneck:316,296 breast:388,384 belly:490,436 vent:596,458 undertail:690,458',
  wing: { shoulder: [384, 276], tip: [756, 466], width: 156, projection: 0.12 },
  tail: { base: [660, 426], tip: [734, 478], width: 42, shape: 'rounded' },
  legs: {
    joints: ['480,410 478,556 444,700', '516,420 544,558 544,708'],
    thickness: 11,
    foot: 'wading',
    toeLength: 50,
    thighWidth: 40,
  },
  setting: 'grass',
};

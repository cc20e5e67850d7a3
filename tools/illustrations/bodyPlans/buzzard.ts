import type { BodyPlan } from '../core/types';

export const buzzard: BodyPlan = {
  head: { center: [370, 115], radius: 60, profile: 'raptor', tilt: -4 },
  dorsal: 'nape:440,122 hindneck:474,182 mantle:540,252 back:590,370 rump:612,470 uppertail:630,545',
  ventral: 'throat:322,180 foreneck:304,240 breast:316,356 belly:390,474 vent:490,530 undertail:580,575',
  wing: { shoulder: [408, 192], tip: [655, 625], width: 186, projection: 0.25 },
  tail: { base: [575, 505], tip: [660, 690], width: 76, tipWidth: 88, shape: 'rounded' },
  legs: {
    joints: ['384,420 398,505 380,562', '440,440 462,515 444,568'],
    thickness: 16,
    foot: 'talons',
    toeLength: 44,
    thighWidth: 78,
  },
  setting: 'post',
};

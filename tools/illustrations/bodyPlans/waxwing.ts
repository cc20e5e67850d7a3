import type { BodyPlan } from '../core/types';

export const waxwing: BodyPlan = {
  head: { center: [296, 190], radius: 76, profile: 'flat', tilt: 4, eyeRadius: 0.135 },
  dorsal: 'nape:378,192 hindneck:408,240 mantle:486,296 back:560,378 rump:612,458 uppertail:660,522',
  ventral: 'throat:238,262 foreneck:240,322 breast:282,426 belly:390,506 vent:520,536 undertail:636,574',
  wing: { shoulder: [344, 306], tip: [650, 552], width: 150, projection: 0.3 },
  tail: { base: [600, 506], tip: [756, 654], width: 58, tipWidth: 68, shape: 'square' },
  legs: {
    joints: ['380,466 384,516 346,560', '432,480 448,532 420,574'],
    thickness: 10,
    foot: 'perching',
    toeLength: 40,
  },
  setting: 'twig',
};

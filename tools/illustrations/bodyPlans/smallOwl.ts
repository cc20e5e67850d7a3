import type { BodyPlan } from '../core/types';

export const smallOwl: BodyPlan = {
  head: { center: [410, 190], radius: 134, profile: 'front', eye: [-0.35, -0.1], eyeRadius: 0.135 },
  dorsal: 'nape:550,196 hindneck:582,272 mantle:628,346 back:652,440 rump:650,520 uppertail:648,574',
  ventral: 'throat:278,244 foreneck:270,310 breast:280,420 belly:354,536 vent:480,580 undertail:590,604',
  wing: { shoulder: [478, 286], tip: [668, 612], width: 186, projection: 0.22 },
  tail: { base: [590, 536], tip: [690, 668], width: 76, tipWidth: 80, shape: 'rounded' },
  legs: {
    joints: ['384,510 388,570 378,604', '452,520 462,578 452,610'],
    thickness: 18,
    foot: 'talons',
    toeLength: 40,
    thighWidth: 60,
  },
  setting: 'branch',
};

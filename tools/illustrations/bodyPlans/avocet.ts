import type { BodyPlan } from '../core/types';

export const avocet: BodyPlan = {
  head: { center: [290, 110], radius: 39, profile: 'round', tilt: -14, stretch: 1.08 },
  dorsal: 'nape:334,104 344,156 346,208 hindneck:384,246 mantle:474,246 back:588,276 rump:690,322 uppertail:752,346',
  ventral: 'throat:284,152 288,196 foreneck:282,276 breast:346,372 belly:490,416 vent:636,400 undertail:746,374',
  wing: { shoulder: [366, 292], tip: [804, 346], width: 124, projection: 0.2 },
  tail: { base: [700, 350], tip: [786, 374], width: 36, shape: 'rounded' },
  legs: {
    joints: ['480,384 490,524 446,676', '524,384 566,520 560,686'],
    thickness: 9,
    foot: 'wading',
    toeLength: 46,
    thighWidth: 32,
  },
  setting: 'shallows',
};

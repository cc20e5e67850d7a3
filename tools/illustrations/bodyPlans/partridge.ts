import type { BodyPlan } from '../core/types';

export const partridge: BodyPlan = {
  head: { center: [280, 140], radius: 57, profile: 'round', tilt: -4, stretch: 1.02 },
  dorsal: 'nape:344,142 364,192 hindneck:404,228 mantle:500,246 back:610,310 rump:696,402 uppertail:742,466',
  ventral: 'throat:248,202 238,244 foreneck:220,322 breast:276,462 belly:440,546 vent:610,542 undertail:720,512',
  wing: { shoulder: [350, 300], tip: [700, 444], width: 156, projection: 0.1, flankCover: 0.22 },
  tail: { base: [680, 466], tip: [786, 540], width: 56, shape: 'rounded' },
  legs: {
    joints: ['416,500 430,566 402,628', '478,500 500,568 484,638'],
    thickness: 13,
    foot: 'wading',
    toeLength: 56,
    thighWidth: 54,
  },
  setting: 'grass',
};

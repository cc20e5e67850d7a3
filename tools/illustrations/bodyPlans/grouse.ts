import type { BodyPlan } from '../core/types';

export const grouse: BodyPlan = {
  head: { center: [260, 150], radius: 52, profile: 'round', tilt: -2, stretch: 1.04 },
  dorsal: 'nape:319,152 338,208 hindneck:380,252 mantle:480,268 back:600,320 rump:700,400 uppertail:766,452',
  ventral: 'throat:230,206 220,250 foreneck:204,330 breast:270,470 belly:450,552 vent:630,540 undertail:752,500',
  wing: { shoulder: [318, 330], tip: [712, 476], width: 176, projection: 0.16, flankCover: 0.1 },
  tail: { base: [700, 458], tip: [856, 526], width: 64, tipWidth: 66, shape: 'square' },
  legs: {
    joints: ['416,500 430,568 400,618', '480,500 500,572 480,628'],
    thickness: 16,
    foot: 'wading',
    toeLength: 56,
    thighWidth: 74,
  },
  setting: 'grass',
};

import type { BodyPlan } from '../core/types';

export const smallShank: BodyPlan = {
  head: { center: [286, 172], radius: 50, profile: 'round', tilt: -7, stretch: 1.08 },
  dorsal: 'nape:343,170 360,212 hindneck:398,244 mantle:488,254 back:602,286 rump:706,330 uppertail:772,352',
  ventral: 'throat:266,226 268,260 foreneck:272,310 breast:338,408 belly:482,456 vent:642,428 undertail:766,384',
  wing: { shoulder: [362, 306], tip: [832, 350], width: 138, projection: 0.17 },
  tail: { base: [716, 356], tip: [822, 380], width: 40, shape: 'rounded' },
  legs: {
    joints: ['468,424 484,514 440,624', '518,424 558,510 552,634'],
    thickness: 10,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 38,
  },
  setting: 'shore',
};

import type { BodyPlan } from '../core/types';

export const woodpecker: BodyPlan = {
  head: { center: [478, 130], radius: 58, profile: 'flat', tilt: 14, stretch: 1.05 },
  dorsal: 'nape:542,142 hindneck:550,204 mantle:574,290 back:560,400 rump:512,490 uppertail:464,560',
  ventral: 'throat:436,184 foreneck:408,232 breast:380,318 belly:382,416 vent:404,494 undertail:420,560',
  wing: { shoulder: [484, 212], tip: [484, 580], width: 138, projection: 0.27 },
  tail: { base: [456, 515], tip: [368, 712], width: 60, tipWidth: 52, shape: 'pointed' },
  legs: {
    joints: ['420,380 392,372 358,326', '424,420 384,440 350,398'],
    thickness: 13,
    foot: 'climbing',
    toeLength: 44,
    thighWidth: 50,
  },
  setting: 'trunk',
};

import type { BodyPlan } from '../core/types';

export const swan: BodyPlan = {
  head: { center: [232, 112], radius: 38, profile: 'wedge', tilt: -22, stretch: 1.15 },
  dorsal:
    'nape:278,100 304,170 290,270 266,360 hindneck:306,424 mantle:420,386 back:590,362 rump:750,406 uppertail:845,438',
  ventral:
    'throat:242,144 254,190 228,280 192,370 foreneck:172,450 176,520 breast:260,590 belly:540,600 vent:760,552 undertail:850,466',
  wing: { shoulder: [310, 482], tip: [810, 378], width: 200, projection: 0.1, flankCover: 0.3 },
  tail: { base: [790, 476], tip: [915, 408], width: 60, tipWidth: 40, shape: 'pointed' },
  setting: 'water',
  waterline: 556,
};

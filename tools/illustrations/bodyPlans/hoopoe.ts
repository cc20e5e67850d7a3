import type { BodyPlan } from '../core/types';

export const hoopoe: BodyPlan = {
  head: { center: [300, 230], radius: 52, profile: 'flat', tilt: -6 },
  dorsal: 'nape:356,230 hindneck:388,292 mantle:480,326 back:580,380 rump:660,434 uppertail:724,470',
  ventral: 'throat:276,280 foreneck:268,344 breast:312,450 belly:436,524 vent:590,528 undertail:712,518',
  wing: { shoulder: [362, 358], tip: [738, 500], width: 156, projection: 0.2 },
  tail: { base: [664, 474], tip: [888, 540], width: 58, tipWidth: 68, shape: 'square' },
  legs: {
    joints: ['424,484 440,544 410,598', '484,488 510,548 486,606'],
    thickness: 11,
    foot: 'wading',
    toeLength: 48,
    thighWidth: 46,
  },
  setting: 'grass',
};

import type { BodyPlan } from '../core/types';

export const godwit: BodyPlan = {
  head: { center: [300, 90], radius: 37, profile: 'flat', tilt: -10, stretch: 1.14 },
  dorsal: 'nape:345,88 352,144 358,192 hindneck:394,228 mantle:482,236 back:596,278 rump:692,334 uppertail:752,364',
  ventral:
    'throat:292,128 298,172 296,220 foreneck:296,280 breast:356,372 belly:492,426 vent:636,416 undertail:744,394',
  wing: { shoulder: [374, 280], tip: [808, 368], width: 132, projection: 0.16 },
  tail: { base: [698, 368], tip: [796, 402], width: 40, shape: 'square' },
  legs: {
    joints: ['480,394 490,528 448,672', '524,394 562,524 560,682'],
    thickness: 10,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 36,
  },
  setting: 'shore',
};

import type { BodyPlan } from '../core/types';

export const pheasant: BodyPlan = {
  head: { center: [150, 150], radius: 39, profile: 'round', tilt: -2, stretch: 1.08 },
  dorsal: 'nape:196,154 204,214 hindneck:238,272 mantle:320,292 back:420,318 rump:510,356 uppertail:586,372',
  ventral: 'throat:132,190 128,236 foreneck:112,314 breast:168,430 belly:320,490 vent:480,462 undertail:588,412',
  wing: { shoulder: [212, 338], tip: [520, 412], width: 126, projection: 0.14, flankCover: 0.14 },
  tail: { base: [530, 398], tip: [1000, 290], width: 64, tipWidth: 34, shape: 'pointed' },
  legs: {
    joints: ['290,450 300,516 262,586', '346,450 378,516 368,596'],
    thickness: 11,
    foot: 'wading',
    toeLength: 50,
    thighWidth: 52,
  },
  setting: 'grass',
};

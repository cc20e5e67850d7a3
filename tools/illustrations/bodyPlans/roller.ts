import type { BodyPlan } from '../core/types';

export const roller: BodyPlan = {
  head: { center: [310, 130], radius: 70, profile: 'flat', tilt: 3 },
  dorsal: 'nape:386,132 hindneck:416,186 mantle:488,244 back:560,340 rump:606,428 uppertail:646,496',
  ventral: 'throat:260,198 foreneck:256,256 breast:288,360 belly:384,452 vent:506,492 undertail:608,524',
  wing: { shoulder: [358, 226], tip: [666, 546], width: 158, projection: 0.27 },
  tail: { base: [590, 464], tip: [752, 674], width: 58, tipWidth: 68, shape: 'square' },
  legs: {
    joints: ['380,410 398,474 376,514', '430,420 454,484 436,520'],
    thickness: 11,
    foot: 'perching',
    toeLength: 40,
    thighWidth: 46,
  },
  setting: 'branch',
};

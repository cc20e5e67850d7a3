import type { BodyPlan } from '../core/types';

export const wryneck: BodyPlan = {
  head: { center: [236, 176], radius: 62, profile: 'flat', tilt: 12, stretch: 1.04 },
  dorsal: 'nape:304,182 hindneck:340,226 mantle:436,262 back:544,326 rump:624,390 uppertail:692,436',
  ventral: 'throat:196,236 foreneck:206,296 breast:268,398 belly:402,464 vent:550,470 undertail:674,480',
  wing: { shoulder: [308, 290], tip: [664, 450], width: 138, projection: 0.2 },
  tail: { base: [634, 432], tip: [890, 548], width: 58, tipWidth: 72, shape: 'rounded' },
  legs: {
    joints: ['380,424 404,478 366,522', '436,430 468,486 436,530'],
    thickness: 10,
    foot: 'perching',
    toeLength: 46,
    thighWidth: 42,
  },
  setting: 'branch',
};

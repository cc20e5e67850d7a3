import type { BodyPlan } from '../core/types';

export const sparrow: BodyPlan = {
  head: { center: [286, 214], radius: 86, profile: 'round', tilt: 2, eyeRadius: 0.118 },
  dorsal: 'nape:378,204 hindneck:415,241 mantle:490,280 back:574,350 rump:634,410 uppertail:698,452',
  ventral: 'throat:224,298 foreneck:230,351 breast:292,448 belly:428,510 vent:572,496 undertail:684,492',
  wing: { shoulder: [346, 312], tip: [670, 466], width: 146, projection: 0.17 },
  tail: { base: [636, 450], tip: [868, 548], width: 50, tipWidth: 60, shape: 'square' },
  legs: {
    joints: ['400,466 412,518 364,582', '460,468 490,520 450,592'],
    thickness: 9,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'branch',
};

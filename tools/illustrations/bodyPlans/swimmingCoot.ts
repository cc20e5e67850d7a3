import type { BodyPlan } from '../core/types';

export const swimmingCoot: BodyPlan = {
  head: { center: [280, 220], radius: 57, profile: 'round', tilt: -12, stretch: 1.05, eyeRadius: 0.125 },
  dorsal: 'nape:343,214 350,278 hindneck:378,334 mantle:470,306 back:596,306 rump:718,362 uppertail:786,424',
  ventral:
    'throat:270,280 270,324 foreneck:240,404 232,476 breast:296,548 belly:500,568 vent:716,534 undertail:790,462',
  wing: { shoulder: [376, 386], tip: [774, 404], width: 160, projection: 0.1, flankCover: 0.3 },
  tail: { base: [740, 444], tip: [826, 424], width: 44, shape: 'rounded' },
  setting: 'water',
  waterline: 512,
};

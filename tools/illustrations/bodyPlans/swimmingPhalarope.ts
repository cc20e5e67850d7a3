import type { BodyPlan } from '../core/types';

export const swimmingPhalarope: BodyPlan = {
  head: { center: [280, 220], radius: 52, profile: 'round', tilt: -5, stretch: 1.08, eyeRadius: 0.125 },
  dorsal: 'nape:339,222 338,282 hindneck:366,344 mantle:466,344 back:590,354 rump:704,376 uppertail:780,386',
  ventral:
    'throat:262,274 260,318 foreneck:236,400 244,476 breast:316,534 belly:500,548 vent:680,494 undertail:780,418',
  wing: { shoulder: [350, 410], tip: [852, 362], width: 134, projection: 0.19, flankCover: 0.16 },
  tail: { base: [724, 402], tip: [830, 398], width: 38, shape: 'rounded' },
  setting: 'water',
  waterline: 504,
};

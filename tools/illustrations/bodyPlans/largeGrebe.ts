import type { BodyPlan } from '../core/types';

export const largeGrebe: BodyPlan = {
  head: { center: [290, 178], radius: 49, profile: 'flat', tilt: -2, stretch: 1.16, eyeRadius: 0.125 },
  dorsal: 'nape:350,188 338,262 324,340 hindneck:352,402 mantle:450,378 back:580,372 rump:710,408 uppertail:790,458',
  ventral:
    'throat:280,220 278,272 256,346 foreneck:228,420 218,480 breast:280,550 belly:520,565 vent:720,540 undertail:792,492',
  wing: { shoulder: [356, 438], tip: [770, 428], width: 124, projection: 0.08, flankCover: 0.42 },
  tail: { base: [750, 474], tip: [808, 468], width: 36, shape: 'rounded' },
  setting: 'water',
  waterline: 510,
};

import type { BodyPlan } from '../core/types';

export const smallGrebe: BodyPlan = {
  head: { center: [296, 236], radius: 64, profile: 'round', tilt: -2, stretch: 1.08, eyeRadius: 0.125 },
  dorsal: 'nape:370,244 358,310 hindneck:374,366 mantle:460,334 back:580,322 rump:700,350 uppertail:776,404',
  ventral:
    'throat:278,294 274,334 foreneck:242,390 218,458 breast:280,545 belly:500,565 vent:716,524 undertail:784,440',
  wing: { shoulder: [376, 396], tip: [750, 372], width: 126, projection: 0.08, flankCover: 0.44 },
  tail: { base: [736, 426], tip: [796, 412], width: 44, shape: 'rounded' },
  setting: 'water',
  waterline: 505,
};

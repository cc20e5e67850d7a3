import type { BodyPlan } from '../core/types';

export const dabblingDuck: BodyPlan = {
  head: { center: [254, 252], radius: 66, profile: 'wedge', tilt: -8, stretch: 1.08 },
  dorsal: 'nape:329,258 324,316 hindneck:340,358 mantle:440,334 back:580,332 rump:720,370 uppertail:825,392',
  ventral:
    'throat:240,314 232,346 foreneck:200,388 166,450 breast:230,540 belly:520,560 vent:730,510 undertail:832,424',
  wing: { shoulder: [346, 398], tip: [800, 366], width: 128, projection: 0.18, flankCover: 0.42 },
  tail: { base: [770, 428], tip: [895, 378], width: 62, tipWidth: 56, shape: 'pointed' },
  setting: 'water',
  waterline: 505,
};

import type { BodyPlan } from '../core/types';

export const dabblingDuck: BodyPlan = {
  head: { center: [254, 252], radius: 66, profile: 'wedge', tilt: -8, stretch: 1.1 },
  dorsal: 'nape:331,258 324,316 hindneck:340,356 mantle:440,326 back:580,324 rump:720,366 uppertail:825,392',
  ventral:
    'throat:242,312 236,346 foreneck:202,388 168,450 breast:230,540 belly:520,560 vent:730,510 undertail:832,424',
  wing: { shoulder: [346, 394], tip: [800, 362], width: 132, projection: 0.18, flankCover: 0.42 },
  tail: { base: [770, 428], tip: [895, 378], width: 62, tipWidth: 56, shape: 'pointed' },
  setting: 'water',
  waterline: 505,
};

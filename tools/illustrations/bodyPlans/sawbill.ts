import type { BodyPlan } from '../core/types';

export const sawbill: BodyPlan = {
  head: {
    center: [236, 274],
    radius: 57,
    profile: 'wedge',
    tilt: 0,
    stretch: 1.16,
    eye: [-0.36, -0.2],
    eyeRadius: 0.12,
  },
  dorsal: 'nape:310,282 300,340 hindneck:320,388 mantle:430,362 back:580,360 rump:730,402 uppertail:826,452',
  ventral:
    'throat:228,324 226,360 foreneck:196,408 172,466 breast:240,545 belly:520,565 vent:740,535 undertail:832,484',
  wing: { shoulder: [330, 422], tip: [800, 418], width: 122, projection: 0.17, flankCover: 0.36 },
  tail: { base: [770, 466], tip: [915, 478], width: 58, tipWidth: 32, shape: 'pointed' },
  setting: 'water',
  waterline: 505,
};

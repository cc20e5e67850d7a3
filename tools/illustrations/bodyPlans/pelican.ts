import type { BodyPlan } from '../core/types';

export const pelican: BodyPlan = {
  head: {
    center: [330, 130],
    radius: 46,
    profile: 'flat',
    tilt: -27,
    stretch: 1.12,
    eye: [-0.4, -0.16],
    eyeRadius: 0.12,
  },
  dorsal:
    'nape:382,122 398,184 380,262 368,322 hindneck:396,356 mantle:500,322 back:630,322 rump:760,380 uppertail:836,432',
  ventral:
    'throat:322,186 326,220 302,286 foreneck:272,380 268,466 breast:330,546 belly:560,566 vent:760,540 undertail:846,474',
  wing: { shoulder: [376, 422], tip: [866, 392], width: 184, projection: 0.16, flankCover: 0.08 },
  tail: { base: [790, 456], tip: [900, 440], width: 54, shape: 'rounded' },
  setting: 'water',
  waterline: 520,
};

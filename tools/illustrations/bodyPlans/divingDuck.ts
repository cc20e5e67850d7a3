import type { BodyPlan } from '../core/types';

export const divingDuck: BodyPlan = {
  head: {
    center: [270, 262],
    radius: 68,
    profile: 'steep',
    tilt: -8,
    stretch: 1.06,
    eye: [-0.34, -0.26],
    eyeRadius: 0.12,
  },
  dorsal: 'nape:346,268 340,324 hindneck:356,362 mantle:450,332 back:570,328 rump:700,380 uppertail:792,444',
  ventral:
    'throat:256,324 248,356 foreneck:216,394 188,456 breast:250,545 belly:500,565 vent:700,535 undertail:796,484',
  wing: { shoulder: [356, 398], tip: [764, 400], width: 134, projection: 0.16, flankCover: 0.42 },
  tail: { base: [730, 460], tip: [866, 468], width: 66, tipWidth: 34, shape: 'pointed' },
  setting: 'water',
  waterline: 505,
};

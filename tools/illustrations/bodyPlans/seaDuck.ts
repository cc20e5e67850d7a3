import type { BodyPlan } from '../core/types';

export const seaDuck: BodyPlan = {
  head: { center: [268, 264], radius: 68, profile: 'wedge', tilt: -8, stretch: 1.12, eye: [-0.22, -0.34] },
  dorsal: 'nape:348,268 350,322 hindneck:368,356 mantle:460,332 back:580,332 rump:710,382 uppertail:796,428',
  ventral:
    'throat:246,326 236,358 foreneck:206,398 182,460 breast:250,548 belly:500,568 vent:715,530 undertail:804,462',
  wing: { shoulder: [360, 398], tip: [776, 392], width: 134, projection: 0.16, flankCover: 0.42 },
  tail: { base: [744, 456], tip: [872, 420], width: 58, tipWidth: 50, shape: 'pointed' },
  setting: 'water',
  waterline: 505,
};

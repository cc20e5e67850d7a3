import type { BodyPlan } from '../core/types';

export const bustard: BodyPlan = {
  head: { center: [290, 80], radius: 39, profile: 'flat', tilt: 4, stretch: 1.14 },
  dorsal: 'nape:337,88 346,150 358,216 hindneck:400,268 mantle:490,280 back:602,306 rump:700,344 uppertail:756,362',
  ventral:
    'throat:272,120 270,170 258,244 foreneck:254,340 breast:320,454 belly:476,514 vent:646,486 undertail:760,420',
  wing: { shoulder: [356, 340], tip: [770, 412], width: 178, projection: 0.08 },
  tail: { base: [700, 388], tip: [850, 372], width: 66, shape: 'rounded' },
  legs: {
    joints: ['456,480 466,572 432,686', '514,480 544,570 540,696'],
    thickness: 16,
    foot: 'running',
    toeLength: 44,
    thighWidth: 54,
  },
  setting: 'grass',
};

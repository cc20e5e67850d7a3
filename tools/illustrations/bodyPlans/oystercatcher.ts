import type { BodyPlan } from '../core/types';

export const oystercatcher: BodyPlan = {
  head: { center: [300, 150], radius: 53, profile: 'round', tilt: -12, stretch: 1.05 },
  dorsal: 'nape:359,142 376,192 hindneck:412,230 mantle:504,248 back:618,292 rump:722,350 uppertail:788,382',
  ventral: 'throat:282,206 276,244 foreneck:274,302 breast:334,418 belly:490,480 vent:656,456 undertail:780,418',
  wing: { shoulder: [370, 298], tip: [856, 386], width: 152, projection: 0.18 },
  tail: { base: [730, 386], tip: [846, 422], width: 46, shape: 'square' },
  legs: {
    joints: ['466,446 480,526 446,630', '524,446 556,524 550,640'],
    thickness: 15,
    foot: 'running',
    toeLength: 54,
    thighWidth: 48,
  },
  setting: 'rock',
};

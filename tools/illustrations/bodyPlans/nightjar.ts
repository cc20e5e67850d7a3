import type { BodyPlan } from '../core/types';

export const nightjar: BodyPlan = {
  head: {
    center: [190, 312],
    radius: 76,
    profile: 'flat',
    tilt: 2,
    stretch: 1.08,
    eye: [-0.4, -0.14],
    eyeRadius: 0.16,
  },
  dorsal: 'nape:280,278 hindneck:326,286 mantle:420,298 back:530,328 rump:620,366 uppertail:690,392',
  ventral: 'throat:142,384 foreneck:172,432 breast:262,478 belly:400,490 vent:560,474 undertail:686,450',
  wing: { shoulder: [270, 376], tip: [830, 404], width: 150, projection: 0.36 },
  tail: { base: [640, 416], tip: [924, 452], width: 62, tipWidth: 66, shape: 'square' },
  legs: {
    joints: ['330,450 340,476 322,492', '400,452 410,478 394,494'],
    thickness: 9,
    foot: 'perching',
    toeLength: 28,
    thighWidth: 30,
  },
  setting: 'branch',
};

import type { BodyPlan } from '../core/types';

export const woodcock: BodyPlan = {
  head: {
    center: [300, 190],
    radius: 64,
    profile: 'peaked',
    tilt: -27,
    stretch: 1.04,
    eye: [0.02, -0.3],
    eyeRadius: 0.17,
  },
  dorsal: 'nape:364,168 384,216 hindneck:420,246 mantle:510,258 back:620,304 rump:708,370 uppertail:758,408',
  ventral: 'throat:286,264 278,302 foreneck:278,362 breast:346,478 belly:494,536 vent:650,510 undertail:750,454',
  wing: { shoulder: [372, 330], tip: [784, 428], width: 172, projection: 0.13 },
  tail: { base: [704, 416], tip: [822, 452], width: 56, shape: 'rounded' },
  legs: {
    joints: ['470,500 488,556 456,612', '528,500 560,554 550,622'],
    thickness: 13,
    foot: 'wading',
    toeLength: 58,
    thighWidth: 48,
  },
  setting: 'grass',
};

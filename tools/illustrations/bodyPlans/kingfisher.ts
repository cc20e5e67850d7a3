import type { BodyPlan } from '../core/types';

export const kingfisher: BodyPlan = {
  head: {
    center: [380, 176],
    radius: 100,
    profile: 'flat',
    tilt: -5,
    stretch: 1.06,
    eye: [-0.44, -0.14],
    eyeRadius: 0.125,
  },
  dorsal: 'nape:492,176 hindneck:524,240 mantle:584,310 back:636,406 rump:660,490 uppertail:676,548',
  ventral: 'throat:314,266 foreneck:312,326 breast:336,430 belly:426,530 vent:540,566 undertail:632,580',
  wing: { shoulder: [444, 298], tip: [650, 582], width: 156, projection: 0.2 },
  tail: { base: [626, 526], tip: [712, 644], width: 56, tipWidth: 54, shape: 'rounded' },
  legs: {
    joints: ['430,494 444,550 428,578', '478,504 496,560 482,586'],
    thickness: 12,
    foot: 'perching',
    toeLength: 38,
    thighWidth: 40,
  },
  setting: 'branch',
};

import type { BodyPlan } from '../core/types';

export const cormorant: BodyPlan = {
  head: {
    center: [316, 72],
    radius: 41,
    profile: 'flat',
    tilt: 12,
    stretch: 1.24,
    eye: [-0.52, -0.2],
    eyeRadius: 0.125,
  },
  dorsal: 'nape:370,86 372,136 362,186 hindneck:384,230 mantle:466,276 back:540,376 rump:586,482 uppertail:612,548',
  ventral:
    'throat:306,116 306,152 288,204 foreneck:286,270 breast:326,378 belly:408,494 vent:500,558 undertail:584,574',
  wing: { shoulder: [376, 274], tip: [614, 526], width: 134, projection: 0.12 },
  tail: { base: [576, 534], tip: [716, 660], width: 42, tipWidth: 58, shape: 'rounded' },
  legs: {
    joints: ['440,496 454,562 432,614', '486,516 504,576 488,624'],
    thickness: 17,
    foot: 'webbed',
    toeLength: 70,
    thighWidth: 62,
  },
  setting: 'rock',
};

import type { BodyPlan } from '../core/types';

export const eagle: BodyPlan = {
  head: { center: [345, 92], radius: 54, profile: 'raptor', tilt: -2, stretch: 1.1, eyeRadius: 0.135 },
  dorsal: 'nape:414,96 hindneck:458,166 mantle:552,232 back:618,356 rump:646,460 uppertail:668,540',
  ventral: 'throat:308,152 foreneck:292,226 breast:300,344 belly:382,462 vent:505,522 undertail:612,572',
  wing: { shoulder: [400, 184], tip: [706, 640], width: 208, projection: 0.24 },
  tail: { base: [605, 500], tip: [706, 690], width: 84, tipWidth: 100, shape: 'rounded' },
  legs: {
    joints: ['384,350 390,500 370,568', '440,370 462,512 442,576'],
    thickness: 21,
    foot: 'talons',
    toeLength: 52,
    thighWidth: 104,
  },
  setting: 'rock',
};

import type { BodyPlan } from '../core/types';

export const diver: BodyPlan = {
  head: {
    center: [232, 286],
    radius: 55,
    profile: 'flat',
    tilt: 2,
    stretch: 1.26,
    eye: [-0.42, -0.2],
    eyeRadius: 0.125,
  },
  dorsal: 'nape:307,296 304,360 hindneck:326,412 mantle:440,386 back:590,382 rump:750,426 uppertail:846,478',
  ventral:
    'throat:214,332 216,374 foreneck:190,432 170,486 breast:240,555 belly:520,570 vent:760,545 undertail:850,502',
  wing: { shoulder: [336, 452], tip: [836, 452], width: 136, projection: 0.12, flankCover: 0.24 },
  tail: { base: [800, 486], tip: [880, 490], width: 36, shape: 'rounded' },
  setting: 'water',
  waterline: 512,
};

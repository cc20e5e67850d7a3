import type { BodyPlan } from '../core/types';

export const displayingRuff: BodyPlan = {
  head: { center: [290, 180], radius: 42, profile: 'round', tilt: -14, stretch: 1.06 },
  dorsal: 'nape:340,172 380,206 hindneck:430,244 mantle:512,256 back:618,302 rump:710,360 uppertail:768,392',
  ventral: 'throat:268,228 256,270 foreneck:272,340 breast:356,426 belly:496,472 vent:648,454 undertail:760,422',
  wing: { shoulder: [390, 304], tip: [824, 398], width: 146, projection: 0.13 },
  tail: { base: [714, 394], tip: [810, 426], width: 40, shape: 'rounded' },
  legs: {
    joints: ['482,440 494,544 454,660', '530,440 566,540 564,670'],
    thickness: 11,
    foot: 'wading',
    toeLength: 56,
    thighWidth: 40,
  },
  setting: 'grass',
};

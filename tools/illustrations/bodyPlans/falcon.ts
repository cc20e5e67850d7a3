import type { BodyPlan } from '../core/types';

export const falcon: BodyPlan = {
  head: { center: [346, 110], radius: 60, profile: 'round', tilt: -4, eyeRadius: 0.185, eye: [-0.42, -0.16] },
  dorsal: 'nape:410,114 hindneck:438,172 mantle:504,232 back:556,334 rump:590,424 uppertail:618,496',
  ventral: 'throat:302,170 foreneck:290,228 breast:308,328 belly:384,428 vent:488,482 undertail:576,524',
  wing: { shoulder: [386, 186], tip: [700, 622], width: 156, projection: 0.38 },
  tail: { base: [568, 460], tip: [698, 682], width: 58, tipWidth: 66, shape: 'rounded' },
  legs: {
    joints: ['388,350 400,462 380,516', '430,366 456,474 438,522'],
    thickness: 12,
    foot: 'talons',
    toeLength: 40,
    thighWidth: 64,
  },
  setting: 'post',
};

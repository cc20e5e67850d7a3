import type { BodyPlan } from '../core/types';

export const crow: BodyPlan = {
  head: {
    center: [250, 150],
    radius: 64,
    profile: 'flat',
    tilt: 2,
    stretch: 1.1,
    eye: [-0.42, -0.17],
    eyeRadius: 0.125,
  },
  dorsal: 'nape:330,152 hindneck:368,206 mantle:468,250 back:584,318 rump:676,392 uppertail:750,446',
  ventral: 'throat:206,216 foreneck:220,282 breast:278,390 belly:420,472 vent:590,484 undertail:722,494',
  wing: { shoulder: [318, 282], tip: [790, 478], width: 166, projection: 0.27 },
  tail: { base: [680, 440], tip: [900, 540], width: 64, tipWidth: 78, shape: 'rounded' },
  legs: {
    joints: ['410,424 424,516 376,612', '478,430 516,518 486,624'],
    thickness: 13,
    foot: 'wading',
    toeLength: 58,
    thighWidth: 74,
  },
  setting: 'grass',
};

import type { BodyPlan } from '../core/types';

export const gannet: BodyPlan = {
  head: {
    center: [246, 130],
    radius: 54,
    profile: 'flat',
    tilt: -4,
    stretch: 1.2,
    eye: [-0.62, -0.14],
    eyeRadius: 0.125,
  },
  dorsal: 'nape:318,142 328,204 hindneck:356,260 mantle:460,294 back:580,360 rump:684,442 uppertail:750,496',
  ventral: 'throat:226,190 226,242 foreneck:214,312 breast:258,426 belly:410,526 vent:590,544 undertail:734,528',
  wing: { shoulder: [320, 334], tip: [836, 496], width: 164, projection: 0.28 },
  tail: { base: [690, 496], tip: [880, 566], width: 56, tipWidth: 26, shape: 'pointed' },
  legs: {
    joints: ['424,496 438,556 418,608', '486,506 506,564 492,620'],
    thickness: 17,
    foot: 'webbed',
    toeLength: 80,
    thighWidth: 56,
  },
  setting: 'rock',
};

import type { BodyPlan } from '../core/types';

export const capercaillie: BodyPlan = {
  head: { center: [246, 108], radius: 45, profile: 'flat', tilt: 26, stretch: 1.1, eyeRadius: 0.125 },
  dorsal: 'nape:296,134 314,210 hindneck:356,300 mantle:450,326 back:550,350 rump:630,372 uppertail:690,384',
  ventral: 'throat:204,150 202,230 foreneck:196,340 breast:262,488 belly:450,572 vent:620,546 undertail:716,450',
  wing: { shoulder: [310, 376], tip: [690, 560], width: 184, projection: 0.16 },
  tail: { base: [660, 420], tip: [740, 330], width: 70, tipWidth: 110, shape: 'rounded', spread: true },
  legs: {
    joints: ['400,520 414,592 384,648', '470,520 490,596 474,658'],
    thickness: 19,
    foot: 'wading',
    toeLength: 60,
    thighWidth: 76,
  },
  setting: 'grass',
};

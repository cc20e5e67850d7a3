import type { BodyPlan } from '../core/types';

export const jay: BodyPlan = {
  head: { center: [272, 166], radius: 74, profile: 'steep', tilt: 3, stretch: 1.05, eyeRadius: 0.145 },
  dorsal: 'nape:356,166 hindneck:388,216 mantle:476,256 back:570,324 rump:642,392 uppertail:712,446',
  ventral: 'throat:222,240 foreneck:230,298 breast:288,402 belly:416,474 vent:566,482 undertail:690,492',
  wing: { shoulder: [328, 286], tip: [662, 460], width: 160, projection: 0.16 },
  tail: { base: [640, 434], tip: [920, 584], width: 56, tipWidth: 76, shape: 'rounded' },
  legs: {
    joints: ['400,430 414,496 366,572', '460,436 494,500 456,584'],
    thickness: 11,
    foot: 'perching',
    toeLength: 48,
  },
  setting: 'branch',
};

import type { BodyPlan } from '../core/types';

export const displayingBlackGrouse: BodyPlan = {
  head: { center: [200, 270], radius: 50, profile: 'round', tilt: -6, stretch: 1.04 },
  dorsal: 'nape:254,252 300,270 hindneck:356,304 mantle:450,308 back:550,322 rump:630,322 uppertail:700,306',
  ventral: 'throat:176,326 180,376 foreneck:214,436 breast:310,510 belly:470,546 vent:640,500 undertail:756,396',
  wing: { shoulder: [320, 372], tip: [690, 520], width: 168, projection: 0.18 },
  tail: { base: [660, 390], tip: [742, 270], width: 70, tipWidth: 120, shape: 'square', spread: true },
  legs: {
    joints: ['410,500 424,562 392,610', '476,500 496,566 478,620'],
    thickness: 16,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 66,
  },
  setting: 'grass',
};

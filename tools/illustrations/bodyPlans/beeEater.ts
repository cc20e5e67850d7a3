import type { BodyPlan } from '../core/types';

export const beeEater: BodyPlan = {
  head: { center: [320, 124], radius: 56, profile: 'flat', tilt: 8, stretch: 1.05 },
  dorsal: 'nape:382,132 hindneck:408,178 mantle:472,232 back:538,320 rump:582,400 uppertail:620,460',
  ventral: 'throat:280,178 foreneck:284,230 breast:318,322 belly:400,406 vent:500,452 undertail:588,486',
  wing: { shoulder: [372, 210], tip: [656, 526], width: 124, projection: 0.34 },
  tail: { base: [570, 434], tip: [716, 616], width: 48, tipWidth: 52, shape: 'square' },
  legs: {
    joints: ['396,370 410,426 394,452', '436,384 454,438 440,460'],
    thickness: 9,
    foot: 'perching',
    toeLength: 32,
    thighWidth: 36,
  },
  setting: 'twig',
};

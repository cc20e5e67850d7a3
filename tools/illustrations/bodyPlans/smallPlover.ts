import type { BodyPlan } from '../core/types';

export const smallPlover: BodyPlan = {
  head: { center: [290, 190], radius: 68, profile: 'steep', tilt: -5, stretch: 1.02, eyeRadius: 0.16 },
  dorsal: 'nape:363,190 hindneck:404,246 mantle:492,266 back:600,304 rump:700,352 uppertail:768,380',
  ventral: 'throat:256,258 foreneck:248,326 breast:308,436 belly:460,494 vent:630,460 undertail:760,412',
  wing: { shoulder: [350, 322], tip: [836, 382], width: 146, projection: 0.2 },
  tail: { base: [710, 384], tip: [826, 412], width: 42, shape: 'rounded' },
  legs: {
    joints: ['440,460 456,532 420,632', '496,460 530,530 524,642'],
    thickness: 11,
    foot: 'running',
    toeLength: 52,
    thighWidth: 42,
  },
  setting: 'shore',
};

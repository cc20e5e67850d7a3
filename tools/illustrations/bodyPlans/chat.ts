import type { BodyPlan } from '../core/types';

export const chat: BodyPlan = {
  head: { center: [296, 184], radius: 77, profile: 'round', tilt: 5, eyeRadius: 0.16 },
  dorsal: 'nape:378,182 hindneck:410,222 mantle:486,274 back:566,346 rump:626,398 uppertail:692,414',
  ventral: 'throat:234,256 foreneck:236,310 breast:288,420 belly:420,490 vent:580,490 undertail:712,460',
  wing: { shoulder: [342, 292], tip: [664, 462], width: 140, projection: 0.2 },
  tail: { base: [630, 446], tip: [860, 408], width: 44, tipWidth: 68, shape: 'rounded' },
  legs: {
    joints: ['400,440 416,502 364,612', '455,440 492,502 456,622'],
    thickness: 8,
    foot: 'perching',
    toeLength: 46,
  },
  setting: 'twig',
};

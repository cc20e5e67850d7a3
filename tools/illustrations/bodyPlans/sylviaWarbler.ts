import type { BodyPlan } from '../core/types';

export const sylviaWarbler: BodyPlan = {
  head: { center: [272, 200], radius: 76, profile: 'round', tilt: 4, eyeRadius: 0.145 },
  dorsal: 'nape:354,194 hindneck:392,230 mantle:478,268 back:570,328 rump:642,384 uppertail:712,420',
  ventral: 'throat:216,274 foreneck:236,330 breast:308,428 belly:438,480 vent:578,470 undertail:700,462',
  wing: { shoulder: [340, 304], tip: [680, 446], width: 140, projection: 0.22 },
  tail: { base: [650, 416], tip: [905, 508], width: 48, tipWidth: 62, shape: 'square' },
  legs: {
    joints: ['410,436 426,492 370,572', '466,440 502,494 458,584'],
    thickness: 9.5,
    foot: 'perching',
    toeLength: 44,
  },
  setting: 'twig',
};

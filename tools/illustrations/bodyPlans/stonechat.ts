import type { BodyPlan } from '../core/types';

export const stonechat: BodyPlan = {
  head: { center: [318, 186], radius: 86, profile: 'round', tilt: 2, eyeRadius: 0.145 },
  dorsal: 'nape:410,184 hindneck:436,224 mantle:496,274 back:558,356 rump:600,426 uppertail:650,484',
  ventral: 'throat:243,268 foreneck:244,323 breast:284,424 belly:394,500 vent:522,512 undertail:624,518',
  wing: { shoulder: [362, 288], tip: [632, 504], width: 142, projection: 0.22 },
  tail: { base: [592, 464], tip: [764, 596], width: 48, tipWidth: 64, shape: 'square' },
  legs: {
    joints: ['385,456 398,512 360,604', '438,458 468,518 438,614'],
    thickness: 8,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

import type { BodyPlan } from '../core/types';

export const dipper: BodyPlan = {
  head: { center: [280, 230], radius: 80, profile: 'round', tilt: 5, eyeRadius: 0.13 },
  dorsal: 'nape:366,222 hindneck:404,250 mantle:492,274 back:586,318 rump:660,350 uppertail:724,342',
  ventral: 'throat:220,306 foreneck:232,366 breast:304,472 belly:452,530 560,512 vent:640,466 undertail:744,396',
  wing: { shoulder: [350, 336], tip: [690, 432], width: 160, projection: 0.2 },
  tail: { base: [672, 394], tip: [818, 304], width: 58, tipWidth: 72, shape: 'square' },
  legs: {
    joints: ['424,484 440,542 396,622', '490,484 524,538 490,630'],
    thickness: 12,
    foot: 'wading',
    toeLength: 54,
  },
  setting: 'rock',
};

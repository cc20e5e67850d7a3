import type { BodyPlan } from '../core/types';

export const bullfinch: BodyPlan = {
  head: { center: [292, 204], radius: 84, profile: 'flat', tilt: -3, eyeRadius: 0.12 },
  dorsal: 'nape:386,194 hindneck:429,226 mantle:504,272 back:586,348 rump:646,414 uppertail:706,476',
  ventral: 'throat:220,288 foreneck:227,346 breast:280,452 belly:412,526 vent:556,524 undertail:680,520',
  wing: { shoulder: [362, 304], tip: [680, 506], width: 154, projection: 0.22 },
  tail: { base: [640, 470], tip: [866, 620], width: 52, tipWidth: 64, shape: 'square' },
  legs: {
    joints: ['400,480 410,532 368,582', '456,484 484,538 446,592'],
    thickness: 8.5,
    foot: 'perching',
    toeLength: 40,
  },
  setting: 'twig',
};

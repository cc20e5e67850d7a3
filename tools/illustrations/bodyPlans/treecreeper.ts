import type { BodyPlan } from '../core/types';

export const treecreeper: BodyPlan = {
  head: { center: [452, 142], radius: 60, profile: 'flat', tilt: 38, stretch: 1.08, eyeRadius: 0.14 },
  dorsal: 'nape:520,156 hindneck:544,204 mantle:572,290 back:560,396 rump:512,486 uppertail:466,556',
  ventral: 'throat:400,180 foreneck:388,232 breast:376,318 belly:382,412 vent:404,492 undertail:424,556',
  wing: { shoulder: [474, 216], tip: [492, 560], width: 132, projection: 0.22 },
  tail: { base: [458, 510], tip: [372, 748], width: 52, tipWidth: 52, shape: 'pointed' },
  legs: {
    joints: ['420,370 388,362 358,322', '420,410 384,424 352,388'],
    thickness: 9,
    foot: 'creeping',
    toeLength: 42,
    thighWidth: 40,
  },
  setting: 'trunk',
};

import type { BodyPlan } from '../core/types';

export const pipit: BodyPlan = {
  head: { center: [250, 190], radius: 63, profile: 'flat', tilt: 7, eyeRadius: 0.148 },
  dorsal: 'nape:317,190 hindneck:350,230 mantle:446,270 back:556,334 rump:636,396 uppertail:712,436',
  ventral: 'throat:204,254 foreneck:210,310 breast:272,404 belly:410,464 vent:570,462 undertail:700,470',
  wing: { shoulder: [312, 298], tip: [672, 440], width: 132, projection: 0.1 },
  tail: { base: [650, 434], tip: [892, 518], width: 42, tipWidth: 54, shape: 'square' },
  legs: {
    joints: ['390,424 404,478 346,570', '452,426 498,478 482,580'],
    thickness: 7.5,
    foot: 'wading',
    toeLength: 52,
  },
  setting: 'grass',
};

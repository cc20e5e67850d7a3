import type { BodyPlan } from '../core/types';

export const flamingo: BodyPlan = {
  head: { center: [300, 62], radius: 27, profile: 'round', tilt: -14, stretch: 1.14, eyeRadius: 0.13 },
  dorsal:
    'nape:332,52 354,100 338,170 306,236 312,284 hindneck:356,282 mantle:430,246 back:520,246 rump:606,294 uppertail:654,340',
  ventral:
    'throat:310,86 326,110 310,166 276,232 foreneck:284,310 breast:372,362 belly:480,392 vent:580,380 undertail:648,362',
  wing: { shoulder: [368, 306], tip: [690, 350], width: 118, projection: 0.08 },
  tail: { base: [610, 340], tip: [676, 366], width: 32, shape: 'rounded' },
  legs: {
    joints: ['474,360 474,546 452,724', '506,360 528,546 528,732'],
    thickness: 9,
    foot: 'webbed',
    toeLength: 44,
    thighWidth: 30,
  },
  setting: 'shallows',
};

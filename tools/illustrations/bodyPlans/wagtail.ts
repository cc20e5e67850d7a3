import type { BodyPlan } from '../core/types';

export const wagtail: BodyPlan = {
  head: { center: [220, 220], radius: 61, profile: 'round', tilt: 3, eyeRadius: 0.14 },
  dorsal: 'nape:286,218 hindneck:318,260 mantle:406,292 back:506,342 rump:580,386 uppertail:650,406',
  ventral: 'throat:176,282 foreneck:180,336 breast:240,424 belly:372,476 vent:530,458 undertail:646,440',
  wing: { shoulder: [282, 324], tip: [606, 430], width: 122, projection: 0.12 },
  tail: { base: [592, 414], tip: [936, 440], width: 36, tipWidth: 48, shape: 'square' },
  legs: { joints: ['345,436 356,488 296,574', '405,436 450,486 444,584'], thickness: 7, foot: 'wading', toeLength: 44 },
  setting: 'shore',
};

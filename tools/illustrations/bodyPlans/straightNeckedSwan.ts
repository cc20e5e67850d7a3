import type { BodyPlan } from '../core/types';

export const straightNeckedSwan: BodyPlan = {
  head: { center: [236, 104], radius: 44, profile: 'wedge', tilt: -5, stretch: 1.14, eye: [-0.34, -0.26] },
  dorsal:
    'nape:290,112 290,190 282,280 284,370 hindneck:326,428 mantle:440,404 back:590,396 rump:740,438 uppertail:830,468',
  ventral:
    'throat:232,142 228,196 216,285 198,375 foreneck:176,455 178,525 breast:260,595 belly:540,605 vent:750,560 undertail:838,498',
  wing: { shoulder: [320, 488], tip: [812, 436], width: 170, projection: 0.08, flankCover: 0.3 },
  tail: { base: [780, 496], tip: [896, 458], width: 62, tipWidth: 40, shape: 'pointed' },
  setting: 'water',
  waterline: 560,
};

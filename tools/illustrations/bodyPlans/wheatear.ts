import type { BodyPlan } from '../core/types';

export const wheatear: BodyPlan = {
  head: { center: [300, 134], radius: 70, profile: 'flat', tilt: 6, eyeRadius: 0.15 },
  dorsal: 'nape:375,136 hindneck:402,182 mantle:472,238 back:550,318 rump:612,386 uppertail:688,436',
  ventral: 'throat:244,204 foreneck:244,260 breast:286,370 belly:400,452 vent:540,478 undertail:664,488',
  wing: { shoulder: [338, 246], tip: [656, 488], width: 134, projection: 0.3 },
  tail: { base: [626, 434], tip: [806, 520], width: 56, tipWidth: 86, shape: 'square', spread: true },
  legs: { joints: ['385,410 398,470 366,582', '438,416 468,482 450,592'], thickness: 8, foot: 'wading', toeLength: 44 },
  setting: 'rock',
};

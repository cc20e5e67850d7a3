import type { BodyPlan } from '../core/types';

export const bulbul: BodyPlan = {
  head: { center: [296, 172], radius: 70, profile: 'peaked', tilt: 5, eyeRadius: 0.15 },
  dorsal: 'nape:380,170 hindneck:406,216 mantle:474,268 back:548,346 rump:600,424 uppertail:652,488',
  ventral: 'throat:244,240 foreneck:248,298 breast:292,396 belly:394,468 vent:516,494 undertail:618,524',
  wing: { shoulder: [342, 282], tip: [620, 488], width: 140, projection: 0.18 },
  tail: { base: [588, 466], tip: [830, 668], width: 50, tipWidth: 78, shape: 'square' },
  legs: {
    joints: ['380,426 386,480 344,534', '432,440 452,496 420,546'],
    thickness: 9.5,
    foot: 'perching',
    toeLength: 40,
  },
  setting: 'twig',
};

import type { BodyPlan } from '../core/types';

export const stormPetrel: BodyPlan = {
  head: { center: [226, 372], radius: 54, profile: 'steep', tilt: -12 },
  dorsal: 'nape:282,350 hindneck:312,358 mantle:376,362 back:452,374 rump:524,388 uppertail:600,398',
  ventral: 'throat:214,424 foreneck:258,452 breast:334,484 belly:430,490 vent:520,470 undertail:598,444',
  spreadWings: [
    {
      leadingEdge: '296,376 270,310 wrist:240,244 226,146 262,26',
      trailingEdge: '430,386 406,310 wrist:374,226 328,116 262,26',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '304,396 322,320 wrist:360,226 480,122 660,56',
      trailingEdge: '478,408 504,340 wrist:546,262 620,168 660,56',
      surface: 'upper',
      layer: 'front',
    },
  ],
  tail: { base: [556, 422], tip: [722, 420], width: 50, tipWidth: 100, shape: 'square', spread: true },
  setting: 'flight',
};

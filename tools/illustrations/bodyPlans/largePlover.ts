import type { BodyPlan } from '../core/types';

export const largePlover: BodyPlan = {
  head: { center: [300, 130], radius: 57, profile: 'steep', tilt: -4, stretch: 1.03, eyeRadius: 0.17 },
  dorsal: 'nape:362,130 376,182 hindneck:410,220 mantle:498,250 back:604,308 rump:696,374 uppertail:756,412',
  ventral: 'throat:274,188 266,228 foreneck:260,290 breast:316,414 belly:464,484 vent:622,472 undertail:746,444',
  wing: { shoulder: [362, 282], tip: [826, 428], width: 148, projection: 0.2 },
  tail: { base: [700, 410], tip: [804, 456], width: 42, shape: 'rounded' },
  legs: {
    joints: ['452,450 466,544 436,664', '504,450 536,544 534,674'],
    thickness: 11,
    foot: 'running',
    toeLength: 52,
    thighWidth: 42,
  },
  setting: 'grass',
};

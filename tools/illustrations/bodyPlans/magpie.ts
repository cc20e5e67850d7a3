import type { BodyPlan } from '../core/types';

export const magpie: BodyPlan = {
  head: { center: [200, 220], radius: 58, profile: 'flat', tilt: 4, stretch: 1.05, eyeRadius: 0.14 },
  dorsal: 'nape:266,220 hindneck:298,264 mantle:374,296 back:460,346 rump:530,384 uppertail:596,396',
  ventral: 'throat:160,278 foreneck:168,332 breast:218,424 belly:334,482 vent:478,474 undertail:596,444',
  wing: { shoulder: [252, 330], tip: [584, 446], width: 130, projection: 0.24 },
  tail: { base: [535, 426], tip: [950, 330], width: 48, tipWidth: 84, shape: 'graduated' },
  legs: {
    joints: ['318,440 332,510 288,596', '374,442 408,510 380,606'],
    thickness: 10,
    foot: 'wading',
    toeLength: 46,
    thighWidth: 52,
  },
  setting: 'grass',
};

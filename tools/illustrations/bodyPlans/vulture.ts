import type { BodyPlan } from '../core/types';

export const vulture: BodyPlan = {
  head: { center: [258, 104], radius: 42, profile: 'raptor', tilt: -8, stretch: 1.15, eyeRadius: 0.13 },
  dorsal: 'nape:312,106 326,160 hindneck:372,180 mantle:520,176 back:640,312 rump:684,440 uppertail:706,530',
  ventral: 'throat:254,146 262,200 foreneck:296,262 breast:316,372 belly:410,486 vent:540,532 undertail:650,568',
  wing: { shoulder: [396, 196], tip: [746, 628], width: 240, projection: 0.2 },
  tail: { base: [640, 496], tip: [736, 660], width: 86, tipWidth: 96, shape: 'rounded' },
  legs: {
    joints: ['410,400 420,526 400,598', '466,446 492,536 472,606'],
    thickness: 19,
    foot: 'talons',
    toeLength: 52,
    thighWidth: 88,
  },
  setting: 'rock',
};

import type { BodyPlan } from '../core/types';

export const bluethroat: BodyPlan = {
  head: { center: [300, 184], radius: 78, profile: 'round', tilt: 9, eyeRadius: 0.158 },
  dorsal: 'nape:382,190 hindneck:409,230 mantle:476,276 back:550,328 rump:618,356 uppertail:674,322',
  ventral: 'throat:233,262 foreneck:233,320 breast:278,428 belly:410,496 vent:580,472 undertail:716,372',
  wing: { shoulder: [362, 294], tip: [664, 456], width: 140, projection: 0.2 },
  tail: { base: [644, 398], tip: [806, 222], width: 50, tipWidth: 132, shape: 'rounded', spread: true },
  legs: {
    joints: ['400,440 422,516 370,616', '455,440 500,514 464,626'],
    thickness: 8,
    foot: 'perching',
    toeLength: 46,
  },
  setting: 'twig',
};

import type { BodyPlan } from '../core/types';

export const oriole: BodyPlan = {
  head: { center: [262, 200], radius: 68, profile: 'flat', tilt: 7, stretch: 1.06, eyeRadius: 0.145 },
  dorsal: 'nape:336,200 hindneck:374,236 mantle:466,272 back:568,332 rump:648,396 uppertail:722,442',
  ventral: 'throat:214,264 foreneck:230,322 breast:300,416 belly:434,472 vent:582,478 undertail:706,488',
  wing: { shoulder: [326, 302], tip: [750, 472], width: 144, projection: 0.32 },
  tail: { base: [660, 440], tip: [890, 540], width: 54, tipWidth: 66, shape: 'square' },
  legs: {
    joints: ['410,430 420,482 376,536', '466,434 492,488 458,546'],
    thickness: 10,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

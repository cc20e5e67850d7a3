import type { BodyPlan } from '../core/types';

export const rail: BodyPlan = {
  head: { center: [270, 170], radius: 49, profile: 'flat', tilt: -9, stretch: 1.1, eyeRadius: 0.13 },
  dorsal: 'nape:326,166 346,214 hindneck:388,252 mantle:480,250 back:592,272 rump:688,310 uppertail:750,306',
  ventral: 'throat:256,222 264,262 foreneck:276,326 breast:346,430 belly:490,482 vent:658,440 undertail:772,338',
  wing: { shoulder: [366, 314], tip: [730, 334], width: 140, projection: 0.1, flankCover: 0.12 },
  tail: { base: [712, 342], tip: [812, 270], width: 44, shape: 'pointed' },
  legs: {
    joints: ['466,448 482,526 418,622', '524,448 582,520 574,634'],
    thickness: 14,
    foot: 'wading',
    toeLength: 84,
    thighWidth: 50,
  },
  setting: 'shore',
};

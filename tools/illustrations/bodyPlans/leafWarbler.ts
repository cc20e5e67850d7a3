import type { BodyPlan } from '../core/types';

export const leafWarbler: BodyPlan = {
  head: { center: [280, 226], radius: 80, profile: 'round', tilt: 6, stretch: 1.04, eyeRadius: 0.14 },
  dorsal: 'nape:368,218 hindneck:404,248 mantle:484,282 back:570,334 rump:638,386 uppertail:704,424',
  ventral: 'throat:226,300 foreneck:250,356 breast:326,440 belly:450,482 vent:578,470 undertail:694,460',
  wing: { shoulder: [352, 324], tip: [692, 436], width: 138, projection: 0.24 },
  tail: { base: [642, 416], tip: [872, 506], width: 46, tipWidth: 56, shape: 'notched' },
  legs: {
    joints: ['420,434 440,486 384,566', '474,434 512,486 468,576'],
    thickness: 7.5,
    foot: 'perching',
    toeLength: 40,
  },
  setting: 'twig',
};

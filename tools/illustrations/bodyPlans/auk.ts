import type { BodyPlan } from '../core/types';

export const standingAuk: BodyPlan = {
  head: { center: [340, 104], radius: 54, profile: 'flat', tilt: 8, stretch: 1.12, eyeRadius: 0.12 },
  dorsal: 'nape:404,116 410,166 hindneck:428,210 mantle:486,286 back:542,396 rump:574,506 uppertail:594,580',
  ventral: 'throat:314,160 312,198 foreneck:296,248 breast:282,356 belly:334,502 vent:440,594 undertail:560,610',
  wing: { shoulder: [396, 246], tip: [578, 556], width: 118, projection: 0.24 },
  tail: { base: [550, 570], tip: [650, 626], width: 48, tipWidth: 34, shape: 'rounded' },
  legs: {
    joints: ['424,560 452,618 410,634', '474,570 508,630 466,646'],
    thickness: 14,
    foot: 'webbed',
    toeLength: 66,
    thighWidth: 46,
  },
  setting: 'rock',
};

export const swimmingAuk: BodyPlan = {
  head: { center: [256, 286], radius: 64, profile: 'flat', tilt: 3, stretch: 1.08, eyeRadius: 0.125 },
  dorsal: 'nape:328,294 hindneck:350,360 mantle:450,350 back:570,352 rump:690,392 uppertail:772,424',
  ventral: 'throat:228,350 foreneck:204,424 196,486 breast:260,552 belly:500,566 vent:700,530 undertail:782,458',
  wing: { shoulder: [334, 420], tip: [776, 404], width: 136, projection: 0.22, flankCover: 0.14 },
  tail: { base: [724, 452], tip: [846, 416], width: 46, tipWidth: 30, shape: 'pointed' },
  setting: 'water',
  waterline: 516,
};

export const auklet: BodyPlan = {
  head: { center: [290, 236], radius: 86, profile: 'round', tilt: 0, eyeRadius: 0.125 },
  dorsal: 'nape:380,236 hindneck:414,282 mantle:498,322 back:584,394 rump:648,466 uppertail:690,516',
  ventral: 'throat:226,320 foreneck:224,386 breast:272,484 belly:404,566 vent:560,580 undertail:672,552',
  wing: { shoulder: [346, 364], tip: [716, 506], width: 150, projection: 0.25 },
  tail: { base: [640, 516], tip: [750, 560], width: 46, tipWidth: 34, shape: 'rounded' },
  legs: {
    joints: ['430,540 462,596 422,618', '486,546 524,604 486,630'],
    thickness: 13,
    foot: 'webbed',
    toeLength: 62,
    thighWidth: 44,
  },
  setting: 'rock',
};

export const guillemot: BodyPlan = {
  ...auklet,
  head: { center: [286, 196], radius: 60, profile: 'round', stretch: 1.05, tilt: 3 },
  dorsal: 'nape:351,202 362,250 hindneck:396,294 mantle:498,330 back:584,394 rump:648,466 uppertail:690,516',
  ventral: 'throat:252,258 246,304 foreneck:232,376 breast:276,484 belly:404,560 vent:560,576 undertail:672,552',
};

import type { BodyPlan } from '../core/types';

export const finch: BodyPlan = {
  head: { center: [288, 202], radius: 77, profile: 'round', tilt: 2, eyeRadius: 0.125 },
  dorsal: 'nape:370,194 hindneck:402,230 mantle:478,272 back:566,346 rump:630,412 uppertail:698,466',
  ventral: 'throat:226,278 foreneck:233,330 breast:288,422 belly:416,486 vent:560,488 undertail:680,502',
  wing: { shoulder: [334, 294], tip: [688, 486], width: 142, projection: 0.27 },
  tail: { base: [634, 456], tip: [872, 594], width: 48, tipWidth: 66, shape: 'notched' },
  legs: {
    joints: ['400,444 410,496 362,556', '456,448 484,502 444,566'],
    thickness: 8,
    foot: 'perching',
    toeLength: 40,
  },
  setting: 'twig',
};

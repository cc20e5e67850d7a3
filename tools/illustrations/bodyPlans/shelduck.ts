import type { BodyPlan } from '../core/types';

export const shelduck: BodyPlan = {
  head: { center: [244, 150], radius: 50, profile: 'wedge', tilt: -8, stretch: 1.08 },
  dorsal: 'nape:303,154 304,212 hindneck:334,276 mantle:450,282 back:590,312 rump:715,366 uppertail:800,402',
  ventral: 'throat:238,196 236,236 foreneck:208,320 breast:278,448 belly:470,508 vent:660,484 undertail:800,436',
  wing: { shoulder: [326, 346], tip: [838, 384], width: 150, projection: 0.18, flankCover: 0.26 },
  tail: { base: [750, 412], tip: [868, 428], width: 54, shape: 'rounded' },
  legs: {
    joints: ['446,460 456,534 430,604', '506,460 526,536 514,614'],
    thickness: 14,
    foot: 'webbed',
    toeLength: 68,
    thighWidth: 54,
  },
  setting: 'shore',
};

import type { BodyPlan } from '../core/types';

export const smallFinch: BodyPlan = {
  head: { center: [310, 200], radius: 80, profile: 'round', tilt: 0, eyeRadius: 0.118 },
  dorsal: 'nape:396,192 hindneck:426,226 mantle:490,270 back:564,352 rump:616,424 uppertail:672,486',
  ventral: 'throat:244,280 foreneck:249,328 breast:296,414 belly:410,484 vent:538,498 undertail:648,516',
  wing: { shoulder: [350, 286], tip: [672, 512], width: 140, projection: 0.3 },
  tail: { base: [614, 464], tip: [800, 624], width: 44, tipWidth: 70, shape: 'notched' },
  legs: {
    joints: ['400,444 408,492 366,540', '452,450 478,502 440,550'],
    thickness: 8,
    foot: 'perching',
    toeLength: 38,
  },
  setting: 'twig',
};

import type { BodyPlan } from '../core/types';

export const stilt: BodyPlan = {
  head: { center: [310, 70], radius: 35, profile: 'steep', tilt: -6, stretch: 1.05, eyeRadius: 0.16 },
  dorsal: 'nape:349,70 352,112 356,152 hindneck:386,182 mantle:456,190 back:546,222 rump:624,264 uppertail:672,288',
  ventral: 'throat:302,106 304,144 foreneck:300,208 breast:352,290 belly:462,330 vent:572,326 undertail:666,312',
  wing: { shoulder: [372, 218], tip: [762, 296], width: 104, projection: 0.28 },
  tail: { base: [630, 290], tip: [706, 316], width: 30, shape: 'square' },
  legs: {
    joints: ['456,300 466,498 420,690', '492,300 530,494 528,700'],
    thickness: 8,
    foot: 'running',
    toeLength: 42,
    thighWidth: 26,
  },
  setting: 'shallows',
};

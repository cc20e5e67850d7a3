import type { BodyPlan } from '../core/types';

export const stoneCurlew: BodyPlan = {
  head: { center: [300, 120], radius: 55, profile: 'steep', tilt: -3, stretch: 1.1, eyeRadius: 0.22 },
  dorsal: 'nape:364,122 370,176 hindneck:402,222 mantle:490,246 back:600,300 rump:698,368 uppertail:760,408',
  ventral: 'throat:278,176 278,218 foreneck:270,282 breast:328,392 belly:470,456 vent:626,456 undertail:748,440',
  wing: { shoulder: [360, 282], tip: [796, 414], width: 146, projection: 0.12 },
  tail: { base: [700, 406], tip: [854, 476], width: 46, shape: 'graduated' },
  legs: {
    joints: ['462,424 474,544 442,680', '510,424 542,542 542,690'],
    thickness: 14,
    foot: 'running',
    toeLength: 46,
    thighWidth: 42,
  },
  setting: 'shore',
};

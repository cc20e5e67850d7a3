import type { BodyPlan } from '../core/types';

export const ibis: BodyPlan = {
  head: { center: [300, 100], radius: 34, profile: 'round', tilt: -16, stretch: 1.12, eyeRadius: 0.13 },
  dorsal: 'nape:341,94 352,144 340,206 hindneck:378,250 mantle:470,246 back:580,288 rump:668,350 uppertail:716,392',
  ventral:
    'throat:304,134 302,166 284,224 foreneck:292,298 breast:370,382 belly:490,422 vent:610,426 undertail:704,420',
  wing: { shoulder: [370, 290], tip: [756, 412], width: 142, projection: 0.1 },
  tail: { base: [666, 390], tip: [750, 432], width: 42, shape: 'square' },
  legs: {
    joints: ['478,396 480,512 444,626', '516,400 546,512 542,634'],
    thickness: 11,
    foot: 'wading',
    toeLength: 56,
    thighWidth: 40,
  },
  setting: 'shallows',
};

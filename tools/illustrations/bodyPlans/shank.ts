import type { BodyPlan } from '../core/types';

export const shank: BodyPlan = {
  head: { center: [300, 120], radius: 43, profile: 'round', tilt: -10, stretch: 1.08 },
  dorsal: 'nape:349,116 360,168 hindneck:396,214 mantle:486,230 back:598,274 rump:698,330 uppertail:760,360',
  ventral: 'throat:286,166 288,208 foreneck:286,266 breast:346,368 belly:488,424 vent:638,412 undertail:752,388',
  wing: { shoulder: [368, 274], tip: [820, 366], width: 132, projection: 0.17 },
  tail: { base: [706, 362], tip: [802, 394], width: 38, shape: 'rounded' },
  legs: {
    joints: ['476,392 488,510 446,640', '522,392 560,506 556,650'],
    thickness: 10,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 36,
  },
  setting: 'shore',
};

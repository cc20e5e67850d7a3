import type { BodyPlan } from '../core/types';

export const curlew: BodyPlan = {
  head: { center: [300, 130], radius: 41, profile: 'round', tilt: -6, stretch: 1.08 },
  dorsal: 'nape:348,132 358,186 hindneck:394,228 mantle:490,238 back:610,284 rump:710,340 uppertail:775,372',
  ventral: 'throat:286,178 288,224 foreneck:290,280 breast:350,382 belly:500,444 vent:650,424 undertail:768,400',
  wing: { shoulder: [370, 288], tip: [825, 380], width: 142, projection: 0.14 },
  tail: { base: [720, 372], tip: [818, 402], width: 42, shape: 'rounded' },
  legs: {
    joints: ['480,410 486,522 450,640', '528,410 562,520 556,648'],
    thickness: 10,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 42,
  },
  setting: 'shore',
};

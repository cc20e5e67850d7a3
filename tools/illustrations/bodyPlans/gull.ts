import type { BodyPlan } from '../core/types';

export const gull: BodyPlan = {
  head: { center: [250, 158], radius: 62, profile: 'flat', tilt: -3, stretch: 1.1 },
  dorsal: 'nape:324,166 340,214 hindneck:376,248 mantle:480,260 back:605,298 rump:708,352 uppertail:775,392',
  ventral: 'throat:200,232 foreneck:192,306 breast:256,408 belly:440,476 vent:620,450 undertail:768,420',
  wing: { shoulder: [304, 316], tip: [890, 378], width: 158, projection: 0.25 },
  tail: { base: [715, 398], tip: [830, 416], width: 44, shape: 'square' },
  legs: {
    joints: ['410,440 420,508 402,600', '466,440 490,508 482,610'],
    thickness: 12,
    foot: 'webbed',
    toeLength: 64,
    thighWidth: 46,
  },
  setting: 'rock',
};

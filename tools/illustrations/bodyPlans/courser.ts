import type { BodyPlan } from '../core/types';

export const courser: BodyPlan = {
  head: { center: [310, 96], radius: 46, profile: 'round', tilt: 0, stretch: 1.08 },
  dorsal: 'nape:362,100 364,150 hindneck:394,200 mantle:468,234 back:552,298 rump:622,370 uppertail:664,414',
  ventral: 'throat:292,142 292,186 foreneck:280,254 breast:324,362 belly:434,428 vent:560,444 undertail:652,440',
  wing: { shoulder: [356, 254], tip: [724, 444], width: 132, projection: 0.2 },
  tail: { base: [620, 406], tip: [696, 460], width: 38, shape: 'square' },
  legs: {
    joints: ['428,396 432,520 386,654', '470,396 506,516 520,664'],
    thickness: 10,
    foot: 'running',
    toeLength: 40,
    thighWidth: 36,
  },
  setting: 'shore',
};

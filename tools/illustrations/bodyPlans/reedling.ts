import type { BodyPlan } from '../core/types';

export const reedling: BodyPlan = {
  head: { center: [284, 170], radius: 72, profile: 'round', tilt: 3, eyeRadius: 0.135 },
  dorsal: 'nape:362,166 hindneck:390,204 mantle:458,252 back:522,322 rump:568,388 uppertail:618,440',
  ventral: 'throat:226,242 foreneck:236,294 breast:282,384 belly:382,444 vent:496,450 undertail:592,472',
  wing: { shoulder: [334, 274], tip: [580, 434], width: 126, projection: 0.17 },
  tail: { base: [555, 420], tip: [910, 664], width: 46, tipWidth: 72, shape: 'graduated' },
  legs: {
    joints: ['360,400 366,456 308,516', '416,410 442,466 396,546'],
    thickness: 8.5,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'reed',
};

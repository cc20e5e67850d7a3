import type { BodyPlan } from '../core/types';

export const earedOwl: BodyPlan = {
  head: { center: [420, 170], radius: 100, profile: 'front' },
  dorsal: 'nape:522,172 hindneck:536,250 mantle:570,330 back:586,430 rump:582,520 uppertail:574,590',
  ventral: 'throat:324,215 foreneck:324,280 breast:330,390 belly:376,508 vent:456,568 undertail:522,608',
  wing: { shoulder: [462, 256], tip: [590, 690], width: 152, projection: 0.3 },
  tail: { base: [524, 540], tip: [566, 690], width: 68, tipWidth: 72, shape: 'rounded' },
  legs: {
    joints: ['400,490 402,545 394,574', '450,500 458,552 450,580'],
    thickness: 17,
    foot: 'talons',
    toeLength: 36,
    thighWidth: 56,
  },
  setting: 'branch',
};

import type { BodyPlan } from '../core/types';

export const owl: BodyPlan = {
  head: { center: [420, 165], radius: 118, profile: 'front' },
  dorsal: 'nape:542,170 hindneck:566,250 mantle:608,330 back:628,430 rump:622,520 uppertail:615,590',
  ventral: 'throat:306,215 foreneck:304,280 breast:312,390 belly:370,512 vent:470,572 undertail:555,610',
  wing: { shoulder: [474, 252], tip: [632, 645], width: 180, projection: 0.24 },
  tail: { base: [555, 540], tip: [610, 690], width: 80, tipWidth: 86, shape: 'rounded' },
  legs: {
    joints: ['400,490 402,545 394,574', '462,500 470,552 460,580'],
    thickness: 18,
    foot: 'talons',
    toeLength: 38,
    thighWidth: 62,
  },
  setting: 'branch',
};

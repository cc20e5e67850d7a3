import type { BodyPlan } from '../core/types';

export const standingGoose: BodyPlan = {
  head: { center: [250, 104], radius: 45, profile: 'wedge', tilt: -6, stretch: 1.1 },
  dorsal: 'nape:304,108 308,168 310,228 hindneck:346,280 mantle:450,286 back:590,324 rump:710,386 uppertail:792,424',
  ventral:
    'throat:244,144 244,184 230,248 foreneck:216,332 breast:282,462 belly:470,536 vent:660,510 undertail:792,458',
  wing: { shoulder: [322, 352], tip: [836, 408], width: 164, projection: 0.17, flankCover: 0.3 },
  tail: { base: [740, 434], tip: [850, 448], width: 54, shape: 'rounded' },
  legs: {
    joints: ['446,480 456,562 432,630', '510,480 528,564 516,640'],
    thickness: 17,
    foot: 'webbed',
    toeLength: 74,
    thighWidth: 62,
  },
  setting: 'grass',
};

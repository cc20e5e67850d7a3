import type { BodyPlan } from '../core/types';

export const egret: BodyPlan = {
  head: { center: [322, 62], radius: 27, profile: 'flat', tilt: -2, stretch: 1.32 },
  dorsal:
    'nape:362,66 372,108 346,170 334,226 356,266 hindneck:398,272 mantle:470,282 back:556,340 rump:614,410 uppertail:644,462',
  ventral:
    'throat:330,84 338,108 312,164 296,226 foreneck:328,312 breast:396,388 belly:480,442 vent:562,472 undertail:624,486',
  wing: { shoulder: [380, 300], tip: [668, 494], width: 126, projection: 0.1 },
  tail: { base: [596, 448], tip: [666, 514], width: 42, shape: 'square' },
  legs: {
    joints: ['470,410 470,556 440,700', '505,420 530,558 526,708'],
    thickness: 9,
    foot: 'wading',
    toeLength: 60,
    thighWidth: 34,
  },
  setting: 'shallows',
};

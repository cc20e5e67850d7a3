import type { BodyPlan } from '../core/types';

export const dove: BodyPlan = {
  head: { center: [236, 112], radius: 48, profile: 'steep', tilt: -5, eye: [-0.28, -0.2], eyeRadius: 0.17 },
  dorsal: 'nape:287,114 hindneck:322,198 mantle:430,250 back:544,330 rump:626,406 uppertail:690,462',
  ventral: 'throat:206,166 foreneck:190,246 breast:230,366 belly:370,462 vent:540,486 undertail:666,506',
  wing: { shoulder: [300, 272], tip: [712, 482], width: 158, projection: 0.28 },
  tail: { base: [626, 452], tip: [880, 606], width: 58, tipWidth: 62, shape: 'rounded' },
  legs: {
    joints: ['366,420 386,480 362,518', '422,430 446,490 426,526'],
    thickness: 12,
    foot: 'perching',
    toeLength: 44,
    thighWidth: 48,
  },
  setting: 'branch',
};

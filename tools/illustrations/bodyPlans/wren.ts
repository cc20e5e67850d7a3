import type { BodyPlan } from '../core/types';

export const wren: BodyPlan = {
  head: { center: [290, 262], radius: 86, profile: 'flat', tilt: 10, eyeRadius: 0.14 },
  dorsal: 'nape:380,256 hindneck:418,280 mantle:492,298 back:562,320 rump:612,318 uppertail:644,282',
  ventral: 'throat:234,340 foreneck:256,398 breast:332,488 belly:466,524 570,494 vent:640,430 undertail:700,308',
  wing: { shoulder: [360, 364], tip: [650, 446], width: 146, projection: 0.16 },
  tail: { base: [648, 350], tip: [708, 158], width: 54, tipWidth: 72, shape: 'rounded' },
  legs: {
    joints: ['424,480 444,534 388,610', '486,480 522,528 484,620'],
    thickness: 9.5,
    foot: 'perching',
    toeLength: 50,
  },
  setting: 'branch',
};

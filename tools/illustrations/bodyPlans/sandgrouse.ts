import type { BodyPlan } from '../core/types';

export const sandgrouse: BodyPlan = {
  head: { center: [176, 246], radius: 46, profile: 'round', tilt: 0, eyeRadius: 0.15 },
  dorsal: 'nape:226,244 hindneck:268,304 mantle:390,318 back:520,352 rump:620,398 uppertail:690,428',
  ventral: 'throat:146,298 foreneck:132,364 breast:188,470 belly:360,530 vent:550,510 undertail:680,474',
  wing: { shoulder: [240, 388], tip: [790, 436], width: 158, projection: 0.36 },
  tail: { base: [630, 440], tip: [850, 478], width: 54, tipWidth: 40, shape: 'pointed' },
  legs: {
    joints: ['320,490 334,536 314,562', '384,494 400,540 384,570'],
    thickness: 17,
    foot: 'wading',
    toeLength: 28,
    thighWidth: 50,
  },
  setting: 'shore',
};

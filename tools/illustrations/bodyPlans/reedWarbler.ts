import type { BodyPlan } from '../core/types';

export const reedWarbler: BodyPlan = {
  head: { center: [292, 176], radius: 72, profile: 'flat', tilt: 15, stretch: 1.1, eyeRadius: 0.14 },
  dorsal: 'nape:368,184 hindneck:400,222 mantle:478,274 back:560,346 rump:624,418 uppertail:690,478',
  ventral: 'throat:238,238 foreneck:250,300 breast:304,402 belly:418,470 vent:552,492 undertail:680,522',
  wing: { shoulder: [346, 288], tip: [646, 478], width: 134, projection: 0.22 },
  tail: { base: [630, 464], tip: [850, 602], width: 48, tipWidth: 74, shape: 'rounded' },
  legs: {
    joints: ['390,420 396,484 330,550', '450,440 480,502 428,584'],
    thickness: 9,
    foot: 'perching',
    toeLength: 44,
  },
  setting: 'reed',
};

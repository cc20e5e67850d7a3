import type { BodyPlan } from '../core/types';

export const shrike: BodyPlan = {
  head: { center: [300, 160], radius: 82, profile: 'flat', eye: [-0.42, -0.13], eyeRadius: 0.14 },
  dorsal: 'nape:388,160 hindneck:416,206 mantle:486,266 back:552,348 rump:600,430 uppertail:652,494',
  ventral: 'throat:240,236 foreneck:250,292 breast:294,388 belly:392,462 vent:516,490 undertail:618,522',
  wing: { shoulder: [348, 274], tip: [612, 492], width: 140, projection: 0.24 },
  tail: { base: [585, 466], tip: [850, 676], width: 46, tipWidth: 68, shape: 'rounded' },
  legs: {
    joints: ['378,420 384,478 340,540', '430,436 452,494 418,552'],
    thickness: 10,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

import type { BodyPlan } from '../core/types';

export const redstart: BodyPlan = {
  head: { center: [296, 180], radius: 75, profile: 'round', tilt: 3, eyeRadius: 0.15 },
  dorsal: 'nape:376,178 hindneck:405,217 mantle:474,266 back:552,340 rump:614,398 uppertail:688,444',
  ventral: 'throat:230,254 foreneck:234,307 breast:280,402 belly:400,472 vent:550,484 undertail:672,486',
  wing: { shoulder: [338, 278], tip: [660, 482], width: 138, projection: 0.26 },
  tail: { base: [626, 440], tip: [866, 548], width: 48, tipWidth: 72, shape: 'square' },
  legs: {
    joints: ['395,430 408,486 362,576', '450,432 482,492 446,586'],
    thickness: 7.5,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

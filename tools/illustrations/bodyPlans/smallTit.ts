import type { BodyPlan } from '../core/types';

export const smallTit: BodyPlan = {
  head: { center: [286, 232], radius: 92, profile: 'round', tilt: 3, eyeRadius: 0.125 },
  dorsal: 'nape:386,222 hindneck:420,252 mantle:496,288 back:574,350 rump:632,408 uppertail:692,446',
  ventral: 'throat:220,320 foreneck:244,376 breast:316,462 belly:442,504 vent:570,478 undertail:678,482',
  wing: { shoulder: [356, 336], tip: [680, 462], width: 150, projection: 0.2 },
  tail: { base: [630, 438], tip: [852, 536], width: 50, tipWidth: 58, shape: 'notched' },
  legs: {
    joints: ['414,462 426,512 372,574', '472,462 502,512 458,586'],
    thickness: 9.5,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

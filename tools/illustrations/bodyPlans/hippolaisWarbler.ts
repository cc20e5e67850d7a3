import type { BodyPlan } from '../core/types';

export const hippolaisWarbler: BodyPlan = {
  head: { center: [276, 208], radius: 74, profile: 'peaked', tilt: 8, stretch: 1.1, eyeRadius: 0.145 },
  dorsal: 'nape:368,200 hindneck:400,238 mantle:478,278 back:564,338 rump:638,400 uppertail:708,446',
  ventral: 'throat:226,276 foreneck:246,330 breast:310,424 belly:436,482 vent:574,480 undertail:694,486',
  wing: { shoulder: [342, 306], tip: [690, 468], width: 138, projection: 0.26 },
  tail: { base: [648, 440], tip: [868, 548], width: 48, tipWidth: 56, shape: 'square' },
  legs: {
    joints: ['408,438 424,494 368,574', '464,442 498,498 454,586'],
    thickness: 9,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

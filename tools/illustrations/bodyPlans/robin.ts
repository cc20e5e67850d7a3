import type { BodyPlan } from '../core/types';

export const robin: BodyPlan = {
  head: { center: [308, 208], radius: 88, profile: 'round', tilt: 4, eyeRadius: 0.16 },
  dorsal: 'nape:402,204 hindneck:430,241 mantle:494,288 back:562,362 rump:610,424 uppertail:668,466',
  ventral: 'throat:228,292 foreneck:229,347 breast:276,448 belly:400,520 vent:540,518 undertail:654,504',
  wing: { shoulder: [366, 306], tip: [654, 488], width: 150, projection: 0.2 },
  tail: { base: [608, 464], tip: [826, 556], width: 46, tipWidth: 60, shape: 'square' },
  legs: {
    joints: ['390,470 404,530 360,628', '445,470 478,532 444,638'],
    thickness: 7.5,
    foot: 'perching',
    toeLength: 44,
  },
  setting: 'twig',
};

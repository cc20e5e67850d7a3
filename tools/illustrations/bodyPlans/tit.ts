import type { BodyPlan } from '../core/types';

export const tit: BodyPlan = {
  head: { center: [280, 215], radius: 84, profile: 'round', eyeRadius: 0.135 },
  dorsal: 'nape:372,204 hindneck:408,244 mantle:490,290 back:575,362 rump:636,424 uppertail:700,476',
  ventral: 'throat:220,296 foreneck:236,346 breast:305,444 belly:440,500 vent:570,486 undertail:682,508',
  wing: { shoulder: [340, 318], tip: [690, 472], width: 150, projection: 0.2 },
  tail: { base: [640, 462], tip: [885, 590], width: 52, tipWidth: 60, shape: 'square' },
  legs: {
    joints: ['410,460 418,506 362,566', '468,462 494,510 446,578'],
    thickness: 9,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'twig',
};

import type { BodyPlan } from '../core/types';

export const flycatcher: BodyPlan = {
  head: { center: [328, 160], radius: 80, profile: 'round', tilt: 3, eyeRadius: 0.158 },
  dorsal: 'nape:414,158 hindneck:440,198 mantle:498,254 back:560,346 rump:602,430 uppertail:648,502',
  ventral: 'throat:259,238 foreneck:260,289 breast:298,388 belly:398,468 vent:516,500 undertail:618,530',
  wing: { shoulder: [368, 260], tip: [656, 520], width: 140, projection: 0.3 },
  tail: { base: [598, 474], tip: [756, 650], width: 46, tipWidth: 58, shape: 'notched' },
  legs: {
    joints: ['396,426 404,476 362,520', '446,440 470,492 432,530'],
    thickness: 7.5,
    foot: 'perching',
    toeLength: 36,
  },
  setting: 'twig',
};

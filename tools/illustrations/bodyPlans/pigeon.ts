import type { BodyPlan } from '../core/types';

export const pigeon: BodyPlan = {
  head: { center: [214, 128], radius: 50, profile: 'steep', tilt: -6, eye: [-0.26, -0.22], eyeRadius: 0.16 },
  dorsal: 'nape:268,130 hindneck:312,218 mantle:440,270 back:576,334 rump:672,400 uppertail:748,442',
  ventral: 'throat:182,184 foreneck:158,270 breast:204,412 belly:376,512 vent:580,508 undertail:732,494',
  wing: { shoulder: [282, 312], tip: [786, 458], width: 182, projection: 0.29 },
  tail: { base: [680, 446], tip: [910, 520], width: 66, tipWidth: 74, shape: 'square' },
  legs: {
    joints: ['372,470 388,530 358,580', '440,474 464,534 440,590'],
    thickness: 14,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 56,
  },
  setting: 'grass',
};

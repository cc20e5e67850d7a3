import type { BodyPlan } from '../core/types';

export const calidridSandpiper: BodyPlan = {
  head: { center: [280, 204], radius: 57, profile: 'round', tilt: -13, stretch: 1.06, eyeRadius: 0.125 },
  dorsal: 'nape:342,192 hindneck:392,236 mantle:488,240 back:604,278 rump:708,332 uppertail:776,360',
  ventral: 'throat:262,266 foreneck:268,326 breast:334,426 belly:480,476 vent:644,444 undertail:768,392',
  wing: { shoulder: [356, 302], tip: [838, 358], width: 144, projection: 0.16 },
  tail: { base: [720, 364], tip: [828, 388], width: 40, shape: 'rounded' },
  legs: {
    joints: ['462,444 480,510 438,598', '516,444 554,506 548,608'],
    thickness: 10,
    foot: 'wading',
    toeLength: 52,
    thighWidth: 40,
  },
  setting: 'shore',
};

import type { BodyPlan } from '../core/types';

export const groundBunting: BodyPlan = {
  head: { center: [250, 250], radius: 77, profile: 'round', tilt: 2, eyeRadius: 0.122 },
  dorsal: 'nape:333,238 hindneck:376,268 mantle:468,292 back:576,340 rump:654,392 uppertail:730,428',
  ventral: 'throat:198,326 foreneck:214,380 breast:292,466 belly:440,510 vent:600,488 undertail:720,468',
  wing: { shoulder: [326, 342], tip: [748, 452], width: 146, projection: 0.33 },
  tail: { base: [670, 432], tip: [896, 490], width: 48, tipWidth: 62, shape: 'notched' },
  legs: { joints: ['400,468 416,518 366,574', '464,468 500,518 460,584'], thickness: 9, foot: 'wading', toeLength: 44 },
  setting: 'rock',
};

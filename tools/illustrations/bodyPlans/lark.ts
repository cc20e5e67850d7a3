import type { BodyPlan } from '../core/types';

export const lark: BodyPlan = {
  head: { center: [256, 208], radius: 68, profile: 'round', tilt: 5, eyeRadius: 0.135 },
  dorsal: 'nape:330,208 hindneck:366,254 mantle:460,286 back:566,342 rump:652,402 uppertail:726,442',
  ventral: 'throat:210,274 foreneck:218,334 breast:284,438 belly:424,504 vent:588,498 undertail:714,484',
  wing: { shoulder: [318, 330], tip: [716, 474], width: 152, projection: 0.17 },
  tail: { base: [660, 440], tip: [876, 506], width: 52, tipWidth: 62, shape: 'notched' },
  legs: { joints: ['404,460 420,518 372,590', '466,462 502,518 470,600'], thickness: 9, foot: 'wading', toeLength: 52 },
  setting: 'grass',
};

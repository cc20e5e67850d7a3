import type { BodyPlan } from '../core/types';

export const jackdaw: BodyPlan = {
  head: { center: [270, 160], radius: 74, profile: 'round', tilt: 3, eyeRadius: 0.14 },
  dorsal: 'nape:354,160 hindneck:386,216 mantle:476,264 back:576,338 rump:656,416 uppertail:722,472',
  ventral: 'throat:218,232 foreneck:226,292 breast:278,398 belly:410,478 vent:568,496 undertail:696,516',
  wing: { shoulder: [326, 290], tip: [760, 512], width: 160, projection: 0.29 },
  tail: { base: [655, 464], tip: [866, 574], width: 60, tipWidth: 70, shape: 'rounded' },
  legs: {
    joints: ['398,430 410,516 364,610', '464,438 500,520 470,622'],
    thickness: 12,
    foot: 'wading',
    toeLength: 54,
    thighWidth: 64,
  },
  setting: 'grass',
};

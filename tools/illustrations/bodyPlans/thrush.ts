import type { BodyPlan } from '../core/types';

export const thrush: BodyPlan = {
  head: { center: [272, 158], radius: 68, profile: 'flat', tilt: 8, eyeRadius: 0.165 },
  dorsal: 'nape:344,162 hindneck:376,208 mantle:466,256 back:568,338 rump:644,420 uppertail:716,480',
  ventral: 'throat:222,226 foreneck:222,286 breast:274,400 belly:415,484 vent:570,494 undertail:698,514',
  wing: { shoulder: [322, 278], tip: [706, 490], width: 148, projection: 0.25 },
  tail: { base: [655, 468], tip: [885, 572], width: 54, tipWidth: 62, shape: 'square' },
  legs: {
    joints: ['400,440 412,508 366,606', '462,446 500,512 470,618'],
    thickness: 9.5,
    foot: 'wading',
    toeLength: 52,
  },
  setting: 'grass',
};

import type { BodyPlan } from '../core/types';

export const heavyFinch: BodyPlan = {
  head: { center: [306, 210], radius: 95, profile: 'round', tilt: -2, eyeRadius: 0.105 },
  dorsal: 'nape:410,198 hindneck:446,234 mantle:510,278 back:584,360 rump:634,432 uppertail:688,490',
  ventral: 'throat:234,306 foreneck:245,354 breast:300,442 belly:422,510 vent:556,514 undertail:660,526',
  wing: { shoulder: [366, 304], tip: [692, 514], width: 152, projection: 0.28 },
  tail: { base: [622, 472], tip: [802, 614], width: 52, tipWidth: 70, shape: 'notched' },
  legs: {
    joints: ['410,468 418,518 374,568', '466,472 492,526 454,578'],
    thickness: 10,
    foot: 'perching',
    toeLength: 42,
  },
  setting: 'conifer',
};

import type { BodyPlan } from '../core/types';

export const martinInFlight: BodyPlan = {
  head: { center: [230, 342], radius: 57, profile: 'flat', tilt: 6, eyeRadius: 0.16 },
  dorsal: 'nape:292,326 hindneck:324,332 mantle:390,340 back:470,358 rump:550,380 590,396 uppertail:640,418',
  ventral: 'throat:212,396 foreneck:258,432 breast:342,468 belly:446,478 vent:540,468 undertail:632,458',
  spreadWings: [
    {
      leadingEdge: '296,350 wrist:268,250 292,160 376,66',
      trailingEdge: '420,366 wrist:392,266 382,170 376,66',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '312,366 wrist:350,244 470,146 668,84',
      trailingEdge: '466,382 wrist:498,278 578,188 668,84',
      surface: 'upper',
      layer: 'front',
    },
  ],
  tail: { base: [585, 428], tip: [790, 478], width: 44, tipWidth: 130, shape: 'forked', spread: true },
  setting: 'flight',
};

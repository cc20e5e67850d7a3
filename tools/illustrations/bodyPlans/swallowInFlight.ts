import type { BodyPlan } from '../core/types';

export const swallowInFlight: BodyPlan = {
  head: { center: [225, 340], radius: 50, profile: 'flat', tilt: 6, eyeRadius: 0.17 },
  dorsal: 'nape:280,326 hindneck:312,334 mantle:380,342 back:460,366 rump:530,394 uppertail:590,414',
  ventral: 'throat:212,386 foreneck:256,418 breast:340,452 belly:440,460 vent:520,452 undertail:590,448',
  spreadWings: [
    {
      leadingEdge: '290,350 wrist:262,240 292,140 390,30',
      trailingEdge: '420,370 wrist:385,258 380,150 390,30',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '305,368 wrist:352,236 490,132 715,62',
      trailingEdge: '462,392 wrist:494,278 592,180 715,62',
      surface: 'upper',
      layer: 'front',
    },
  ],
  tail: { base: [545, 422], tip: [880, 500], width: 44, tipWidth: 210, shape: 'streamers', spread: true },
  setting: 'flight',
};

import type { BodyPlan } from '../core/types';

export const tern: BodyPlan = {
  head: { center: [236, 264], radius: 58, profile: 'flat', tilt: -5, stretch: 1.14 },
  dorsal: 'nape:308,270 hindneck:342,312 mantle:432,320 back:540,344 rump:635,378 uppertail:700,398',
  ventral: 'throat:200,324 foreneck:210,384 breast:278,452 belly:420,482 vent:570,456 undertail:696,424',
  wing: { shoulder: [298, 372], tip: [880, 366], width: 122, projection: 0.4 },
  tail: { base: [640, 410], tip: [868, 412], width: 34, tipWidth: 48, shape: 'streamers', spread: true },
  legs: {
    joints: ['384,456 396,496 380,548', '426,456 442,498 430,556'],
    thickness: 9,
    foot: 'webbed',
    toeLength: 40,
    thighWidth: 32,
  },
  setting: 'rock',
};

export const ternInFlight: BodyPlan = {
  head: { center: [216, 424], radius: 48, profile: 'flat', tilt: -12, stretch: 1.12 },
  dorsal: 'nape:270,402 hindneck:304,406 mantle:370,406 back:450,420 rump:526,440 uppertail:590,456',
  ventral: 'throat:212,470 foreneck:262,494 breast:340,518 belly:436,520 vent:520,506 undertail:588,488',
  spreadWings: [
    {
      leadingEdge: '296,420 262,340 wrist:222,268 226,160 290,20',
      trailingEdge: '420,430 384,350 wrist:340,256 316,140 290,20',
      surface: 'under',
      layer: 'behind',
    },
    {
      leadingEdge: '310,440 332,350 wrist:372,244 520,140 750,62',
      trailingEdge: '468,456 490,380 wrist:528,282 630,180 750,62',
      surface: 'upper',
      layer: 'front',
    },
  ],
  tail: { base: [548, 466], tip: [760, 506], width: 40, tipWidth: 110, shape: 'forked', spread: true },
  setting: 'flight',
};

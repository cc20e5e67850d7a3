import type { BodyPlan } from '../core/types';

export const bittern: BodyPlan = {
  head: { center: [330, 150], radius: 42, profile: 'flat', tilt: 48, stretch: 1.25, eyeRadius: 0.13 },
  dorsal: 'nape:376,188 398,250 hindneck:434,314 mantle:510,362 back:586,444 rump:632,530 uppertail:652,584',
  ventral: 'throat:292,180 282,260 foreneck:288,370 breast:346,500 belly:446,582 vent:550,610 undertail:626,612',
  wing: { shoulder: [394, 350], tip: [668, 620], width: 170, projection: 0.1 },
  tail: { base: [604, 570], tip: [668, 644], width: 46, shape: 'rounded' },
  legs: {
    joints: ['430,540 440,626 398,702', '480,550 506,634 490,712'],
    thickness: 15,
    foot: 'wading',
    toeLength: 84,
    thighWidth: 54,
  },
  setting: 'shallows',
};

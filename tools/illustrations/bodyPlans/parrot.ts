import type { BillOutline, BodyPlan } from '../core/types';

export const parrot: BodyPlan = {
  head: { center: [330, 104], radius: 62, profile: 'steep', tilt: -8, eye: [-0.2, -0.26], eyeRadius: 0.12 },
  dorsal: 'nape:397,104 hindneck:420,164 mantle:474,226 back:520,320 rump:546,402 uppertail:572,468',
  ventral: 'throat:292,166 foreneck:286,222 breast:300,312 belly:364,404 vent:456,452 undertail:536,494',
  wing: { shoulder: [378, 186], tip: [590, 502], width: 136, projection: 0.28 },
  tail: { base: [526, 432], tip: [746, 740], width: 52, tipWidth: 34, shape: 'pointed' },
  legs: {
    joints: ['368,370 380,424 364,452', '412,382 428,434 414,460'],
    thickness: 13,
    foot: 'perching',
    toeLength: 38,
    thighWidth: 48,
  },
  setting: 'branch',
};

export const PARROT_BILL: BillOutline = {
  culmen: '0,-0.5 0.55,-0.42 0.95,-0.02 0.98,0.4 0.7,0.8',
  cuttingEdge: '0,0.1 0.35,0.16 0.6,0.36 0.7,0.8',
  lowerEdge: '0,0.5 0.3,0.58 0.6,0.42',
  gape: 0.22,
};

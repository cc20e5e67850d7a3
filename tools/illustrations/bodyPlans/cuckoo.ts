import type { BodyPlan } from '../core/types';

export const cuckoo: BodyPlan = {
  head: { center: [200, 182], radius: 56, profile: 'flat', tilt: 6, eyeRadius: 0.16 },
  dorsal: 'nape:260,180 hindneck:298,218 mantle:394,248 back:500,300 rump:584,340 uppertail:660,356',
  ventral: 'throat:164,238 foreneck:176,292 breast:238,380 belly:368,436 vent:520,428 undertail:652,408',
  wing: { shoulder: [280, 266], tip: [730, 486], width: 122, projection: 0.38 },
  tail: { base: [600, 374], tip: [936, 392], width: 60, tipWidth: 84, shape: 'graduated' },
  legs: {
    joints: ['340,400 356,450 336,480', '392,406 412,456 394,486'],
    thickness: 11,
    foot: 'perching',
    toeLength: 38,
    thighWidth: 52,
  },
  setting: 'post',
};

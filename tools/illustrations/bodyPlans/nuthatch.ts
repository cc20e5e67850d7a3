import type { BodyPlan } from '../core/types';

/** Head-down posture. The setting `trunk` stands on the wrong side, so the figure adds the bark as a mark. */
export const nuthatch: BodyPlan = {
  head: { center: [266, 420], radius: 80, profile: 'round', tilt: -6, stretch: 1.08, eyeRadius: 0.125 },
  dorsal: 'nape:336,356 hindneck:374,322 mantle:436,248 back:522,188 rump:606,150 uppertail:672,112',
  ventral: 'throat:274,506 foreneck:352,516 breast:468,478 belly:576,380 vent:652,264 undertail:708,152',
  wing: { shoulder: [388, 400], tip: [676, 132], width: 138, projection: 0.25 },
  tail: { base: [646, 176], tip: [754, 52], width: 56, tipWidth: 64, shape: 'square' },
  legs: {
    joints: ['470,430 500,490 462,566', '548,370 610,388 622,446'],
    thickness: 11,
    foot: 'perching',
    toeLength: 52,
  },
  setting: 'flight',
};

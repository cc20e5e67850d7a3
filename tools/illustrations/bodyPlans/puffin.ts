import type { BodyPlan } from '../core/types';

export const puffin: BodyPlan = {
  head: { center: [340, 140], radius: 80, profile: 'steep', tilt: -4, eye: [-0.3, -0.24], eyeRadius: 0.1 },
  dorsal: 'nape:422,146 hindneck:440,220 mantle:500,290 back:556,384 rump:592,472 uppertail:614,526',
  ventral: 'throat:298,216 foreneck:280,276 breast:274,376 belly:344,506 vent:470,562 undertail:588,558',
  wing: { shoulder: [398, 276], tip: [618, 520], width: 130, projection: 0.24 },
  tail: { base: [572, 520], tip: [666, 576], width: 48, tipWidth: 36, shape: 'rounded' },
  legs: {
    joints: ['394,510 404,574 384,626', '450,520 468,582 456,638'],
    thickness: 16,
    foot: 'webbed',
    toeLength: 72,
    thighWidth: 50,
  },
  setting: 'rock',
};

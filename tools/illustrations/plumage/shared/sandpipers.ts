import { calidridSandpiper } from '../../bodyPlans/calidridSandpiper';
import type { Color, FigureBase, Mark } from '../../core/types';
import { createWaderBill } from './bills';
import { body, head } from './marks';
import { createStreaks, softenEdge, WHITE } from './paints';
import { createFringedWaderWing, createPlainWaderWing, createStreakedRegions, createWaderLegs } from './waders';

export const BLACK_LEGS = createWaderLegs('#28282a', 0.33);

export const SANDPIPER_TAIL = { color: '#5d564c', outer: '#b8b4aa' };

export const RUFOUS_WING = createFringedWaderWing('#9a8d7a', '#bd7038', '#dcc8a4');

export const BUFF_WING = createFringedWaderWing('#a8946e', '#c2a068', '#ead9b0');

export const GREY_WING = createFringedWaderWing('#9c9588', '#a89e8c', '#dcd6c8', '#3d362e');

export const SANDPIPER: FigureBase = {
  plan: calidridSandpiper,
  bill: createWaderBill(1.75, 0.3, 0.1),
  legs: BLACK_LEGS,
  upperparts: '#a56c3c',
  underparts: WHITE,
  regions: createStreakedRegions('#e4dfd2', '#3d342a', '#a56c3c'),
  wing: RUFOUS_WING,
  tail: SANDPIPER_TAIL,
};

export const createWinterPlumage = (color: Color, breastColor: Color) => ({
  upperparts: color,
  underparts: WHITE,
  regions: {
    breast: { ...createStreaks(breastColor, color, 0.5, 0.6) },
    neck: breastColor,
    head: breastColor,
    throat: softenEdge(WHITE),
    crown: createStreaks(color, '#6d6a64', 0.3, 0.6),
    supercilium: '#f3f1ea',
    lores: softenEdge(color),
  },
  wing: {
    ...createPlainWaderWing(color, '#d8d6ce'),
    scapulars: { color, center: '#65625c', centerWidth: 0.1, edge: '#cfcdc6', edgeWidth: 1.1 },
  },
});

export const createStreakedBreastBand = (color: Color, streakColor: Color, end: number): Mark =>
  body.fillBox([1.7, 0.4, end, 1.2], createStreaks(color, streakColor, 0.6, 1.4));

export const SPLIT_SUPERCILIUM = head.drawStroke('-0.8,-0.28 -0.35,-0.56 0.45,-0.52', 0.1, '#f3eee2');

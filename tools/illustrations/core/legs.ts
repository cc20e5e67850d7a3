import {
  add,
  getDirection,
  getItem,
  getNormal,
  interpolatePoint,
  outlineEllipse,
  outlineStroke,
  parsePoints,
  parseSpline,
  resamplePoints,
  sampleRange,
  subtract,
} from './geometry';
import { paintOutline } from './marks';
import { darken, fillPolygons, lighten, strokeLines, type Canvas } from './svg';
import type { Figure, FootType, Point, PointList, SettingKind } from './types';

const GRIPPING_TOES = [
  '0,0 -0.45,-0.04 -0.8,0.12',
  '0,0 -0.36,0.08 -0.54,0.34',
  '0,0 -0.16,0.16 -0.2,0.4',
  '0,0 0.3,0.04 0.5,0.24',
];
const FRONT_TOES = ['0,0 -0.4,-0.04 -0.78,-0.1', '0,0 -0.5,0.06 -1,0.08', '0,0 -0.3,0.15 -0.66,0.25'];
const CLIMBING_TOES = ['0,0 -0.02,-0.5 -0.14,-0.95', '0,0 -0.28,-0.38 -0.62,-0.66', '0,0 -0.36,0.2 -0.76,0.46'];
const GROUND_FOOT_TYPES: FootType[] = ['wading', 'running', 'webbed'];
/** Toes from the foot joint, in toe lengths. */
const TOES: Record<FootType, PointList[]> = {
  perching: GRIPPING_TOES,
  talons: GRIPPING_TOES,
  wading: [...FRONT_TOES, '0,0 0.16,0.03 0.34,0.05'],
  running: FRONT_TOES,
  webbed: ['0,0 -0.42,-0.05 -0.82,-0.1', '0,0 -0.5,0.05 -1,0.1', '0,0 -0.3,0.16 -0.66,0.3'],
  climbing: [...CLIMBING_TOES, '0,0 -0.04,0.3 -0.14,0.6'],
  threeToedClimbing: CLIMBING_TOES,
  creeping: [
    '0,0 0.04,-0.4 0,-0.8',
    '0,0 -0.16,-0.5 -0.38,-0.92',
    '0,0 -0.3,-0.26 -0.62,-0.46',
    '0,0 -0.08,0.34 -0.24,0.66',
  ],
};

function drawFoot(foot: Point, type: FootType, toeLength: number, thickness: number, color: string): string {
  const toes = TOES[type].map((toe) => parseSpline(toe).map((point) => add(foot, point, toeLength)));
  const toeTips = toes.map((toe) => getItem(toe, toe.length - 1));
  const claws = toes.map((toe, index) => {
    const tip = getItem(toeTips, index);
    const clawLength = toeLength * (GROUND_FOOT_TYPES.includes(type) ? 0.08 : 0.24);
    const middle = add(tip, getDirection(getItem(toe, toe.length - 3), tip), clawLength * 0.6);
    return outlineStroke(
      [tip, middle, add(add(middle, subtract(middle, tip), 0.4), [0, clawLength * 0.35])],
      [thickness * 0.5, 0],
    );
  });
  return [
    type === 'webbed' ? fillPolygons([[foot, ...toeTips]], darken(color, 0.1)) : '',
    fillPolygons(claws, '#2a2420'),
    ...toes.map(
      (toe) =>
        strokeLines([toe], darken(color, 0.4), thickness * 0.62 + 1.2) +
        strokeLines([toe], color, thickness * 0.62 - 0.4),
    ),
  ].join('');
}

/** Unwebbed toes grip a perch and lie flat on the ground, whichever setting the plan was drawn for. */
function getFootType(planFoot: FootType, setting: SettingKind): FootType {
  if (planFoot === 'wading' && ['twig', 'conifer', 'branch', 'reed'].includes(setting)) return 'perching';
  if (planFoot === 'perching' && ['grass', 'shore', 'rock'].includes(setting)) return 'wading';
  return planFoot;
}

/** Returns the legs and the positions of the feet, on which the setting is built. */
export function drawLegs(canvas: Canvas, figure: Figure): { svg: string; feet: Point[] } {
  const { legs } = figure.plan;
  if (!legs) return { svg: '', feet: [] };
  if (!figure.legs) throw new Error('The plan has legs, so the figure needs legs.color');
  const { legLength = 1, legThickness = 1 } = figure.proportions ?? {};
  const { color: legColor, footColor = legColor, thigh = figure.underparts, feathering = 0.36 } = figure.legs;
  const thickness = legs.thickness * legThickness;
  const drawnLegs = legs.joints.map((joints, index) => {
    const points = parsePoints(joints).map(({ point }) => point);
    const hip = getItem(points, 0);
    const heel = interpolatePoint(hip, getItem(points, 1), legLength);
    const foot = interpolatePoint(hip, getItem(points, 2), legLength);
    const shade = index < legs.joints.length - 1 ? 0.18 : 0;
    const color = darken(legColor, shade);
    const scaleWidths = (widths: number[]) => widths.map((width) => width * thickness);
    const bones = [
      outlineStroke([hip, heel], scaleWidths([1.3, 1.1, 1, 1, 1.35])),
      outlineStroke([heel, foot], scaleWidths([1.35, 1, 0.92, 0.9, 0.92, 1.2])),
      outlineEllipse(heel, thickness * 0.74),
    ];
    canvas.silhouette.push(...bones);
    const direction = getDirection(heel, foot);
    const scutes = sampleRange(9, (t) =>
      [-0.42, 0.2].map((side) =>
        add(interpolatePoint(heel, foot, 0.15 + t * 0.78), getNormal(direction), -side * thickness),
      ),
    );
    const thighLine = resamplePoints([hip, heel, foot], 41).slice(0, Math.max(2, Math.round(feathering * 41)));
    const thighWidth = legs.thighWidth ?? thickness * 4;
    const thighOutline = outlineStroke(thighLine, [
      thighWidth,
      thighWidth * 0.85,
      (thighWidth + thickness * 1.4) * 0.42,
      thickness * 1.4,
    ]);
    const svg = [
      ...bones.map((bone) => fillPolygons([bone], color)),
      strokeLines(
        [[heel, foot].map((point) => add(point, getNormal(direction), thickness * 0.18))],
        lighten(color, 0.3),
        thickness * 0.22,
        0.6,
      ),
      strokeLines(scutes, darken(color, 0.5), 0.8, 0.4),
      drawFoot(
        foot,
        getFootType(legs.foot, figure.setting ?? figure.plan.setting),
        legs.toeLength,
        thickness,
        darken(footColor, shade),
      ),
      paintOutline(canvas, thighOutline, () => direction, { color: darken(thigh, 0.13 + shade * 0.6) }),
    ].join('');
    return { svg, foot };
  });
  return { svg: drawnLegs.map(({ svg }) => svg).join(''), feet: drawnLegs.map(({ foot }) => foot) };
}

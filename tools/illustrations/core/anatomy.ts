import {
  add,
  clamp,
  getDirection,
  getDistance,
  getItem,
  getNormal,
  interpolatePoint,
  parsePoints,
  resamplePoints,
  rotatePoint,
  samplePolyline,
  sampleRange,
  sampleSpline,
  SPLINE_STEP_COUNT,
  subtract,
  type ControlPoint,
} from './geometry';
import { HEAD_PROFILES } from './headProfiles';
import type { Figure, Point } from './types';

/** Maps normalized coordinates to plan units. */
export type Frame = (point: Point) => Point;
/** Returns the unit direction in which feathers lie at a point in plan units. */
export type Flow = (point: Point) => Point;

const DORSAL_LANDMARKS = ['nape', 'hindneck', 'mantle', 'back', 'rump', 'uppertail'];
const VENTRAL_LANDMARKS = ['throat', 'foreneck', 'breast', 'belly', 'vent', 'undertail'];
export const BODY_LENGTH = DORSAL_LANDMARKS.length;
const SECTION_STEP_COUNT = 24;
const MAX_OVERSHOOT = 22;

function findLandmark(controls: ControlPoint[], name: string): number {
  const index = controls.findIndex(({ landmark }) => landmark === name);
  if (index < 0) throw new Error(`The outline lacks the landmark "${name}"`);
  return index;
}

/** Samples a spline so that every section between `landmarks` has the same number of points. */
export function sampleSections(controls: ControlPoint[], landmarks: string[]): Point[] {
  const points = sampleSpline(controls);
  const indexes = [0, ...landmarks.map((name) => findLandmark(controls, name)), controls.length - 1];
  const sections = indexes.slice(1).flatMap((end, section) => {
    const start = getItem(indexes, section);
    if (start === end) return [];
    return resamplePoints(
      points.slice(start * SPLINE_STEP_COUNT, end * SPLINE_STEP_COUNT + 1),
      SECTION_STEP_COUNT + 1,
    ).slice(1);
  });
  return [getItem(points, 0), ...sections];
}

/** Creates a frame whose x runs from `origin` (0) to `end` (1) and whose y unit is `width`. */
export function createAxisFrame(origin: Point, end: Point, width: number): Frame {
  const normal = getNormal(getDirection(origin, end));
  return ([x, y]) => add(interpolatePoint(origin, end, x), normal, y * width);
}

function createBodyFrame(dorsal: Point[], ventral: Point[]): Frame {
  const getOvershoot = (excess: number) => clamp(excess * 10, -1, 1) * MAX_OVERSHOOT;
  const getMidpoint = (t: number) => interpolatePoint(samplePolyline(dorsal, t), samplePolyline(ventral, t), 0.5);
  return ([u, v]) => {
    const t = clamp(u / BODY_LENGTH);
    const [top, bottom] = [samplePolyline(dorsal, t), samplePolyline(ventral, t)];
    const axis = getDirection(getMidpoint(t - 0.02), getMidpoint(t + 0.02));
    // Cross sections bow towards the tail, so that bands wrap around the body.
    const bow = Math.sin(Math.PI * clamp(v)) * getDistance(top, bottom) * 0.07;
    const point = add(interpolatePoint(top, bottom, clamp(v)), axis, bow + 2.5 * getOvershoot(u - t * BODY_LENGTH));
    return add(point, getDirection(top, bottom), getOvershoot(v - clamp(v)));
  };
}

function createBodyFlow(body: Frame): Flow {
  const samples = sampleRange(31, (t) =>
    sampleRange(6, (v) => {
      const u = 0.15 + t * (BODY_LENGTH - 0.3);
      return { point: body([u, v]), direction: getDirection(body([u - 0.15, v]), body([u + 0.15, v])) };
    }),
  ).flat();
  return ([x, y]) => {
    let [sumX, sumY] = [0, 0];
    for (const { point, direction } of samples) {
      const weight = 1 / ((point[0] - x) ** 2 + (point[1] - y) ** 2 + 200) ** 2;
      sumX += direction[0] * weight;
      sumY += direction[1] * weight;
    }
    return getDirection([0, 0], [sumX, sumY]);
  };
}

/** Applies the figure's proportions to its plan and derives the outline with the head and body frames. */
export function buildAnatomy({ plan, bill, proportions = {} }: Figure) {
  const { head: headScale = 1, neck = 1, plumpness = 1, tailLift = 0 } = proportions;
  const { center, tilt = 0, stretch = 1 } = plan.head;
  const profile = HEAD_PROFILES[plan.head.profile];
  const isFrontFacing = plan.head.profile === 'front';
  const headRadius = plan.head.radius * headScale;
  const [dorsalControls, ventralControls] = [parsePoints(plan.dorsal), parsePoints(plan.ventral)];
  const getLandmark = (controls: ControlPoint[], name: string) => getItem(controls, findLandmark(controls, name)).point;
  const neckBase = interpolatePoint(
    getLandmark(dorsalControls, 'hindneck'),
    getLandmark(ventralControls, 'foreneck'),
    0.5,
  );
  const headCenter = interpolatePoint(neckBase, center, neck);
  const head: Frame = ([x, y]) => add(headCenter, rotatePoint([x * stretch, y], tilt), headRadius);
  const bellyOffset = subtract(getLandmark(ventralControls, 'belly'), getLandmark(dorsalControls, 'back'));

  const buildSide = (headPart: string, controls: ControlPoint[], landmarks: string[], sign: number) => {
    const [neckStart, neckEnd] = [
      findLandmark(controls, getItem(landmarks, 0)),
      findLandmark(controls, getItem(landmarks, 1)),
    ];
    const bodyControls = controls.map((control, index) => {
      const headWeight = clamp((neckEnd - index) / (neckEnd - neckStart));
      const moved = add(control.point, subtract(headCenter, center), headWeight);
      const scaled = add(moved, subtract(control.point, center), (headScale - 1) * headWeight ** 3);
      const bellyWeight = sign > 0 ? Math.sin(Math.PI * clamp((index - neckEnd) / (controls.length - 1 - neckEnd))) : 0;
      const point = add(scaled, bellyOffset, (plumpness - 1) * bellyWeight);
      const liftedPoint = add(plan.tail.base, rotatePoint(subtract(point, plan.tail.base), -tailLift));
      return { ...control, point: index === controls.length - 1 ? liftedPoint : point };
    });
    const billCorner: ControlPoint = { point: add(profile.billBase, [0, (sign * bill.depth) / 2]), isCorner: false };
    const headControls = [...(isFrontFacing ? [] : [billCorner]), ...parsePoints(headPart)];
    return sampleSections(
      [...headControls.map((control) => ({ ...control, point: head(control.point) })), ...bodyControls],
      landmarks,
    );
  };
  const dorsal = buildSide(profile.crown, dorsalControls, DORSAL_LANDMARKS, -1);
  const ventral = buildSide(profile.chin, ventralControls, VENTRAL_LANDMARKS, 1);
  const body = createBodyFrame(dorsal, ventral);
  const rearEdge = sampleRange(15, (v, index) =>
    body([BODY_LENGTH + (index % 2 ? 0.045 : 0.025) * Math.sin(Math.PI * v), v]),
  );
  return {
    head,
    body,
    headRadius,
    isFrontFacing,
    billBase: profile.billBase as Point,
    eye: plan.head.eye ?? (profile.eye as Point),
    eyeRadius: (plan.head.eyeRadius ?? profile.eyeRadius) * headRadius,
    outline: [...dorsal, ...rearEdge, ...ventral.toReversed()],
    flow: createBodyFlow(body),
  };
}
export type Anatomy = ReturnType<typeof buildAnatomy>;

import type { Point, PointList } from './types';

export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };
export type ControlPoint = { point: Point; isCorner: boolean; landmark?: string };

export const add = (a: Point, b: Point, factor = 1): Point => [a[0] + b[0] * factor, a[1] + b[1] * factor];
export const subtract = (a: Point, b: Point): Point => add(a, b, -1);
export const getDistance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);
export const interpolate = (a: number, b: number, t: number) => a + (b - a) * t;
export const interpolatePoint = (a: Point, b: Point, t: number): Point => add(a, subtract(b, a), t);
export const clamp = (value: number, min = 0, max = 1) => Math.min(max, Math.max(min, value));
/** Rotates a quarter turn clockwise on screen: right becomes down. */
export const getNormal = ([x, y]: Point): Point => [-y, x];

export function getDirection(from: Point, to: Point): Point {
  const length = getDistance(from, to);
  return length === 0 ? [1, 0] : [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

export function rotatePoint([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians)];
}

/** Returns the item at `index`, clamped to the array. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(index, 0, items.length - 1)];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length}`);
  return item;
}

/** Calls `getValue` for `count` evenly spaced values of t from 0 to 1. */
export function sampleRange<Value>(count: number, getValue: (t: number, index: number) => Value): Value[] {
  return Array.from({ length: count }, (_, index) => getValue(count === 1 ? 0.5 : index / (count - 1), index));
}

export function sampleValues(values: readonly number[], t: number): number {
  const position = clamp(t) * (values.length - 1);
  const index = Math.floor(position);
  return interpolate(getItem(values, index), getItem(values, index + 1), position - index);
}

export function samplePolyline(points: readonly Point[], t: number): Point {
  const position = clamp(t) * (points.length - 1);
  const index = Math.floor(position);
  return interpolatePoint(getItem(points, index), getItem(points, index + 1), position - index);
}

export function parsePoints(list: PointList): ControlPoint[] {
  return list
    .trim()
    .split(/\s+/)
    .map((token) => {
      const match = /^(?:(\w+):)?(-?\d*\.?\d+(?:e[+-]?\d+)?),(-?\d*\.?\d+(?:e[+-]?\d+)?)(!)?$/i.exec(token);
      if (!match) throw new Error(`Invalid point "${token}" in "${list}"`);
      return { point: [Number(match[2]), Number(match[3])], isCorner: match[4] === '!', landmark: match[1] };
    });
}

export const SPLINE_STEP_COUNT = 10;

/** Samples a Hermite spline. Control point i is at index i * SPLINE_STEP_COUNT of the result. */
export function sampleSpline(controls: ControlPoint[], isClosed = false): Point[] {
  const count = controls.length;
  const getControl = (index: number) => getItem(controls, isClosed ? (index + count) % count : index);
  const getTangent = (index: number, chord: Point): Point => {
    const { point, isCorner } = getControl(index);
    if (isCorner || (!isClosed && (index === 0 || index === count - 1))) return chord;
    const bisector = add(
      getDirection(getControl(index - 1).point, point),
      getDirection(point, getControl(index + 1).point),
    );
    return add([0, 0], getDirection([0, 0], bisector), Math.hypot(...chord));
  };
  const points: Point[] = [];
  for (let index = 0; index < (isClosed ? count : count - 1); index++) {
    const start = getControl(index).point;
    const chord = subtract(getControl(index + 1).point, start);
    const [startTangent, endTangent] = [getTangent(index, chord), getTangent(index + 1, chord)];
    for (let step = 0; step < SPLINE_STEP_COUNT; step++) {
      const t = step / SPLINE_STEP_COUNT;
      const onChord = add(start, chord, t * t * (3 - 2 * t));
      points.push(add(add(onChord, startTangent, t * (1 - t) ** 2), endTangent, t * t * (t - 1)));
    }
  }
  return [...points, getControl(isClosed ? 0 : count - 1).point];
}

export const parseSpline = (list: PointList, isClosed = false) => sampleSpline(parsePoints(list), isClosed);
export const smoothPoints = (points: Point[], isClosed = false) =>
  sampleSpline(
    points.map((point) => ({ point, isCorner: false })),
    isClosed,
  );

/** Returns `count` points at equal arc-length intervals. */
export function resamplePoints(points: Point[], count: number): Point[] {
  const lengths = points.map((point, index) => getDistance(point, getItem(points, index - 1)));
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  let index = 1;
  let consumedLength = 0;
  return sampleRange(count, (t) => {
    while (index < points.length - 1 && consumedLength + getItem(lengths, index) < t * totalLength) {
      consumedLength += getItem(lengths, index++);
    }
    const fraction = (t * totalLength - consumedLength) / (getItem(lengths, index) || 1);
    return interpolatePoint(getItem(points, index - 1), getItem(points, index), fraction);
  });
}

export const getLength = (points: Point[]) =>
  points.reduce((sum, point, index) => sum + getDistance(point, getItem(points, index - 1)), 0);

/** Returns the outline of a stroke whose width follows `widths` from start to end. */
export function outlineStroke(line: Point[], widths: readonly number[]): Point[] {
  const points = resamplePoints(line, Math.max(line.length, widths.length * 2));
  const getSide = (sign: number) =>
    points.map((point, index) => {
      const normal = getNormal(getDirection(getItem(points, index - 1), getItem(points, index + 1)));
      return add(point, normal, (sign * sampleValues(widths, index / (points.length - 1))) / 2);
    });
  return [...getSide(1), ...getSide(-1).reverse()];
}

export const getSpindleWidths = (width: number) => sampleRange(11, (t) => width * Math.sin(Math.PI * t) ** 0.7);

export const outlineEllipse = (center: Point, radiusX: number, radiusY = radiusX, degrees = 0, count = 33): Point[] =>
  sampleRange(count, (t) =>
    add(center, rotatePoint([radiusX * Math.cos(2 * Math.PI * t), radiusY * Math.sin(2 * Math.PI * t)], degrees)),
  );

export function getBounds(points: Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function containsPoint(polygon: Point[], [x, y]: Point): boolean {
  let isInside = false;
  let previous = getItem(polygon, polygon.length - 1);
  for (const current of polygon) {
    const crossesRow = current[1] > y !== previous[1] > y;
    if (crossesRow && x < interpolate(current[0], previous[0], (y - current[1]) / (previous[1] - current[1]))) {
      isInside = !isInside;
    }
    previous = current;
  }
  return isInside;
}

/** Applies `transform` to each point of `list` and rounds the result. Landmarks and corners are kept. */
export function mapPointList(list: PointList, transform: (point: Point) => Point): PointList {
  return parsePoints(list)
    .map(({ point, landmark, isCorner }) => {
      const coordinates = transform(point).map(Math.round).join(',');
      return `${landmark ? `${landmark}:` : ''}${coordinates}${isCorner ? '!' : ''}`;
    })
    .join(' ');
}

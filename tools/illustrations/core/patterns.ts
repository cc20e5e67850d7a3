import type { Flow } from './anatomy';
import {
  add,
  containsPoint,
  getBounds,
  getNormal,
  outlineEllipse,
  outlineStroke,
  rotatePoint,
  sampleRange,
} from './geometry';
import type { Random } from './random';
import { fillPolygons, type Canvas } from './svg';
import type { Pattern, PatternKind, Point } from './types';

interface PatternElement {
  spacing: number;
  /** Returns one element around the origin, with x along the feather flow. */
  getOutline: (weight: number, random: Random) => Point[];
}

const outlineArc = (span: number, bulge: number, width: number) =>
  outlineStroke(
    sampleRange(7, (t) => [bulge * Math.sin(Math.PI * t), (t - 0.5) * span]),
    [0, width * 0.8, width, width * 0.8, 0],
  );

const ELEMENTS: Record<PatternKind, PatternElement> = {
  streaks: {
    spacing: 17,
    getOutline: (weight) => [
      [-15, 0],
      [-3, -1.7 * weight],
      [6, -1.9 * weight],
      [15, 0],
      [6, 1.9 * weight],
      [-3, 1.7 * weight],
    ],
  },
  bars: { spacing: 15, getOutline: (weight) => outlineArc(32, 3, 3.8 * weight) },
  spots: { spacing: 18, getOutline: (weight) => outlineEllipse([0, 0], 4.4 * weight, 3.5 * weight, 0, 10) },
  drops: {
    spacing: 21,
    getOutline: (weight) => [
      [-9, 0],
      [2, -4.4 * weight],
      [5.5, -3.6 * weight],
      [7, 0],
      [5.5, 3.6 * weight],
      [2, 4.4 * weight],
    ],
  },
  scales: { spacing: 18, getOutline: (weight) => outlineArc(19, 8, 2.6 * weight) },
  chevrons: {
    spacing: 21,
    getOutline: (weight) => [
      [-10, -6.5],
      [-2, -6],
      [5, -3.6],
      [10, 0],
      [5, 3.6],
      [-2, 6],
      [-10, 6.5],
      [6 - 5 * weight, 2.6],
      [10 - 5 * weight, 0],
      [6 - 5 * weight, -2.6],
    ],
  },
  vermiculation: {
    spacing: 7,
    getOutline: (weight, random) =>
      outlineStroke(
        sampleRange(5, (t) => [random(-1, 1), (t - 0.5) * 16]),
        [0.4, 1.1 * weight, 0.4],
      ),
  },
  mottling: {
    spacing: 14,
    getOutline: (weight, random) =>
      sampleRange(8, (t) => rotatePoint([random(2, 6.5) * weight, 0], t * 315)).map(([x, y]) => [x * 1.4, y * 0.8]),
  },
};

/** Returns a jittered hexagonal grid of the points inside `polygon`. */
export function scatterPoints(polygon: Point[], spacing: number, random: Random): Point[] {
  const { minX, minY, maxX, maxY } = getBounds(polygon);
  const points: Point[] = [];
  for (let y = minY, rowIndex = 0; y < maxY; y += spacing * 0.87, rowIndex++) {
    for (let x = minX + (rowIndex % 2) * spacing * 0.5; x < maxX; x += spacing) {
      const point = add([x, y], [random(-1, 1), random(-1, 1)], spacing * 0.28);
      if (containsPoint(polygon, point)) points.push(point);
    }
  }
  return points;
}

export function drawPattern({ random }: Canvas, polygon: Point[], flow: Flow, pattern: Pattern): string {
  const { size = 1, density = 1, weight = 1, opacity = 0.9 } = pattern;
  const { spacing, getOutline } = ELEMENTS[pattern.kind];
  const elements = scatterPoints(polygon, (spacing * size) / Math.sqrt(density), random).map((center) => {
    const direction = rotatePoint(flow(center), random(-7, 7));
    const scale = size * random(0.72, 1.2);
    return getOutline(weight, random).map(([x, y]) =>
      add(add(center, direction, x * scale), getNormal(direction), y * scale),
    );
  });
  return fillPolygons(elements, pattern.color, opacity);
}

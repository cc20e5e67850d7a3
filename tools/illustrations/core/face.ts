import type { Anatomy, Flow } from './anatomy';
import { drawFeathers } from './feathers';
import {
  add,
  getDirection,
  getSpindleWidths,
  outlineEllipse,
  outlineStroke,
  parseSpline,
  rotatePoint,
  sampleRange,
} from './geometry';
import { paintOutline } from './marks';
import { fillPolygons, strokeLines, type Canvas } from './svg';
import type { Figure, Point } from './types';

export function drawEyes({ eye = {} }: Figure, anatomy: Anatomy): string {
  const { iris = '#2b1a10', ring, ringWidth = 0.28, size = 1, brow = false } = eye;
  const radius = anatomy.eyeRadius * size;
  const positions: Point[] = anatomy.isFrontFacing ? [anatomy.eye, [-anatomy.eye[0], anatomy.eye[1]]] : [anatomy.eye];
  return positions
    .map((position) => {
      const center = anatomy.head(position);
      const fillDisc = (scale: number, color: string, opacity = 1, offset: Point = [0, 0]) =>
        fillPolygons(
          [outlineEllipse(add(center, offset, radius), radius * scale, radius * scale * 0.95)],
          color,
          opacity,
        );
      const browLine = parseSpline('-1.9,-0.3 -0.4,-0.9 1.7,-0.85').map(([x, y]) =>
        add(center, [position[0] > 0 || !anatomy.isFrontFacing ? x : -x, y], radius),
      );
      return [
        ring ? fillDisc(1 + ringWidth, ring) : fillDisc(1.16, '#ffffff', 0.2),
        fillDisc(1, '#120e0c'),
        fillDisc(0.85, iris),
        fillDisc(0.5, '#070606'),
        fillDisc(0.2, '#ffffff', 0.92, [-0.3, -0.36]),
        brow ? fillPolygons([outlineStroke(browLine, getSpindleWidths(radius * 0.55))], '#221a14', 0.85) : '',
      ].join('');
    })
    .join('');
}

export function drawFacialDisc(canvas: Canvas, { facialDisc }: Figure, { head, eye, headRadius }: Anatomy): string {
  if (!facialDisc) return '';
  const { color, rim, brows, rings, size = 1 } = facialDisc;
  return [-1, 1]
    .map((sign) => {
      const mapPoint = ([x, y]: Point) => head([x * sign * size, y * size]);
      const eyeCenter = head([-eye[0] * sign, eye[1]]);
      const flow: Flow = (point) => getDirection(eyeCenter, point);
      const border = parseSpline('0,-0.26 0.16,-0.52 0.48,-0.54 0.76,-0.2 0.74,0.26 0.42,0.58 0,0.62').map(mapPoint);
      const ringLines = [0.26, 0.34, 0.42].map((radius) => outlineEllipse(eyeCenter, radius * headRadius * size));
      const brow = outlineStroke(
        parseSpline('0.4,-0.42 0.14,-0.28 0.06,0.04 0.24,0.4').map(mapPoint),
        getSpindleWidths(headRadius * 0.13),
      );
      const radialStreaks = {
        kind: 'streaks',
        color: rim,
        size: 0.5,
        weight: 0.6,
        opacity: 0.22,
        density: 1.5,
      } as const;
      return [
        paintOutline(canvas, border, flow, { color, edge: 'sharp', pattern: radialStreaks }),
        rings ? canvas.clip(strokeLines(ringLines, rings, 2, 0.5), [border]) : '',
        paintOutline(canvas, outlineEllipse(eyeCenter, headRadius * 0.21), flow, {
          color: rim,
          edge: 'soft',
          opacity: 0.45,
        }),
        paintOutline(canvas, outlineStroke(border, [3, 7, 9, 9, 5]), flow, { color: rim }),
        paintOutline(canvas, brow, flow, { color: brows }),
      ].join('');
    })
    .join('');
}

export function drawCrest(canvas: Canvas, { crest }: Figure, { head, headRadius }: Anatomy): string {
  if (!crest) return '';
  const { color, tip, length, angle, spread = 14, count = 7, position = [0.1, -0.6] } = crest;
  const feathers = sampleRange(count, (t, rank) => {
    const base = add(position, [0.5 - t, 0.2 - 0.2 * t], 0.6);
    const offset = rotatePoint([length * (0.75 + 0.25 * Math.sin(2 * t)), 0], -angle - (t - 0.5) * spread);
    return { base: head(base), tip: head(add(position, offset)), width: headRadius * 0.3, taper: 4, bow: 0.04, rank };
  });
  return drawFeathers(canvas, feathers, { color, tip });
}

import { interpolate, sampleRange } from '../../core/geometry';
import type { Color, FrameName, Mark, Paint, PointList, Shape } from '../../core/types';
import { resolvePaint } from './paints';

/** Returns mark constructors bound to `frame` and `layer`. */
function createMarkFactory(frame: FrameName, layer?: Mark['layer']) {
  const createMark = (shape: Shape, paint: Paint): Mark => ({ frame, layer, ...shape, ...resolvePaint(paint) });
  return {
    fillPolygon: (polygon: PointList, paint: Paint) => createMark({ polygon }, paint),
    fillEllipse: (ellipse: Shape['ellipse'], paint: Paint) => createMark({ ellipse }, paint),
    fillBox: (box: Shape['box'], paint: Paint) => createMark({ box }, paint),
    drawStroke: (stroke: PointList, width: Shape['width'], paint: Paint) => createMark({ stroke, width }, paint),
  };
}

export const bill = createMarkFactory('bill');
export const billFront = createMarkFactory('bill', 'front');
export const body = createMarkFactory('body');
export const head = createMarkFactory('head');
export const headBehind = createMarkFactory('head', 'behind');
export const headFront = createMarkFactory('head', 'front');
export const plan = createMarkFactory('plan');
export const planBehind = createMarkFactory('plan', 'behind');
export const planFront = createMarkFactory('plan', 'front');
export const tail = createMarkFactory('tail');

/** Returns `count` bars across the underparts. `slant` shifts their upper ends towards the tail, in body-frame x. */
export const createUnderpartBars = (
  color: Color,
  [startX, endX]: [number, number],
  count: number,
  width: number,
  slant: number,
): Mark[] =>
  sampleRange(count, (t, index) => {
    const x = interpolate(startX, endX, t);
    const stroke = sampleRange(
      7,
      (v, step) => `${x + slant * (1 - v) + 0.012 * Math.sin(index * 2.1 + step * 2.6)},${0.46 + 0.66 * v}`,
    );
    return body.drawStroke(stroke.join(' '), [width * 0.7, width, width * 0.7], color);
  });

import type { FrameName, Mark, Paint, PointList, Shape } from '../../core/types';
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

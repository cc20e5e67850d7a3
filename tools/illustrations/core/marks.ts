import type { Flow, Frame } from './anatomy';
import {
  add,
  getLength,
  getSpindleWidths,
  outlineEllipse,
  outlineStroke,
  parseSpline,
  resamplePoints,
} from './geometry';
import { drawPattern } from './patterns';
import { fillPolygons, type Canvas } from './svg';
import type { Mark, PaintStyle, Point, Shape } from './types';

/** A frame with the feather flow and stroke-width unit that apply in it. */
export interface Surface {
  frame: Frame;
  flow: Flow;
  widthUnit: number;
}

const EDGES = {
  sharp: { raggedness: 0, blur: 0 },
  feathered: { raggedness: 4, blur: 0 },
  soft: { raggedness: 9, blur: 5 },
  diffuse: { raggedness: 0, blur: 13 },
};

function outlineShape({ polygon, stroke, width = 1, ellipse, box }: Shape, { frame, widthUnit }: Surface): Point[] {
  if (polygon) return resamplePoints(parseSpline(polygon, true), 240).map(frame);
  if (stroke) {
    const widths = Array.isArray(width) ? width : getSpindleWidths(width);
    return outlineStroke(
      parseSpline(stroke).map(frame),
      widths.map((value) => value * widthUnit),
    );
  }
  if (ellipse) return outlineEllipse([ellipse[0], ellipse[1]], ellipse[2], ellipse[3], ellipse[4]).map(frame);
  if (!box) throw new Error('A mark needs one of polygon, stroke, ellipse and box');
  const [minX, minY, maxX, maxY] = box;
  return resamplePoints(
    [
      [minX, minY],
      [maxX, minY],
      [maxX, maxY],
      [minX, maxY],
      [minX, minY],
    ],
    300,
  ).map(frame);
}

/** Displaces alternate outline points along the flow, which serrates the edges that cross the feathers. */
export function serrateOutline({ random }: Canvas, outline: Point[], flow: Flow, raggedness: number): Point[] {
  const pointCount = Math.max(12, Math.round(getLength(outline) / 1.9));
  return resamplePoints(outline, pointCount).map((point, index) =>
    add(point, flow(point), 1.5 * raggedness * random() ** 2.5 * (index % 2 ? 1 : -1)),
  );
}

export function paintOutline(canvas: Canvas, outline: Point[], flow: Flow, style: PaintStyle): string {
  const { color, edge = 'feathered', opacity = 1, pattern = [] } = style;
  const patterns = [pattern]
    .flat()
    .map((item) => drawPattern(canvas, outline, flow, item))
    .join('');
  if (!color) return patterns;
  const sizeFactor = Math.min(1, 0.25 + getLength(outline) / 500);
  const { raggedness, blur } = EDGES[edge];
  const polygon = raggedness > 0 ? serrateOutline(canvas, outline, flow, raggedness * sizeFactor) : outline;
  const fill = fillPolygons([polygon], color, opacity);
  return (blur > 0 ? canvas.blur(fill, blur * sizeFactor, polygon) : fill) + patterns;
}

export function drawMark(canvas: Canvas, mark: Mark, surface: Surface): string {
  const mirrored: Surface = { ...surface, frame: ([x, y]) => surface.frame([-x, y]) };
  const defaultEdge = mark.layer || mark.frame === 'bill' ? 'sharp' : 'feathered';
  return (mark.mirror ? [surface, mirrored] : [surface])
    .map((target) => {
      const outline = outlineShape(mark, target);
      if (mark.layer) canvas.silhouette.push(outline);
      return paintOutline(canvas, outline, surface.flow, { edge: defaultEdge, ...mark });
    })
    .join('');
}

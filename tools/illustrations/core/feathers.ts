import type { Frame } from './anatomy';
import {
  add,
  clamp,
  getDirection,
  getDistance,
  getNormal,
  interpolate,
  interpolatePoint,
  outlineEllipse,
  sampleRange,
} from './geometry';
import { darken, fillPolygons, isDark, lighten, SHADOW_COLOR, strokeLines, type Canvas } from './svg';
import type { Feathers, FeatherStyle, Point } from './types';

/** One feather in plan units. */
export interface Feather {
  base: Point;
  tip: Point;
  width: number;
  /** Sideways deflection of the middle of the shaft, as a fraction of the length. */
  bow?: number;
  /** Length of the narrowing tip, in feather widths. */
  taper?: number;
  /** Position in the group, 0 for the outermost feather. */
  rank: number;
}

export const resolveFeathers = (style: Feathers): FeatherStyle =>
  typeof style === 'string' ? { color: style } : style;

/** In the returned frame x runs from base (0) to tip (1) and y from edge (-1) to edge (1). */
function createFeatherFrame({ base, tip, width, bow = 0, taper = 0.8 }: Feather): Frame {
  const length = getDistance(base, tip);
  const normal = getNormal(getDirection(base, tip));
  const taperFraction = Math.min(0.75, (taper * width) / length);
  return ([x, y]) => {
    const t = clamp(x);
    const tipProfile = (1 - clamp((t - 1 + taperFraction) / taperFraction) ** 2) ** (taper > 1 ? 0.7 : 0.5);
    const halfWidth = (width / 2) * tipProfile * Math.min(1, 0.5 + t * 2);
    return add(interpolatePoint(base, tip, t), normal, y * halfWidth + bow * length * 4 * t * (1 - t));
  };
}

function outlineBand(frame: Frame, start: number, end: number, count = 14): Point[] {
  const getSide = (y: number) => sampleRange(count, (t) => frame([interpolate(start, end, 1 - (1 - t) ** 2), y]));
  const getMiddle = (x: number) => frame([x + 0.015, 0]);
  return [...getSide(-1), getMiddle(end), ...getSide(1).reverse(), getMiddle(start)];
}

function drawFeather(
  { random, silhouette }: Canvas,
  feather: Feather,
  style: FeatherStyle,
  isSilhouette: boolean,
): string {
  const frame = createFeatherFrame(feather);
  const { color, barCount = 6, barWidth = 0.4, centerWidth = 0.6 } = style;
  const outline = outlineBand(frame, 0, 1, 20);
  const rim = outlineBand(frame, 0.15, 1, 20).slice(0, -1);
  if (isSilhouette) silhouette.push(outline);
  const parts = [
    fillPolygons([outlineBand(frame, 0.3, 1).map((point) => add(point, [1, 2.2]))], SHADOW_COLOR, 0.1),
    fillPolygons([outline], random() < 0.5 ? darken(color, random(0, 0.05)) : lighten(color, random(0, 0.04))),
  ];
  const barStarts = sampleRange(barCount, (_, index) => 0.12 + (0.86 * (index + random(0.1, 0.35))) / barCount);
  const barLength = (0.86 * barWidth) / barCount;
  if (style.center) {
    const getSide = (sign: number) =>
      sampleRange(8, (t) => frame([t * 0.92, sign * centerWidth * Math.sqrt(1 - t ** 3)]));
    parts.push(fillPolygons([[...getSide(1), ...getSide(-1).reverse()]], style.center));
  }
  if (style.bars)
    parts.push(
      fillPolygons(
        barStarts.map((x) => outlineBand(frame, x, x + barLength, 3)),
        style.bars,
        0.9,
      ),
    );
  if (style.notches) {
    const notches = barStarts.flatMap((x) =>
      [-1, 1].map((y) => [frame([x, y]), frame([x + barLength / 3, y * 0.3]), frame([x + barLength * 1.3, y])]),
    );
    parts.push(fillPolygons(notches, style.notches));
  }
  if (style.base) parts.push(fillPolygons([outlineBand(frame, 0, style.baseLength ?? 0.4)], style.base));
  for (const [start, end, bandColor] of style.bands ?? [])
    parts.push(fillPolygons([outlineBand(frame, start, end)], bandColor));
  if (style.edge) parts.push(strokeLines([rim], style.edge, style.edgeWidth ?? 1.7));
  if (style.tip) parts.push(fillPolygons([outlineBand(frame, 1 - (style.tipLength ?? 0.18), 1)], style.tip));
  if (style.mirror) parts.push(fillPolygons([outlineEllipse([0.86, 0], 0.04, 0.7).map(frame)], style.mirror));
  if (!style.edge) parts.push(strokeLines([rim], isDark(color) ? lighten(color, 0.3) : darken(color, 0.5), 0.9, 0.3));
  return parts.join('');
}

/** Draws `feathers` in array order, so that later feathers overlap earlier ones. */
export function drawFeathers(canvas: Canvas, feathers: Feather[], groupStyle: Feathers, isSilhouette = true): string {
  const style = resolveFeathers(groupStyle);
  return feathers
    .map((feather) => {
      const outerStyle = feather.rank < (style.outerCount ?? 1) ? style.outer : undefined;
      return drawFeather(canvas, feather, resolveFeathers(outerStyle ?? style), isSilhouette);
    })
    .join('');
}

import type { Frame } from './anatomy';
import { drawFeathers, type Feather } from './feathers';
import {
  add,
  getDirection,
  getNormal,
  interpolate,
  interpolatePoint,
  rotatePoint,
  sampleRange,
  subtract,
} from './geometry';
import { drawMark, type Surface } from './marks';
import type { Canvas } from './svg';
import type { Figure, TailShape } from './types';

/** Relative feather length by position, from the central (0) to the outermost (1) feather. */
const FEATHER_LENGTHS: Record<TailShape, (position: number) => number> = {
  square: (position) => 1 - 0.02 * position,
  rounded: (position) => 1 - 0.14 * position ** 2,
  notched: (position) => 0.9 + 0.1 * position,
  forked: (position) => 0.55 + 0.45 * position ** 1.4,
  graduated: (position) => 1 - 0.5 * position,
  pointed: (position) => 1 - 0.36 * position ** 0.8,
  streamers: (position) => 0.33 + 0.17 * position ** 2 + 0.5 * position ** 12,
};

export function drawTail(canvas: Canvas, figure: Figure) {
  const { base, tip, width, tipWidth = width, shape, spread = false } = figure.plan.tail;
  const { tailLength = 1, tailWidth = 1, tailLift = 0, tailShape = shape } = figure.proportions ?? {};
  const end = add(base, rotatePoint(subtract(tip, base), -tailLift), tailLength);
  const direction = getDirection(base, end);
  const frame: Frame = ([x, y]) =>
    add(interpolatePoint(base, end, x), getNormal(direction), y * interpolate(width, tipWidth * tailWidth, x));
  const surface: Surface = { frame, flow: () => direction, widthUnit: 1 };
  const isTapered = ['forked', 'pointed', 'streamers'].includes(tailShape);
  const showsBothHalves = spread || tailShape === 'notched' || tailShape === 'forked';
  const feathers = sampleRange(6, (t, rank) => {
    const position = 1 - t;
    const offsets = showsBothHalves
      ? [-1, 1].map((sign) => sign * (0.04 + 0.32 * position))
      : [interpolate(-0.26, 0.32, position)];
    const isStreamer = tailShape === 'streamers' && rank === 0;
    return offsets.map((y): Feather => ({
      base: frame([0, y]),
      tip: frame([FEATHER_LENGTHS[tailShape](position), y]),
      width: interpolate(width, tipWidth * tailWidth, 0.6) * (isStreamer ? 0.15 : showsBothHalves ? 0.27 : 0.42),
      taper: isStreamer ? 14 : isTapered ? 2.6 : 0.6,
      // A closed tail shows its outer feathers on the lower side only.
      rank: !spread && y < 0 ? Math.max(rank, 3) : rank,
    }));
  }).flat();
  const firstFeatherIndex = canvas.silhouette.length;
  const svg = drawFeathers(canvas, feathers, figure.tail);
  const marks = (figure.marks ?? []).filter((mark) => mark.frame === 'tail' && !mark.layer);
  const markSvg = marks.map((mark) => drawMark(canvas, mark, surface)).join('');
  return { svg: svg + canvas.clip(markSvg, canvas.silhouette.slice(firstFeatherIndex)), surface };
}

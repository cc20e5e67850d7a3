import { BODY_LENGTH, type Frame } from './anatomy';
import { interpolate, sampleRange } from './geometry';
import type { Surface } from './marks';
import { strokeLines } from './svg';
import type { Color, FrameName, Point } from './types';

function drawFrameGrid(frame: Frame, xs: number[], ys: number[], color: Color, opacity: number): string {
  const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const lines = [
    ...xs.map((x) => sampleRange(20, (t) => frame([x, interpolate(minY, maxY, t)]))),
    ...ys.map((y) => sampleRange(80, (t) => frame([interpolate(minX, maxX, t), y]))),
  ];
  const drawLabel = (value: number, [x, y]: Point) =>
    `<text x="${x}" y="${y}" font-size="16" font-family="sans-serif" fill="${color}">${value}</text>`;
  const labels = [...xs.map((x) => drawLabel(x, frame([x, minY]))), ...ys.map((y) => drawLabel(y, frame([minX, y])))];
  return strokeLines(lines, color, 1, opacity) + labels.join('');
}

/** Draws the coordinate grids of the frames, for authoring. The body grid's cross lines join the landmarks. */
export function drawGrids(surfaces: Record<FrameName, Surface>): string {
  const listSteps = (count: number, step: number) => sampleRange(count, (_, index) => index * step);
  return [
    drawFrameGrid(surfaces.plan.frame, listSteps(11, 100).slice(1), listSteps(9, 100).slice(1), '#555555', 0.3),
    drawFrameGrid(surfaces.body.frame, listSteps(BODY_LENGTH + 1, 1), listSteps(5, 0.25), '#e0007a', 0.8),
    drawFrameGrid(surfaces.head.frame, [-1, -0.5, 0, 0.5, 1], [-1, -0.5, 0, 0.5, 1], '#0090ff', 0.8),
    drawFrameGrid(surfaces.wing.frame, listSteps(5, 0.25), [-0.5, 0, 0.5], '#00a040', 0.8),
    drawFrameGrid(surfaces.tail.frame, [0, 0.5, 1], [-0.5, 0, 0.5], '#ff7000', 0.8),
  ].join('');
}

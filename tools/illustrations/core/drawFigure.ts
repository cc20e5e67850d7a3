import { buildAnatomy } from './anatomy';
import { drawBill } from './bill';
import { drawBody } from './body';
import { drawCrest, drawEyes } from './face';
import { drawFoldedWing } from './foldedWing';
import { getBounds, sampleRange, type Bounds } from './geometry';
import { drawGrids } from './grid';
import { drawLegs } from './legs';
import { drawMark, type Surface } from './marks';
import { drawSetting } from './settings';
import { drawSpreadWing } from './spreadWing';
import { createCanvas, formatPolygons } from './svg';
import { drawTail } from './tail';
import type { Figure, FrameName, Point } from './types';

export const FIGURE_SIZE = { width: 900, height: 675 };
const MARGIN = 26;
/** Lies between the card colours of the two themes, so that it separates both white and black plumage. */
const CONTOUR = { color: '#97a1a6', width: 3.2 };
const BOLD_CONTOUR = { color: '#c5cdd1', width: 7 };

export const getFigureKey = ({ speciesId, plumage }: Figure) => `${speciesId}-${plumage}`;

function fitToCanvas({ minX, minY, maxX, maxY }: Bounds) {
  const { width, height } = FIGURE_SIZE;
  const scale = Math.min((width - 2 * MARGIN) / (maxX - minX), (height - 2 * MARGIN) / (maxY - minY));
  return {
    scale,
    transform: `translate(${(width - scale * (minX + maxX)) / 2} ${(height - scale * (minY + maxY)) / 2}) scale(${scale})`,
  };
}

/** Returns the SVG document of `figure`. The result depends only on the arguments. */
export function drawFigure(figure: Figure, showsGrids = false): string {
  const { plan } = figure;
  const canvas = createCanvas(getFigureKey(figure));
  const anatomy = buildAnatomy(figure);
  canvas.silhouette.push(anatomy.outline);
  const tail = drawTail(canvas, figure);
  const legs = drawLegs(canvas, figure);
  const bill = drawBill(canvas, figure, anatomy);
  const foldedWing = plan.wing && drawFoldedWing(canvas, figure, plan.wing, anatomy);
  const spreadWings = (plan.spreadWings ?? []).map((wing) => drawSpreadWing(canvas, figure, wing));
  const planSurface: Surface = { frame: (point) => point, flow: anatomy.flow, widthUnit: 1 };
  const surfaces: Record<FrameName, Surface> = {
    plan: planSurface,
    body: { ...planSurface, frame: anatomy.body },
    head: { ...planSurface, frame: anatomy.head, widthUnit: anatomy.headRadius },
    wing: (foldedWing ?? spreadWings.at(-1))?.surface ?? planSurface,
    tail: tail.surface,
    bill: bill.surface,
  };
  const drawAppendages = (layer: 'behind' | 'front') =>
    (figure.marks ?? [])
      .filter((mark) => mark.layer === layer)
      .map((mark) => drawMark(canvas, mark, surfaces[mark.frame]));
  const parts = [
    ...spreadWings.map(({ behind }) => behind),
    ...drawAppendages('behind'),
    drawCrest(canvas, figure, anatomy),
    tail.svg,
    foldedWing?.underlay ?? '',
    legs.svg,
    drawBody(canvas, figure, anatomy, surfaces),
    foldedWing?.svg ?? '',
    ...spreadWings.map(({ front }) => front),
    bill.svg,
    ...drawAppendages('front'),
    drawEyes(figure, anatomy),
  ];

  const setting = drawSetting(canvas, figure.setting ?? plan.setting, legs.feet, plan.waterline);
  const { waterline = Infinity } = plan;
  const visiblePoints = canvas.silhouette.flat().filter(([, y]) => y <= waterline);
  const { scale, transform } = fitToCanvas(getBounds([...visiblePoints, ...setting.extent]));
  const { color, width } = figure.hasBoldContour ? BOLD_CONTOUR : CONTOUR;
  const contour = `<path d="${formatPolygons(canvas.silhouette)}" fill="none" stroke="${color}" stroke-width="${width / scale}" stroke-opacity="0.85"/>`;
  const bird = contour + parts.join('');
  const aboveWater: Point[] = [
    [3000, -2000],
    [-2000, -2000],
    ...sampleRange(500, (t): Point => [t * 5000 - 2000, waterline + 2.5 * Math.sin(t * 260)]),
  ];
  const scene = [
    setting.behind,
    plan.waterline ? canvas.clip(bird, [aboveWater]) : bird,
    setting.front ?? '',
    showsGrids ? drawGrids(surfaces) : '',
  ];
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FIGURE_SIZE.width}" height="${FIGURE_SIZE.height}">` +
    `<defs>${canvas.definitions.join('')}</defs>` +
    `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round">${scene.join('')}</g></svg>`
  );
}

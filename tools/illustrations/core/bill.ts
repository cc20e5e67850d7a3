import type { Anatomy, Frame } from './anatomy';
import { BILL_SHAPES } from './billShapes';
import { add, getDirection, outlineEllipse, parseSpline, rotatePoint } from './geometry';
import { drawMark, type Surface } from './marks';
import { darken, fillPolygons, isDark, lighten, strokeLines, type Canvas } from './svg';
import type { Figure, Mark, Point } from './types';

function listBillMarks({ bill, marks = [] }: Figure): Mark[] {
  const shapes: Omit<Mark, 'frame'>[] = [
    { color: bill.base, box: [-2, -2, bill.baseLength ?? 0.35, 2], edge: 'soft' },
    { color: bill.tip, box: [1 - (bill.tipLength ?? 0.25), -2, 1.2, 2], edge: 'feathered' },
    { color: bill.cere, polygon: '-2,-1! 0.4,-1! 0.36,-0.1 0.2,0.16 0.1,0.34! -2,0.5!' },
    { color: bill.gonysSpot, ellipse: [0.74, 0.34, 0.085, 0.2] },
  ];
  return [
    ...shapes.map((shape): Mark => ({ frame: 'bill', ...shape })),
    ...marks.filter((mark) => mark.frame === 'bill' && !mark.layer),
  ];
}

export function drawBill(canvas: Canvas, figure: Figure, anatomy: Anatomy) {
  const { shape, length, depth, curve = 0, color, lowerColor = color } = figure.bill;
  const outline = typeof shape === 'string' ? BILL_SHAPES[shape] : shape;
  const origin = anatomy.head(anatomy.billBase);
  const angle = (figure.plan.head.tilt ?? 0) - (anatomy.isFrontFacing ? 90 : 0);
  const frame: Frame = ([x, y]) =>
    add(
      origin,
      rotatePoint([-x * length, y * depth + curve * length * Math.max(0, x) ** 2.3], angle),
      anatomy.headRadius,
    );
  const surface: Surface = { frame, flow: () => getDirection(frame([1, 0]), origin), widthUnit: 1 };
  if (anatomy.isFrontFacing) {
    const polygon = parseSpline('0,0 0.35,-0.5 1,0! 0.35,0.5', true).map(frame);
    return { svg: fillPolygons([polygon], color) + strokeLines([polygon], darken(color, 0.6), 1.2, 0.7), surface };
  }

  const depthUnit = depth / length;
  const cuttingEdge = parseSpline(outline.cuttingEdge);
  const gape: Point = [-outline.gape * depthUnit, (cuttingEdge[0]?.[1] ?? 0) + 0.1];
  const upperBase: Point[] = [
    [-0.2 * depthUnit, -0.1],
    [-0.14 * depthUnit, -0.42],
  ];
  const upper = [...parseSpline(outline.culmen), ...cuttingEdge.toReversed(), gape, ...upperBase].map(frame);
  const lowerBase: Point = [-0.14 * depthUnit, 0.46];
  const lowerCuttingEdge = cuttingEdge.filter(([x]) => x < 0.7);
  const lower = [gape, ...lowerCuttingEdge, ...parseSpline(outline.lowerEdge).reverse(), lowerBase].map(frame);
  canvas.silhouette.push(upper, lower);
  const lineColor = isDark(color) ? lighten(color, 0.35) : darken(color, 0.65);
  const shading = canvas.createGradient(frame([0.3, -0.5]), frame([0.3, 0.55]), [
    [0, '#ffffff', 0.26],
    [0.45, '#ffffff', 0],
    [0.5, '#000000', 0],
    [1, '#000000', 0.2],
  ]);
  const nostril = outline.nostril
    ? [outlineEllipse(outline.nostril, Math.min(0.06, 0.2 * depthUnit), 0.05).map(frame)]
    : [];
  const overlay =
    listBillMarks(figure)
      .map((mark) => drawMark(canvas, mark, surface))
      .join('') +
    fillPolygons([upper], shading) +
    fillPolygons([lower], shading);
  const visibleCuttingEdge = outline.isCrossed ? lowerCuttingEdge : cuttingEdge.slice(0, -2);
  const mandibles = [fillPolygons([lower], lowerColor), fillPolygons([upper], color)];
  const svg = [
    ...(outline.isCrossed ? mandibles.toReversed() : mandibles),
    canvas.clip(overlay, [upper, lower]),
    strokeLines([[gape, ...visibleCuttingEdge].map(frame)], lineColor, 1.1, 0.8),
    fillPolygons(nostril, '#15110e', 0.6),
  ].join('');
  return { svg, surface };
}

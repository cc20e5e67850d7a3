import { buildAnatomy } from '../illustrations/core/anatomy';
import { drawBill } from '../illustrations/core/bill';
import { add, getBounds, getDistance, outlineEllipse, parseSpline } from '../illustrations/core/geometry';
import { createCanvas, fillPolygons, formatPolygons, strokeLines } from '../illustrations/core/svg';
import { drawTail } from '../illustrations/core/tail';
import type { Point } from '../illustrations/core/types';
import { ARTWORK_SIZE, createDocument, getBluethroat } from './document';

const OPAQUE = '#ffffff';
const TRANSPARENT = '#000000';
/** In plan units. Thinner lines vanish at 24 px. */
const LINE_WIDTH = 26;

function buildGlyph() {
  const figure = getBluethroat();
  const anatomy = buildAnatomy(figure);
  const canvas = createCanvas('glyph');
  // Drawing a part adds its outline to the silhouette.
  drawBill(canvas, figure, anatomy);
  drawTail(canvas, figure);
  const outlines = [anatomy.outline, ...canvas.silhouette];
  const legs = (figure.plan.legs?.joints ?? []).map((joints) => parseSpline(joints));
  const bibBorder = parseSpline('1.3,0.58 1.95,0.58 2.4,0.78 2.56,1.1').map(anatomy.body);
  const mask = [
    ...outlines.map(
      (outline) => `<path d="${formatPolygons([outline])}" fill="${OPAQUE}" stroke="${OPAQUE}" stroke-width="10"/>`,
    ),
    strokeLines(legs, OPAQUE, LINE_WIDTH),
    strokeLines([bibBorder], TRANSPARENT, LINE_WIDTH),
    fillPolygons([outlineEllipse(anatomy.head(anatomy.eye), 17)], TRANSPARENT),
  ];
  return { mask: mask.join(''), points: [...outlines, ...legs].flat() };
}

/** The whole bird, white on transparent, inside a centred circle or square of `extent` times the image's width. */
export function drawGlyph(shape: 'circle' | 'square', extent: number): string {
  const { mask, points } = buildGlyph();
  const { minX, minY, maxX, maxY } = getBounds(points);
  const center: Point = [(minX + maxX) / 2, (minY + maxY) / 2];
  const size =
    shape === 'circle'
      ? 2 * Math.max(...points.map((point) => getDistance(point, center)))
      : Math.max(maxX - minX, maxY - minY);
  const scale = (extent * ARTWORK_SIZE) / (size + LINE_WIDTH);
  const offset = add([ARTWORK_SIZE / 2, ARTWORK_SIZE / 2], center, -scale);
  return createDocument(
    `<mask id="glyph"><g transform="translate(${offset.join(' ')}) scale(${scale})" stroke-linecap="round" stroke-linejoin="round">${mask}</g></mask>` +
      `<rect width="100%" height="100%" fill="${OPAQUE}" mask="url(#glyph)"/>`,
  );
}

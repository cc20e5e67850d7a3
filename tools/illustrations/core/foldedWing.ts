import { createAxisFrame, type Anatomy, type Frame } from './anatomy';
import { drawFeathers, resolveFeathers, type Feather } from './feathers';
import {
  add,
  clamp,
  containsPoint,
  getDirection,
  interpolatePoint,
  parseSpline,
  samplePolyline,
  sampleRange,
} from './geometry';
import { drawMark, serrateOutline, type Surface } from './marks';
import { fillPolygons, SHADOW_COLOR, type Canvas } from './svg';
import type { Figure, FoldedWing, Point, WingGroup } from './types';
import { drawWingGroups, getGroupStyle } from './wingGroups';

/** The feather layout is defined for tertials that end at this x, and is scaled to the actual projection. */
const LAYOUT_TERTIAL_END = 0.76;

const MAX_COMPRESSION = 0.24;

/** Compresses the upper half of the wing until the tertials lie on the line of the back. */
function createWingFrame(wing: FoldedWing, tip: Point, tertialX: number, bodyOutline: Point[]): Frame {
  const axisFrame = createAxisFrame(wing.shoulder, tip, wing.width);
  const compression =
    sampleRange(13, (t) => t * MAX_COMPRESSION).find((value) =>
      containsPoint(bodyOutline, axisFrame([tertialX, value - 0.46])),
    ) ?? MAX_COMPRESSION;
  return ([x, y]) => axisFrame([x, y + compression * Math.sin(Math.PI * clamp(x)) * (0.5 - y)]);
}

export function drawFoldedWing(canvas: Canvas, figure: Figure, wing: FoldedWing, anatomy: Anatomy) {
  const { wingLength = 1, wingProjection = wing.projection ?? 0.22 } = figure.proportions ?? {};
  const tip = interpolatePoint(wing.shoulder, wing.tip, wingLength);
  const innerScale = (1 - wingProjection) / LAYOUT_TERTIAL_END;
  const frame = createWingFrame(wing, tip, 0.48 * innerScale, anatomy.outline);
  const direction = getDirection(wing.shoulder, tip);
  const surface: Surface = { frame, flow: () => direction, widthUnit: 1 };
  const mapLayout = ([x, y]: Point) => {
    const handFraction = (x - LAYOUT_TERTIAL_END) / (1 - LAYOUT_TERTIAL_END);
    return frame([handFraction > 0 ? 1 - wingProjection * (1 - handFraction) : x * innerScale, y]);
  };
  const layOutRow = (count: number, bases: string, tips: string, width: number, bow = 0.03, taper = 0.8): Feather[] => {
    const [baseLine, tipLine] = [parseSpline(bases), parseSpline(tips)];
    return sampleRange(count, (t, rank) => ({
      base: mapLayout(samplePolyline(baseLine, t)),
      tip: add(mapLayout(samplePolyline(tipLine, t)), direction, canvas.random(-2.5, 2.5)),
      width: width * wing.width,
      bow,
      taper,
      rank,
    }));
  };
  const layout: [WingGroup, Feather[]][] = [
    ['primaries', layOutRow(8, '0.24,0.36 0.3,0.16', '1,0 0.9,-0.04 0.76,-0.03', 0.18, 0.04, 2)],
    ['secondaries', layOutRow(7, '0.34,0.24 0.36,-0.14', '0.67,0.19 0.74,0.05 0.76,-0.08', 0.17, 0.02)],
    ['tertials', layOutRow(3, '0.38,-0.17 0.32,-0.37', '0.78,-0.12 0.7,-0.23 0.6,-0.33', 0.22, -0.01, 1.7)],
    ['primaryCoverts', layOutRow(4, '0.16,0.35 0.18,0.24', '0.44,0.4 0.42,0.27', 0.1, 0.03, 1.6)],
    ['greaterCoverts', layOutRow(9, '0.17,0.17 0.24,-0.1 0.26,-0.38', '0.39,0.24 0.46,-0.04 0.45,-0.36', 0.14)],
    ['alula', layOutRow(3, '0.07,0.26 0.06,0.2', '0.3,0.35 0.21,0.27', 0.11, 0.05, 1.8)],
    ['medianCoverts', layOutRow(8, '0.1,0.12 0.17,-0.14 0.2,-0.4', '0.21,0.19 0.29,-0.08 0.32,-0.38', 0.13)],
    [
      'lesserCoverts',
      [
        ...layOutRow(8, '0.04,0.12 0.1,-0.14 0.14,-0.4', '0.14,0.18 0.21,-0.1 0.24,-0.38', 0.12),
        ...layOutRow(7, '0,0.08 0.04,-0.14 0.09,-0.36', '0.08,0.16 0.14,-0.1 0.18,-0.36', 0.12),
      ],
    ],
  ];
  const mapPolygon = (points: string) => parseSpline(points, true).map(mapLayout);
  const covertBase = mapPolygon('-0.03,0 0.06,-0.36 0.3,-0.46 0.5,-0.3 0.55,0.3 0.26,0.42 0.06,0.3');
  const envelope = mapPolygon('0.06,0.1 0.3,-0.3 0.7,-0.2 0.95,0.06! 0.6,0.42 0.3,0.5 0.1,0.36');
  const marks = (figure.marks ?? []).filter((mark) => mark.frame === 'wing' && !mark.layer);
  const firstFeatherIndex = canvas.silhouette.length;
  const feathers = drawWingGroups(canvas, layout, figure.wing);
  // Where the mask uncovers wing outside the body outline, the underlay closes the gap.
  const underlay = canvas.silhouette
    .slice(firstFeatherIndex)
    .map((polygon) => fillPolygons([polygon], resolveFeathers(getGroupStyle(figure.wing, 'tertials')).color))
    .join('');
  const content =
    canvas.clip(canvas.blur(fillPolygons([envelope], SHADOW_COLOR, 0.3), 6, envelope), [anatomy.outline]) +
    fillPolygons([covertBase], resolveFeathers(getGroupStyle(figure.wing, 'lesserCoverts')).color) +
    feathers +
    canvas.clip(marks.map((mark) => drawMark(canvas, mark, surface)).join(''), [
      covertBase,
      ...canvas.silhouette.slice(firstFeatherIndex),
    ]);

  // The mask lets the mantle, breast and flank feathers overlap the wing.
  const flankY = 0.62 - (wing.flankCover ?? 0);
  const lowerEdge = wing.flankCover
    ? `0.92,0.4! ${[
        [0.76, 0.04],
        [0.5, -0.04],
        [0.2, -0.04],
        [0.08, -0.16],
      ]
        .map(([x, offset = 0]) => `${x},${(flankY + offset).toFixed(2)}`)
        .join(' ')}`
    : '0.9,0.8! 0.3,0.7! 0.1,0.36 0.035,0.1';
  const visibleArea = serrateOutline(
    canvas,
    mapPolygon(`0.07,-0.14 0.22,-0.26 0.4,-0.36 0.52,-0.56! 1.2,-0.6! 1.2,0.4! ${lowerEdge}`),
    anatomy.flow,
    7,
  );
  const maskedWing = canvas.mask(
    content,
    canvas.blur(fillPolygons([visibleArea], '#ffffff'), 1.2, visibleArea),
    visibleArea,
  );

  const scapularRows = [
    layOutRow(5, '0.36,-0.3 0.18,-0.2 0.02,-0.12', '0.58,-0.3 0.38,-0.17 0.17,-0.1', 0.19, 0.04, 1.3),
    layOutRow(5, '0.33,-0.44 0.16,-0.36 0.01,-0.25', '0.52,-0.42 0.33,-0.33 0.14,-0.24', 0.18, 0.02, 1.3),
    layOutRow(5, '0.28,-0.56 0.14,-0.5 0.01,-0.38', '0.44,-0.53 0.28,-0.48 0.12,-0.38', 0.16, 0, 1.3),
  ];
  const { scapulars } = figure.wing;
  const scapularSvg = scapulars
    ? canvas.clip(drawFeathers(canvas, scapularRows.flat(), scapulars, false), [anatomy.outline])
    : '';
  const fade = canvas.createGradient(frame([0.03, 0]), frame([0.15, 0]), [
    [0, '#ffffff', 0],
    [1, '#ffffff', 1],
  ]);
  const fadedScapulars =
    scapularSvg && canvas.mask(scapularSvg, fillPolygons([anatomy.outline], fade), anatomy.outline);
  return { svg: maskedWing + fadedScapulars, underlay, surface };
}

import { sampleSections, type Frame } from './anatomy';
import { resolveFeathers, type Feather } from './feathers';
import {
  add,
  getDirection,
  getDistance,
  getLength,
  getNormal,
  outlineEllipse,
  interpolate,
  interpolatePoint,
  parsePoints,
  samplePolyline,
  sampleRange,
} from './geometry';
import { drawMark, type Surface } from './marks';
import { fillPolygons, SHADOW_COLOR, type Canvas } from './svg';
import type { Figure, Point, SpreadWing, WingGroup } from './types';
import { drawWingGroups, getGroupStyle } from './wingGroups';

export function drawSpreadWing(canvas: Canvas, figure: Figure, wing: SpreadWing) {
  const leading = sampleSections(parsePoints(wing.leadingEdge), ['wrist']);
  const trailing = sampleSections(parsePoints(wing.trailingEdge), ['wrist']);
  const frame: Frame = ([x, y]) => interpolatePoint(samplePolyline(leading, x), samplePolyline(trailing, x), y);
  const chordDirection = getDirection(frame([0.3, 0]), frame([0.3, 1]));
  const surface: Surface = { frame, flow: () => chordDirection, widthUnit: 1 };
  const plumage = (wing.surface === 'under' ? figure.underwing : undefined) ?? figure.wing;
  const chord = getDistance(frame([0.5, 0]), frame([0.5, 1]));
  const armLength = getLength(sampleRange(8, (t) => frame([t / 2, 0.8])));
  const { fingerCount = 0 } = wing;
  const layOutArmRow = (count: number, baseY: number, tipY: number, endX = 0.5): Feather[] =>
    sampleRange(count, (t, rank) => ({
      base: frame([endX * (1 - t), baseY]),
      tip: frame([endX * (1 - t), tipY + canvas.random(-0.012, 0.012)]),
      width: (armLength / count) * 1.9,
      rank,
    }));
  const primaries = sampleRange(10, (t, rank): Feather => {
    const base = frame([interpolate(0.62, 0.5, t), interpolate(0.14, 0.35, t)]);
    const isFinger = rank < fingerCount;
    const tip = interpolatePoint(base, frame([interpolate(1, 0.53, t), 1]), isFinger ? 1.1 : 1);
    return { base, tip, width: chord * (isFinger ? 0.105 : 0.25), taper: isFinger ? 7 : 1.6, rank };
  });
  const primaryCoverts = primaries.map(({ base, tip, rank }) => ({
    base: interpolatePoint(frame([0.5, 0.12]), base, 0.2),
    tip: interpolatePoint(base, tip, 0.3),
    width: chord * 0.14,
    rank,
  }));
  const secondaries = layOutArmRow(12, 0.35, 1);
  const layout: [WingGroup, Feather[]][] = [
    ['primaries', primaries],
    ['secondaries', secondaries.slice(0, 10)],
    ['tertials', secondaries.slice(10)],
    ['primaryCoverts', primaryCoverts],
    ['greaterCoverts', layOutArmRow(13, 0.25, 0.62)],
    ['medianCoverts', layOutArmRow(14, 0.15, 0.41)],
    [
      'alula',
      sampleRange(2, (t, rank) => ({
        base: frame([0.48, 0.08]),
        tip: frame([0.62 - 0.04 * t, 0.07 + 0.1 * t]),
        width: chord * 0.1,
        taper: 2,
        rank,
      })),
    ],
    ['lesserCoverts', [...layOutArmRow(15, 0.08, 0.28), ...layOutArmRow(16, 0.02, 0.16, 0.52)]],
  ];
  const outlineStrip = (startX: number, endX: number, maxY: number): Point[] => [
    ...sampleRange(24, (t) => frame([interpolate(startX, endX, t), 0])),
    ...sampleRange(24, (t) => frame([interpolate(endX, startX, t), maxY])),
  ];
  const [arm, hand] = [outlineStrip(0, 0.5, 0.6), outlineStrip(0.5, fingerCount ? 0.76 : 1, 0.75)];
  const firstPolygonIndex = canvas.silhouette.length;
  canvas.silhouette.push(arm, hand);
  const getColor = (group: WingGroup) => resolveFeathers(getGroupStyle(plumage, group)).color;
  const feathers =
    fillPolygons([hand], getColor('primaries')) +
    fillPolygons([arm], getColor('lesserCoverts')) +
    drawWingGroups(canvas, layout, plumage);
  const polygons = canvas.silhouette.slice(firstPolygonIndex);
  const marks = (figure.marks ?? []).filter(
    (mark) => mark.frame === 'wing' && !mark.layer && (mark.surface ?? wing.surface) === wing.surface,
  );
  const shade = canvas.createGradient(frame([0, 0.5]), frame([0.6, 0.5]), [
    [0, SHADOW_COLOR, wing.layer === 'behind' ? 0.25 : 0],
    [1, SHADOW_COLOR, 0],
  ]);
  const overlay =
    marks.map((mark) => drawMark(canvas, mark, surface)).join('') + fillPolygons([outlineStrip(0, 1, 1.1)], shade);
  const svg = feathers + canvas.clip(overlay, polygons);
  if (wing.layer === 'behind') return { behind: svg, front: '', surface };

  // The root fades into the body; a second copy behind the body closes any gap outside the outline.
  const [root, rootNormal] = [frame([0, 0.5]), getNormal(getDirection(frame([0, 0]), frame([0, 1])))];
  const outward = getDistance(add(root, rootNormal), frame([0.3, 0.5])) < getDistance(root, frame([0.3, 0.5])) ? 1 : -1;
  const fade = canvas.createGradient(add(root, rootNormal, -6 * outward), add(root, rootNormal, 20 * outward), [
    [0, '#ffffff', 0],
    [1, '#ffffff', 1],
  ]);
  const fadeArea = outlineEllipse(root, 3000);
  return { behind: svg, front: canvas.mask(svg, fillPolygons([fadeArea], fade), polygons.flat()), surface };
}

import type { Anatomy } from './anatomy';
import { drawFacialDisc } from './face';
import { add, outlineEllipse, sampleRange } from './geometry';
import { drawMark, type Surface } from './marks';
import { drawPattern } from './patterns';
import { REGIONS, type RegionName } from './regions';
import { fillPolygons, formatPolygons, SHADOW_COLOR, type Canvas } from './svg';
import type { Figure, FrameName, Mark, Point } from './types';

function listRegionMarks({ upperparts, regions = {} }: Figure): Mark[] {
  const namedRegions = (Object.keys(REGIONS) as RegionName[]).flatMap((name) => {
    const paint = regions[name];
    return paint ? [{ ...REGIONS[name], ...(typeof paint === 'string' ? { color: paint } : paint) }] : [];
  });
  return [{ ...REGIONS.upperparts, color: upperparts }, ...namedRegions];
}

function drawShading(canvas: Canvas, { outline, body, head, headRadius }: Anatomy): string {
  // The area between the outline and a copy shifted towards the light forms the core shadow.
  const margin = outlineEllipse(body([3, 0.5]), 3000);
  const litArea = outline.map((point) => add(point, [-0.1, -0.38], headRadius));
  const shadow = `<path d="${formatPolygons([margin, litArea])}" fill-rule="evenodd" fill="${SHADOW_COLOR}" fill-opacity="0.27"/>`;
  const backHighlight: Point[] = [
    ...sampleRange(12, (t) => body([2 + 2.6 * t, 0.04])),
    ...sampleRange(12, (t) => body([4.6 - 2.6 * t, 0.16])),
  ];
  const highlights = fillPolygons(
    [backHighlight, outlineEllipse([-0.1, -0.58], 0.55, 0.17).map(head)],
    '#ffffff',
    0.15,
  );
  return canvas.blur(shadow + highlights, Math.max(9, headRadius * 0.24), outline);
}

export function drawBody(
  canvas: Canvas,
  figure: Figure,
  anatomy: Anatomy,
  surfaces: Record<FrameName, Surface>,
): string {
  const { outline, flow } = anatomy;
  const drawMarks = (marks: Mark[]) => marks.map((mark) => drawMark(canvas, mark, surfaces[mark.frame])).join('');
  const texture = [
    drawPattern(canvas, outline, flow, {
      kind: 'streaks',
      color: '#ffffff',
      size: 0.7,
      weight: 0.5,
      opacity: 0.075,
      density: 1.1,
    }),
    drawPattern(canvas, outline, flow, {
      kind: 'streaks',
      color: '#2a1c10',
      size: 0.8,
      weight: 0.45,
      opacity: 0.06,
      density: 1.1,
    }),
  ];
  const content = [
    fillPolygons([outline], figure.underparts),
    drawMarks(listRegionMarks(figure)),
    drawFacialDisc(canvas, figure, anatomy),
    drawMarks((figure.marks ?? []).filter(({ frame, layer }) => !layer && ['head', 'body', 'plan'].includes(frame))),
    ...texture,
    drawShading(canvas, anatomy),
  ];
  return canvas.clip(content.join(''), [outline]);
}

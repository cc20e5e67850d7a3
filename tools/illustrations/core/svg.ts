import { getBounds, interpolate } from './geometry';
import { createRandom } from './random';
import type { Color, Point } from './types';

export const formatLine = (points: Point[]) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
export const formatPolygons = (polygons: Point[][]) => polygons.map((points) => `${formatLine(points)}Z`).join('');

export const fillPolygons = (polygons: Point[][], color: Color, opacity = 1) =>
  `<path d="${formatPolygons(polygons)}" fill="${color}" fill-opacity="${opacity}"/>`;

export const strokeLines = (lines: Point[][], color: Color, width: number, opacity = 1) =>
  `<path d="${lines.map(formatLine).join('')}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

function parseColor(color: Color): number[] {
  if (!/^#[0-9a-f]{6}$/i.test(color)) throw new Error(`Color "${color}" is not in the form #rrggbb`);
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

export function mixColors(from: Color, to: Color, t: number): Color {
  const target = parseColor(to);
  const channels = parseColor(from).map((value, index) => Math.round(interpolate(value, target[index] ?? 0, t)));
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const SHADOW_COLOR = '#1b1a22';
export const darken = (color: Color, amount: number) => mixColors(color, '#0c0a0a', amount);
export const lighten = (color: Color, amount: number) => mixColors(color, '#ffffff', amount);
export const isDark = (color: Color) => parseColor(color).reduce((sum, value) => sum + value) < 170;

/** Holds the state of one SVG document: definitions, the bird's silhouette and the random sequence. */
export function createCanvas(seed: string) {
  const definitions: string[] = [];
  const silhouette: Point[][] = [];
  const define = (tag: string, attributes: string, content: string) => {
    const id = `d${definitions.length}`;
    definitions.push(`<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    return `url(#${id})`;
  };
  const formatRegion = (points: Point[], margin: number) => {
    const { minX, minY, maxX, maxY } = getBounds(points);
    return `x="${minX - margin}" y="${minY - margin}" width="${maxX - minX + 2 * margin}" height="${maxY - minY + 2 * margin}"`;
  };
  return {
    definitions,
    silhouette,
    random: createRandom(seed),
    /** `extent` holds the points that bound `content`. */
    blur(content: string, deviation: number, extent: Point[]) {
      const attributes = `filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB" ${formatRegion(extent, deviation * 3)}`;
      return `<g filter="${define('filter', attributes, `<feGaussianBlur stdDeviation="${deviation}"/>`)}">${content}</g>`;
    },
    clip(content: string, polygons: Point[][]) {
      const paths = polygons.map((polygon) => `<path d="${formatPolygons([polygon])}"/>`).join('');
      return `<g clip-path="${define('clipPath', '', paths)}">${content}</g>`;
    },
    mask(content: string, maskContent: string, extent: Point[]) {
      return `<g mask="${define('mask', `maskUnits="userSpaceOnUse" ${formatRegion(extent, 20)}`, maskContent)}">${content}</g>`;
    },
    createGradient(from: Point, to: Point, stops: [offset: number, color: Color, opacity: number][]) {
      return define(
        'linearGradient',
        `gradientUnits="userSpaceOnUse" x1="${from[0]}" y1="${from[1]}" x2="${to[0]}" y2="${to[1]}"`,
        stops
          .map(
            ([offset, color, opacity]) => `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
          )
          .join(''),
      );
    },
  };
}
export type Canvas = ReturnType<typeof createCanvas>;

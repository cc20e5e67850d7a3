import {
  type BoundingBox,
  getCameraBounds,
  type MapCamera,
  type Point,
  projectCoordinates,
  type Size,
} from '@/lib/explore/camera';
import { memoizeByIdentity, memoizeValue } from '@/lib/memoize';

interface Polygon {
  bbox: BoundingBox;
  rings: [lng: number, lat: number][][];
}

type ShapeLayer = 'land' | 'neighborLand' | 'lakes';

/** In points. Smaller polygons and closer vertices are not drawn. */
const MIN_POLYGON_SIZE = 2.5;
const MIN_VERTEX_DISTANCE = 1.6;
const MAX_CORNER_SIZE = 14;

const getGeometry = memoizeValue((): Record<ShapeLayer, Polygon[]> => require('./geometry.json'));

const projectRings = memoizeByIdentity(({ rings }: Polygon) =>
  rings.map((ring) => ring.map(([lng, lat]) => projectCoordinates({ lat, lng }, 0))),
);

/** Returns the vertices of `ring` in the drawing, without those that would not change the visible outline. */
function listVertices(ring: Point[], origin: Point, scale: number, { width, height }: Size): Point[] {
  const vertices: Point[] = [];
  let previousOutcode = 0;
  let skippedVertex: Point | null = null;
  for (const point of ring) {
    const vertex = { x: point.x * scale - origin.x, y: point.y * scale - origin.y };
    // The Cohen-Sutherland outcode: a run of vertices in one region outside the drawing needs only its two ends.
    const outcode =
      Number(vertex.x < 0) + 2 * Number(vertex.x > width) + 4 * Number(vertex.y < 0) + 8 * Number(vertex.y > height);
    if (outcode !== 0 && outcode === previousOutcode) {
      skippedVertex = vertex;
      continue;
    }
    if (skippedVertex) vertices.push(skippedVertex);
    skippedVertex = null;
    previousOutcode = outcode;
    const last = vertices.at(-1);
    if (!last || Math.abs(vertex.x - last.x) + Math.abs(vertex.y - last.y) >= MIN_VERTEX_DISTANCE)
      vertices.push(vertex);
  }
  return vertices;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function formatCornerEnd(vertex: Point, neighbor: Point): string {
  const [deltaX, deltaY] = [neighbor.x - vertex.x, neighbor.y - vertex.y];
  const fraction = Math.min(0.5, MAX_CORNER_SIZE / Math.hypot(deltaX, deltaY));
  return formatPoint(vertex.x + deltaX * fraction, vertex.y + deltaY * fraction);
}

/** Rounds each corner, which hides the low resolution of the geometry at a high zoom. */
function formatRing(vertices: Point[]): string {
  if (vertices.length < 3) return '';
  const corners = vertices.map((vertex, index) => {
    const start = formatCornerEnd(vertex, vertices.at(index - 1) ?? vertex);
    const end = formatCornerEnd(vertex, vertices[(index + 1) % vertices.length] ?? vertex);
    return `${start}Q${formatPoint(vertex.x, vertex.y)} ${end}`;
  });
  return `M${corners.join('L')}Z`;
}

/** Returns the SVG path of `layer` for a drawing of `size` that is centred on `camera`. */
export function createLayerPath(layer: ShapeLayer, camera: MapCamera, size: Size): string {
  const [west, south, east, north] = getCameraBounds(camera, size);
  const minLongitudeSpan = (MIN_POLYGON_SIZE * (east - west)) / size.width;
  const origin = projectCoordinates({ lat: north, lng: west }, camera.zoom);
  return getGeometry()
    [layer].filter(({ bbox }) => bbox[0] < east && bbox[2] > west && bbox[1] < north && bbox[3] > south)
    .filter(({ bbox }) => bbox[2] - bbox[0] >= minLongitudeSpan)
    .flatMap(projectRings)
    .map((ring) => formatRing(listVertices(ring, origin, 2 ** camera.zoom, size)))
    .join('');
}

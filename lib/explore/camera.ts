import type { Coordinates } from '../catalog/types';
import { KM_PER_LATITUDE_DEGREE } from '../geography';
import type { SearchArea } from './types';

/** `zoom` is a Web Mercator zoom level: the world is `TILE_SIZE * 2 ** zoom` points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

export const TILE_SIZE = 256;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
/** Shows a few kilometres around one position. */
export const DETAIL_ZOOM = 12;
/** Shows a position with the nearest towns around it. */
export const FOCUS_ZOOM = 10.5;
export const SWEDEN_AREA: SearchArea = { centre: { lat: 62.9, lng: 16.8 }, radiusKm: 790 };

/** Returns the position of `coordinates` on the world map at `zoom`, in points from its north-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

/** Returns the offset of `coordinates` from the centre of `camera`, in points. */
export function getCameraOffset(camera: MapCamera, coordinates: Coordinates): Point {
  const centre = projectCoordinates(camera, camera.zoom);
  const point = projectCoordinates(coordinates, camera.zoom);
  return { x: point.x - centre.x, y: point.y - centre.y };
}

/** The inverse of `getCameraOffset`. */
export function getOffsetCoordinates(camera: MapCamera, offset: Point): Coordinates {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const centre = projectCoordinates(camera, camera.zoom);
  const mercatorY = (0.5 - (centre.y + offset.y) / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: ((centre.x + offset.x) / worldSize - 0.5) * 360,
  };
}

export function getPointsPerKm({ lat, zoom }: MapCamera): number {
  return (TILE_SIZE * 2 ** zoom) / (360 * KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180));
}

export function createCamera({ lat, lng }: Coordinates, zoom: number): MapCamera {
  return { lat, lng, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)) };
}

/** Returns the camera at which the circle of `area` is `diameter` points wide. */
export function fitCamera({ centre, radiusKm }: SearchArea, diameter: number): MapCamera {
  const diameterAtZoomZero = 2 * radiusKm * getPointsPerKm({ ...centre, zoom: 0 });
  return createCamera(centre, Math.log2(Math.max(1, diameter) / diameterAtZoomZero));
}

/** Returns the bounds of a rectangle of `size` around the centre of `camera`. */
export function getCameraBounds(camera: MapCamera, { width, height }: Size): BoundingBox {
  const northWest = getOffsetCoordinates(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getOffsetCoordinates(camera, { x: width / 2, y: height / 2 });
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

import { polygonSmooth } from '@turf/polygon-smooth';
import { simplify } from '@turf/simplify';
import type { Position } from 'geojson';

/** Simplifies a closed ring (Douglas-Peucker). `tolerance` is in the ring's units. */
export function simplifyRing(ring: Position[], tolerance: number): Position[] {
  return simplify({ type: 'LineString', coordinates: ring }, { tolerance, highQuality: true }).coordinates;
}

/** Cuts the corners of a closed ring (Chaikin), which doubles its vertex count per iteration. */
export function smoothRing(ring: Position[], iterations = 1): Position[] {
  const [smoothed] = polygonSmooth({ type: 'Polygon', coordinates: [ring] }, { iterations }).features;
  return smoothed?.geometry.type === 'Polygon' ? (smoothed.geometry.coordinates[0] ?? ring) : ring;
}

export function roundRing(ring: Position[], fractionDigits: number): Position[] {
  return ring.map((position) => position.map((coordinate) => Number(coordinate.toFixed(fractionDigits))));
}

/** A closed ring repeats its first vertex, so a triangle has four. */
export function hasArea(ring: Position[]): boolean {
  return ring.length >= 4;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** `getDistanceKm` as an SQL expression. The arguments are column names or placeholders, never values. */
export function buildDistanceKmSql(fromLat: string, fromLng: string, toLat: string, toLng: string): string {
  return `${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt((
    1 - cos(radians(${toLat} - ${fromLat})) +
    cos(radians(${fromLat})) * cos(radians(${toLat})) * (1 - cos(radians(${toLng} - ${fromLng})))) / 2)))`;
}

/** Returns a box that contains the circle. It does not wrap at the antimeridian, which is far from Sweden. */
export function getBoundingBox(centre: Coordinates, radiusKm: number) {
  const latitudeSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const longitudeSpan = radiusKm / getKmPerLongitudeDegree(Math.min(90, Math.abs(centre.lat) + latitudeSpan));
  return {
    south: centre.lat - latitudeSpan,
    north: centre.lat + latitudeSpan,
    west: centre.lng - longitudeSpan,
    east: centre.lng + longitudeSpan,
  };
}

/** Returns the centre of the cell of a fixed grid, so repeated reports cannot be averaged to the true position. */
export function snapToGrid(position: Coordinates, cellSizeKm: number): Coordinates {
  const lat = snapToCellCentre(position.lat, cellSizeKm / KM_PER_LATITUDE_DEGREE);
  return { lat, lng: snapToCellCentre(position.lng, cellSizeKm / getKmPerLongitudeDegree(lat)) };
}

function snapToCellCentre(degrees: number, cellSizeDegrees: number): number {
  return Number(((Math.floor(degrees / cellSizeDegrees) + 0.5) * cellSizeDegrees).toFixed(5));
}

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

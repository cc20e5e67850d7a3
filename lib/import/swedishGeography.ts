import proj4 from 'proj4';

import type { Coordinates } from '@/lib/catalog/types';

/** EPSG:3006. */
export const SWEREF_99_TM = proj4('+proj=utm +zone=33 +ellps=GRS80 +units=m +no_defs');

/** RT90 2.5 gon V, by Lantmäteriet's direct projection from SWEREF 99. */
export const RT_90 = proj4(
  '+proj=tmerc +lat_0=0 +lon_0=15.80628452944445 +k=1.00000561024 +x_0=1500064.274 +y_0=-667.711 +ellps=GRS80 +units=m +no_defs',
);

/** Longitude and latitude of an outline around Sweden and its waters. It errs outwards, by some tens of kilometres. */
// prettier-ignore
const SWEDEN_OUTLINE = [
  [12.6, 55.0], [12.7, 55.55], [12.7, 55.75], [12.62, 55.9], [12.64, 56.04], [12.1, 56.3], [11.8, 56.9], [11.0, 57.6],
  [10.4, 58.4], [10.6, 58.95], [11.3, 59.2], [11.6, 59.9], [12.1, 60.3], [11.9, 61.0], [11.8, 63.3], [12.5, 64.15],
  [13.5, 64.3], [13.4, 64.7], [14.3, 66.2], [15.9, 67.5], [17.9, 68.65], [19.7, 68.7], [19.9, 69.15], [20.7, 69.15],
  [23.1, 68.4], [23.8, 68.0], [24.15, 66.8], [24.25, 65.6], [24.1, 65.2], [22.3, 64.4], [20.8, 63.4], [19.3, 62.0],
  [19.15, 60.3], [19.4, 59.9], [20.3, 59.3], [20.2, 57.6], [18.8, 56.0], [16.5, 55.4], [14.8, 55.45], [14.2, 55.0],
] as const;

/** Tests the position against the outline by ray casting. */
export function isInSweden({ lat, lng }: Coordinates): boolean {
  let isInside = false;
  let [previousLng, previousLat]: readonly [number, number] = SWEDEN_OUTLINE.at(-1) ?? SWEDEN_OUTLINE[0];
  for (const [vertexLng, vertexLat] of SWEDEN_OUTLINE) {
    const crossingLng = vertexLng + ((lat - vertexLat) / (previousLat - vertexLat)) * (previousLng - vertexLng);
    if (vertexLat > lat !== previousLat > lat && lng < crossingLng) isInside = !isInside;
    previousLng = vertexLng;
    previousLat = vertexLat;
  }
  return isInside;
}

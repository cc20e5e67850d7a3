// The names and geometry of the marker images, shared by the map and by the generator in tools/markers.
import type { SiteType } from '../catalog/types';

export type MarkerLayer = 'sightings' | 'sites';

/** Every marker image has this size in points, so that images at one position stack into one symbol. */
export const MARKER_SIZE = { width: 60, height: 68 };
/** The point of an image that lies on the marker's position. */
export const MARKER_ANCHOR = { x: 30, y: 52 };
/** The round picture of a bird stands above the anchor. A site's square is centred on it. */
export const PICTURE_CIRCLE = { x: 30, y: 26, radius: 21 };
export const SITE_SQUARE_SIZE = 26;

export const GENERIC_BIRD_IMAGE = 'bird';
export const HIGHLIGHT_IMAGE = 'highlight';
export const PIN_IMAGE = 'pin';
export const USER_POSITION_IMAGE = 'user-position';

const MAX_EXACT_COUNT = 19;
const COUNT_THRESHOLDS = [500, 200, 100, 50, 30, 20];

/** The counts that have a badge image of their own. */
export const BADGE_COUNTS = [
  ...Array.from({ length: MAX_EXACT_COUNT - 1 }, (_, index) => index + 2),
  ...COUNT_THRESHOLDS,
];

function roundCount(count: number): number {
  return COUNT_THRESHOLDS.find((threshold) => count >= threshold) ?? count;
}

export function getCountLabel(count: number): string {
  return count > MAX_EXACT_COUNT ? `${roundCount(count)}+` : String(count);
}

export function getCountImage(layer: MarkerLayer, count: number): string {
  return `count-${layer}-${roundCount(count)}`;
}

export function getSpeciesImage(speciesId: string): string {
  return `species-${speciesId}`;
}

export function getSiteImage(siteType: SiteType): string {
  return `site-${siteType}`;
}

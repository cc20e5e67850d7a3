import type { Coordinates, Site, Town } from '../catalog/types';
import { createPositionPlace } from '../places/placeNames';
import type { AlertSettings } from './types';

function isSamePoint(first: Coordinates | null, second: Coordinates | null): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/** Returns the fields of `edited` that differ from `saved`. */
export function getSettingsChanges(saved: AlertSettings, edited: AlertSettings): Partial<AlertSettings> {
  return {
    ...(edited.enabled !== saved.enabled && { enabled: edited.enabled }),
    ...(edited.level !== saved.level && { level: edited.level }),
    ...(!isSamePoint(edited.home, saved.home) && { home: edited.home }),
    ...(edited.radiusKm !== saved.radiusKm && { radiusKm: edited.radiusKm }),
  };
}

/** Rounds to about 100 m, so that the server does not store the user's address. */
export function roundHomePoint({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** The server stores only coordinates. A chosen town is recognized by them, even with a site at its centre. */
export function getHomeName(home: Coordinates, sites: readonly Site[], towns: readonly Town[]): string {
  return towns.find((town) => isSamePoint(town, home))?.name ?? createPositionPlace(home, sites, towns).placeName;
}

import { randomUUID } from 'node:crypto';
import type { InjectedSighting } from '../../dev/dev.controller.js';
import type { AlertSettingsUpdate } from '../../src/alerts/dto/alerts.dto.js';
import { Catalog, type RarityClass } from '../../src/catalog/catalog.js';
import { type Coordinates, KM_PER_LATITUDE_DEGREE } from '../../src/common/geography.js';
import type { ListRecord, ObservationRecord, Tombstone } from '../../src/sync/dto/records.dto.js';

/** The time on the test clock at the start of a test: noon in Sweden. */
export const NOW = '2026-05-10T10:00:00.000Z';
export const TODAY = '2026-05-10';
export const HOME = { lat: 59.3293, lng: 18.0686 };

export const catalog = new Catalog();

/** Returns the id of a species of the class that is not sensitive. */
export function getSpeciesId(rarityClass: RarityClass, index = 0): string {
  const species = catalog.species.filter((entry) => entry.rarityClass === rarityClass && !entry.sensitiveGridKm)[index];
  if (!species) throw new Error(`The catalogue has no ${rarityClass} species at index ${index}.`);
  return species.id;
}

export function getPositionNorthOfHome(distanceKm: number): Coordinates {
  return { lat: HOME.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: HOME.lng };
}

export function getTimestamp(secondsAfterNow: number): string {
  return new Date(Date.parse(NOW) + secondsAfterNow * 1000).toISOString();
}

export function createObservation(fields: Partial<ObservationRecord> = {}): ObservationRecord {
  return {
    id: randomUUID(),
    speciesId: 'parus-major',
    observedOn: TODAY,
    ...HOME,
    siteId: null,
    placeName: 'Köksfönstret',
    count: 2,
    note: 'Vid mataren',
    isShared: false,
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function createList(fields: Partial<ListRecord> = {}): ListRecord {
  return {
    id: randomUUID(),
    name: 'Öland',
    type: 'trip',
    startDate: '2026-05-01',
    endDate: '2026-05-07',
    siteId: null,
    speciesIds: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  };
}

export function createTombstone(id: string, updatedAt = getTimestamp(1)): Tombstone {
  return { id, updatedAt, syncState: 'pending_delete' };
}

export function createAlertSettings(fields: Partial<AlertSettingsUpdate> = {}): AlertSettingsUpdate {
  return {
    enabled: true,
    level: 'rare',
    homeLat: HOME.lat,
    homeLng: HOME.lng,
    radiusKm: 25,
    pushToken: null,
    ...fields,
  };
}

export function createSighting(fields: Partial<InjectedSighting> = {}): InjectedSighting {
  return {
    sightingId: randomUUID(),
    speciesId: getSpeciesId('rare'),
    observedOn: TODAY,
    ...getPositionNorthOfHome(10),
    placeName: 'Ulriksdal',
    count: null,
    ...fields,
  };
}

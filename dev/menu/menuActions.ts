import type { Coordinates } from '@/lib/catalog/types';
import { toCalendarDate } from '@/lib/dates';
import { KM_PER_LATITUDE_DEGREE } from '@/lib/geography';
import { createPositionPlace } from '@/lib/places/placeNames';
import { getSpeciesName } from '@/lib/species/speciesNames';
import { getAllSites, getAllSpecies, getAllTowns } from '@/services/catalog';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import type { Container } from '@/stores/container';
import { createExploreFeedStore } from '@/stores/exploreFeedStore';
import { createLocationStore } from '@/stores/locationStore';
import { createSettingsStore } from '@/stores/settingsStore';

import { loadSampleHistory } from '../DevPresets';
import { useDevSettings } from '../devSettings';
import { postSighting } from './devApi';

/** Within the smallest alert radius. */
const RARITY_DISTANCE_KM = 4;
export const SAMPLE_OBSERVATION_COUNT = 600;

/** Each action resolves to the message that the menu shows. */
export type MenuAction = (container: Container) => Promise<string>;

/** The app reads permissions and the position again when it returns to the foreground. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** A return to the foreground does not reload a feed that is still fresh. */
async function reloadExploreFeed(resolve: Container['resolve']): Promise<void> {
  const { snapshot, loadFeed } = resolve(createExploreFeedStore).getState();
  // `snapshot.area` includes the 1 km that `loadFeed` adds to the radius.
  if (snapshot) await loadFeed({ centre: snapshot.area.centre, radiusKm: snapshot.area.radiusKm - 1 });
}

export const injectRarity: MenuAction = async ({ adapters: { system }, resolve }) => {
  const { settings } = resolve(createAlertSettingsStore).getState();
  const origin = settings?.home ?? useDevSettings.getState().position;
  const position = { lat: origin.lat + RARITY_DISTANCE_KM / KM_PER_LATITUDE_DEGREE, lng: origin.lng };
  const { placeName } = createPositionPlace(position, getAllSites(), getAllTowns());
  const rarities = getAllSpecies().filter((species) => species.rarityClass === 'rare');
  const species = rarities[Math.floor(Math.random() * rarities.length)];
  if (!species) throw new Error('The catalogue has no species with rarityClass "rare".');

  await postSighting({
    ...position,
    placeName,
    sightingId: `sample-injected-${system.createId()}`,
    speciesId: species.id,
    observedOn: toCalendarDate(system.getCurrentTime()),
  });
  await reloadExploreFeed(resolve);
  simulateForeground();
  const { speciesNameLanguage } = resolve(createSettingsStore).getState().settings;
  const note = settings?.enabled ? '' : ' Sign in and turn on alerts to be notified.';
  return `Reported ${getSpeciesName(species, speciesNameLanguage)} at ${placeName}.${note}`;
};

export function createMoveAction(place: Coordinates & { name: string }): MenuAction {
  return async ({ resolve }) => {
    useDevSettings.setState({ position: { lat: place.lat, lng: place.lng } });
    await resolve(createLocationStore).getState().locateDevice({ canPrompt: false });
    simulateForeground();
    return `The phone is now at ${place.name}.`;
  };
}

export const addSampleHistory: MenuAction = async (container) => {
  await loadSampleHistory(container, SAMPLE_OBSERVATION_COUNT);
  return `Loaded ${SAMPLE_OBSERVATION_COUNT} sample observations.`;
};

export const resetPermissions: MenuAction = async ({ resolve }) => {
  useDevSettings.setState({ locationPermission: 'undetermined', notificationPermission: 'undetermined' });
  resolve(createAlertSettingsStore).setState({ permission: 'undetermined' });
  simulateForeground();
  return 'The app will ask for location and notifications again.';
};

import type { Coordinates } from '@/lib/catalog/types';
import { toCalendarDate } from '@/lib/dates';
import { KM_PER_LATITUDE_DEGREE } from '@/lib/geography';
import { createPositionPlace } from '@/lib/places/placeNames';
import { getAllSites, getAllSpecies, getAllTowns } from '@/services/catalog';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import type { Container } from '@/stores/container';
import { createLocationStore } from '@/stores/locationStore';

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
  simulateForeground();
  const note = settings?.enabled ? '' : ' Sign in and turn on alerts to be notified.';
  return `Reported ${species.englishName} at ${placeName}.${note}`;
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

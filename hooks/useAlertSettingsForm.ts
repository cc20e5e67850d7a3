import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSettingsChanges, roundHomePoint } from '@/lib/alerts/settings';
import type { AlertSettings } from '@/lib/alerts/types';
import type { Coordinates } from '@/lib/catalog/types';
import { hasCoordinates } from '@/lib/geography';
import type { ObservationPlace } from '@/lib/observations/types';
import { hasErrorCode } from '@/services/api/ApiError';
import { getAllTowns } from '@/services/catalog';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import { createLocationStore } from '@/stores/locationStore';

import { useAdapters, useAppStore } from './useContainer';
import { useSingleFlight } from './useSingleFlight';
import { useShowToast } from './useToast';

type HomeStatus = 'idle' | 'locating' | 'denied' | 'unavailable';
type SaveError = 'homeRequired' | 'unreachable' | 'failed';

/** The form holds only the user's edits, so a refresh of `savedSettings` shows through in the other fields. */
export function useAlertSettingsForm(savedSettings: AlertSettings) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useShowToast();
  const saveSettings = useAppStore(createAlertSettingsStore, (state) => state.saveSettings);
  const requestPermission = useAppStore(createAlertSettingsStore, (state) => state.requestPermission);
  const locateDevice = useAppStore(createLocationStore, (state) => state.locateDevice);
  const [edits, setEdits] = useState<Partial<AlertSettings>>({});
  const [homeStatus, setHomeStatus] = useState<HomeStatus>('idle');
  const [saveError, setSaveError] = useState<SaveError | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  // Each selection of a home point increments it, so that the fix of an earlier request is discarded.
  const latestRequestId = useRef(0);

  const settings = { ...savedSettings, ...edits };
  const changes = getSettingsChanges(savedSettings, settings);
  const isHomeMissing = settings.enabled && settings.home === null;

  function editSettings(newEdits: Partial<AlertSettings>) {
    setEdits((previousEdits) => ({ ...previousEdits, ...newEdits }));
    setSaveError(null);
  }

  function selectHome({ lat, lng }: Coordinates) {
    latestRequestId.current += 1;
    setHomeStatus('idle');
    editSettings({ home: { lat, lng } });
  }

  /** A recent place has an observation's exact position, so it is rounded. A town is identified by its coordinates. */
  function selectPlace(place: ObservationPlace) {
    if (!hasCoordinates(place)) return;
    const isTown = getAllTowns().some(({ lat, lng }) => lat === place.lat && lng === place.lng);
    selectHome(isTown ? place : roundHomePoint(place));
  }

  async function selectCurrentLocation() {
    const requestId = latestRequestId.current + 1;
    latestRequestId.current = requestId;
    setHomeStatus('locating');
    const result = await locateDevice({ canPrompt: true });
    if (requestId !== latestRequestId.current) return;
    if (result.status === 'located') return selectHome(roundHomePoint(result.fix));
    const failureStatus = result.status === 'unavailable' ? 'unavailable' : 'denied';
    setHomeStatus(failureStatus);
    system.announceMessage(t(`alerts.settings.homeProblems.${failureStatus}`));
  }

  async function setEnabled(enabled: boolean) {
    if (enabled && (await requestPermission()) !== 'granted') {
      return system.announceMessage(t('alerts.permission.denied'));
    }
    editSettings({ enabled });
    if (enabled && settings.home === null) await selectCurrentLocation();
  }

  const [submitForm, isSaving] = useSingleFlight(async () => {
    if (isHomeMissing) return setSaveError('homeRequired');
    setSaveError(null);
    try {
      await saveSettings(changes);
    } catch (error) {
      return setSaveError(hasErrorCode(error, 'unreachable') ? 'unreachable' : 'failed');
    }
    showToast({
      kind: 'success',
      message: t(settings.enabled ? 'alerts.settings.savedOn' : 'alerts.settings.savedOff'),
    });
    setIsSaved(true);
  });

  return {
    settings,
    hasChanges: Object.keys(changes).length > 0,
    homeStatus,
    saveError,
    isSaved,
    isSaving,
    editSettings,
    selectPlace,
    selectCurrentLocation,
    setEnabled,
    submitForm,
  };
}

export type AlertSettingsForm = ReturnType<typeof useAlertSettingsForm>;

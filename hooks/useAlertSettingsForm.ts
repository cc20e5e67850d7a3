import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSettingsChanges, roundHomePoint } from '@/lib/alerts/settings';
import type { AlertSettings } from '@/lib/alerts/types';
import type { ObservationPlace } from '@/lib/observations/types';
import { hasErrorCode } from '@/services/api/ApiError';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';
import { createLocationStore } from '@/stores/locationStore';

import { useAppStore } from './useContainer';
import { useSingleFlight } from './useSingleFlight';
import { useShowToast } from './useToast';

/** `noPosition` follows the choice of a recent place that was imported without coordinates. */
type HomeStatus = 'idle' | 'locating' | 'denied' | 'unavailable' | 'noPosition';
type SaveError = 'homeRequired' | 'unreachable' | 'failed';

/** The form holds only the user's edits, so a refresh of `savedSettings` shows through in the other fields. */
export function useAlertSettingsForm(savedSettings: AlertSettings) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveSettings = useAppStore(createAlertSettingsStore, (state) => state.saveSettings);
  const requestPermission = useAppStore(createAlertSettingsStore, (state) => state.requestPermission);
  const locateDevice = useAppStore(createLocationStore, (state) => state.locateDevice);
  const [edits, setEdits] = useState<Partial<AlertSettings>>({});
  const [homeStatus, setHomeStatus] = useState<HomeStatus>('idle');
  const [saveError, setSaveError] = useState<SaveError | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  // Each choice of home point takes a new number, so that a fix that arrives after a later choice is dropped.
  const choiceNumber = useRef(0);

  const settings = { ...savedSettings, ...edits };
  const changes = getSettingsChanges(savedSettings, settings);
  const isHomeMissing = settings.enabled && settings.home === null;

  function editSettings(newEdits: Partial<AlertSettings>) {
    setEdits((previousEdits) => ({ ...previousEdits, ...newEdits }));
    setSaveError(null);
  }

  function selectHome({ lat, lng }: Pick<ObservationPlace, 'lat' | 'lng'>) {
    choiceNumber.current += 1;
    if (lat === null || lng === null) return setHomeStatus('noPosition');
    setHomeStatus('idle');
    editSettings({ home: { lat, lng } });
  }

  async function selectCurrentLocation() {
    const requestNumber = ++choiceNumber.current;
    setHomeStatus('locating');
    const result = await locateDevice({ canPrompt: true });
    if (requestNumber !== choiceNumber.current) return;
    if (result.status === 'located') selectHome(roundHomePoint(result.fix));
    else setHomeStatus(result.status === 'unavailable' ? 'unavailable' : 'denied');
  }

  async function setEnabled(enabled: boolean) {
    if (enabled && (await requestPermission()) !== 'granted') return;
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
    selectHome,
    selectCurrentLocation,
    setEnabled,
    submitForm,
  };
}

export type AlertSettingsForm = ReturnType<typeof useAlertSettingsForm>;

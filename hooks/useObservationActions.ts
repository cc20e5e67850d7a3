import { useTranslation } from 'react-i18next';

import { getYear } from '@/lib/dates';
import { getLifeList, getTickKind, getYearList } from '@/lib/observations/ticks';
import type { Observation, ObservationInput } from '@/lib/observations/types';
import type { Toast } from '@/stores/toastStore';

import { useGetRecords } from './useRecords';
import { useGetSpeciesName } from './useSpecies';
import { useRunWrite, useShowToast } from './useToast';

/** Saving and deleting with their toasts. Each function resolves to whether the write succeeded. */
export function useObservationActions() {
  const { t } = useTranslation();
  const getRecords = useGetRecords();
  const getSpeciesName = useGetSpeciesName();
  const runWrite = useRunWrite();
  const showToast = useShowToast();

  /** Describes the save of `input`, given the observations from before it. */
  function createSavedToast(input: ObservationInput, previousObservations: readonly Observation[]): Toast {
    const name = getSpeciesName(input.speciesId);
    const { observations } = getRecords();
    const tickKind = getTickKind(previousObservations, input.speciesId, input.observedOn);
    if (tickKind === 'life') {
      return {
        kind: 'tick',
        message: t('observations.toast.lifeTick', { name, total: getLifeList(observations).size }),
      };
    }
    if (tickKind === 'year' && input.observedOn !== null) {
      const year = getYear(input.observedOn);
      return {
        kind: 'tick',
        message: t('observations.toast.yearTick', { name, year, total: getYearList(observations, year).size }),
      };
    }
    return { message: t('observations.toast.saved', { name }) };
  }

  function saveObservation(input: ObservationInput): Promise<boolean> {
    return runWrite(async () => {
      const { observations, saveObservations } = getRecords();
      await saveObservations([input]);
      showToast(createSavedToast(input, observations));
    });
  }

  function deleteObservation(observation: Observation): Promise<boolean> {
    const restoreObservation = () => getRecords().saveObservations([observation]);
    return runWrite(async () => {
      await getRecords().deleteObservations([observation.id]);
      showToast({
        message: t('observations.toast.deleted', { name: getSpeciesName(observation.speciesId) }),
        action: { label: t('common.undo'), onPress: () => void runWrite(restoreObservation) },
      });
    });
  }

  return { saveObservation, deleteObservation };
}

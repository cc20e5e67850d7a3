import { useEffect, useEffectEvent, useState } from 'react';

import { isCalendarDate } from '@/lib/dates';
import {
  convertDraftToFields,
  type ObservationDraft,
  type ObservationErrors,
  validateObservationDraft,
} from '@/lib/observations/observationForm';
import { getSharingRestriction } from '@/lib/observations/sharing';
import type { Observation } from '@/lib/observations/types';
import { createSitePlace } from '@/lib/places/placeNames';
import { findSite, findSpecies } from '@/services/catalog';

import { useFinishingWrite } from './useFinishingWrite';
import { useObservationActions } from './useObservationActions';
import { usePlaceSelection } from './usePlaceSelection';
import { useUserId } from './useRecords';
import { useToday } from './useToday';

export interface ObservationFormOptions {
  /** The observation to edit. */
  original?: Observation;
  /** Prefills a new observation. */
  speciesId?: string;
  observedOn?: string;
  siteId?: string;
}

type DraftValues = Omit<ObservationDraft, 'place'>;

function createInitialValues(
  { original, speciesId, observedOn = '' }: ObservationFormOptions,
  today: string,
): DraftValues {
  if (original) return { ...original, countText: String(original.count ?? '') };
  const knownSpeciesId = findSpecies(speciesId ?? '')?.id ?? null;
  return {
    speciesId: knownSpeciesId,
    observedOn: isCalendarDate(observedOn) ? observedOn : today,
    countText: '1',
    note: '',
    isShared: false,
  };
}

function getInitialPlace({ original, siteId }: ObservationFormOptions) {
  const site = siteId === undefined ? undefined : findSite(siteId);
  if (!original) return site ? createSitePlace(site) : 'locate';
  return original.lat === null && original.placeName === '' ? null : original;
}

export function useObservationForm(options: ObservationFormOptions, onInvalid: (errors: ObservationErrors) => void) {
  const { original } = options;
  const today = useToday();
  const userId = useUserId();
  const { saveObservation, deleteObservation } = useObservationActions();
  const placeSelector = usePlaceSelection(getInitialPlace(options));
  const [initialValues] = useState(() => createInitialValues(options, today));
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);
  const [runFinalWrite, isFinished] = useFinishingWrite();

  const draft: ObservationDraft = { ...values, place: placeSelector.selection?.place ?? null };
  const isLocating = placeSelector.locationStatus === 'locating';
  const allErrors = validateObservationDraft(draft, today, original ?? null);
  const errors = isLocating ? { ...allErrors, place: null } : allErrors;

  function submitForm() {
    setHasSubmitted(true);
    const isValid = Object.values(errors).every((errorCode) => errorCode === null);
    setIsWaitingForFix(isValid && isLocating);
    if (!isValid || draft.speciesId === null) return onInvalid(errors);
    if (isLocating) return;

    // The switch is hidden after a forced sign-out, and the next account must not publish a guest's observation.
    const hasAccount = (original ? original.userId : userId) !== null;
    const restriction = getSharingRestriction(findSpecies(draft.speciesId), draft.observedOn, today);
    const isShared = draft.isShared && hasAccount && restriction === null;
    const fields = convertDraftToFields({ ...draft, isShared }, draft.speciesId);
    runFinalWrite(() => saveObservation({ ...original, ...fields }));
  }

  // A tap on Save before the fix has arrived completes when it does.
  const submitWaitingForm = useEffectEvent(() => {
    // Without a fix, an earlier place is not what the user asked to save.
    if (placeSelector.locationStatus === null) submitForm();
    else setIsWaitingForFix(false);
  });
  useEffect(() => {
    if (!isWaitingForFix || isLocating) return;
    const timer = setTimeout(() => submitWaitingForm());
    return () => clearTimeout(timer);
  }, [isLocating, isWaitingForFix]);

  const valueKeys = Object.keys(values) as (keyof DraftValues)[];
  return {
    draft,
    placeSelector,
    /** Null until the first attempt to save. */
    errors: hasSubmitted ? errors : null,
    hasChanges:
      placeSelector.isEdited || isWaitingForFix || valueKeys.some((key) => values[key] !== initialValues[key]),
    isWaitingForFix,
    isFinished,
    updateDraft: (changes: Partial<DraftValues>) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    submitForm,
    deleteOriginal: () => original && runFinalWrite(() => deleteObservation(original)),
  };
}

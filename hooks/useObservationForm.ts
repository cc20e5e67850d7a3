import { useEffect, useEffectEvent, useState } from 'react';

import {
  convertDraftToFields,
  type ObservationDraft,
  type ObservationErrors,
  validateObservationDraft,
} from '@/lib/observations/observationForm';
import { getSharingObstacle } from '@/lib/observations/sharing';
import type { Observation } from '@/lib/observations/types';
import { findSpecies } from '@/services/catalog';

import { useFinishingWrite } from './useFinishingWrite';
import { useObservationActions } from './useObservationActions';
import { usePlaceSelection } from './usePlaceSelection';
import { useToday } from './useToday';

export interface ObservationFormOptions {
  /** The observation to edit. */
  original?: Observation;
  /** Prefills a new observation. */
  speciesId?: string;
}

type DraftValues = Omit<ObservationDraft, 'place'>;

function createInitialValues({ original, speciesId }: ObservationFormOptions, today: string): DraftValues {
  if (original) return { ...original, countText: String(original.count ?? '') };
  const knownSpeciesId = findSpecies(speciesId ?? '')?.id ?? null;
  return { speciesId: knownSpeciesId, observedOn: today, countText: '1', note: '', isShared: false };
}

function getInitialPlace(original: Observation | undefined) {
  if (!original) return 'locate';
  return original.lat === null && original.placeName === '' ? null : original;
}

export function useObservationForm(options: ObservationFormOptions, onInvalid: (errors: ObservationErrors) => void) {
  const { original } = options;
  const today = useToday();
  const { saveObservation, deleteObservation } = useObservationActions();
  const placeSelector = usePlaceSelection(getInitialPlace(original));
  const [initialValues] = useState(() => createInitialValues(options, today));
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);
  const [finishWith, isFinished] = useFinishingWrite();

  const draft: ObservationDraft = { ...values, place: placeSelector.place };
  const { selection } = placeSelector;
  const isLocating = selection.source === 'none' && selection.status === 'locating';
  const allErrors = validateObservationDraft(draft, today, original ?? null);
  const errors = isLocating ? { ...allErrors, place: null } : allErrors;

  function submitForm() {
    setHasSubmitted(true);
    const isValid = Object.values(errors).every((errorCode) => errorCode === null);
    setIsWaitingForFix(isValid && isLocating);
    if (!isValid || draft.speciesId === null) return onInvalid(errors);
    if (isLocating) return;

    const isShared =
      draft.isShared && getSharingObstacle(findSpecies(draft.speciesId), draft.observedOn, today) === null;
    const fields = convertDraftToFields({ ...draft, isShared }, draft.speciesId);
    finishWith(() => saveObservation({ ...original, ...fields }));
  }

  // A tap on Save before the fix has arrived completes when it does.
  const submitWaitingForm = useEffectEvent(submitForm);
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
    deleteOriginal: () => original && finishWith(() => deleteObservation(original)),
  };
}

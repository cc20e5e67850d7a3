import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { useFormatters } from '@/hooks/useFormatters';
import { type ObservationFormOptions, useObservationForm } from '@/hooks/useObservationForm';
import { useObservations, useUserId } from '@/hooks/useRecords';
import { useLikelihoods } from '@/hooks/useSpecies';
import { getMonth } from '@/lib/dates';
import type { ObservationErrors } from '@/lib/observations/observationForm';
import { getTickKind } from '@/lib/observations/ticks';
import { MAX_NOTE_LENGTH } from '@/lib/observations/validation';
import { countCodePoints } from '@/lib/text';

import { CountCard } from './CountCard';
import { DateCard } from './DateCard';
import { PlaceCard } from './PlaceCard';
import { SharingCard } from './SharingCard';
import { SpeciesCard } from './SpeciesCard';

/** Logs a new observation, or edits `original`. */
export function ObservationFormScreen(options: ObservationFormOptions) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const form = useObservationForm(options, (errors) => {
    if (errors.species ?? errors.date ?? errors.place) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else scrollRef.current?.scrollToEnd({ animated: false });
  });
  const { draft, updateDraft, placeSelector } = form;
  const { speciesId, observedOn } = draft;
  const observations = useObservations();
  const isSignedIn = useUserId() !== null;
  const likelihoods = useLikelihoods(placeSelector.countyCode, observedOn === null ? undefined : getMonth(observedOn));

  /** The note is at the end of the form, which the keyboard covers when it opens. */
  function revealNote() {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      subscription.remove();
      scrollRef.current?.scrollToEnd({ animated: false });
    });
  }

  function getErrorMessage(field: keyof ObservationErrors) {
    const errorCode = form.errors?.[field];
    return errorCode ? t(`observations.errors.${errorCode}`) : null;
  }

  return (
    <Screen
      isForm
      title={t(options.original ? 'observations.editTitle' : 'observations.logTitle')}
      scrollRef={scrollRef}
      headerActions={
        options.original && (
          <IconButton icon={Trash} label={t('observations.delete')} color="error" onPress={form.deleteOriginal} />
        )
      }
      footer={<Button label={t('common.save')} isBusy={form.isWaitingForFix} onPress={form.submitForm} />}
    >
      <SpeciesCard
        speciesId={speciesId}
        tickKind={speciesId === null ? null : getTickKind(observations, speciesId, observedOn)}
        likelihoods={likelihoods}
        error={getErrorMessage('species')}
        onChange={(chosenId) => updateDraft({ speciesId: chosenId })}
      />
      <DateCard
        date={observedOn}
        error={getErrorMessage('date')}
        onChange={(date) => updateDraft({ observedOn: date })}
      />
      <PlaceCard selector={placeSelector} error={getErrorMessage('place')} />
      <CountCard
        countText={draft.countText}
        error={getErrorMessage('count')}
        onChange={(countText) => updateDraft({ countText })}
      />
      <Card>
        <TextField
          multiline
          label={t('observations.note')}
          hint={`${formatNumber(countCodePoints(draft.note))} / ${formatNumber(MAX_NOTE_LENGTH)}`}
          placeholder={t('observations.notePlaceholder')}
          value={draft.note}
          error={getErrorMessage('note')}
          onChangeText={(note) => updateDraft({ note })}
          onFocus={revealNote}
        />
      </Card>
      {isSignedIn && (
        <SharingCard
          speciesId={speciesId}
          date={observedOn}
          isShared={draft.isShared}
          onChange={(isShared) => updateDraft({ isShared })}
        />
      )}
      <DiscardGuard hasChanges={form.hasChanges} isFinished={form.isFinished} />
    </Screen>
  );
}

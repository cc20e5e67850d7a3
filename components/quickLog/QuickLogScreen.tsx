import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { DateCard } from '@/components/observations/DateCard';
import { PlaceCard } from '@/components/observations/PlaceCard';
import { usePlaceSelection } from '@/hooks/usePlaceSelection';
import { useToday } from '@/hooks/useToday';
import { cleanPlace } from '@/lib/observations/observationForm';
import { validateObservedOn, validatePlaceName } from '@/lib/observations/validation';
import { createSitePlace } from '@/lib/places/placeNames';
import { findSite } from '@/services/catalog';

import { QuickLogChecklist } from './QuickLogChecklist';

/** Asks for the place and date. It moves on to the checklist at the first fix, unless the user has begun to choose. */
export function QuickLogScreen({ siteId }: { siteId?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const site = siteId === undefined ? undefined : findSite(siteId);
  const placeSelector = usePlaceSelection(site ? createSitePlace(site) : 'locate');
  const [date, setDate] = useState(today);
  const [isEditing, setIsEditing] = useState(false);
  const place = placeSelector.selection?.place ?? null;
  const startEditing = () => setIsEditing(true);
  const dateError = validateObservedOn(date, today);
  const placeError = place && validatePlaceName(place.placeName);
  const outing = useMemo(
    () => (place && !dateError && !placeError ? { date, place: cleanPlace(place) } : null),
    [date, dateError, place, placeError],
  );

  if (outing && !isEditing) {
    return <QuickLogChecklist outing={outing} countyCode={placeSelector.countyCode} onEditOuting={startEditing} />;
  }
  return (
    <Screen
      title={t('common.quickLog')}
      footer={<Button label={t('quickLog.start')} disabled={!outing} onPress={() => setIsEditing(false)} />}
    >
      <EmptyState speciesId="motacilla-alba" message={t('quickLog.introduction')} isCompact />
      <DateCard
        date={date}
        error={dateError && t(`observations.errors.${dateError}`)}
        onChange={setDate}
        onPress={startEditing}
      />
      <PlaceCard
        selector={placeSelector}
        onOpenPicker={startEditing}
        error={placeError && t(`observations.errors.${placeError}`)}
      />
    </Screen>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/lib/dates';
import { batchForArtportalen, formatArtportalenCsv, type ReportableObservation } from '@/lib/export/artportalenCsv';
import { formatObservationsCsv } from '@/lib/export/observationsCsv';
import { selectListObservations } from '@/lib/lists/listTicks';
import type { CustomList } from '@/lib/lists/types';
import { sortNewestFirst } from '@/lib/observations/ticks';
import { findSite, getAllSpecies } from '@/services/catalog';

import { useAdapters } from './useContainer';
import { useLanguage } from './useFormatters';
import { useObservations } from './useRecords';
import { useShowToast } from './useToast';
import { useToday } from './useToday';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The Artportalen files for `list`, or else for the inclusive `range`, and the number of observations left out. */
export function useArtportalenBatches({ startDate, endDate }: DateRange, list: CustomList | undefined) {
  const observations = useObservations();
  return useMemo(() => {
    const selected = list
      ? selectListObservations(list, observations, list.siteId === null ? undefined : findSite(list.siteId))
      : observations.filter(
          ({ observedOn }) => observedOn !== null && observedOn >= startDate && observedOn <= endDate,
        );
    const batches = batchForArtportalen(selected);
    return { batches, omittedCount: selected.length - batches.flat().length };
  }, [endDate, list, observations, startDate]);
}

/** Functions that build a file and open the share sheet. A failure shows an error toast. */
export function useExport() {
  const { t } = useTranslation();
  const { files, system } = useAdapters();
  const showToast = useShowToast();
  const observations = useObservations();
  const language = useLanguage();
  const today = useToday();

  const getSpeciesById = () => new Map(getAllSpecies().map((species) => [species.id, species]));
  const getDecimalSeparator = () => (system.getLocales()[0]?.decimalSeparator === ',' ? ',' : '.');

  async function shareCsv(fileName: string, text: string) {
    try {
      await files.shareCsv(fileName, text);
    } catch {
      showToast({ kind: 'error', message: t('transfer.export.failed') });
    }
  }

  return {
    shareAllObservations: () =>
      shareCsv(
        `blahake-${today}.csv`,
        formatObservationsCsv(sortNewestFirst(observations), getSpeciesById(), {
          language,
          decimalSeparator: getDecimalSeparator(),
        }),
      ),
    shareArtportalenBatch: (batch: readonly ReportableObservation[], partNumber: number) =>
      shareCsv(
        `artportalen-${batch[0]?.observedOn}-${partNumber}.csv`,
        formatArtportalenCsv(batch, getSpeciesById(), getDecimalSeparator()),
      ),
  };
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { batchForArtportalen, formatArtportalenCsv, type ReportableObservation } from '@/lib/export/artportalenCsv';
import { formatObservationsCsv } from '@/lib/export/observationsCsv';
import { type DateRange, selectDefinitionObservations, selectRangeObservations } from '@/lib/export/scope';
import { getListId, type ListDefinition } from '@/lib/lists/tickLists';
import { listYears, sortNewestFirst } from '@/lib/observations/ticks';
import { findSite, findSpecies, getAllSites, getAllTowns } from '@/services/catalog';

import { useAdapters } from './useContainer';
import { useLanguage } from './useFormatters';
import { useCustomLists, useObservations } from './useRecords';
import { useShowToast } from './useToast';
import { useToday } from './useToday';

/** The lists that can be exported: the user's own, the year lists with the latest first, and the life list. */
export function useExportableLists(): { listId: string; name: string; definition: ListDefinition }[] {
  const { t } = useTranslation();
  const customLists = useCustomLists();
  const observations = useObservations();
  return useMemo(() => {
    const createEntry = (name: string, definition: ListDefinition) => ({
      listId: getListId(definition),
      name,
      definition,
    });
    return [
      ...customLists.map((list) => createEntry(list.name, { kind: 'custom', list })),
      ...listYears(observations).map((year) => createEntry(t('lists.yearList', { year }), { kind: 'year', year })),
      createEntry(t('lists.lifeList'), { kind: 'life' }),
    ];
  }, [customLists, observations, t]);
}

/** The Artportalen files for the list `listId`, or else for `range`, and the number of observations left out. */
export function useArtportalenBatches(range: DateRange, listId: string | undefined) {
  const observations = useObservations();
  const definition = useExportableLists().find((list) => list.listId === listId)?.definition;
  return useMemo(() => {
    const selected = definition
      ? selectDefinitionObservations(definition, observations, findSite)
      : selectRangeObservations(range, observations);
    const batches = batchForArtportalen(selected);
    return { batches, omittedCount: selected.length - batches.flat().length };
  }, [definition, observations, range]);
}

/** Functions that build a file and open the share sheet. A failure shows an error toast. */
export function useExport() {
  const { t } = useTranslation();
  const { files, system } = useAdapters();
  const showToast = useShowToast();
  const observations = useObservations();
  const language = useLanguage();
  const today = useToday();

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
        formatObservationsCsv(sortNewestFirst(observations), findSpecies, {
          language,
          decimalSeparator: getDecimalSeparator(),
        }),
      ),
    shareArtportalenBatch: (batch: readonly ReportableObservation[], partNumber: number) =>
      shareCsv(
        `artportalen-${batch[0]?.observedOn}-${partNumber}.csv`,
        formatArtportalenCsv(batch, { findSpecies, sites: getAllSites(), towns: getAllTowns() }, getDecimalSeparator()),
      ),
  };
}

import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/lib/formatting';
import { getListProgress, type ListCatalog, type ListDefinition, type ListProgress } from '@/lib/lists/tickLists';
import type { CustomListFields } from '@/lib/lists/types';
import { memoizeValue } from '@/lib/memoize';
import { findSite, getAllSpecies } from '@/services/catalog';

import { useFormatters } from './useFormatters';
import { useObservations } from './useRecords';

const getListCatalog = memoizeValue((): ListCatalog => ({
  allSpeciesIds: getAllSpecies().map(({ id }) => id),
  findSite,
}));

/** `definition` must keep its identity between renders. */
export function useListProgress(definition: ListDefinition): ListProgress {
  const observations = useObservations();
  return useMemo(() => getListProgress(definition, observations, getListCatalog()), [definition, observations]);
}

export function useListName(definition: ListDefinition): string {
  const { t } = useTranslation();
  if (definition.kind === 'life') return t('lists.lifeList');
  if (definition.kind === 'top') return t(`lists.topLists.${definition.topListId}`);
  return definition.kind === 'year' ? t('lists.yearList', { year: definition.year }) : definition.list.name;
}

/** Returns a function that summarizes a list's type and filters: "Trip · 1–7 May 2026". */
export function useDescribeList(): (list: CustomListFields) => string {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  return useCallback(
    ({ type, startDate, endDate, siteId }) =>
      joinDetails(
        t(`lists.types.${type}`),
        startDate && endDate && formatDateRange(startDate, endDate),
        startDate && !endDate && t('lists.fromDate', { date: formatDate(startDate) }),
        !startDate && endDate && t('lists.untilDate', { date: formatDate(endDate) }),
        siteId && t('lists.nearSite', { site: findSite(siteId)?.name ?? siteId }),
      ),
    [formatDate, formatDateRange, t],
  );
}

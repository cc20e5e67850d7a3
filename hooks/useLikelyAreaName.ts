import { useTranslation } from 'react-i18next';

import { getAllTowns } from '@/services/catalog';

import { useSetting } from './useSettings';

/** Names the area whose species count as likely. The towns are not loaded until `isNeeded`. */
export function useLikelyAreaName(isNeeded: boolean): string {
  const { t } = useTranslation();
  const countyCode = useSetting('countyCode');
  const town = isNeeded ? getAllTowns().find((candidate) => candidate.countyCode === countyCode) : undefined;
  return town?.county ?? t('common.sweden');
}

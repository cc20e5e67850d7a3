import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getDirectionsUrl } from '@/lib/explore/directions';
import type { NamedPlace } from '@/lib/explore/types';

import { useAdapters } from './useContainer';
import { useShowToast } from './useToast';

/** Returns a function that opens the system's maps app. It shows an error toast when there is none. */
export function useOpenDirections(): (destination: NamedPlace) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useShowToast();
  return (destination) => {
    system
      .openUrl(getDirectionsUrl(destination, Platform.OS))
      .catch(() => showToast({ kind: 'error', message: t('explore.directionsFailed') }));
  };
}

import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { AlertPayload } from '@/lib/alerts/types';
import { getSightingHref } from '@/lib/explore/sightingLink';

import { useAdapters } from './useContainer';

/** Returns a function that closes the screens above the tabs and opens Explore on an alert's sighting. */
export function useOpenAlert(): (alert: AlertPayload) => void {
  const router = useRouter();
  const { system } = useAdapters();
  return useCallback(
    (alert) => {
      const href = getSightingHref(alert, system.createId());
      // `navigate` would push a second set of tabs over an open screen.
      if (router.canDismiss()) router.dismissTo(href);
      else router.navigate(href);
    },
    [router, system],
  );
}

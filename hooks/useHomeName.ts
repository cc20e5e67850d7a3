import { useMemo } from 'react';

import { getHomeName } from '@/lib/alerts/settings';
import type { Coordinates } from '@/lib/catalog/types';
import { getAllSites, getAllTowns } from '@/services/catalog';

export function useHomeName(home: Coordinates | null): string | null {
  return useMemo(() => home && getHomeName(home, getAllSites(), getAllTowns()), [home]);
}

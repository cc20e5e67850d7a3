import { addDays } from 'date-fns/addDays';
import { useEffect } from 'react';

import { type CalendarDate, toLocalDate } from '@/lib/dates';
import { createTodayStore } from '@/stores/todayStore';

import { useAdapters, useAppStore } from './useContainer';
import { useOnForeground } from './useOnForeground';

/** Today's date in the device's time zone. */
export function useToday(): CalendarDate {
  return useAppStore(createTodayStore, (state) => state.today);
}

/** Keeps `useToday` current at midnight and after the app was suspended. Mount it once. */
export function useTodayRefresh(): void {
  const { system } = useAdapters();
  const { today, refreshToday } = useAppStore(createTodayStore, (state) => state);

  useOnForeground(refreshToday);
  useEffect(() => {
    const midnight = addDays(toLocalDate(today), 1);
    const timer = setTimeout(refreshToday, midnight.getTime() - system.getCurrentTime().getTime() + 100);
    return () => clearTimeout(timer);
  }, [refreshToday, system, today]);
}

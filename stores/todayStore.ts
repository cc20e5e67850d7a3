import { createStore } from 'zustand';

import { type CalendarDate, toCalendarDate } from '@/lib/dates';

import type { StoreFactory } from './container';

interface TodayState {
  today: CalendarDate;
  /** Reads the clock again and returns today's date. */
  refreshToday(): CalendarDate;
}

export const createTodayStore: StoreFactory<TodayState> = ({ adapters: { system } }) =>
  createStore((set) => ({
    today: toCalendarDate(system.getCurrentTime()),
    refreshToday() {
      const today = toCalendarDate(system.getCurrentTime());
      set({ today });
      return today;
    },
  }));

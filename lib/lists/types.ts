import type { CalendarDate } from '../dates';
import type { RecordInput, RecordMetadata } from '../records';

export const CUSTOM_LIST_TYPES = ['trip', 'site', 'project'] as const;
export type CustomListType = (typeof CUSTOM_LIST_TYPES)[number];

export interface CustomListFields {
  name: string;
  type: CustomListType;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  siteId: string | null;
  /** Null when the scope is all species. */
  speciesIds: string[] | null;
}

export type CustomList = CustomListFields & RecordMetadata;

export type CustomListInput = RecordInput<CustomListFields>;

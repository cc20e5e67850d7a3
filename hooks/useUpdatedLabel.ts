import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/lib/dates';
import type { FeedSnapshot } from '@/lib/explore/types';
import { formatTime } from '@/lib/formatting';

import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

/** Returns "Updated 08:42", with the date when `snapshot` is not from today. */
export function useUpdatedLabel(snapshot: FeedSnapshot | null): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (snapshot === null) return null;
  const date = toCalendarDate(new Date(snapshot.fetchedAt));
  const time = formatTime(snapshot.fetchedAt);
  return t('explore.feed.updated', { time: date === today ? time : `${formatDate(date, 'd MMM')} ${time}` });
}

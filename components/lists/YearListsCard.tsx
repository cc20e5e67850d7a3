import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useObservations } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { getYear } from '@/lib/dates';
import { listYears } from '@/lib/observations/ticks';

import { ListProgressRow } from './ListProgressRow';

const COLLAPSED_YEAR_COUNT = 2;

/** One automatic list for this year, and for each year with an observation. */
export function YearListsCard() {
  const { t } = useTranslation();
  const observations = useObservations();
  const currentYear = getYear(useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  const definitions = useMemo(
    () => [...new Set([currentYear, ...listYears(observations)])].map((year) => ({ kind: 'year' as const, year })),
    [currentYear, observations],
  );
  return (
    <Card isFlush>
      {definitions.slice(0, isExpanded ? undefined : COLLAPSED_YEAR_COUNT).map((definition) => (
        <ListProgressRow key={definition.year} definition={definition} />
      ))}
      {definitions.length > COLLAPSED_YEAR_COUNT && (
        <Button
          label={isExpanded ? t('lists.showFewerYears') : t('lists.showAllYears', { count: definitions.length })}
          aria-expanded={isExpanded}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

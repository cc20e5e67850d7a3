import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ExpandableRows } from '@/components/common/ExpandableRows';
import { MenuChip } from '@/components/common/MenuChip';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TabScreen } from '@/components/common/TabScreen';
import { ObservationRow } from '@/components/observations/ObservationRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useObservations } from '@/hooks/useRecords';
import { useStatistics } from '@/hooks/useStatistics';
import { listYears } from '@/lib/observations/ticks';

import { TopPlacesCard } from './TopPlacesCard';
import { TotalsCard } from './TotalsCard';
import { CumulativeCard, NewSpeciesPerMonthCard } from './TrendCards';
import { YearsCard } from './YearsCard';

function EmptyStats() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TabScreen title={t('common.tabs.stats')}>
      <EmptyState speciesId="carduelis-carduelis" message={t('stats.empty')}>
        <Button label={t('observations.logTitle')} icon={Plus} onPress={() => router.navigate('/observations/new')} />
        <Button label={t('stats.import')} variant="plain" onPress={() => router.navigate('/import')} />
      </EmptyState>
    </TabScreen>
  );
}

function Statistics({ years }: { years: number[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  // The chosen year's last observation can be deleted while the year is chosen.
  const year = years.find((candidate) => candidate === chosenYear) ?? null;
  const { summary, trend, yearTotals } = useStatistics(year);
  const newSpeciesCount = trend.newSpeciesCounts.reduce((total, count) => total + count, 0);
  const figure =
    year === null
      ? {
          figure: formatNumber(summary.speciesCount),
          caption: t('stats.allYearsCaption', { count: summary.speciesCount }),
        }
      : { figure: `+${newSpeciesCount}`, caption: t('stats.yearCaption', { count: newSpeciesCount, year }) };
  const yearOptions = [
    { value: null, label: t('stats.allYears') },
    ...years.map((value) => ({ value, label: String(value) })),
  ];

  return (
    <TabScreen
      title={t('common.tabs.stats')}
      figure={figure}
      action={<MenuChip title={t('stats.year')} value={year} options={yearOptions} onChange={setChosenYear} />}
    >
      <TotalsCard summary={summary} />
      <Fragment key={year}>
        {years.length === 0 ? (
          <EmptyState speciesId="carduelis-carduelis" message={t('stats.onlyPastTicks')} isCompact />
        ) : (
          <>
            <CumulativeCard trend={trend} />
            <NewSpeciesPerMonthCard trend={trend} />
            <YearsCard totals={yearTotals} selectedYear={year} />
          </>
        )}
        {summary.places.length > 0 && <TopPlacesCard places={summary.places} />}
        {summary.rarities.length > 0 && <SectionTitle title={t('stats.rarities')} />}
        <ExpandableRows
          items={summary.rarities}
          initialCount={5}
          renderItem={(observation) => <ObservationRow key={observation.id} observation={observation} />}
        />
      </Fragment>
    </TabScreen>
  );
}

export function StatsScreen() {
  const observations = useObservations();
  return observations.length === 0 ? <EmptyStats /> : <Statistics years={listYears(observations)} />;
}

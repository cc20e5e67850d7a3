import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { LinkRow } from '@/components/common/LinkRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TabScreen } from '@/components/common/TabScreen';
import { QuickLogButton } from '@/components/quickLog/QuickLogButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useCustomLists, useLifeList, useObservations } from '@/hooks/useRecords';
import { createTopListDefinition, getListId } from '@/lib/lists/tickLists';
import { compareStrings } from '@/lib/text';
import { getTopLists } from '@/services/catalog';

import { CustomListRow } from './CustomListRow';
import { LifeListCard } from './LifeListCard';
import { ListProgressRow } from './ListProgressRow';
import { YearListsCard } from './YearListsCard';

export function MyListsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const speciesCount = useLifeList().size;
  const observationCount = useObservations().length;
  const topListDefinitions = useMemo(() => getTopLists().map(createTopListDefinition), []);
  const customLists = [...useCustomLists()].sort((first, second) => compareStrings(second.createdAt, first.createdAt));

  return (
    <TabScreen
      title={t('common.tabs.lists')}
      action={<QuickLogButton />}
      figure={{ figure: formatNumber(speciesCount), caption: t('lists.lifeListCaption', { count: speciesCount }) }}
    >
      <LifeListCard />

      <SectionTitle title={t('lists.sections.top')} />
      <Card isFlush>
        {topListDefinitions.map((definition) => (
          <ListProgressRow key={getListId(definition)} definition={definition} />
        ))}
      </Card>

      <SectionTitle title={t('lists.sections.years')} />
      <YearListsCard />

      <SectionTitle title={t('lists.sections.custom')}>
        <Button
          label={t('lists.newList')}
          icon={Plus}
          variant="surface"
          isCompact
          onPress={() => router.navigate('/lists/edit')}
        />
      </SectionTitle>
      {customLists.map((list) => (
        <CustomListRow key={list.id} list={list} />
      ))}
      {customLists.length === 0 && (
        <Card isFlush>
          <EmptyState speciesId="grus-grus" message={t('lists.noCustomLists')} isCompact />
        </Card>
      )}

      <SectionTitle title={t('lists.sections.records')} />
      <Card isFlush>
        <LinkRow
          icon={History}
          title={t('lists.history.title')}
          subtitle={t('common.observationCount', { count: observationCount })}
          href="/history"
        />
        <LinkRow
          icon={ListPlus}
          title={t('lists.pastTicks.title')}
          subtitle={t('lists.pastTicks.hint')}
          href="/past-ticks"
        />
      </Card>
    </TabScreen>
  );
}

import { useRouter } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardList } from '@/components/common/CardList';
import type { IconSource } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { LinkRow } from '@/components/common/LinkRow';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { Text } from '@/components/common/Text';
import { FeedBanner } from '@/components/explore/FeedBanner';
import { FindRow } from '@/components/explore/FindRow';
import { ObservationRow } from '@/components/observations/ObservationRow';
import { QuickLogButton } from '@/components/quickLog/QuickLogButton';
import { useLanguage } from '@/hooks/useFormatters';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useObservations } from '@/hooks/useRecords';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { SITE_FINDS_RADIUS_KM, useSiteFinds } from '@/hooks/useSiteFinds';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import type { Site } from '@/lib/catalog/types';
import type { Find } from '@/lib/explore/finds';
import { isAtSite, SITE_RADIUS_KM } from '@/lib/lists/listTicks';
import { getLifeList, sortNewestFirst } from '@/lib/observations/ticks';
import type { Observation } from '@/lib/observations/types';
import { FLOATING_SHADOW, SPACING } from '@/theme';

import { SiteHeader } from './SiteHeader';

const PREVIEW_FIND_COUNT = 5;

type ListItem =
  | { type: 'findsTitle' | 'feedStatus' | 'showAll' | 'observationsTitle' | 'noObservations'; id?: undefined }
  | { type: 'find'; id: string; find: Find }
  | { type: 'observation'; id: string; observation: Observation };

function EmptyRow({ icon, message }: { icon: IconSource; message: string }) {
  return (
    <Row isCard title={message} titleVariant="body" titleColor="textSecondary" leading={<IconTile icon={icon} />} />
  );
}

function SiteSummary({ site }: { site: Site }) {
  const { t } = useTranslation();
  const description = useLanguage() === 'sv' ? site.swedishDescription : site.description;
  return (
    <View style={styles.summary}>
      <SiteHeader site={site} />
      <Card>
        <Text>{description}</Text>
      </Card>
      <Card isFlush>
        <LinkRow
          icon={ListPlus}
          title={t('explore.site.createList')}
          subtitle={t('explore.site.createListHint', { radiusKm: SITE_RADIUS_KM })}
          href={{ pathname: '/lists/edit', params: { siteId: site.id } }}
        />
      </Card>
    </View>
  );
}

function SiteActions({ site }: { site: Site }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openDirections = useOpenDirections();
  return (
    <View style={styles.actions}>
      <QuickLogButton
        isCompact={false}
        variant="secondary"
        style={styles.action}
        onPress={() => router.navigate({ pathname: '/quick-log', params: { siteId: site.id } })}
      />
      <Button
        label={t('explore.directions')}
        icon={Navigation}
        style={styles.action}
        onPress={() => openDirections(site)}
      />
    </View>
  );
}

/** Everything but the finds is bundled or stored on the device, so the screen works offline. */
export function SiteDetailScreen({ site }: { site: Site }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { feed, finds } = useSiteFinds(site);
  const updatedLabel = useUpdatedLabel(feed.snapshot);
  const [refreshFinds, isRefreshing] = useSingleFlight(feed.reloadFeed);
  const [areAllFindsShown, setAreAllFindsShown] = useState(false);
  const allObservations = useObservations();
  const observations = useMemo(
    () => sortNewestFirst(allObservations.filter((observation) => isAtSite(observation, site.id, site))),
    [allObservations, site],
  );
  const shownFinds = areAllFindsShown ? finds : finds.slice(0, PREVIEW_FIND_COUNT);

  const hasFeedProblem = feed.status === 'offline' || feed.status === 'failed';
  const items: ListItem[] = [
    { type: 'findsTitle' },
    ...(hasFeedProblem || finds.length === 0 ? [{ type: 'feedStatus' } as const] : []),
    ...shownFinds.map((find) => ({ type: 'find' as const, id: find.sighting.sightingId, find })),
    ...(shownFinds.length < finds.length ? [{ type: 'showAll' } as const] : []),
    { type: 'observationsTitle' },
    ...(observations.length === 0 ? [{ type: 'noObservations' } as const] : []),
    ...observations.map((observation) => ({ type: 'observation' as const, id: observation.id, observation })),
  ];

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'findsTitle':
        return (
          <SectionTitle title={t('explore.site.sightings')}>
            {updatedLabel !== null && <Text variant="secondary">{updatedLabel}</Text>}
          </SectionTitle>
        );
      case 'feedStatus':
        if (hasFeedProblem) return <FeedBanner feed={feed} />;
        if (feed.status !== 'loaded') return <SkeletonRows rowCount={2} />;
        return (
          <EmptyRow icon={Binoculars} message={t('explore.site.noSightings', { radiusKm: SITE_FINDS_RADIUS_KM })} />
        );
      case 'find':
        return <FindRow find={item.find} />;
      case 'showAll':
        return (
          <Button
            label={t('explore.site.showAll', { count: finds.length })}
            variant="surface"
            onPress={() => setAreAllFindsShown(true)}
          />
        );
      case 'observationsTitle':
        return (
          <SectionTitle title={t('explore.site.observations')}>
            {observations.length > 0 && (
              <Text variant="secondary">{t('common.speciesCount', { count: getLifeList(observations).size })}</Text>
            )}
          </SectionTitle>
        );
      case 'noObservations':
        return <EmptyRow icon={NotebookPen} message={t('explore.site.noObservations')} />;
      case 'observation':
        return <ObservationRow observation={item.observation} omit="place" />;
    }
  }

  return (
    <Screen
      hasOwnScrolling
      floatingHeader={<IconButton icon={ChevronLeft} label={t('common.back')} style={styles.back} onPress={goBack} />}
      floatingTitle={site.name}
      footer={<SiteActions site={site} />}
    >
      <CardList
        data={items}
        keyExtractor={(item) => `${item.type}/${item.id ?? ''}`}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={<SiteSummary site={site} />}
        refreshing={isRefreshing}
        onRefresh={() => void refreshFinds()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { boxShadow: FLOATING_SHADOW },
  summary: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  action: { flexGrow: 1, maxWidth: '100%' },
});

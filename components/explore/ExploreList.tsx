import { type ReactElement, useMemo } from 'react';

import { CardList } from '@/components/common/CardList';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SiteRow } from '@/components/sites/SiteRow';
import type { ListedSite } from '@/hooks/useExploreContent';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { Find } from '@/lib/explore/finds';

import { FindRow } from './FindRow';

type ListItem =
  | { type: 'find'; key: string; find: Find }
  | { type: 'title'; key: string; title: string }
  | { type: 'site'; key: string; site: ListedSite };

interface ExploreListProps {
  header: ReactElement | null;
  finds: readonly Find[];
  sites: readonly ListedSite[];
  /** The heading between the finds and the sites. */
  sitesTitle: string | null;
  onRefresh(): Promise<unknown>;
}

function renderItem({ item }: { item: ListItem }) {
  if (item.type === 'find') return <FindRow find={item.find} />;
  if (item.type === 'site') return <SiteRow site={item.site.item} distanceKm={item.site.distanceKm} />;
  return <SectionTitle title={item.title} />;
}

/** The text equivalent of the map: its finds, then its sites. */
export function ExploreList({ header, finds, sites, sitesTitle, onRefresh }: ExploreListProps) {
  const [refreshList, isRefreshing] = useSingleFlight(onRefresh);
  const items = useMemo(
    (): ListItem[] => [
      ...finds.map((find) => ({ type: 'find' as const, key: `find/${find.sighting.sightingId}`, find })),
      ...(sitesTitle !== null && sites.length > 0 ? [{ type: 'title' as const, key: 'title', title: sitesTitle }] : []),
      ...sites.map((site) => ({ type: 'site' as const, key: `site/${site.item.id}`, site })),
    ],
    [finds, sites, sitesTitle],
  );
  return (
    <CardList
      testID="explore-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
    />
  );
}

import Building2 from 'lucide-react-native/icons/building-2';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Sheet } from '@/components/common/Sheet';
import { useAppStore } from '@/hooks/useContainer';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useObservations } from '@/hooks/useRecords';
import { useScrollResetRef } from '@/hooks/useScrollResetRef';
import { joinDetails } from '@/lib/formatting';
import { getDistanceKm, hasCoordinates } from '@/lib/geography';
import type { Observation, ObservationPlace } from '@/lib/observations/types';
import { createSitePlace, createTownPlace } from '@/lib/places/placeNames';
import type { PlaceMatch } from '@/lib/places/placeSearch';
import { listRecentPlaces, suggestSites } from '@/lib/places/placeSuggestions';
import { getAllSites } from '@/services/catalog';
import { createLocationStore } from '@/stores/locationStore';
import { SPACING } from '@/theme';

import { SITE_ICONS } from './siteIcons';

const RECENT_PLACE_COUNT = 4;

type PickerItem = PlaceMatch | { kind: 'recent'; place: Observation } | { kind: 'title'; title: string };

interface PlaceListProps {
  /** Leaves out towns and the user's own places. */
  isSitesOnly?: boolean;
  onSelect(place: ObservationPlace): void;
}

function PlaceList({ isSitesOnly, onSelect }: PlaceListProps) {
  const { t } = useTranslation();
  const { formatDistance, formatRelativeDate } = useFormatters();
  const observations = useObservations();
  const lastFix = useAppStore(createLocationStore, (state) => state.lastFix);
  const [query, setQuery] = useState('');
  const listRef = useScrollResetRef<PickerItem>(query);
  const matches = usePlaceSearch(query)?.filter((match) => !isSitesOnly || match.kind === 'site');

  const suggestions = useMemo((): PickerItem[] => {
    const recentPlaces = isSitesOnly ? [] : listRecentPlaces(observations, RECENT_PLACE_COUNT);
    const { isNearby, sites } = suggestSites(getAllSites(), lastFix);
    const recentTitle: PickerItem[] =
      recentPlaces.length > 0 ? [{ kind: 'title', title: t('common.places.recent') }] : [];
    return [
      ...recentTitle,
      ...recentPlaces.map((place) => ({ kind: 'recent' as const, place })),
      { kind: 'title', title: t(isNearby ? 'common.places.nearby' : 'common.places.featured') },
      ...sites.map((place) => ({ kind: 'site' as const, place })),
    ];
  }, [isSitesOnly, lastFix, observations, t]);

  function describeItem({ kind, place }: Exclude<PickerItem, { kind: 'title' }>) {
    if (kind === 'recent') {
      const { lat, lng, siteId, placeName } = place;
      return { icon: History, subtitle: formatRelativeDate(place.observedOn), place: { lat, lng, siteId, placeName } };
    }
    const subtitle = joinDetails(t(`common.placeTypes.${kind === 'site' ? place.type : 'town'}`), place.municipality);
    if (kind === 'town') return { icon: Building2, subtitle, place: createTownPlace(place) };
    return { icon: SITE_ICONS[place.type], subtitle, place: createSitePlace(place) };
  }

  function renderItem({ item }: { item: PickerItem }) {
    if (item.kind === 'title') return <SectionTitle title={item.title} />;
    const { icon, subtitle, place } = describeItem(item);
    return (
      <Row
        isCard
        title={place.placeName}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={item.kind === 'site' ? 'site' : 'primary'} />}
        value={lastFix && hasCoordinates(place) ? formatDistance(getDistanceKm(lastFix, place)) : undefined}
        onPress={() => onSelect(place)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t(isSitesOnly ? 'common.places.searchSites' : 'common.places.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <CardList<PickerItem>
        ref={listRef}
        data={matches ?? suggestions}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        ListEmptyComponent={<EmptyState speciesId="ardea-cinerea" message={t('common.places.noMatch')} isCompact />}
      />
    </>
  );
}

interface PlacePickerSheetProps extends PlaceListProps {
  title: string;
  isVisible: boolean;
  onClose(): void;
}

/** Picks a site, a town or one of the user's recent places from the bundled data. It closes on a choice. */
export function PlacePickerSheet({ title, isVisible, isSitesOnly, onSelect, onClose }: PlacePickerSheetProps) {
  return (
    <Sheet title={title} isVisible={isVisible} isTall onClose={onClose}>
      <PlaceList
        isSitesOnly={isSitesOnly}
        onSelect={(place) => {
          onSelect(place);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gap },
});

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useExploreArea } from '@/hooks/useExploreArea';
import type { ExploreContent, ListedSite } from '@/hooks/useExploreContent';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import type { Find } from '@/lib/explore/finds';
import { joinDetails } from '@/lib/formatting';
import { SPACING } from '@/theme';

import { AreaNotices } from './AreaNotices';
import { ExploreList } from './ExploreList';
import { FindSheet } from './FindSheet';
import { FocusedFind } from './FocusedFind';
import { LocationPrompt } from './LocationPrompt';

interface SheetView {
  /** A new key scrolls the list to its top. */
  key: string;
  title: string;
  subtitle: string;
  header: ReactElement;
  finds: readonly Find[];
  sites: readonly ListedSite[];
  sitesTitle: string | null;
}

interface ExploreSheetProps extends Omit<ComponentProps<typeof FindSheet>, 'title' | 'subtitle' | 'children'> {
  content: ExploreContent;
  /** The ids of the sightings or sites of a pressed cluster. */
  selectedIds: readonly string[];
  onClearSelection(): void;
  onClearFocus(): void;
}

/** The sheet of the Explore tab. It shows a focused sighting, a selection, the location prompt or the whole area. */
export function ExploreSheet({
  content,
  selectedIds,
  onClearSelection,
  onClearFocus,
  ...sheetProps
}: ExploreSheetProps) {
  const { t } = useTranslation();
  const { area, preferences, refreshPosition } = useExploreArea();
  const { chosenPlace, radiusKm, layerFilter, isMissingOnly } = preferences;
  const { feed, finds, sites, focusedFind } = content;
  const updatedLabel = useUpdatedLabel(feed.snapshot);
  // In large text the subtitle scrolls with the list, because a fixed one would fill the collapsed sheet.
  const isStacked = useIsStackedLayout();

  function getFocusView(): SheetView | null {
    if (!focusedFind) return null;
    return {
      key: 'focus',
      title: t('explore.focus.title'),
      subtitle: t('explore.focus.subtitle'),
      header: <FocusedFind find={focusedFind} onClose={onClearFocus} />,
      finds: [],
      sites: [],
      sitesTitle: null,
    };
  }

  function getSelectionView(): SheetView | null {
    const selectedFinds = finds.filter(({ sighting }) => selectedIds.includes(sighting.sightingId));
    const selectedSites = sites.filter(({ item }) => selectedIds.includes(item.id));
    const count = selectedFinds.length + selectedSites.length;
    if (count === 0) return null;
    return {
      key: selectedIds.join(),
      title: t(selectedFinds.length > 0 ? 'explore.selection.finds' : 'explore.selection.sites', { count }),
      subtitle: selectedFinds[0]?.sighting.placeName ?? selectedSites[0]?.item.municipality ?? '',
      header: (
        <Button
          label={t('explore.selection.clear')}
          variant="secondary"
          isCompact
          style={styles.clear}
          onPress={onClearSelection}
        />
      ),
      finds: selectedFinds,
      sites: selectedSites,
      sitesTitle: null,
    };
  }

  function getPromptView(): SheetView {
    return {
      key: 'prompt',
      title: t('explore.location.title'),
      subtitle: t('explore.location.subtitle'),
      header: <LocationPrompt />,
      finds,
      sites,
      sitesTitle: t('common.places.featured'),
    };
  }

  function getAreaTitle(): string {
    if (layerFilter === 'sites') return t('explore.sheet.siteCount', { count: sites.length });
    if (feed.snapshot === null) return t('explore.sheet.findsUnknown');
    return t(isMissingOnly ? 'explore.sheet.missingCount' : 'explore.sheet.findCount', { count: finds.length });
  }

  function getAreaView(): SheetView {
    const areaLabel = chosenPlace
      ? t('explore.sheet.aroundPlace', { name: chosenPlace.name })
      : t('explore.sheet.aroundDevice');
    return {
      key: [areaLabel, radiusKm, layerFilter, isMissingOnly].join(),
      title: getAreaTitle(),
      subtitle: joinDetails(areaLabel, layerFilter !== 'sites' && updatedLabel),
      header: <AreaNotices content={content} />,
      finds,
      sites,
      sitesTitle: layerFilter === 'both' ? t('explore.sheet.siteCount', { count: sites.length }) : null,
    };
  }

  function refreshArea() {
    void refreshPosition();
    return feed.reloadFeed();
  }

  const { key, title, subtitle, header, ...listProps } =
    getSelectionView() ?? getFocusView() ?? (area ? getAreaView() : getPromptView());
  return (
    <FindSheet {...sheetProps} title={title} subtitle={isStacked ? null : subtitle}>
      <ExploreList
        key={key}
        {...listProps}
        header={
          <>
            {isStacked && (
              <Text variant="secondary" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
            {header}
          </>
        }
        onRefresh={refreshArea}
      />
    </FindSheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingHorizontal: SPACING.titleInset, paddingBottom: SPACING.gap },
  clear: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gap },
});

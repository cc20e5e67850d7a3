import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { useAdapters } from '@/hooks/useContainer';
import { useExploreArea } from '@/hooks/useExploreArea';
import type { ExploreContent } from '@/hooks/useExploreContent';
import { RADIUS_OPTIONS_KM } from '@/lib/explore/types';
import { SPACING } from '@/theme';

import { FeedBanner } from './FeedBanner';

function EmptyArea({ subject }: { subject: 'finds' | 'sites' }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useExploreArea();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((radiusKm) => radiusKm > preferences.radiusKm);
  return (
    <EmptyState
      isCompact
      speciesId={subject === 'finds' ? 'ardea-cinerea' : 'buteo-buteo'}
      message={t(`explore.empty.${subject}${widerRadiusKm ? '' : 'AtMaxRadius'}`, { radiusKm: preferences.radiusKm })}
    >
      {widerRadiusKm && (
        <Button
          isCompact
          variant="secondary"
          label={t('explore.empty.widen', { radiusKm: widerRadiusKm })}
          onPress={() => updatePreferences({ radiusKm: widerRadiusKm })}
        />
      )}
    </EmptyState>
  );
}

/** What takes the place of the finds when there are none to list. */
function FindsPlaceholder({ content: { feed, areaFindCount } }: { content: ExploreContent }) {
  const { t } = useTranslation();
  const { updatePreferences } = useExploreArea();
  if (areaFindCount > 0) {
    return (
      <EmptyState isCompact speciesId="luscinia-svecica" message={t('explore.empty.missing')}>
        <Button
          isCompact
          variant="secondary"
          label={t('explore.empty.showAll')}
          onPress={() => updatePreferences({ isMissingOnly: false })}
        />
      </EmptyState>
    );
  }
  if (feed.status === 'loading') return <SkeletonRows />;
  return feed.status === 'loaded' ? <EmptyArea subject="finds" /> : null;
}

/** The banners and the loading or empty state above the rows of an area. */
export function AreaNotices({ content }: { content: ExploreContent }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { preferences, locationStatus, isApproximate, isLocating, followDevice } = useExploreArea();
  const isFollowingDevice = preferences.chosenPlace === null;
  const hasFindLayer = preferences.layerFilter !== 'sites';
  const hasFeedBanner = content.feed.status === 'offline' || content.feed.status === 'failed';
  return (
    <>
      {hasFindLayer && hasFeedBanner && (
        <View style={styles.notice}>
          <FeedBanner feed={content.feed} />
        </View>
      )}
      {isFollowingDevice && locationStatus === 'unavailable' && (
        <View style={styles.notice}>
          <Banner
            icon={LocateOff}
            message={t('explore.location.lastKnown')}
            action={{ label: t('explore.location.retry'), isBusy: isLocating, onPress: () => void followDevice() }}
          />
        </View>
      )}
      {isFollowingDevice && locationStatus === 'located' && isApproximate && (
        <View style={styles.notice}>
          <Banner
            icon={Radar}
            message={t('explore.location.approximate')}
            action={{ label: t('explore.location.settings'), onPress: () => void system.openSettings() }}
          />
        </View>
      )}
      {hasFindLayer && content.finds.length === 0 && (
        <View style={styles.notice}>
          <FindsPlaceholder content={content} />
        </View>
      )}
      {!hasFindLayer && content.sites.length === 0 && <EmptyArea subject="sites" />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});

import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { Feed } from '@/hooks/useFinds';

/** Says why the feed is not current. It renders nothing while the feed works. */
export function FeedBanner({ feed: { status, snapshot, reloadFeed } }: { feed: Feed }) {
  const { t } = useTranslation();
  if (status === 'offline') {
    return <Banner icon={CloudOff} message={t(snapshot ? 'explore.feed.offlineCached' : 'explore.feed.offline')} />;
  }
  if (status !== 'failed') return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone="error"
      message={t(snapshot ? 'explore.feed.failedCached' : 'explore.feed.failed')}
      action={{ label: t('common.retry'), onPress: () => void reloadFeed() }}
    />
  );
}

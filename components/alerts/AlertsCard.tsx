import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { useAppStore } from '@/hooks/useContainer';
import { useHomeName } from '@/hooks/useHomeName';
import { useUserId } from '@/hooks/useRecords';
import { useUnreadAlertCount } from '@/hooks/useUnreadAlertCount';
import { createAlertSettingsStore } from '@/stores/alertSettingsStore';

export function AlertsCard() {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  const unreadCount = useUnreadAlertCount();
  const { settings, permission } = useAppStore(createAlertSettingsStore, (state) => state);
  const place = useHomeName(settings?.home ?? null);
  const isBlocked = permission === 'denied' || permission === 'undetermined';

  function describeSettings() {
    if (isGuest) return t('alerts.card.guest');
    if (!settings) return undefined;
    if (!settings.enabled) return t('alerts.card.off');
    if (isBlocked) return t('alerts.card.blocked');
    return t('alerts.card.on', { level: t(`alerts.levels.${settings.level}`), radiusKm: settings.radiusKm, place });
  }

  const unreadBadge = unreadCount > 0 && (
    <Badge label={t('alerts.card.unread', { count: unreadCount })} icon={BellRing} tone="primary" />
  );
  return (
    <Card isFlush>
      {!isGuest && <LinkRow icon={Inbox} title={t('alerts.inbox.title')} badges={unreadBadge} href="/alerts" />}
      <LinkRow
        icon={isGuest || (settings?.enabled && !isBlocked) ? BellRing : BellOff}
        title={t('alerts.settings.title')}
        subtitle={describeSettings()}
        href="/alerts/settings"
      />
    </Card>
  );
}

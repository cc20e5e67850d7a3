import Bird from 'lucide-react-native/icons/bird';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { FLOATING_SHADOW, SPACING } from '@/theme';

import {
  type DevNotification,
  dismissNotification,
  pressNotification,
  useDevNotifications,
} from '../adapters/notifications';

const BANNER_DURATION_MS = 20_000;

function NotificationBanner({ notification }: { notification: DevNotification }) {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(() => dismissNotification(notification), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return (
    <Row
      isCard
      title={notification.title}
      titleVariant="bodyStrong"
      subtitle={notification.body}
      leading={<IconTile icon={Bird} />}
      action={
        <IconButton
          icon={X}
          label={t('common.close')}
          size={32}
          background="background"
          onPress={() => dismissNotification(notification)}
        />
      }
      style={styles.banner}
      onPress={() => pressNotification(notification)}
    />
  );
}

/** Simulates the banners that a phone shows over the app. */
export function NotificationBanners() {
  const notifications = useDevNotifications((state) => state.notifications);
  if (notifications.length === 0) return null;
  return (
    <View role="region" aria-label="Notifications" style={styles.banners}>
      {notifications.map((notification) => (
        <NotificationBanner key={notification.payload.alertId} notification={notification} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { position: 'absolute', top: SPACING.gap, left: SPACING.gap, right: SPACING.gap, gap: SPACING.gap },
  banner: { boxShadow: FLOATING_SHADOW },
});

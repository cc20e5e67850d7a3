import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useTheme';

import { useDevNotifications } from '../adapters/notifications';
import { useDevSettings } from '../devSettings';
import { MenuSheet } from './MenuSheet';
import { NotificationBanners } from './NotificationBanners';

/** The menu is outside the router, which provides the insets. A browser has none. */
const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const LABEL_SIZE = 12;
const TAB_LENGTH = 92;
/** Narrower than the margin beside a card's content, so that the tab covers no control. */
const TAB_THICKNESS = 16;

/** What the development entry draws over the app: the simulated phone's notifications, and the menu behind its tab. */
export function DevMenu() {
  const backgroundColor = useColors().rarityContainer;
  const { isMenuVisible, fontScale } = useDevSettings();
  const [isOpen, setIsOpen] = useState(false);
  // The label keeps its size when the simulated phone scales text.
  const labelStyle = { fontSize: LABEL_SIZE / fontScale, lineHeight: TAB_THICKNESS / fontScale };

  // The open menu would cover a new notification.
  useEffect(
    () =>
      useDevNotifications.subscribe((state, previousState) => {
        if (state.notifications.length > previousState.notifications.length) setIsOpen(false);
      }),
    [],
  );

  return (
    <SafeAreaInsetsContext value={ZERO_INSETS}>
      {isMenuVisible && (
        <View role="region" aria-label="Development" style={styles.anchor}>
          <Touchable
            aria-label="Sample data: open the development menu"
            style={[styles.tab, { backgroundColor }]}
            onPress={() => setIsOpen(true)}
          >
            <Text variant="captionStrong" color="onRarityContainer" numberOfLines={1} style={labelStyle}>
              Sample data
            </Text>
          </Touchable>
        </View>
      )}
      {isOpen && <MenuSheet onClose={() => setIsOpen(false)} />}
      <NotificationBanners />
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: '38%', left: 0 },
  tab: {
    position: 'absolute',
    width: TAB_LENGTH,
    height: TAB_THICKNESS,
    left: (TAB_THICKNESS - TAB_LENGTH) / 2,
    alignItems: 'center',
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    transform: [{ rotate: '-90deg' }],
  },
});

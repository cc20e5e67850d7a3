import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Bird from 'lucide-react-native/icons/bird';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import User from 'lucide-react-native/icons/user';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { IntroductionScreen } from '@/components/introduction/IntroductionScreen';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSettings';
import { useColors } from '@/hooks/useTheme';
import { useUnreadAlertCount } from '@/hooks/useUnreadAlertCount';
import { RADII } from '@/theme';

const TABS = [
  { routeName: 'index', labelKey: 'explore', icon: MapIcon },
  { routeName: 'species', labelKey: 'species', icon: Bird },
  { routeName: 'lists', labelKey: 'lists', icon: ListChecks },
  { routeName: 'stats', labelKey: 'stats', icon: ChartColumn },
  { routeName: 'profile', labelKey: 'profile', icon: User },
] as const;

const MAX_BADGE_COUNT = 9;
/** iOS has no trait for a tab, and would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** Leaves the first screen time to appear before the other tabs are prepared, one at a time. */
const PRELOAD_INTERVAL_MS = 400;

function getTabColor(isSelected: boolean) {
  return isSelected ? 'primary' : 'textSecondary';
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const unreadAlertCount = useUnreadAlertCount();
  // Five labels do not fit beside each other in very large text, so the icons grow instead.
  const hasLabels = !useIsStackedLayout();

  useEffect(() => {
    function preloadTab(routeName: string) {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== routeName) navigation.preload(routeName);
    }
    const timers = TABS.slice(1).map(({ routeName }, index) =>
      setTimeout(preloadTab, (index + 1) * PRELOAD_INTERVAL_MS, routeName),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = getTabColor(isSelected);
          const label = t(`common.tabs.${labelKey}`);
          const badgeCount = routeName === 'profile' ? unreadAlertCount : 0;
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? t('common.tabs.withUnread', { label, count: badgeCount }) : label}
              style={styles.tab}
              onPress={() => selectTab(routeName)}
            >
              <View
                style={[
                  styles.pill,
                  !hasLabels && styles.largePill,
                  isSelected && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon source={icon} size={hasLabels ? 22 : 30} color={color} />
                {badgeCount > 0 && (
                  <View style={[styles.badge, { backgroundColor: colors.error }]}>
                    <Text variant="captionStrong" color="onError" maxFontSizeMultiplier={1.2}>
                      {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </Text>
                  </View>
                )}
              </View>
              {hasLabels && (
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={color}
                  maxFontSizeMultiplier={1.15}
                  numberOfLines={1}
                >
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator() {
  if (!useSetting('hasSeenIntroduction')) return <IntroductionScreen />;
  return (
    <Tabs screenOptions={{ headerShown: false, freezeOnBlur: true }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', paddingHorizontal: 4 },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  largePill: { height: 46 },
  badge: {
    position: 'absolute',
    top: -3,
    left: 32,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
  },
});

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { AlertListener } from '@/components/alerts/AlertListener';
import { SyncScheduler } from '@/components/account/SyncScheduler';
import { useIsMotionReduced } from '@/hooks/useLayout';
import { useColors, useColorSchemeName } from '@/hooks/useTheme';
import { useTodayRefresh } from '@/hooks/useToday';

import { ToastHost } from './ToastHost';

export function RootNavigator() {
  const backgroundColor = useColors().background;
  const animation = useIsMotionReduced() ? 'none' : 'default';
  useTodayRefresh();
  return (
    <>
      <StatusBar style={useColorSchemeName() === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }} />
      <SyncScheduler />
      <AlertListener />
      <ToastHost />
    </>
  );
}

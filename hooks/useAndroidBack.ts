import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `handler` instead of navigating. Null restores the default. */
export function useAndroidBack(handler: (() => void) | null): void {
  const isEnabled = useIsFocused() && handler !== null && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => handler?.());
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

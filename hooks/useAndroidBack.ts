import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `handler` instead of navigating. Null restores the default. */
export function useAndroidBack(handler: (() => void) | null): void {
  const navigation = useNavigation();
  const isEnabled = handler !== null && Platform.OS === 'android';
  // The focus is read at the press, because subscribing to it would render the screen again at each tab switch.
  const handleBack = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    handler?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}

import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, useWindowDimensions } from 'react-native';

export interface DeviceLocale {
  languageCode: string | null;
  decimalSeparator: string | null;
}

export interface SystemAdapter {
  getCurrentTime(): Date;
  createId(): string;
  /** The user's preferred locales, most preferred first. */
  getLocales(): DeviceLocale[];
  useFontScale(): number;
  announceMessage(message: string): void;
  isScreenReaderEnabled(): Promise<boolean>;
  playHaptic(kind: 'success' | 'selection'): void;
  /** Applies the app's theme to native views, such as the keyboard and the date dialog. */
  setColorScheme(theme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<unknown>;
}

export const systemAdapter: SystemAdapter = {
  getCurrentTime: () => new Date(),
  createId: randomUUID,
  getLocales,
  useFontScale: () => useWindowDimensions().fontScale,
  announceMessage: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  playHaptic(kind) {
    const feedback =
      kind === 'success'
        ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        : Haptics.selectionAsync();
    // Some devices have no haptic engine.
    feedback.catch(() => undefined);
  },
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplashScreen: SplashScreen.hide,
  openUrl: Linking.openURL,
  openSettings: Linking.openSettings,
};

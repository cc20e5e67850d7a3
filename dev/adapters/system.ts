import { type SystemAdapter, systemAdapter } from '@/services/device/system';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/theme';

import { useDevSettings } from '../devSettings';

const fontScaleSheet = document.head.appendChild(document.createElement('style'));

// Chromium applies text-size-adjust in its mobile emulation, where it scales text as a phone's font setting does.
function applyFontScale() {
  const { fontScale } = useDevSettings.getState();
  const cappedRules = Object.entries(MAX_FONT_SCALES).map(([variant, maxScale]) => {
    const { fontSize } = TEXT_STYLES[variant as TextVariant];
    return `[style*="font-size: ${fontSize}px"] { text-size-adjust: ${Math.min(fontScale, maxScale) * 100}% }`;
  });
  fontScaleSheet.textContent = [`:root { text-size-adjust: ${fontScale * 100}% }`, ...cappedRules].join(' ');
}
applyFontScale();
useDevSettings.subscribe(applyFontScale);

export const devSystemAdapter: SystemAdapter = {
  ...systemAdapter,
  useFontScale: () => useDevSettings((settings) => settings.fontScale),
  setColorScheme: () => undefined,
  // A browser's screen reader follows the status and alert roles instead.
  announceMessage: () => undefined,
  isScreenReaderEnabled: async () => false,
  playHaptic: () => undefined,
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  // The simulated user allows everything in the system settings, and returns to the app.
  async openSettings() {
    useDevSettings.setState({ locationPermission: 'granted', notificationPermission: 'granted' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

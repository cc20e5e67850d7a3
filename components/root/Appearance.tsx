import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useAdapters } from '@/hooks/useContainer';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { resolveLanguage } from '@/lib/language';
import { createI18n } from '@/locales/i18n';
import type { Settings } from '@/stores/settingsStore';

type AppearanceProps = Pick<Settings, 'theme' | 'language'> & { children: ReactNode };

/** Provides the colour scheme and the strings, resolving `system` from the device. */
export function Appearance({ theme, language, children }: AppearanceProps) {
  const { system } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const i18n = useMemo(() => createI18n(resolveLanguage(language, system.getLocales())), [language, system]);
  useEffect(() => system.setColorScheme(theme), [system, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ColorSchemeContext>
    </I18nextProvider>
  );
}

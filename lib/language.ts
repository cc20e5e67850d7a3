import type { Language } from './catalog/types';

/** For `system`, returns the first of `deviceLocales` that the app supports, or else English. */
export function resolveLanguage(
  setting: Language | 'system',
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (setting !== 'system') return setting;
  const locale = deviceLocales.find(({ languageCode }) => languageCode === 'sv' || languageCode === 'en');
  return locale?.languageCode === 'sv' ? 'sv' : 'en';
}

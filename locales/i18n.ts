import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/lib/catalog/types';
import { formatNumber } from '@/lib/formatting';

import { ENGLISH_STRINGS } from './en';
import { SWEDISH_STRINGS } from './sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}

/** The annotation makes a missing Swedish string a type error. */
const STRINGS: Record<Language, typeof ENGLISH_STRINGS> = { en: ENGLISH_STRINGS, sv: SWEDISH_STRINGS };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language] } },
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', (value: number) => formatNumber(value, language));
  return instance;
}

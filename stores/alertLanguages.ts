import type { NotificationLanguages } from '@/lib/alerts/types';
import { resolveLanguage } from '@/lib/language';

import type { Container } from './container';
import { createSettingsStore } from './settingsStore';

export function getNotificationLanguages({ adapters, resolve }: Container): NotificationLanguages {
  const { language, speciesNameLanguage } = resolve(createSettingsStore).getState().settings;
  return { language: resolveLanguage(language, adapters.system.getLocales()), speciesNameLanguage };
}

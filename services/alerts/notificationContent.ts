import type { InboxAlert, NotificationLanguages } from '@/lib/alerts/types';
import { formatDate } from '@/lib/formatting';
import { convertIdToScientificName, getSpeciesName } from '@/lib/species/speciesNames';
import { createI18n } from '@/locales/i18n';
import { findSpecies } from '@/services/catalog';
import type { NotificationContent } from '@/services/device/notifications';

/** Writes the local notification for `alert`. It needs no React, because the background check has no screen. */
export function createNotificationContent(
  { sentAt, isRead, pushStatus, ...payload }: InboxAlert,
  { language, speciesNameLanguage }: NotificationLanguages,
): NotificationContent {
  const species = findSpecies(payload.speciesId);
  const name = species ? getSpeciesName(species, speciesNameLanguage) : convertIdToScientificName(payload.speciesId);
  const kind = species?.rarityClass === 'unusual' ? 'unusual' : 'rare';
  return {
    title: createI18n(language).t(`alerts.notification.${kind}`, { name }),
    body: [payload.placeName, formatDate(payload.observedOn, language, 'd MMM')].filter(Boolean).join(', '),
    payload,
  };
}

import type { Language } from '../common/field-schemas.js';
import type { PushPayload } from '../push/push-sender.js';
import type { SightingInput } from '../sightings/ingestion.service.js';

const TITLE_PREFIXES = {
  sv: { rare: 'Raritet', unusual: 'Ovanlig art' },
  en: { rare: 'Rarity', unusual: 'Unusual bird' },
};

export function createPushPayload(alertId: string, sighting: SightingInput, language: Language): PushPayload {
  const { sightingId, species, lat, lng, observedOn, placeName } = sighting;
  const prefix = TITLE_PREFIXES[language][species.rarityClass === 'rare' ? 'rare' : 'unusual'];
  return {
    alertId,
    sightingId,
    speciesId: species.id,
    lat,
    lng,
    observedOn,
    placeName,
    title: `${prefix}: ${language === 'sv' ? species.swedishName : species.englishName}`,
    body: [placeName, observedOn].filter(Boolean).join(', '),
  };
}

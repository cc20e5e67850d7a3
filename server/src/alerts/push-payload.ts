import type { Language } from '../common/field-schemas.js';
import { capitalizeText } from '../common/text.js';
import type { PushPayload } from '../push/push-sender.js';
import type { SightingInput } from '../sightings/ingestion.service.js';

const TITLE_PREFIXES = {
  sv: { rare: 'Raritet', unusual: 'Ovanlig art' },
  en: { rare: 'Rarity', unusual: 'Unusual bird' },
};

export interface PushLanguages {
  language: Language;
  speciesNameLanguage: Language;
}

export function createPushPayload(alertId: string, sighting: SightingInput, languages: PushLanguages): PushPayload {
  const { sightingId, species, lat, lng, observedOn, placeName } = sighting;
  const prefix = TITLE_PREFIXES[languages.language][species.rarityClass === 'rare' ? 'rare' : 'unusual'];
  const name = languages.speciesNameLanguage === 'sv' ? species.swedishName : species.englishName;
  return {
    alertId,
    sightingId,
    speciesId: species.id,
    lat,
    lng,
    observedOn,
    placeName,
    title: `${prefix}: ${capitalizeText(name)}`,
    body: [placeName, observedOn].filter(Boolean).join(', '),
  };
}

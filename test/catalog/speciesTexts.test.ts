import similarSpeciesJson from '@/assets/catalog/similar-species.json';
import englishTextsJson from '@/assets/catalog/species-texts.en.json';
import swedishTextsJson from '@/assets/catalog/species-texts.sv.json';
import speciesJson from '@/assets/catalog/species.json';
import topListsJson from '@/assets/catalog/top-lists.json';

type TextsBySpeciesId = Record<string, { identification: string; voice?: string }>;

const MAX_SIMILAR_SPECIES = 5;

const swedishTexts: TextsBySpeciesId = swedishTextsJson;
const englishTexts: TextsBySpeciesId = englishTextsJson;
const similarIdsBySpeciesId: Record<string, string[]> = similarSpeciesJson;
const speciesIds = speciesJson.map(({ id }) => id);
const list300Ids = topListsJson.find(({ id }) => id === 'list300')?.speciesIds ?? [];

function listIdsWithVoice(texts: TextsBySpeciesId): string[] {
  return speciesIds.filter((id) => texts[id]?.voice?.trim());
}

function listIdsWhereSimilar(predicate: (similarIds: string[], speciesId: string) => boolean): string[] {
  return speciesIds.filter((id) => predicate(similarIdsBySpeciesId[id] ?? [], id));
}

describe.each([
  ['Swedish', swedishTexts],
  ['English', englishTexts],
])('the %s species texts', (_language, texts) => {
  it('follow the taxonomic order of the catalogue', () => {
    expect(Object.keys(texts)).toEqual(speciesIds);
  });

  it('have an identification text for all 620 taxa', () => {
    expect(speciesIds.filter((id) => texts[id]?.identification.trim())).toHaveLength(620);
  });

  it('have a voice text for every species of the 300 list', () => {
    expect(list300Ids.filter((id) => texts[id]?.voice?.trim())).toHaveLength(300);
  });

  it('are NFC-normalized', () => {
    const serializedTexts = JSON.stringify(texts);
    expect(serializedTexts).toBe(serializedTexts.normalize('NFC'));
  });
});

describe('the voice texts', () => {
  it('cover the same species in both languages', () => {
    expect(listIdsWithVoice(englishTexts)).toEqual(listIdsWithVoice(swedishTexts));
  });
});

describe('the similar species', () => {
  it('have one entry per taxon in taxonomic order', () => {
    expect(Object.keys(similarIdsBySpeciesId)).toEqual(speciesIds);
  });

  it('reference only catalogue ids', () => {
    expect(listIdsWhereSimilar((similarIds) => similarIds.some((id) => !speciesIds.includes(id)))).toEqual([]);
  });

  it('never reference the species itself', () => {
    expect(listIdsWhereSimilar((similarIds, speciesId) => similarIds.includes(speciesId))).toEqual([]);
  });

  it('contain no duplicate ids', () => {
    expect(listIdsWhereSimilar((similarIds) => new Set(similarIds).size !== similarIds.length)).toEqual([]);
  });

  it('number at most five per species', () => {
    expect(listIdsWhereSimilar((similarIds) => similarIds.length > MAX_SIMILAR_SPECIES)).toEqual([]);
  });
});

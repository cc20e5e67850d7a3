import speciesCatalog from '@/assets/catalog/species.json';

import { parseText } from './support';

function parseTaxon(commonName: string, scientificName = '', taxonId = '') {
  return parseText(`Art;Vetenskapligt namn;TaxonId\n${commonName};${scientificName};${taxonId}`);
}

describe('species matching', () => {
  it.each(['swedishName', 'englishName', 'scientificName'] as const)(
    'matches every species by its %s',
    async (field) => {
      const { observations } = await parseText(speciesCatalog.map((species) => species[field]).join('\n'));

      expect(observations.map((row) => row.speciesId)).toEqual(speciesCatalog.map((species) => species.id));
    },
  );

  it.each([
    ['', '', '103026', 'parus-major'],
    ['', '', '205976', 'corvus-corone'],
    ['tornsvala', '', '', 'apus-apus'],
    ['mörkbukig prutgås', '', '', 'branta-bernicla'],
    ['', 'Accipiter gentilis', '', 'astur-gentilis'],
    ['', 'Motacilla flava thunbergi', '', 'motacilla-flava'],
    ['', 'Anser fabalis serrirostris', '', 'anser-serrirostris'],
    ['', 'Parus major Linnaeus, 1758', '', 'parus-major'],
    ['Redpoll (Common)', 'Acanthis flammea flammea/rostrata/islandica', '', 'acanthis-flammea'],
    ['Rock Pigeon (Feral Pigeon)', 'Columba livia (Feral Pigeon)', '', 'columba-livia'],
    ['Skogsgås', 'Anser fabalis', '100009', 'anser-fabalis'],
  ])('matches %j, %j, %j as %s', async (commonName, scientificName, taxonId, speciesId) => {
    expect((await parseTaxon(commonName, scientificName, taxonId)).observations).toMatchObject([{ speciesId }]);
  });

  it.each([
    ['Mallard x Gadwall (hybrid)', 'Anas platyrhynchos x Mareca strepera', 'hybrid'],
    ['gull sp.', 'Larinae sp.', 'unidentified'],
    ['Ob. kärrhök', 'Circus', 'unidentified'],
    ['fisk-/silvertärna', '', 'unidentified'],
    ['Taiga/Tundra Bean-Goose', 'Anser fabalis/serrirostris', 'unidentified'],
    ['', 'Larus argentatus / cachinnans', 'unidentified'],
    ['Mallard (Domestic type)', 'Anas platyrhynchos (Domestic type)', 'domestic'],
    ['Kungsörn?', '', 'uncertain'],
    ['Sharp-shinned Hawk', 'Accipiter striatus', 'notInGuide'],
    ['Talgoxxe', '', 'unknownSpecies'],
  ])('skips %j, %j as %s', async (commonName, scientificName, reason) => {
    expect((await parseTaxon(commonName, scientificName)).skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });

  it.each([
    ['sädgås', '', ''],
    ['Sädgås', 'Anser fabalis', ''],
    ['', 'Anser fabalis', '100009'],
  ])('offers both bean geese for %j, %j, %j', async (commonName, scientificName, taxonId) => {
    const { observations, skippedRows } = await parseTaxon(commonName, scientificName, taxonId);

    expect(observations).toEqual([]);
    expect(skippedRows[0]?.candidates?.map((row) => row.speciesId).sort()).toEqual([
      'anser-fabalis',
      'anser-serrirostris',
    ]);
  });

  it('does not choose between names that contradict each other', async () => {
    expect((await parseTaxon('Talgoxe', 'Grus grus')).skippedRows).toMatchObject([{ reason: 'ambiguousName' }]);
  });
});

import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import type { Catalog, Place, Species } from '../src/catalog/catalog.js';
import { readDataFile } from '../src/common/server-files.js';
import { getSwedishDate } from '../src/common/time.js';
import { RECENT_DAY_COUNT } from '../src/sightings/feed.service.js';
import type { SightingInput } from '../src/sightings/ingestion.service.js';

/** The app's development entry labels sightings with this prefix as sample data. */
export const SAMPLE_ID_PREFIX = 'sample-';

interface LikelihoodTable {
  speciesIds: string[];
  /** For each county code and for `SE`: one row a month, of comma-separated report rates in `speciesIds` order. */
  rowsByArea: Record<string, string[]>;
}

export type RandomSource = () => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat64(generator);
}

/** Returns a function that draws one of `items` with a probability in proportion to its weight. */
export function createWeightedPicker<Item>(items: Item[], getWeight: (item: Item) => number, random: RandomSource) {
  let totalWeight = 0;
  const cumulativeWeights = items.map((item) => (totalWeight += getWeight(item)));
  return (): Item => {
    const threshold = random() * totalWeight;
    const item = items[cumulativeWeights.findIndex((weight) => weight > threshold)];
    if (item === undefined) throw new Error('No item has a positive weight.');
    return item;
  };
}

/** Returns a function that draws a species by how often it is reported in a county in `month` (1 to 12). */
export function createSpeciesPicker(catalog: Catalog, month: number, random: RandomSource) {
  const { speciesIds, rowsByArea } = readDataFile<LikelihoodTable>('likelihood.json');
  const publicSpecies = catalog.species.filter((species) => species.sensitiveGridKm === null);
  const pickersByArea = new Map(
    Object.entries(rowsByArea).map(([area, monthRows]) => {
      const rates = monthRows[month - 1]?.split(',') ?? [];
      const ratesById = new Map(speciesIds.map((id, index) => [id, Number(rates[index])]));
      return [area, createWeightedPicker(publicSpecies, ({ id }) => ratesById.get(id) || 0, random)];
    }),
  );
  return (countyCode: string): Species => {
    const pickSpecies = pickersByArea.get(countyCode);
    if (!pickSpecies) throw new Error(`likelihood.json has no rows for county ${countyCode}.`);
    return pickSpecies();
  };
}

/** Invents a week of sightings at the sites and towns of Sweden. The result depends on the date alone. */
export function createSampleSightings(catalog: Catalog, now: Date): SightingInput[] {
  const today = getSwedishDate(now);
  const random = createRandomSource(Number(today.replaceAll('-', '')));
  const pickSpecies = createSpeciesPicker(catalog, Number(today.slice(5, 7)), random);
  const dates = Array.from({ length: RECENT_DAY_COUNT }, (_, index) => getSwedishDate(now, -index));

  const repeatPlace = (place: Place, meanCount: number) =>
    Array.from({ length: Math.round(meanCount * (0.5 + random())) }, () => place);
  const places = [
    ...catalog.sites.flatMap((site) => repeatPlace(site, site.isFeatured ? 12 : 1.5)),
    ...catalog.towns.flatMap((town) => repeatPlace(town, town.population > 20_000 ? 6 : 1.5)),
  ];
  return places.map((place, index) => {
    const species = pickSpecies(place.countyCode);
    return {
      sightingId: `${SAMPLE_ID_PREFIX}${index}`,
      species,
      observedOn: dates[Math.floor(random() * dates.length)] ?? today,
      lat: Number((place.lat + (random() - 0.5) * 0.004).toFixed(5)),
      lng: Number((place.lng + (random() - 0.5) * 0.008).toFixed(5)),
      placeName: place.name,
      count: species.rarityClass === 'common' ? 1 + Math.floor(random() ** 4 * 12) : 1,
    };
  });
}

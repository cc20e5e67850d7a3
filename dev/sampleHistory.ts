import { subDays } from 'date-fns/subDays';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { getMonth, toCalendarDate } from '@/lib/dates';
import type { Observation } from '@/lib/observations/types';
import { createSitePlace } from '@/lib/places/placeNames';
import { getLikelihoods } from '@/lib/ranges/likelihood';
import { getAllSites, getLikelihoodTable } from '@/services/catalog';

const HOME_COUNTY_CODE = '01';
const HOME_OUTING_SHARE = 0.7;
const OBSERVATIONS_PER_OUTING = 14;

/**
 * Returns an invented guest history that ends on `endDate`: outings to real sites, with species drawn from each county's
 * figures for the month. The same `seed` gives the same history. Each record's note marks it as sample data.
 */
export function createSampleHistory(
  observationCount: number,
  seed: number,
  endDate = new Date(),
  yearCount = 6,
): Observation[] {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const drawFraction = () => uniformFloat64(generator);
  const drawItem = <Item>(items: readonly Item[]) => items[Math.floor(drawFraction() * items.length)] as Item;
  const featuredSites = getAllSites().filter((site) => site.isFeatured);
  const homeSites = featuredSites.filter((site) => site.countyCode === HOME_COUNTY_CODE);
  const observations: Observation[] = [];

  while (observations.length < observationCount) {
    const dayOffset = observations.length === 0 ? 1 : Math.floor(drawFraction() ** 1.4 * 365 * yearCount) + 1;
    const outingTime = subDays(endDate, dayOffset);
    const observedOn = toCalendarDate(outingTime);
    const site = drawItem(drawFraction() < HOME_OUTING_SHARE ? homeSites : featuredSites);
    // Weighted sampling without replacement. The square root gives scarce species a chance.
    const speciesIds = Array.from(getLikelihoods(getLikelihoodTable(), site.countyCode, getMonth(observedOn)))
      .map(([speciesId, likelihood]) => ({ speciesId, sortKey: -Math.log(drawFraction()) / Math.sqrt(likelihood) }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .slice(0, Math.min(OBSERVATIONS_PER_OUTING, observationCount - observations.length));

    for (const { speciesId } of speciesIds) {
      const timestamp = outingTime.toISOString();
      observations.push({
        id: `${seed.toString(16).padStart(8, '0')}-0000-4000-8000-${String(observations.length).padStart(12, '0')}`,
        userId: null,
        speciesId,
        observedOn,
        ...createSitePlace(site),
        count: Math.floor(drawFraction() ** 3 * 12) + 1,
        note: 'Sample data',
        isShared: false,
        createdAt: timestamp,
        updatedAt: timestamp,
        syncState: 'local',
      });
    }
  }
  return observations;
}

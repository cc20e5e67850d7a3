import { Injectable } from '@nestjs/common';
import { Catalog, type Place } from '../catalog/catalog.js';
import type { PlaceResult } from './dto/places.dto.js';

const MAX_RESULT_COUNT = 20;
/** Sites have no population. The best-known ones rank like a small town. */
const FEATURED_SITE_POPULATION = 5000;

@Injectable()
export class PlacesService {
  /** In descending order of population. */
  private readonly entries: { place: Place; searchKey: string }[];

  constructor(catalog: Catalog) {
    const sites = catalog.sites.map((site) => ({
      ...site,
      population: site.isFeatured ? FEATURED_SITE_POPULATION : 0,
    }));
    this.entries = [...catalog.towns, ...sites]
      .sort((first, second) => second.population - first.population)
      .map((place) => ({ place, searchKey: createSearchKey(place.name) }));
  }

  searchPlaces(query: string): PlaceResult[] {
    const queryKey = createSearchKey(query);
    if (!queryKey) return [];
    return this.entries
      .filter(({ searchKey }) => searchKey.includes(queryKey))
      .map(({ place, searchKey }) => ({ place, matchRank: getMatchRank(searchKey, queryKey) }))
      .sort((first, second) => first.matchRank - second.matchRank)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ place: { name, municipality, lat, lng } }) => ({ name, municipality, lat, lng }));
  }
}

function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Exact match, then prefix, then word prefix, then substring. */
function getMatchRank(searchKey: string, queryKey: string): number {
  if (searchKey === queryKey) return 0;
  if (searchKey.startsWith(queryKey)) return 1;
  return searchKey.includes(` ${queryKey}`) ? 2 : 3;
}

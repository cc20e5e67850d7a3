import { Injectable } from '@nestjs/common';
import { type Coordinates, getDistanceKm } from '../common/geography.js';
import { readDataFile } from '../common/server-files.js';

/** The feed and the alerts handle lower ranks first. */
export const RARITY_RANKS = { rare: 0, unusual: 1, scarce: 2, common: 3 } as const;
export type RarityClass = keyof typeof RARITY_RANKS;

export interface Species {
  id: string;
  swedishName: string;
  englishName: string;
  scientificName: string;
  rarityClass: RarityClass;
  externalTaxonId: number | null;
  /** Grid size to which the position is generalized; null when the species is not sensitive. */
  sensitiveGridKm: number | null;
}

export interface Place extends Coordinates {
  name: string;
  municipality: string;
  countyCode: string;
}

export interface Site extends Place {
  id: string;
  isFeatured: boolean;
}

export interface Town extends Place {
  population: number;
}

/** The read-only species, sites and towns that the server shares with the app. */
@Injectable()
export class Catalog {
  readonly species = readDataFile<Species[]>('species.json');
  readonly sites = readDataFile<Site[]>('sites.json');
  readonly towns = readDataFile<Town[]>('places.json');
  private readonly places: Place[] = [...this.sites, ...this.towns];
  private readonly speciesById = new Map(this.species.map((species) => [species.id, species]));
  private readonly sitesById = new Map(this.sites.map((site) => [site.id, site]));

  findSpecies(speciesId: string): Species | undefined {
    return this.speciesById.get(speciesId);
  }

  findSite(siteId: string): Site | undefined {
    return this.sitesById.get(siteId);
  }

  /** Returns the nearest site or town, or undefined for a position far from Sweden. */
  findNearestPlace(position: Coordinates): Place | undefined {
    let nearestPlace: Place | undefined;
    let nearestDistanceKm = 100;
    for (const place of this.places) {
      const distanceKm = getDistanceKm(position, place);
      if (distanceKm < nearestDistanceKm) [nearestPlace, nearestDistanceKm] = [place, distanceKm];
    }
    return nearestPlace;
  }
}

import type { Site, SiteType, Town } from '../../lib/catalog/types';
import { composeDescriptions } from './descriptions';
import { findSourceRow, type FeaturedEntry } from './featured';
import { assignIds, disambiguateNames, type SiteDraft } from './identifiers';
import { getMunicipality } from './municipalities';
import { correctNames, type NameCorrection } from './names';
import type { GazetteerRow, Reference, SiteRow } from './reference';
import { selectRows } from './selection';

/** Every other row type is a `birding_site`. */
const SITE_TYPES: Record<string, SiteType> = {
  national_park: 'reserve',
  nature_reserve: 'reserve',
  nature_conservation_area: 'reserve',
  bird_sanctuary: 'reserve',
  bird_tower: 'tower',
  observation_tower: 'tower',
};

export interface SiteCatalogInput {
  reference: Reference;
  featuredEntries: FeaturedEntry[];
  nameCorrections: NameCorrection[];
  landmarkTowns: Town[];
  releasedSites: Site[];
}

function getRowFields({ type, lat, lng, municipality }: SiteRow | GazetteerRow) {
  const { countyCode } = getMunicipality(municipality);
  return { type: SITE_TYPES[type] ?? 'birding_site', lat, lng, municipality, countyCode };
}

export function buildSites(input: SiteCatalogInput): Site[] {
  const { reference, featuredEntries, nameCorrections, landmarkTowns, releasedSites } = input;
  const featuredDrafts = featuredEntries.map((entry): SiteDraft => ({
    name: entry.name,
    ...getRowFields(findSourceRow(entry, reference)),
    description: entry.description,
    swedishDescription: entry.swedishDescription,
    isFeatured: true,
  }));
  const otherDrafts = selectRows({
    siteRows: correctNames(reference.siteRows, nameCorrections),
    gazetteerRows: reference.gazetteerRows,
    landmarkTowns,
    featuredLocations: featuredDrafts,
  }).map((row): SiteDraft => ({
    name: row.name,
    ...getRowFields(row),
    ...composeDescriptions(row, landmarkTowns),
    isFeatured: false,
  }));
  return assignIds(disambiguateNames([...featuredDrafts, ...otherDrafts]), releasedSites);
}

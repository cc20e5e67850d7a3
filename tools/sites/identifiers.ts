import type { Site } from '../../lib/catalog/types';
import { createSlug } from './names';

export type SiteDraft = Omit<Site, 'id'>;

/** Appends the municipality to each name that several sites share. A featured site keeps its plain name. */
export function disambiguateNames(drafts: SiteDraft[]): SiteDraft[] {
  const slugs = drafts.map((draft) => createSlug(draft.name));
  return drafts.map((draft) => {
    const slug = createSlug(draft.name);
    const isShared = slugs.indexOf(slug) !== slugs.lastIndexOf(slug);
    return isShared && !draft.isFeatured ? { ...draft, name: `${draft.name} (${draft.municipality})` } : draft;
  });
}

/**
 * Gives each draft the id of the released site with the same coordinates, or else with the same name, or else the slug
 * of its name. Users' records refer to these ids, so a result that lacks a released id is an error.
 */
export function assignIds(drafts: SiteDraft[], releasedSites: Site[]): Site[] {
  const sites = drafts.map((draft) => {
    const releasedSite =
      releasedSites.find(({ lat, lng }) => lat === draft.lat && lng === draft.lng) ??
      releasedSites.find(({ name }) => name === draft.name);
    return { id: releasedSite?.id ?? createSlug(draft.name), ...draft };
  });

  const ids = sites.map((site) => site.id);
  const duplicateIds = ids.filter((id, index) => ids.indexOf(id) !== index);
  if (duplicateIds.length > 0) throw new Error(`Duplicate site ids: ${duplicateIds.join(', ')}`);
  const missingIds = releasedSites.map((site) => site.id).filter((id) => !ids.includes(id));
  if (missingIds.length > 0) throw new Error(`Released site ids are missing: ${missingIds.join(', ')}`);
  return sites.sort((first, second) => (first.id < second.id ? -1 : 1));
}

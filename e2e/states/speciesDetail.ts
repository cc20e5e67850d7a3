import { openDialog, scrollToTop } from '../support/stateActions';
import type { ScreenState } from './types';

function createSectionState(name: string, speciesId: string, titleKey: string): ScreenState {
  return {
    name: `species-detail/${name}`,
    path: `/species/${speciesId}`,
    device: { sampleObservationCount: 600 },
    prepare: (page, t) => scrollToTop(page.getByRole('heading', { name: t(titleKey), exact: true })),
  };
}

export const SPECIES_DETAIL_STATES: ScreenState[] = [
  { name: 'species-detail/top', path: '/species/luscinia-svecica' },
  { name: 'species-detail/escape', path: '/species/anser-canagicus' },
  createSectionState('range', 'bombycilla-garrulus', 'speciesDetail.range.title'),
  createSectionState('rarity-reports', 'merops-apiaster', 'speciesDetail.range.title'),
  createSectionState('origin', 'aethia-psittacula', 'speciesDetail.origin.title'),
  createSectionState('observations', 'parus-major', 'speciesDetail.observations.title'),
  {
    name: 'species-detail/add-to-list',
    path: '/species/upupa-epops',
    prepare: (page, t) => openDialog(page, page.getByRole('button', { name: t('lists.addToList.title') })),
  },
];

import { openDialog, scrollToTop } from '../support/stateActions';
import type { ScreenState } from './types';

const FIRST_RUN = { skipsIntroduction: false };

export const PROFILE_STATES: ScreenState[] = [
  { name: 'introduction/welcome', device: FIRST_RUN },
  {
    name: 'introduction/history',
    device: FIRST_RUN,
    prepare: (page, t) => page.getByRole('button', { name: t('profile.introduction.welcome.action') }).click(),
  },
  {
    name: 'profile/appearance',
    path: '/profile',
    prepare: (page, t) => scrollToTop(page.getByRole('heading', { name: t('profile.sections.data') })),
  },
  {
    name: 'profile/theme',
    path: '/profile',
    prepare: (page, t) => openDialog(page, page.getByRole('button', { name: t('profile.theme.title') })),
  },
  { name: 'profile/credits', path: '/credits' },
  { name: 'errors/not-found', path: '/no-such-page' },
];

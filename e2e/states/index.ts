import { ACCOUNT_STATES } from './account';
import { ALERTS_STATES } from './alerts';
import { EXPLORE_STATES } from './explore';
import { LISTS_STATES } from './lists';
import { LOGGING_STATES } from './logging';
import { PROFILE_STATES } from './profile';
import { SPECIES_STATES } from './species';
import { SPECIES_DETAIL_STATES } from './speciesDetail';
import { STATS_STATES } from './stats';
import { TRANSFER_STATES } from './transfer';

export const SCREEN_STATES = [
  ...EXPLORE_STATES,
  ...SPECIES_STATES,
  ...SPECIES_DETAIL_STATES,
  ...LOGGING_STATES,
  ...LISTS_STATES,
  ...STATS_STATES,
  ...PROFILE_STATES,
  ...ACCOUNT_STATES,
  ...ALERTS_STATES,
  ...TRANSFER_STATES,
];

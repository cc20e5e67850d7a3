import account from './account.json';
import alerts from './alerts.json';
import common from './common.json';
import explore from './explore.json';
import lists from './lists.json';
import observations from './observations.json';
import profile from './profile.json';
import quickLog from './quickLog.json';
import species from './species.json';
import speciesDetail from './speciesDetail.json';
import stats from './stats.json';
import transfer from './transfer.json';

export const ENGLISH_STRINGS = {
  account,
  alerts,
  common,
  explore,
  lists,
  observations,
  profile,
  quickLog,
  species,
  speciesDetail,
  stats,
  transfer,
};

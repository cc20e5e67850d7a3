// The app's sync and session code against the real server: `npm run test:sync -- --seeds 1000 --first-seed 1`.
import { after, before, describe, it } from 'node:test';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { type ApiServer, startApiServer } from '@/test/support/apiServer';

import { describeAccountBoundaries } from './integration/accounts';
import { describeClockCorrection } from './integration/clocks';
import { describeRecordSync } from './integration/records';
import { describeSessions } from './integration/sessions';
import { runSimulation } from './simulation/runSimulation';

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '40' }, 'first-seed': { type: 'string', default: '1' } },
});
const positiveIntegerSchema = z.coerce.number().int().positive();
const options = z.object({ seeds: positiveIntegerSchema, 'first-seed': positiveIntegerSchema }).parse(values);

describe('the app against the API server', () => {
  let server: ApiServer | undefined;
  const getApiUrl = () => server!.url;

  before(async () => {
    server = await startApiServer();
  });
  after(() => server?.stop());

  describeRecordSync(getApiUrl);
  describeClockCorrection(getApiUrl);
  describeSessions(getApiUrl);
  describeAccountBoundaries(getApiUrl);

  describe('three devices with random edits, faults and clocks', { concurrency: 4 }, () => {
    for (let seedIndex = 0; seedIndex < options.seeds; seedIndex += 1) {
      const seed = options['first-seed'] + seedIndex;
      it(`converge on the latest edits with seed ${seed}`, () => runSimulation(getApiUrl(), seed));
    }
  });
});

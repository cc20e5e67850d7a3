import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dropDatabase } from '../dev/database-admin.js';
import { getSwedishDate } from '../src/common/time.js';
import { ApiClient, createEmailAddress, Device } from './support/api-client.js';
import { createList, createObservation, getSpeciesId } from './support/factories.js';
import { DEVELOPMENT_ENTRY, type ServerProcess, startServerProcess } from './support/server-process.js';
import { createUnusedDatabaseUrl } from './support/temporary-database.js';

const databaseUrl = createUnusedDatabaseUrl();
let servers: [ServerProcess, ServerProcess];

// The processes start together, so they also race to create and migrate the database.
beforeAll(async () => {
  const environment = { DATABASE_URL: databaseUrl, CODE_REQUESTS_PER_ADDRESS_PER_HOUR: '5' };
  const startServer = () => startServerProcess(DEVELOPMENT_ENTRY, environment);
  servers = await Promise.all([startServer(), startServer()]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(databaseUrl);
});

/** Even indexes reach the first process and odd ones the second. */
function getApi(index: number): ApiClient {
  return new ApiClient(servers[index % 2 === 0 ? 0 : 1].url);
}

function routeDevice({ email, tokens }: Device, index: number): Device {
  return new Device(getApi(index).url, email, tokens);
}

function runInParallel<Result>(count: number, action: (index: number) => PromiseLike<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

describe('two API processes on one database', () => {
  it('verify a code that the other one sent', async () => {
    const email = createEmailAddress();

    const response = await getApi(1).post('/auth/verify', { email, code: await getApi(0).requestCode(email) });

    expect(response.status).toBe(200);
  });

  it('evaluate only five of many parallel wrong codes', async () => {
    const email = createEmailAddress();
    const code = (await getApi(0).requestCode(email)) === '000000' ? '000001' : '000000';

    const responses = await runInParallel(20, (index) => getApi(index).post('/auth/verify', { email, code }));

    expect(responses.filter(({ status }) => status === 400)).toHaveLength(4);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(16);
  });

  it('share the limit on code requests', async () => {
    const email = createEmailAddress();

    const responses = await runInParallel(12, (index) => getApi(index).post('/auth/request-code', { email }));

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
  });

  it('answer parallel refreshes with one successor', async () => {
    const { tokens } = await getApi(0).signIn();

    const responses = await runInParallel(6, (index) => getApi(index).post('/auth/refresh', tokens).expect(200));

    expect(new Set(responses.map(({ body }) => body.refreshToken)).size).toBe(1);
  });

  it('both refuse a session that one has ended', async () => {
    const device = await getApi(0).signIn();

    await device.post('/auth/logout').expect(204);

    expect((await routeDevice(device, 1).get('/alerts')).status).toBe(401);
  });

  it('let a polling device miss none of many concurrent commits', async () => {
    const device = await getApi(0).signIn();
    const downloadedIds = new Set<string>();
    let cursor: string | null = null;
    let isUploading = true;
    async function downloadChanges() {
      const response = await device.sync({ cursor });
      cursor = response.cursor;
      for (const { id } of response.observations) downloadedIds.add(id);
    }

    const uploads = runInParallel(30, (index) => {
      // Batches of different sizes finish in another order than they start.
      const observations = Array.from({ length: index % 3 === 0 ? 50 : 1 }, () => createObservation());
      return routeDevice(device, index).sync({ observations });
    }).finally(() => (isUploading = false));
    while (isUploading) await downloadChanges();
    await uploads;
    await downloadChanges();

    expect(downloadedIds.size).toBe(10 * 50 + 20);
  });

  it('give lists that are created at the same time different names', async () => {
    const device = await getApi(0).signIn();

    await runInParallel(3, (index) => routeDevice(device, index).sync({ lists: [createList()] }));

    expect((await device.sync()).lists).toMatchObject([
      { name: 'Öland' },
      { name: 'Öland (2)' },
      { name: 'Öland (3)' },
    ]);
  });

  it('send at most ten alerts for concurrent sightings', async () => {
    const subscriber = await getApi(0).createSubscriber();
    const observedOn = getSwedishDate(new Date());

    await runInParallel(24, (index) =>
      getApi(index).injectSighting({ speciesId: getSpeciesId('rare', index), observedOn }),
    );

    expect(await subscriber.listAlerts()).toHaveLength(10);
  });

  it('send one alert for concurrent reports of one bird', async () => {
    const subscriber = await getApi(0).createSubscriber();
    const report = { speciesId: getSpeciesId('rare', 30), observedOn: getSwedishDate(new Date()) };

    await runInParallel(12, (index) => getApi(index).injectSighting({ ...report, sightingId: `report-${index % 5}` }));

    expect(await subscriber.listAlerts()).toHaveLength(1);
  });
});

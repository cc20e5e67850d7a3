import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/common/time.js';
import { ApiClient, createEmailAddress } from './support/api-client.js';
import { useTestApp } from './support/test-app.js';

const LIMITS = { REQUESTS_PER_IP_PER_MINUTE: 2, SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 2 };

async function getStatuses(clients: ApiClient[], path = '/places?q=lund'): Promise<number[]> {
  const statuses: number[] = [];
  for (const client of clients) statuses.push((await client.get(path)).status);
  return statuses;
}

function createForwardedClients(api: ApiClient, addresses: string[]): ApiClient[] {
  return addresses.map((address) => new ApiClient(api.url, { 'X-Forwarded-For': address }));
}

describe('limits for each IP address', () => {
  const app = useTestApp(LIMITS);

  it.each(['/places?q=lund', '/sightings?lat=59&lng=18&radiusKm=5'])('apply to %s', async (path) => {
    expect(await getStatuses([app.api, app.api, app.api], path)).toEqual([200, 200, 429]);
  });

  it('apply to code requests for different addresses', async () => {
    await app.api.requestCode(createEmailAddress());
    await app.api.requestCode(createEmailAddress());

    const response = await app.api.post('/auth/request-code', { email: createEmailAddress() });

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' }, headers: { 'retry-after': '3600' } });
  });

  it('reset when the window ends', async () => {
    await getStatuses([app.api, app.api, app.api]);

    app.clock.advanceBy(MINUTE_MS);

    expect(await getStatuses([app.api])).toEqual([200]);
  });

  it('ignore X-Forwarded-For when no proxy is trusted', async () => {
    const clients = createForwardedClients(app.api, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(await getStatuses(clients)).toEqual([200, 200, 429]);
  });
});

describe('limits behind one trusted proxy', () => {
  const app = useTestApp({ ...LIMITS, TRUSTED_PROXY_COUNT: 1 });

  it('count each forwarded address separately', async () => {
    const clients = createForwardedClients(app.api, ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']);

    expect(await getStatuses(clients)).toEqual([200, 200, 429, 200]);
  });
});

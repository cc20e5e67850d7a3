import { JwtService } from '@nestjs/jwt';
import { describe, expect, it } from 'vitest';
import type { AuthTokens } from '../src/auth/dto/auth.dto.js';
import { DAY_MS, MINUTE_MS } from '../src/common/time.js';
import { ApiClient, Device } from './support/api-client.js';
import { dumpDatabase } from './support/temporary-database.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp({ ACCESS_TOKEN_TTL_SECONDS: 900 });
const REFRESH_REFUSAL = { status: 401, body: { code: 'invalid_refresh_token' } };

function requestRefresh({ refreshToken }: AuthTokens) {
  return app.api.post('/auth/refresh', { refreshToken });
}

async function refreshTokens(tokens: AuthTokens): Promise<AuthTokens> {
  return (await requestRefresh(tokens).expect(200)).body as AuthTokens;
}

describe('access tokens', () => {
  it.each([
    ['post', '/sync'],
    ['get', '/alert-settings'],
    ['put', '/alert-settings'],
    ['get', '/alerts'],
    ['post', '/alerts/read'],
    ['post', '/auth/logout'],
    ['delete', '/account'],
  ] as const)('are required for %s %s', async (method, path) => {
    expect(await app.api[method](path, {})).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('expire', async () => {
    const device = await app.api.signIn();

    app.clock.advanceBy(15 * MINUTE_MS);

    expect((await device.get('/alerts')).status).toBe(401);
  });

  it('are refused when signed with another secret', async () => {
    const jwt = new JwtService({ secret: 'another-secret' });
    const claims = jwt.decode<object>((await app.api.signIn()).tokens.accessToken);

    const client = new ApiClient(app.api.url, { Authorization: `Bearer ${jwt.sign(claims)}` });

    expect((await client.get('/alerts')).status).toBe(401);
  });
});

describe('refresh tokens', () => {
  it('give a working access token after the old one has expired', async () => {
    const { email, tokens } = await app.api.signIn();
    app.clock.advanceBy(DAY_MS);

    const device = new Device(app.api.url, email, await refreshTokens(tokens));

    expect((await device.get('/alerts')).status).toBe(200);
  });

  it('are stored only as hashes', async () => {
    const { tokens } = await app.api.signIn();
    const successor = await refreshTokens(tokens);

    const dump = await dumpDatabase(app.dataSource);

    expect(dump).not.toContain(tokens.refreshToken);
    expect(dump).not.toContain(successor.refreshToken);
  });

  it('stay valid when the response with the successor was lost', async () => {
    const { tokens } = await app.api.signIn();
    await refreshTokens(tokens);

    expect((await requestRefresh(tokens)).status).toBe(200);
  });

  it('keep the successor valid when a delayed request repeats the predecessor', async () => {
    const { tokens } = await app.api.signIn();
    const successor = await refreshTokens(tokens);

    await refreshTokens(tokens);

    expect((await requestRefresh(successor)).status).toBe(200);
  });

  it('become invalid once the successor is used', async () => {
    const { tokens } = await app.api.signIn();

    await refreshTokens(await refreshTokens(tokens));

    expect(await requestRefresh(tokens)).toMatchObject(REFRESH_REFUSAL);
  });

  it('expire after a year without use', async () => {
    const { tokens } = await app.api.signIn();

    app.clock.advanceBy(365 * DAY_MS);

    expect(await requestRefresh(tokens)).toMatchObject(REFRESH_REFUSAL);
  });
});

describe('sign-out', () => {
  it('invalidates both tokens at once', async () => {
    const device = await app.api.signIn();

    await device.post('/auth/logout').expect(204);

    expect((await device.get('/alerts')).status).toBe(401);
    expect(await requestRefresh(device.tokens)).toMatchObject(REFRESH_REFUSAL);
  });

  it('leaves the other devices of the account signed in', async () => {
    const phone = await app.api.signIn();
    const tablet = await app.api.signIn(phone.email);

    await phone.post('/auth/logout').expect(204);

    expect((await tablet.get('/alerts')).status).toBe(200);
  });
});

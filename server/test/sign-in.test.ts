import { describe, expect, it, vi } from 'vitest';
import { createSignInCode } from '../src/auth/sign-in.service.js';
import { HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { createEmailAddress } from './support/api-client.js';
import { dumpDatabase } from './support/temporary-database.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp({ CODE_REQUESTS_PER_ADDRESS_PER_HOUR: 5 });

function verifyCode(email: string, code: string) {
  return app.api.post('/auth/verify', { email, code });
}

async function submitWrongCodes(email: string, rightCode: string, attemptCount: number): Promise<number[]> {
  const statuses: number[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    statuses.push((await verifyCode(email, rightCode === '000000' ? '000001' : '000000')).status);
  }
  return statuses;
}

describe('sign-in codes', () => {
  it('keeps leading zeros', () => {
    const codes = Array.from({ length: 1000 }, createSignInCode);

    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(codes.some((code) => code.startsWith('0'))).toBe(true);
  });

  it('treats addresses that differ in case and surrounding space as one account', async () => {
    const first = await app.api.signIn('  Birder@Example.COM ');
    const second = await app.api.signIn('birder@example.com');

    expect(second.tokens.userId).toBe(first.tokens.userId);
  });

  it('stores neither the code nor the address before verification', async () => {
    const email = createEmailAddress();
    const code = await app.api.requestCode(email);

    const dump = await dumpDatabase(app.dataSource);

    expect(dump).not.toMatch(new RegExp(`[(,]${code}[,)]`));
    expect(dump).not.toContain(email);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const email = createEmailAddress();
    const code = await app.api.requestCode(email);

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyCode(email, code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('accepts a code just before ten minutes have passed', async () => {
    const email = createEmailAddress();
    const code = await app.api.requestCode(email);

    app.clock.advanceBy(10 * MINUTE_MS - 1);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses a code after ten minutes', async () => {
    const email = createEmailAddress();
    const code = await app.api.requestCode(email);

    app.clock.advanceBy(10 * MINUTE_MS);

    expect(await verifyCode(email, code)).toMatchObject({ status: 400, body: { code: 'expired_code' } });
  });

  it('refuses the code of another address', async () => {
    const code = await app.api.requestCode(createEmailAddress());

    expect(await verifyCode(createEmailAddress(), code)).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it.each(['', 'no-at-sign', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a\0@example.com'])(
    'refuses the address %j',
    async (email) => {
      const response = await app.api.post('/auth/request-code', { email });

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );

  it('answers 503 when the mail server fails', async () => {
    vi.spyOn(app.mailer, 'send').mockRejectedValue(new Error('Connection refused'));

    const response = await app.api.post('/auth/request-code', { email: createEmailAddress() });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('wrong attempts', () => {
  it('answers the fifth wrong attempt with 429', async () => {
    const email = createEmailAddress();

    const statuses = await submitWrongCodes(email, await app.api.requestCode(email), 5);

    expect(statuses).toEqual([400, 400, 400, 400, 429]);
  });

  it('accepts the right code after four wrong attempts', async () => {
    const email = createEmailAddress();
    const code = await app.api.requestCode(email);
    await submitWrongCodes(email, code, 4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses a resent code during the lockout and states the remaining wait', async () => {
    const email = createEmailAddress();
    await submitWrongCodes(email, await app.api.requestCode(email), 5);
    app.clock.advanceBy(4 * MINUTE_MS);

    const response = await verifyCode(email, await app.api.requestCode(email));

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
    expect(response.headers['retry-after']).toBe('360');
  });

  it('keeps counting across a resend', async () => {
    const email = createEmailAddress();
    await submitWrongCodes(email, await app.api.requestCode(email), 3);

    expect(await submitWrongCodes(email, await app.api.requestCode(email), 2)).toEqual([400, 429]);
  });

  it('accepts a new code after the lockout', async () => {
    const email = createEmailAddress();
    await submitWrongCodes(email, await app.api.requestCode(email), 5);

    app.clock.advanceBy(10 * MINUTE_MS);

    expect((await verifyCode(email, await app.api.requestCode(email))).status).toBe(200);
  });
});

describe('code requests for one address', () => {
  async function exhaustCodeRequests(email: string): Promise<void> {
    for (let count = 0; count < 5; count += 1) await app.api.requestCode(email);
  }

  it('refuses the sixth within an hour', async () => {
    await exhaustCodeRequests('birder@example.com');

    const response = await app.api.post('/auth/request-code', { email: 'BIRDER@example.com' });

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' }, headers: { 'retry-after': '3600' } });
  });

  it('accepts them again after an hour', async () => {
    const email = createEmailAddress();
    await exhaustCodeRequests(email);

    app.clock.advanceBy(HOUR_MS);

    expect((await app.api.post('/auth/request-code', { email })).status).toBe(204);
  });
});

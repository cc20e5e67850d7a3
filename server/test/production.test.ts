import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../dev/database-admin.js';
import { extractCode } from '../dev/fake-mailer.js';
import type { AuthTokens } from '../src/auth/dto/auth.dto.js';
import { getSwedishDate } from '../src/common/time.js';
import { ApiClient, createEmailAddress, Device } from './support/api-client.js';
import { createObservation, getSpeciesId, HOME } from './support/factories.js';
import {
  getClosedAddress,
  REFUSED_ADDRESS,
  REFUSED_PUSH_TOKEN,
  startPushGateway,
  startSmtpServer,
} from './support/loopback-servers.js';
import { createOccurrence, formatOccurrenceFile } from './support/occurrence-file.js';
import { PRODUCTION_ENTRY, runEntry, type ServerProcess, startServerProcess } from './support/server-process.js';
import { createTemporaryDatabase, createUnusedDatabaseUrl } from './support/temporary-database.js';

const WAIT_OPTIONS = { timeout: 20_000 };
const database = await createTemporaryDatabase();
const smtpServer = await startSmtpServer();
const gateway = await startPushGateway();
const environment = {
  DATABASE_URL: database.url,
  JWT_SECRET: 'j'.repeat(32),
  HMAC_SECRET: 'h'.repeat(32),
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'Blåhake <konto@example.com>',
  PUSH_GATEWAY_URL: gateway.url,
  PUSH_GATEWAY_TOKEN: 'gateway-secret',
};
let server: ServerProcess;
let api: ApiClient;

beforeAll(async () => {
  server = await startServerProcess(PRODUCTION_ENTRY, environment);
  api = new ApiClient(server.url);
});

afterAll(async () => {
  await server.stop();
  smtpServer.close();
  gateway.close();
  await database.drop();
});

function getLatestCode(): string {
  return extractCode(smtpServer.emails.at(-1)?.text ?? '');
}

async function signInByEmail(): Promise<Device> {
  const email = createEmailAddress();
  await api.post('/auth/request-code', { email }).expect(204);
  const response = await api.post('/auth/verify', { email, code: getLatestCode() }).expect(200);
  return new Device(api.url, email, response.body as AuthTokens);
}

async function shareRarity(speciesIndex: number): Promise<void> {
  const fields = { speciesId: getSpeciesId('rare', speciesIndex), observedOn: getSwedishDate(new Date()) };
  await (await signInByEmail()).sync({ observations: [createObservation({ ...fields, isShared: true })] });
}

describe('the production entry', () => {
  it('refuses to start without its secrets and names each', async () => {
    const result = await runEntry(PRODUCTION_ENTRY, { DATABASE_URL: '', JWT_SECRET: '', HMAC_SECRET: 'too-short' });

    expect(result.exitCode).toBe(1);
    expect(result.output).toMatch(/^Invalid configuration\. DATABASE_URL.*JWT_SECRET.*HMAC_SECRET.*SMTP_URL.*$/);
    expect(result.output).not.toContain('too-short');
  });

  it('exits with one line when the database is unreachable', async () => {
    const DATABASE_URL = `postgres://user:password@${await getClosedAddress()}/blahake`;

    const result = await runEntry(PRODUCTION_ENTRY, { ...environment, DATABASE_URL });

    expect(result).toEqual({ exitCode: 1, output: expect.stringMatching(/^.*DATABASE_URL: connect ECONNREFUSED.*$/) });
  });

  it('refuses to start until the migrations have run', async () => {
    const DATABASE_URL = createUnusedDatabaseUrl();
    await createDatabaseIfAbsent(DATABASE_URL);
    onTestFinished(() => dropDatabase(DATABASE_URL));

    const startResult = await runEntry(PRODUCTION_ENTRY, { ...environment, DATABASE_URL });
    const migrationResult = await runEntry('dist/production/cli/run-migrations.js', { DATABASE_URL });

    expect(startResult).toEqual({ exitCode: 1, output: expect.stringContaining('pending migrations') });
    expect(migrationResult).toEqual({ exitCode: 0, output: expect.stringContaining('Applied InitialSchema') });
  });

  it('reports its health', async () => {
    expect(await api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('has no /dev route', async () => {
    const requests = [api.get('/dev/emails'), api.get('/dev/push-messages'), api.post('/dev/sightings', {})];

    expect((await Promise.all(requests)).map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it.each([
    [undefined, 'Din inloggningskod till Blåhake'],
    ['en', 'Your sign-in code for Blåhake'],
  ])('sends the code by SMTP for the language %s', async (language, subject) => {
    const email = createEmailAddress();

    await api.post('/auth/request-code', { email, language }).expect(204);

    expect(smtpServer.emails.at(-1)).toMatchObject({ subject, from: { name: 'Blåhake' }, to: [{ address: email }] });
  });

  it('posts a shared rarity to the push gateway', async () => {
    await (await signInByEmail()).saveAlertSettings({ pushToken: 'device-token' });

    await shareRarity(0);

    await vi.waitUntil(() => gateway.requests.length > 0, WAIT_OPTIONS);
    expect(gateway.requests).toMatchObject([
      {
        authorization: 'Bearer gateway-secret',
        body: { token: 'device-token', payload: { speciesId: getSpeciesId('rare') } },
      },
    ]);
  });

  it('logs a failed push and keeps the alert in the inbox', async () => {
    const subscriber = await signInByEmail();
    await subscriber.saveAlertSettings({ pushToken: REFUSED_PUSH_TOKEN });

    await shareRarity(1);

    await vi.waitUntil(() => server.getOutput().includes('HTTP_502'), WAIT_OPTIONS);
    expect(await subscriber.listAlerts()).toHaveLength(1);
  });

  it('logs no code, token, address or coordinate when requests fail', async () => {
    const device = await signInByEmail();
    const code = getLatestCode();
    // PostgreSQL quotes the value in the message of a failed cast.
    await database.dataSource.query(
      'ALTER TABLE observations ADD CONSTRAINT failing CHECK (lat::text::integer > 0) NOT VALID',
    );
    onTestFinished(() => database.dataSource.query('ALTER TABLE observations DROP CONSTRAINT failing'));

    await api.post('/auth/verify', `{"email":"${device.email}","code":"${code}"`).expect(400);
    await api.post('/auth/request-code', { email: REFUSED_ADDRESS }).expect(503);
    await device.post('/sync', { cursor: null, observations: [createObservation()], lists: [] }).expect(500);

    await vi.waitUntil(() => server.getOutput().includes('QueryFailedError'), WAIT_OPTIONS);
    const { accessToken, refreshToken } = device.tokens;
    const secrets = [code, accessToken, refreshToken, '@example.com', REFUSED_PUSH_TOKEN, String(HOME.lat)];
    expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
  });

  it('recovers when PostgreSQL ends its connections in the middle of an upload', async () => {
    const device = await signInByEmail();
    const upload = { cursor: null, observations: [createObservation()], lists: [] };
    const terminateBlockedConnections = async () => {
      const terminated = await database.dataSource.query<unknown[]>(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return terminated.length > 0;
    };

    const [interruptedResponse] = await database.dataSource.transaction(async (transaction) => {
      await transaction.query('LOCK TABLE observations IN SHARE MODE');
      return Promise.all([device.post('/sync', upload), vi.waitUntil(terminateBlockedConnections, WAIT_OPTIONS)]);
    });

    expect(interruptedResponse).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    expect((await device.sync(upload)).observations).toEqual(upload.observations);
  });
});

describe('the import command', () => {
  const runImport = (path: string) =>
    runEntry('dist/production/cli/import-sightings.js', { DATABASE_URL: database.url }, [path]);

  it('prints what it imported and skipped', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'blahake-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const path = join(directory, 'occurrence.txt');
    const eventDate = getSwedishDate(new Date());
    await writeFile(
      path,
      formatOccurrenceFile([createOccurrence({ eventDate }), createOccurrence({ taxonRank: 'Hybrid' })]),
    );

    expect(await runImport(path)).toEqual({
      exitCode: 0,
      output: 'Accepted: 1\nNew or changed: 1\nAlerts: 0\nSkipped, hybrid: 1 (first on line 3)',
    });
  });

  it('exits with one line for a missing file', async () => {
    expect(await runImport('missing.txt')).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^ENOENT.*missing\.txt'$/),
    });
  });
});

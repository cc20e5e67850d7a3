import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';

import type { AuthTokens } from '@/services/api/tokenStorage';
import type { SqlConnection } from '@/services/database/Database';
import type { Adapters } from '@/services/device/adapters';
import { createAccountStore } from '@/stores/accountStore';
import type { Container } from '@/stores/container';
import { createRecordsStore } from '@/stores/recordsStore';
import { provideAuthenticatedClient, providePublicClient } from '@/stores/sessionStore';
import { startApp } from '@/stores/startApp';
import { createSyncStore } from '@/stores/syncStore';
import { openMemoryConnection } from '@/test/support/sqlite';

import { fetchSignInCode } from './signInCode';
import type { VirtualClock } from './VirtualClock';

/** Stands between a device and the server. `send` performs the real request. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const passRequest: Interceptor = (_request, send) => send();

export const dropRequest: Interceptor = (request) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const dropResponse: Interceptor = async (request, send) => {
  await send();
  return dropRequest(request, send);
};

// WebAssembly memory is not garbage-collected, and 1,000 seeds would exhaust it without reuse.
const releasedConnections: Promise<SqlConnection>[] = [];

const sendHttpRequest = getAdapter('http');

/** The app without its screens: the real stores, sync engine and API clients, on real SQLite. */
export class TestDevice {
  container!: Container;
  clockSkewMs = 0;
  interceptor = passRequest;
  /** A SQL statement for which this returns true fails, as on a full disk or in a crash. */
  isStatementFailing: (sql: string) => boolean = () => false;
  readonly keychain = new Map<string, string>();
  private connection = releasedConnections.pop() ?? openMemoryConnection();

  /** With a `clock`, its time replaces `serverTime` in responses, which makes a test deterministic. */
  constructor(
    private readonly apiUrl: string,
    private readonly clock: VirtualClock | null,
  ) {}

  get records() {
    return this.container.resolve(createRecordsStore).getState();
  }

  get account() {
    return this.container.resolve(createAccountStore).getState();
  }

  get sync() {
    return this.container.resolve(createSyncStore).getState();
  }

  get tokens(): AuthTokens {
    return JSON.parse(this.keychain.get('authTokens') ?? 'null') as AuthTokens;
  }

  /** Starts the app, or starts it again with only SQLite and the keychain kept. */
  async start(): Promise<this> {
    this.container = await startApp(this.createAdapters());
    for (const provideClient of [providePublicClient, provideAuthenticatedClient]) {
      this.container.resolve(provideClient).defaults.adapter = (request) =>
        this.interceptor(request, () => this.sendRequest(request));
    }
    return this;
  }

  /** Keeps the keychain, as iOS does. */
  reinstall(): Promise<this> {
    this.connection = openMemoryConnection();
    return this.start();
  }

  /** Empties the device's database and leaves it to the next device. */
  async releaseDatabase(): Promise<void> {
    await this.container.database.runTransaction(async (transaction) => {
      const tables = await transaction.query<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
      for (const { name } of tables) await transaction.execute(`DELETE FROM ${name}`);
    });
    releasedConnections.push(this.connection);
  }

  async signIn(email: string): Promise<void> {
    await this.account.requestCode(email, 'sv');
    await this.account.signIn(email, await fetchSignInCode(this.apiUrl, email));
  }

  /** Syncs, and throws when the sync fails. */
  async completeSync(): Promise<void> {
    await this.sync.syncNow();
    if (this.sync.failure) throw new Error(`Sync failed with ${this.sync.failure.code}.`);
  }

  async syncThrough(interceptor: Interceptor): Promise<void> {
    this.interceptor = interceptor;
    await this.sync.syncNow();
    this.interceptor = passRequest;
  }

  /** Ends this device's session on the server without telling the app. */
  async revokeSession(): Promise<void> {
    const headers = { Authorization: `Bearer ${this.tokens.accessToken}` };
    await fetch(`${this.apiUrl}/auth/logout`, { method: 'POST', headers });
  }

  private async sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = await sendHttpRequest(request);
    if (request.url !== '/sync' || !this.clock) return response;
    this.clock.advanceTime(1000);
    const serverTime = new Date(this.clock.timeMs).toISOString();
    return { ...response, data: JSON.stringify({ ...JSON.parse(response.data), serverTime }) };
  }

  private async openConnection(): Promise<SqlConnection> {
    const connection = await this.connection;
    return {
      ...connection,
      run: (sql, parameters) =>
        this.isStatementFailing(sql) ? Promise.reject(new Error('disk I/O error')) : connection.run(sql, parameters),
    };
  }

  private createAdapters(): Adapters {
    const system: Partial<Adapters['system']> = {
      getCurrentTime: () => new Date((this.clock?.timeMs ?? Date.now()) + this.clockSkewMs),
      createId: randomUUID,
    };
    const files: Partial<Adapters['files']> = { deleteExportedFiles: () => undefined };
    // The other adapters serve only the screens.
    const adapters: Partial<Adapters> = {
      apiUrl: this.apiUrl,
      openConnection: () => this.openConnection(),
      system: system as Adapters['system'],
      files: files as Adapters['files'],
      secureStorage: {
        readItem: async (key) => this.keychain.get(key) ?? null,
        writeItem: async (key, value) => void this.keychain.set(key, value),
        deleteItem: async (key) => void this.keychain.delete(key),
      },
    };
    return adapters as Adapters;
  }
}

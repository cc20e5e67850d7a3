import { randomUUID } from 'node:crypto';
import request from 'supertest';
import type { InjectedSighting } from '../../dev/dev.controller.js';
import { extractCode } from '../../dev/fake-mailer.js';
import type { PushMessage } from '../../dev/fake-push-sender.js';
import type { AlertEventDto, AlertPage, AlertSettingsUpdate } from '../../src/alerts/dto/alerts.dto.js';
import type { AuthTokens } from '../../src/auth/dto/auth.dto.js';
import type { Email } from '../../src/mail/mailer.js';
import type { NearbySighting, SightingsQuery } from '../../src/sightings/dto/sightings.dto.js';
import type { SyncRequest, SyncResponse } from '../../src/sync/dto/sync.dto.js';
import { createAlertSettings, createSighting, HOME } from './factories.js';

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

/** A guest's view of the development API. */
export class ApiClient {
  constructor(
    readonly url: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get(path: string) {
    return request(this.url).get(path).set(this.headers);
  }

  post(path: string, body?: object | string) {
    return request(this.url).post(path).set(this.headers).type('json').send(body);
  }

  put(path: string, body: object) {
    return request(this.url).put(path).set(this.headers).send(body);
  }

  delete(path: string) {
    return request(this.url).delete(path).set(this.headers);
  }

  async requestCode(email: string): Promise<string> {
    await this.post('/auth/request-code', { email }).expect(204);
    const [latestEmail] = (await this.get('/dev/emails').query({ recipient: email })).body as Email[];
    return extractCode(latestEmail?.text ?? '');
  }

  async signIn(email = createEmailAddress()): Promise<Device> {
    const response = await this.post('/auth/verify', { email, code: await this.requestCode(email) }).expect(200);
    return new Device(this.url, email, response.body as AuthTokens);
  }

  async createSubscriber(settings: Partial<AlertSettingsUpdate> = {}): Promise<Device> {
    const device = await this.signIn();
    await device.saveAlertSettings(settings);
    return device;
  }

  async injectSighting(fields: Partial<InjectedSighting> = {}): Promise<InjectedSighting> {
    const sighting = createSighting(fields);
    await this.post('/dev/sightings', sighting).expect(204);
    return sighting;
  }

  async listSightings(query: Partial<SightingsQuery> = {}): Promise<NearbySighting[]> {
    const response = await this.get('/sightings')
      .query({ ...HOME, radiusKm: 50, ...query })
      .expect(200);
    return response.body as NearbySighting[];
  }

  async listPushMessages(token: string): Promise<PushMessage[]> {
    return (await this.get('/dev/push-messages').query({ token }).expect(200)).body as PushMessage[];
  }
}

/** A client with a session. */
export class Device extends ApiClient {
  constructor(
    url: string,
    readonly email: string,
    readonly tokens: AuthTokens,
  ) {
    super(url, { Authorization: `Bearer ${tokens.accessToken}` });
  }

  async sync(body: Partial<SyncRequest> = {}): Promise<SyncResponse> {
    const response = await this.post('/sync', { cursor: null, observations: [], lists: [], ...body }).expect(200);
    return response.body as SyncResponse;
  }

  async saveAlertSettings(settings: Partial<AlertSettingsUpdate> = {}): Promise<void> {
    await this.put('/alert-settings', createAlertSettings(settings)).expect(200);
  }

  async listAlerts(): Promise<AlertEventDto[]> {
    return ((await this.get('/alerts').expect(200)).body as AlertPage).alerts;
  }
}

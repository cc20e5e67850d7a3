import { describe, expect, it, vi } from 'vitest';
import { InboxService } from '../src/alerts/inbox.service.js';
import { PushDelivery } from '../src/alerts/push-delivery.entity.js';
import { PushDispatcher } from '../src/alerts/push-dispatcher.js';
import { SessionService } from '../src/auth/session.service.js';
import { DAY_MS, MINUTE_MS } from '../src/common/time.js';
import { PurgeService } from '../src/maintenance/purge.service.js';
import type { Device } from './support/api-client.js';
import { HOME } from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

async function listPushStatuses(device: Device): Promise<string[]> {
  return (await device.listAlerts()).map(({ pushStatus }) => pushStatus ?? 'absent');
}

/** Commits an alert as a process does that dies before it sends the push messages. */
async function injectWithoutDispatch(): Promise<void> {
  vi.spyOn(app.nest.get(PushDispatcher), 'sendAlerts').mockResolvedValueOnce();
  await app.api.injectSighting();
}

async function insertSubscribers(subscriberCount: number): Promise<void> {
  await app.dataSource.query(
    `WITH created AS (
       INSERT INTO users (id, email, created_at)
       SELECT gen_random_uuid(), index || '@example.com', now() FROM generate_series(1, $1) AS index RETURNING id
     ), settings AS (
       INSERT INTO alert_settings (user_id, enabled, level, home_lat, home_lng, radius_km)
       SELECT id, true, 'rare', $2, $3, 50 FROM created
     )
     INSERT INTO sessions (id, user_id, refresh_token_hash, push_token, expires_at)
     SELECT id, id, id, id, 'infinity' FROM created`,
    [subscriberCount, HOME.lat, HOME.lng],
  );
}

describe('the push status of an alert', () => {
  it('is delivered, failed or absent for each session of one account', async () => {
    const phone = await app.api.createSubscriber({ pushToken: 'accepted' });
    const [tablet, deviceWithoutToken] = [await app.api.signIn(phone.email), await app.api.signIn(phone.email)];
    await tablet.saveAlertSettings({ pushToken: 'refused' });
    vi.spyOn(app.pushSender, 'send').mockImplementation((token) =>
      token === 'refused' ? Promise.reject(new Error('Gateway failure')) : Promise.resolve(),
    );

    await app.api.injectSighting();

    const statuses = await Promise.all([phone, tablet, deviceWithoutToken].map(listPushStatuses));
    expect(statuses).toEqual([['delivered'], ['failed'], ['absent']]);
  });

  it('is pending while the gateway has not answered', async () => {
    const device = await app.api.createSubscriber({ pushToken: 'slow' });
    let statusesAtSend: string[] = [];
    vi.spyOn(app.pushSender, 'send').mockImplementation(async () => {
      statusesAtSend = await listPushStatuses(device);
    });

    await app.api.injectSighting();

    expect(statusesAtSend).toEqual(['pending']);
  });

  it.each([
    [15, 'pending'],
    [16, 'absent'],
  ])('is, %i minutes after the sending process died, %s', async (minuteCount, expectedStatus) => {
    const device = await app.api.createSubscriber({ pushToken: 'unsent' });
    await injectWithoutDispatch();

    app.clock.advanceBy(minuteCount * MINUTE_MS);

    expect(await listPushStatuses(device)).toEqual([expectedStatus]);
  });

  it('is absent at once on a server without a gateway', async () => {
    const device = await app.api.createSubscriber({ pushToken: 'unused' });
    await injectWithoutDispatch();
    const inbox = new InboxService(app.dataSource, new PushDispatcher(app.dataSource, null, app.clock));

    const { alerts } = await inbox.listAlerts(
      await app.nest.get(SessionService).authenticate(device.tokens.accessToken),
    );

    expect(alerts).toMatchObject([{ pushStatus: undefined }]);
  });

  it('is not stored for a session that ends during the send', async () => {
    const device = await app.api.createSubscriber({ pushToken: 'ending' });
    vi.spyOn(app.pushSender, 'send').mockImplementation(async () => {
      await device.post('/auth/logout').expect(204);
    });

    await app.api.injectSighting();

    expect(await app.dataSource.manager.count(PushDelivery)).toBe(0);
  });

  it.each([
    [364, 1],
    [366, 0],
  ])('is kept as long as its alert: after %i days, %i rows', async (dayCount, expectedRowCount) => {
    await insertSubscribers(1);
    await app.api.injectSighting();
    app.clock.advanceBy(dayCount * DAY_MS);

    await app.nest.get(PurgeService).purgeExpiredRows();

    expect(await app.dataSource.manager.count(PushDelivery)).toBe(expectedRowCount);
  });
});

describe('a fan-out of several batches', () => {
  const SUBSCRIBER_COUNT = 501;

  it('sends one message to each device', async () => {
    await insertSubscribers(SUBSCRIBER_COUNT);
    const send = vi.spyOn(app.pushSender, 'send');

    await app.api.injectSighting();

    const tokens = send.mock.calls.map(([token]) => token);
    expect([tokens.length, new Set(tokens).size]).toEqual([SUBSCRIBER_COUNT, SUBSCRIBER_COUNT]);
  });

  it('sends nothing after 15 minutes, when the inbox check takes over', async () => {
    await insertSubscribers(SUBSCRIBER_COUNT);
    const send = vi.spyOn(app.pushSender, 'send').mockImplementation(() => {
      app.clock.advanceBy(15 * MINUTE_MS);
      return Promise.resolve();
    });

    await app.api.injectSighting();

    expect(send).toHaveBeenCalledTimes(1);
    expect(await app.dataSource.manager.countBy(PushDelivery, { status: 'failed' })).toBe(SUBSCRIBER_COUNT - 1);
  });

  it('skips a device that signed out during an earlier batch', async () => {
    await insertSubscribers(SUBSCRIBER_COUNT);
    const send = vi.spyOn(app.pushSender, 'send').mockImplementationOnce(async () => {
      await app.dataSource.query('DELETE FROM sessions WHERE id = (SELECT id FROM users ORDER BY id DESC LIMIT 1)');
    });

    await app.api.injectSighting();

    expect(send).toHaveBeenCalledTimes(SUBSCRIBER_COUNT - 1);
  });
});

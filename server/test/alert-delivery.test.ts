import { describe, expect, it, vi } from 'vitest';
import type { AlertPage } from '../src/alerts/dto/alerts.dto.js';
import { createAlertSettings, NOW } from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();
const RUDDY_DUCK = { speciesId: 'oxyura-jamaicensis' };

describe('alert settings', () => {
  it('are off for a new account', async () => {
    const response = await (await app.api.signIn()).get('/alert-settings');

    expect(response.body).toEqual(createAlertSettings({ enabled: false, homeLat: null, homeLng: null }));
  });

  it('belong to the account, except for the push token', async () => {
    const phone = await app.api.createSubscriber({ radiusKm: 60, pushToken: 'own-token' });
    const tablet = await app.api.signIn(phone.email);

    expect((await phone.get('/alert-settings')).body).toEqual(
      createAlertSettings({ radiusKm: 60, pushToken: 'own-token' }),
    );
    expect((await tablet.get('/alert-settings')).body).toEqual(createAlertSettings({ radiusKm: 60 }));
  });

  it.each([
    { radiusKm: 9 },
    { radiusKm: 101 },
    { homeLat: null, homeLng: null },
    { homeLng: null },
    { pushToken: '\0' },
  ])('refuse %j', async (fields) => {
    const response = await (await app.api.signIn()).put('/alert-settings', createAlertSettings(fields));

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('registering a push token', () => {
  it("leaves the account's settings as another device saved them", async () => {
    const phone = await app.api.createSubscriber({ radiusKm: 60 });
    const tablet = await app.api.signIn(phone.email);

    await tablet.put('/push-token', { pushToken: 'tablet', radiusKm: 10 }).expect(204);

    expect((await tablet.get('/alert-settings')).body).toEqual(
      createAlertSettings({ radiusKm: 60, pushToken: 'tablet' }),
    );
  });

  it.each([{}, { pushToken: '' }, { pushToken: 'token', language: 'fi' }])('refuses %j', async (body) => {
    const response = await (await app.api.signIn()).put('/push-token', body);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('push messages', () => {
  it('carry the alert and a notification text', async () => {
    const subscriber = await app.api.createSubscriber({ pushToken: 'payload' });

    const { sightingId, speciesId, lat, lng, observedOn, placeName } = await app.api.injectSighting(RUDDY_DUCK);

    const [message] = await app.api.listPushMessages('payload');
    expect(message?.payload).toEqual({
      alertId: (await subscriber.listAlerts())[0]?.id,
      sightingId,
      speciesId,
      lat,
      lng,
      observedOn,
      placeName,
      title: 'Raritet: Amerikansk kopparand',
      body: 'Ulriksdal, 2026-05-10',
    });
  });

  it('reach every device of the user, each in its own language', async () => {
    const phone = await app.api.createSubscriber({ pushToken: 'swedish' });
    await (await app.api.signIn(phone.email)).saveAlertSettings({ pushToken: 'english', language: 'en' });

    await app.api.injectSighting();

    expect(await app.api.listPushMessages('swedish')).toMatchObject([
      { payload: { title: expect.stringMatching(/^Raritet/) } },
    ]);
    expect(await app.api.listPushMessages('english')).toMatchObject([
      { payload: { title: expect.stringMatching(/^Rarity/) } },
    ]);
  });

  it.each([
    [{ language: 'en' }, 'Rarity: Amerikansk kopparand'],
    [{ speciesNameLanguage: 'en' }, 'Raritet: Ruddy Duck'],
  ])('for a device with %j have the title "%s"', async (languages, title) => {
    const device = await app.api.createSubscriber();
    await device.put('/push-token', { pushToken: title, ...languages }).expect(204);

    await app.api.injectSighting(RUDDY_DUCK);

    expect(await app.api.listPushMessages(title)).toMatchObject([{ payload: { title } }]);
  });

  it('are not sent again when the sighting is corrected', async () => {
    await app.api.createSubscriber({ pushToken: 'corrected' });
    const sighting = await app.api.injectSighting();
    await app.api.createSubscriber();

    await app.api.injectSighting({ ...sighting, count: 2 });

    expect(await app.api.listPushMessages('corrected')).toHaveLength(1);
  });

  it('stop when the device signs out', async () => {
    const device = await app.api.createSubscriber({ pushToken: 'signed-out' });
    await device.post('/auth/logout').expect(204);

    await app.api.injectSighting();

    expect(await app.api.listPushMessages('signed-out')).toEqual([]);
  });

  it('of an earlier account do not reach a device that another account now uses', async () => {
    await app.api.createSubscriber({ pushToken: 'reused' });
    await app.api.createSubscriber({ pushToken: 'reused', enabled: false });

    await app.api.injectSighting();

    expect(await app.api.listPushMessages('reused')).toEqual([]);
  });

  it('are sent after the event is committed', async () => {
    const subscriber = await app.api.createSubscriber({ pushToken: 'committed' });
    let inboxSizeAtSend = 0;
    vi.spyOn(app.pushSender, 'send').mockImplementation(async () => {
      inboxSizeAtSend = (await subscriber.listAlerts()).length;
    });

    await app.api.injectSighting();

    expect(inboxSizeAtSend).toBe(1);
  });

  it('continue after one has failed', async () => {
    await app.api.createSubscriber({ pushToken: 'first' });
    await app.api.createSubscriber({ pushToken: 'second' });
    const send = vi.spyOn(app.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway failure'));

    await app.api.injectSighting();

    expect(send).toHaveBeenCalledTimes(2);
  });
});

describe('the inbox', () => {
  it('shows a new alert as unread', async () => {
    const subscriber = await app.api.createSubscriber();

    const { count: _count, ...sighting } = await app.api.injectSighting();

    expect(await subscriber.listAlerts()).toEqual([
      { ...sighting, id: expect.any(String), userId: subscriber.tokens.userId, sentAt: NOW, read: false },
    ]);
  });

  it('pages newest first', async () => {
    const subscriber = await app.api.signIn();
    const { sightingId } = await app.api.injectSighting();
    await app.dataSource.query(
      'INSERT INTO alert_events (id, user_id, sighting_id, sent_at) SELECT generate_series(1, 60), $1, $2, now()',
      [subscriber.tokens.userId, sightingId],
    );

    const firstPage = (await subscriber.get('/alerts')).body as AlertPage;
    const secondPage = (await subscriber.get('/alerts').query({ cursor: firstPage.nextCursor })).body as AlertPage;

    const ids = [...firstPage.alerts, ...secondPage.alerts].map(({ id }) => Number(id));
    expect(ids).toEqual(Array.from({ length: 60 }, (_, index) => 60 - index));
    expect(secondPage.nextCursor).toBeNull();
  });

  it("marks the user's own alerts as read and ignores those of others", async () => {
    const [user, other] = [await app.api.createSubscriber(), await app.api.createSubscriber()];
    await app.api.injectSighting();
    const ids = [...(await user.listAlerts()), ...(await other.listAlerts())].map(({ id }) => id);

    await user.post('/alerts/read', { ids }).expect(204);

    expect(await user.listAlerts()).toMatchObject([{ read: true }]);
    expect(await other.listAlerts()).toMatchObject([{ read: false }]);
  });

  it('refuses a malformed cursor', async () => {
    const response = await (await app.api.signIn()).get('/alerts?cursor=99999999999999999999');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

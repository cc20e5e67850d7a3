import { describe, expect, it } from 'vitest';
import { createList, createObservation, getSpeciesId } from './support/factories.js';
import { dumpDatabase } from './support/temporary-database.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

describe('account deletion', () => {
  it('removes every row of the user', async () => {
    const device = await app.api.createSubscriber({ pushToken: 'device-token' });
    const reporter = await app.api.signIn();
    await app.api.injectSighting();
    await reporter.sync({ observations: [createObservation({ speciesId: getSpeciesId('rare', 1), isShared: true })] });
    await reporter.delete('/account').expect(204);
    await device.sync({ observations: [createObservation({ isShared: true })], lists: [createList()] });
    await app.api.requestCode(device.email);

    await device.delete('/account').expect(204);

    const dump = await dumpDatabase(app.dataSource);
    expect(dump).not.toContain(device.tokens.userId);
    expect(dump).not.toContain(device.email);
    expect(await app.dataSource.query('SELECT * FROM sign_in_challenges')).toEqual([]);
  });

  it('ends all sessions at once', async () => {
    const phone = await app.api.signIn();
    const tablet = await app.api.signIn(phone.email);

    await phone.delete('/account').expect(204);

    expect((await tablet.get('/alerts')).status).toBe(401);
    expect((await app.api.post('/auth/refresh', tablet.tokens)).status).toBe(401);
  });

  it('withdraws shared sightings with their alerts', async () => {
    const subscriber = await app.api.createSubscriber();
    const reporter = await app.api.signIn();
    await reporter.sync({ observations: [createObservation({ speciesId: getSpeciesId('rare'), isShared: true })] });

    await reporter.delete('/account').expect(204);

    expect(await app.api.listSightings()).toEqual([]);
    expect(await subscriber.listAlerts()).toEqual([]);
  });

  it('leaves the records of other users', async () => {
    const [leaving, remaining] = [await app.api.signIn(), await app.api.signIn()];
    const observation = createObservation();
    await leaving.sync({ observations: [observation] });
    await remaining.sync({ observations: [observation] });

    await leaving.delete('/account').expect(204);

    expect((await remaining.sync()).observations).toEqual([observation]);
  });

  it('gives the address an empty account when it signs in again', async () => {
    const device = await app.api.signIn();
    await device.sync({ observations: [createObservation()] });
    await device.delete('/account').expect(204);

    const newDevice = await app.api.signIn(device.email);

    expect((await newDevice.sync()).observations).toEqual([]);
  });

  it('leaves no row from uploads and alerts that run at the same time', async () => {
    const device = await app.api.createSubscriber();
    const uploadObservation = () =>
      device.post('/sync', { cursor: null, observations: [createObservation({ isShared: true })], lists: [] });

    const [responses] = await Promise.all([
      Promise.all([uploadObservation(), device.delete('/account'), uploadObservation(), uploadObservation()]),
      app.api.injectSighting(),
    ]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await dumpDatabase(app.dataSource)).not.toContain(device.tokens.userId);
  });
});

import { describe, expect, it } from 'vitest';
import { createList, createObservation, createTombstone, getTimestamp } from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

describe('an invalid record is rejected alone', () => {
  it.each([
    ['count 0', { count: 0 }, 'invalid_count'],
    ['count 10,000', { count: 10_000 }, 'invalid_count'],
    ['a fractional count', { count: 1.5 }, 'invalid_count'],
    ['a date before 1900', { observedOn: '1899-12-31' }, 'invalid_date'],
    ['a date that does not exist', { observedOn: '2026-02-29' }, 'invalid_date'],
    ['a date that no time zone has reached', { observedOn: '2026-05-12' }, 'date_in_future'],
    ['a note of 1,001 code points', { note: 'a'.repeat(1001) }, 'invalid_note'],
    ['NUL in the note', { note: 'a\0b' }, 'invalid_note'],
    ['a lone surrogate in the place name', { placeName: 'a\ud83d' }, 'invalid_place_name'],
    ['a place name of 201 code points', { placeName: '🐦'.repeat(201) }, 'invalid_place_name'],
    ['latitude 91', { lat: 91 }, 'invalid_position'],
    ['a latitude without a longitude', { lng: null }, 'invalid_position'],
    ['a malformed species id', { speciesId: 'Parus major' }, 'invalid_species'],
    ['an id that is not a UUID', { id: '42' }, 'invalid_record'],
    ['an id in upper case', { id: 'ABCDEF00-0000-4000-8000-000000000000' }, 'invalid_record'],
    ['a timestamp in the year 0', { createdAt: '0000-01-01T00:00:00.000Z' }, 'invalid_record'],
    ['a timestamp past the year 9999', { updatedAt: '9999-12-31T23:00:00-12:00' }, 'invalid_record'],
    ['updatedAt more than five minutes ahead', { updatedAt: getTimestamp(301) }, 'timestamp_in_future'],
  ])('an observation with %s', async (_title, fields, code) => {
    const device = await app.api.signIn();
    const [invalid, valid] = [createObservation(fields), createObservation()];

    const response = await device.sync({ observations: [invalid, valid] });

    expect(response.rejectedRecords).toEqual([{ id: invalid.id, code }]);
    expect(response.observations).toEqual([valid]);
  });

  it.each([
    ['a blank name', { name: '  ' }, 'invalid_name'],
    ['a name of 61 code points', { name: 'a'.repeat(61) }, 'invalid_name'],
    ['a start after its end', { startDate: '2026-05-08' }, 'invalid_date_range'],
    ['a malformed species id', { speciesIds: ['a\0'] }, 'invalid_species'],
  ])('a list with %s', async (_title, fields, code) => {
    const device = await app.api.signIn();
    const [invalid, valid] = [createList(fields), createList({ name: 'Gotland' })];

    const response = await device.sync({ lists: [invalid, valid] });

    expect(response.rejectedRecords).toEqual([{ id: invalid.id, code }]);
    expect(response.lists).toEqual([valid]);
  });

  it('a deletion dated far in the future', async () => {
    const device = await app.api.signIn();
    const tombstone = createTombstone(createObservation().id, '2099-01-01T00:00:00.000Z');

    const response = await device.sync({ observations: [tombstone] });

    expect(response.rejectedRecords).toEqual([{ id: tombstone.id, code: 'timestamp_in_future' }]);
  });

  it('a record that is not an object', async () => {
    const device = await app.api.signIn();

    const response = await device.sync({ observations: [null] });

    expect(response.rejectedRecords).toEqual([{ id: '', code: 'invalid_record' }]);
  });
});

describe('a record at a limit is accepted', () => {
  it.each([
    ['a note of 1,000 astral code points', { note: '🐦'.repeat(1000) }],
    ['a date that only time zones ahead of Sweden have reached', { observedOn: '2026-05-11' }],
    ['count 9,999', { count: 9999 }],
    ['updatedAt five minutes ahead', { updatedAt: getTimestamp(300) }],
  ])('%s', async (_title, fields) => {
    const device = await app.api.signIn();
    const observation = createObservation(fields);

    await device.sync({ observations: [observation] });

    expect((await device.sync()).observations).toEqual([observation]);
  });
});

describe('a malformed request', () => {
  const emptyRequest = { cursor: null, observations: [], lists: [] };

  it.each([
    ['truncated JSON', '{"cursor":'],
    ['no body', undefined],
    ['an array', []],
    ['a cursor that the server did not issue', { ...emptyRequest, cursor: '1e400' }],
    ['observations that are not an array', { ...emptyRequest, observations: 'none' }],
    ['1,001 records', { ...emptyRequest, observations: Array(600).fill({}), lists: Array(401).fill({}) }],
    ['deeply nested JSON', `{"cursor":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ])('gets 400 for %s', async (_title, body) => {
    const device = await app.api.signIn();

    expect(await device.post('/sync', body)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it.each([
    ['/sync', 21_000_000],
    ['/auth/request-code', 70_000],
  ])('gets 413 for an oversized body on %s', async (path, length) => {
    const device = await app.api.signIn();

    const response = await device.post(path, { padding: 'a'.repeat(length) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('gets 400 for a body in an unsupported encoding', async () => {
    const response = await app.api.post('/auth/verify', '{}').set('Content-Encoding', 'gzip');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('gets 404 with a code for an unknown route', async () => {
    expect(await app.api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

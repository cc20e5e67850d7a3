import { describe, expect, it } from 'vitest';
import { DOWNLOAD_PAGE_SIZE } from '../src/sync/sync.service.js';
import { createList, createObservation, createTombstone, getTimestamp, NOW } from './support/factories.js';
import { dumpDatabase } from './support/temporary-database.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

describe('transfer', () => {
  it('gives a second device the records unchanged', async () => {
    const phone = await app.api.signIn();
    const observations = [
      createObservation({ observedOn: '2026-01-01', note: `🐦 "a" \\ '); --\n\t`, updatedAt: getTimestamp(0.123) }),
      createObservation({ observedOn: null, lat: null, lng: null, count: null, placeName: '', note: '' }),
      createObservation({ observedOn: '1900-01-01', siteId: 'ottenby', speciesId: 'species-of-a-newer-release' }),
    ];
    const lists = [createList({ speciesIds: ['parus-major', 'null'] }), createList({ name: 'Tom', speciesIds: [] })];
    await phone.sync({ observations, lists });

    const response = await (await app.api.signIn(phone.email)).sync();

    expect(response).toEqual({
      cursor: '5',
      hasMore: false,
      serverTime: NOW,
      observations,
      lists,
      rejectedRecords: [],
    });
  });

  it('returns only the changes after the cursor', async () => {
    const device = await app.api.signIn();
    const { cursor } = await device.sync({ observations: [createObservation()] });
    const laterObservation = createObservation();
    await device.sync({ observations: [laterObservation] });

    expect((await device.sync({ cursor })).observations).toEqual([laterObservation]);
  });

  it('does not skip the changes of another device when uploading with an older cursor', async () => {
    const device = await app.api.signIn();
    const { cursor } = await device.sync();
    const otherObservation = createObservation();
    await device.sync({ observations: [otherObservation] });

    const response = await device.sync({ cursor, observations: [createObservation()] });

    expect(response.observations).toContainEqual(otherObservation);
  });

  it('pages observations and lists together without a gap or a repeat', async () => {
    const device = await app.api.signIn();
    const observations = Array.from({ length: DOWNLOAD_PAGE_SIZE + 10 }, () => createObservation());
    const lists = [createList()];
    await device.sync({ lists });
    for (let index = 0; index < observations.length; index += 1000) {
      await device.sync({ observations: observations.slice(index, index + 1000) });
    }

    const firstPage = await device.sync();
    const secondPage = await device.sync({ cursor: firstPage.cursor });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.observations, ...secondPage.observations]).toEqual(observations);
    expect([...firstPage.lists, ...secondPage.lists]).toEqual(lists);
  });

  it('treats a repeated upload as no change', async () => {
    const device = await app.api.signIn();
    const upload = { observations: [createObservation()], lists: [createList()] };
    const { cursor } = await device.sync(upload);

    expect((await device.sync(upload)).cursor).toBe(cursor);
  });

  it('starts again for a cursor that the account has not reached', async () => {
    const device = await app.api.signIn();
    await device.sync({ observations: [createObservation()] });

    expect((await device.sync({ cursor: '999' })).observations).toHaveLength(1);
  });

  it('keeps the records of two users apart when they use the same id', async () => {
    const [owner, other] = [await app.api.signIn(), await app.api.signIn()];
    const [observation, list] = [createObservation(), createList()];
    await owner.sync({ observations: [observation], lists: [list] });
    const olderObservation = { ...observation, note: '', userId: owner.tokens.userId, updatedAt: getTimestamp(-1) };

    const response = await other.sync({ observations: [olderObservation], lists: [createTombstone(list.id)] });

    expect(response.observations).toMatchObject([{ note: '' }]);
    expect(await owner.sync()).toMatchObject({ observations: [observation], lists: [list] });
  });
});

describe('conflicts', () => {
  const stored = createObservation({ note: 'stored' });
  const createEdit = (secondsAfterNow: number) => ({
    ...stored,
    note: 'edit',
    updatedAt: getTimestamp(secondsAfterNow),
  });
  const tombstone = createTombstone(stored.id, NOW);

  it.each([
    ['a later edit replaces the record', stored, createEdit(0.001), createEdit(0.001)],
    ['an earlier edit loses', stored, createEdit(-0.001), stored],
    ['the stored record wins a tie with an edit', stored, createEdit(0), stored],
    ['a deletion wins a tie', stored, tombstone, tombstone],
    ['an earlier deletion loses', stored, createTombstone(stored.id, getTimestamp(-1)), stored],
    ['an earlier edit does not restore a deleted record', tombstone, createEdit(-1), tombstone],
    ['a simultaneous edit does not restore a deleted record', tombstone, createEdit(0), tombstone],
    ['a later edit restores a deleted record', tombstone, createEdit(1), createEdit(1)],
  ])('%s, and the response holds the winner', async (_title, first, second, expectedWinner) => {
    const device = await app.api.signIn();
    const { cursor } = await device.sync({ observations: [first] });

    const response = await device.sync({ cursor, observations: [second] });

    expect(response.observations).toEqual([expectedWinner]);
    expect((await device.sync()).observations).toEqual([expectedWinner]);
  });

  it('keeps the latest of two versions in one upload', async () => {
    const device = await app.api.signIn();

    await device.sync({ observations: [createEdit(2), createEdit(1)] });

    expect((await device.sync()).observations).toEqual([createEdit(2)]);
  });

  it('compares timestamps as instants, whatever their offset', async () => {
    const device = await app.api.signIn();
    await device.sync({ observations: [stored] });

    const response = await device.sync({
      observations: [{ ...createEdit(0), updatedAt: '2026-05-10T11:00:00+02:00' }],
    });

    expect(response.observations).toEqual([stored]);
  });

  it('erases the content of a deleted record', async () => {
    const device = await app.api.signIn();
    const list = createList();
    await device.sync({ observations: [stored], lists: [list] });

    await device.sync({ observations: [{ ...stored, ...tombstone }], lists: [createTombstone(list.id)] });

    expect(await dumpDatabase(app.dataSource)).not.toMatch(/stored,|Köksfönstret|59\.3293|parus-major|Öland/);
  });
});

describe('list names', () => {
  async function uploadNames(firstName: string, ...laterNames: string[]): Promise<unknown[]> {
    const device = await app.api.signIn();
    for (const name of [firstName, ...laterNames]) await device.sync({ lists: [createList({ name })] });
    return (await device.sync()).lists.map((list) => 'name' in list && list.name);
  }

  it('renames the later lists of the same name', async () => {
    expect(await uploadNames('Öland', 'Öland', 'Öland')).toEqual(['Öland', 'Öland (2)', 'Öland (3)']);
  });

  it('compares names trimmed, normalized and case-insensitively', async () => {
    expect(await uploadNames('Öland', ' o\u0308LAND ')).toEqual(['Öland', 'o\u0308LAND (2)']);
  });

  it('keeps a renamed list within 60 code points', async () => {
    expect(await uploadNames('🐦'.repeat(60), '🐦'.repeat(60))).toContain(`${'🐦'.repeat(56)} (2)`);
  });

  it('returns the same new name when the upload is repeated', async () => {
    const device = await app.api.signIn();
    await device.sync({ lists: [createList()] });
    const laterList = createList();
    const { cursor } = await device.sync({ lists: [laterList] });

    expect((await device.sync({ cursor, lists: [laterList] })).lists).toEqual([{ ...laterList, name: 'Öland (2)' }]);
  });

  it('frees the name of a list that is deleted in the same upload', async () => {
    const device = await app.api.signIn();
    const [oldList, newList] = [createList(), createList()];
    await device.sync({ lists: [oldList] });

    expect((await device.sync({ lists: [newList, createTombstone(oldList.id)] })).lists).toContainEqual(newList);
  });

  it('lets two lists exchange names in one upload', async () => {
    const device = await app.api.signIn();
    const [first, second] = [createList({ name: 'A' }), createList({ name: 'B' })];
    await device.sync({ lists: [first, second] });
    const lists = [
      { ...first, name: 'B', updatedAt: getTimestamp(1) },
      { ...second, name: 'A', updatedAt: getTimestamp(1) },
    ];

    expect((await device.sync({ lists })).lists).toEqual(lists);
  });
});

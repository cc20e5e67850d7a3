import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCodePoints } from '../src/common/text.js';
import { isTombstone, type ObservationRecord, type Tombstone } from '../src/sync/dto/records.dto.js';
import { assignUniqueNames, getListNameKey } from '../src/sync/list-names.js';
import { createList, createObservation, createTombstone, getTimestamp } from './support/factories.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();
const SEED = 20_260_510;

type Version = ObservationRecord | Tombstone;

const RECORD_IDS = Array.from({ length: 4 }, (_, index) => `00000000-0000-4000-8000-00000000000${index}`);

/** Few ids and few timestamps, so conflicts and ties are frequent. */
const versionArbitrary = fc
  .record({ id: fc.constantFrom(...RECORD_IDS), second: fc.nat(5), note: fc.option(fc.string(), { freq: 3 }) })
  .map(({ id, second, note }): Version => {
    const updatedAt = getTimestamp(second);
    return note === null ? createTombstone(id, updatedAt) : createObservation({ id, note, updatedAt });
  });

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  observations: fc.array(versionArbitrary, { maxLength: 3 }),
  isResponseLost: fc.boolean(),
});

/** The first version received among those with the latest timestamp, deletions first. */
function getExpectedWinners(versions: Version[]): Map<string, Version> {
  const ranked = versions.toSorted(
    (first, second) =>
      second.updatedAt.localeCompare(first.updatedAt) || Number(isTombstone(second)) - Number(isTombstone(first)),
  );
  return new Map(ranked.toReversed().map((version) => [version.id, version]));
}

describe('sync properties', () => {
  it('brings every device to the latest version of every record, whatever responses are lost', async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }), async (steps) => {
      const client = await app.api.signIn();
      const replicas = Array.from({ length: 3 }, () => ({ cursor: '0', records: new Map<string, Version>() }));
      const finalSteps = replicas.map((_, deviceIndex) => ({ deviceIndex, observations: [], isResponseLost: false }));

      for (const { deviceIndex, observations, isResponseLost } of [...steps, ...finalSteps]) {
        const replica = replicas[deviceIndex];
        const response = await client.sync({ cursor: replica?.cursor, observations });
        if (!replica || isResponseLost) continue;
        replica.cursor = response.cursor;
        for (const record of response.observations) replica.records.set(record.id, record);
      }

      const expectedRecords = getExpectedWinners(steps.flatMap(({ observations }) => observations));
      expect(replicas.map(({ records }) => records)).toEqual([expectedRecords, expectedRecords, expectedRecords]);
    });

    await fc.assert(property, { seed: SEED, numRuns: 25 });
  });

  it('stores or rejects a record with any value in any field', async () => {
    const device = await app.api.signIn();
    const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.double());
    const mutate = (record: object) =>
      fc
        .tuple(fc.uuid(), fc.constantFrom(...Object.keys(record).filter((key) => key !== 'id')), valueArbitrary)
        .map(([id, key, value]) => ({ ...record, id, [key]: value }));
    const observations = fc.sample(mutate(createObservation()), { seed: SEED, numRuns: 500 });
    const lists = fc.sample(mutate(createList()), { seed: SEED + 1, numRuns: 500 });

    const response = await device.sync({ observations, lists });

    const answeredIds = [...response.observations, ...response.lists, ...response.rejectedRecords].map(({ id }) => id);
    expect(new Set(answeredIds)).toEqual(new Set([...observations, ...lists].map(({ id }) => id)));
  });

  it('gives every list a unique name of at most 60 code points', () => {
    const nameArbitrary = fc.constantFrom('Öland', 'ÖLAND', 'Öland (2)', 'a'.repeat(60), `${'a'.repeat(59)}b`);

    const property = fc.property(fc.array(nameArbitrary, { maxLength: 30, size: 'max' }), (names) => {
      const lists = assignUniqueNames(
        [{ id: 'stored', name: 'Öland' }],
        names.map((name) => createList({ name })),
      );

      const keys = ['Öland', ...lists.map((list) => (isTombstone(list) ? '' : list.name))].map(getListNameKey);
      expect(new Set(keys).size).toBe(names.length + 1);
      expect(Math.max(...keys.map(countCodePoints))).toBeLessThanOrEqual(60);
    });

    fc.assert(property, { seed: SEED });
  });
});

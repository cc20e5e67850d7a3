import { planImport } from '@/lib/import/planImport';

import { createStoredObservation, parseText } from './support';

const HEADER = 'Art;Datum;Antal;Lokal\n';
const GREAT_TIT_ROW = 'Talgoxe;2024-05-03;2;Djurgården\n';
const BEAN_GOOSE_ROW = 'Sädgås;2019-10-12;40;Tåkern\n';

describe('planImport', () => {
  it('counts only species that are not ticked as new', async () => {
    const file = await parseText('Talgoxe\nTrana');

    expect(planImport(file, [createStoredObservation()]).newSpeciesIds).toEqual(['grus-grus']);
  });

  it('keeps two identical rows as two records', async () => {
    const plan = planImport(await parseText(HEADER + GREAT_TIT_ROW.repeat(2)), []);

    expect(new Set(plan.observations.map((row) => row.id)).size).toBe(2);
  });

  it('adds nothing on repetition, even after the records were edited', async () => {
    const text = HEADER + GREAT_TIT_ROW.repeat(2);
    const existing = (await parseText(text)).observations.map(({ id }) =>
      createStoredObservation({ id, note: 'Edited' }),
    );

    expect(planImport(await parseText(text), existing)).toMatchObject({ observations: [], duplicateCount: 2 });
  });

  it('lets a logged observation absorb one equal row only', async () => {
    const plan = planImport(await parseText(HEADER + GREAT_TIT_ROW.repeat(2)), [createStoredObservation()]);

    expect(plan).toMatchObject({ observations: [{ speciesId: 'parus-major' }], duplicateCount: 1 });
  });

  it('recognizes an Artportalen record whose comment has changed', async () => {
    const parseWithComment = (comment: string) =>
      parseText(`Id;Artnamn;Lokalnamn;Startdatum;Publik kommentar\n501;Talgoxe;Ottenby;2024-05-03;${comment}`);
    const existing = (await parseWithComment('Före')).observations.map(({ id }) => createStoredObservation({ id }));

    expect(planImport(await parseWithComment('Efter'), existing).observations).toEqual([]);
  });

  it('asks one question for all rows of an ambiguous name', async () => {
    const plan = planImport(await parseText(HEADER + BEAN_GOOSE_ROW.repeat(3)), []);

    expect(plan).toMatchObject({ observations: [], questions: [{ name: 'Sädgås', rowCount: 3 }] });
  });

  it('imports an ambiguous name as the species that the user chose', async () => {
    const file = await parseText(HEADER + BEAN_GOOSE_ROW);
    const questionKey = planImport(file, []).questions[0]?.key ?? '';

    const plan = planImport(file, [], { [questionKey]: 'anser-serrirostris' });

    expect(plan).toMatchObject({ observations: [{ speciesId: 'anser-serrirostris', count: 40 }], skippedRows: [] });
  });

  it('does not ask again about a row that is already imported', async () => {
    const file = await parseText(HEADER + BEAN_GOOSE_ROW);
    const existing = createStoredObservation(file.skippedRows[0]?.candidates?.[1]);

    expect(planImport(file, [existing])).toMatchObject({ questions: [], observations: [], duplicateCount: 1 });
  });

  it('adds no past tick for a species that is already logged', async () => {
    const plan = planImport(await parseText('Talgoxe\nTrana'), [createStoredObservation()]);

    expect(plan).toMatchObject({ observations: [{ speciesId: 'grus-grus' }], redundantTickCount: 1 });
  });

  it('adds no past tick for a species that has a dated row later in the file', async () => {
    const plan = planImport(await parseText(`${HEADER}Talgoxe;;;\n${GREAT_TIT_ROW}`), []);

    expect(plan).toMatchObject({ observations: [{ observedOn: '2024-05-03' }], redundantTickCount: 1 });
  });

  it('adds one past tick for a repeated name', async () => {
    expect(planImport(await parseText('Trana\nTrana'), []).observations).toHaveLength(1);
  });

  it('keeps an undated row that has a place', async () => {
    const plan = planImport(await parseText(`${HEADER}Talgoxe;;;Ottenby`), [createStoredObservation()]);

    expect(plan.observations).toMatchObject([{ observedOn: null, placeName: 'Ottenby' }]);
  });

  it('restores a past tick from a backup beside a dated observation', async () => {
    const file = { ...(await parseText('Talgoxe')), source: 'blahake' as const };

    expect(planImport(file, [createStoredObservation()]).observations).toHaveLength(1);
  });
});

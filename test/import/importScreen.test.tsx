import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MAX_FILE_BYTES } from '@/lib/import/limits';
import { createRecordsStore } from '@/stores/recordsStore';

import { createFakeFiles } from '../support/fakes/files';
import { renderApp } from '../support/renderApp';
import { openMemoryConnection } from '../support/sqlite';
import { readFixture } from './support';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function chooseFile(content, adapters = {}) {
  const app = await renderApp('/import', { adapters: { files: createFakeFiles(content), ...adapters } });
  await pressButton('Choose a file');
  return app;
}

async function importSpreadsheet() {
  const app = await chooseFile(readFixture('spreadsheet.csv'));
  await pressButton('Import 5 observations');
  await screen.findByText('5 observations imported');
  return app;
}

async function undoImport() {
  await pressButton('Undo import');
  await pressButton('Remove 5 observations');
  await screen.findByRole('button', { name: 'Choose a file' });
}

describe('import screen', () => {
  it('saves nothing before the preview is confirmed', async () => {
    const { getRecords } = await chooseFile(readFixture('spreadsheet.csv'));

    await screen.findByRole('button', { name: 'Import 5 observations' });

    expect(getRecords().observations).toEqual([]);
  });

  it('saves the observations unshared', async () => {
    const { getRecords } = await importSpreadsheet();

    expect(getRecords().observations.map((row) => row.isShared)).toEqual(Array(5).fill(false));
  });

  it('lists a skipped row with its number and value', async () => {
    await chooseFile('Art;Antal\nTalgoxe;1\nEjder;25000');

    await pressButton(/^Count over 9,999/);

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('25000')).toBeOnTheScreen();
  });

  it('blocks the import until an ambiguous name is answered', async () => {
    await chooseFile('Talgoxe\nSädgås');

    expect(await screen.findByRole('button', { name: 'Import 1 observation' })).toBeDisabled();
  });

  it('saves an ambiguous name as the chosen species', async () => {
    const { getRecords } = await chooseFile('Sädgås');

    await userEvent.press(await screen.findByRole('radio', { name: /^Tundragås/ }));
    await pressButton('Import 1 observation');

    await waitFor(() => expect(getRecords().observations).toMatchObject([{ speciesId: 'anser-serrirostris' }]));
  });

  it('asks for an ambiguous date order and applies the answer', async () => {
    const { getRecords } = await chooseFile('Art;Datum\nTalgoxe;03/05/2024');

    await pressButton(/^3 May 2024/);
    await pressButton('Import 1 observation');

    await waitFor(() => expect(getRecords().observations).toMatchObject([{ observedOn: '2024-05-03' }]));
  });

  it('names a position that the file leaves unnamed', async () => {
    const { getRecords } = await chooseFile('Art;Lat;Lng\nTalgoxe;56,1968;16,3985');

    await pressButton('Import 1 observation');

    await waitFor(() => expect(getRecords().observations[0]?.placeName).toMatch(/Ottenby|Ölands södra/));
  });

  it('removes the observations on undo', async () => {
    const { getRecords } = await importSpreadsheet();

    await undoImport();

    expect(getRecords().observations).toEqual([]);
  });

  it('imports the same file again after undo', async () => {
    const { getRecords } = await importSpreadsheet();
    await undoImport();

    await pressButton('Choose a file');
    await pressButton('Import 5 observations');

    await waitFor(() => expect(getRecords().observations).toHaveLength(5));
  });

  it('saves no row when a later batch fails', async () => {
    const connection = await openMemoryConnection();
    const rows = `Art;Antal\n${'Talgoxe;1\n'.repeat(5000)}Trana;1`;
    await chooseFile(rows, { openConnection: async () => connection });
    await connection.execute(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON observations WHEN NEW.species_id = 'grus-grus'
       BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );

    await pressButton('Import 5,001 observations');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(await connection.query('SELECT id FROM observations')).toEqual([]);
  });

  it('names a wrong encoding as the cause', async () => {
    await chooseFile(Buffer.from('Blåmes', 'latin1'));

    expect(await screen.findByText(/text encoding is not UTF-8/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();
    const pickFile = async () => ({ name: 'birds.csv', byteCount: MAX_FILE_BYTES + 1, readBytes });

    await chooseFile(undefined, { files: { ...createFakeFiles(), pickFile } });

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('skips a date after today', async () => {
    await chooseFile('Art;Datum\nTalgoxe;2026-05-16');

    expect(await screen.findByText('Date in the future')).toBeOnTheScreen();
  });
});

describe('leaving the import screen', () => {
  async function previewFromProfile() {
    const app = await renderApp('/profile', { adapters: { files: createFakeFiles('Trana') } });
    act(() => router.push('/import'));
    await pressButton('Choose a file');
    await screen.findByRole('button', { name: 'Import 1 observation' });
    return app;
  }

  it('asks before the preview is discarded', async () => {
    const { getPathname } = await previewFromProfile();

    await pressButton('Back');
    expect(getPathname()).toBe('/import');
    await pressButton('Discard');

    await waitFor(() => expect(getPathname()).toBe('/profile'));
  });

  it('is blocked while the observations are saved', async () => {
    const { container, getPathname } = await previewFromProfile();
    act(() => container.resolve(createRecordsStore).setState({ saveObservations: () => new Promise(() => undefined) }));
    await pressButton('Import 1 observation');
    await screen.findByRole('progressbar', { name: 'Saving your observations' });

    await pressButton('Back');

    expect(getPathname()).toBe('/import');
  });

  it('needs no confirmation after the import', async () => {
    const { getPathname } = await previewFromProfile();
    await pressButton('Import 1 observation');
    await screen.findByText('1 observation imported');

    await pressButton('Back');

    expect(getPathname()).toBe('/profile');
  });
});

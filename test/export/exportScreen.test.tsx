import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createCustomList, createObservation } from '../support/factories';
import { createFakeSystem } from '../support/fakes/device';
import { createFakeFiles } from '../support/fakes/files';
import { renderApp } from '../support/renderApp';

const OBSERVATIONS = [
  createObservation({ speciesId: 'parus-major', observedOn: '2026-05-03' }),
  createObservation({ speciesId: 'grus-grus', observedOn: '2026-04-02' }),
];

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const pressRadio = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

async function openExport({ adapters = {}, ...options } = {}) {
  const files = createFakeFiles();
  await renderApp('/export', { observations: OBSERVATIONS, ...options, adapters: { files, ...adapters } });
  return { files, getSharedRows: () => files.shareCsv.mock.lastCall[1].trim().split('\r\n').slice(1) };
}

describe('export screen', () => {
  it('takes the delimiter from the device’s locale, not from its language', async () => {
    const system = { ...createFakeSystem(), getLocales: () => [{ languageCode: 'en', decimalSeparator: ',' }] };
    const { files } = await openExport({ adapters: { system } });

    await pressButton('Export 2 observations');

    expect(files.shareCsv).toHaveBeenCalledWith(
      'blahake-2026-05-15.csv',
      expect.stringContaining('Swedish name;English name;'),
    );
  });

  it('exports the chosen date range for Artportalen', async () => {
    const { getSharedRows } = await openExport();
    await pressRadio(/^For Artportalen/);

    await pressButton(/^From/);
    fireEvent.changeText(screen.getByLabelText('From'), '2026-04-02');
    await pressButton('Export 2 observations');

    expect(getSharedRows()).toEqual([expect.stringMatching(/^Trana,/), expect.stringMatching(/^Talgoxe,/)]);
  });

  it('exports the chosen list for Artportalen', async () => {
    const { getSharedRows } = await openExport({
      lists: [createCustomList({ startDate: '2026-04-01', endDate: '2026-04-07' })],
    });
    await pressRadio(/^For Artportalen/);

    await pressRadio('List');
    await pressButton('Export 1 observation');

    expect(getSharedRows()).toEqual([expect.stringMatching(/^Trana,/)]);
  });

  it.each([
    [/2025/, 'Export 1 observation'],
    [/^Life list/, 'Export 3 observations'],
  ])('exports the built-in list %s for Artportalen', async (listName, expectedLabel) => {
    await openExport({ observations: [...OBSERVATIONS, createObservation({ observedOn: '2025-12-31' })] });
    await pressRadio(/^For Artportalen/);
    await pressRadio('List');

    await pressButton(/^List/);
    await pressRadio(listName);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('offers more than 2,000 rows in parts', async () => {
    const { getSharedRows } = await openExport({
      observations: Array.from({ length: 2003 }, () => createObservation()),
    });
    await pressRadio(/^For Artportalen/);

    await pressButton(/^Part 2 of 2/);

    expect(getSharedRows()).toHaveLength(3);
  });

  it('reports a failure to share', async () => {
    const { files } = await openExport();
    files.shareCsv.mockRejectedValue(new Error('disk full'));

    await pressButton('Export 2 observations');

    expect(await screen.findByText(/^The file could not be shared/)).toBeOnTheScreen();
  });

  it('offers import when there is nothing to export', async () => {
    await openExport({ observations: [] });

    expect(await screen.findByRole('button', { name: 'Import observations' })).toBeOnTheScreen();
  });
});

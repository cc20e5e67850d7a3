import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createCustomList, createObservation } from '../support/factories';
import { renderApp } from '../support/renderApp';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

function renderTwoSpeciesList() {
  const list = createCustomList({ speciesIds: ['parus-major', 'upupa-epops'] });
  return renderApp(`/lists/${list.id}`, { lists: [list], observations: [createObservation()] });
}

describe('List Detail', () => {
  it('tells when and where a species was ticked', async () => {
    await renderTwoSpeciesList();

    expect(screen.getByRole('button', { name: 'Talgoxe · Ticked · 3 May · Djurgården' })).toBeVisible();
  });

  it('hides ticked species with "Missing only"', async () => {
    await renderTwoSpeciesList();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Missing only' }));

    expect(screen.queryByText('Talgoxe')).toBeNull();
    expect(screen.getByText('Härfågel')).toBeVisible();
  });

  it('opens the log form from an unticked row', async () => {
    const { getPathname, getSearchParams } = await renderTwoSpeciesList();

    await pressButton(/^Härfågel/);

    expect([getPathname(), getSearchParams()]).toEqual(['/observations/new', { speciesId: 'upupa-epops' }]);
  });

  it('prefills the form so that the observation ticks a past trip at a site', async () => {
    const list = createCustomList({ speciesIds: ['upupa-epops'], endDate: '2025-05-07', siteId: 'ottenby' });
    const { getRecords } = await renderApp(`/lists/${list.id}`, { lists: [list] });
    await pressButton(/^Härfågel/);

    await pressButton('Save');

    expect(getRecords().observations).toMatchObject([{ observedOn: '2025-05-07', siteId: 'ottenby' }]);
  });

  it('deletes the list but none of its observations', async () => {
    const { getRecords } = await renderTwoSpeciesList();
    await pressButton('Delete list');
    await screen.findByText(/Your observations stay/);

    await userEvent.press(screen.getAllByRole('button', { name: 'Delete list' }).at(-1));

    expect(getRecords()).toMatchObject({ lists: [], observations: [{ speciesId: 'parus-major' }] });
  });
});

describe('List Editor', () => {
  it('prefills a list for a site', async () => {
    const { getRecords } = await renderApp('/lists/edit?siteId=ottenby');

    await pressButton('Save');

    expect(getRecords().lists).toMatchObject([{ name: 'Ottenby', type: 'site', siteId: 'ottenby', speciesIds: null }]);
  });

  it('shows an inline error for a name that is taken', async () => {
    await renderApp('/lists/edit', { lists: [createCustomList()] });
    fireEvent.changeText(screen.getByLabelText('Name'), 'öland');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'You already have a list with this name.' })).toBeVisible();
  });

  it('lets a list keep its own name', async () => {
    const list = createCustomList();
    const { getRecords } = await renderApp(`/lists/edit?listId=${list.id}`, { lists: [list] });
    await userEvent.press(screen.getByRole('radio', { name: 'Project' }));

    await pressButton('Save');

    expect(getRecords().lists).toMatchObject([{ id: list.id, name: 'Öland', type: 'project' }]);
  });
});

describe('past ticks', () => {
  it('stores them without date, place or count', async () => {
    const { getRecords } = await renderApp('/past-ticks');
    await userEvent.press(screen.getByRole('checkbox', { name: /^Talgoxe/ }));

    await pressButton('Add 1 tick');

    expect(getRecords().observations).toMatchObject([
      { speciesId: 'parus-major', observedOn: null, lat: null, count: null },
    ]);
  });

  it('skips species that are already ticked', async () => {
    await renderApp('/past-ticks', { observations: [createObservation()] });

    await pressButton('Select the 100 most common');

    expect(screen.getByRole('button', { name: 'Add 99 ticks' })).toBeVisible();
  });
});

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createObservation, TEST_POSITION } from '../support/factories';
import { createFakeLocation, TEST_TIME } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';

const findGreatTitRow = () => screen.findByRole('button', { name: /^Talgoxe/ });

it('stores a tap at once, with the place and date of the outing', async () => {
  const { getRecords } = await renderApp('/quick-log?siteId=djurgarden');

  await userEvent.press(await findGreatTitRow());

  expect(getRecords().observations).toMatchObject([
    { speciesId: 'parus-major', siteId: 'djurgarden', observedOn: '2026-05-15', count: 1 },
  ]);
});

it('adds taps that come faster than the writes to one observation', async () => {
  const { getRecords } = await renderApp('/quick-log');
  const row = await findGreatTitRow();

  fireEvent.press(row);
  fireEvent.press(row);
  fireEvent.press(row);

  await waitFor(() => expect(getRecords().observations).toMatchObject([{ count: 3 }]));
});

it('continues the count of an outing that was interrupted', async () => {
  const { getRecords } = await renderApp('/quick-log', {
    observations: [createObservation({ observedOn: '2026-05-15', count: 4 })],
  });

  await userEvent.press(await findGreatTitRow());

  expect(getRecords().observations).toMatchObject([{ count: 5 }]);
});

it('removes the observation when its only tap is undone', async () => {
  const { getRecords } = await renderApp('/quick-log');
  await userEvent.press(await findGreatTitRow());

  await userEvent.press(screen.getByRole('button', { name: 'Undo the last tap' }));

  expect(getRecords().observations).toEqual([]);
});

it('marks a species seen only in an earlier year as a year tick', async () => {
  await renderApp('/quick-log', { observations: [createObservation({ observedOn: '2025-05-03' })] });

  expect(await findGreatTitRow()).toHaveTextContent(/Year tick/);
});

it('asks for a place without location permission', async () => {
  await renderApp('/quick-log', {
    adapters: { location: createFakeLocation({ getPermissionStatus: async () => 'denied' }) },
  });

  await screen.findByText(/no access to your location/);

  expect(screen.getByRole('button', { name: 'Show the birds' })).toBeDisabled();
});

it('stays on the setup when the fix arrives after the user has begun to choose', async () => {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  await renderApp('/quick-log', { adapters: { location: createFakeLocation({ getCurrentFix: () => fix }) } });
  await userEvent.press(screen.getByRole('radio', { name: 'Yesterday' }));

  await act(async () => resolveFix({ ...TEST_POSITION, accuracyMeters: 5, timestamp: TEST_TIME.getTime() }));

  expect(screen.getByRole('button', { name: 'Show the birds' })).toBeEnabled();
});

it('does not offer to remove the last bird of an observation with a note', async () => {
  await renderApp('/quick-log', { observations: [createObservation({ observedOn: '2026-05-15', note: 'Singing' })] });

  await findGreatTitRow();

  expect(screen.queryByRole('button', { name: 'Remove one Talgoxe' })).toBeNull();
});

import { act, screen, userEvent } from '@testing-library/react-native';

import { createObservation } from '../support/factories';
import { renderApp } from '../support/renderApp';

const OBSERVATIONS = [
  createObservation({ observedOn: '2025-03-01' }),
  createObservation({ speciesId: 'aethia-psittacula' }),
];

it('filters the totals by the chosen year', async () => {
  await renderApp('/stats', { observations: OBSERVATIONS });
  await userEvent.press(screen.getByRole('button', { name: 'Year: All years' }));

  await userEvent.press(await screen.findByRole('radio', { name: '2025' }));

  expect(screen.getByLabelText('Species: 1')).toBeVisible();
  expect(screen.getByLabelText('Rarities: 0')).toBeVisible();
});

it("lists the user's rarities", async () => {
  await renderApp('/stats', { observations: OBSERVATIONS });

  expect(screen.getByRole('button', { name: /^Papegojalka/ })).toBeVisible();
});

it('updates the charts at once when an observation is backdated', async () => {
  const { getRecords } = await renderApp('/stats', { observations: OBSERVATIONS });

  await act(() => getRecords().saveObservations([{ ...OBSERVATIONS[1], observedOn: '2025-01-01' }]));

  expect(screen.getByRole('img', { name: 'Species per year. 2025: 2 species' })).toBeVisible();
});

it('draws no chart from past ticks alone', async () => {
  await renderApp('/stats', { observations: [createObservation({ observedOn: null })] });

  expect(screen.getByLabelText('Species: 1')).toBeVisible();
  expect(screen.queryByRole('img')).toBeNull();
});

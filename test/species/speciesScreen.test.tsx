import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createObservation } from '../support/factories';
import { renderApp } from '../support/renderApp';

async function chooseFilter(chipName, optionName) {
  await userEvent.press(screen.getByRole('button', { name: chipName }));
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

it('shows only ticked species with the ticked filter', async () => {
  await renderApp('/species', { observations: [createObservation()] });

  await chooseFilter('Ticks', 'Ticked');

  expect(screen.getByText('bird matches')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Ticked. Log Talgoxe again' })).toBeVisible();
});

it('leaves out common species with the rare filter', async () => {
  await renderApp('/species');
  fireEvent.changeText(screen.getByLabelText('Search species'), 'talgoxe');

  await chooseFilter('Rarity', 'Rare');

  expect(screen.getByText(/No bird matches/)).toBeVisible();
});

it('shows one family with the family filter', async () => {
  await renderApp('/species');

  await chooseFilter('Family', /Certhiidae/);

  expect(screen.getAllByRole('button', { name: /^Tick / })).toHaveLength(2);
});

it('leaves out a winter visitor with "Likely here now" in May', async () => {
  await renderApp('/species');
  fireEvent.changeText(screen.getByLabelText('Search species'), 'varfågel');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Likely here now' }));

  expect(await screen.findByText(/likely in Stockholm/)).toBeVisible();
  expect(screen.queryByText('Varfågel')).toBeNull();
});

it('heads each family in taxonomic order', async () => {
  await renderApp('/species', { settings: { speciesOrder: 'taxonomic', language: 'sv' } });

  expect(screen.getByRole('heading', { name: 'Änder' })).toBeVisible();
});

it('names birds in English when that is chosen', async () => {
  await renderApp('/species', { settings: { speciesNameLanguage: 'en' } });

  fireEvent.changeText(screen.getByLabelText('Search species'), 'talgoxe');

  expect(screen.getByText('Great Tit')).toBeVisible();
});

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createObservation, TEST_POSITION } from '../support/factories';
import { createFakeLocation, TEST_TIME } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';

const FORM_URL = '/observations/new?speciesId=parus-major';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function openLocatedForm(options = {}) {
  const app = await renderApp(FORM_URL, options);
  await screen.findByLabelText('Place name');
  return app;
}

async function chooseOttenby() {
  await userEvent.press(screen.getByRole('radio', { name: 'A site' }));
  fireEvent.changeText(await screen.findByLabelText('Search for a site or town'), 'ottenby');
  await userEvent.press((await screen.findAllByRole('button', { name: /^Ottenby/ }))[0]);
}

function createPendingFix() {
  let resolveFix;
  const fix = new Promise((resolve) => (resolveFix = resolve));
  return {
    location: createFakeLocation({ getCurrentFix: () => fix }),
    deliverFix: () =>
      act(async () => resolveFix({ ...TEST_POSITION, accuracyMeters: 5, timestamp: TEST_TIME.getTime() })),
  };
}

describe('saving', () => {
  it('stores one bird today at the current location by default', async () => {
    const { getRecords } = await openLocatedForm();

    await pressButton('Save');

    expect(getRecords().observations).toMatchObject([
      {
        speciesId: 'parus-major',
        observedOn: '2026-05-15',
        ...TEST_POSITION,
        count: 1,
        syncState: 'local',
        isShared: false,
      },
    ]);
  });

  it('stores one row on a double tap', async () => {
    const { getRecords } = await openLocatedForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText(/New species/);

    expect(getRecords().observations).toHaveLength(1);
  });

  it('reports a year tick for a species last seen in an earlier year', async () => {
    await openLocatedForm({ observations: [createObservation({ observedOn: '2025-05-03' })] });

    await pressButton('Save');

    expect(await screen.findByText('Year tick! Talgoxe is number 1 in 2026.')).toBeVisible();
  });

  it('reports a plain save for a species already seen this year', async () => {
    await openLocatedForm({ observations: [createObservation()] });

    await pressButton('Save');

    expect(await screen.findByText('Talgoxe saved.')).toBeVisible();
  });

  it('shows an error and keeps the form when the write fails', async () => {
    const { container } = await openLocatedForm();
    await container.database.runTransaction((transaction) =>
      transaction.execute(
        "CREATE TRIGGER fail_insert BEFORE INSERT ON observations BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );
    fireEvent.changeText(screen.getByLabelText('Note'), 'Singing');

    await pressButton('Save');

    expect(await screen.findByText(/Could not save/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Singing');
  });
});

describe('validation', () => {
  it.each([
    ['Count', '0', 'Count must be between 1 and 9,999.'],
    ['Count', '10000', 'Count must be between 1 and 9,999.'],
    ['Count', '', 'Count must be between 1 and 9,999.'],
    ['Note', 'x'.repeat(1001), 'The note can be at most 1,000 characters.'],
  ])('rejects an invalid %s (case %#)', async (label, text, expectedMessage) => {
    const { getRecords } = await openLocatedForm();
    fireEvent.changeText(screen.getByLabelText(label), text);

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(getRecords().observations).toEqual([]);
  });

  it('asks for a species when none is chosen', async () => {
    await renderApp('/observations/new');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Choose a species.' })).toBeVisible();
  });
});

describe('place', () => {
  it('shows the accuracy of the fix', async () => {
    await openLocatedForm();

    expect(screen.getByText('Within 12 m')).toBeVisible();
  });

  it('does not use a stale fix', async () => {
    const staleFix = { ...TEST_POSITION, accuracyMeters: 5, timestamp: TEST_TIME.getTime() - 3_600_000 };

    await renderApp(FORM_URL, { adapters: { location: createFakeLocation({ getCurrentFix: async () => staleFix }) } });

    expect(await screen.findByText(/location could not be found/)).toBeVisible();
  });

  it('keeps the chosen site when the fix arrives late', async () => {
    const { location, deliverFix } = createPendingFix();
    await renderApp(FORM_URL, { adapters: { location } });
    await chooseOttenby();

    await deliverFix();

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Ottenby');
  });

  it('completes an early tap on Save when the fix arrives', async () => {
    const { location, deliverFix } = createPendingFix();
    const { getRecords } = await renderApp(FORM_URL, { adapters: { location } });
    await pressButton('Save');

    await deliverFix();

    await waitFor(() => expect(getRecords().observations).toMatchObject([TEST_POSITION]));
  });

  it('saves at a bundled site without location permission', async () => {
    const location = createFakeLocation({ getPermissionStatus: async () => 'denied' });
    const { getRecords } = await renderApp(FORM_URL, { adapters: { location } });
    await screen.findByText(/no access to your location/);
    await chooseOttenby();

    await pressButton('Save');

    expect(getRecords().observations).toMatchObject([{ siteId: 'ottenby', placeName: 'Ottenby' }]);
  });

  it('shows no permission prompt until the user asks for the current location', async () => {
    const location = createFakeLocation({ getPermissionStatus: async () => 'undetermined' });

    await renderApp(FORM_URL, { adapters: { location } });
    await screen.findByText(/Tap Here/);

    expect(location.requestPermission).not.toHaveBeenCalled();
  });
});

describe('editing', () => {
  it('replaces the observation instead of adding one', async () => {
    const observation = createObservation();
    const { getRecords } = await renderApp(`/observations/${observation.id}`, { observations: [observation] });
    await pressButton('One more');

    await pressButton('Save');

    expect(getRecords().observations).toMatchObject([
      { id: observation.id, count: 2, createdAt: observation.createdAt },
    ]);
  });

  it('lets a past tick get a date without a place or count', async () => {
    const pastTick = createObservation({ observedOn: null, lat: null, lng: null, placeName: '', count: null });
    const { getRecords } = await renderApp(`/observations/${pastTick.id}`, { observations: [pastTick] });
    await userEvent.press(screen.getByRole('radio', { name: 'Yesterday' }));

    await pressButton('Save');

    expect(getRecords().observations).toMatchObject([{ observedOn: '2026-05-14', lat: null, count: null }]);
  });

  it('keeps the place when the current location cannot be found', async () => {
    const observation = createObservation({ lat: null, lng: null, placeName: 'Sommarstugan' });
    const location = createFakeLocation({
      getCurrentFix: () => Promise.reject(new Error('Location services are off.')),
    });
    await renderApp(`/observations/${observation.id}`, { observations: [observation], adapters: { location } });

    await userEvent.press(screen.getByRole('radio', { name: 'Here' }));

    expect(await screen.findByText(/location could not be found/)).toBeVisible();
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Sommarstugan');
  });

  it('shows the discard question only after an open sheet has closed', async () => {
    await openLocatedForm();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Singing');
    await userEvent.press(screen.getByRole('radio', { name: 'A site' }));

    act(() => router.back());

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    await userEvent.press((await screen.findAllByRole('button', { name: /^Djurgården/ }))[0]);
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('restores a deleted observation on undo', async () => {
    const observation = createObservation({ note: 'Singing' });
    const { getRecords } = await renderApp(`/observations/${observation.id}`, { observations: [observation] });
    await pressButton('Delete observation');

    await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(getRecords().observations).toMatchObject([{ id: observation.id, note: 'Singing' }]);
  });

  it('asks before it discards typed text', async () => {
    await openLocatedForm();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Singing');

    await pressButton('Close');

    await waitFor(() => expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible());
  });
});

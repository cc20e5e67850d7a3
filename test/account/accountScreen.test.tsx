import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createCustomList, createObservation } from '@/test/support/factories';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { createFakeConnectivity } from '@/test/support/fakes/device';
import { renderApp } from '@/test/support/renderApp';

import { ACCOUNT_ROUTES, EMPTY_SYNC_RESPONSE, signInTestUser, TEST_EMAIL } from './support';

const FAILING_SYNC = { 'POST /sync': () => ({ status: 503 }) };

function renderSignedIn(url: string, routes: FakeRoutes = {}, options = {}) {
  const api = { ...ACCOUNT_ROUTES, ...routes };
  return renderApp(url, { api, prepare: signInTestUser, observations: [createObservation()], ...options });
}

function rejectRecord(id: string, code: string): FakeRoutes {
  return { 'POST /sync': () => ({ data: { ...EMPTY_SYNC_RESPONSE, rejectedRecords: [{ id, code }] } }) };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

it('shows how many changes wait while offline', async () => {
  const observations = [createObservation(), createObservation()];

  await renderSignedIn('/account', {}, { observations, adapters: { connectivity: createFakeConnectivity(false) } });

  expect(await screen.findByText('2 changes waiting')).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('announces a change of the sync status on iOS', async () => {
  const syncRoute = jest.fn(ACCOUNT_ROUTES['POST /sync']);
  const { adapters } = await renderSignedIn('/account', { 'POST /sync': syncRoute });
  await screen.findByText('Everything is synced');
  syncRoute.mockImplementation(FAILING_SYNC['POST /sync']);

  await pressButton('Sync now');

  await waitFor(() => expect(adapters.system.announceMessage).toHaveBeenCalledWith('Could not sync'));
});

it('lists the three latest changes, newest first', async () => {
  const observations = [2, 5, 1, 3, 4].map((day) => {
    const { syncState, userId, ...record } = createObservation({ placeName: `Place ${day}` });
    return { ...record, updatedAt: `2026-05-0${day}T08:00:00.000Z` };
  });
  const routes = { 'POST /sync': () => ({ data: { ...EMPTY_SYNC_RESPONSE, observations } }) };

  await renderSignedIn('/account', routes, { observations: [] });

  const subtitles = await screen.findAllByText(/^Place/);
  expect(subtitles.map(({ props }) => props.children.split(' · ')[0])).toEqual(['Place 5', 'Place 4', 'Place 3']);
});

it('syncs when the app returns to the foreground', async () => {
  const syncRoute = jest.fn(ACCOUNT_ROUTES['POST /sync']);
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderSignedIn('/account', { 'POST /sync': syncRoute });
  await screen.findByText('Everything is synced');
  syncRoute.mockClear();

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(syncRoute).toHaveBeenCalledTimes(1));
});

it('opens the edit form of a rejected observation', async () => {
  const observation = createObservation();
  const routes = rejectRecord(observation.id, 'date_in_future');
  const { getPathname } = await renderSignedIn('/account', routes, { observations: [observation] });

  await pressButton(/The date is in the future/);

  expect(getPathname()).toBe(`/observations/${observation.id}`);
});

it('opens the edit form of a list that was rejected with an unknown code', async () => {
  const list = createCustomList();
  const routes = rejectRecord(list.id, 'code_from_newer_server');
  const { getPathname, getSearchParams } = await renderSignedIn('/account', routes, {
    observations: [],
    lists: [list],
  });

  await pressButton(/It could not be synced/);

  expect([getPathname(), getSearchParams().listId]).toEqual(['/lists/edit', list.id]);
});

it('signs out without a warning when everything is synced', async () => {
  const { getRecords, getPathname } = await renderSignedIn('/account');

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await waitFor(() => expect(getPathname()).toBe('/profile'));
  expect(getRecords()).toMatchObject({ userId: null, observations: [] });
});

it('keeps the records when the user heeds the sign-out warning', async () => {
  const { getRecords } = await renderSignedIn('/account', FAILING_SYNC);

  await pressButton('Sign out');
  expect(await screen.findByText('1 change is not synced')).toBeOnTheScreen();
  await pressButton('Stay signed in');

  expect(getRecords().observations).toHaveLength(1);
});

it('signs out when the user accepts the loss', async () => {
  const { getRecords } = await renderSignedIn('/account', FAILING_SYNC);

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await waitFor(() => expect(getRecords().userId).toBeNull());
});

it('tells of a forced sign-out and offers the same address again', async () => {
  await renderSignedIn('/account', {
    'POST /sync': () => ({ status: 401, data: { code: 'unauthorized' } }),
    'POST /auth/refresh': () => ({ status: 401, data: { code: 'invalid_refresh_token' } }),
  });

  expect(await screen.findByText(/1 change is kept on this phone/)).toBeOnTheScreen();
  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
});

it('deletes the account after a confirmation', async () => {
  const { getRecords } = await renderSignedIn('/account/delete', { 'DELETE /account': () => ({ status: 204 }) });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(getRecords()).toMatchObject({ userId: null, observations: [] });
});

it('shows a failed deletion and keeps the records', async () => {
  const { getRecords } = await renderSignedIn('/account/delete');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/Could not reach Blåhake/)).toBeOnTheScreen();
  expect(getRecords().observations).toHaveLength(1);
});

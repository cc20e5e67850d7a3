import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeNotifications } from '@/test/support/fakes/notifications';

import { createAlertEvent, createAlertServer, createPayload, renderSignedIn, returnToForeground } from './support';

const ALERT_ROW = { name: /Rosenstare/ };
const SIGHTING_PARAMS = { sightingId: 'sighting-1', speciesId: 'pastor-roseus', lat: '56.2', lng: '16.4' };

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function createPagedServer() {
  return createAlertServer({ alerts: [3, 2, 1].map((id) => createAlertEvent(id)), pageSize: 2 });
}

it('offers to set up alerts when the inbox is empty', async () => {
  const { getPathname } = await renderSignedIn('/alerts');

  await pressButton('Set up alerts');

  expect(getPathname()).toBe('/alerts/settings');
});

it('marks only unread alerts with a label', async () => {
  const alerts = [createAlertEvent(2), createAlertEvent(1, { read: true })];
  await renderSignedIn('/alerts', createAlertServer({ alerts }));

  const [unreadRow, readRow] = await screen.findAllByRole('button', ALERT_ROW);

  expect(unreadRow).toHaveTextContent(/New/);
  expect(readRow).not.toHaveTextContent(/New/);
});

it('opens Explore on a pressed alert, with no screen left above the tabs', async () => {
  const app = await renderSignedIn('/profile', createAlertServer({ alerts: [createAlertEvent(1)] }));
  await pressButton(/Alert inbox/);

  await pressButton(ALERT_ROW.name);

  expect(app.getPathname()).toBe('/');
  expect(app.getSearchParams()).toMatchObject(SIGHTING_PARAMS);
  expect(router.canDismiss()).toBe(false);
});

it('marks a pressed alert as read on the server', async () => {
  const server = createAlertServer({ alerts: [createAlertEvent(1)] });
  await renderSignedIn('/alerts', server);

  await pressButton(ALERT_ROW.name);

  await waitFor(() => expect(server.alerts[0]?.read).toBe(true));
});

it('marks every page as read', async () => {
  const server = createPagedServer();
  await renderSignedIn('/alerts', server);

  await pressButton('Mark all read');

  await waitFor(() => expect(server.alerts.map((alert) => alert.read)).toEqual([true, true, true]));
});

it('loads the next page at the end of the list', async () => {
  await renderSignedIn('/alerts', createPagedServer());

  fireEvent(await screen.findByTestId('alert-list'), 'endReached');

  await waitFor(() => expect(screen.getAllByRole('button', ALERT_ROW)).toHaveLength(3));
});

it('shows a new alert after a pull to refresh', async () => {
  const server = createAlertServer();
  await renderSignedIn('/alerts', server);
  await screen.findByText('No alerts yet');
  server.alerts = [createAlertEvent(1)];

  fireEvent(screen.getByTestId('alert-list'), 'refresh');

  expect(await screen.findByRole('button', ALERT_ROW)).toBeOnTheScreen();
});

it('loads the inbox on a retry after a failure', async () => {
  const server = createAlertServer({ alerts: [createAlertEvent(1)] });
  const workingRoutes = { ...server.routes };
  server.routes['GET /alerts'] = () => ({ status: 503 });
  await renderSignedIn('/alerts', server);
  await screen.findByText(/Your alerts could not be loaded/);
  Object.assign(server.routes, workingRoutes);

  await pressButton('Try again');

  expect(await screen.findByRole('button', ALERT_ROW)).toBeOnTheScreen();
});

it('shows the tab badge when a push message arrives', async () => {
  const server = createAlertServer();
  const notifications = createFakeNotifications();
  await renderSignedIn('/profile', server, { notifications });
  server.alerts = [createAlertEvent(1)];

  await act(() => notifications.receivePush(createPayload(1)));

  expect(await screen.findByRole('button', { name: 'Profile, 1 unread alert' })).toBeOnTheScreen();
});

it('raises a local notification on return to the foreground', async () => {
  const server = createAlertServer();
  const { adapters } = await renderSignedIn('/alerts', server);
  await screen.findByText('No alerts yet');
  server.alerts = [createAlertEvent(1)];

  await returnToForeground();

  await waitFor(() => expect(adapters.notifications.showNotification).toHaveBeenCalledTimes(1));
});

it('opens Explore on the sighting of the notification that started the app', async () => {
  const notifications = createFakeNotifications();
  notifications.pressNotification({ payload: createPayload(1), isPush: true });

  const app = await renderSignedIn('/', createAlertServer(), { notifications });

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  expect(app.getSearchParams()).toMatchObject(SIGHTING_PARAMS);
});

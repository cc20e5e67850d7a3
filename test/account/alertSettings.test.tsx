import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAlertServer, ENABLED_SETTINGS, renderSignedIn } from '@/test/alerts/support';
import { createObservation } from '@/test/support/factories';
import { createFakeLocation } from '@/test/support/fakes/device';
import { createFakeNotifications } from '@/test/support/fakes/notifications';

const URL = '/alerts/settings';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('rounds the position of a recent place that becomes the home point', async () => {
  const server = createAlertServer({ settings: ENABLED_SETTINGS });
  const { getRecords } = await renderSignedIn(URL, server);
  const observation = createObservation({ placeName: 'Trädgården', siteId: null, lat: 57.123456, lng: 14.654321 });
  await act(() => getRecords().saveObservations([observation]));

  await pressButton('Choose a place');
  await pressButton(/Trädgården/);
  await pressButton('Save');

  await waitFor(() => expect(server.settings).toMatchObject({ homeLat: 57.123, homeLng: 14.654 }));
});

it('announces that the location could not be found', async () => {
  const location = createFakeLocation({ getCurrentFix: () => Promise.reject(new Error('Location services are off.')) });
  const { adapters } = await renderSignedIn(URL, createAlertServer(), { location });

  await pressButton('Current location');

  expect(adapters.system.announceMessage).toHaveBeenCalledWith(expect.stringMatching(/could not be found/));
});

it('announces why the switch stays off when notifications are denied', async () => {
  const notifications = createFakeNotifications();
  notifications.setPermission('denied');
  const { adapters } = await renderSignedIn(URL, createAlertServer(), { notifications });
  const alertSwitch = await screen.findByRole('switch');

  await act(async () => fireEvent(alertSwitch, 'valueChange', true));

  expect(adapters.system.announceMessage).toHaveBeenCalledWith(expect.stringMatching(/^Notifications are turned off/));
});

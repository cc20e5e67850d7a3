import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSettingsStore } from '@/stores/settingsStore';
import { createFakeLocation } from '@/test/support/fakes/device';
import { createFakeNotifications, TEST_PUSH_TOKEN } from '@/test/support/fakes/notifications';
import { renderApp } from '@/test/support/renderApp';

import { createAlertServer, ENABLED_SETTINGS, renderSignedIn, returnToForeground } from './support';

const URL = '/alerts/settings';

async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function switchAlerts(isOn: boolean) {
  const control = await screen.findByRole('switch', { name: 'Rarity alerts' });
  await act(async () => fireEvent(control, 'valueChange', isOn));
}

async function saveSettings() {
  await pressControl('Save');
  await screen.findByText(/^Saved/);
}

function createDeniedLocation() {
  return createFakeLocation({ getPermissionStatus: async () => 'denied', requestPermission: async () => 'denied' });
}

it('leads a guest to sign-in', async () => {
  const { getPathname } = await renderApp(URL);

  await pressControl('Sign in');

  expect(getPathname()).toBe('/account/sign-in');
});

it('saves the level, the radius and the rounded current location', async () => {
  const server = createAlertServer();
  await renderSignedIn(URL, server);

  await switchAlerts(true);
  await pressControl(/Unusual and rare/, 'radio');
  await pressControl('Increase the radius');
  await saveSettings();

  expect(server.settings).toMatchObject({ ...ENABLED_SETTINGS, level: 'unusual_and_rare', radiusKm: 30 });
});

it.each([
  [10, 'Decrease the radius'],
  [100, 'Increase the radius'],
])('at %d km disables "%s"', async (radiusKm, name) => {
  await renderSignedIn(URL, createAlertServer({ settings: { radiusKm } }));

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

it('creates the channel before the permission prompt', async () => {
  const notifications = createFakeNotifications();
  notifications.setPermission('undetermined');
  await renderSignedIn(URL, createAlertServer(), { notifications });

  await switchAlerts(true);

  const [channelOrder] = jest.mocked(notifications.configureChannel).mock.invocationCallOrder;
  const [promptOrder = 0] = jest.mocked(notifications.requestPermission).mock.invocationCallOrder;
  expect(notifications.configureChannel).toHaveBeenCalledWith('Rarity alerts');
  expect(channelOrder).toBeLessThan(promptOrder);
});

describe('with notifications denied', () => {
  async function renderDenied() {
    const notifications = createFakeNotifications();
    notifications.setPermission('denied');
    await renderSignedIn(URL, createAlertServer(), { notifications });
    await switchAlerts(true);
    return notifications;
  }

  it('keeps the switch off and explains how to allow them', async () => {
    await renderDenied();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/open your phone’s settings/)).toBeOnTheScreen();
  });

  it('removes the explanation when the user returns with the permission', async () => {
    const notifications = await renderDenied();

    notifications.setPermission('granted');
    await returnToForeground();

    expect(screen.queryByText(/open your phone’s settings/)).toBeNull();
  });
});

describe('with location denied', () => {
  it('requires a home point', async () => {
    const server = createAlertServer();
    await renderSignedIn(URL, server, { location: createDeniedLocation() });

    await switchAlerts(true);
    await pressControl('Save');

    expect(screen.getByText('Choose a home point to turn alerts on.')).toBeOnTheScreen();
    expect(server.settings.enabled).toBe(false);
  });

  it('takes a chosen place as the home point', async () => {
    const server = createAlertServer();
    await renderSignedIn(URL, server, { location: createDeniedLocation() });
    await switchAlerts(true);

    await pressControl('Choose a place');
    fireEvent.changeText(await screen.findByLabelText('Search for a site or town'), 'Kiruna');
    await pressControl('Kiruna');
    await saveSettings();

    expect(server.settings).toMatchObject({ homeLat: expect.closeTo(67.85, 1), homeLng: expect.closeTo(20.25, 0) });
  });

  it('explains how to go on', async () => {
    await renderSignedIn(URL, createAlertServer(), { location: createDeniedLocation() });

    await pressControl('Current location');

    expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
  });
});

it('keeps the edits when a save fails', async () => {
  const server = createAlertServer({ settings: ENABLED_SETTINGS });
  await renderSignedIn(URL, server);
  await pressControl('50 km', 'radio');
  delete server.routes['PUT /alert-settings'];

  await pressControl('Save');

  expect(await screen.findByText(/Not saved: no connection/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '50 km' })).toBeChecked();
});

it("keeps another device's change to a field that was not edited", async () => {
  const server = createAlertServer({ settings: ENABLED_SETTINGS });
  await renderSignedIn(URL, server);
  await pressControl('50 km', 'radio');
  server.settings = { ...server.settings, level: 'unusual_and_rare' };

  await saveSettings();

  expect(server.settings).toMatchObject({ level: 'unusual_and_rare', radiusKm: 50 });
});

it('runs the background check only while alerts are on', async () => {
  const { adapters } = await renderSignedIn(URL, createAlertServer({ settings: ENABLED_SETTINGS }));

  await switchAlerts(false);
  await saveSettings();

  expect(jest.mocked(adapters.notifications.setBackgroundCheckEnabled).mock.calls).toEqual([[true], [false]]);
});

describe('the push token', () => {
  async function renderRegistered(notifications = createFakeNotifications()) {
    const server = createAlertServer({ settings: ENABLED_SETTINGS });
    await renderSignedIn('/profile', server, { notifications });
    await waitFor(() => expect(server.settings.pushToken).toBe(TEST_PUSH_TOKEN));
    return server;
  }

  it('is not sent again while it is registered', async () => {
    const server = await renderRegistered();

    await returnToForeground();

    expect(server.routes['PUT /push-token']).toHaveBeenCalledTimes(1);
  });

  it("is replaced without writing the account's settings", async () => {
    const notifications = createFakeNotifications();
    const server = await renderRegistered(notifications);

    await act(async () => notifications.changeToken('new-token'));

    await waitFor(() => expect(server.settings.pushToken).toBe('new-token'));
    expect(server.routes['PUT /alert-settings']).not.toHaveBeenCalled();
  });

  it('is registered with Swedish bird names in the English interface', async () => {
    const server = await renderRegistered();

    expect(server.settings).toMatchObject({ language: 'en', speciesNameLanguage: 'sv' });
  });

  it('is registered again when the language of bird names changes', async () => {
    const server = createAlertServer({ settings: ENABLED_SETTINGS });
    const { container } = await renderSignedIn('/profile', server);
    await waitFor(() => expect(server.settings.speciesNameLanguage).toBe('sv'));

    await act(() => container.resolve(createSettingsStore).getState().updateSettings({ speciesNameLanguage: 'en' }));

    await waitFor(() => expect(server.settings.speciesNameLanguage).toBe('en'));
  });

  it('stays registered when the device cannot get one', async () => {
    const server = createAlertServer({ settings: { ...ENABLED_SETTINGS, pushToken: 'earlier-token' } });
    await renderSignedIn(URL, server, { notifications: createFakeNotifications({ register: async () => null }) });

    await pressControl('50 km', 'radio');
    await saveSettings();

    expect(server.settings.pushToken).toBe('earlier-token');
  });
});

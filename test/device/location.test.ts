import * as Location from 'expo-location';

import { locationAdapter } from '@/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 59.33, longitude: 18.06, accuracy: 2000 }, timestamp: 1234 };

beforeEach(() => jest.resetAllMocks());

it('does not prompt again after the user has granted approximate location', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', android: { accuracy: 'coarse' } });

  expect(await locationAdapter.requestPermission()).toBe('granted');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each(['granted', 'denied'])('returns the answer %s to the prompt', async (status) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });

  expect(await locationAdapter.requestPermission()).toBe(status);
});

it('returns a fix with its accuracy and time of measurement', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await locationAdapter.getCurrentFix()).toEqual({
    lat: 59.33,
    lng: 18.06,
    accuracyMeters: 2000,
    timestamp: 1234,
  });
});

it('requests a fix without the dialog for network location', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  await locationAdapter.getCurrentFix();

  expect(Location.getCurrentPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

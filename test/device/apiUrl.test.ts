import { readApiUrl } from '@/services/device/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

it('names the setting when the build has no API address', () => {
  expect(readApiUrl).toThrow('API_URL');
});

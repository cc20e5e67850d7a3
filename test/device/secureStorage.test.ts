import * as SecureStore from 'expo-secure-store';

import { secureStorageAdapter } from '@/services/device/secureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('stores an item so that a locked phone can read it and another phone cannot', async () => {
  await secureStorageAdapter.writeItem('tokens', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

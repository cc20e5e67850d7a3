import * as SecureStore from 'expo-secure-store';

export interface SecureStorageAdapter {
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

// The background alert check reads the tokens while the phone is locked. A backup must not copy them to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorageAdapter: SecureStorageAdapter = {
  readItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

import type { SecureStorageAdapter } from '@/services/device/secureStorage';

export const devSecureStorageAdapter: SecureStorageAdapter = {
  readItem: async (key) => localStorage.getItem(key),
  writeItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

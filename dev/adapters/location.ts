import type { LocationAdapter } from '@/services/device/location';

import { answerPermissionPrompt, useDevSettings } from '../devSettings';

export const devLocationAdapter: LocationAdapter = {
  getPermissionStatus: async () => useDevSettings.getState().locationPermission,
  requestPermission: async () => answerPermissionPrompt('locationPermission'),
  async getCurrentFix() {
    const { position, accuracyMeters } = useDevSettings.getState();
    return { ...position, accuracyMeters, timestamp: Date.now() };
  },
};

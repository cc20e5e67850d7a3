import * as Haptics from 'expo-haptics';

import { systemAdapter } from '@/services/device/system';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it('plays the success haptic as a notification', () => {
  systemAdapter.playHaptic('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

it('plays the selection haptic', () => {
  systemAdapter.playHaptic('selection');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

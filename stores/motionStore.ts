import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';

import type { StoreFactory } from './container';

/** Follows the system's reduced-motion setting. */
export const createMotionStore: StoreFactory<{ isMotionReduced: boolean }> = () => {
  const store = createStore(() => ({ isMotionReduced: false }));
  const applySetting = (isMotionReduced: boolean) => store.setState({ isMotionReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(applySetting);
  AccessibilityInfo.addEventListener('reduceMotionChanged', applySetting);
  return store;
};

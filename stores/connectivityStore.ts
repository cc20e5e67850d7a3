import { createStore } from 'zustand';

import type { StoreFactory } from './container';

export const createConnectivityStore: StoreFactory<{ isOnline: boolean }> = ({ adapters }) => {
  const store = createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
  adapters.connectivity.subscribe((isOnline) => store.setState({ isOnline }));
  return store;
};

import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// The library's reachability probe would contact a third-party host. A failed API call gives the same information.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivityAdapter: ConnectivityAdapter = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

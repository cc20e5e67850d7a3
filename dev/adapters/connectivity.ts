import type { ConnectivityAdapter } from '@/services/device/connectivity';

import { useDevSettings } from '../devSettings';

// Port 9 is on the browsers' list of blocked ports, so a request to it fails without leaving the page.
const UNREACHABLE_URL = 'http://127.0.0.1:9';

/** While the simulated phone is offline, API requests fail as they do without a connection. */
class SimulatedRequest extends XMLHttpRequest {
  override open(method: string, url: string | URL): void {
    super.open(method, useDevSettings.getState().isOffline ? UNREACHABLE_URL : url);
  }
}
window.XMLHttpRequest = SimulatedRequest;

export const devConnectivityAdapter: ConnectivityAdapter = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine && !useDevSettings.getState().isOffline);
    const unsubscribeFromSettings = useDevSettings.subscribe(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();

    return () => {
      unsubscribeFromSettings();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

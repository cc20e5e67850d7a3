import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand';

import { createAuthenticatedClient, createPublicClient } from '@/services/api/clients';
import type { Session } from '@/services/api/Session';

import type { Container, StoreFactory } from './container';

interface SessionState {
  /** Null for a guest. Only the account store changes it. */
  session: Session | null;
}

export const createSessionStore: StoreFactory<SessionState> = () =>
  createStore<SessionState>(() => ({ session: null }));

export function getSession({ resolve }: Container): Session | null {
  return resolve(createSessionStore).getState().session;
}

export function providePublicClient({ adapters }: Container): AxiosInstance {
  return createPublicClient(adapters.apiUrl);
}

export function provideAuthenticatedClient(container: Container): AxiosInstance {
  return createAuthenticatedClient(container.adapters.apiUrl, () => getSession(container));
}

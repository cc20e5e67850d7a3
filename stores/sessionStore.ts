import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand';

import { createAuthenticatedClient, createPublicClient } from '@/services/api/clients';
import type { Session } from '@/services/api/Session';

import type { Container, StoreFactory } from './container';

export const createSessionStore: StoreFactory<{ session: Session | null }> = () =>
  createStore<{ session: Session | null }>(() => ({ session: null }));

export function providePublicClient({ adapters }: Container): AxiosInstance {
  return createPublicClient(adapters.apiUrl);
}

export function provideAuthenticatedClient({ adapters, resolve }: Container): AxiosInstance {
  return createAuthenticatedClient(adapters.apiUrl, () => resolve(createSessionStore).getState().session);
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from '@/services/device/adapters';
import type { Container, StoreFactory } from '@/stores/container';

export const AdaptersContext = createContext<Adapters | null>(null);
export const ContainerContext = createContext<Container | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AppProviders ancestor.');
  return adapters;
}

export function useContainer(): Container {
  const container = useContext(ContainerContext);
  if (!container) throw new Error('useContainer requires an AppProviders ancestor that has finished start-up.');
  return container;
}

/** Subscribes to a part of the store that `factory` creates. `selector` must return a stable value. */
export function useAppStore<State, Selection>(
  factory: StoreFactory<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(useContainer().resolve(factory), selector);
}

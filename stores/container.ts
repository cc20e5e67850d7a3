import type { StoreApi } from 'zustand';

import { Database } from '@/services/database/Database';
import { migrateDatabase } from '@/services/database/migrations';
import type { Adapters } from '@/services/device/adapters';

export type StoreFactory<State> = (container: Container) => StoreApi<State>;

/** The dependencies of one running app. It holds no global state, so a test can run several side by side. */
export interface Container {
  adapters: Adapters;
  database: Database;
  /** Returns this container's single instance of what `factory` creates, such as a store, creating it on first use. */
  resolve<Instance>(factory: (container: Container) => Instance): Instance;
}

export async function openContainer(adapters: Adapters): Promise<Container> {
  const database = new Database(await adapters.openConnection());
  await migrateDatabase(database);

  const instances = new Map<unknown, unknown>();
  const container: Container = {
    adapters,
    database,
    resolve<Instance>(factory: (container: Container) => Instance) {
      if (!instances.has(factory)) instances.set(factory, factory(container));
      return instances.get(factory) as Instance;
    },
  };
  return container;
}

import type { components } from './schema.generated';

/** The API's request and response bodies by name, such as `Schemas['SyncRequest']`. */
export type Schemas = components['schemas'];

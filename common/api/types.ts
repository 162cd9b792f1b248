import type { components } from './schema';

/** The API's request and response types, generated from `server/openapi.yaml`. */
export type Schemas = components['schemas'];

import { createStore } from 'tinybase/store/with-schemas';
import { TABLES_SCHEMA, VALUES_SCHEMA, type AppStore } from './schema';

/** Creates a store that holds the defaults and is not persisted. */
export function createAppStore(): AppStore {
  return createStore().setSchema(TABLES_SCHEMA, VALUES_SCHEMA);
}

import { delMany, get, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from './KeyValueStorage';

/** IndexedDB, because AsyncStorage in a browser is localStorage, which is full after a few hundred reports. */
export const deviceStorage: KeyValueStorage = {
  get: async key => (await get<string>(key)) ?? null,
  set: setMany,
  remove: delMany,
  keys: keys<string>,
};

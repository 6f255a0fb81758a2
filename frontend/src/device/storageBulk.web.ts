import { del, get, keys, set } from 'idb-keyval';
import { jsonStorage } from './storageFormat';

/** On the web AsyncStorage is localStorage, whose 5 MB a large shelf would fill. */
export const bulkStorage = jsonStorage({
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: () => keys<string>(),
});

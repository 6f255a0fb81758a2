import { storage } from './storage';

const KEY = 'token';

/** A browser has no keychain. */
export const tokenStorage = {
  get: () => storage.get<string>(KEY),
  set: (token: string) => storage.set(KEY, token),
  remove: () => storage.remove(KEY),
};

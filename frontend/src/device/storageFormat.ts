/** The part of AsyncStorage that the app uses. */
export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Storage {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** Part of every key. A release that changes a stored shape moves the old keys to the next one. */
export const KEY_PREFIX = 'porescore/v1/';

export function jsonStorage(texts: TextStorage): Storage {
  return {
    async get<Value>(key: string) {
      const text = await texts.getItem(KEY_PREFIX + key);
      return text === null ? null : (JSON.parse(text) as Value);
    },
    set: (key, value) => texts.setItem(KEY_PREFIX + key, JSON.stringify(value)),
    remove: (key) => texts.removeItem(KEY_PREFIX + key),
    async keys(prefix) {
      const keys = await texts.getAllKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX + prefix))
        .map((key) => key.slice(KEY_PREFIX.length));
    },
  };
}

export async function removeAll(storage: Storage, prefix: string): Promise<void> {
  for (const key of await storage.keys(prefix)) await storage.remove(key);
}

import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which a browser withholds over plain HTTP. */
export function newId(): string {
  return [...getRandomValues(new Uint32Array(4))].map((part) => part.toString(36)).join('-');
}

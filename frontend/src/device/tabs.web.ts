import { createTurns } from '@/lib/turns';
import { KEY_PREFIX } from './storageFormat';
import type { Tabs } from './tabs';

/** A replay removes rows by the dozen, and each raises an event. */
const SETTLE_MS = 30;

export const tabs: Tabs = {
  // Plain HTTP on a local network has no Web Locks. Idempotency keys still make each write count once.
  exclusively: isSecureContext
    ? (task) => navigator.locks.request('porescore', task)
    : createTurns(),

  // A BroadcastChannel will not do: its message can arrive before localStorage shows the change.
  watch(prefix, listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function onStorage({ key }: StorageEvent) {
      if (key !== null && !key.startsWith(KEY_PREFIX + prefix)) return;
      clearTimeout(timer);
      timer = setTimeout(listener, SETTLE_MS);
    }
    addEventListener('storage', onStorage);
    return () => {
      clearTimeout(timer);
      removeEventListener('storage', onStorage);
    };
  },
};

import { createTurns } from '@/lib/turns';
import type { Tabs } from './tabs';

const NAME = 'porescore';
const channel = new BroadcastChannel(NAME);

export const tabs: Tabs = {
  // Plain HTTP on a local network has no Web Locks. Idempotency keys still make each write count once.
  exclusively: isSecureContext ? (task) => navigator.locks.request(NAME, task) : createTurns(),
  announce: (topic) => channel.postMessage(topic),
  listen(topic, listener) {
    const onMessage = ({ data }: MessageEvent) => data === topic && listener();
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};

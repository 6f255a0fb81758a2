import { createTurns } from '@/lib/turns';

/** The running copies of the app that share one storage. On a phone there is only one. */
export interface Tabs {
  /** Runs the task while no other copy runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Tells the other copies that what is stored under a topic has changed. */
  announce(topic: string): void;
  listen(topic: string, listener: () => void): () => void;
}

export const tabs: Tabs = {
  exclusively: createTurns(),
  announce: () => undefined,
  listen: () => () => undefined,
};

import { createTurns } from '@/lib/turns';

/** The running copies of the app that share one storage. On a phone there is only one. */
export interface Tabs {
  /** Runs the task while no other copy runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Reports when another copy changes `storage` under the prefix. */
  watch(prefix: string, listener: () => void): () => void;
}

export const tabs: Tabs = {
  exclusively: createTurns(),
  watch: () => () => undefined,
};

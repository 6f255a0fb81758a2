import type { Networks } from './networks';
import type { Spelling } from './spelling';

/** What reading a photo draws on. */
export interface Engine extends Networks {
  spelling: Spelling;
}

/** One core is left for the screen where there are more than two, and each worker costs memory. */
export function workerCount(cores: number): number {
  return cores > 3 ? 3 : Math.min(cores, 2);
}

/** Gives each job to the next free worker, in the order asked. Once cancelled, jobs reject. */
export function createEngine(
  workers: readonly Networks[],
  spelling: Spelling,
  isCancelled = () => false,
): Engine {
  const idle = [...workers];
  const waiting: ((worker: Networks) => void)[] = [];

  async function borrow(job: (worker: Networks) => Promise<Float32Array>) {
    const worker = idle.pop() ?? (await new Promise<Networks>((lend) => waiting.push(lend)));
    try {
      if (isCancelled()) throw new Error('Reading was cancelled.');
      return await job(worker);
    } finally {
      const lend = waiting.shift();
      if (lend) lend(worker);
      else idle.push(worker);
    }
  }

  return {
    spelling,
    detect: (image) => borrow((worker) => worker.detect(image)),
    recognise: (line) => borrow((worker) => worker.recognise(line)),
  };
}

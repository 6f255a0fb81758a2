import type { Networks } from './networks';
import type { Spelling } from './spelling';

/** What reading a photo draws on. */
export interface Engine extends Networks {
  spelling: Spelling;
}

/** A third worker would save about a tenth of the time, and cost 70 MB more. */
export function workerCount(cores: number): number {
  return Math.min(cores, 2);
}

/** Gives each job to the next free worker, in the order asked. */
function shareOut(workers: readonly Networks[], isCancelled: () => boolean) {
  const idle = [...workers];
  const waiting: ((worker: Networks) => void)[] = [];

  return async (job: (worker: Networks) => Promise<Float32Array>) => {
    const worker = idle.pop() ?? (await new Promise<Networks>((lend) => waiting.push(lend)));
    try {
      if (isCancelled()) throw new Error('Reading was cancelled.');
      return await job(worker);
    } finally {
      const lend = waiting.shift();
      if (lend) lend(worker);
      else idle.push(worker);
    }
  };
}

/** Once `isCancelled` turns true, the engine's jobs reject. */
export function createEngine(
  workers: readonly Networks[],
  spelling: Spelling,
  isCancelled = () => false,
): Engine {
  const toWorker = shareOut(workers, isCancelled);
  return {
    spelling,
    detect: (image) => toWorker((worker) => worker.detect(image)),
    recognise: (line) => toWorker((worker) => worker.recognise(line)),
  };
}

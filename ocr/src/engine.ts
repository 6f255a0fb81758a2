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

/** The detector takes most of a worker's memory, so not every worker runs it. */
const MOST_DETECTORS = 2;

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
  const toDetector = shareOut(workers.slice(0, MOST_DETECTORS), isCancelled);
  const toRecogniser = shareOut(workers, isCancelled);
  return {
    spelling,
    detect: (image) => toDetector((worker) => worker.detect(image)),
    recognise: (line) => toRecogniser((worker) => worker.recognise(line)),
  };
}

import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { wrap } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { createEngine, FAULT_MESSAGES, readPhoto, Spelling, workerCount } from '@porescore/ocr';
import type { Fault, Networks } from '@porescore/ocr';
import { decodePhoto, INGREDIENT_NAMES, loadModels } from '@porescore/ocr/node';

export class PhotoError extends Error {
  constructor(readonly fault: Fault) {
    super(FAULT_MESSAGES[fault]);
  }
}

async function startWorkers() {
  const workerData = await loadModels(new URL('./models/', import.meta.url));
  const workers = Array.from(
    { length: workerCount(availableParallelism()) },
    () => new Worker(new URL('./photo.worker.js', import.meta.url), { workerData }),
  );
  const networks = workers.map((worker) => wrap<Networks>(nodeEndpoint(worker)));
  return { workers, engine: createEngine(networks, new Spelling(INGREDIENT_NAMES)) };
}

function showStatus(text: string) {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.clearLine(0);
  process.stderr.write(text.slice(0, process.stderr.columns || undefined));
}

/** Starts its workers at the first photo that opens, and keeps them until closed. */
export function openPhotoReader() {
  let started: ReturnType<typeof startWorkers> | undefined;
  return {
    /** The text in and around the photo's ingredient panel. Throws a PhotoError if there is none. */
    async read(bytes: Uint8Array, name: string): Promise<string> {
      const pixels = await decodePhoto(bytes);
      if ('fault' in pixels) throw new PhotoError(pixels.fault);
      const onProgress = (fraction: number) =>
        showStatus(`${Math.round(100 * fraction)}% Reading ${name}`);
      try {
        onProgress(0);
        const { engine } = await (started ??= startWorkers());
        const outcome = await readPhoto(engine, pixels, { onProgress });
        if ('fault' in outcome) throw new PhotoError(outcome.fault);
        return outcome.text;
      } finally {
        showStatus('');
      }
    },
    async close(): Promise<void> {
      await Promise.all((await started)?.workers.map((worker) => worker.terminate()) ?? []);
    },
  };
}

import { createEndpoint, proxy, transfer, wrap } from 'comlink';
import { workerCount } from '../src/engine';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../src/faults';
import type { PhotoOutcome } from '../src/read-photo';
import { loadAssets } from './assets';
import type { Roles } from './worker';

export type { PhotoOutcome, PhotoText } from '../src/read-photo';

export interface Recogniser {
  /** Takes a data: or blob: address. A new photo cancels the one before, which then rejects. */
  read(
    uri: string,
    wholePack: boolean,
    onProgress: (fraction: number) => void,
  ): Promise<PhotoOutcome>;
  cancel(): void;
  /** Gives the workers' memory back. */
  close(): void;
}

/** From the file's header, without decoding it. Null if it is not an image. */
function countPixels(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image.naturalWidth * image.naturalHeight);
    image.onerror = () => resolve(null);
    image.src = uri;
  });
}

/** Loads the packed recogniser from a folder and starts its workers. */
export async function openRecogniser(
  folderUrl: string,
  onLoadProgress: (fraction: number) => void,
): Promise<Recogniser> {
  const assets = await loadAssets(folderUrl, onLoadProgress);
  // A page on file:// may start a worker only from a blob.
  const code = new Blob([assets.worker], { type: 'text/javascript' });
  const codeUrl = URL.createObjectURL(code);
  const length = 1 + workerCount(navigator.hardwareConcurrency);
  const workers = Array.from({ length }, () => new Worker(codeUrl));
  const crash = new Promise<never>((_, reject) => {
    for (const worker of workers) worker.onerror = ({ message }) => reject(new Error(message));
  });
  const close = () => {
    workers.forEach((worker) => worker.terminate());
    URL.revokeObjectURL(codeUrl);
  };

  async function connect() {
    const [first, ...others] = workers.map((worker) => wrap<Roles>(worker));
    const [reader, ...networks] = await Promise.all([
      first!.readPhotos(assets),
      ...others.map((worker) => worker.runNetworks(assets)),
    ]);
    for (const member of networks) {
      const port = await member[createEndpoint]();
      await reader.addWorker(transfer(port, [port]));
    }
    return { reader };
  }

  const { reader } = await Promise.race([connect(), crash]).catch((error: unknown) => {
    close();
    throw error;
  });
  let currentJob = 0;

  return {
    async read(uri, wholePack, onProgress) {
      const job = ++currentJob;
      const photo = await (await fetch(uri)).blob();
      if (photo.size > MAX_PHOTO_BYTES) return { fault: 'huge' };
      const pixels = await countPixels(uri);
      if (pixels === null) return { fault: 'corrupt' };
      if (pixels > MAX_PHOTO_PIXELS) return { fault: 'huge' };
      if (job !== currentJob) throw new Error('Reading was cancelled.');
      return Promise.race([reader.read(photo, wholePack, proxy(onProgress)), crash]);
    },
    cancel() {
      currentJob++;
      void reader.cancel();
    },
    close,
  };
}

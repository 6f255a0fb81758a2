import { createEndpoint, proxy, transfer, wrap } from 'comlink';
import { workerCount } from '../src/engine';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../src/faults';
import type { PhotoOutcome } from '../src/read-photo';
import { loadAssets, loadWorkerCode } from './assets';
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
  // A page on file:// may start a worker only from a blob.
  const codeUrl = URL.createObjectURL(await loadWorkerCode(folderUrl));
  const workers: Worker[] = [];
  let onCrash: (error: Error) => void;
  const crash = new Promise<never>((_, reject) => (onCrash = reject));
  const close = () => {
    workers.splice(0).forEach((worker) => worker.terminate());
    URL.revokeObjectURL(codeUrl);
  };

  function startWorker() {
    const worker = new Worker(codeUrl);
    worker.onerror = ({ message }) => onCrash(new Error(message));
    workers.push(worker);
    return wrap<Roles>(worker);
  }

  async function connect() {
    const unpacker = startWorker();
    const assets = await loadAssets(folderUrl, (parts) => unpacker.unpack(parts), onLoadProgress);
    // Unpacking leaves much garbage, which ending its worker frees at once.
    workers.pop()?.terminate();

    const length = workerCount(navigator.hardwareConcurrency);
    const [reader, ...networks] = await Promise.all([
      startWorker().readPhotos(assets),
      ...Array.from({ length }, () => startWorker().runNetworks(assets)),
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

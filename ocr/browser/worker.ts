import { expose, proxy, wrap } from 'comlink';
import { createEngine, LONGEST_SIDE, readPhoto, Spelling, startNetworks } from '../src';
import type { Networks, PhotoOutcome, Pixels } from '../src';
import type { Assets } from './assets';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** Decoding applies the photo's EXIF orientation. Null if it is not a readable image. */
async function toPixels(photo: Blob): Promise<Pixels | null> {
  const bitmap = await createImageBitmap(photo).catch(() => null);
  if (!bitmap) return null;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  canvas.width = 0;
  return { data, width, height };
}

/** One worker reads photos, and hands the networks' share of the work to the others. */
const roles = {
  unpack(parts: string[]): Promise<Blob> {
    const zipped = new Blob(parts.map(fromBase64));
    return new Response(zipped.stream().pipeThrough(new DecompressionStream('gzip'))).blob();
  },

  async runNetworks(assets: Assets) {
    const runtime = await bytesOf(assets.runtime);
    const networks = await startNetworks({
      runtime,
      detector: await bytesOf(assets.detector),
      recogniser: await bytesOf(assets.recogniser),
    });
    // The runtime holds on to these 15 MB once it has compiled them, so they are taken from it.
    structuredClone(null, { transfer: [runtime.buffer] });
    return proxy(networks);
  },

  async readPhotos(assets: Assets) {
    const spelling = new Spelling((await assets.names.text()).split('\n'));
    const workers: Networks[] = [];
    let currentJob = 0;
    return proxy({
      addWorker: (port: MessagePort) => void workers.push(wrap<Networks>(port)),
      cancel: () => void currentJob++,
      async read(
        photo: Blob,
        wholePack: boolean,
        onProgress: (fraction: number) => void,
      ): Promise<PhotoOutcome> {
        const job = ++currentJob;
        const pixels = await toPixels(photo);
        if (!pixels) return { fault: 'corrupt' };
        const engine = createEngine(workers, spelling, () => job !== currentJob);
        return readPhoto(engine, pixels, { wholePack, onProgress });
      },
    });
  },
};

export type Roles = typeof roles;

expose(roles);

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Models } from '../src/networks';

const { resolve } = createRequire(import.meta.url);

/** Reads the runtime, and the networks that the build prepared. */
export async function loadModels(
  folder = new URL('../generated/models/', import.meta.url),
): Promise<Models> {
  const read = (name: keyof Models) => readFile(new URL(`${name}.onnx`, folder));
  return {
    runtime: await readFile(resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm')),
    detector: await read('detector'),
    recogniser: await read('recogniser'),
  };
}

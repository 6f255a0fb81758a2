import { readFile } from 'node:fs/promises';
import type { Models } from '../src/networks';

/** Reads what the build compiled. */
export async function loadModels(
  folder = new URL('../generated/models/', import.meta.url),
): Promise<Models> {
  const read = (name: keyof Models) => readFile(new URL(`${name}.bin`, folder));
  return {
    kernels: await read('kernels'),
    detector: await read('detector'),
    recogniser: await read('recogniser'),
  };
}

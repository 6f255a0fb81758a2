import type { Pixels } from './pixels';

export interface Models {
  /** onnxruntime's WebAssembly. */
  runtime: Uint8Array;
  detector: Uint8Array;
  recogniser: Uint8Array;
}

export interface Networks {
  /** For each pixel, the chance that it lies on the core of a line. Sides are multiples of 32. */
  detect(image: Pixels): Promise<Float32Array>;
  /** For every eighth column of one line, the chance of each character of the alphabet. */
  recognise(line: Pixels): Promise<Float32Array>;
}

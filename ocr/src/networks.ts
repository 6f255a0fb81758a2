export interface Models {
  /** onnxruntime's WebAssembly. */
  runtime: Uint8Array;
  detector: Uint8Array;
  recogniser: Uint8Array;
}

/** Three planes, blue, green and red, of values from -1 to 1. */
export interface Planes {
  data: Float32Array;
  width: number;
  height: number;
}

export interface Networks {
  /** For each pixel, the chance that it lies on the core of a line of text. */
  detect(image: Planes): Promise<Float32Array>;
  /** For every eighth column of one line, the chance of each character of the alphabet. */
  recognise(line: Planes): Promise<Float32Array>;
}

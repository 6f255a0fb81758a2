const PAGE_BYTES = 65_536;
const ALIGNMENT = 64;

export interface Memory {
  buffer: ArrayBuffer;
  grow(pages: number): number;
}

/** Floats in the kernels' memory, pixel after pixel, with each pixel's channels together. */
export interface Tensor {
  at: number;
  height: number;
  width: number;
  channels: number;
}

export const pixelsIn = ({ height, width }: Tensor) => height * width;
export const pixelBytes = ({ channels }: Tensor) => 4 * channels;
export const bytesIn = (tensor: Tensor) => pixelsIn(tensor) * pixelBytes(tensor);

/** Hands out the kernels' memory, lowest gap first, and grows it when there is none. */
export class Heap {
  private blocks: { start: number; end: number }[] = [];

  constructor(private readonly memory: Memory) {}

  reserve(bytes: number): number {
    const length = Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;
    let [index, start] = [0, 0];
    for (const block of this.blocks) {
      if (block.start - start >= length) break;
      [index, start] = [index + 1, block.end];
    }
    const lacking = start + length - this.memory.buffer.byteLength;
    if (lacking > 0) this.memory.grow(Math.ceil(lacking / PAGE_BYTES));
    this.blocks.splice(index, 0, { start, end: start + length });
    return start;
  }

  /** Frees every block from an address on, but for those that start at the addresses kept. */
  freeFrom(from: number, kept: readonly number[]): void {
    this.blocks = this.blocks.filter(({ start }) => start < from || kept.includes(start));
  }

  store(bytes: Uint8Array): number {
    const at = this.reserve(bytes.length);
    new Uint8Array(this.memory.buffer).set(bytes, at);
    return at;
  }

  /** With three pixels to spare, since a convolution writes four at a time. */
  tensor(height: number, width: number, channels: number): Tensor {
    return { at: this.reserve(4 * channels * (height * width + 3)), height, width, channels };
  }

  /** A view, good until more is reserved. */
  floats(tensor: Tensor): Float32Array {
    return new Float32Array(this.memory.buffer, tensor.at, bytesIn(tensor) / 4);
  }
}

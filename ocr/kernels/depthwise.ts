import { multiplyAdd } from './lanes';

/**
 * Filters each channel by its own square kernel, 16 channels at a time, with zeros beyond the edges.
 * The weights are a pixel of biases, then a pixel for each place in the kernel.
 */
export function convolveDepthwise(
  input: usize,
  output: usize,
  weights: usize,
  height: i32,
  width: i32,
  channels: i32,
  size: i32,
  strideY: i32,
  strideX: i32,
): void {
  const pixelBytes = channels * 4;
  const reach = size >> 1;
  for (let top = -reach; top < height - reach; top += strideY) {
    const firstRow = max(0, -top);
    const lastRow = min(size, height - top);
    for (let left = -reach; left < width - reach; left += strideX) {
      const firstColumn = max(0, -left);
      const rowBytes = (min(size, width - left) - firstColumn) * pixelBytes;
      for (let channel = 0; channel < pixelBytes; channel += 64, output += 64) {
        let a = v128.load(weights + channel);
        let b = v128.load(weights + channel, 16);
        let c = v128.load(weights + channel, 32);
        let d = v128.load(weights + channel, 48);
        for (let row = firstRow; row < lastRow; row++) {
          let from = input + ((top + row) * width + left + firstColumn) * pixelBytes + channel;
          let weight = weights + (1 + row * size + firstColumn) * pixelBytes + channel;
          const end = from + rowBytes;
          do {
            a = multiplyAdd(v128.load(from), v128.load(weight), a);
            b = multiplyAdd(v128.load(from, 16), v128.load(weight, 16), b);
            c = multiplyAdd(v128.load(from, 32), v128.load(weight, 32), c);
            d = multiplyAdd(v128.load(from, 48), v128.load(weight, 48), d);
            from += pixelBytes;
            weight += pixelBytes;
          } while (from < end);
        }
        v128.store(output, a);
        v128.store(output, b, 16);
        v128.store(output, c, 32);
        v128.store(output, d, 48);
      }
    }
  }
}

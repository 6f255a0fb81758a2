// Most of the time goes here, so it works in 16-bit integers, which multiply eight at a time.
// Each patch of input and each filter is scaled to a Euclidean length of 32,000. No value can then
// overflow 16 bits, and no sum of their products 32.
import { multiplyAdd, toIntegers, total } from './lanes';

const LENGTH: f32 = 32000;
/** Patches rounded at once: few enough to stay in the cache while every filter passes over them. */
const BLOCK = 32;

/** The number of values in a patch, rounded up to a multiple of eight. */
function depthOf(channels: i32, kernelHeight: i32, kernelWidth: i32): i32 {
  return (channels * kernelHeight * kernelWidth + 7) & ~7;
}

export function convolutionScratch(channels: i32, kernelHeight: i32, kernelWidth: i32): i32 {
  const depth = depthOf(channels, kernelHeight, kernelWidth);
  return 4 * depth + BLOCK * (4 + 2 * depth);
}

/** Rounds a patch into every fourth pair of integers from `to`, and gives the factor that undoes that. */
function round(patch: usize, to: usize, depth: i32): f32 {
  const end = patch + 4 * depth;
  let squares = f32x4.splat(0);
  for (let at = patch; at < end; at += 32) {
    const low = v128.load(at);
    const high = v128.load(at, 16);
    squares = f32x4.add(squares, multiplyAdd(low, low, f32x4.mul(high, high)));
  }
  const unit = (sqrt<f32>(total(squares)) + 1e-12) / LENGTH;
  const scale = f32x4.splat(1 / unit);
  for (let at = patch; at < end; at += 32, to += 64) {
    const low = toIntegers(f32x4.mul(v128.load(at), scale));
    const high = toIntegers(f32x4.mul(v128.load(at, 16), scale));
    const pairs = i16x8.narrow_i32x4_s(low, high);
    v128.store32_lane(to, pairs, 0);
    v128.store32_lane(to, pairs, 1, 16);
    v128.store32_lane(to, pairs, 2, 32);
    v128.store32_lane(to, pairs, 3, 48);
  }
  return unit;
}

function storePixel(to: usize, low: v128, high: v128, unit: v128, filters: usize): void {
  const lowSums = f32x4.mul(f32x4.convert_i32x4_s(low), unit);
  const highSums = f32x4.mul(f32x4.convert_i32x4_s(high), unit);
  v128.store(to, multiplyAdd(lowSums, v128.load(filters), v128.load(filters, 32)));
  v128.store(to, multiplyAdd(highSums, v128.load(filters, 16), v128.load(filters, 48)), 16);
}

/** Four patches by eight filters, with all the sums in registers. */
function multiplyTile(
  patches: usize,
  units: usize,
  filters: usize,
  depth: i32,
  output: usize,
  pixelBytes: i32,
): void {
  let a0 = i32x4.splat(0);
  let a1 = a0;
  let b0 = a0;
  let b1 = a0;
  let c0 = a0;
  let c1 = a0;
  let d0 = a0;
  let d1 = a0;
  let weights = filters + 64;
  const end = weights + 16 * depth;
  do {
    const low = v128.load(weights);
    const high = v128.load(weights, 16);
    let pair = v128.load32_splat(patches);
    a0 = i32x4.add(a0, i32x4.dot_i16x8_s(pair, low));
    a1 = i32x4.add(a1, i32x4.dot_i16x8_s(pair, high));
    pair = v128.load32_splat(patches, 4);
    b0 = i32x4.add(b0, i32x4.dot_i16x8_s(pair, low));
    b1 = i32x4.add(b1, i32x4.dot_i16x8_s(pair, high));
    pair = v128.load32_splat(patches, 8);
    c0 = i32x4.add(c0, i32x4.dot_i16x8_s(pair, low));
    c1 = i32x4.add(c1, i32x4.dot_i16x8_s(pair, high));
    pair = v128.load32_splat(patches, 12);
    d0 = i32x4.add(d0, i32x4.dot_i16x8_s(pair, low));
    d1 = i32x4.add(d1, i32x4.dot_i16x8_s(pair, high));
    patches += 16;
    weights += 32;
  } while (weights < end);
  storePixel(output, a0, a1, v128.load32_splat(units), filters);
  storePixel(output + pixelBytes, b0, b1, v128.load32_splat(units, 4), filters);
  storePixel(output + 2 * pixelBytes, c0, c1, v128.load32_splat(units, 8), filters);
  storePixel(output + 3 * pixelBytes, d0, d1, v128.load32_splat(units, 12), filters);
}

/**
 * Convolves, with zeros beyond the edges. The output needs room for three more pixels.
 * Each eight filters are stored as their units, their biases, and then their weights in pairs.
 */
export function convolve(
  input: usize,
  output: usize,
  weights: usize,
  scratch: usize,
  height: i32,
  width: i32,
  channels: i32,
  filterCount: i32,
  kernelHeight: i32,
  kernelWidth: i32,
  strideY: i32,
  strideX: i32,
): void {
  const depth = depthOf(channels, kernelHeight, kernelWidth);
  const outputWidth = (width + strideX - 1) / strideX;
  const pixels = outputWidth * ((height + strideY - 1) / strideY);
  const units = scratch + 4 * depth;
  const rounded = units + 4 * BLOCK;
  memory.fill(scratch, 0, 4 * depth);

  for (let first = 0; first < pixels; first += BLOCK) {
    const count = min(BLOCK, pixels - first);
    for (let index = 0; index < count; index++) {
      const top = ((first + index) / outputWidth) * strideY - (kernelHeight >> 1);
      const left = ((first + index) % outputWidth) * strideX - (kernelWidth >> 1);
      let patch = input + (top * width + left) * channels * 4;
      if (depth !== channels) {
        patch = scratch;
        let to = scratch;
        for (let y = top; y < top + kernelHeight; y++) {
          for (let x = left; x < left + kernelWidth; x++) {
            const isInside = y >= 0 && y < height && x >= 0 && x < width;
            const from = input + (y * width + x) * channels * 4;
            for (let at = 0; at < channels * 4; at += 16, to += 16) {
              v128.store(to, isInside ? v128.load(from + at) : f32x4.splat(0));
            }
          }
        }
      }
      const place = rounded + (index & ~3) * 2 * depth + (index & 3) * 4;
      store<f32>(units + 4 * index, round(patch, place, depth));
    }
    for (let filter = 0; filter < filterCount; filter += 8) {
      const filters = weights + filter * (8 + 2 * depth);
      for (let index = 0; index < count; index += 4) {
        const to = output + 4 * ((first + index) * filterCount + filter);
        const patches = rounded + index * 2 * depth;
        multiplyTile(patches, units + 4 * index, filters, depth, to, 4 * filterCount);
      }
    }
  }
}

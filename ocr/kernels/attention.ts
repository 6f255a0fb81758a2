import { exp, multiplyAdd, total } from './lanes';

function rowBytesFor(length: i32): i32 {
  return 4 * ((length + 7) & ~7);
}

export function attentionScratch(length: i32, headSize: i32): i32 {
  return (2 * headSize + 1) * rowBytesFor(length);
}

/** Writes each key's product with a query. The keys have a row for each of a head's channels. */
function score(query: usize, keys: usize, scores: usize, headSize: i32, rowBytes: i32): void {
  const scale = f32x4.splat(1 / sqrt<f32>(f32(headSize)));
  for (let at = 0; at < rowBytes; at += 32) {
    let low = f32x4.splat(0);
    let high = low;
    for (let channel = 0, key = keys + at; channel < headSize; channel++, key += rowBytes) {
      const factor = v128.load32_splat(query + 4 * channel);
      low = multiplyAdd(factor, v128.load(key), low);
      high = multiplyAdd(factor, v128.load(key, 16), high);
    }
    v128.store(scores + at, f32x4.mul(low, scale));
    v128.store(scores + at, f32x4.mul(high, scale), 16);
  }
}

/** Turns scores into weights, and gives their sum. */
function weigh(scores: usize, length: i32, rowBytes: i32): f32 {
  for (let at = 4 * length; at < rowBytes; at += 4) store<f32>(scores + at, f32.MIN_SAFE_INTEGER);
  let most = v128.load(scores);
  for (let at = 0; at < rowBytes; at += 16) most = f32x4.pmax(most, v128.load(scores + at));
  most = f32x4.pmax(most, v128.shuffle<f32>(most, most, 2, 3, 0, 1));
  most = f32x4.pmax(most, v128.shuffle<f32>(most, most, 1, 0, 3, 2));
  let sum = f32x4.splat(0);
  for (let at = scores; at < scores + rowBytes; at += 16) {
    const weights = exp(f32x4.sub(v128.load(at), most));
    v128.store(at, weights);
    sum = f32x4.add(sum, weights);
  }
  return total(sum);
}

function dot(a: usize, b: usize, bytes: i32): f32 {
  let low = f32x4.splat(0);
  let high = low;
  for (let at = 0; at < bytes; at += 32) {
    low = multiplyAdd(v128.load(a + at), v128.load(b + at), low);
    high = multiplyAdd(v128.load(a + at, 16), v128.load(b + at, 16), high);
  }
  return total(f32x4.add(low, high));
}

/** Scaled dot-product attention along a line whose pixels each hold queries, keys and values. */
export function attend(
  input: usize,
  output: usize,
  scratch: usize,
  length: i32,
  heads: i32,
  headSize: i32,
): void {
  const partBytes = 4 * heads * headSize;
  const rowBytes = rowBytesFor(length);
  const keys = scratch;
  const values = keys + headSize * rowBytes;
  const scores = values + headSize * rowBytes;
  memory.fill(scratch, 0, attentionScratch(length, headSize));

  for (let head = 0; head < partBytes; head += 4 * headSize) {
    for (let pixel = 0; pixel < length; pixel++) {
      for (let channel = 0; channel < headSize; channel++) {
        const query = input + 3 * pixel * partBytes + head + 4 * channel;
        const place = channel * rowBytes + 4 * pixel;
        store<f32>(keys + place, load<f32>(query + partBytes));
        store<f32>(values + place, load<f32>(query + 2 * partBytes));
      }
    }
    for (let pixel = 0; pixel < length; pixel++) {
      score(input + 3 * pixel * partBytes + head, keys, scores, headSize, rowBytes);
      const sum = weigh(scores, length, rowBytes);
      for (let channel = 0; channel < headSize; channel++) {
        const mixed = dot(scores, values + channel * rowBytes, rowBytes);
        store<f32>(output + pixel * partBytes + head + 4 * channel, mixed / sum);
      }
    }
  }
}

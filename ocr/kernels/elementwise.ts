export function add(a: usize, b: usize, output: usize, bytes: usize): void {
  for (let at: usize = 0; at < bytes; at += 16) {
    v128.store(output + at, f32x4.add(v128.load(a + at), v128.load(b + at)));
  }
}

/** Multiplies every pixel by one pixel of factors. */
export function multiply(
  input: usize,
  factors: usize,
  output: usize,
  pixels: usize,
  pixelBytes: usize,
): void {
  for (let pixel: usize = 0; pixel < pixels * pixelBytes; pixel += pixelBytes) {
    for (let at: usize = 0; at < pixelBytes; at += 16) {
      const product = f32x4.mul(v128.load(input + pixel + at), v128.load(factors + at));
      v128.store(output + pixel + at, product);
    }
  }
}

/** The mean of `count` consecutive stretches of `bytes` each. */
export function average(input: usize, output: usize, count: usize, bytes: usize): void {
  memory.fill(output, 0, bytes);
  for (let index: usize = 0; index < count; index++) {
    add(output, input + index * bytes, output, bytes);
  }
  for (let at = output; at < output + bytes; at += 16) {
    v128.store(at, f32x4.div(v128.load(at), f32x4.splat(f32(count))));
  }
}

/** Copies `count` stretches of `length` bytes, which may be as short as one float. */
export function copy(
  from: usize,
  fromStep: usize,
  to: usize,
  toStep: usize,
  count: usize,
  length: usize,
): void {
  for (; count > 0; count--, from += fromStep, to += toStep) {
    let at: usize = 0;
    for (; at + 16 <= length; at += 16) v128.store(to + at, v128.load(from + at));
    for (; at < length; at += 4) store<f32>(to + at, load<f32>(from + at));
  }
}

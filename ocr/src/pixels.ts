/** Red, green, blue and alpha bytes, row by row. Alpha is ignored. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** Turns a picture clockwise, exactly. */
export function turn(pixels: Pixels, quarters: 1 | 2): Pixels {
  const { data, width, height } = pixels;
  const from = new Uint32Array(data.buffer, data.byteOffset, width * height);
  if (quarters === 2) return { data: new Uint8Array(from.slice().reverse().buffer), width, height };
  const to = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) to[x * height + height - 1 - y] = from[y * width + x]!;
  }
  return { data: new Uint8Array(to.buffer), width: height, height: width };
}

export function columnsOf({ data, width, height }: Pixels, from: number, to: number): Pixels {
  const part = new Uint8Array(4 * (to - from) * height);
  for (let y = 0; y < height; y++) {
    part.set(data.subarray(4 * (y * width + from), 4 * (y * width + to)), 4 * y * (to - from));
  }
  return { data: part, width: to - from, height };
}

export function halve({ data, width, height }: Pixels): Pixels {
  const half = { width: width >> 1, height: height >> 1 };
  const to = new Uint8Array(half.width * half.height * 4);
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        const above = (y * width + x) * 8 + channel;
        const below = above + width * 4;
        to[(y * half.width + x) * 4 + channel] =
          (data[above]! + data[above + 4]! + data[below]! + data[below + 4]! + 2) >> 2;
      }
    }
  }
  return { data: to, ...half };
}

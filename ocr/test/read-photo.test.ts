import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import { decodePhoto, INGREDIENT_NAMES, loadModels } from '../node';
import { createEngine, readPhoto, Spelling, startNetworks } from '../src';
import type { Pixels, ReadOptions } from '../src';
import { drawLabel, LIST_LINES } from './support/draw-label';

const networks = await startNetworks(await loadModels());
const spelling = new Spelling(INGREDIENT_NAMES);
const engine = createEngine([networks], spelling);

const SHORT = LIST_LINES.slice(0, 2);
const label = await drawLabel(SHORT);

async function pixelsOf(image: Buffer | Sharp) {
  return (await decodePhoto(Buffer.isBuffer(image) ? image : await image.toBuffer())) as Pixels;
}

async function read(image: Buffer | Sharp, options?: ReadOptions) {
  const outcome = await readPhoto(engine, await pixelsOf(image), options);
  return 'text' in outcome ? outcome.text : outcome;
}

const lettersOf = (text: unknown) =>
  String(text)
    .toLowerCase()
    .replace(/[^\w\n]/g, '');

/** Wraps a label round a bottle seen from a little above: its lines sag, and narrow at the sides. */
async function wrapRoundBottle(image: Buffer): Promise<Sharp> {
  const { data, width, height } = await pixelsOf(image);
  const wrapped = Buffer.alloc(data.length);
  for (let x = 0; x < width; x++) {
    const angle = Math.asin(0.92 * ((2 * x) / width - 1));
    const fromX = Math.round(((angle / Math.asin(0.92) + 1) / 2) * (width - 1));
    for (let y = 0; y < height; y++) {
      const fromY = Math.min(height - 1, Math.max(0, Math.round(y + 60 * (0.7 - Math.cos(angle)))));
      const from = (fromY * width + fromX) * 4;
      wrapped.set(data.subarray(from, from + 4), (y * width + x) * 4);
    }
  }
  return sharp(wrapped, { raw: { width, height, channels: 4 } }).png();
}

describe('reading', () => {
  test('gives the printed lines, with progress that only goes forward', async () => {
    const fractions: number[] = [];
    const text = await read(await drawLabel(LIST_LINES), {
      onProgress: (done) => fractions.push(done),
    });
    expect(lettersOf(text)).toBe(lettersOf(LIST_LINES.join('\n')));
    expect(text).toMatch(/Aqua, ?Glycerin, ?Isopropyl/);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test.each<[string, () => Sharp | Promise<Sharp | Buffer>]>([
    ['sideways', () => sharp(label).rotate(90)],
    ['sideways the other way', () => sharp(label).rotate(270)],
    ['upside down', () => sharp(label).rotate(180)],
    ['tilted', () => sharp(label).rotate(25, { background: 'grey' })],
    ['condensed', () => sharp(label).resize(330, 150, { fit: 'fill' })],
    ['light on dark', () => drawLabel(SHORT, { ink: '#ffffff', paper: '#14213d' })],
    ['curved', () => wrapRoundBottle(label)],
  ])('a label that is %s', async (_, make) => {
    expect(lettersOf(await read(await make()))).toBe(lettersOf(SHORT.join('\n')));
  });

  test('looks closer for print too small to show at first', async () => {
    const margins = { top: 1000, bottom: 1000, left: 900, right: 900, background: '#f4efe6' };
    const farAway = sharp(label).resize(220).extend(margins);
    expect(await read(farAway)).toMatch(/Glycerin[^]*Dimethicone/);
  });

  test('never bends clear print towards a better-known name', async () => {
    const odd = ['Lauric Acid, Lactic Acid, Laurik Acid,', 'Laureth-47, Cetyl Alcohal, PEG-101'];
    expect(lettersOf(await read(await drawLabel(odd)))).toBe(lettersOf(odd.join('\n')));
  });

  test('stops when cancelled', async () => {
    let isCancelled = false;
    const stoppable = createEngine([networks], spelling, () => isCancelled);
    const onProgress = (done: number) => (isCancelled = done > 0.1);
    await expect(readPhoto(stoppable, await pixelsOf(label), { onProgress })).rejects.toThrow(
      /cancelled/,
    );
  });
});

describe('faults', () => {
  const plain = (width: number, height: number, background: string) =>
    sharp({ create: { width, height, channels: 3, background } }).png();

  test.each<[string, () => Sharp]>([
    ['dark', () => sharp(label).blur(6).linear(0.08, 0)],
    ['blurred', () => sharp(label).blur(8)],
    ['empty', () => plain(120, 90, 'white')],
    ['empty', () => plain(1, 1, 'white')],
    ['empty', () => plain(2000, 2, 'white')],
  ])('%s', async (fault, make) => {
    expect(await read(make())).toEqual({ fault });
  });

  test('corrupt', async () => {
    const jpeg = await sharp(label).jpeg().toBuffer();
    expect(await decodePhoto(jpeg.subarray(0, jpeg.length / 2))).toEqual({ fault: 'corrupt' });
    expect(await decodePhoto(new Uint8Array())).toEqual({ fault: 'corrupt' });
  });

  test('huge', async () => {
    expect(await decodePhoto(await plain(8100, 8100, 'white').toBuffer())).toEqual({
      fault: 'huge',
    });
  });
});

describe('opening a photo', () => {
  test('turns it by its EXIF', async () => {
    const onItsSide = sharp(label)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .webp({ lossless: true });
    const [turned, upright] = [await pixelsOf(onItsSide), await pixelsOf(label)];
    expect(Buffer.compare(turned.data as Buffer, upright.data as Buffer)).toBe(0);
  });

  test('gives four channels for grey, 16-bit and transparent files', async () => {
    const images = [
      sharp(label).toColourspace('b-w'),
      sharp(label).toColourspace('rgb16'),
      sharp(label).ensureAlpha(0.5),
    ];
    for (const { data, width, height } of await Promise.all(images.map(pixelsOf))) {
      expect(data).toHaveLength(4 * width * height);
    }
  });
});

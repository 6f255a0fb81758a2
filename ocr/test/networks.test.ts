import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readPublishedModels } from '../prepare';
import { decodePhoto, loadModels } from '../node';
import { startNetworks, type Pixels } from '../src';
import { ALPHABET } from '../src/alphabet';
import { drawLabel, LIST_LINES } from './support/draw-label';

const published = await readPublishedModels();
const networks = await startNetworks(await loadModels());

/** Blurred and in colour, so that the networks are in doubt and the order of channels matters. */
async function draw(lines: string[], width: number, height: number): Promise<Pixels> {
  const label = sharp(await drawLabel(lines, { ink: '#b03020', paper: '#c8e0f4' }));
  const print = label.trim().resize(width, height, { fit: 'fill' }).blur(1.2);
  return (await decodePhoto(await print.toBuffer())) as Pixels;
}

async function runPublished(model: Uint8Array, { data, width, height }: Pixels) {
  const area = width * height;
  const planes = Float32Array.from(
    { length: 3 * area },
    (_, index) => data[4 * (index % area) + 2 - Math.floor(index / area)]! / 127.5 - 1,
  );
  const session = await InferenceSession.create(model);
  const outputs = await session.run({ x: new Tensor(planes, [1, 3, height, width]) });
  await session.release();
  return Object.values(outputs)[0]!.data as Float32Array;
}

/** Rounding moves the most doubtful answers, so it is the mean error that is bounded. */
function expectAlike(actual: Float32Array, expected: ArrayLike<number>, meanError: number) {
  expect(actual).toHaveLength(expected.length);
  const errors = actual.map((chance, index) => Math.abs(chance - expected[index]!));
  expect(errors.reduce((a, b) => a + b) / errors.length).toBeLessThan(meanError);
  expect(actual.some((chance) => chance > 0.2 && chance < 0.8)).toBe(true);
}

test.each([
  [352, 96],
  [224, 160],
])('the detector agrees with the published one at %i × %i', async (width, height) => {
  const image = await draw(LIST_LINES, width, height);
  expectAlike(await networks.detect(image), await runPublished(published.detector, image), 0.002);
});

test.each([200, 328, 512])(
  'the recogniser agrees with the published one at %i wide',
  async (width) => {
    const line = await draw(LIST_LINES.slice(1, 2), width, 48);
    const all = await runPublished(published.recogniser, line);
    const classCount = all.length / (width / 8);
    const expected = Array.from({ length: width / 8 }).flatMap((_, column) => {
      const kept = published.keptClasses.map((index) => all[column * classCount + index]!);
      const total = kept.reduce((a, b) => a + b);
      return kept.map((chance) => chance / total);
    });
    expectAlike(await networks.recognise(line), expected, 0.2 / ALPHABET.length);
  },
);

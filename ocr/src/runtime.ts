import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { Models, Networks } from './networks';
import type { Pixels } from './pixels';

const OPTIONS: InferenceSession.SessionOptions = {
  // Every input has its own size, so memory set aside for one would not serve the next.
  enableCpuMemArena: false,
  enableMemPattern: false,
  // The build has merged the layers already. Optimising again adds 100 MB to the first photo's peak.
  graphOptimizationLevel: 'disabled',
};

/** Three planes, blue, green and red, of values from -1 to 1. */
function toTensor({ data, width, height }: Pixels): Tensor {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let at = 0; at < area; at++)
      planes[plane * area + at] = data[4 * at + 2 - plane]! / 127.5 - 1;
  }
  return new Tensor('float32', planes, [1, 3, height, width]);
}

async function run(session: InferenceSession, image: Pixels) {
  const outputs = await session.run({ [session.inputNames[0]!]: toTensor(image) });
  return outputs[session.outputNames[0]!]!.data as Float32Array;
}

/** Runs both networks on the calling thread. */
export async function startNetworks(models: Models): Promise<Networks> {
  // The runtime's own threads need cross-origin isolation, which a file:// page cannot have.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = models.runtime;
  const recogniser = await InferenceSession.create(models.recogniser, OPTIONS);
  const detector = await InferenceSession.create(models.detector, OPTIONS);
  env.wasm.wasmBinary = undefined;
  return {
    detect: (image) => run(detector, image),
    recognise: (line) => run(recogniser, line),
  };
}

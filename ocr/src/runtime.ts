import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { Models, Networks, Planes } from './networks';

async function run(session: InferenceSession, { data, width, height }: Planes) {
  const input = new Tensor('float32', data, [1, 3, height, width]);
  const outputs = await session.run({ [session.inputNames[0]!]: input });
  return outputs[session.outputNames[0]!]!.data as Float32Array;
}

/** Runs both networks on the calling thread. */
export async function startNetworks(models: Models): Promise<Networks> {
  // The runtime's own threads need cross-origin isolation, which a file:// page cannot have.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = models.runtime;
  // Every input has its own size, so memory set aside for one would not serve the next.
  const options = { enableCpuMemArena: false, enableMemPattern: false };
  const recogniser = await InferenceSession.create(models.recogniser, options);
  env.wasm.wasmBinary = undefined;
  const detectorModel = models.detector;
  let detector: Promise<InferenceSession> | undefined;
  return {
    detect: async (image) =>
      run(await (detector ??= InferenceSession.create(detectorModel, options)), image),
    recognise: (line) => run(recogniser, line),
  };
}

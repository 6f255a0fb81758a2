import type { Models, Networks } from '../networks';
import type { Pixels } from '../pixels';
import { Heap, type Memory, type Tensor } from './heap';
import { perform, type Kernels } from './operations';
import { decodePlan } from './plan';

// TypeScript declares this only with the DOM.
declare const WebAssembly: {
  instantiate(code: Uint8Array): Promise<{ instance: { exports: Kernels & { memory: Memory } } }>;
};

/** Red, green and blue from -1 to 1, and a fourth channel of zeros. */
function toTensor(heap: Heap, { data, width, height }: Pixels): Tensor {
  const tensor = heap.tensor(height, width, 4);
  const floats = heap.floats(tensor);
  for (let at = 0; at < data.length; at++) floats[at] = (at & 3) === 3 ? 0 : data[at]! / 127.5 - 1;
  return tensor;
}

function loadNetwork(kernels: Kernels, heap: Heap, bytes: Uint8Array) {
  const plan = decodePlan(bytes);
  const { steps } = plan;
  const machine = { kernels, heap, weights: heap.store(plan.weights) };
  const lastUses: number[] = [];
  steps.forEach(({ inputs }, index) => inputs.forEach((input) => (lastUses[input] = index)));

  return async (image: Pixels): Promise<Float32Array> => {
    const tensors = [toTensor(heap, image)];
    // The weights were stored first, so all that a run reserves lies from its image on.
    const start = tensors[0]!.at;
    try {
      for (const [index, step] of steps.entries()) {
        const needed = tensors.filter((_, number) => lastUses[number]! >= index);
        heap.freeFrom(
          start,
          needed.map(({ at }) => at),
        );
        tensors.push(
          perform(
            machine,
            step,
            step.inputs.map((input) => tensors[input]!),
          ),
        );
      }
      return heap.floats(tensors.at(-1)!).slice();
    } finally {
      heap.freeFrom(start, []);
    }
  };
}

/** Runs both networks on the calling thread. */
export async function startNetworks(models: Models): Promise<Networks> {
  const { exports } = (await WebAssembly.instantiate(models.kernels)).instance;
  const heap = new Heap(exports.memory);
  return {
    detect: loadNetwork(exports, heap, models.detector),
    recognise: loadNetwork(exports, heap, models.recogniser),
  };
}

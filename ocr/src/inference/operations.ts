import { bytesIn, pixelBytes, pixelsIn, type Heap, type Tensor } from './heap';
import type { Activation, Filter, Operation } from './plan';

type KernelName =
  | Activation
  | 'add'
  | 'attend'
  | 'attentionScratch'
  | 'average'
  | 'convolutionScratch'
  | 'convolve'
  | 'convolveDepthwise'
  | 'copy'
  | 'multiply';

/** What `ocr/kernels` exports. */
export type Kernels = Record<KernelName, (...numbers: number[]) => number>;

export interface Machine {
  kernels: Kernels;
  heap: Heap;
  /** The address of the network's weights. */
  weights: number;
}

function filter(machine: Machine, layer: Filter, input: Tensor, isDepthwise: boolean): Tensor {
  const { kernels, heap } = machine;
  const { kernel, stride, channels, activation } = layer;
  const [height, width] = [Math.ceil(input.height / stride[0]), Math.ceil(input.width / stride[1])];
  const output = heap.tensor(height, width, channels);
  const places = [input.at, output.at, machine.weights + layer.weights];
  const shape = [input.height, input.width, input.channels];
  if (isDepthwise) {
    kernels.convolveDepthwise(...places, ...shape, kernel[0], ...stride);
  } else {
    const scratch = heap.reserve(kernels.convolutionScratch(input.channels, ...kernel));
    kernels.convolve(...places, scratch, ...shape, channels, ...kernel, ...stride);
  }
  if (activation) {
    kernels[activation.name](output.at, bytesIn(output), activation.scale, activation.shift);
  }
  return output;
}

/** Gives each pixel's channels a mean of 0 and a variance of 1, then a learnt scale and shift. */
function normalise({ heap }: Machine, input: Tensor, weights: number, epsilon: number): Tensor {
  const { height, width, channels } = input;
  const output = heap.tensor(height, width, channels);
  const [from, to] = [heap.floats(input), heap.floats(output)];
  const learnt = heap.floats({ at: weights, height: 2, width: 1, channels });
  for (let start = 0; start < from.length; start += channels) {
    let [sum, squares] = [0, 0];
    for (let at = start; at < start + channels; at++) {
      sum += from[at]!;
      squares += from[at]! * from[at]!;
    }
    const mean = sum / channels;
    const scale = 1 / Math.sqrt(squares / channels - mean * mean + epsilon);
    for (let channel = 0; channel < channels; channel++) {
      const standard = (from[start + channel]! - mean) * scale;
      to[start + channel] = learnt[channel]! + standard * learnt[channels + channel]!;
    }
  }
  return output;
}

function softmax({ heap }: Machine, input: Tensor, channels: number): Tensor {
  const output = heap.tensor(input.height, input.width, channels);
  const [from, to] = [heap.floats(input), heap.floats(output)];
  for (let pixel = 0; pixel < pixelsIn(input); pixel++) {
    const scores = from.subarray(pixel * input.channels, pixel * input.channels + channels);
    const start = pixel * channels;
    let [most, sum] = [-Infinity, 0];
    for (let index = 0; index < channels; index++) most = Math.max(most, scores[index]!);
    for (let index = 0; index < channels; index++) {
      sum += to[start + index] = Math.exp(scores[index]! - most);
    }
    for (let index = 0; index < channels; index++) to[start + index]! /= sum;
  }
  return output;
}

/** Makes each pixel a square of pixels. They take its channels from `step` bytes apart. */
function expand(machine: Machine, input: Tensor, side: number, channels: number, step: number) {
  const { height, width } = input;
  const output = machine.heap.tensor(height * side, width * side, channels);
  const [fromBytes, toBytes] = [pixelBytes(input), pixelBytes(output)];
  for (let y = 0; y < output.height; y++) {
    const row = input.at + Math.floor(y / side) * width * fromBytes;
    for (let x = 0; x < side; x++) {
      const from = row + ((y % side) * side + x) * step;
      const to = output.at + (y * output.width + x) * toBytes;
      machine.kernels.copy(from, fromBytes, to, side * toBytes, width, toBytes);
    }
  }
  return output;
}

function concatenate({ kernels, heap }: Machine, inputs: Tensor[]): Tensor {
  const channels = inputs.reduce((total, input) => total + input.channels, 0);
  const output = heap.tensor(inputs[0]!.height, inputs[0]!.width, channels);
  let to = output.at;
  for (const input of inputs) {
    const length = pixelBytes(input);
    kernels.copy(input.at, length, to, pixelBytes(output), pixelsIn(input), length);
    to += length;
  }
  return output;
}

export function perform(machine: Machine, operation: Operation, inputs: Tensor[]): Tensor {
  const { kernels, heap } = machine;
  const [input, other] = inputs as [Tensor, Tensor];
  const { at, height, width, channels } = input;
  switch (operation.kind) {
    case 'convolve':
    case 'convolveDepthwise':
      return filter(machine, operation, input, operation.kind === 'convolveDepthwise');
    case 'normalise':
      return normalise(machine, input, machine.weights + operation.weights, operation.epsilon);
    case 'softmax':
      return softmax(machine, input, operation.channels);
    case 'enlarge':
      return expand(machine, input, operation.factor, channels, 0);
    case 'spread':
      return expand(machine, input, 2, operation.channels, 4 * operation.channels);
    case 'concatenate':
      return concatenate(machine, inputs);
    case 'attend': {
      const output = heap.tensor(1, width, channels / 3);
      const headSize = output.channels / operation.heads;
      const scratch = heap.reserve(kernels.attentionScratch(width, headSize));
      kernels.attend(at, output.at, scratch, width, operation.heads, headSize);
      return output;
    }
    case 'add': {
      const output = heap.tensor(height, width, channels);
      kernels.add(at, other.at, output.at, bytesIn(input));
      return output;
    }
    case 'multiply': {
      const output = heap.tensor(height, width, channels);
      kernels.multiply(at, other.at, output.at, pixelsIn(input), pixelBytes(input));
      return output;
    }
    case 'averageAll': {
      const output = heap.tensor(1, 1, channels);
      kernels.average(at, output.at, pixelsIn(input), pixelBytes(input));
      return output;
    }
    case 'averageRows': {
      const output = heap.tensor(1, width, channels);
      kernels.average(at, output.at, height, bytesIn(output));
      return output;
    }
    case 'averagePairs': {
      const output = heap.tensor(1, width >> 1, channels);
      for (let done = 0; done < bytesIn(output); done += pixelBytes(input)) {
        kernels.average(at + 2 * done, output.at + done, 2, pixelBytes(input));
      }
      return output;
    }
  }
}

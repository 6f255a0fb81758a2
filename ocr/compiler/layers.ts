import type { Activation, Filter, Operation } from '../src/inference/plan';
import type { GraphNode } from './onnx';

/** A step with weights, into which the scaling, shifting and activation after it are folded. */
export interface Layer extends Pick<Filter, 'kernel' | 'stride' | 'activation'> {
  kind: 'convolve' | 'convolveDepthwise' | 'normalise';
  /** For each output channel: its bias, and its weights by place in the kernel, then by input. */
  filters: { bias: number; weights: Float32Array }[];
  /** What a normalisation adds to the variance. */
  epsilon?: number;
}

/** As in the kernels, which work on channels in eights. */
const ROUNDED_LENGTH = 32_000;
const padded = (count: number) => Math.ceil(count / 8) * 8;

function filtersOf(
  count: number,
  length: number,
  weightAt: (filter: number, index: number) => number,
): Layer['filters'] {
  return Array.from({ length: count }, (_, filter) => ({
    bias: 0,
    weights: new Float32Array(length).map((_, index) => weightAt(filter, index)),
  }));
}

const pointwise = (kind: Layer['kind'], filters: Layer['filters']): Layer => ({
  kind,
  filters,
  kernel: [1, 1],
  stride: [1, 1],
});

export function convolution({ constants, attributes, inputs: [input] }: GraphNode): Layer {
  const [{ dims, values }, biases] = [constants[0]!, constants[1]?.values];
  const [count, inputs, height, width] = dims as [number, number, number, number];
  const isDepthwise = attributes.group![0]! > 1;
  const isFirst = input!.type === 'Image';
  const stored = isDepthwise ? 1 : isFirst ? 4 : padded(inputs);
  const filters = filtersOf(count, height * width * stored, (filter, index) => {
    const [place, channel] = [Math.floor(index / stored), index % stored];
    if (channel >= inputs) return 0;
    // The networks were trained on blue, green and red, in that order.
    return values[(filter * inputs + (isFirst ? 2 - channel : channel)) * height * width + place]!;
  });
  filters.forEach((filter, index) => (filter.bias = biases?.[index] ?? 0));
  return {
    kind: isDepthwise ? 'convolveDepthwise' : 'convolve',
    filters,
    kernel: [height, width],
    stride: attributes.strides as [number, number],
  };
}

export function matrixProduct({ constants }: GraphNode): Layer {
  const { dims, values } = constants[0]!;
  const [inputs, count] = dims as [number, number];
  return pointwise(
    'convolve',
    filtersOf(count, inputs, (filter, input) => values[input * count + filter]!),
  );
}

/** A 2×2 transposed convolution, with a set of channels for each of the four pixels it gives. */
export function transposedConvolution({ constants }: GraphNode): Layer {
  const { dims, values } = constants[0]!;
  const [inputs, count] = dims as [number, number];
  const weightAt = (filter: number, input: number) =>
    values[4 * (input * count + (filter % count)) + Math.floor(filter / count)]!;
  return pointwise('convolve', filtersOf(4 * count, inputs, weightAt));
}

export function normalisation(channels: number, epsilon: number): Layer {
  return {
    ...pointwise(
      'normalise',
      filtersOf(channels, 1, () => 1),
    ),
    epsilon,
  };
}

/** Scales and then shifts a layer's result. Either list repeats along the channels. */
export function rescale(layer: Layer, scales: ArrayLike<number>, shifts: ArrayLike<number>): void {
  const { activation, filters } = layer;
  if (activation) {
    if (scales.length > 1 || shifts.length > 1) throw new Error('An activation takes one scale.');
    activation.scale *= scales[0]!;
    activation.shift = activation.shift * scales[0]! + shifts[0]!;
    return;
  }
  filters.forEach((filter, index) => {
    const scale = scales[index % scales.length]!;
    filter.weights = filter.weights.map((weight) => weight * scale);
    filter.bias = filter.bias * scale + shifts[index % shifts.length]!;
  });
}

export function activate(layer: Layer, name: Activation): void {
  if (layer.activation) throw new Error('A layer takes one activation.');
  layer.activation = { name, scale: 1, shift: 0 };
}

/** A pixel of biases, then a pixel for each place in the kernel. */
function packFloats({ filters }: Layer): Uint8Array {
  const places = [...filters[0]!.weights.keys()];
  const values = [
    ...filters.map(({ bias }) => bias),
    ...places.flatMap((place) => filters.map(({ weights }) => weights[place]!)),
  ];
  return new Uint8Array(Float32Array.from(values, withoutDust).buffer);
}

/** For each eight filters: their units, their biases, and their rounded weights in pairs. */
function packIntegers({ filters }: Layer): Uint8Array {
  const groupBytes = 64 + 16 * padded(filters[0]!.weights.length);
  const view = new DataView(new ArrayBuffer((padded(filters.length) / 8) * groupBytes));
  filters.forEach(({ bias, weights }, index) => {
    const start = (index >> 3) * groupBytes + 4 * (index & 7);
    const unit = withoutDust(Math.hypot(...weights)) / ROUNDED_LENGTH;
    view.setFloat32(start, unit, true);
    view.setFloat32(start + 32, withoutDust(bias), true);
    weights.forEach((weight, at) => {
      view.setInt16(
        start + 64 + 32 * (at >> 1) + 2 * (at & 1),
        unit && Math.round(weight / unit),
        true,
      );
    });
  });
  return new Uint8Array(view.buffer);
}

/** Training leaves weights next to zero, whose subnormal products are slow on many processors. */
function withoutDust(value: number): number {
  return Math.abs(value) < 1e-12 ? 0 : value;
}

/** Lays a layer's weights out as its kernel reads them, to be stored at the given offset. */
export function pack(layer: Layer, weights: number): { operation: Operation; bytes: Uint8Array } {
  const { kind, kernel, stride, activation, filters } = layer;
  const bytes = kind === 'convolve' ? packIntegers(layer) : packFloats(layer);
  if (kind === 'normalise') return { operation: { kind, weights, epsilon: layer.epsilon! }, bytes };
  const channels = padded(filters.length);
  return { operation: { kind, weights, channels, kernel, stride, activation }, bytes };
}

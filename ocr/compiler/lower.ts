// Turns the two PP-OCRv4 graphs into plans. It knows only their patterns, and is no general ONNX
// compiler: test/networks.test.ts holds its results against onnxruntime's.
import type { Activation, Operation, Plan, Step } from '../src/inference/plan';
import {
  activate,
  convolution,
  matrixProduct,
  normalisation,
  pack,
  rescale,
  transposedConvolution,
  type Layer,
} from './layers';
import type { GraphNode } from './onnx';

const ATTENTION_HEADS = 8;
const ATTENTION_CHANNELS = 120;

/** A numbered result, and the layer behind it if more can be folded into that. */
interface Result {
  number: number;
  layer?: Layer;
}

/** The nearest node of a type, going back by first inputs. */
function upstream(node: GraphNode, type: string): GraphNode {
  return node.type === type ? node : upstream(node.inputs[0]!, type);
}

/** `keptClasses` are the channels that a final softmax chooses among. */
export function toPlan(output: GraphNode, keptClasses: number[] = []): Plan {
  const drafts: { work: Layer | Operation; inputs: number[] }[] = [];
  const results = new Map<GraphNode, Result>();

  function resultOf(node: GraphNode): Result {
    if (!results.has(node)) results.set(node, lower(node));
    return results.get(node)!;
  }

  function emit(work: Layer | Operation, ...from: Result[]): Result {
    const number = drafts.push({ work, inputs: from.map((result) => result.number) });
    return { number, layer: 'filters' in work ? work : undefined };
  }

  function rescaled(node: GraphNode, scales: ArrayLike<number>, shifts: ArrayLike<number>) {
    rescale(resultOf(node).layer!, scales, shifts);
    return resultOf(node);
  }

  function activated(node: GraphNode, name: Activation) {
    activate(resultOf(node).layer!, name);
    return resultOf(node);
  }

  function lower(node: GraphNode): Result {
    const { type, inputs, constants, attributes } = node;
    const [first, second] = inputs as [GraphNode, GraphNode | undefined];
    const values = constants.map((constant) => constant.values);
    const step = (work: Layer | Operation) => emit(work, ...inputs.map(resultOf));

    switch (type) {
      case 'Image':
        return { number: 0 };
      // With channels stored last, these move nothing.
      case 'Reshape':
      case 'Squeeze':
      case 'Transpose':
        return resultOf(first);
      case 'Conv':
        return step(convolution(node));
      case 'ConvTranspose': {
        const wide = step(transposedConvolution(node));
        const spread = emit({ kind: 'spread', channels: constants[0]!.dims[1]! }, wide);
        return { ...spread, layer: wide.layer };
      }
      case 'MatMul':
        if (!second) return step(matrixProduct(node));
        return emit({ kind: 'attend', heads: ATTENTION_HEADS }, resultOf(upstream(second, 'Add')));
      case 'BatchNormalization': {
        const [gains, biases, means, variances] = values;
        const epsilon = attributes.epsilon![0]!;
        const scales = gains!.map((gain, at) => gain / Math.sqrt(variances![at]! + epsilon));
        return rescaled(
          first,
          scales,
          biases!.map((bias, at) => bias - means![at]! * scales[at]!),
        );
      }
      case 'Add':
        if (!second) return rescaled(first, [1], values[0]!);
        // x + x × gate is x × (gate + 1).
        if (second.type === 'Mul' && second.inputs[0] === first) {
          rescaled(second.inputs[1]!, [1], [1]);
          return resultOf(second);
        }
        return step({ kind: 'add' });
      case 'Mul':
        if (!second) return rescaled(first, values[0]!, [0]);
        return second.type === 'Sigmoid' ? activated(first, 'swish') : step({ kind: 'multiply' });
      case 'Div': {
        // Either x × clip(x + 3, 0, 6) ÷ 6, or (x − mean) ÷ √(variance + ε).
        if (!second) return activated(first.inputs[0]!, 'hardSwish');
        const epsilon = upstream(second, 'Add').constants[0]!.values[0]!;
        return emit(normalisation(ATTENTION_CHANNELS, epsilon), resultOf(first.inputs[0]!));
      }
      case 'Relu':
        return activated(first, 'relu');
      case 'Sigmoid':
        return activated(first, 'sigmoid');
      case 'HardSigmoid':
        rescaled(first, attributes.alpha!, attributes.beta!);
        return activated(first, 'hardSigmoid');
      case 'GlobalAveragePool':
        return step({ kind: 'averageAll' });
      // The graph pools three rows, for lines 48 pixels high. Pooling all lets it read any height.
      case 'AveragePool':
        return emit({ kind: 'averagePairs' }, step({ kind: 'averageRows' }));
      case 'Resize':
        return step({ kind: 'enlarge', factor: values.at(-1)!.at(-1)! });
      case 'Concat':
        return step({ kind: 'concatenate' });
      case 'Softmax': {
        const layer = resultOf(first).layer!;
        layer.filters = keptClasses.map((index) => layer.filters[index]!);
        return step({ kind: 'softmax', channels: keptClasses.length });
      }
      default:
        throw new Error(`There is no kernel for ${type}.`);
    }
  }

  resultOf(output);
  const chunks: Uint8Array[] = [];
  let offset = 0;
  const steps = drafts.map(({ work, inputs }): Step => {
    if (!('filters' in work)) return { ...work, inputs };
    const { operation, bytes } = pack(work, offset);
    chunks.push(bytes);
    offset += bytes.length;
    return { ...operation, inputs };
  });
  return { steps, weights: Buffer.concat(chunks) };
}

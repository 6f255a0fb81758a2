import { floatAttribute, type Graph, type GraphNode } from './onnx-graph';

interface Affine {
  nodes: [GraphNode, GraphNode];
  input: string;
  scale: number;
  shift: number;
}

/**
 * The networks spend up to a third of their time on scalar steps between convolutions, which the
 * runtime does not merge. This merges them, leaving the arithmetic the same.
 */
export function fuseLayers(graph: Graph): void {
  for (const node of graph.nodes) {
    const affine = affineAt(graph, node);
    if (affine && !foldIntoPrevious(graph, affine)) foldIntoNext(graph, affine);
  }
  for (const node of graph.nodes) fuseHardSwish(graph, node);
}

function scalarOf(graph: Graph, node: GraphNode): number | undefined {
  const weights = node.input.map((name) => graph.weights(name)).find(Boolean);
  return weights?.values.length === 1 ? weights.values[0] : undefined;
}

function affineAt(graph: Graph, multiply: GraphNode): Affine | undefined {
  const add = multiply.opType === 'Mul' && graph.soleReader(multiply, 'Add');
  if (!add) return undefined;
  const [scale, shift] = [scalarOf(graph, multiply), scalarOf(graph, add)];
  if (scale === undefined || shift === undefined) return undefined;
  const input = multiply.input.find((name) => !graph.weights(name))!;
  return { nodes: [multiply, add], input, scale, shift };
}

function convolutionWeights(graph: Graph, node: GraphNode | undefined) {
  if (node?.opType !== 'Conv') return undefined;
  const [kernel, bias] = [graph.weights(node.input[1]), graph.weights(node.input[2])];
  if (!kernel || !bias) return undefined;
  const save = () => {
    graph.setWeights(node.input[1]!, kernel);
    graph.setWeights(node.input[2]!, bias);
  };
  return { node, kernel, bias, save };
}

function foldIntoPrevious(graph: Graph, { nodes, input, scale, shift }: Affine): boolean {
  const source = graph.nodes.find(({ output }) => output[0] === input);
  const layer = convolutionWeights(graph, source);
  if (!layer || !graph.soleReader(layer.node, 'Mul')) return false;
  layer.kernel.values = layer.kernel.values.map((value) => value * scale);
  layer.bias.values = layer.bias.values.map((value) => value * scale + shift);
  layer.save();
  layer.node.output = nodes[1].output;
  graph.replace(nodes);
  return true;
}

/** Only into a 1×1 convolution: a wider one pads with zeros, which the shift would not reach. */
function foldIntoNext(graph: Graph, { nodes, input, scale, shift }: Affine): void {
  const layer = convolutionWeights(graph, graph.soleReader(nodes[1], 'Conv'));
  if (!layer || layer.kernel.dims[2] !== 1 || layer.kernel.dims[3] !== 1) return;
  const { kernel, bias } = layer;
  const inputs = kernel.dims[1]!;
  bias.values = bias.values.map((value, row) =>
    kernel.values
      .subarray(row * inputs, (row + 1) * inputs)
      .reduce((sum, weight) => sum + weight * shift, value),
  );
  kernel.values = kernel.values.map((value) => value * scale);
  layer.save();
  layer.node.input[0] = input;
  graph.replace(nodes);
}

/** x × clip(x + 3, 0, 6) ÷ 6 becomes x × HardSigmoid(x). */
function fuseHardSwish(graph: Graph, add: GraphNode): void {
  if (add.opType !== 'Add' || scalarOf(graph, add) !== 3) return;
  const clip = graph.soleReader(add, 'Clip');
  const multiply = clip && graph.soleReader(clip, 'Mul');
  const divide = multiply && graph.soleReader(multiply, 'Div');
  if (!divide) return;
  const [input, gate] = [add.input[0]!, clip.output[0]!];
  const attribute = [floatAttribute('alpha', 1 / 6), floatAttribute('beta', 0.5)];
  graph.replace(
    [add, clip, multiply, divide],
    [
      { opType: 'HardSigmoid', input: [input], output: [gate], attribute },
      { opType: 'Mul', input: [input, gate], output: divide.output },
    ],
  );
}

import { createRequire } from 'node:module';
import type { onnx as Onnx } from '../../node_modules/onnxruntime-web/lib/onnxjs/ort-schema/protobuf/onnx';

// onnxruntime-web ships the ONNX schema, but leaves it out of its export map.
const fromRuntime = createRequire(createRequire(import.meta.url).resolve('onnxruntime-web'));
const { onnx } = fromRuntime('../lib/onnxjs/ort-schema/protobuf/onnx.js') as { onnx: typeof Onnx };

export interface Constant {
  dims: number[];
  values: Float32Array;
}

/** A node of an ONNX graph, linked to those that feed it. The graph's input is of type Image. */
export interface GraphNode {
  type: string;
  inputs: GraphNode[];
  /** The inputs that are fixed, in order. */
  constants: Constant[];
  attributes: Record<string, number[]>;
}

function constantOf({ dims, rawData, floatData, dataType }: Onnx.ITensorProto): Constant {
  const isRaw = dataType === onnx.TensorProto.DataType.FLOAT && rawData?.length;
  return {
    dims: dims!.map(Number),
    values: isRaw
      ? new Float32Array(new Uint8Array(rawData).buffer)
      : Float32Array.from(floatData!),
  };
}

function numbersIn({ ints, type, f, i }: Onnx.IAttributeProto): number[] {
  if (ints?.length) return ints.map(Number);
  return [Number(type === onnx.AttributeProto.AttributeType.FLOAT ? f : i)];
}

/** Gives a model's output node. Its weights must be Constant nodes, as Paddle exports them. */
export function readGraph(bytes: Uint8Array): GraphNode {
  const graph = onnx.ModelProto.decode(bytes).graph!;
  const image = { type: 'Image', inputs: [], constants: [], attributes: {} };
  const nodes = new Map<string, GraphNode>([[graph.input![0]!.name!, image]]);
  const constants = new Map<string, Constant>();
  for (const { opType, input, output, attribute } of graph.node as Onnx.NodeProto[]) {
    if (opType === 'Constant') {
      constants.set(output[0]!, constantOf(attribute[0]!.t!));
      continue;
    }
    nodes.set(output[0]!, {
      type: opType,
      inputs: input.flatMap((name) => nodes.get(name) ?? []),
      constants: input.flatMap((name) => constants.get(name) ?? []),
      attributes: Object.fromEntries(attribute.map((each) => [each.name, numbersIn(each)])),
    });
  }
  return nodes.get(graph.output![0]!.name!)!;
}

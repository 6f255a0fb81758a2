import { createRequire } from 'node:module';
import type { onnx as Onnx } from '../../node_modules/onnxruntime-web/lib/onnxjs/ort-schema/protobuf/onnx';

// onnxruntime-web ships the ONNX schema, but leaves it out of its export map.
const fromRuntime = createRequire(createRequire(import.meta.url).resolve('onnxruntime-web'));
const { onnx } = fromRuntime('../lib/onnxjs/ort-schema/protobuf/onnx.js') as { onnx: typeof Onnx };

export type GraphNode = Onnx.NodeProto;

export interface Weights {
  dims: number[];
  values: Float32Array;
}

/** An ONNX model opened for editing. Its weights are Constant nodes, as Paddle exports them. */
export class Graph {
  nodes: GraphNode[];
  private readonly model: Onnx.ModelProto;
  private readonly constants = new Map<string, Onnx.ITensorProto>();

  constructor(bytes: Uint8Array) {
    this.model = onnx.ModelProto.decode(bytes);
    const nodes = this.model.graph!.node as GraphNode[];
    for (const node of nodes.filter(({ opType }) => opType === 'Constant')) {
      this.constants.set(node.output[0]!, node.attribute[0]!.t!);
    }
    this.nodes = nodes.filter(({ opType }) => opType !== 'Constant');
  }

  weights(name: string | undefined): Weights | undefined {
    const tensor = this.constants.get(name ?? '');
    if (tensor?.dataType !== onnx.TensorProto.DataType.FLOAT) return undefined;
    const values = tensor.rawData?.length
      ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
      : Float32Array.from(tensor.floatData ?? []);
    return { dims: tensor.dims!.map(Number), values };
  }

  setWeights(name: string, { dims, values }: Weights): void {
    const rawData = new Uint8Array(values.buffer);
    this.constants.set(name, { dims, dataType: onnx.TensorProto.DataType.FLOAT, rawData });
  }

  readersOf(node: GraphNode): GraphNode[] {
    return this.nodes.filter(({ input }) => input.includes(node.output[0]!));
  }

  /** The next node, if it alone reads this one's output and is of the given kind. */
  soleReader(node: GraphNode, opType: string): GraphNode | undefined {
    const [reader, ...others] = this.readersOf(node);
    return reader?.opType === opType && others.length === 0 ? reader : undefined;
  }

  replace(old: GraphNode[], replacements: Onnx.INodeProto[] = []): void {
    const added = replacements.map((node) => onnx.NodeProto.create(node));
    this.nodes = this.nodes.flatMap((node) =>
      node === old[0] ? added : old.includes(node) ? [] : [node],
    );
  }

  freeInputHeight(): void {
    this.model.graph!.input![0]!.type!.tensorType!.shape!.dim![2] = { dimParam: 'height' };
  }

  setOutputClasses(count: number): void {
    this.model.graph!.output![0]!.type!.tensorType!.shape!.dim!.at(-1)!.dimValue = count;
  }

  /** Kernels are stored at half precision, to halve the download; loading widens them again. */
  encode(): Uint8Array {
    const used = new Set(this.nodes.flatMap(({ input }) => input));
    const { FLOAT, FLOAT16 } = onnx.TensorProto.DataType;
    const casts: Onnx.INodeProto[] = [];
    const initializer = [...this.constants]
      .filter(([name]) => used.has(name))
      .map(([name, tensor]) => {
        const { dims = [], values = [] } = this.weights(name) ?? {};
        if (dims.length < 2) return { ...tensor, name };
        const half = `${name}.half`;
        const to = { name: 'to', i: FLOAT, type: onnx.AttributeProto.AttributeType.INT };
        casts.push({ opType: 'Cast', input: [half], output: [name], attribute: [to] });
        const rawData = new Uint8Array(Uint16Array.from(values, toHalfPrecision).buffer);
        return { name: half, dims, dataType: FLOAT16, rawData };
      });
    const node = [...casts, ...this.nodes];
    const graph = { ...this.model.graph, node, initializer, valueInfo: [] };
    return onnx.ModelProto.encode({ ...this.model, irVersion: 7, graph }).finish();
  }
}

export function floatAttribute(name: string, f: number): Onnx.IAttributeProto {
  return { name, f, type: onnx.AttributeProto.AttributeType.FLOAT };
}

export function intsAttribute(name: string, ints: number[]): Onnx.IAttributeProto {
  return { name, ints, type: onnx.AttributeProto.AttributeType.INTS };
}

function toHalfPrecision(value: number): number {
  const exponent = Math.max(Math.floor(Math.log2(Math.abs(value))), -14);
  if (exponent > 14) throw new Error(`A weight of ${value} does not fit half precision.`);
  const steps = Math.round(Math.abs(value) / 2 ** (exponent - 10));
  return (value < 0 ? 0x8000 : 0) | (((exponent + 14) << 10) + steps);
}

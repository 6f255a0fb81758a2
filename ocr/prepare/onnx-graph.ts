import { createRequire } from 'node:module';
import type { onnx as Onnx } from '../../node_modules/onnxruntime-web/lib/onnxjs/ort-schema/protobuf/onnx';

// onnxruntime-web ships the ONNX schema, but leaves it out of its export map.
const fromRuntime = createRequire(createRequire(import.meta.url).resolve('onnxruntime-web'));
const { onnx } = fromRuntime('../lib/onnxjs/ort-schema/protobuf/onnx.js') as { onnx: typeof Onnx };

/** Of a matrix and of a convolution's kernel. */
const KERNEL_RANKS = [2, 4];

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

  setBytes(name: string, dims: number[], rawData: Uint8Array): void {
    this.constants.set(name, { dims, dataType: onnx.TensorProto.DataType.UINT8, rawData });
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

  /** From operator set 9. Of the recogniser's operators only Slice differs: its bounds are inputs. */
  raiseToOpset11(): void {
    this.model.opsetImport = [{ version: 11 }];
    for (const node of this.nodes.filter(({ opType }) => opType === 'Slice')) {
      for (const bound of ['starts', 'ends', 'axes']) {
        const int64Data = node.attribute.find(({ name }) => name === bound)!.ints!;
        const name = `${node.output[0]}.${bound}`;
        const dataType = onnx.TensorProto.DataType.INT64;
        this.constants.set(name, { dims: [int64Data.length], dataType, int64Data });
        node.input.push(name);
      }
      node.attribute = [];
    }
  }

  freeInputHeight(): void {
    this.model.graph!.input![0]!.type!.tensorType!.shape!.dim![2] = { dimParam: 'height' };
  }

  setOutputClasses(count: number): void {
    this.model.graph!.output![0]!.type!.tensorType!.shape!.dim!.at(-1)!.dimValue = count;
  }

  encode(): Uint8Array {
    const used = new Set(this.nodes.flatMap(({ input }) => input));
    const initializer = [...this.constants]
      .filter(([name]) => used.has(name))
      .map(([name, tensor]) => {
        const { dims = [], values = [] } = this.weights(name) ?? {};
        if (!KERNEL_RANKS.includes(dims.length)) return { ...tensor, name };
        const rawData = new Uint8Array(Float32Array.from(values, toHalfPrecision).buffer);
        return { name, dims, dataType: tensor.dataType, rawData };
      });
    const graph = { ...this.model.graph, node: this.nodes, initializer, valueInfo: [] };
    return onnx.ModelProto.encode({ ...this.model, irVersion: 7, graph }).finish();
  }
}

export function castToFloat(input: string, output: string): Onnx.INodeProto {
  const type = onnx.AttributeProto.AttributeType.INT;
  const to = { name: 'to', i: onnx.TensorProto.DataType.FLOAT, type };
  return { opType: 'Cast', input: [input], output: [output], attribute: [to] };
}

export function floatAttribute(name: string, f: number): Onnx.IAttributeProto {
  return { name, f, type: onnx.AttributeProto.AttributeType.FLOAT };
}

export function intsAttribute(name: string, ints: number[]): Onnx.IAttributeProto {
  return { name, ints, type: onnx.AttributeProto.AttributeType.INTS };
}

/** Leaves a float's low bits zero, so that the download compresses to little over half. */
function toHalfPrecision(value: number): number {
  const step = 2 ** (Math.max(Math.floor(Math.log2(Math.abs(value))), -14) - 10);
  return Math.round(value / step) * step;
}

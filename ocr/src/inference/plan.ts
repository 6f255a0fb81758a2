export type Activation = 'relu' | 'hardSigmoid' | 'hardSwish' | 'sigmoid' | 'swish';
type Pair = [vertical: number, horizontal: number];

export interface Filter {
  /** Where its weights start among the network's, in bytes. */
  weights: number;
  channels: number;
  kernel: Pair;
  stride: Pair;
  /** Its result is then scaled and shifted. */
  activation?: { name: Activation; scale: number; shift: number };
}

export type Operation =
  | ({ kind: 'convolve' | 'convolveDepthwise' } & Filter)
  | { kind: 'normalise'; weights: number; epsilon: number }
  | { kind: 'attend'; heads: number }
  | { kind: 'enlarge'; factor: number }
  /** Deals each pixel's channels out to a square of four pixels, with this many each. */
  | { kind: 'spread'; channels: number }
  /** Keeps this many channels. */
  | { kind: 'softmax'; channels: number }
  | { kind: 'add' | 'multiply' | 'concatenate' | 'averageAll' | 'averageRows' | 'averagePairs' };

/** Its inputs are numbered from the image, 0, through the results of the steps before it. */
export type Step = Operation & { inputs: number[] };

/** A network as the steps that run it, of which the last gives its answer. */
export interface Plan {
  steps: Step[];
  weights: Uint8Array;
}

/** The steps as one line of JSON, and then the weights. */
export function encodePlan({ steps, weights }: Plan): Uint8Array {
  const header = Uint8Array.from(`${JSON.stringify(steps)}\n`, (letter) => letter.charCodeAt(0));
  const bytes = new Uint8Array(header.length + weights.length);
  bytes.set(header);
  bytes.set(weights, header.length);
  return bytes;
}

export function decodePlan(bytes: Uint8Array): Plan {
  const end = bytes.indexOf('\n'.charCodeAt(0));
  const steps = JSON.parse(String.fromCharCode(...bytes.subarray(0, end))) as Step[];
  return { steps, weights: bytes.subarray(end + 1) };
}

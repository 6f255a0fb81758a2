import { ALPHABET } from './alphabet';
import type { Networks } from './networks';
import { columnsOf, type Pixels } from './pixels';

/** The recogniser answers once for this many columns. */
const STRIDE = 8;
const LONGEST_PIECE = 640;
/** About a letter, so that none is cut in two. */
const OVERLAP = 24;

/**
 * The recogniser was trained on short lines and drops letters from long ones, so it gets those in
 * pieces. That also caps a worker's memory.
 */
export async function recogniseInPieces(networks: Networks, line: Pixels): Promise<Float32Array> {
  const count = Math.ceil(line.width / LONGEST_PIECE);
  const edge = (index: number) => Math.round((index * line.width) / count / STRIDE) * STRIDE;
  const offset = (columns: number) => (columns / STRIDE) * ALPHABET.length;
  const chances = new Float32Array(offset(line.width));
  const readPiece = async (from: number, to: number) => {
    const [start, end] = [Math.max(0, from - OVERLAP), Math.min(line.width, to + OVERLAP)];
    const piece = await networks.recognise(columnsOf(line, start, end));
    chances.set(piece.subarray(offset(from - start), offset(to - start)), offset(from));
  };
  await Promise.all(
    Array.from({ length: count }, (_, index) => readPiece(edge(index), edge(index + 1))),
  );
  return chances;
}

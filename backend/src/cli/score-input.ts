import { createReadStream } from 'node:fs';
import { OperatorError } from '../platform/errors';

export const STANDARD_INPUT = '-';

const MEGABYTE = 1024 * 1024;
const MOST_FILE_MEGABYTES = 64;
const MOST_LINE_MEGABYTES = 16;

const NOT_TEXT = 'Neither UTF-8 text nor a JPEG, PNG or WebP photo. Save it as one of those.';
const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'No such file.',
  EISDIR: 'This is a folder. Name the files in it.',
  EACCES: 'You may not read this file.',
};

async function* readChunks(file: string): AsyncGenerator<Buffer> {
  try {
    yield* file === STANDARD_INPUT ? process.stdin : createReadStream(file);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new OperatorError(FILE_FAULTS[code] ?? message);
  }
}

export async function readInput(file: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of readChunks(file)) {
    size += chunk.length;
    if (size > MOST_FILE_MEGABYTES * MEGABYTE)
      throw new OperatorError(`Larger than ${MOST_FILE_MEGABYTES} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function decodeText(bytes: Buffer): string {
  if (bytes.includes(0)) throw new OperatorError(NOT_TEXT);
  return new TextDecoder().decode(bytes);
}

/** The lines of a file of any size, in batches as they arrive. */
export async function* readLines(file: string): AsyncGenerator<string[]> {
  const decoder = new TextDecoder();
  let unfinished = '';
  try {
    for await (const chunk of readChunks(file)) {
      if (chunk.includes(0)) throw new OperatorError('Not UTF-8 text. Save it as UTF-8.');
      const [first = '', ...rest] = decoder.decode(chunk, { stream: true }).split(/\r\n?|\n/);
      const lines = [unfinished + first, ...rest];
      unfinished = lines.pop() ?? '';
      yield lines;
      if (unfinished.length > MOST_LINE_MEGABYTES * MEGABYTE)
        throw new OperatorError(`A line is longer than ${MOST_LINE_MEGABYTES} MB.`);
    }
  } catch (error) {
    throw error instanceof OperatorError ? new OperatorError(`${file}: ${error.message}`) : error;
  }
  yield [unfinished + decoder.decode()];
}

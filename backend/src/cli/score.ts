import { bundledIndex, bundledTable } from '@porescore/core/bundled';
import { createLabelReader, type LabelReader } from '@porescore/core/reading';
import { DISCLAIMER } from '@porescore/core/wording';
import { once } from 'node:events';
import { OperatorError } from '../platform/errors';
import type { openPhotoReader } from './photo';
import { isPhoto } from './photo-format';
import { decodeText, readInput, readLines, STANDARD_INPUT } from './score-input';
import { describeResult, forTerminal } from './score-report';

const NO_RESULT = { poreScore: null, band: null, ingredients: [], mayContain: [] };

async function print(text: string): Promise<void> {
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
}

/** A bad input is reported and the rest are still scored. Its JSON line keeps the order intact. */
function reportFailure(where: string, message: string) {
  console.error(forTerminal(`porescore: ${where}: ${message}`));
  process.exitCode = 1;
  return { ...NO_RESULT, error: message };
}

function scoreLine(reader: LabelReader, line: string, where: string) {
  let record: { id?: unknown; ingredients?: unknown } | null;
  try {
    record = JSON.parse(line);
  } catch {
    return {
      id: null,
      ...reportFailure(where, 'Not JSON. Write one {"id", "ingredients"} object a line.'),
    };
  }
  const id = record?.id ?? null;
  return typeof record?.ingredients === 'string'
    ? { id, ...reader.read(record.ingredients) }
    : {
        id,
        ...reportFailure(where, '"ingredients" must be the text of the label, as one string.'),
      };
}

async function scoreLines(reader: LabelReader, file: string): Promise<void> {
  let lineNumber = 0;
  for await (const lines of readLines(file)) {
    let output = '';
    for (const line of lines) {
      lineNumber++;
      if (line.trim() !== '')
        output += `${JSON.stringify(scoreLine(reader, line, `${file}, line ${lineNumber}`))}\n`;
    }
    await print(output);
  }
}

async function scoreFiles(reader: LabelReader, files: string[], asJson: boolean): Promise<void> {
  let photos: ReturnType<typeof openPhotoReader> | undefined;

  async function textOf(file: string): Promise<{ text: string; recognisedText?: string }> {
    const bytes = await readInput(file);
    if (!isPhoto(bytes)) return { text: decodeText(bytes) };
    const { openPhotoReader, PhotoError } = await import('./photo');
    try {
      const text = await (photos ??= openPhotoReader()).read(bytes, file);
      return { text, recognisedText: text };
    } catch (error) {
      throw error instanceof PhotoError ? new OperatorError(error.message) : error;
    }
  }

  let hasResult = false;
  try {
    for (const file of files) {
      try {
        const { text, recognisedText } = await textOf(file);
        const result = reader.read(text);
        if (asJson) await print(`${JSON.stringify({ ...result, file, recognisedText })}\n`);
        else
          await print(
            `${files.length > 1 ? `${forTerminal(file)}\n` : ''}${describeResult(result)}\n\n`,
          );
        hasResult = true;
      } catch (error) {
        if (!(error instanceof OperatorError)) throw error;
        const failure = reportFailure(file, error.message);
        if (asJson) await print(`${JSON.stringify({ ...failure, file })}\n`);
      }
    }
  } finally {
    await photos?.close();
  }
  if (hasResult && !asJson) await print(`${DISCLAIMER}\n`);
}

export async function score(
  files: string[],
  options: { json?: boolean; jsonl?: string },
): Promise<void> {
  if ((options.jsonl === undefined) === (files.length === 0)) {
    throw new OperatorError('Give either files to score (- for standard input) or --jsonl FILE.');
  }
  if (files.filter((file) => file === STANDARD_INPUT).length > 1) {
    throw new OperatorError('Standard input (-) can be read only once.');
  }
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A closed pipe means that its reader, such as `head`, has all that it wants.
    if (error.code === 'EPIPE') process.exit();
    console.error(`porescore: The results could not be written: ${error.message}`);
    process.exit(1);
  });

  const reader = createLabelReader(bundledTable, bundledIndex);
  if (options.jsonl === undefined) await scoreFiles(reader, files, options.json ?? false);
  else await scoreLines(reader, options.jsonl);
}

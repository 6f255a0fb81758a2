import { nameKey } from '@porescore/core/ingredients';
import { CsvError, parse } from 'csv-parse/sync';
import { OperatorError } from '../../../platform/errors';

const DELIMITERS = ['\t', ';', ','];
const MOST_TITLE_ROWS = 50;
const MOST_ROWS = 100_000;

/** Matched against a heading without its case, spaces and punctuation. */
const HEADINGS = {
  name: /^(inci|(inci|ingredient)?name|ingredient)$/,
  aliases: /^(alias(es)?|synonyms?)$/,
  rating: /^((comedogenic(ity)?)?rating|comedogenicity)(0(to)?5)?$/,
  evidence: /^evidence$/,
  sources: /^(source|citation)s?$/,
  note: /^notes?$/,
  functions: /^(functions?|class)$/,
};
type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Empty where the file has no such column. */
  cells: Record<Column, string>;
  /** The row runs past the last heading, so its cells may have slipped sideways. */
  overflows: boolean;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredHeadings: string[];
}

function columnOf(heading: string): Column | undefined {
  return COLUMNS.find((column) => HEADINGS[column].test(nameKey(heading)));
}

function parseRecords(file: Buffer, delimiter: string, options = {}): string[][] {
  const records = parse(file, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
  return records.map((record) => record.map((cell) => cell.replace(/\s+/g, ' ').trim()));
}

/** The header is the row with a name column and the most headings, whichever delimiter shows it. */
function findHeader(file: Buffer) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRecords(file, delimiter, { to: MOST_TITLE_ROWS, skip_records_with_error: true })
      .map((headings, index) => ({ delimiter, headings, index }))
      .filter(({ headings }) => headings.some((heading) => columnOf(heading) === 'name')),
  );
  const known = ({ headings }: { headings: string[] }) => headings.filter(columnOf).length;
  const [header] = candidates.sort(
    (a, b) => known(b) - known(a) || b.headings.length - a.headings.length,
  );
  if (!header) {
    throw new OperatorError(
      `None of the first ${MOST_TITLE_ROWS} rows has a column headed "name" or "INCI name". The file must be a CSV with headings.`,
    );
  }
  const columns = header.headings.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) {
    throw new OperatorError(`Row ${header.index + 1} has two columns for "${repeated}". Keep one.`);
  }
  return { ...header, columns };
}

function parseBody(file: Buffer, delimiter: string): string[][] {
  try {
    return parseRecords(file, delimiter);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`Row ${Number(error.records) + 1} is not valid CSV. ${error.message}`);
  }
}

export function readSheet(file: Buffer): Sheet {
  const { delimiter, headings, columns, index: headerIndex } = findHeader(file);
  const isCosIng = headings.some((heading) => nameKey(heading) === 'cosingrefno');
  const rows = parseBody(file, delimiter).flatMap((record, index): SheetRow[] => {
    if (index <= headerIndex || record.every((cell) => cell === '')) return [];
    const cells = Object.fromEntries(
      COLUMNS.map((column) => [column, record[columns.indexOf(column)] ?? '']),
    ) as SheetRow['cells'];
    const repeatsHeader = columnOf(cells.name) === 'name';
    // CosIng also lists substances that have no INCI name, and so appear on no label.
    if (repeatsHeader || (isCosIng && cells.name === '')) return [];
    const overflows = record.slice(headings.length).some((cell) => cell !== '');
    return [{ number: index + 1, cells, overflows }];
  });
  if (rows.length === 0) throw new OperatorError('The file has headings but no rows.');
  if (rows.length > MOST_ROWS) throw new OperatorError(`The file has more than ${MOST_ROWS} rows.`);
  return { rows, ignoredHeadings: headings.filter((heading) => heading && !columnOf(heading)) };
}

import { decode, type Reading } from './decoding';
import type { Engine } from './engine';
import { FINE, flatten, QUICK, type Detail } from './flattening';
import { recogniseInPieces } from './pieces';
import { isFamiliar, type Familiarity } from './spelling';
import type { Strip } from './strips';
import type { View } from './view';

const LEAST_CONFIDENCE = 0.5;
const SURE_FROM = 0.85;

/** Reads quickly, and again in finer detail if it looks like ingredients but is doubtful. */
async function readStrip(engine: Engine, view: View, strip: Strip): Promise<Reading & Familiarity> {
  const attempt = async (detail: Detail) => {
    const chances = await recogniseInPieces(engine, flatten(view, strip, detail));
    const reading = decode(chances, engine.spelling);
    return { ...reading, ...engine.spelling.familiarity(reading.text) };
  };
  const quick = await attempt(QUICK);
  if (quick.confidence >= SURE_FROM || quick.familiar <= 0.4 * quick.runs) return quick;
  const fine = await attempt(FINE);
  return fine.familiar * fine.confidence >= quick.familiar * quick.confidence ? fine : quick;
}

/** The text of one printed line, without the pieces that could not be made out. */
export async function readRow(engine: Engine, view: View, row: Strip[]): Promise<string> {
  const readings = await Promise.all(row.map((strip) => readStrip(engine, view, strip)));
  return readings
    .filter((reading) => reading.confidence >= LEAST_CONFIDENCE || isFamiliar(reading))
    .map(({ text }) => text)
    .join(' ');
}

import { decode } from './decoding';
import type { Engine } from './engine';
import { COLUMNS_PER_EDGE, flatten } from './flattening';
import { widthOf, type Strip } from './strips';
import type { View } from './view';

const LEAST_CONFIDENCE = 0.5;
/** A doubtful line of ingredients is read again, wider and cropped closer. */
const SURE_FROM = 0.9;
const SECOND_WIDTH = 1.35;
const SECOND_HEIGHT = 0.9;

async function readStrip(engine: Engine, view: View, strip: Strip) {
  const attempt = async (band: Strip, columnsPerEdge: number) =>
    decode(await engine.recognise(flatten(view, band, columnsPerEdge)), engine.spelling);
  const first = await attempt(strip, COLUMNS_PER_EDGE);
  const { familiar, runs } = engine.spelling.familiarity(first.text);
  const deservesAnother = familiar > 0.4 * runs && first.confidence < SURE_FROM;
  if (!deservesAnother || widthOf(strip) < 4 * strip.height) return first;
  const second = await attempt(
    { ...strip, height: strip.height * SECOND_HEIGHT },
    COLUMNS_PER_EDGE * SECOND_WIDTH,
  );
  const worth = ({ text, confidence }: typeof first) =>
    engine.spelling.familiarity(text).familiar * confidence;
  return worth(second) > worth(first) ? second : first;
}

/** The text of one printed line, without the pieces that could not be made out. */
export async function readRow(engine: Engine, view: View, row: Strip[]): Promise<string> {
  const readings = await Promise.all(row.map((strip) => readStrip(engine, view, strip)));
  return readings
    .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
    .map(({ text }) => text)
    .join(' ');
}

import type { Engine } from './engine';
import type { Fault } from './faults';
import { followInk } from './ink';
import { arrange } from './layout';
import { CONVINCING, findPanel } from './panel';
import type { Pixels } from './pixels';
import { diagnose } from './quality';
import { readRow } from './rows';
import { surveys, type Survey } from './survey';

export interface PhotoText {
  /** A line for each printed line. */
  text: string;
  /** False where lines away from the ingredient panel were left out. */
  isWholePack: boolean;
}

export type PhotoOutcome = PhotoText | { fault: Fault };

export interface ReadOptions {
  /** Reads every line, not only the ingredient panel. */
  wholePack?: boolean;
  /** From 0 to 1, and never going back. */
  onProgress?: (fraction: number) => void;
}

/** Far more than any panel has, and a bound on the time that a page of small print can take. */
const MOST_STRIPS = 400;
const SURVEY_SHARE = 0.3;

async function readSurvey(engine: Engine, survey: Survey, options: ReadOptions) {
  const { view } = survey;
  const strips = survey.strips.slice(0, MOST_STRIPS);
  const paragraphs = arrange(strips.map((strip) => followInk(view, strip, strips)));
  const rows = paragraphs.flat();
  const texts: Promise<string>[] = [];
  let done = 0;
  const textOf = (index: number) =>
    (texts[index] ??= readRow(engine, view, rows[index]!).finally(() =>
      options.onProgress?.(SURVEY_SHARE + ((1 - SURVEY_SHARE) * ++done) / rows.length),
    ));

  const panel = await findPanel(
    paragraphs.map(({ length }) => length),
    textOf,
    engine.spelling,
  );
  const wanted = options.wholePack ? [...rows.keys()] : panel.rows;
  const text = (await Promise.all(wanted.map(textOf))).filter(Boolean).join('\n');
  return {
    text,
    isWholePack: wanted.length === rows.length,
    evidence: panel.evidence,
    rowCount: rows.length,
  };
}

export async function readPhoto(
  engine: Engine,
  photo: Pixels,
  options: ReadOptions = {},
): Promise<PhotoOutcome> {
  let furthest = 0;
  const onProgress = (fraction: number) =>
    options.onProgress?.((furthest = Math.max(furthest, fraction)));
  onProgress(0.05);

  const attempts = [];
  for await (const survey of surveys(engine, photo)) {
    onProgress(SURVEY_SHARE);
    attempts.push(await readSurvey(engine, survey, { ...options, onProgress }));
    if (attempts.at(-1)!.evidence >= CONVINCING) break;
  }
  const { text, isWholePack, evidence, rowCount } = attempts.reduce((a, b) =>
    b.evidence > a.evidence ? b : a,
  );
  if (evidence > 0) return { text, isWholePack };

  const fault = diagnose(photo, rowCount > 2);
  const isLegible = fault !== 'dark' && fault !== 'blurred' && /[a-z]{3}/i.test(text);
  return isLegible ? { text, isWholePack } : { fault };
}

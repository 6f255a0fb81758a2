import { decode } from './decoding';
import { detectText, lineDirection, type TextMap } from './detection';
import type { Engine } from './engine';
import { flatten, QUICK } from './flattening';
import { quantile, sum, type Point } from './numbers';
import { turn, type Pixels } from './pixels';
import { toStrips, widthOf, type Strip } from './strips';
import { traceLines } from './tracing';
import { boxAround, View, type Box } from './view';

export interface Survey {
  view: View;
  strips: Strip[];
}

/** In cells. The second is for print too small to show in the first. */
const FIRST_LOOK_AREAS = [300_000, 1_500_000];
const CLOSE_LOOK_AREA = 800_000;
/** Heights of a strip, in cells: where the detector parts lines best, and where it starts to fail. */
const BEST_HEIGHT = 24;
const LEAST_HEIGHT = 19;
const MOST_HEIGHT = 38;
const MOST_CRUMBS = 0.1;
/** A longer photo than this gets fewer cells. */
const MOST_ASPECT = 5.5;
const FINEST_CELL = 1;
const QUARTER = Math.PI / 2;
const LEVEL_WITHIN = (4 * Math.PI) / 180;

const areaOf = (box: Box) => (box.right - box.left) * (box.bottom - box.top);
const stripsIn = (map: TextMap) => toStrips(traceLines(map), map.cell);

async function firstLook(engine: Engine, photo: Pixels, area: number) {
  const { width, height } = photo;
  const view = new View(photo);
  const cell = Math.max(
    Math.sqrt((width * height) / area),
    Math.max(width, height) / Math.sqrt(MOST_ASPECT * area),
    FINEST_CELL,
  );
  return { view, area, map: await detectText(engine, view, view.bounds, cell) };
}
type Look = Awaited<ReturnType<typeof firstLook>>;

/** Where the detector half fails, it leaves crumbs between the lines that it did find. */
function isRagged(strips: Strip[]): boolean {
  const usual = quantile(strips, 0.5, ({ height }) => height, widthOf);
  return strips.filter(({ height }) => height < 0.6 * usual).length > MOST_CRUMBS * strips.length;
}

function boxAroundText(map: TextMap, level: View): Box {
  const points: Point[] = [];
  map.chances.forEach((chance, index) => {
    if (chance < 0.2) return;
    const x = map.left + (index % map.width) * map.cell;
    points.push(level.fromPhoto({ x, y: map.top + Math.floor(index / map.width) * map.cell }));
  });
  if (points.length === 0) return level.bounds;
  const { left, top, right, bottom } = boxAround(points);
  const margin = 24 * map.cell;
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

/** Looks again, level and at a better scale, if the print is tilted, unclear, small or large. */
async function findStrips(engine: Engine, { view, area, map }: Look): Promise<Survey> {
  const direction = lineDirection(map);
  const tilt = direction - Math.round(direction / QUARTER) * QUARTER;
  const strips = stripsIn(map);
  const smallPrint = quantile(strips, 0.25, ({ height }) => height, widthOf);
  const isLevel = Math.abs(tilt) < LEVEL_WITHIN;
  const isClear = !isRagged(strips);
  const isLarge = smallPrint > MOST_HEIGHT * map.cell;
  const isSmall = smallPrint < LEAST_HEIGHT * map.cell;
  if (isLevel && isClear && !isSmall && !isLarge) return { view, strips };

  const level = isLevel ? view : view.tilted(tilt);
  const box = boxAroundText(map, level);
  const finest = Math.max(Math.sqrt(areaOf(box) / Math.max(CLOSE_LOOK_AREA, area)), map.cell / 3);
  const coarsest = isLarge ? Infinity : map.cell / (isClear ? 1 : 1.5);
  const cell = Math.max(finest, Math.min(smallPrint / BEST_HEIGHT, coarsest));
  return { view: level, strips: stripsIn(await detectText(engine, level, box, cell)) };
}

/** Reads the middle of the longest lines, and reads them inverted too unless they are clear. */
async function isUpsideDown(engine: Engine, { view, strips }: Survey): Promise<boolean> {
  const slenderness = (strip: Strip) => widthOf(strip) / strip.height;
  const samples = [...strips]
    .sort((a, b) => slenderness(b) - slenderness(a))
    .slice(0, 6)
    .map((strip) => {
      const trim = Math.max(0, widthOf(strip) - 4 * strip.height) / 2;
      return flatten(view, { ...strip, left: strip.left + trim, right: strip.right - trim }, QUICK);
    });
  const legibility = (lines: typeof samples) =>
    Promise.all(
      lines.map(async (line) => {
        const { text, confidence } = decode(await engine.recognise(line), engine.spelling);
        return text.length < 4 ? 0 : confidence ** 4;
      }),
    );
  const upright = await legibility(samples.slice(0, 3));
  if (upright.filter((score) => score > 0.85).length >= 2) return false;
  upright.push(...(await legibility(samples.slice(3))));
  return sum(await legibility(samples.map((line) => turn(line, 2)))) > 1.2 * sum(upright);
}

async function surveyUpright(engine: Engine, look: Look): Promise<Survey> {
  const found = await findStrips(engine, look);
  if (!(await isUpsideDown(engine, found))) return found;
  return findStrips(engine, await firstLook(engine, turn(look.view.photo, 2), look.area));
}

/**
 * The lines that run the way most of the print does, then, if asked, those that run across it, and
 * then both again from closer. The photo is turned pixel for pixel, so that it reads the same
 * whichever way up it was taken.
 */
export async function* surveys(engine: Engine, photo: Pixels): AsyncGenerator<Survey> {
  for (const area of FIRST_LOOK_AREAS) {
    const asTaken = await firstLook(engine, photo, area);
    const isSideways = Math.abs(lineDirection(asTaken.map)) > QUARTER / 2;
    if (!isSideways) yield surveyUpright(engine, asTaken);
    yield surveyUpright(engine, await firstLook(engine, turn(photo, 1), area));
    if (isSideways) yield surveyUpright(engine, asTaken);
    if (asTaken.map.cell === FINEST_CELL) return;
  }
}

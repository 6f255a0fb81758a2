import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { ICON_NAMES } from '../src/theme/iconNames';
import { palettes } from '../src/theme/palettes';

const require = createRequire(import.meta.url);
const subsetFont: (
  font: Buffer,
  text: string,
  options: { targetFormat: 'sfnt'; noHinting: boolean; keepFeatures: string[] },
) => Promise<Buffer> = require('subset-font');

const inFrontend = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const output = (name: string) => inFrontend(`generated/${name}`);

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
const LATIN = `${range(0x20, 0x7e)}${range(0xa0, 0x17f)}–—‘’“”†‡•…€™←→−≤≥αβγ`;
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

async function writeSubset(source: string, characters: string, name: string) {
  const font = await readFile(require.resolve(source));
  const subset = await subsetFont(font, characters, {
    targetFormat: 'sfnt',
    noHinting: true,
    keepFeatures: ['kern', 'tnum'],
  });
  await writeFile(output(name), subset);
}

async function writeFonts() {
  for (const weight of ['Regular', 'SemiBold', 'Bold']) {
    const source = `pretendard/dist/public/static/alternative/Pretendard-${weight}.ttf`;
    await writeSubset(source, LATIN, `text-${weight.toLowerCase()}.ttf`);
  }
  await copyFile(require.resolve('pretendard/dist/LICENSE.txt'), output('text-licence.txt'));

  const allGlyphs: Record<string, number> = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const glyphs = ICON_NAMES.map((name) => {
    const codePoint = allGlyphs[name];
    if (!codePoint) throw new Error(`Ionicons has no icon named "${name}".`);
    return [name, codePoint] as const;
  });
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  await writeSubset(`${IONICONS}/Fonts/Ionicons.ttf`, characters, 'icons.ttf');
  await writeFile(output('icons.json'), JSON.stringify(Object.fromEntries(glyphs)));
}

async function writeMark(name: string, size: number, margin = 0, ground?: string) {
  const inner = size - 2 * margin;
  const mark = await sharp(inFrontend('assets/mark.svg'), { density: 720 })
    .resize(inner, inner)
    .toBuffer();
  const canvas = ground
    ? { channels: 3 as const, background: ground }
    : { channels: 4 as const, background: 'transparent' };
  await sharp({ create: { width: size, height: size, ...canvas } })
    .composite([{ input: mark }])
    .png()
    .toFile(output(name));
}

async function buildAssets() {
  await rm(output(''), { recursive: true, force: true });
  await mkdir(output(''));
  await Promise.all([
    writeFonts(),
    writeMark('icon.png', 1024, 152, palettes.light.page),
    // Android masks all but the middle 61% of an adaptive icon.
    writeMark('adaptive-icon.png', 1024, 256),
    writeMark('splash.png', 512),
    writeMark('mark.png', 288),
    writeMark('favicon.png', 96),
  ]);
}

void buildAssets();

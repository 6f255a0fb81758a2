import { createRequire } from 'node:module';
import sharp from 'sharp';

const fontfile = createRequire(import.meta.url).resolve(
  'pretendard/dist/public/static/Pretendard-Medium.otf',
);

export const LIST_LINES = [
  'Ingredients: Aqua, Glycerin, Isopropyl',
  'Myristate, Dimethicone, Niacinamide,',
  'Laureth-7, Xanthan Gum, Tocopherol,',
  'Phenoxyethanol, Citric Acid.',
];
export const LIST_TEXT = LIST_LINES.join(' ');

/** A PNG of lines of print, in a font from the project's packages, so that it is alike everywhere. */
export async function drawLabel(lines: string[], { ink = '#222222', paper = '#f4efe6' } = {}) {
  const text = `<span foreground="${ink}">${lines.join('\n')}</span>`;
  const print = await sharp({
    text: { text, fontfile, font: 'Pretendard Medium 30', dpi: 72, spacing: 8, rgba: true },
  })
    .png()
    .toBuffer();
  return sharp(print)
    .flatten({ background: paper })
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: paper })
    .png()
    .toBuffer();
}

import { expect, test } from 'vitest';
import { fixedColors, gradients, palettes } from '@/theme/palettes';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(text: string, ground: string): number {
  const [darker, lighter] = [luminance(text), luminance(ground)].sort((a, b) => a - b);
  return (lighter! + 0.05) / (darker! + 0.05);
}

const pairs = (texts: string[], grounds: readonly string[]) =>
  texts.flatMap((text) => grounds.map((ground) => [text, ground] as const));

// Axe cannot judge text over a gradient, and sees only the states that a browser test reaches.
test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5 on its grounds',
  (_, palette) => {
    const { text, secondary, link, danger, page, card, selected, tile, tones } = palette;
    const used = [
      ...pairs([text, secondary, link, danger], [page, card, selected, ...tile]),
      ...Object.values(tones).flatMap((tone) => pairs([tone.text, text], [tone.tint, card, page])),
      ...pairs([fixedColors.onBrand], gradients.brand),
    ];
    expect(used.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  },
);

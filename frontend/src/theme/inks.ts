import { fixedColors, type Palette } from './palettes';
import { themedStyles } from './scheme';

const inksOf = ({ text, secondary, link, danger, tones }: Palette) => ({
  text: { color: text },
  secondary: { color: secondary },
  link: { color: link },
  danger: { color: danger },
  onBrand: { color: fixedColors.onBrand },
  onPhoto: { color: fixedColors.onPhoto },
  neutral: { color: tones.neutral.text },
  brand: { color: tones.brand.text },
  clear: { color: tones.clear.text },
  caution: { color: tones.caution.text },
  high: { color: tones.high.text },
});

export type Ink = keyof ReturnType<typeof inksOf>;

/** The colours that text and icons can take, as styles. */
export const useInks = themedStyles(inksOf);

/** The backgrounds that go with each tone's ink. */
export const useTints = themedStyles(({ tones }) => ({
  neutral: { backgroundColor: tones.neutral.tint },
  brand: { backgroundColor: tones.brand.tint },
  clear: { backgroundColor: tones.clear.tint },
  caution: { backgroundColor: tones.caution.tint },
  high: { backgroundColor: tones.high.tint },
}));

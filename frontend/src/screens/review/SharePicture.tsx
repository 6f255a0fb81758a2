import type { Score } from '@porescore/core/contract/labels';
import type { ProductSummary } from '@porescore/core/contract/products';
import { BAND_NAMES, countOf, DISCLAIMER, NOT_ENOUGH_DATA } from '@porescore/core/wording';
import type { Ref } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect, Text } from 'react-native-svg';
import { productTitle } from '@/lib/appearance';
import { wrapText } from '@/lib/wrapText';
import { fonts, radii, usePalette } from '@/theme';

const WIDTH = 350;
const HEIGHT = 168;
const MARGIN = 18;
const RADIUS = 38;
const CENTRE = { x: MARGIN + RADIUS, y: MARGIN + RADIUS };
const WORDS_LEFT = CENTRE.x + RADIUS + 16;

type Shared = { product: Pick<ProductSummary, 'name' | 'brand'>; score: Score };

function verdictOf({ band, flagCount }: Score): string {
  const flags = flagCount > 0 ? countOf(flagCount, 'flag') : 'no flags';
  return `${band ? BAND_NAMES[band] : NOT_ENOUGH_DATA}, ${flags}`;
}

/** The picture's content in words. */
export function shareText({ product, score }: Shared): string {
  const title = [product.brand, productTitle(product)].filter(Boolean).join(' ');
  const figure = score.poreScore === null ? '' : `Pore Score ${score.poreScore} of 100. `;
  return `${title}: ${figure}${verdictOf(score)}.\n\n${DISCLAIMER}`;
}

/** What leaves the app. The disclaimer is part of the picture, so that it travels with the score. */
export function SharePicture({ product, score, ref }: Shared & { ref: Ref<Svg> }) {
  const palette = usePalette();
  const tone = palette.tones[score.band ?? 'neutral'];
  const nameLines = wrapText(productTitle(product), 22, 2);
  const top = CENTRE.y - 4 - nameLines.length * 10;
  const small = { fontFamily: fonts.regular, fontSize: 11, fill: palette.secondary };
  const figure = { x: CENTRE.x, textAnchor: 'middle', fill: tone.text } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={shareText({ product, score })}
      style={{ aspectRatio: WIDTH / HEIGHT, borderRadius: radii.row, overflow: 'hidden' }}
    >
      <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={palette.page} />
        <Circle
          cx={CENTRE.x}
          cy={CENTRE.y}
          r={RADIUS}
          fill={tone.tint}
          stroke={tone.fill}
          strokeWidth={3}
        />
        <Text {...figure} y={CENTRE.y + 4} fontFamily={fonts.bold} fontSize={28}>
          {score.poreScore ?? '–'}
        </Text>
        <Text {...figure} y={CENTRE.y + 19} fontFamily={fonts.semibold} fontSize={10}>
          Pore Score
        </Text>
        <Text {...small} x={WORDS_LEFT} y={top}>
          {wrapText(product.brand ?? '', 30, 1)}
        </Text>
        {nameLines.map((line, index) => (
          <Text
            key={index}
            x={WORDS_LEFT}
            y={top + 20 * (index + 1)}
            fontFamily={fonts.bold}
            fontSize={16}
            fill={palette.text}
          >
            {line}
          </Text>
        ))}
        <Text
          x={WORDS_LEFT}
          y={top + 20 * (nameLines.length + 1)}
          fontFamily={fonts.semibold}
          fontSize={13}
          fill={tone.text}
        >
          {verdictOf(score)}
        </Text>
        {wrapText(DISCLAIMER, 60).map((line, index) => (
          <Text key={index} {...small} x={MARGIN} y={119 + 15 * index}>
            {line}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

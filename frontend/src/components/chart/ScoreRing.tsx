import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Band } from '@porescore/core/score';
import { Text } from '@/components/base';
import { usePalette } from '@/theme';

const SIZE = 144;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

export function ScoreRing({ poreScore, band }: { poreScore: number; band: Band }) {
  const tone = usePalette().tones[band];
  return (
    <View
      accessible
      role="img"
      aria-label={`Pore Score ${poreScore} out of 100`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE} stroke={tone.tint} />
        <Circle
          {...CIRCLE}
          stroke={tone.fill}
          strokeLinecap="round"
          strokeDasharray={[(LENGTH * poreScore) / 100, LENGTH]}
        />
      </Svg>
      <Text variant="score" color={band} maxFontSizeMultiplier={1.2}>
        {poreScore}
      </Text>
      <Text variant="badge" color="secondary" maxFontSizeMultiplier={1.2}>
        out of 100
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

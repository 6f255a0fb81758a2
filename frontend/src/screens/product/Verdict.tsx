import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { LabelResult } from '@porescore/core/reading';
import { countFlags } from '@porescore/core/score';
import { BAND_NAMES, countOf, NO_SCORE_MESSAGES, NOT_ENOUGH_DATA } from '@porescore/core/wording';
import { Panel, Column, IconTile, Pill, Row, Text } from '@/components/base';
import { ScoreRing } from '@/components/chart/ScoreRing';
import { FlagPill } from '@/components/domain/ScorePill';
import { BAND_ICONS } from '@/lib/appearance';
import { describeRecognition } from '@/lib/labels';
import { spacing } from '@/theme';

function summarise({ noScoreReason }: LabelResult, flagCount: number): string {
  if (noScoreReason) return NO_SCORE_MESSAGES[noScoreReason];
  if (flagCount === 0) return 'No recognised ingredient is flagged.';
  return `${countOf(flagCount, 'ingredient')} on this list may clog pores.`;
}

export const Verdict = memo(function Verdict({ reading }: { reading: LabelResult }) {
  const { poreScore, band } = reading;
  const flagCount = countFlags(reading.ingredients);
  return (
    <Panel role="region" aria-label="Verdict" style={styles.card}>
      {poreScore !== null && band ? (
        <ScoreRing poreScore={poreScore} band={band} />
      ) : (
        <>
          <IconTile icon="help-circle-outline" size={72} />
          <Text variant="title" centered>
            {NOT_ENOUGH_DATA}
          </Text>
        </>
      )}
      {(band || flagCount > 0) && (
        <Row wrap gap="sm" style={styles.pills}>
          {band && <Pill large tone={band} icon={BAND_ICONS[band]} label={BAND_NAMES[band]} />}
          <FlagPill large count={flagCount} />
        </Row>
      )}
      <Column gap="none">
        <Text variant={band ? 'strong' : 'body'} centered>
          {summarise(reading, flagCount)}
        </Text>
        <Text variant="caption" color="secondary" centered>
          {describeRecognition(reading)}
        </Text>
      </Column>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  pills: { justifyContent: 'center' },
});

import type { Score } from '@porescore/core/contract/labels';
import { BAND_NAMES, countOf, NOT_ENOUGH_DATA } from '@porescore/core/wording';
import { Pill, Row } from '@/components/base';
import { BAND_ICONS } from '@/lib/appearance';

export function FlagPill({ count, large }: { count: number; large?: boolean }) {
  return (
    <Pill
      large={large}
      icon={count > 0 ? 'flag' : 'flag-outline'}
      tone={count > 0 ? 'brand' : 'neutral'}
      label={count > 0 ? countOf(count, 'flag') : 'No flags'}
    />
  );
}

/** The score, its band and the number of flags. The screen also needs a Disclaimer. */
export function ScorePill({ score: { poreScore, band, flagCount } }: { score: Score }) {
  return (
    <Row wrap gap="xs">
      {band ? (
        <Pill tone={band} icon={BAND_ICONS[band]} label={`${poreScore} ${BAND_NAMES[band]}`} />
      ) : (
        <Pill label={NOT_ENOUGH_DATA} />
      )}
      {(band || flagCount > 0) && <FlagPill count={flagCount} />}
    </Row>
  );
}

import { BANDS, SCORE_RULES, type Band } from '@porescore/core/score';
import { BAND_NAMES, RATINGS_CAVEAT } from '@porescore/core/wording';
import { useIngredientTable } from '@/api/ingredients';
import { Panel, Column, Notice, Pill, Row, Screen, Text } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { BAND_ICONS } from '@/lib/appearance';
import { EVIDENCE_MEANINGS } from './evidence';
import { SourceList } from './SourceList';

const { lowestFlaggedRating, leadingPositions, leadingWeight, trailingWeight } = SCORE_RULES;
const { clearFrom, cautionFrom, fewestMatches, mostUnmatchedPercent } = SCORE_RULES;

const RANGES: Record<Band, string> = {
  clear: `${clearFrom} to 100`,
  caution: `${cautionFrom} to ${clearFrom - 1}`,
  high: `0 to ${cautionFrom - 1}`,
};

export function MethodScreen() {
  const sources = useIngredientTable()?.sources ?? [];
  return (
    <Screen title="How the score works">
      <Panel title="The sum">
        <Text>
          Every list starts at 100. Published tests and lists rate ingredients from 0 to 5 for how
          readily they may clog pores. One rated {lowestFlaggedRating} or more is flagged.
        </Text>
        <Text>
          Labels put the largest amounts first. So a flag costs its rating × {leadingWeight} in the
          first {leadingPositions} places, and its rating × {trailingWeight} after that.
        </Text>
        <Notice
          icon="calculator-outline"
          title="Water, Isopropyl Myristate, Glycerin"
          message={`Isopropyl Myristate is rated 5 and comes 2nd: 100 − 5 × ${leadingWeight} = ${100 - 5 * leadingWeight}.`}
        />
      </Panel>
      <Panel title="The bands">
        {BANDS.map((band) => (
          <Row key={band} wrap style={{ justifyContent: 'space-between' }}>
            <Pill large tone={band} icon={BAND_ICONS[band]} label={BAND_NAMES[band]} />
            <Text>{RANGES[band]}</Text>
          </Row>
        ))}
        <Text color="secondary">
          A clear score can still hold a highly rated ingredient far down the list, so look at the
          flags too.
        </Text>
      </Panel>
      <Panel title="When there is no score">
        <Text>
          A score needs at least {fewestMatches} recognised ingredients, with no more than{' '}
          {mostUnmatchedPercent}% of the list unread. Flags show either way. Items under “may
          contain” never count, and a repeat counts once.
        </Text>
      </Panel>
      <Panel title="The evidence">
        {Object.values(EVIDENCE_MEANINGS).map(({ name, meaning }) => (
          <Column key={name} gap="none">
            <Text variant="strong">{name}</Text>
            <Text color="secondary">{meaning}</Text>
          </Column>
        ))}
      </Panel>
      <Panel title="What a rating cannot tell you" gap="lg">
        <Text variant="strong">{RATINGS_CAVEAT}</Text>
        <SourceList sources={sources.filter(({ finding }) => finding)} />
      </Panel>
      <Panel title="Sources of the ratings">
        <SourceList sources={sources.filter(({ finding }) => !finding)} />
      </Panel>
      <Disclaimer />
    </Screen>
  );
}

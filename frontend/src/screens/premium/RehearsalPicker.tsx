import { Panel, ChoiceChip, Row, Text } from '@/components/base';
import { REHEARSALS, type Rehearsal } from '@/device/billing';

const LABELS: Record<Rehearsal, string> = {
  success: 'Success',
  cancelled: 'Cancellation',
  pending: 'Approval needed',
  failed: 'Failure',
  owned: 'Already owned',
  lapsed: 'Old receipt',
  unreachable: 'No server',
};

interface RehearsalPickerProps {
  chosen: Rehearsal;
  onChoose: (rehearsal: Rehearsal) => void;
}

export function RehearsalPicker({ chosen, onChoose }: RehearsalPickerProps) {
  return (
    <Panel title="Test store">
      <Text variant="caption" color="secondary">
        This server accepts test purchases. Choose how the next one turns out.
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label="Outcome to act out">
        {REHEARSALS.map((rehearsal) => (
          <ChoiceChip
            key={rehearsal}
            label={LABELS[rehearsal]}
            selected={rehearsal === chosen}
            onPress={() => onChoose(rehearsal)}
          />
        ))}
      </Row>
    </Panel>
  );
}

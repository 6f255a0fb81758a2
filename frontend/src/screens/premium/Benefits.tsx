import { Panel, Column, IconTile, Row, Text } from '@/components/base';
import { SchemeContext } from '@/theme';

const BENEFITS = [
  {
    icon: 'infinite-outline',
    title: 'Unlimited scans',
    detail: 'Check every label in the aisle.',
  },
  {
    icon: 'book-outline',
    title: 'Ingredient notes',
    detail: 'Tap an ingredient to learn what it is and what it does. Offline too.',
  },
] as const;

export function Benefits() {
  return (
    <SchemeContext value="light">
      <Panel gap="lg">
        {BENEFITS.map(({ icon, title, detail }) => (
          <Row key={title}>
            <IconTile icon={icon} />
            <Column gap="none" grow>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </Panel>
    </SchemeContext>
  );
}

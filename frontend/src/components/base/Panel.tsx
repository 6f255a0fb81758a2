import type { ComponentProps, ReactNode } from 'react';
import { radii, spacing, themedStyles } from '@/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface PanelProps extends ComponentProps<typeof Column> {
  title?: string;
  /** Sits at the end of the title's line. */
  accessory?: ReactNode;
}

export function Panel({ title, accessory, children, style, ...rest }: PanelProps) {
  const styles = useStyles();
  return (
    <Column style={[styles.card, style]} {...rest}>
      {title && (
        <Row wrap gap="sm" style={styles.head}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  head: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
}));

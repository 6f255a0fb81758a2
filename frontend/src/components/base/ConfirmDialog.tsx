import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { ActionButton } from './ActionButton';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible = true, title, cancelLabel = 'Cancel', onCancel } = props;
  if (!visible) return null;
  return (
    <Overlay title={title} onClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
        <Panel gap="lg" style={styles.dialog}>
          <Column gap="sm">
            <Text variant="heading" level={1}>
              {title}
            </Text>
            <Text color="secondary">{props.message}</Text>
          </Column>
          {props.children}
          <Column gap="xs">
            <ActionButton
              label={props.confirmLabel}
              variant={props.destructive ? 'danger' : 'primary'}
              busy={props.busy}
              onPress={props.onConfirm}
            />
            <ActionButton label={cancelLabel} variant="plain" onPress={onCancel} />
          </Column>
        </Panel>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 360 },
});

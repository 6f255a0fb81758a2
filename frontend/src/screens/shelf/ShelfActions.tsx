import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShelf } from '@/api/shelf';
import { ActionButton, Icon, Row, Text } from '@/components/base';
import type { ProductActionProps } from '@/components/domain/productActions';
import { WAITING } from '@/lib/appearance';
import { spacing } from '@/theme';
import { AddToSheet } from './AddToSheet';
import { ShelfItemSheet } from './ShelfItemSheet';
import { changeShelf } from './useShelfChange';

export function ShelfActions({ product, score, ensureNamed }: ProductActionProps) {
  const entry = useShelf().find(product.id);
  const [sheet, setSheet] = useState<'routine' | 'item' | null>(null);
  const close = () => setSheet(null);

  async function save() {
    close();
    const named = await ensureNamed();
    if (named) await changeShelf((shelf) => shelf.shelve(named));
  }

  async function chooseRoutine() {
    if (await ensureNamed()) setSheet('routine');
  }

  return (
    <>
      {entry?.waiting && (
        <Row gap="xs" role="status" style={styles.status}>
          <Icon name="cloud-upload-outline" size={15} color="secondary" />
          <Text variant="caption" color="secondary">
            Saved on this phone · {WAITING}
          </Text>
        </Row>
      )}
      <Row gap="sm">
        <ActionButton
          label="Add to routine"
          variant="outline"
          style={styles.button}
          onPress={chooseRoutine}
        />
        {entry ? (
          <ActionButton
            label="On your shelf"
            variant="soft"
            style={styles.button}
            onPress={() => setSheet('item')}
          />
        ) : (
          <ActionButton label="Save to shelf" style={styles.button} onPress={save} />
        )}
      </Row>
      {sheet === 'routine' && <AddToSheet product={product} score={score} onClose={close} />}
      {sheet === 'item' && entry && <ShelfItemSheet entry={entry} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});

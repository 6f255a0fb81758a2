import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import type { Product } from '@porescore/core/contract/products';
import type { LabelReader, LabelResult } from '@porescore/core/reading';
import { Panel, MenuRow, Screen } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { ListChooser } from '@/components/domain/ListChooser';
import { useProductNaming } from '@/components/domain/useProductNaming';
import { scoreOf } from '@/lib/labels';
import { CommunityActions } from '@/screens/review/CommunityActions';
import { ShelfActions } from '@/screens/shelf/ShelfActions';
import { spacing } from '@/theme';
import { Deductions } from './Deductions';
import { IngredientLists, type Place } from './IngredientLists';
import { IngredientSheet } from './IngredientSheet';
import { LookalikeNotices } from './LookalikeNotices';
import { ProductHeading } from './ProductHeading';
import { useCorrections, type ChoiceSaver, type StoredLabel } from './useCorrections';
import { Verdict } from './Verdict';

interface LabelReportProps {
  title: string;
  product: Product;
  /** A scan's label, or the product's own. */
  label: StoredLabel;
  reader: LabelReader;
  scanId?: string;
  waiting?: boolean;
  /** How much of a list shows before “Show more”. */
  firstRows?: number;
  /** Absent where the member may not correct this label. */
  saver?: ChoiceSaver;
  actions?: ReactNode;
  notices?: (reading: LabelResult) => ReactNode;
  /** Follows the ingredients. */
  children?: ReactNode;
}

/** A label's score and how it was reached: the body of Scan result and of Product detail. */
export function LabelReport(props: LabelReportProps) {
  const { product, label, reader, scanId } = props;
  const navigation = useNavigation();
  const { ingredientsRaw, choices } = label;
  const reading = useMemo(
    () => reader.read(ingredientsRaw, choices),
    [reader, ingredientsRaw, choices],
  );
  const { corrections, costDialog } = useCorrections(label, reader, props.saver);
  const { ensureNamed, namingSheet } = useProductNaming(product);
  const [opened, setOpened] = useState<Place>();
  // The score is drawn first and the rest straight after, since a long list takes a while.
  const showsDetails = useDeferredValue(true, false);

  const actionProps = { product, score: scoreOf(reading), scanId, ensureNamed };
  return (
    <Screen
      title={props.title}
      actions={props.actions}
      footer={showsDetails && <ShelfActions {...actionProps} />}
    >
      <ProductHeading product={product} waiting={props.waiting} onName={ensureNamed} />
      <Verdict reading={reading} />
      {showsDetails && (
        <>
          <LookalikeNotices reading={reading} onOpen={setOpened} />
          {props.notices?.(reading)}
          {corrections && <ListChooser reading={reading} onChoose={corrections.chooseList} />}
          <Deductions reading={reading} onOpen={setOpened} />
          <CommunityActions {...actionProps} />
          <IngredientLists
            reading={reading}
            firstRows={props.firstRows}
            canFix={!!corrections}
            onOpen={setOpened}
          />
          {props.children}
          <Panel style={{ paddingVertical: spacing.xs }}>
            <MenuRow
              icon="calculator-outline"
              label="How the score works"
              onPress={() => navigation.navigate('Method')}
            />
          </Panel>
        </>
      )}
      <Disclaimer />
      {opened && (
        <IngredientSheet
          place={opened}
          reading={reading}
          reader={reader}
          corrections={corrections}
          onClose={() => setOpened(undefined)}
        />
      )}
      {namingSheet}
      {costDialog}
    </Screen>
  );
}

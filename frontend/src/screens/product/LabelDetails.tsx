import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { LabelReader, LabelResult } from '@porescore/core/reading';
import { MenuCard, MenuRow } from '@/components/base';
import { ListChooser } from '@/components/domain/ListChooser';
import type { ProductActionProps } from '@/components/domain/productActions';
import { CommunityActions } from '@/screens/review/CommunityActions';
import { Deductions } from './Deductions';
import { IngredientLists, type Place } from './IngredientLists';
import { IngredientSheet } from './IngredientSheet';
import { LookalikeNotices } from './LookalikeNotices';
import { useCorrections, type ChoiceSaver, type StoredLabel } from './useCorrections';

export interface LabelDetailsProps {
  /** A scan's label, or the product's own. */
  label: StoredLabel;
  reader: LabelReader;
  /** How much of a list shows before “Show more”. */
  firstRows?: number;
  /** Absent where the member may not correct this label. */
  saver?: ChoiceSaver;
  /** Follows the score. */
  leading?: (reading: LabelResult) => ReactNode;
  /** Follows the ingredients. */
  children?: ReactNode;
}

/** How a score was reached, ingredient by ingredient. */
export function LabelDetails(
  props: LabelDetailsProps & { reading: LabelResult; actionProps: ProductActionProps },
) {
  const { label, reader, reading } = props;
  const navigation = useNavigation();
  const { corrections, costDialog } = useCorrections(label, reader, props.saver);
  const [opened, setOpened] = useState<Place>();
  return (
    <>
      {props.leading?.(reading)}
      <LookalikeNotices reading={reading} onOpen={setOpened} />
      {corrections && <ListChooser reading={reading} onChoose={corrections.chooseList} />}
      <Deductions reading={reading} onOpen={setOpened} />
      <CommunityActions {...props.actionProps} />
      <IngredientLists
        reading={reading}
        firstRows={props.firstRows}
        canFix={!!corrections}
        onOpen={setOpened}
      />
      {props.children}
      <MenuCard>
        <MenuRow
          icon="calculator-outline"
          label="How the score works"
          onPress={() => navigation.navigate('Method')}
        />
      </MenuCard>
      {opened && (
        <IngredientSheet
          place={opened}
          reading={reading}
          reader={reader}
          corrections={corrections}
          onClose={() => setOpened(undefined)}
        />
      )}
      {costDialog}
    </>
  );
}

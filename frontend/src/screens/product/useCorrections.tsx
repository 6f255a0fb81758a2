import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { costsScan } from '@porescore/core/allowance';
import type { Product } from '@porescore/core/contract/products';
import type { Choices, LabelReader } from '@porescore/core/reading';
import { countOf } from '@porescore/core/wording';
import { messageOf } from '@/api/errors';
import { useScanAllowance } from '@/api/allowance';
import { ConfirmDialog, toast } from '@/components/base';
import { describeScoreChange, withWord } from '@/lib/labels';

export type StoredLabel = Pick<Product, 'ingredientsRaw' | 'choices' | 'paidList'>;

export interface ChoiceSaver {
  /** Gives false where the scan limit stopped it. */
  save: (choices: Choices) => Promise<boolean>;
  /** A moderator fixing a record uses no scans. */
  isFree?: boolean;
}

export interface Corrections {
  /** Null leaves the word not assessed; undefined hands it back to the reader. */
  chooseWord: (text: string, ingredientId: string | null | undefined) => void;
  chooseList: (list: number) => void;
}

/** Saves a member's corrections, asking first where one would use a scan. Render `costDialog` once. */
export function useCorrections(label: StoredLabel, reader: LabelReader, saver?: ChoiceSaver) {
  const navigation = useNavigation();
  const { remaining } = useScanAllowance();
  const [costly, setCostly] = useState<Choices>();
  const read = (choices: Choices) => reader.read(label.ingredientsRaw, choices);

  async function save(choices: Choices) {
    setCostly(undefined);
    const change = describeScoreChange(read(label.choices).poreScore, read(choices).poreScore);
    try {
      if (await saver?.save(choices)) toast.success(change);
      else navigation.navigate('Paywall', { reason: 'limit' });
    } catch (error) {
      toast.error(messageOf(error));
    }
  }

  function choose(choices: Choices) {
    if (remaining && !saver?.isFree && costsScan(label.paidList, read(choices))) setCostly(choices);
    else void save(choices);
  }

  const corrections: Corrections | undefined = saver && {
    chooseWord: (text, ingredientId) => choose(withWord(label.choices, text, ingredientId)),
    chooseList: (list) => choose({ ...label.choices, list }),
  };

  const reason = label.paidList
    ? 'This replaces most of the list'
    : 'This gives the label its first score';
  const costDialog = costly && (
    <ConfirmDialog
      title="Use one scan?"
      message={`${reason}, so it counts as a scan. You have ${countOf(remaining ?? 0, 'scan')} left.`}
      confirmLabel="Use a scan"
      onConfirm={() => save(costly)}
      onCancel={() => setCostly(undefined)}
    />
  );

  return { corrections, costDialog };
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Choices, LabelReader } from '@porescore/core/reading';
import { useLabelReader } from '@/api/ingredients';
import { correctScan, useMissingScan, useScan, type ScanView } from '@/api/scans';
import { ActionButton } from '@/components/base';
import { CutOffNotice } from '@/components/domain/CutOffNotice';
import type { ScreenProps } from '@/navigation/types';
import { LabelReport } from '@/screens/product/LabelReport';
import { PendingLabel } from '@/screens/product/PendingLabel';
import { useScanDraft } from '@/store/scanDraft';
import { LabelDifference } from './LabelDifference';

const TITLE = 'Scan result';

function EditTextButton({ scan }: { scan: ScanView }) {
  const navigation = useNavigation();
  const { ingredientsRaw: text, product } = scan;
  const draftText = useScanDraft((draft) => draft.text);
  if (draftText && draftText !== text) return null;

  const edit = () => {
    useScanDraft.setState({
      text,
      list: scan.choices.list ?? 0,
      name: product.name ?? '',
      brand: product.brand ?? '',
      category: product.category,
    });
    navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
  };
  return <ActionButton variant="soft" icon="create-outline" label="Edit the text" onPress={edit} />;
}

interface ResultProps {
  scan: ScanView;
  reader: LabelReader;
  isPhotoCutOff: boolean;
}

/** An unread first name also looks like a lost start, too often to repeat that warning here. */
function PartialListNotice({ scan: { ingredientsRaw }, reader, isPhotoCutOff }: ResultProps) {
  const { atEnd } = useMemo(() => reader.outline(ingredientsRaw).cutOff, [reader, ingredientsRaw]);
  if (isPhotoCutOff) return <CutOffNotice />;
  return atEnd && <CutOffNotice at="end" />;
}

function Result(props: ResultProps) {
  const { scan, reader } = props;
  const navigation = useNavigation();
  const { id, product } = scan;
  const save = async (choices: Choices) => (await correctScan(id, choices)).outcome !== 'limit';
  return (
    <LabelReport
      title={TITLE}
      product={product}
      label={scan}
      scanId={id}
      waiting={scan.waiting}
      reader={reader}
      saver={{ save }}
      actions={
        product.name !== null && (
          <ActionButton
            compact
            variant="plain"
            label="Reviews"
            onPress={() =>
              navigation.navigate('Product', { productId: product.id, first: 'reviews' })
            }
          />
        )
      }
      leading={(reading) => (
        <>
          {reading.band ? <PartialListNotice {...props} /> : <EditTextButton scan={scan} />}
          {product.name !== null && !scan.waiting && (
            <LabelDifference scanId={id} product={product} reader={reader} reading={reading} />
          )}
        </>
      )}
    />
  );
}

function PendingResult({ scanId }: { scanId: string }) {
  return <PendingLabel title={TITLE} query={useMissingScan(scanId)} />;
}

export function ScanResultScreen({ route }: ScreenProps<'ScanResult'>) {
  const { scanId, photo } = route.params;
  const scan = useScan(scanId);
  const reader = useLabelReader();
  if (!scan) return <PendingResult scanId={scanId} />;
  if (!reader) return <PendingLabel title={TITLE} />;
  return <Result scan={scan} reader={reader} isPhotoCutOff={photo === 'cut-off'} />;
}

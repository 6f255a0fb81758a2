import { useMemo, useState } from 'react';
import type { Product } from '@porescore/core/contract/products';
import type { LabelReader, LabelResult } from '@porescore/core/reading';
import { messageOf } from '@/api/errors';
import { useEditProduct } from '@/api/products';
import { ActionButton, Notice, toast } from '@/components/base';
import { describeDifference } from '@/lib/labelDifference';
import { ReportSheet } from '@/screens/moderation/ReportSheet';

interface LabelDifferenceProps {
  scanId: string;
  product: Product;
  reader: LabelReader;
  reading: LabelResult;
}

/** Shows nothing unless the scanned label and the product's shared record read differently. */
export function LabelDifference({ scanId, product, reader, reading }: LabelDifferenceProps) {
  const { ingredientsRaw, choices } = product;
  const difference = useMemo(
    () => describeDifference(reader.read(ingredientsRaw, choices), reading),
    [reader, ingredientsRaw, choices, reading],
  );
  const edit = useEditProduct();
  const [isReporting, setIsReporting] = useState(false);
  if (!difference) return null;

  const update = () =>
    edit.mutateAsync({ id: product.id, fromScanId: scanId }).then(
      () => toast.success('The record now has your label'),
      (error) => toast.error(messageOf(error)),
    );

  return (
    <Notice title="The shared record has another list" message={difference}>
      {product.canEdit ? (
        <ActionButton
          compact
          variant="outline"
          icon="refresh"
          label="Update the record"
          busy={edit.isPending}
          onPress={update}
        />
      ) : (
        <ActionButton
          compact
          variant="outline"
          icon="flag-outline"
          label="Report the record"
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <ReportSheet
          targetType="product"
          targetId={product.id}
          initialReason={difference.replace('Your label', 'My label')}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Notice>
  );
}

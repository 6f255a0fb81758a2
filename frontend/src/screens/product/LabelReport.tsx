import { useDeferredValue, useMemo, type ReactNode } from 'react';
import type { Product } from '@porescore/core/contract/products';
import { Screen } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { useProductNaming } from '@/components/domain/useProductNaming';
import { scoreOf } from '@/lib/labels';
import { ShelfActions } from '@/screens/shelf/ShelfActions';
import { LabelDetails, type LabelDetailsProps } from './LabelDetails';
import { ProductHeading } from './ProductHeading';
import { Verdict } from './Verdict';

interface LabelReportProps extends LabelDetailsProps {
  title: string;
  product: Product;
  scanId?: string;
  waiting?: boolean;
  actions?: ReactNode;
}

/** The body of Scan result and of Product detail. */
export function LabelReport(props: LabelReportProps) {
  const { title, product, scanId, waiting, actions, ...details } = props;
  const { reader, label } = details;
  const reading = useMemo(() => reader.read(label.ingredientsRaw, label.choices), [reader, label]);
  const { ensureNamed, namingSheet } = useProductNaming(product);
  // The score is drawn first and the rest straight after, since a long list takes a while.
  const showsDetails = useDeferredValue(true, false);

  const actionProps = { product, score: scoreOf(reading), scanId, ensureNamed };
  return (
    <Screen
      title={title}
      actions={showsDetails && actions}
      footer={showsDetails && <ShelfActions {...actionProps} />}
    >
      <ProductHeading
        product={product}
        waiting={waiting}
        onName={showsDetails ? ensureNamed : undefined}
      />
      <Verdict reading={reading} />
      {showsDetails && <LabelDetails {...details} reading={reading} actionProps={actionProps} />}
      <Disclaimer />
      {namingSheet}
    </Screen>
  );
}

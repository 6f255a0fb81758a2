import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { useMyScans, type ScanView } from '@/api/scans';
import { ActionButton, Panel } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { ProductRow } from '@/components/domain/ProductRow';
import { WAITING } from '@/lib/appearance';
import { formatDate } from '@/lib/dates';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

const ScanList = memo(function ScanList({ scans }: { scans: ScanView[] }) {
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (scans.length === 0) return null;
  return (
    <>
      <Panel title="Recent scans" gap="lg">
        {scans.slice(0, shown).map((scan) => (
          <ProductRow
            key={scan.id}
            product={scan.product}
            score={scan}
            detail={scan.waiting ? WAITING : formatDate(scan.createdAt)}
            onPress={() => navigation.navigate('ScanResult', { scanId: scan.id })}
          />
        ))}
        {scans.length > shown && (
          <ActionButton
            compact
            variant="soft"
            label="Show more"
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Panel>
      <Disclaimer />
    </>
  );
});

export function RecentScans() {
  // Deferred, so that adding a row here never holds up the result that is opening.
  return <ScanList scans={useDeferredValue(useMyScans())} />;
}

import { useState } from 'react';
import { useIsOnline } from '@/api/online';
import { IconButton } from '@/components/base';
import { spacing } from '@/theme';
import { ReportSheet, type ReportTarget } from './ReportSheet';
import { TARGET_NAMES } from './wording';

/** Sits at the end of a card's first row. */
export function ReportButton(target: ReportTarget) {
  const isOnline = useIsOnline();
  // A list may hand this card another post while the sheet is open.
  const [reported, setReported] = useState<ReportTarget>();
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Report ${TARGET_NAMES[target.targetType]}`}
        color="secondary"
        disabled={!isOnline}
        style={{ marginRight: -spacing.md }}
        onPress={() => setReported(target)}
      />
      {reported && <ReportSheet {...reported} onClose={() => setReported(undefined)} />}
    </>
  );
}

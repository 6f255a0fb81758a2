import { zodResolver } from '@hookform/resolvers/zod';
import { newReportSchema, type NewReport } from '@porescore/core/contract/moderation';
import { useForm } from 'react-hook-form';
import { useSendReport } from '@/api/community/reports';
import { useIsOnline } from '@/api/online';
import { ActionButton, FormField, toast } from '@/components/base';
import { DraftSheet } from '@/components/state/DraftSheet';
import { SendNotice } from '@/components/state/SendNotice';
import { showFailure } from '@/lib/formErrors';
import { TARGET_NAMES } from './wording';

export type ReportTarget = Omit<NewReport, 'reason'>;

interface ReportSheetProps extends ReportTarget {
  initialReason?: string;
  onClose: () => void;
}

const resolver = zodResolver(newReportSchema.pick({ reason: true }));

export function ReportSheet({ initialReason = '', onClose, ...target }: ReportSheetProps) {
  const form = useForm({ resolver, defaultValues: { reason: initialReason } });
  const report = useSendReport();
  const isOnline = useIsOnline();

  const submit = form.handleSubmit(({ reason }) =>
    report.mutate(
      { ...target, reason },
      {
        onSuccess() {
          toast.success('Report sent to the moderators');
          onClose();
        },
        onError: (error) => showFailure(form, error),
      },
    ),
  );

  return (
    <DraftSheet
      title={`Report this ${TARGET_NAMES[target.targetType]}`}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label="Send report"
          busy={report.isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <FormField
        multiline
        control={form.control}
        name="reason"
        label="What is wrong?"
        hint="Only moderators read this, and they are not told who sent it."
      />
      <SendNotice
        control={form.control}
        onRetry={submit}
        offlineMessage="Reporting needs a connection."
      />
    </DraftSheet>
  );
}

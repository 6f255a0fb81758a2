import type { Report } from '@porescore/core/contract/moderation';
import { useMe } from '@/api/account';
import { useOpenReports } from '@/api/community/reports';
import { Screen } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { EmptyView, OfflineBanner } from '@/components/state';
import { PagedList } from '@/components/state/PagedList';
import { RefreshButton } from '@/components/state/RefreshButton';
import { ReportCard } from './ReportCard';

const TITLE = 'Moderator queue';

// The key keeps a recycled card from carrying one report's decision over to the next.
const renderReport = ({ item }: { item: Report }) => <ReportCard key={item.id} report={item} />;

export function ModeratorQueueScreen() {
  if (useMe().role === 'moderator') return <Queue />;
  return (
    <Screen title={TITLE}>
      <EmptyView icon="lock-closed-outline" title="This is for moderators only" />
    </Screen>
  );
}

function Queue() {
  const reports = useOpenReports();
  return (
    <Screen
      title={TITLE}
      scroll={false}
      actions={<RefreshButton busy={reports.isFetching} onPress={reports.refresh} />}
    >
      <PagedList
        pages={reports}
        renderItem={renderReport}
        header={
          <>
            <OfflineBanner message="Hiding and dismissing need a connection." />
            {reports.items?.some(({ member }) => !member) && <Disclaimer />}
          </>
        }
        empty={
          <EmptyView
            icon="shield-checkmark-outline"
            title="No open reports"
            message="What members report will appear here."
          />
        }
      />
    </Screen>
  );
}

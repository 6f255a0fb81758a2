import {
  createReport,
  listReports,
  resolveReport,
  type NewReport,
} from '@porescore/core/contract/moderation';
import { call } from '../client';
import { useOnlineMutation } from '../online';
import { serverIdOf } from '../sync';
import { refreshCommunity, useCommunityWrite, usePages } from './cache';

export function useSendReport() {
  return useCommunityWrite(async (report: NewReport) => {
    const { targetType, targetId } = report;
    const id = targetType === 'product' ? await serverIdOf(targetId) : targetId;
    return call(createReport, { body: { ...report, targetId: id } });
  });
}

export function useOpenReports() {
  return usePages('reports', (cursor, signal) =>
    call(listReports, { query: { cursor } }, { signal }),
  );
}

export function useResolveReport(id: string) {
  return useOnlineMutation({
    mutationFn: (status: 'hidden' | 'dismissed') =>
      call(resolveReport, { params: { id }, body: { status } }),
    // A refusal usually means that another moderator got there first.
    onSettled: refreshCommunity,
  });
}

import { createReport, listReports, resolveReport } from '@porescore/core/contract/moderation';
import { closeReport } from '../../domain/moderation/hiding';
import { fileReport, readQueue } from '../../domain/moderation/reports';
import type { Api } from '../../platform/api';
import { spendRate, type RateLimit } from '../../platform/rate-limits';
import { HOUR } from '../../platform/time';

const REPORTS: RateLimit = { name: 'reports', most: 60, windowMs: HOUR };

export function registerModeration(api: Api): void {
  api.route(createReport, {
    prepare: ({ db, now, member }) => spendRate(db, REPORTS, member.id, now),
    handle: (call) => fileReport(call, call.body),
  });
  api.route(listReports, (call) => readQueue(call, call.query.cursor));
  api.route(resolveReport, ({ db, params, body }) => closeReport(db, params.id, body.status));
}

import { setTimeout as delay } from 'node:timers/promises';
import { isOccurrence } from '@tidecall/core/reports/findings';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import pLimit from 'p-limit';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { redactText } from '../redaction/redact-text';
import { findReports, type SortKey } from '../reports/sql/report-search';
import type { StoredReport } from '../reports/sql/reports';

const BATCH_SIZE = 200;

// All exports together use one connection, so any number of them leaves room for incidents.
const limitConcurrency = pLimit(1);

async function redactNotes(db: Database, reports: StoredReport[]): Promise<StoredReport[]> {
  const owners = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'phone'])
    .where('id', '=', anyOf(reports.flatMap(({ userId }) => userId ?? [])))
    .execute();

  return reports.map((report) => {
    const { userId, contactName, contactPhone, submittedFields } = report;
    const owner = owners.find(({ id }) => id === userId);
    const notes = redactText(report.notes, {
      names: [contactName, submittedFields.contactName ?? '', owner?.displayName ?? ''],
      phones: [contactPhone, submittedFields.contactPhone ?? '', owner?.phone ?? ''],
    });
    return { ...report, notes };
  });
}

/** Concurrent exports would keep the event loop busy, so it gets as much idle time as they take. */
async function readBatch(db: Database, filter: ReportFilter, after: SortKey | undefined) {
  const startTime = performance.now();
  const reports = await findReports(db, { ...filter, after, limit: BATCH_SIZE });
  const batch = await redactNotes(db, reports);
  if (limitConcurrency.pendingCount > 0) await delay(performance.now() - startTime);
  return batch;
}

/**
 * Yields the reports that match `filter` and were occurrences, newest first, with redacted notes.
 * Each batch is a query of its own, so a slow or vanished reader holds no connection.
 */
export async function* iterateOccurrences(db: Database, filter: ReportFilter) {
  let after: SortKey | undefined;
  do {
    const batch = await limitConcurrency(() => readBatch(db, filter, after));
    yield* batch.filter(({ outcome }) => isOccurrence(outcome));
    after = batch[BATCH_SIZE - 1];
  } while (after);
}

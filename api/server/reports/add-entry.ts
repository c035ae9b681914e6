import type { Report, ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import {
  correctsAnimal,
  isOutOfOrder,
  listUnlistedPhotoIds,
  planUpdate,
} from '@tidecall/core/reports/entry-rules';
import type {
  EntryRequest,
  ReviewerEntryRequest,
  UpdateRequest,
} from '@tidecall/core/reports/entry-schemas';
import { diffReportFields } from '@tidecall/core/reports/report-fields';
import { needsResponse } from '@tidecall/core/reports/urgency';
import { enqueueAlertCheck, suppressAlert } from '../alerts/alert-check';
import { readKnownSpecies, readSpeciesOfGroup } from '../content/known-species';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { ApiError, createValidationError, pickValues } from '../http/api-error';
import { requireReviewer, type Caller } from '../middleware/authenticate';
import { schedulePhotoCleanup } from '../photos/photo-cleanup';
import { submitIfComplete } from './change-state';
import { readStoredReport } from './read-report';
import { getCurrentFields, serialiseForReporter, serialiseForReviewer } from './serialise-report';
import { insertEntries } from './sql/entries';
import { deletePhotos, upsertPhotos } from './sql/photos';
import {
  findReport,
  findTombstone,
  lockOwners,
  updateReports,
  type StoredReport,
} from './sql/reports';

/** The report `id`, if `caller` may add an entry of `kind` to it. */
async function readWritableReport(
  trx: Database,
  caller: Caller,
  id: string,
  kind: EntryRequest['kind'],
): Promise<StoredReport> {
  const details = { values: { id, kind } };
  const report = await findReport(trx, id);
  if (!report) {
    const tombstone = await findTombstone(trx, id, caller.userId);
    throw new ApiError(tombstone ? 'report_deleted' : 'not_found', details);
  }
  // The team still works on an anonymised record, but nobody is left to send or read anything else.
  if (kind === 'note' && caller.role === 'reviewer') return report;
  if (report.userId === null) throw new ApiError('report_deleted', details);

  const isOwner = report.userId === caller.userId;
  if (!isOwner && caller.role !== 'reviewer') throw new ApiError('not_found', details);
  if (kind !== 'update') requireReviewer(caller);
  else if (!isOwner) throw new ApiError('not_allowed', details);
  return report;
}

async function storeUpdate(trx: Database, report: StoredReport, sent: UpdateRequest, at: Date) {
  const submitted = serialiseForReporter(report);
  const plan = planUpdate(submitted, sent, at);
  if (!plan.ok) throw createValidationError(plan.fields, pickValues(sent, plan.fields));
  const { photos, removedPhotoIds, previousUpdateId, lastKnownState, ...update } = plan.update;
  const reportId = report.id;

  const fields = { ...getCurrentFields(report), ...update.correctedFields };
  const species = correctsAnimal(update)
    ? await readSpeciesOfGroup(trx, fields, 'correctedFields')
    : await readKnownSpecies(trx, fields.speciesId);
  await insertEntries(trx, [{ ...update, reportId, byUserId: report.userId, at }]);
  await updateReports(trx, [reportId], {
    ...fields,
    submittedFields: diffReportFields(fields, submitted),
    needsResponse: needsResponse({ ...fields, entries: [...report.entries, update] }, species),
    updatedAt: at,
  });

  await upsertPhotos(trx, { reportId, entryId: update.id }, photos, report.photos);
  const unlistedIds = listUnlistedPhotoIds(report.photos, { photos, removedPhotoIds });
  if (unlistedIds.length > 0) {
    await deletePhotos(trx, reportId, unlistedIds);
    await schedulePhotoCleanup(trx, [reportId]);
    await submitIfComplete(trx, report, at);
  }
  if (lastKnownState === 'closed') await suppressAlert(trx, reportId);
  else await enqueueAlertCheck(trx, [reportId]);
}

async function storeReviewerEntry(
  trx: Database,
  reportId: string,
  entry: ReviewerEntryRequest & { byUserId: string },
  at: Date,
) {
  await insertEntries(trx, [{ ...entry, reportId, at }]);
  await updateReports(trx, [reportId], { updatedAt: at });
  await enqueueAlertCheck(trx, [reportId]);
}

/** Idempotent on `entry.id`. An update is answered in the reporter's view. */
export function addEntry(
  { db, clock }: ServerContext,
  caller: Caller,
  reportId: string,
  entry: EntryRequest,
): Promise<{ created: boolean; report: Report | ReviewerReport }> {
  const serialise = entry.kind === 'update' ? serialiseForReporter : serialiseForReviewer;
  return asUser(db, caller.userId, async (trx) => {
    await lockOwners(trx, [reportId]);
    await lockReport(trx, reportId);
    const report = await readWritableReport(trx, caller, reportId, entry.kind);

    const existing = report.entries.find(({ id }) => id === entry.id);
    if (existing?.kind === entry.kind) return { created: false, report: serialise(report) };
    if (existing) throw createValidationError({ id: 'taken' }, { id: entry.id });
    if (isOutOfOrder(report.entries, entry)) return { created: false, report: serialise(report) };

    if (entry.kind === 'update') await storeUpdate(trx, report, entry, clock());
    else await storeReviewerEntry(trx, reportId, { ...entry, byUserId: caller.userId }, clock());
    return { created: true, report: serialise(await readStoredReport(trx, reportId)) };
  });
}

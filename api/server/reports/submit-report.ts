import { randomBytes } from 'node:crypto';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { makeRefCode } from '@tidecall/core/reports/ref-code';
import { pickReportFields } from '@tidecall/core/reports/report-fields';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import {
  keepOmittedFields,
  listEditedFields,
  planSubmission,
} from '@tidecall/core/reports/revision-rules';
import { needsResponse } from '@tidecall/core/reports/urgency';
import { enqueueAlertCheck, suppressAlert } from '../alerts/alert-check';
import { readSpeciesOfGroup } from '../content/known-species';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import type { CompleteRow } from '../db/tables';
import { ApiError, createValidationError } from '../http/api-error';
import { cleanUpPhotos, schedulePhotoCleanup } from '../photos/photo-cleanup';
import { submitIfComplete } from './change-state';
import { findOwnReport, readStoredReport } from './read-report';
import { getCurrentFields, serialiseForReporter } from './serialise-report';
import { insertEdit } from './sql/history';
import { deletePhotos, upsertPhotos } from './sql/photos';
import { insertReport, updateReports, type StoredReport } from './sql/reports';

interface SubmissionRequest extends Submission {
  /** The keys of the request's body, before the schema added defaults. */
  sentNames: string[];
}

/** A submission that `planSubmission` accepted, with the revision and time that it chose. */
interface AcceptedSubmission {
  sent: Submission;
  revision: number;
  observedAt: string;
  now: Date;
}

/** The columns that both a first submission and an edit set. */
async function buildColumns(
  trx: Database,
  { sent, revision, observedAt, now }: AcceptedSubmission,
  entries: StoredReport['entries'],
) {
  const species = await readSpeciesOfGroup(trx, sent);
  return {
    ...pickReportFields(sent),
    revision,
    submissionId: sent.submissionId ?? null,
    observedAt,
    observedAtAsSent: sent.observedAt,
    submittedFields: {},
    needsResponse: needsResponse({ ...sent, entries }, species),
    updatedAt: now,
  };
}

function alertUnlessClosed(trx: Database, { id, lastKnownState }: Submission): Promise<void> {
  return lastKnownState === 'closed' ? suppressAlert(trx, id) : enqueueAlertCheck(trx, [id]);
}

async function createReport(trx: Database, userId: string, accepted: AcceptedSubmission) {
  const { sent, now } = accepted;
  const row: CompleteRow<'reports'> = {
    ...(await buildColumns(trx, accepted, [])),
    id: sent.id,
    refCode: sent.refCode,
    userId,
    formerUserId: null,
    state: 'queued',
    lastKnownState: sent.lastKnownState ?? null,
    leadId: null,
    findings: {},
    findingsBeforeLink: null,
    confirmedGroup: null,
    receivedAt: now,
  };
  while (!(await insertReport(trx, row))) row.refCode = makeRefCode(randomBytes);
  await upsertPhotos(trx, { reportId: sent.id, entryId: null }, sent.photos, []);
  await submitIfComplete(trx, row, now);
  await alertUnlessClosed(trx, sent);
}

/** The reference code may already have been read out on the hotline, so no edit changes it. */
async function reviseReport(trx: Database, stored: StoredReport, accepted: AcceptedSubmission) {
  const { sent, revision, now } = accepted;
  const reportId = stored.id;
  const columns = await buildColumns(trx, accepted, stored.entries);
  const lastKnownState = sent.lastKnownState ?? stored.lastKnownState;
  await updateReports(trx, [reportId], { ...columns, lastKnownState });

  const previousPhotos = stored.photos.filter(({ entryId }) => entryId === null);
  const removedPhotoIds = previousPhotos
    .map(({ id }) => id)
    .filter((id) => !sent.photos.some((photo) => photo.id === id));
  if (removedPhotoIds.length > 0) {
    await deletePhotos(trx, reportId, removedPhotoIds);
    await schedulePhotoCleanup(trx, [reportId]);
  }
  await upsertPhotos(trx, { reportId, entryId: null }, sent.photos, stored.photos);

  const changedFields = listEditedFields(
    { ...getCurrentFields(stored), photos: previousPhotos },
    { ...columns, photos: sent.photos },
  );
  if (changedFields.length > 0) {
    await insertEdit(trx, {
      reportId,
      revision,
      submissionId: columns.submissionId,
      changedFields,
      previousStatus: stored.status,
      at: now,
    });
  }
  await submitIfComplete(trx, stored, now);
  await alertUnlessClosed(trx, sent);
  return removedPhotoIds;
}

async function applySubmission(trx: Database, userId: string, sent: SubmissionRequest, now: Date) {
  const stored = await findOwnReport(trx, userId, sent.id);
  if (stored === 'deleted') throw new ApiError('report_deleted', { values: { id: sent.id } });

  const storedRevision = stored && {
    ...stored,
    observedAt: stored.observedAt.toISOString(),
    observedAtAsSent: stored.observedAtAsSent.toISOString(),
  };
  const plan = planSubmission(storedRevision, sent, now);
  if (plan.action === 'too_late') {
    throw new ApiError('already_acknowledged', { values: { id: sent.id, state: stored?.state } });
  }
  if (plan.action === 'bad_time') {
    throw createValidationError(
      { observedAt: plan.reason },
      { observedAt: sent.observedAt, serverTime: now },
    );
  }
  if (plan.action === 'repeat') return { created: false, removedPhotoIds: [] };

  const accepted = { sent, revision: plan.revision, observedAt: plan.observedAt, now };
  if (stored) {
    const edit = {
      ...accepted,
      sent: keepOmittedFields(getCurrentFields(stored), sent, sent.sentNames),
    };
    return { created: false, removedPhotoIds: await reviseReport(trx, stored, edit) };
  }
  await createReport(trx, userId, accepted);
  return { created: true, removedPhotoIds: [] };
}

export async function submitReport(
  context: ServerContext,
  userId: string,
  sent: SubmissionRequest,
): Promise<{ created: boolean; report: Report }> {
  const { created, removedPhotoIds, report } = await asUser(context.db, userId, async (trx) => {
    await lockReport(trx, sent.id);
    const result = await applySubmission(trx, userId, sent, context.clock());
    return { ...result, report: await readStoredReport(trx, sent.id) };
  });
  if (removedPhotoIds.length > 0) await cleanUpPhotos(context, [sent.id]);
  return { created, report: serialiseForReporter(report) };
}

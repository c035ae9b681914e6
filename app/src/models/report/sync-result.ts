import type { FieldProblems } from '@tidecall/core/errors';
import type { ReportPhoto } from '@tidecall/core/reports/answer-schemas';
import { becomesSubmitted, improvesOn } from '@tidecall/core/reports/revision-rules';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import { toFormProblems } from '../form/to-submission';
import { queueDifference } from './reporter-changes';
import { requeueReport } from './restore';
import { applyServerCopy, type SyncContext } from './server-changes';
import {
  createPendingSubmission,
  listQueuedUpdates,
  type PhotoFault,
  type ReportChange,
  type ServerCopy,
  type StoredReport,
} from './stored-report';
import { convertToCorrection, omitCorrections } from './updates';

interface StoredPhoto {
  photoId: string;
  kind: PhotoKind;
  storageKey: string;
}

interface RefusedRecord {
  submissionId: string;
  problems: FieldProblems;
  /** The revision that the server keeps, if any. */
  copy: ServerCopy | null;
}

interface RefusedUpdate {
  updateId: string;
  problems: FieldProblems;
}

/** The outcome of a job or a fetch. It is applied to the report as it is by then. */
export type SyncResult =
  | { action: 'none' }
  | { action: 'store_copy'; copy: ServerCopy }
  /** The server confirmed a deletion, or answered `report_deleted`. */
  | { action: 'delete_report' }
  /** The server answered `not_found`. */
  | { action: 'resend_report' }
  | ({ action: 'refuse_record' } & RefusedRecord)
  | ({ action: 'refuse_update' } & RefusedUpdate)
  | ({ action: 'store_photo' } & StoredPhoto)
  | { action: 'fail_photo'; fault: PhotoFault };

function refuseRecord(stored: StoredReport, refused: RefusedRecord, context: SyncContext) {
  const isCurrent = stored.pending?.submissionId === refused.submissionId;
  const report = isCurrent ? { ...stored, refusal: toFormProblems(refused.problems) } : stored;
  return refused.copy ? applyServerCopy(report, refused.copy, context) : report;
}

/**
 * Merges the queued corrections into one edit, since each builds on the refused one. A later one
 * may have fixed the problem, so that edit is sent. A lone correction becomes a refused edit.
 */
function refuseCorrection(report: StoredReport, problems: FieldProblems, context: SyncContext) {
  const pendingUpdates = omitCorrections(report.pendingUpdates);
  const pending = createPendingSubmission(context.createId(), context.now.toISOString());
  const merged = queueDifference({ ...report, pendingUpdates, refusal: null }, report, pending);
  const correctionCount = report.pendingUpdates.length - pendingUpdates.length;
  return correctionCount > 1
    ? convertToCorrection(merged)
    : { ...merged, refusal: toFormProblems(problems) };
}

function refuseUpdate(report: StoredReport, refused: RefusedUpdate, context: SyncContext) {
  const { problems, updateId } = refused;
  const request = listQueuedUpdates(report).find(({ id }) => id === updateId);
  if (!request) return report;
  if (request.change === 'correction') return refuseCorrection(report, problems, context);
  const pendingUpdates = report.pendingUpdates.map((update) =>
    update.request.id === updateId ? { ...update, refusal: problems } : update,
  );
  return { ...report, pendingUpdates, unseenNotice: true };
}

/** Changes the server copy as the server has, which saves a request. */
function storePhoto(report: StoredReport, stored: StoredPhoto, { clockSample }: SyncContext) {
  const { server } = report;
  if (!server) return report;
  const { photoId, kind, storageKey } = stored;
  const markStored = (photo: ReportPhoto) =>
    photo.id === photoId && improvesOn(photo.stored, kind)
      ? { ...photo, stored: kind, storageKey }
      : photo;
  const photos = server.photos.map(markStored);
  const entries = server.entries.map((entry) =>
    entry.kind === 'update' ? { ...entry, photos: entry.photos.map(markStored) } : entry,
  );
  const state = becomesSubmitted(server.state, photos) ? 'submitted' : server.state;
  const photosStoredAt =
    kind === 'full' ? (clockSample?.serverTime ?? null) : report.photosStoredAt;
  return { ...report, photosStoredAt, server: { ...server, photos, entries, state } };
}

function failPhoto(report: StoredReport, fault: PhotoFault): StoredReport {
  return {
    ...report,
    photoFaults: [...report.photoFaults, fault],
    unseenNotice: report.unseenNotice || fault.kind === 'full',
  };
}

export function applySyncResult(
  report: StoredReport,
  result: SyncResult,
  context: SyncContext,
): ReportChange {
  if (result.action === 'delete_report') return { action: 'delete' };
  if (result.action === 'none' || report.deleted) return { action: 'none' };
  switch (result.action) {
    case 'store_copy':
      return { action: 'save', report: applyServerCopy(report, result.copy, context) };
    case 'resend_report':
      if (!context.isFresh) return { action: 'none' };
      return { action: 'save', report: requeueReport(report, context) };
    case 'refuse_record':
      return { action: 'save', report: refuseRecord(report, result, context) };
    case 'refuse_update':
      return { action: 'save', report: refuseUpdate(report, result, context) };
    case 'store_photo':
      return { action: 'save', report: storePhoto(report, result, context) };
    case 'fail_photo':
      return { action: 'save', report: failPhoto(report, result.fault) };
  }
}

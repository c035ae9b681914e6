import isEqual from 'fast-deep-equal';
import { listUpdates } from '@tidecall/core/reports/current-report';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import type { State } from '@tidecall/core/reports/vocabulary';
import type { ReportForm } from '../form/report-form';
import type { Retry } from './job';
import type { PendingSubmission, StoredReport } from './stored-report-schema';

export type * from './stored-report-schema';

export type ReportIdentity = Pick<StoredReport, 'id' | 'refCode'>;

/** A stored report with the queue's state for it. */
export interface LocalReport extends StoredReport {
  /** The jobs that have failed and will be retried. */
  retries: Retry[];
  /** A request with `pending` has left the phone, and its response has not come. */
  mayHaveArrived: boolean;
  /** The device time at which `server` was last known to be current. */
  serverCheckedAt: number | null;
}

export type ReportChange =
  { action: 'save'; report: StoredReport } | { action: 'delete' } | { action: 'none' };

export function createReport(
  { id, refCode }: ReportIdentity,
  form: ReportForm,
  createdAt: string,
): StoredReport {
  return {
    id,
    refCode,
    ownerId: null,
    createdAt,
    form,
    baseForm: null,
    server: null,
    wasClosed: false,
    pending: null,
    refusal: null,
    updateDraft: null,
    pendingUpdates: [],
    correctionIds: [],
    localPhotos: [],
    photoFaults: [],
    withdrawnPhotoIds: [],
    photosStoredAt: null,
    releasedFileNames: [],
    clockReadings: {},
    unseenChange: false,
    unseenNotice: false,
    declinedBy: [],
    deleted: false,
  };
}

export function createPendingSubmission(
  submissionId: string,
  submittedAt: string,
): PendingSubmission {
  return {
    submissionId,
    submittedAt,
    initialRecord: null,
    changedFields: {},
    addedFileNames: [],
    removedFileNames: [],
    precedingUpdateIds: [],
    lostCopy: null,
  };
}

/** The submission that the queue has to send, if any. */
export function getQueuedSubmission({ pending, refusal }: StoredReport): PendingSubmission | null {
  return refusal ? null : pending;
}

export function isQueued(report: StoredReport): boolean {
  return getQueuedSubmission(report) !== null;
}

/** The updates that the queue has to send, in order. */
export function listQueuedUpdates({ pendingUpdates }: StoredReport) {
  return pendingUpdates.flatMap(({ request, refusal }) => (refusal ? [] : request));
}

/** Ignores `pinEvidence`, which changes by itself while the form is open. */
export function isSameForm(form: ReportForm, other: ReportForm): boolean {
  return isEqual(form, { ...other, pinEvidence: form.pinEvidence });
}

/** Whether a queued or sent report has edits that will not be sent, a refused one included. */
export function hasUnsubmittedEdits({ baseForm, form, refusal, server }: StoredReport): boolean {
  if (refusal) return server !== null;
  return baseForm !== null && !isSameForm(form, baseForm);
}

export function getLastKnownState({ pending, server, wasClosed }: StoredReport): State | undefined {
  return wasClosed ? 'closed' : (pending?.lostCopy ?? server)?.state;
}

export function isClosed(report: StoredReport): boolean {
  return getLastKnownState(report) === 'closed';
}

export function isEditable(report: StoredReport): boolean {
  return report.refusal !== null || !isClosed(report);
}

/** Corrections override the record's fields, so every edit after the first one must be one too. */
export function isEditACorrection({ server }: StoredReport): boolean {
  if (!server) return false;
  const hasCorrection = listUpdates(server).some(({ change }) => change === 'correction');
  return hasCorrection || isAcknowledged(server.state);
}

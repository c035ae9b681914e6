import isEqual from 'fast-deep-equal';
import { pickReportFields } from '@tidecall/core/reports/report-fields';
import { toSubmission, type FormProblems } from '../form/to-submission';
import { newPinEvidence } from '../position/pin-evidence';
import { getSubmittedRecord, rebaseForms } from './current-record';
import { addLocalPhotos, toDraftPhoto } from './local-photos';
import { diffFields, subtractPhotos } from './merge';
import {
  createPendingSubmission,
  createReport,
  isEditACorrection,
  isSameForm,
  type ClockReading,
  type PendingSubmission,
  type ReportChange,
  type ReportRecord,
  type StoredReport,
} from './stored-report';
import { wasValidWhenEntered } from './time-correction';
import { convertToCorrection } from './updates';

export interface ChangeContext {
  /** Device time. */
  now: Date;
  createId: () => string;
}

type SubmitOutcome = { ok: true; report: StoredReport } | { ok: false; problems: FormProblems };

/** `pending` extended by the changes from `base` to `edited`. */
function addChanges(
  pending: PendingSubmission,
  base: ReportRecord,
  edited: ReportRecord,
): PendingSubmission {
  const added = subtractPhotos(edited.photos, base.photos).map(({ fileName }) => fileName);
  const removed = subtractPhotos(base.photos, edited.photos).map(({ fileName }) => fileName);
  const isUnaffected = (fileName: string) => ![...added, ...removed].includes(fileName);
  return {
    ...pending,
    changedFields: { ...pending.changedFields, ...diffFields(base, edited) },
    addedFileNames: [...pending.addedFileNames.filter(isUnaffected), ...added],
    removedFileNames: [...pending.removedFileNames.filter(isUnaffected), ...removed],
  };
}

/** `report` with `pending`, extended by whatever its record lacks of the record of `target`. */
export function queueDifference(
  report: StoredReport,
  target: StoredReport,
  pending: PendingSubmission,
): StoredReport {
  const base = getSubmittedRecord({ ...report, pending: null });
  const record = getSubmittedRecord(target);
  if (!base || !record) return report;
  return {
    ...report,
    pending: addChanges(pending, base, record),
    localPhotos: [...report.localPhotos, ...subtractPhotos(record.photos, report.localPhotos)],
  };
}

/** Queues the changes that turn the submitted record into `record`, if there are any. */
export function queueRecord(
  report: StoredReport,
  record: ReportRecord,
  { now, createId }: ChangeContext,
): StoredReport {
  const base = getSubmittedRecord(report);
  const withPhotos = addLocalPhotos(report, record.photos, createId);
  const submission = createPendingSubmission(createId(), now.toISOString());
  if (!base) return { ...withPhotos, pending: { ...submission, initialRecord: record } };

  const hasNewPhotoCopy = withPhotos.localPhotos.length > report.localPhotos.length;
  if (!hasNewPhotoCopy && isEqual(addChanges(submission, base, record), submission)) return report;
  const previous = report.pending ?? submission;
  const pending = {
    ...addChanges(previous, base, record),
    lostCopy: previous.lostCopy && { ...previous.lostCopy, isEdited: true },
    submissionId: submission.submissionId,
    submittedAt: submission.submittedAt,
    precedingUpdateIds: report.pendingUpdates.map(({ request }) => request.id),
  };
  return { ...withPhotos, pending };
}

/** Whether the form's time is exempt from the check against the device clock. */
function isTimeAccepted(report: StoredReport, reading: ClockReading): boolean {
  const { baseForm, form, refusal } = report;
  if (form.observedAt === baseForm?.observedAt) return !refusal?.observedAt;
  return wasValidWhenEntered(report, form.observedAt, reading);
}

/** Validates and queues `report.form`. Submitting the same form again queues nothing new. */
export function submitForm(
  report: StoredReport,
  reading: ClockReading,
  createId: () => string,
): SubmitOutcome {
  const { id, refCode, baseForm, form, refusal } = report;
  const accepted = { ...report, baseForm: form, refusal: null, photoFaults: [] };
  if (baseForm && !refusal && isSameForm(form, baseForm)) return { ok: true, report: accepted };

  const acceptedObservedAt = isTimeAccepted(report, reading) ? form.observedAt : undefined;
  const now = new Date(reading.deviceTime);
  const validation = toSubmission(form, { id, refCode, revision: 1, now, acceptedObservedAt });
  if (!validation.ok) return validation;

  const { submission } = validation;
  const photos = submission.photos.map((photo) => toDraftPhoto(photo, form.photos));
  const queued = queueRecord(
    accepted,
    { ...pickReportFields(submission), photos },
    { now, createId },
  );
  return { ok: true, report: isEditACorrection(queued) ? convertToCorrection(queued) : queued };
}

/** Drops the unsubmitted edits, and a submitted edit that the server refused. */
export function discardEdits(report: StoredReport): StoredReport {
  const { baseForm, refusal, server } = report;
  if (!baseForm) return report;
  const reverted = { ...report, form: baseForm };
  if (!refusal || !server) return reverted;
  return rebaseForms(reverted, { ...reverted, pending: null, refusal: null });
}

/** A report that was ever queued may have reached the server, so it leaves a tombstone. */
export function deleteReport(report: StoredReport): ReportChange {
  const { baseForm, createdAt, form, ownerId, refusal } = report;
  if (ownerId === null || !(baseForm ?? refusal)) return { action: 'delete' };
  const emptyForm = {
    ...form,
    pin: null,
    pinEvidence: newPinEvidence(new Date(createdAt)),
    notes: '',
    contactName: '',
    contactPhone: '',
    photos: [],
  };
  const tombstone = { ...createReport(report, emptyForm, createdAt), ownerId, deleted: true };
  return { action: 'save', report: tombstone };
}

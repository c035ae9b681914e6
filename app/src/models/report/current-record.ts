import { listUpdates } from '@tidecall/core/reports/current-report';
import { pickReportFields } from '@tidecall/core/reports/report-fields';
import { needsResponse } from '@tidecall/core/reports/urgency';
import type { Status } from '@tidecall/core/reports/vocabulary';
import type { ReportForm } from '../form/report-form';
import { newPinEvidence } from '../position/pin-evidence';
import { findLatestCopy, toDraftPhoto } from './local-photos';
import { findByFileName, mergeForms } from './merge';
import {
  getQueuedSubmission,
  isClosed,
  type PendingSubmission,
  type ReportRecord,
  type ServerCopy,
  type StoredReport,
} from './stored-report';

type RecordSources = Pick<StoredReport, 'localPhotos' | 'pendingUpdates' | 'withdrawnPhotoIds'>;

/** The record of `server` with every correction applied, stored or not. */
export function getCorrectedRecord(server: ServerCopy, sources: RecordSources): ReportRecord {
  const { localPhotos, pendingUpdates, withdrawnPhotoIds } = sources;
  const updates = [...listUpdates(server), ...pendingUpdates.map(({ request }) => request)];
  const corrections = updates.filter(({ change }) => change === 'correction');
  const fields = corrections.reduce(
    (corrected, { correctedFields }) => ({ ...corrected, ...correctedFields }),
    pickReportFields(server),
  );
  const photos = [server, ...corrections]
    .flatMap((source) => source.photos.map((photo) => toDraftPhoto(photo, localPhotos)))
    .filter(({ id }) => !withdrawnPhotoIds.includes(id));
  return { ...fields, photos };
}

function applyPending(report: StoredReport, pending: PendingSubmission | null) {
  const { localPhotos, server } = report;
  const base = server ? getCorrectedRecord(server, report) : (pending?.initialRecord ?? null);
  if (!base || !pending) return base;

  const keptPhotos = base.photos.map(
    (photo) => findLatestCopy(localPhotos, photo.fileName) ?? photo,
  );
  const addedPhotos = pending.addedFileNames
    .filter((fileName) => !findByFileName(base.photos, fileName))
    .flatMap((fileName) => findLatestCopy(localPhotos, fileName) ?? []);
  const photos = [...keptPhotos, ...addedPhotos].filter(
    ({ fileName }) => !pending.removedFileNames.includes(fileName),
  );
  return { ...base, ...pending.changedFields, photos };
}

/** The record with every submitted change, refused ones included. `baseForm` mirrors it. */
export function getSubmittedRecord(report: StoredReport): ReportRecord | null {
  return applyPending(report, report.pending);
}

/** The record that the team has, or will have once the queue is empty. Null for a draft. */
export function getCurrentRecord(report: StoredReport): ReportRecord | null {
  return applyPending(report, getQueuedSubmission(report));
}

/** The submitted status, whatever an unsubmitted edit says. */
export function getStatus(report: StoredReport): Status {
  return (getCurrentRecord(report) ?? report.form).status;
}

/** Whether the jobs of `report` go before those of an ordinary sighting. */
export function isUrgent(report: StoredReport): boolean {
  return !isClosed(report) && needsResponse(getCurrentRecord(report) ?? report.form, undefined);
}

export function toForm(record: ReportRecord): ReportForm {
  const { lat, lng, accuracyM, locationEstimated: estimated, count, ...sharedFields } = record;
  const unmeasuredSource = estimated ? 'hand' : 'typed';
  const source = accuracyM === null ? unmeasuredSource : 'fix';
  return {
    ...sharedFields,
    isSettingImplied: false,
    count: String(count),
    pin: { lat, lng, accuracyM, source, estimated, confirmed: true },
    pinEvidence: { ...newPinEvidence(new Date(record.observedAt)), isTimeConfirmed: true },
  };
}

/** Applies to the forms of `after` the changes to its record since `before`. Unsubmitted edits stay. */
export function rebaseForms(before: StoredReport, after: StoredReport): StoredReport {
  const [oldRecord, newRecord] = [getSubmittedRecord(before), getSubmittedRecord(after)];
  if (!newRecord) return after;
  if (!oldRecord || !after.baseForm) return { ...after, baseForm: toForm(newRecord) };

  const { pinEvidence } = after.baseForm;
  const baseForm = mergeForms({
    base: { ...toForm(oldRecord), pinEvidence },
    edited: { ...toForm(newRecord), pinEvidence },
    target: after.baseForm,
  });
  const form = mergeForms({ base: after.baseForm, edited: after.form, target: baseForm });
  return { ...after, baseForm, form };
}

import isEqual from 'fast-deep-equal';
import { applyCorrections, listAllPhotos } from '@tidecall/core/reports/current-report';
import { hasReached, isAcknowledged } from '@tidecall/core/reports/state-machine';
import { STORED_LEVELS } from '@tidecall/core/reports/vocabulary';
import { getCorrectedRecord, getSubmittedRecord, rebaseForms, toForm } from './current-record';
import { adoptServerStamps, applyRetention, pruneLocalPhotos } from './local-photos';
import { findByFileName } from './merge';
import { queueRecord, type ChangeContext } from './reporter-changes';
import { reconcileLocalPhotos, reconcileUpdates, requeueRevisions } from './restore';
import {
  createReport,
  isClosed,
  isEditACorrection,
  isQueued,
  type ServerCopy,
  type StoredReport,
} from './stored-report';
import {
  CLOCK_TOLERANCE_MS,
  createTimeCorrector,
  pruneClockReadings,
  type ClockSample,
} from './time-correction';
import { convertToCorrection } from './updates';

export interface SyncContext extends ChangeContext {
  clockSample: ClockSample | null;
  /** The request began after the stored server copy was written, so it cannot be the older one. */
  isFresh: boolean;
}

/** A report that this phone first learns of from the server. */
export function createReportFromServer(server: ServerCopy, ownerId: string): StoredReport {
  const noLocalData = { localPhotos: [], pendingUpdates: [], withdrawnPhotoIds: [] };
  const form = toForm(getCorrectedRecord(server, noLocalData));
  return { ...createReport(server, form, server.receivedAt), ownerId, baseForm: form, server };
}

/** Whether `copy` lacks anything that `other` has. */
function isBehind(copy: ServerCopy, other: ServerCopy): boolean {
  const otherPhotos = listAllPhotos(other);
  const lacksFile = listAllPhotos(copy).some(({ id, stored }) => {
    const otherLevel = otherPhotos.find((photo) => photo.id === id)?.stored ?? 'none';
    return STORED_LEVELS.indexOf(stored) < STORED_LEVELS.indexOf(otherLevel);
  });
  return (
    lacksFile ||
    copy.revision < other.revision ||
    copy.entries.length < other.entries.length ||
    !hasReached(copy.state, other.state)
  );
}

function hasReviewerActivity(copy: ServerCopy, previous: ServerCopy | null): boolean {
  const hasNewMessage = copy.entries.some(
    ({ id, kind }) => kind === 'message' && !previous?.entries.some((entry) => entry.id === id),
  );
  return hasNewMessage || (isAcknowledged(copy.state) && copy.state !== previous?.state);
}

/** False if `report.pending` is a first submission, or a resend, that was not edited afterwards. */
function hasPendingEdits(report: StoredReport): boolean {
  if (!report.pending) return false;
  const { addedFileNames, changedFields, removedFileNames } = report.pending;
  const changes = [...Object.keys(changedFields), ...addedFileNames, ...removedFileNames];
  const confirmedRecord = getSubmittedRecord({ ...report, pending: null });
  const listPhotoIds = (record: typeof confirmedRecord) => record?.photos.map(({ id }) => id);
  return (
    changes.length > 0 ||
    !isEqual(listPhotoIds(getSubmittedRecord(report)), listPhotoIds(confirmedRecord))
  );
}

function wasTimeEdited(copy: ServerCopy, afterRevision = 0): boolean {
  const hasEdit = copy.edits.some(
    ({ changedFields, revision }) =>
      revision > afterRevision && changedFields.includes('observedAt'),
  );
  return hasEdit || applyCorrections(copy).observedAt !== copy.observedAt;
}

/** Queues an edit if the record was sent before the phone knew that its clock is wrong. */
function queueTimeCorrection(sent: StoredReport, confirmed: StoredReport, context: SyncContext) {
  const [sentRecord, storedRecord] = [getSubmittedRecord(sent), getSubmittedRecord(confirmed)];
  if (!sentRecord || !storedRecord) return confirmed;
  const { correctTime } = createTimeCorrector(sent, context.clockSample);

  function chooseTime(deviceTime: string, stored: { time: string; timeEstimated: boolean }) {
    if (!sent.clockReadings[deviceTime]) return stored;
    const corrected = correctTime(deviceTime, stored.timeEstimated);
    const errorMs = Math.abs(Date.parse(corrected.time) - Date.parse(stored.time));
    const isWrong =
      errorMs > 2 * CLOCK_TOLERANCE_MS || corrected.timeEstimated !== stored.timeEstimated;
    return isWrong ? corrected : stored;
  }

  const photos = storedRecord.photos.map((photo) => {
    const deviceTime = (findByFileName(sentRecord.photos, photo.fileName) ?? photo).takenAt;
    const { time, timeEstimated } = chooseTime(deviceTime, { ...photo, time: photo.takenAt });
    return { ...photo, takenAt: time, timeEstimated };
  });
  const stored = { ...storedRecord, time: storedRecord.observedAt };
  const { time: observedAt, timeEstimated } = chooseTime(sentRecord.observedAt, stored);
  return queueRecord(confirmed, { ...storedRecord, observedAt, timeEstimated, photos }, context);
}

/** Stores `copy`, and decides what is left to send. */
function reconcile(report: StoredReport, copy: ServerCopy, context: SyncContext): StoredReport {
  const { pending, server } = report;
  const isConfirmation = pending?.submissionId === copy.submissionId;
  const knownRevision = (pending?.lostCopy ?? server)?.revision ?? 0;
  if (!isConfirmation && copy.revision < knownRevision) {
    return requeueRevisions(report, copy, context);
  }

  const rebased = {
    ...report,
    server: copy,
    pending: pending && { ...pending, initialRecord: null },
    pendingUpdates: reconcileUpdates(report, copy),
    localPhotos: reconcileLocalPhotos(report, copy),
  };
  if (!pending) return pruneLocalPhotos(rebased);
  // `pending` may have been applied, its response lost, and the report then edited elsewhere.
  const appliedEdit = copy.edits.find(({ submissionId }) => submissionId === pending.submissionId);
  const hasEditsLeft = !isConfirmation && !appliedEdit && hasPendingEdits(rebased);
  const next = hasEditsLeft
    ? rebased
    : pruneLocalPhotos({ ...rebased, pending: null, refusal: null });
  // A first copy has the times of an earlier submission of this phone, unless an edit changed them.
  const hasOwnTimes =
    isConfirmation || ((appliedEdit || !server) && !wasTimeEdited(copy, appliedEdit?.revision));
  return hasOwnTimes ? queueTimeCorrection(report, adoptServerStamps(next), context) : next;
}

/** Merges the server's copy into `report`. A response that another has overtaken is ignored. */
export function applyServerCopy(
  report: StoredReport,
  copy: ServerCopy,
  context: SyncContext,
): StoredReport {
  const { clockSample, isFresh } = context;
  if (!isFresh && (!report.server || isBehind(copy, report.server))) return report;

  let next = reconcile(report, copy, context);
  if (isQueued(next) && isEditACorrection(next)) next = convertToCorrection(next);
  next = rebaseForms(report, next);
  if (!next.pending) next = pruneClockReadings(next);
  if (clockSample) next = applyRetention(report, next, clockSample.serverTime);
  const unseenChange = report.unseenChange || hasReviewerActivity(copy, report.server);
  const wasClosed = isClosed(report) && copy.state !== 'closed';
  return { ...next, refCode: copy.refCode, unseenChange, wasClosed };
}

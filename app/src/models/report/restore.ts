import type { UpdateEntry } from '@tidecall/core/reports/answer-schemas';
import { listAllPhotos, listUpdates } from '@tidecall/core/reports/current-report';
import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { getCorrectedRecord, getSubmittedRecord } from './current-record';
import { toListedPhoto } from './local-photos';
import { subtractPhotos } from './merge';
import { addChanges, discardEdits, type ChangeContext } from './reporter-changes';
import {
  createPendingSubmission,
  type PendingSubmission,
  type PendingUpdate,
  type ServerCopy,
  type StoredReport,
} from './stored-report';

// After a restore from a backup, the phone may hold the last copy. These queue it again.

/** `report.pendingUpdates` less those that `copy` has, after those that the server has lost. */
export function reconcileUpdates(report: StoredReport, copy: ServerCopy | null): PendingUpdate[] {
  const { pending, pendingUpdates, server, withdrawnPhotoIds } = report;
  const listedPhotoIds = copy ? listAllPhotos(copy).map(({ id }) => id) : [];

  function toPendingUpdate({ at, byName, photos, ...fields }: UpdateEntry): PendingUpdate {
    const request = {
      ...fields,
      photos: photos.filter(({ id }) => !listedPhotoIds.includes(id)).map(toListedPhoto),
      removedPhotoIds: fields.change === 'correction' ? withdrawnPhotoIds.slice(-MAX_PHOTOS) : [],
      lastKnownState: (pending?.lostCopy ?? server)?.state,
    };
    return { request, refusal: null };
  }

  const isMissing = (updateId: string) => !copy?.entries.some(({ id }) => id === updateId);
  const lostUpdates = (server ? listUpdates(server) : []).filter(({ id }) => isMissing(id));
  return [
    ...lostUpdates.map(toPendingUpdate),
    ...pendingUpdates.filter(({ request }) => isMissing(request.id)),
  ];
}

/** A record that is sent again includes its corrections, so they are not sent separately. */
function omitCorrections(updates: PendingUpdate[]): PendingUpdate[] {
  return updates.filter(({ request }) => request.change !== 'correction');
}

/** Turns a refused edit back into an unsubmitted one, so that it does not block the record. */
function unsubmitRefusedEdit(report: StoredReport): StoredReport {
  return { ...discardEdits(report), form: report.form };
}

function createResubmission(
  { pending, server }: StoredReport,
  { createId, now }: ChangeContext,
): PendingSubmission {
  const lostCopy = server && {
    revision: server.revision,
    state: server.state,
    unknownValues: server.unknownValues,
  };
  return {
    ...(pending ?? createPendingSubmission(createId(), now.toISOString())),
    lostCopy: pending?.lostCopy ?? lostCopy,
  };
}

/** Queues the record, the updates and the photos of a report that the server no longer has. */
export function requeueReport(stored: StoredReport, context: ChangeContext): StoredReport {
  if (!stored.server) return stored;
  const report = unsubmitRefusedEdit(stored);
  return {
    ...report,
    server: null,
    pending: { ...createResubmission(report, context), initialRecord: getSubmittedRecord(report) },
    pendingUpdates: omitCorrections(reconcileUpdates(report, null)),
    photoFaults: [],
    photosStoredAt: null,
  };
}

/** Queues the edits that `copy`, an earlier revision than the phone knows, has lost. */
export function requeueRevisions(
  stored: StoredReport,
  copy: ServerCopy,
  context: ChangeContext,
): StoredReport {
  const report = unsubmitRefusedEdit(stored);
  const pendingUpdates = omitCorrections(reconcileUpdates(report, copy));
  const restoredRecord = getCorrectedRecord(copy, { ...report, pendingUpdates });
  const record = getSubmittedRecord(report) ?? restoredRecord;
  const resubmission = { ...createResubmission(report, context), initialRecord: null };
  return {
    ...report,
    server: copy,
    pending: addChanges(resubmission, restoredRecord, record),
    pendingUpdates,
    localPhotos: [...report.localPhotos, ...subtractPhotos(record.photos, report.localPhotos)],
  };
}

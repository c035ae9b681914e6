import type { FieldProblems } from '@tidecall/core/errors';
import { listUpdates } from '@tidecall/core/reports/current-report';
import type { UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import { deletionOutcome, isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident, type State, type StoredLevel } from '@tidecall/core/reports/vocabulary';
import type { DraftPhoto } from '../form/report-form';
import { getSenderId, type SessionState } from '../session-state';
import { getCurrentRecord, getStatus } from './current-record';
import { findNextRetry, type Retry } from './job';
import { findLocalPhoto, getStoredLevel } from './local-photos';
import {
  isClosed,
  isQueued,
  listQueuedUpdates,
  type LocalReport,
  type PhotoFault,
} from './stored-report';
import { createTimeCorrector } from './time-correction';

/** How far a report has got. Only the server's own response takes it past `not_sent`. */
export type SyncStatus =
  | { stage: 'draft' | 'refused' }
  | { stage: 'needs_sign_in'; mayHaveArrived: boolean }
  /** `retry` is null until the first attempt has failed. */
  | { stage: 'not_sent'; mayHaveArrived: boolean; retry: Retry | null }
  | { stage: 'received'; photosSent: number; photosLost: number; photoCount: number }
  | { stage: 'submitted' }
  /** Acknowledged or later: `state` says which. */
  | { stage: 'acknowledged'; state: State };

export function getSyncStatus(
  report: LocalReport,
  { expired }: Pick<SessionState, 'expired'>,
): SyncStatus {
  const { mayHaveArrived, ownerId, refusal, retries, server } = report;
  if (!server && !isQueued(report)) return { stage: refusal ? 'refused' : 'draft' };
  if (isClosed(report)) return { stage: 'acknowledged', state: 'closed' };

  // A sighting alerts nobody, so an incident is unsent while the server has only the sighting.
  const isUnsentIncident =
    isQueued(report) && isIncident(getStatus(report)) && server?.status === 'sighting';
  if (!server || isUnsentIncident) {
    if (ownerId === null || expired) return { stage: 'needs_sign_in', mayHaveArrived };
    const retry = findNextRetry(retries.filter(({ kind }) => kind === 'record'));
    return { stage: 'not_sent', mayHaveArrived: mayHaveArrived || retry === null, retry };
  }
  if (isAcknowledged(server.state)) return { stage: 'acknowledged', state: server.state };
  if (server.state === 'submitted') return { stage: 'submitted' };
  const photos = server.photos.map(({ id }) => getPhotoStatus(report, id));
  return {
    stage: 'received',
    photosSent: photos.filter(({ stored }) => stored === 'full').length,
    photosLost: photos.filter(({ fault }) => fault).length,
    photoCount: photos.length,
  };
}

/** The specification's state. `queued` covers both `not_sent` and `received`. */
export function getState(report: LocalReport): State {
  if (!report.server && !isQueued(report)) return 'draft';
  return isClosed(report) ? 'closed' : (report.server?.state ?? 'queued');
}

/** The state, except that a report which the server lacks gives the reason. */
export function getBadgeState(report: LocalReport, session: SessionState) {
  const status = getSyncStatus(report, session);
  if (status.stage === 'acknowledged') return status.state;
  if (status.stage === 'not_sent' && status.mayHaveArrived) return 'not_confirmed';
  if (status.stage !== 'received') return status.stage;
  const { photoCount, photosLost, photosSent } = status;
  return photosLost > 0 && photosSent + photosLost === photoCount ? 'photos_lost' : 'queued';
}

/** Whether an edit or a correction of a report that the server has is in the queue. */
export function hasUnsentEdit(report: LocalReport): boolean {
  const hasCorrection = listQueuedUpdates(report).some(({ change }) => change === 'correction');
  return report.server !== null && (isQueued(report) || hasCorrection);
}

export interface PhotoStatus {
  id: string;
  /** Undefined for a photo that another phone took. */
  local: DraftPhoto | undefined;
  stored: StoredLevel;
  uploadState: 'pending' | 'uploaded' | 'failed';
  /** Set when the upload has failed permanently. */
  fault: PhotoFault['reason'] | undefined;
  retry: Retry | null;
}

function getPhotoStatus(report: LocalReport, id: string): PhotoStatus {
  const [local, stored] = [findLocalPhoto(report, id), getStoredLevel(report, id)];
  if (stored === 'full') {
    return { id, local, stored, uploadState: 'uploaded', fault: undefined, retry: null };
  }
  const fault = report.photoFaults.find(
    ({ photoId, kind }) => photoId === id && kind === 'full',
  )?.reason;
  const retry = findNextRetry(report.retries.filter(({ subject }) => subject === id));
  return { id, local, stored, uploadState: fault || retry ? 'failed' : 'pending', fault, retry };
}

/** The photos of the current record, or of the draft. */
export function listPhotoStatuses(report: LocalReport): PhotoStatus[] {
  const record = getCurrentRecord(report);
  if (record) return record.photos.map(({ id }) => getPhotoStatus(report, id));
  return report.form.photos.map((local) => ({ ...getPhotoStatus(report, local.id), local }));
}

export interface UpdateStatus {
  update: Omit<UpdateRequest, 'photos'>;
  stage: 'queued' | 'refused' | 'sent';
  refusal: FieldProblems | null;
  photos: PhotoStatus[];
}

/** Every update, sent or not, oldest first, with its time on the server's clock. */
export function listUpdateStatuses(report: LocalReport): UpdateStatus[] {
  const listPhotos = (photos: { id: string }[]) =>
    photos
      .filter(({ id }) => !report.withdrawnPhotoIds.includes(id))
      .map(({ id }) => getPhotoStatus(report, id));
  const sent = (report.server ? listUpdates(report.server) : []).map((update): UpdateStatus => ({
    update,
    stage: 'sent',
    refusal: null,
    photos: listPhotos(update.photos),
  }));
  const { correctTime } = createTimeCorrector(report, null);
  const unsent = report.pendingUpdates.map(({ request, refusal }): UpdateStatus => ({
    update: { ...request, observedAt: correctTime(request.observedAt).time },
    stage: refusal ? 'refused' : 'queued',
    refusal,
    photos: listPhotos(request.photos),
  }));
  return [...sent, ...unsent];
}

/** How many photos, of the record and its updates, this phone has still to upload. */
function countUnsentPhotos(report: LocalReport): number {
  if (!getCurrentRecord(report)) return 0;
  const updatePhotos = listUpdateStatuses(report).flatMap(({ stage, photos }) =>
    stage === 'refused' ? [] : photos,
  );
  const unsentIds = [...listPhotoStatuses(report), ...updatePhotos]
    .filter(({ fault, local, stored }) => local && !fault && stored !== 'full')
    .map(({ id }) => id);
  return new Set(unsentIds).size;
}

export type NextAction = { action: 'sign_in' | 'adopt' } | { action: 'wait'; retry: Retry | null };

/** What must happen before the rest of `report` is sent. Null if nothing is left to send. */
export function getNextAction(report: LocalReport, session: SessionState): NextAction | null {
  const unsentCount = listQueuedUpdates(report).length + countUnsentPhotos(report);
  if (!isQueued(report) && (unsentCount === 0 || !report.server)) return null;
  if (!getSenderId(session)) return { action: 'sign_in' };
  if (!report.ownerId) return { action: 'adopt' };
  return { action: 'wait', retry: findNextRetry(report.retries) };
}

export interface DeletionEffect {
  outcome: 'draft' | 'unsent' | 'erased' | 'anonymised';
  /** These are dropped, also when the server keeps the record. */
  unsentPhotoCount: number;
  unsentUpdateCount: number;
}

export function getDeletionEffect(report: LocalReport): DeletionEffect {
  const localOutcome = isQueued(report) ? 'unsent' : 'draft';
  return {
    outcome: report.server ? deletionOutcome(report.server.state) : localOutcome,
    unsentPhotoCount: countUnsentPhotos(report),
    unsentUpdateCount: listQueuedUpdates(report).length,
  };
}

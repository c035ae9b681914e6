import { improvesOn } from '@tidecall/core/reports/revision-rules';
import { PHOTO_KINDS, isIncident, type PhotoKind } from '@tidecall/core/reports/vocabulary';
import type { StoredReport } from './stored-report';

/** The order of sending, most urgent first. */
export const RANK = {
  incidentRecord: 0,
  otherRecord: 1,
  preview: 2,
  incidentPhoto: 3,
  sightingPhoto: 4,
} as const;

/** Why a request failed and is worth repeating. */
export type Trouble = 'no_link' | 'server' | 'busy';

export interface PlannedJob {
  kind: 'record' | 'delete' | PhotoKind;
  /** A record's revision or a photo's id. A new subject is a new job, with no wait behind it. */
  subject: string;
  rank: number;
}

export interface Job extends PlannedJob {
  id: number;
  reportId: string;
  failures: number;
}

export interface Retry extends Pick<PlannedJob, 'kind' | 'subject'> {
  trouble: Trouble;
  dueAt: number;
}

/** Every request that a report still owes the server. */
export function planJobs(report: StoredReport): PlannedJob[] {
  const { ownerId, deleted, outgoing } = report;
  if (ownerId === null) return [];
  if (deleted) return [{ kind: 'delete', subject: '', rank: RANK.otherRecord }];
  if (!outgoing) return planUploads(report);
  const rank = isIncident(outgoing.status) ? RANK.incidentRecord : RANK.otherRecord;
  return [{ kind: 'record', subject: String(outgoing.revision), rank }, ...planUploads(report)];
}

function planUploads({ server, outgoing, submittedPhotos, photoFaults }: StoredReport) {
  if (!server) return [];
  const ranks: Partial<Record<PhotoKind, number>> = isIncident(server.status)
    ? { preview: RANK.preview, full: RANK.incidentPhoto }
    : { full: RANK.sightingPhoto };
  const isAmong = (photos: { id: string }[], id: string) => photos.some((photo) => photo.id === id);

  return server.photos
    .filter(({ id }) => isAmong(submittedPhotos, id) && isAmong((outgoing ?? server).photos, id))
    .flatMap(({ id, stored }) =>
      PHOTO_KINDS.flatMap((kind): PlannedJob[] => {
        const rank = ranks[kind];
        const hasFault = photoFaults.some((fault) => fault.photoId === id && fault.kind === kind);
        if (rank === undefined || hasFault || !improvesOn(stored, kind)) return [];
        return [{ kind, subject: id, rank }];
      }),
    );
}

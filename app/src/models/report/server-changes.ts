import isEqual from 'fast-deep-equal';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { becomesSubmitted, improvesOn } from '@tidecall/core/reports/revision-rules';
import { hasReached, isAcknowledged } from '@tidecall/core/reports/state-machine';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import type { FormProblems } from '../form/to-submission';
import { formOfRecord } from './form-of-record';
import {
  hasUnsubmittedEdits,
  newReport,
  type PhotoFault,
  type StoredReport,
} from './stored-report';

/** A report that this phone first hears of from the server. */
export function reportFromServer(server: Report, ownerId: string): StoredReport {
  const form = formOfRecord(server, []);
  const { revision, receivedAt } = server;
  return { ...newReport(server, form, receivedAt), ownerId, snapshot: form, revision, server };
}

/** Takes in the server's copy. Answers overtake each other, so an older one undoes nothing. */
export function withServerCopy(report: StoredReport, answer: Report): StoredReport {
  const server = latestOf(report.server, answer);
  const movedByReviewer = isAcknowledged(server.state) && server.state !== report.server?.state;
  const merged = {
    ...report,
    server,
    refCode: server.refCode,
    revision: Math.max(report.revision, server.revision),
    unseenChange: report.unseenChange || movedByReviewer,
  };
  const snapshotIsBehind = server.revision !== report.server?.revision;
  if (report.outgoing || report.lateEdit || !snapshotIsBehind) return merged;
  const snapshot = formOfRecord(server, report.submittedPhotos);
  const keepsForm = report.refusal !== null || hasUnsubmittedEdits(report);
  return { ...merged, snapshot, form: keepsForm ? report.form : snapshot };
}

function latestOf(held: Report | null, answer: Report): Report {
  if (!held || answer.revision > held.revision) return answer;
  if (answer.revision < held.revision || !hasReached(answer.state, held.state)) return held;
  return held.photos.reduce(
    (record, { id, stored, storageKey }) =>
      stored === 'none' ? record : withStored(record, { photoId: id, kind: stored, storageKey }),
    answer,
  );
}

// observedAt is left out, since the server corrects a fast clock.
const gistOf = (record: Submission | Report) => [
  [record.status, record.group, record.speciesId, record.count, record.setting, record.activity],
  [record.lat.toFixed(5), record.lng.toFixed(5), record.notes],
  [record.contactName, record.contactPhone, record.photos.map(({ id }) => id).sort()],
];

/** The server has answered `sent` with its copy of the report. */
export function withRecordAnswered(
  report: StoredReport,
  sent: Submission,
  answer: Report,
): StoredReport {
  const merged = withServerCopy(report, answer);
  if (report.outgoing?.revision !== sent.revision) return merged;
  if (isEqual(gistOf(sent), gistOf(answer)) || report.outbid === sent.revision) {
    return confirmed(merged, sent);
  }
  // The same person's other phone had used this revision number, so the edit changed nothing.
  const revision = merged.revision + 1;
  return { ...merged, revision, outbid: revision, outgoing: { ...sent, revision } };
}

function confirmed(report: StoredReport, sent: Submission): StoredReport {
  const listed = [...sent.photos, ...(report.server?.photos ?? [])].map(({ id }) => id);
  return {
    ...report,
    outgoing: null,
    lateEdit: null,
    submittedPhotos: report.submittedPhotos.filter(({ id }) => listed.includes(id)),
  };
}

/** Back to the form. An earlier revision that the server holds stands, and its photos go on. */
export function withRecordRefused(
  report: StoredReport,
  sent: Submission,
  refusal: FormProblems,
): StoredReport {
  if (report.outgoing?.revision !== sent.revision) return report;
  const snapshot = report.server && formOfRecord(report.server, report.submittedPhotos);
  return { ...report, outgoing: null, snapshot, refusal };
}

export function withEditTooLate(report: StoredReport, sent: Submission): StoredReport {
  if (report.outgoing?.revision !== sent.revision) return report;
  return { ...report, outgoing: null, lateEdit: sent, unseenNotice: true };
}

interface StoredPhoto {
  photoId: string;
  kind: PhotoKind;
  storageKey: string | null;
}

/** What the server's copy becomes when an upload lands, which spares a request to ask. */
export function withStored(record: Report, { photoId, kind, storageKey }: StoredPhoto): Report {
  const photos = record.photos.map((photo) =>
    photo.id === photoId && improvesOn(photo.stored, kind)
      ? { ...photo, stored: kind, storageKey }
      : photo,
  );
  const state = becomesSubmitted(record.state, photos) ? 'submitted' : record.state;
  return { ...record, photos, state };
}

export function withPhotoFault(report: StoredReport, fault: PhotoFault): StoredReport {
  return {
    ...report,
    photoFaults: [...report.photoFaults, fault],
    unseenNotice: report.unseenNotice || fault.kind === 'full',
  };
}

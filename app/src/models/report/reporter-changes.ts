import isEqual from 'fast-deep-equal';
import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';
import type { ReportForm, DraftPhoto } from '../form/report-form';
import { toSubmission, type FormProblems } from '../form/to-submission';
import { newReport, saysTheSame, type StoredReport } from './stored-report';

type Submitted = { ok: true; report: StoredReport } | { ok: false; problems: FormProblems };

/** The report once Submit is pressed. Submitting the same form again makes no new revision. */
export function withSubmitted(
  report: StoredReport,
  form: ReportForm,
  { now, newId }: { now: Date; newId: () => string },
): Submitted {
  const { id, refCode, server, snapshot } = report;
  const retried = { ...report, form, refusal: null, photoFaults: [] };
  if (snapshot && saysTheSame(form, snapshot)) return { ok: true, report: retried };

  const revision = report.revision + 1;
  const acceptedObservedAt = server ? snapshot?.observedAt : undefined;
  const reading = toSubmission(form, { id, refCode, revision, now, acceptedObservedAt });
  if (!reading.ok) return reading;

  const submittedPhotos = [...report.submittedPhotos];
  const photos = reading.submission.photos.map((listed, index) => {
    const draft = form.photos[index];
    const isOnlyOnServer =
      server?.photos.some((photo) => photo.id === listed.id) &&
      !submittedPhotos.some((photo) => photo.id === listed.id);
    if (!draft || isOnlyOnServer) return listed;
    const photo = identified({ ...draft, ...listed }, submittedPhotos, newId);
    if (!submittedPhotos.includes(photo)) submittedPhotos.push(photo);
    return { ...listed, id: photo.id };
  });
  const outgoing = { ...reading.submission, photos };
  return { ok: true, report: { ...retried, snapshot: form, revision, outgoing, submittedPhotos } };
}

const stampOf = ({ takenAt, lat, lng, locationEstimated }: ListedPhoto) => [
  takenAt,
  lat,
  lng,
  locationEstimated,
];

/** The server stamps a photo once, so one whose time or position has changed needs a new id. */
function identified(photo: DraftPhoto, submitted: DraftPhoto[], newId: () => string): DraftPhoto {
  const earlier = submitted.filter(({ fileName }) => fileName === photo.fileName);
  if (earlier.length === 0) return photo;
  const unchanged = earlier.find((other) => isEqual(stampOf(other), stampOf(photo)));
  return unchanged ?? { ...photo, id: newId() };
}

export function withoutEdits(report: StoredReport): StoredReport {
  return report.snapshot ? { ...report, form: report.snapshot, refusal: null } : report;
}

/** Whatever was ever queued may have reached the server, so the server is told of its deletion. */
export function withDeletion(report: StoredReport): StoredReport | undefined {
  const { ownerId, revision, form, createdAt } = report;
  if (ownerId === null || revision === 0) return undefined;
  const emptied = { ...form, pin: null, notes: '', contactName: '', contactPhone: '', photos: [] };
  return { ...newReport(report, emptied, createdAt), ownerId, revision, deleted: true };
}

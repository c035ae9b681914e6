import type {
  Entry,
  EntryKind,
  Report,
  ReportEdit,
  ReportPhoto,
  ReviewerReport,
  StateChange,
} from '@tidecall/core/reports/answer-schemas';
import { EMPTY_FINDINGS } from '@tidecall/core/reports/findings';
import { pickReportFields, type ReportFields } from '@tidecall/core/reports/report-fields';
import type { Caller } from '../middleware/authenticate';
import type { StoredEntry } from './sql/entries';
import type { StoredPhoto } from './sql/photos';
import type { StoredReport } from './sql/reports';

// No row is spread into a response here, so a new column is private until it is named.

type Role = Caller['role'];

const ENTRY_READERS: Record<EntryKind, Role[]> = {
  update: ['reporter', 'reviewer'],
  message: ['reporter', 'reviewer'],
  note: ['reviewer'],
  findings: ['reviewer'],
  link: ['reviewer'],
};

const formatInstant = (instant: Date | string) => new Date(instant).toISOString();

/** The reporter's fields after the latest correction. */
export function getCurrentFields(report: StoredReport): ReportFields {
  return pickReportFields({ ...report, observedAt: formatInstant(report.observedAt) });
}

function serialisePhotos(photos: StoredPhoto[], entryId: string | null): ReportPhoto[] {
  return photos
    .filter((photo) => photo.entryId === entryId)
    .map((photo) => ({
      id: photo.id,
      reportId: photo.reportId,
      // A row keeps its key while its file is lost.
      storageKey: photo.stored === 'none' ? null : photo.storageKey,
      stored: photo.stored,
      takenAt: formatInstant(photo.takenAt),
      lat: photo.lat,
      lng: photo.lng,
      locationEstimated: photo.locationEstimated,
      timeEstimated: photo.timeEstimated,
      replacesId: photo.replacesId,
      width: photo.width,
      height: photo.height,
    }));
}

function serialiseStateChange(change: StateChange, role: Role): StateChange {
  const { id, reportId, from, to, skipped, byUserId, note } = change;
  const byName = role === 'reviewer' ? change.byName : null;
  return { id, reportId, from, to, skipped, byUserId, byName, note, at: formatInstant(change.at) };
}

function serialiseEdit(edit: ReportEdit): ReportEdit {
  const { revision, submissionId, changedFields, previousStatus } = edit;
  return { revision, submissionId, changedFields, previousStatus, at: formatInstant(edit.at) };
}

function serialiseEntry(entry: StoredEntry, photos: StoredPhoto[], role: Role): Entry {
  const byName = role === 'reviewer' ? entry.byName : null;
  const common = { id: entry.id, at: formatInstant(entry.at), byName };
  switch (entry.kind) {
    case 'update':
      return {
        ...common,
        kind: entry.kind,
        observedAt: formatInstant(entry.observedAt),
        change: entry.change,
        text: entry.text,
        lat: entry.lat,
        lng: entry.lng,
        accuracyM: entry.accuracyM,
        photos: serialisePhotos(photos, entry.id),
        correctedFields: entry.correctedFields,
      };
    case 'message':
    case 'note':
      return { ...common, kind: entry.kind, text: entry.text };
    case 'findings':
      return { ...common, kind: entry.kind, findings: entry.findings };
    case 'link':
      return { ...common, kind: entry.kind, leadRefCode: entry.leadRefCode };
  }
}

function serialiseCommonFields(report: StoredReport, role: Role) {
  return {
    id: report.id,
    refCode: report.refCode,
    userId: report.userId,
    revision: report.revision,
    submissionId: report.submissionId,
    ...pickReportFields({ ...getCurrentFields(report), ...report.submittedFields }),
    state: report.state,
    receivedAt: formatInstant(report.receivedAt),
    createdAt: formatInstant(report.receivedAt),
    updatedAt: formatInstant(report.updatedAt),
    photos: serialisePhotos(report.photos, null),
    history: report.history.map((change) => serialiseStateChange(change, role)),
    edits: report.edits.map(serialiseEdit),
    entries: report.entries
      .filter(({ kind }) => ENTRY_READERS[kind].includes(role))
      .map((entry) => serialiseEntry(entry, report.photos, role)),
  };
}

export function serialiseForReporter(report: StoredReport): Report {
  const fields = serialiseCommonFields(report, 'reporter');
  if (report.state !== 'closed') return fields;
  const { outcome = null, speciesId = null } = report.findings;
  return { ...fields, outcome, confirmedSpeciesId: speciesId } satisfies Required<Report>;
}

export function serialiseForReviewer(report: StoredReport): ReviewerReport {
  return {
    ...serialiseCommonFields(report, 'reviewer'),
    findings: { ...EMPTY_FINDINGS, ...report.findings },
    leadId: report.leadId,
    linkedCount: report.linkedCount,
    needsResponse: report.needsResponse,
    lastKnownState: report.lastKnownState,
  };
}

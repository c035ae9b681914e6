import type { Sql } from './database';

// Migration 2. It declares its own types, so that a later change to the model cannot alter it.

interface OldPhoto {
  id: string;
  takenAt: string;
  fileName?: string;
  previewFileName?: string;
  stored?: string;
}

interface OldRecord extends Record<string, unknown> {
  revision: number;
  observedAt: string;
  photos: OldPhoto[];
}

interface OldReport {
  createdAt: string;
  revision: number;
  outbid?: number;
  snapshot: { gear: string | null } | null;
  outgoing: OldRecord | null;
  lateEdit: OldRecord | null;
  server: (OldRecord & { updatedAt: string }) | null;
  submittedPhotos: OldPhoto[];
  photoFaults: unknown[];
  unseenNotice: boolean;
}

const FIELD_GROUPS = [
  ['status'],
  ['group', 'speciesId'],
  ['count'],
  ['setting'],
  ['activity'],
  ['lat', 'lng', 'accuracyM', 'locationEstimated'],
  ['observedAt'],
  ['notes'],
  ['contactName'],
  ['contactPhone'],
];

function addFileNames(photo: OldPhoto, { submittedPhotos }: OldReport) {
  const localPhoto = submittedPhotos.find(({ id }) => id === photo.id);
  const remoteFileName = `${photo.id}.elsewhere`;
  return {
    ...photo,
    fileName: localPhoto?.fileName ?? remoteFileName,
    previewFileName: localPhoto?.previewFileName ?? remoteFileName,
  };
}

/** If an earlier unconfirmed revision may have arrived, any field may differ from the server's. */
function toPatch(record: OldRecord, report: OldReport) {
  const { server, submittedPhotos } = report;
  const listFileNames = (photos: OldPhoto[]) =>
    photos.map((photo) => addFileNames(photo, report).fileName);
  const base = server ?? record;
  const hasKnownBase = record.revision <= (server?.revision ?? 0) + 1;
  const changedNames = FIELD_GROUPS.filter(
    (names) => !hasKnownBase || names.some((name) => record[name] !== base[name]),
  ).flat();
  const [fileNames, baseFileNames] = [listFileNames(record.photos), listFileNames(base.photos)];
  return {
    changedFields: Object.fromEntries(changedNames.map((name) => [name, record[name]])),
    addedFileNames: [...new Set(listFileNames(submittedPhotos))].filter(
      (name) => fileNames.includes(name) && !(hasKnownBase && baseFileNames.includes(name)),
    ),
    removedFileNames: [...baseFileNames, ...listFileNames(submittedPhotos)].filter(
      (name) => !fileNames.includes(name),
    ),
  };
}

function toPendingSubmission(record: OldRecord, report: OldReport, submissionId: string) {
  const isGearAsked = record.status === 'entangled' && record.group === 'turtle';
  const initialRecord = {
    ...record,
    gear: isGearAsked ? (report.snapshot?.gear ?? null) : null,
    speciesHint: null,
    timeEstimated: false,
    photos: record.photos.map((photo) => addFileNames(photo, report)),
  };
  return {
    ...toPatch(record, report),
    submissionId,
    // The time of Submit was not stored. This is the latest known time near it.
    submittedAt: report.server?.updatedAt ?? report.createdAt,
    initialRecord: report.server ? null : initialRecord,
    precedingUpdateIds: [],
    lostCopy: null,
  };
}

/** The times of a record that the server has never confirmed came from the device clock. */
function toClockReadings({ observedAt, photos }: OldRecord) {
  const times = [observedAt, ...photos.map(({ takenAt }) => takenAt)];
  const deviceTime = Math.max(...times.map(Date.parse));
  const reading = { deviceTime, launchId: '', uptime: 0, offsetMs: 0, earliestTime: null };
  return Object.fromEntries(times.map((time) => [time, reading]));
}

function migrateReport(report: OldReport, submissionId: string) {
  const { lateEdit, outbid, outgoing, revision, snapshot, submittedPhotos, ...unchanged } = report;
  const { server } = report;
  // The queue turns a late edit into a correction when the server refuses it again.
  const unsentRecord = outgoing ?? lateEdit;
  const isUnsent = (photo: OldPhoto) => unsentRecord?.photos.some(({ id }) => id === photo.id);
  const hasStoredPhoto = server?.photos.some(({ stored }) => stored === 'full');
  return {
    ...unchanged,
    baseForm: snapshot,
    pending: unsentRecord && toPendingSubmission(unsentRecord, report, submissionId),
    updateDraft: null,
    pendingUpdates: [],
    // The last copy of a file is the one that an edit sends.
    localPhotos: [
      ...submittedPhotos.filter((photo) => !isUnsent(photo)),
      ...submittedPhotos.filter(isUnsent),
    ],
    withdrawnPhotoIds: [],
    photosStoredAt:
      server && hasStoredPhoto && submittedPhotos.length > 0 ? Date.parse(server.updatedAt) : null,
    releasedFileNames: [],
    clockReadings: outgoing && !server ? toClockReadings(outgoing) : {},
    unseenNotice: report.unseenNotice && report.photoFaults.length > 0,
  };
}

// A version 4 UUID. It is random because a second phone may hold an edit of the same report.
const RANDOM_UUID = `lower(printf('%s-%s-4%.3s-8%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
  hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

export async function migrateReportsToPatches(sql: Sql): Promise<void> {
  const rows = await sql.all<{ id: string; json: string; submissionId: string }>(
    `SELECT id, json, ${RANDOM_UUID} AS submissionId FROM reports`,
  );
  for (const { id, json, submissionId } of rows) {
    const migratedJson = JSON.stringify(migrateReport(JSON.parse(json), submissionId));
    await sql.run('UPDATE reports SET json = ? WHERE id = ?', [migratedJson, id]);
    await sql.run("UPDATE jobs SET subject = ? WHERE report_id = ? AND kind = 'record'", [
      submissionId,
      id,
    ]);
  }
}

import { randomBytes, randomUUID } from 'node:crypto';
import type { Species } from '@tidecall/core/content/schemas';
import { metresBetween } from '@tidecall/core/position/distance';
import type { Report, ReportPhoto, StateChange } from '@tidecall/core/reports/answer-schemas';
import {
  applyCorrections,
  listAllPhotos,
  listUpdates,
} from '@tidecall/core/reports/current-report';
import { listUnlistedPhotoIds } from '@tidecall/core/reports/entry-rules';
import type { UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import { EMPTY_FINDINGS, type Findings } from '@tidecall/core/reports/findings';
import { makeRefCode } from '@tidecall/core/reports/ref-code';
import { pickReportFields, type ReportFields } from '@tidecall/core/reports/report-fields';
import type { ListedPhoto, Submission } from '@tidecall/core/reports/request-schemas';
import { becomesSubmitted, listEditedFields } from '@tidecall/core/reports/revision-rules';
import { planStepsTo, type PlannedStep } from '@tidecall/core/reports/state-machine';
import { needsResponse } from '@tidecall/core/reports/urgency';
import type { PhotoKind, State } from '@tidecall/core/reports/vocabulary';

const REALERT_DISTANCE_M = 500;

interface Upload {
  reportId: string;
  photoId: string;
  kind: PhotoKind;
  storageKey: string;
  bytes: Uint8Array;
}

interface Alert {
  reportId: string;
  change: 'new' | 'changed' | 'update' | 'withdrawn';
}

export interface ReportRow {
  /** As submitted, with the team entries too. */
  report: Report;
  seq: number;
  observedAtAsSent: string;
  formerUserId: string | null;
  lastKnownState: State | null;
  leadId: string | null;
  /** The report's own, even while it is linked. */
  findings: Findings;
  authorIdByEntryId: Record<string, string | null>;
  /** Each upload that was stored, in order. A repeat or a late preview adds none. */
  uploads: Upload[];
  /** The report as reviewers were last alerted to it. */
  alerted?: ReportFields;
}

type AcceptedSubmission = { revision: number; observedAt: string };

export const createReportTables = () => ({
  rows: new Map<string, ReportRow>(),
  /** By report id; or by user id and report id, for a deletion that came before its report. */
  tombstones: new Map<string, { formerUserId: string | null }>(),
});

/** What each write does to the fake's tables. Who may write is decided elsewhere. */
export function createReportStore(
  { rows, tombstones }: ReturnType<typeof createReportTables>,
  readKnownSpecies: (id: string | null, field?: string, group?: string) => Species | undefined,
  now: () => Date,
) {
  const alerts: Alert[] = [];
  let lastSeq = 0;

  const listRows = () => [...rows.values()];
  const getLead = (row: ReportRow) => rows.get(row.leadId ?? row.report.id)!;
  /** `row` and the reports linked to it. */
  const listMembers = (row: ReportRow) =>
    listRows().filter((other) => getLead(other) === getLead(row));
  const markUpdated = ({ report }: ReportRow) => (report.updatedAt = now().toISOString());

  function isResponseNeeded({ report }: ReportRow): boolean {
    const current = applyCorrections(report);
    return needsResponse(current, readKnownSpecies(current.speciesId));
  }

  function sendAlert(row: ReportRow, change: Alert['change']) {
    alerts.push({ reportId: row.report.id, change });
    row.alerted =
      change === 'withdrawn' ? undefined : pickReportFields(applyCorrections(row.report));
  }

  function alertIfChanged(row: ReportRow) {
    const { alerted, report } = row;
    if (!rows.has(report.id) || !isResponseNeeded(row))
      return alerted && sendAlert(row, 'withdrawn');
    if (!alerted) return sendAlert(row, 'new');
    const hasMoved = metresBetween(alerted, report) > REALERT_DISTANCE_M;
    if (hasMoved || alerted.status !== report.status) sendAlert(row, 'changed');
  }

  function applySteps(
    row: ReportRow,
    steps: (PlannedStep & Partial<StateChange>)[],
    actorId: string | null,
  ) {
    const { report } = row;
    for (const step of steps) {
      const byUserId = step.to === 'submitted' ? report.userId : actorId;
      const defaults = {
        id: randomUUID(),
        reportId: report.id,
        byUserId,
        byName: null,
        note: null,
      };
      report.history.push({ ...defaults, ...step, at: markUpdated(row) });
      report.state = step.to;
    }
  }

  function submitIfComplete(row: ReportRow) {
    const { state, photos, userId } = row.report;
    markUpdated(row);
    if (becomesSubmitted(state, photos)) applySteps(row, planStepsTo(state, 'submitted'), userId);
  }

  function buildPhotos({ report }: ReportRow, listedPhotos: ListedPhoto[]): ReportPhoto[] {
    const findPhoto = (photoId: string | null) =>
      listAllPhotos(report).find(({ id }) => id === photoId);
    return listedPhotos.map(({ replacesId = null, ...listed }) => {
      const storageKey = findPhoto(replacesId)?.storageKey ?? null;
      const stored = storageKey ? 'preview' : 'none';
      return (
        findPhoto(listed.id) ?? { ...listed, reportId: report.id, replacesId, storageKey, stored }
      );
    });
  }

  function deleteUnusedUploads(row: ReportRow) {
    const photos = listAllPhotos(row.report);
    row.uploads = row.uploads.filter((upload) =>
      photos.some(
        ({ id, storageKey }) => id === upload.photoId || storageKey === upload.storageKey,
      ),
    );
  }

  function applySubmission(
    row: ReportRow,
    sent: Submission,
    { revision, observedAt }: AcceptedSubmission,
  ) {
    const updatePhotos = listUpdates(row.report).flatMap(({ photos }) => photos);
    Object.assign(row.report, pickReportFields(sent), {
      revision,
      observedAt,
      submissionId: sent.submissionId ?? null,
      photos: buildPhotos(row, sent.photos).filter((photo) => !updatePhotos.includes(photo)),
    });
    row.observedAtAsSent = sent.observedAt;
    deleteUnusedUploads(row);
    submitIfComplete(row);
  }

  function createReport(userId: string, sent: Submission, accepted: AcceptedSubmission): ReportRow {
    const at = now().toISOString();
    const isCodeTaken = listRows().some(({ report }) => report.refCode === sent.refCode);
    const row: ReportRow = {
      report: {
        ...pickReportFields(sent),
        id: sent.id,
        refCode: isCodeTaken ? makeRefCode(randomBytes) : sent.refCode,
        userId,
        revision: accepted.revision,
        submissionId: null,
        state: 'queued',
        receivedAt: at,
        createdAt: at,
        updatedAt: at,
        photos: [],
        history: [],
        edits: [],
        entries: [],
      },
      seq: ++lastSeq,
      observedAtAsSent: sent.observedAt,
      formerUserId: null,
      lastKnownState: sent.lastKnownState ?? null,
      leadId: null,
      findings: EMPTY_FINDINGS,
      authorIdByEntryId: {},
      uploads: [],
    };
    rows.set(sent.id, row);
    applySubmission(row, sent, accepted);
    if (sent.lastKnownState !== 'closed') alertIfChanged(row);
    return row;
  }

  function reviseReport(row: ReportRow, sent: Submission, accepted: AcceptedSubmission) {
    const { report } = row;
    const before = { ...applyCorrections(report) };
    applySubmission(row, sent, accepted);
    const changedFields = listEditedFields(before, report);
    const { revision, submissionId, updatedAt: at } = report;
    if (changedFields.length > 0) {
      report.edits.push({
        revision,
        submissionId,
        at,
        changedFields,
        previousStatus: before.status,
      });
    }
    row.lastKnownState = sent.lastKnownState ?? row.lastKnownState;
    if (sent.lastKnownState !== 'closed') alertIfChanged(row);
  }

  function appendEntry(row: ReportRow, fields: any, authorId: string | null) {
    const entry = { id: randomUUID(), ...fields, at: markUpdated(row), byName: null };
    row.report.entries.push(entry);
    row.authorIdByEntryId[entry.id] = authorId;
  }

  function addUpdate(row: ReportRow, sent: UpdateRequest) {
    const { report } = row;
    const { photos, removedPhotoIds, previousUpdateId, lastKnownState, ...update } = sent;
    const neededResponse = isResponseNeeded(row);
    const unlistedIds = listUnlistedPhotoIds(listAllPhotos(report), sent);
    appendEntry(row, { ...update, photos: buildPhotos(row, photos) }, report.userId);
    for (const parent of [report, ...listUpdates(report)]) {
      parent.photos = parent.photos.filter(({ id }) => !unlistedIds.includes(id));
    }
    submitIfComplete(row);

    if (lastKnownState === 'closed') return;
    if (row.alerted) sendAlert(row, 'update');
    else if (!neededResponse && isResponseNeeded(row)) sendAlert(row, 'new');
  }

  return {
    rows,
    tombstones,
    alerts,
    readKnownSpecies,
    listRows,
    getLead,
    listMembers,
    isResponseNeeded,
    markUpdated,
    alertIfChanged,
    applySteps,
    submitIfComplete,
    createReport,
    reviseReport,
    appendEntry,
    addUpdate,
  };
}

export type ReportStore = ReturnType<typeof createReportStore>;

import type { Profile } from '@tidecall/core/accounts/schemas';
import type { Report, ReportPage } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections, listAllPhotos } from '@tidecall/core/reports/current-report';
import { correctsAnimal, isOutOfOrder, planUpdate } from '@tidecall/core/reports/entry-rules';
import { entryRequestSchema, type EntryRequest } from '@tidecall/core/reports/entry-schemas';
import {
  photoUploadSchema,
  reportPathSchema,
  reportQuerySchema,
  submissionSchema,
  viewQuerySchema,
} from '@tidecall/core/reports/request-schemas';
import {
  improvesOn,
  keepOmittedFields,
  planSubmission,
} from '@tidecall/core/reports/revision-rules';
import { getUrgencyRank } from '@tidecall/core/reports/urgency';
import * as v from 'valibot';
import type { FakeAccounts } from './fake-accounts';
import { parse, Refusal } from './refusal';
import { deleteReportRow } from './report-deletion';
import type { ReportRow, ReportStore } from './report-store';
import type { ReportViews } from './report-views';

type Token = string | undefined;

// Exceeds any `seq`, so that a rank and a `seq` make one sort key.
const RANK_STRIDE = 1e9;
const cursorSchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.toNumber(), v.integer())),
});

export const parseReportId = (id: string) => parse(reportPathSchema, { id }).id;

/** The routes that a reporter can call. */
export function createFakeReports(
  accounts: FakeAccounts,
  store: ReportStore,
  views: ReportViews,
  now: () => Date,
) {
  const { serialiseForReporter, serialiseForReviewer } = views;
  const authenticateSender = (token: Token) =>
    accounts.authenticate(token, { acceptsBackgroundToken: true });
  const findTombstone = (user: Profile, id: string) =>
    store.tombstones.get(id) ?? store.tombstones.get(`${user.id} ${id}`);

  function findReadableRow(user: Profile, id: string): ReportRow {
    const row = store.rows.get(id);
    if (row && (user.role === 'reviewer' || row.report.userId === user.id)) return row;
    const deletion = row?.report.userId ? undefined : (row ?? findTombstone(user, id));
    const isDeletedByCaller =
      deletion?.formerUserId === user.id ||
      (deletion?.formerUserId === null && user.role === 'reporter');
    throw new Refusal(isDeletedByCaller ? 'report_deleted' : 'not_found');
  }

  function findOwnRow(user: Profile, id: string): ReportRow | 'deleted' | undefined {
    const row = store.rows.get(id);
    if (row?.report.userId === user.id) return row;
    if (row?.report.userId) throw new Refusal('not_found');
    return (row ?? findTombstone(user, id)) && 'deleted';
  }

  function requireOwnRow(user: Profile, id: string): ReportRow {
    const row = findOwnRow(user, id);
    if (typeof row !== 'object') throw new Refusal(row ? 'report_deleted' : 'not_found');
    return row;
  }

  function findRowForEntry(user: Profile, id: string, kind: EntryRequest['kind']): ReportRow {
    const row = store.rows.get(id);
    if (row && user.role === 'reviewer') {
      const { userId } = row.report;
      if (kind === 'note' || (kind === 'message' && userId)) return row;
      if (userId && userId !== user.id) throw new Refusal('not_allowed');
    }
    const ownRow = requireOwnRow(user, id);
    if (kind !== 'update') throw new Refusal('not_allowed');
    return ownRow;
  }

  return {
    authenticateSender,

    /** The report as the upload routes see it. */
    getWritableReport: (token: Token, id: string): Report =>
      requireOwnRow(authenticateSender(token), id).report,

    submitReport(token: Token, body: unknown): { created: boolean; report: Report } {
      const user = authenticateSender(token);
      const sent = parse(submissionSchema, body);
      const row = findOwnRow(user, sent.id);
      if (row === 'deleted') throw new Refusal('report_deleted');
      const stored = row && { ...row.report, observedAtAsSent: row.observedAtAsSent };
      const plan = planSubmission(stored, sent, now());
      if (plan.action === 'repeat') return { created: false, report: serialiseForReporter(row!) };
      if (plan.action === 'too_late') throw new Refusal('already_acknowledged');
      if (plan.action === 'bad_time') {
        throw new Refusal('validation_failed', { observedAt: plan.reason });
      }
      store.readKnownSpecies(sent.speciesId, 'speciesId', sent.group);
      if (row) {
        const edit = keepOmittedFields(applyCorrections(row.report), sent, Object.keys(body!));
        store.reviseReport(row, edit, plan);
      }
      const report = serialiseForReporter(row ?? store.createReport(user.id, sent, plan));
      return { created: !row, report };
    },

    addEntry(token: Token, reportId: string, body: unknown): { created: boolean; report: Report } {
      const user = authenticateSender(token);
      const entry = parse(entryRequestSchema, body);
      const row = findRowForEntry(user, parseReportId(reportId), entry.kind);
      const serialise = entry.kind === 'update' ? serialiseForReporter : serialiseForReviewer;
      const existing = row.report.entries.find(({ id }) => id === entry.id);
      if (existing?.kind === entry.kind) return { created: false, report: serialise(row) };
      if (existing) throw new Refusal('validation_failed', { id: 'taken' });
      if (isOutOfOrder(row.report.entries, entry))
        return { created: false, report: serialise(row) };

      if (entry.kind === 'update') {
        const plan = planUpdate(row.report, entry, now());
        if (!plan.ok) throw new Refusal('validation_failed', plan.fields);
        if (correctsAnimal(entry)) {
          const corrected = { ...applyCorrections(row.report), ...entry.correctedFields };
          store.readKnownSpecies(corrected.speciesId, 'correctedFields', corrected.group);
        }
        store.addUpdate(row, plan.update);
      } else {
        store.appendEntry(row, entry, user.id);
      }
      return { created: true, report: serialise(row) };
    },

    uploadPhoto(token: Token, reportId: string, fields: unknown, bytes: Uint8Array) {
      const row = requireOwnRow(authenticateSender(token), parseReportId(reportId));
      const { id, kind } = parse(photoUploadSchema, fields);
      const photo = listAllPhotos(row.report).find((listed) => listed.id === id);
      if (!photo) throw new Refusal('photo_not_listed');
      if (improvesOn(photo.stored, kind)) {
        const storageKey = `${reportId}/${id}-${kind}.jpg`;
        Object.assign(photo, { stored: kind, storageKey });
        row.uploads.push({ reportId, photoId: id, kind, storageKey, bytes });
        store.submitIfComplete(row);
      }
      return { storageKey: photo.storageKey! };
    },

    getPhoto(token: Token, reportId: string, photoId: string): Uint8Array {
      const { report, uploads } = findReadableRow(
        accounts.authenticate(token),
        parseReportId(reportId),
      );
      const photo = listAllPhotos(report).find(({ id }) => id === photoId);
      const upload = uploads.find(({ storageKey }) => storageKey === photo?.storageKey);
      if (!upload) throw new Refusal('not_found');
      return upload.bytes;
    },

    getReport(token: Token, id: string, query: unknown = {}): Report {
      const user = accounts.authenticate(token);
      const role = parse(viewQuerySchema, query).mine ? 'reporter' : user.role;
      const row = findReadableRow({ ...user, role }, parseReportId(id));
      return role === 'reviewer' ? serialiseForReviewer(row) : serialiseForReporter(row);
    },

    /** `query` is as on the wire: `{ mine: '1' }`, `{ state: 'queued,submitted' }`. */
    listReports(token: Token, query: unknown): ReportPage {
      const user = accounts.authenticate(token);
      const { mine, order, limit, ...filter } = parse(reportQuerySchema, query);
      if (!mine) accounts.authenticateReviewer(token);
      const { cursor = -Infinity } = parse(cursorSchema, filter);
      const getSortKey = (row: ReportRow) =>
        order === 'urgency'
          ? getUrgencyRank(views.getEffectiveReport(row)) * RANK_STRIDE + row.seq
          : -row.seq;
      const rows = views
        .filterRows(filter, { followsFindings: !mine })
        .filter((row) => getSortKey(row) > cursor && (!mine || row.report.userId === user.id))
        .sort((first, second) => getSortKey(first) - getSortKey(second));
      return {
        items: rows.slice(0, limit).map(mine ? serialiseForReporter : serialiseForReviewer),
        nextCursor: rows.length > limit ? String(getSortKey(rows[limit - 1])) : null,
      };
    },

    deleteReport(token: Token, reportId: string): void {
      const user = accounts.authenticate(token);
      const id = parseReportId(reportId);
      const row = findOwnRow(user, id);
      if (!row) store.tombstones.set(`${user.id} ${id}`, { formerUserId: user.id });
      else if (row !== 'deleted') deleteReportRow(store, row, user);
    },
  };
}

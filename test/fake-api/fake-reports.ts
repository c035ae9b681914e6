import type { Profile } from '@tidecall/core/accounts/schemas';
import type { Report, ReportPage } from '@tidecall/core/reports/answer-schemas';
import {
  photoUploadSchema,
  reportFilterSchema,
  reportPathSchema,
  reportQuerySchema,
  stateMoveSchema,
  submissionSchema,
  type ReportFilter,
} from '@tidecall/core/reports/request-schemas';
import { improvesOn, planSubmission } from '@tidecall/core/reports/revision-rules';
import { planReviewerMove } from '@tidecall/core/reports/state-machine';
import { z } from 'zod';
import type { FakeAccounts } from './fake-accounts';
import { parse, Refusal } from './refusal';
import type { Entry, ReportStore } from './report-store';

type Token = string | undefined;

const cursorSchema = z.object({ cursor: z.coerce.number().int().default(Infinity) });

function matches(report: Report, filter: ReportFilter): boolean {
  return (
    (filter.state?.includes(report.state) ?? true) &&
    (filter.status?.includes(report.status) ?? true) &&
    report.observedAt >= (filter.from ?? report.observedAt) &&
    report.observedAt <= (filter.to ?? report.observedAt) &&
    report.refCode === (filter.refCode ?? report.refCode)
  );
}

export function createFakeReports(
  accounts: FakeAccounts,
  store: ReportStore,
  speciesEverExisted: (id: string) => boolean,
  now: () => Date,
) {
  const deleted = new Set<string>();

  function reviewer(token: Token): Profile {
    const user = accounts.caller(token);
    if (user.role !== 'reviewer') throw new Refusal('not_allowed');
    return user;
  }

  function visibleTo(user: Profile, id: string): Entry {
    const entry = store.entries.get(parse(reportPathSchema, { id }).id);
    if (entry && (user.role === 'reviewer' || entry.report.userId === user.id)) return entry;
    throw new Refusal('not_found');
  }

  function ownedBy(user: Profile, id: string): Entry | undefined {
    if (deleted.has(`${user.id} ${id}`)) throw new Refusal('report_deleted');
    const entry = store.entries.get(id);
    if (entry && entry.report.userId !== user.id) throw new Refusal('not_found');
    return entry;
  }

  function present({ report }: Entry, user: Profile): Report {
    const nameOf = user.role === 'reviewer' ? accounts.nameOf : () => null;
    return {
      ...report,
      photos: report.photos.map((photo) => ({ ...photo })),
      history: report.history.map((change) => ({ ...change, byName: nameOf(change.byUserId) })),
    };
  }

  const newestFirst = (filter: ReportFilter) =>
    [...store.entries.values()].reverse().filter(({ report }) => matches(report, filter));

  return {
    submitReport(token: Token, body: unknown): { created: boolean; report: Report } {
      const user = accounts.caller(token);
      const sent = parse(submissionSchema, body);
      const entry = ownedBy(user, sent.id);
      const stored = entry && { ...entry.report, observedAtAsSent: entry.observedAtAsSent };
      const plan = planSubmission(stored, sent, now());
      if (plan.action === 'repeat') return { created: false, report: present(entry!, user) };
      if (plan.action === 'too_late') throw new Refusal('already_acknowledged');
      if (plan.action === 'bad_time') {
        throw new Refusal('validation_failed', { observedAt: plan.reason });
      }
      if (sent.speciesId !== null && !speciesEverExisted(sent.speciesId)) {
        throw new Refusal('validation_failed', { speciesId: 'unknown_species' });
      }
      if (entry) store.revise(entry, sent, plan.observedAt);
      const report = present(entry ?? store.create(user.id, sent, plan.observedAt), user);
      return { created: !entry, report };
    },

    uploadPhoto(token: Token, reportId: string, fields: unknown, bytes: Uint8Array) {
      const entry = ownedBy(accounts.caller(token), parse(reportPathSchema, { id: reportId }).id);
      if (!entry) throw new Refusal('not_found');
      const { id, kind } = parse(photoUploadSchema, fields);
      const photo = entry.report.photos.find((listed) => listed.id === id);
      if (!photo) throw new Refusal('photo_not_listed');
      if (improvesOn(photo.stored, kind)) {
        Object.assign(photo, { stored: kind, storageKey: `${reportId}/${id}-${kind}.jpg` });
        entry.uploads.push({ reportId, photoId: id, kind, bytes });
        store.submitIfComplete(entry);
      }
      return { storageKey: photo.storageKey! };
    },

    getPhoto(token: Token, reportId: string, photoId: string): Uint8Array {
      const { uploads } = visibleTo(accounts.caller(token), reportId);
      const best = uploads.findLast((upload) => upload.photoId === photoId);
      if (!best) throw new Refusal('not_found');
      return best.bytes;
    },

    getReport(token: Token, id: string): Report {
      const user = accounts.caller(token);
      return present(visibleTo(user, id), user);
    },

    /** `query` is as on the wire: `{ mine: '1' }`, `{ state: 'queued,submitted' }`. */
    listReports(token: Token, query: unknown): ReportPage {
      const user = accounts.caller(token);
      const { mine, limit, ...filter } = parse(reportQuerySchema, query);
      if (!mine) reviewer(token);
      const { cursor } = parse(cursorSchema, filter);
      const found = newestFirst(filter).filter(
        ({ arrival, report }) => arrival < cursor && (!mine || report.userId === user.id),
      );
      return {
        items: found.slice(0, limit).map((entry) => present(entry, user)),
        nextCursor: found.length > limit ? String(found[limit - 1]!.arrival) : null,
      };
    },

    exportReports(token: Token, query: unknown): Report[] {
      const user = reviewer(token);
      return newestFirst(parse(reportFilterSchema, query)).map((entry) => present(entry, user));
    },

    moveState(token: Token, id: string, body: unknown): Report {
      const user = reviewer(token);
      const move = parse(stateMoveSchema, body);
      const entry = visibleTo(user, id);
      if (entry.report.history.some((change) => change.id === move.id)) return present(entry, user);
      const plan = planReviewerMove(entry.report.state, move);
      if (!plan.ok) {
        throw plan.reason === 'illegal'
          ? new Refusal('validation_failed', { to: 'invalid' })
          : new Refusal('state_out_of_date');
      }
      for (const step of plan.steps) {
        const asked = step.to === move.to && { id: move.id, note: move.note || null };
        store.step(entry, { ...step, ...asked, byUserId: user.id });
      }
      return present(entry, user);
    },

    deleteReport(token: Token, reportId: string): void {
      const user = accounts.caller(token);
      const { id } = parse(reportPathSchema, { id: reportId });
      if (deleted.has(`${user.id} ${id}`)) return;
      const entry = ownedBy(user, id);
      deleted.add(`${user.id} ${id}`);
      if (entry) store.remove(entry);
    },
  };
}

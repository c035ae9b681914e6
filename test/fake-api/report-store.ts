import { randomBytes, randomUUID } from 'node:crypto';
import type { Report, StateChange } from '@tidecall/core/reports/answer-schemas';
import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import {
  alertChange,
  becomesSubmitted,
  type AlertChange,
  type AlertSubject,
} from '@tidecall/core/reports/revision-rules';
import { deletionOutcome, SUBMISSION_STEP, type Step } from '@tidecall/core/reports/state-machine';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';

interface Upload {
  reportId: string;
  photoId: string;
  kind: PhotoKind;
  bytes: Uint8Array;
}

export interface Entry {
  report: Report;
  arrival: number;
  observedAtAsSent: string;
  /** Each upload that was stored, in order. A repeat or a late preview adds none. */
  uploads: Upload[];
  alerted?: AlertSubject;
}

/** The fake's tables, and what each write does to them. Who may write is decided elsewhere. */
export function createReportStore(now: () => Date) {
  const entries = new Map<string, Entry>();
  const alerts: { reportId: string; change: AlertChange }[] = [];
  let arrivals = 0;

  function alertIfChanged(entry: Entry, current: Report | undefined) {
    const change = alertChange(entry.alerted, current);
    if (!change) return;
    alerts.push({ reportId: entry.report.id, change });
    entry.alerted = change === 'withdrawn' ? undefined : { ...entry.report };
  }

  function step({ report }: Entry, change: Step & Partial<StateChange>) {
    const at = now().toISOString();
    const defaults = { id: randomUUID(), byUserId: report.userId, byName: null, note: null };
    report.history.push({ ...defaults, ...change, reportId: report.id, at });
    Object.assign(report, { state: change.to, updatedAt: at });
  }

  function submitIfComplete(entry: Entry) {
    const { state, photos } = entry.report;
    if (becomesSubmitted(state, photos)) step(entry, SUBMISSION_STEP);
  }

  function revise(entry: Entry, sent: Submission, observedAt: string) {
    const { report } = entry;
    const photos = sent.photos.map(
      (listed) =>
        report.photos.find(({ id }) => id === listed.id) ?? {
          ...listed,
          reportId: report.id,
          storageKey: null,
          stored: 'none',
        },
    );
    const updatedAt = now().toISOString();
    Object.assign(report, { ...sent, refCode: report.refCode, observedAt, photos, updatedAt });
    entry.observedAtAsSent = sent.observedAt;
    entry.uploads = entry.uploads.filter(({ photoId }) => photos.some(({ id }) => id === photoId));
    submitIfComplete(entry);
    alertIfChanged(entry, report);
  }

  function create(userId: string, sent: Submission, observedAt: string): Entry {
    const at = now().toISOString();
    const taken = [...entries.values()].some(({ report }) => report.refCode === sent.refCode);
    const report: Report = {
      ...sent,
      refCode: taken ? makeRefCode(randomBytes) : sent.refCode,
      userId,
      state: 'queued',
      receivedAt: at,
      createdAt: at,
      updatedAt: at,
      photos: [],
      history: [],
    };
    const entry = { report, arrival: ++arrivals, observedAtAsSent: sent.observedAt, uploads: [] };
    entries.set(report.id, entry);
    revise(entry, sent, observedAt);
    return entry;
  }

  function remove(entry: Entry) {
    const { report } = entry;
    if (deletionOutcome(report.state) === 'erased') {
      entries.delete(report.id);
      return alertIfChanged(entry, undefined);
    }
    for (const change of report.history) {
      if (change.byUserId === report.userId) change.byUserId = null;
    }
    Object.assign(report, { userId: null, contactName: '', contactPhone: '' });
  }

  function forgetUser(userId: string) {
    for (const entry of entries.values()) {
      for (const change of entry.report.history) {
        if (change.byUserId === userId) change.byUserId = null;
      }
      if (entry.report.userId !== userId) continue;
      remove(entry);
      Object.assign(entry.report, { notes: '', photos: [] });
      entry.uploads = [];
    }
  }

  return { entries, alerts, create, revise, step, submitIfComplete, remove, forgetUser };
}

export type ReportStore = ReturnType<typeof createReportStore>;

import { NO_CONTENT } from '@tidecall/core/content/delta';
import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import { speciesSchema, type Content } from '@tidecall/core/content/schemas';
import { reportSchema, type Report, type UpdateEntry } from '@tidecall/core/reports/answer-schemas';
import { getLatestPosition, listUpdates } from '@tidecall/core/reports/current-report';
import type { State } from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';
import { readServedContent } from '../content/editions';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { serialiseForReporter } from '../reports/serialise-report';
import { selectReports, type StoredReport } from '../reports/sql/reports';

/** All that an alert may say. It shows on a locked screen, so it holds nothing about the reporter. */
export const summarySchema = v.object({
  ...v.pick(reportSchema, [
    'id',
    'refCode',
    'status',
    'group',
    'speciesHint',
    'gear',
    'count',
    'setting',
    'lat',
    'lng',
    'accuracyM',
    'locationEstimated',
    'observedAt',
    'timeEstimated',
  ]).entries,
  speciesName: v.optional(speciesSchema.entries.commonName),
  // Release 1.0.0 stored summaries of incidents only.
  needsResponse: v.optional(v.boolean(), true),
});
export type Summary = v.InferOutput<typeof summarySchema>;
export type StoredSummary = v.InferInput<typeof summarySchema>;

/** An update without its text. */
export type UpdateSummary = Pick<UpdateEntry, 'change' | 'observedAt'>;

/** A report as it stands now, after its corrections and at its latest position and time. */
export interface ReportSnapshot {
  summary: Summary;
  state: State;
  /** Oldest first. */
  updates: UpdateSummary[];
  /** When a reviewer last wrote a message or a state note, if ever. */
  latestMessageAt: Date | undefined;
}

function findLatestMessageTime({ entries, history }: Report): Date | undefined {
  const times = [
    ...entries.filter(({ kind }) => kind === 'message'),
    ...history.filter(({ note }) => note),
  ].map(({ at }) => Date.parse(at));
  return times.length > 0 ? new Date(Math.max(...times)) : undefined;
}

function createSnapshot(stored: StoredReport, content: Content): ReportSnapshot {
  const report = serialiseForReporter(stored);
  const position = getLatestPosition(report);
  return {
    summary: v.parse(summarySchema, {
      ...stored,
      ...position,
      timeEstimated:
        stored.timeEstimated && position.observedAt === stored.observedAt.toISOString(),
      speciesName: findReportedSpecies(content, stored.speciesId)?.commonName,
    }),
    state: stored.state,
    updates: listUpdates(report).map(({ change, observedAt }) => ({ change, observedAt })),
    latestMessageAt: findLatestMessageTime(report),
  };
}

/** Returns a snapshot of each of `reportIds` that exists, by report id. */
export async function readReportSnapshots(
  db: Database,
  reportIds: string[],
): Promise<Map<string, ReportSnapshot>> {
  const reports = await selectReports(db).where('id', '=', anyOf(reportIds)).execute();
  const hasSpecies = reports.some(({ speciesId }) => speciesId);
  const content = hasSpecies ? await readServedContent(db) : NO_CONTENT;
  return new Map(reports.map((report) => [report.id, createSnapshot(report, content)]));
}

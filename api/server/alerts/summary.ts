import { NO_CONTENT } from '@tidecall/core/content/delta';
import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import { speciesSchema, type Content } from '@tidecall/core/content/schemas';
import { reportSchema, type Report, type UpdateEntry } from '@tidecall/core/reports/answer-schemas';
import { getLatestPosition, listUpdates } from '@tidecall/core/reports/current-report';
import type { State } from '@tidecall/core/reports/vocabulary';
import { z } from 'zod';
import { readServedContent } from '../content/editions';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { serialiseForReporter } from '../reports/serialise-report';
import { selectReports, type StoredReport } from '../reports/sql/reports';

/** All that an alert may say. It shows on a locked screen, so it holds nothing about the reporter. */
export const summarySchema = reportSchema
  .pick({
    id: true,
    refCode: true,
    status: true,
    group: true,
    speciesHint: true,
    gear: true,
    count: true,
    setting: true,
    lat: true,
    lng: true,
    accuracyM: true,
    locationEstimated: true,
    observedAt: true,
    timeEstimated: true,
  })
  .extend({
    speciesName: speciesSchema.shape.commonName.optional(),
    // Release 1.0.0 stored summaries of incidents only.
    needsResponse: z.boolean().default(true),
  });
export type Summary = z.output<typeof summarySchema>;
export type StoredSummary = z.input<typeof summarySchema>;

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
    summary: summarySchema.parse({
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

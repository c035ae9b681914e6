import { speciesSchema } from '@tidecall/core/content/schemas';
import { reportSchema } from '@tidecall/core/reports/answer-schemas';
import type { z } from 'zod';
import { readChanges } from '../content/editions';
import type { Database } from '../db/database';

/** All that an alert may say. It shows on a locked screen, so it holds nothing about the reporter. */
export const summarySchema = reportSchema
  .pick({
    id: true,
    refCode: true,
    status: true,
    group: true,
    count: true,
    setting: true,
    lat: true,
    lng: true,
    accuracyM: true,
    locationEstimated: true,
    observedAt: true,
  })
  .extend({ speciesName: speciesSchema.shape.commonName.optional() });
export type Summary = z.infer<typeof summarySchema>;

export async function readSummary(db: Database, reportId: string): Promise<Summary | undefined> {
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirst();
  if (!report) return undefined;
  const guide = report.speciesId ? (await readChanges(db)).species : [];
  return summarySchema.parse({
    ...report,
    observedAt: report.observedAt.toISOString(),
    speciesName: guide.find(({ id }) => id === report.speciesId)?.commonName,
  });
}

/** The incident as its latest alert gave it. */
export async function readAlerted(db: Database, reportId: string): Promise<Summary | undefined> {
  const alert = await db
    .selectFrom('alerts')
    .select('summary')
    .where('reportId', '=', reportId)
    .executeTakeFirst();
  return alert?.summary;
}

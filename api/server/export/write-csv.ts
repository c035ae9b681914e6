import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Species } from '@tidecall/core/content/schemas';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { stringify } from 'csv-stringify';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Arrival } from '../reports/cursor';
import { findReports } from '../reports/list-reports';
import { DARWIN_CORE_TERMS } from './darwin-core';

const BATCH_SIZE = 200;

/** By id: each species as the guide has it now, or else as an earlier edition had it. */
async function readSpeciesEver(db: Database): Promise<Map<string | null, Species>> {
  const { rows } = await sql<{ species: Species }>`
    select distinct on (species ->> 'id') species
    from content_editions, jsonb_array_elements(content -> 'species') as species
    order by species ->> 'id', cursor = (select cursor from content_state) desc
  `.execute(db);
  return new Map(rows.map(({ species }) => [species.id, species]));
}

/** Each batch is a query of its own, so a slow or vanished reader holds no connection. */
async function* rowsOf(db: Database, filter: ReportFilter) {
  const species = await readSpeciesEver(db);
  const cells = Object.values(DARWIN_CORE_TERMS);
  yield Object.keys(DARWIN_CORE_TERMS);
  let after: Arrival | undefined;
  do {
    const batch = await findReports(db, { ...filter, after, limit: BATCH_SIZE });
    for (const report of batch) {
      yield cells.map((cell) => cell(report, species.get(report.speciesId)));
    }
    after = batch[BATCH_SIZE - 1];
  } while (after);
}

export function writeReportsCsv(db: Database, filter: ReportFilter, to: Writable): Promise<void> {
  // Excel needs the BOM to read Chinese, and would run a note that begins like a formula.
  const csv = stringify({ bom: true, escape_formulas: true, quoted_match: '\r' });
  return pipeline(Readable.from(rowsOf(db, filter)), csv, to);
}

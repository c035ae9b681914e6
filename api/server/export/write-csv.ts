import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Species } from '@tidecall/core/content/schemas';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { stringify } from 'csv-stringify';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { DARWIN_CORE_TERMS } from './darwin-core';
import { iterateOccurrences } from './occurrences';

/** By id: each species as the guide has it now, or else as an earlier edition had it. */
async function readSpeciesEver(db: Database): Promise<Map<string | null, Species>> {
  const { rows } = await sql<{ species: Species }>`
    select distinct on (species ->> 'id') species
    from content_editions, jsonb_array_elements(content -> 'species') as species
    order by species ->> 'id', cursor = (select cursor from content_state) desc
  `.execute(db);
  return new Map(rows.map(({ species }) => [species.id, species]));
}

async function* generateRows(db: Database, filter: ReportFilter) {
  const speciesById = await readSpeciesEver(db);
  const cells = Object.values(DARWIN_CORE_TERMS);
  yield Object.keys(DARWIN_CORE_TERMS);
  for await (const report of iterateOccurrences(db, filter)) {
    const species = speciesById.get(report.effectiveSpeciesId);
    const reportedSpecies = speciesById.get(report.speciesId);
    yield cells.map((getCell) => getCell(report, species, reportedSpecies));
  }
}

export function writeReportsCsv(db: Database, filter: ReportFilter, to: Writable): Promise<void> {
  // Excel needs the BOM to read Chinese, and would run a note that begins like a formula.
  const csv = stringify({ bom: true, escape_formulas: true, quoted_match: '\r' });
  return pipeline(Readable.from(generateRows(db, filter)), csv, to);
}

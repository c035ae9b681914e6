import type { SummaryRow } from '@tidecall/core/reports/answer-schemas';
import { NON_OCCURRENCE_OUTCOMES } from '@tidecall/core/reports/findings';
import type { SummaryQuery } from '@tidecall/core/reports/request-schemas';
import { HONG_KONG_OFFSET } from '@tidecall/core/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

/**
 * Counts occurrences by Hong Kong month and taxon. Linked reports count once, under their lead, and
 * as an incident if any of them is one.
 */
export async function countReportsByMonth(
  db: Database,
  { from = '-infinity', to = 'infinity' }: SummaryQuery,
): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    select to_char(month, 'YYYY-MM') as month, "group", species_id,
      (total - incidents)::integer as sightings, incidents::integer
    from (
      select date_trunc('month', observed_at at time zone ${HONG_KONG_OFFSET}::interval) as month,
        effective_group as "group",
        effective_species_id as species_id,
        count(*) as total,
        count(*) filter (
          where outcome is distinct from 'sighting_accepted' and (status <> 'sighting' or id in (
            select lead_id from reports where lead_id is not null and status <> 'sighting'
          ))
        ) as incidents
      from reports
      where observed_at between ${from} and ${to}
        and lead_id is null
        and (outcome is null or outcome <> all(${NON_OCCURRENCE_OUTCOMES}))
      group by 1, 2, 3
    ) as counts
    order by 1, 2, 3 nulls first
  `.execute(db);
  return rows;
}

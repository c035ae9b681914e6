import type { ReportPage } from '@tidecall/core/reports/answer-schemas';
import type { ReportFilter, ReportQuery } from '@tidecall/core/reports/request-schemas';
import { STATES, STATUSES } from '@tidecall/core/reports/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { requireReviewer, type Caller } from '../middleware/authenticate';
import { readCursor, writeCursor, type Arrival } from './cursor';
import { selectReports, toReport, type StoredReport } from './read-report';

interface PageRequest extends ReportFilter {
  ownerId?: string;
  /** The last report of the page before. */
  after?: Arrival;
  limit: number;
}

/** With these, a filter on the time seen also narrows the range of arrivals that is read. */
const delay = (extreme: 'min' | 'max') =>
  sql`(select ${sql.raw(extreme)}(received_at - observed_at) from reports)`;
// In UTC, where an interval's day is always 24 hours.
const arrivalOf = (observedAt: string, extreme: 'min' | 'max') =>
  sql`(${observedAt}::timestamp + ${delay(extreme)}) at time zone 'UTC'`;

function pageIds(request: PageRequest): RawBuilder<string> {
  const { state = STATES, status = STATUSES, from, to, refCode, ownerId, after, limit } = request;
  const conditions = [
    from && sql`and observed_at >= ${from} and received_at >= ${arrivalOf(from, 'min')}`,
    to && sql`and observed_at <= ${to} and received_at <= ${arrivalOf(to, 'max')}`,
    refCode && sql`and ref_code = ${refCode}`,
    ownerId && sql`and user_id = ${ownerId}`,
    after &&
      sql`and received_at <= ${after.receivedAt}
          and (received_at < ${after.receivedAt} or seq < ${after.seq})`,
  ].flatMap((condition) => condition || []);
  const matching = sql.join(conditions, sql` `);
  const newest = sql`order by received_at desc, seq desc limit ${limit}`;

  if (refCode || ownerId) {
    return sql`select id from reports
      where state = any(${state}) and status = any(${status}) ${matching} ${newest}`;
  }
  // One short index scan for each state and status, so a rare pair costs no more than a common one.
  return sql`select id
    from unnest(${[...new Set(state)]}::text[]) as wanted_state,
      unnest(${[...new Set(status)]}::text[]) as wanted_status,
      lateral (
        select id, received_at, seq from reports
        where state = wanted_state and status = wanted_status ${matching} ${newest}
      ) as found
    ${newest}`;
}

/** Newest first. Its cost does not grow with the number of reports stored. */
export function findReports(db: Database, request: PageRequest): Promise<StoredReport[]> {
  return selectReports(db)
    .where('id', '=', sql<string>`any(array(${pageIds(request)}))`)
    .orderBy('receivedAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();
}

export async function listReports(
  db: Database,
  caller: Caller,
  { mine, cursor, limit, ...filter }: ReportQuery,
): Promise<ReportPage> {
  if (!mine) requireReviewer(caller);
  const found = await findReports(db, {
    ...filter,
    ownerId: mine ? caller.userId : undefined,
    after: cursor ? readCursor(cursor) : undefined,
    limit: limit + 1,
  });
  const page = found.slice(0, limit);
  const last = found.length > limit ? page.at(-1) : undefined;
  return {
    items: page.map((report) => toReport(report, caller)),
    nextCursor: last ? writeCursor(last) : null,
  };
}

import type { Coordinates } from '@tidecall/core/position/coordinates';
import { NEARBY_DISTANCE_M, NEARBY_INTERVAL_MS } from '@tidecall/core/reports/limits';
import type { ReportFilter, ReportQuery } from '@tidecall/core/reports/request-schemas';
import { getUrgencyRank } from '@tidecall/core/reports/urgency';
import {
  ANIMAL_GROUPS,
  STATES,
  STATUSES,
  type AnimalGroup,
  type State,
  type Status,
} from '@tidecall/core/reports/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/database';
import { selectReports, type StoredReport } from './reports';

// The shortest degree of latitude, so that a bounding box is never too small.
const METRES_PER_DEGREE = 110_000;

/** A report's position in a list. `rank` is its urgency rank, for `order: 'urgency'`. */
export interface SortKey {
  receivedAt: Date;
  seq: string;
  rank?: number;
}

interface PageRequest extends ReportFilter, Pick<ReportQuery, 'order' | 'updatesSince'> {
  ownerId?: string;
  /** The last report of the previous page. */
  after?: SortKey;
  limit: number;
}

const selectValues = <Value>(all: readonly Value[], selected: readonly Value[] = all) =>
  all.filter((value) => selected.includes(value));

interface Partition {
  state: State;
  status: Status;
  group?: AnimalGroup;
  needsResponse?: boolean;
  rank?: number;
}

/** Whether `request` needs an index that also leads with the group and `needs_response`. */
function usesGroupIndex({ group, speciesId, needsResponse, order }: PageRequest): boolean {
  return (
    order === 'urgency' || [group, speciesId, needsResponse].some((value) => value !== undefined)
  );
}

/** Each combination of values that `request` allows for the leading columns of its index. */
function listPartitions(request: PageRequest): Partition[] {
  const pairs = selectValues(STATES, request.state).flatMap((state) =>
    selectValues(STATUSES, request.status).map((status) => ({ state, status })),
  );
  if (!usesGroupIndex(request)) return pairs;

  const groups = selectValues(ANIMAL_GROUPS, request.group);
  const needValues = request.needsResponse === undefined ? [true, false] : [request.needsResponse];
  const minRank = request.order === 'urgency' ? (request.after?.rank ?? 0) : 0;
  return pairs
    .flatMap((pair) => groups.map((group) => ({ ...pair, group })))
    .flatMap((partition) => needValues.map((needsResponse) => ({ ...partition, needsResponse })))
    .map((partition) => ({ ...partition, rank: getUrgencyRank(partition) }))
    .filter(({ rank }) => rank >= minRank);
}

/** The earliest or latest `received_at` that a report observed at `observedAt` can have. */
function estimateArrival(observedAt: string, bound: 'min' | 'max') {
  const delay = sql`(select ${sql.raw(bound)}(received_at - observed_at) from reports)`;
  // In UTC, where an interval's day is always 24 hours.
  return sql`(${observedAt}::timestamp + ${delay}) at time zone 'UTC'`;
}

function buildCursorCondition({ receivedAt, seq, rank = 0 }: SortKey, order: PageRequest['order']) {
  if (order !== 'urgency') {
    return sql`received_at <= ${receivedAt} and (received_at < ${receivedAt} or seq < ${seq})`;
  }
  const start = sql`case when part.rank = ${rank} then ${receivedAt}::timestamptz else '-infinity' end`;
  return sql`received_at >= ${start} and (received_at > ${start} or seq > ${seq})`;
}

/** One short index scan for each partition, so that a rare combination costs no more than a common one. */
function selectPageIds(request: PageRequest): RawBuilder<string> {
  const { from, to, refCode, speciesId, ownerId, updatesSince, after, order, limit } = request;
  // An owner's filter must not reveal the findings.
  const groupColumn = sql.ref(ownerId ? 'reports.group' : 'effectiveGroup');
  const speciesColumn = sql.ref(ownerId ? 'speciesId' : 'effectiveSpeciesId');
  const conditions = [
    sql`reports.state = part.state and reports.status = part.status`,
    usesGroupIndex(request) &&
      sql`${groupColumn} = part."group" and needs_response = part."needsResponse"`,
    speciesId && sql`${speciesColumn} = ${speciesId}`,
    from && sql`observed_at >= ${from} and received_at >= ${estimateArrival(from, 'min')}`,
    to && sql`observed_at <= ${to} and received_at <= ${estimateArrival(to, 'max')}`,
    refCode && sql`ref_code = ${refCode}`,
    ownerId && sql`user_id = ${ownerId}`,
    updatesSince &&
      sql`id = any(array(
        select report_id from report_entries where kind = 'update' and at >= ${updatesSince}
      ))`,
    after && buildCursorCondition(after, order),
  ].flatMap((condition) => condition || []);
  const matches = sql.join(conditions, sql` and `);
  const partitions = sql`json_to_recordset(${JSON.stringify(listPartitions(request))})
    as part (state text, status text, "group" text, "needsResponse" boolean, rank integer)`;
  const arrival = order === 'urgency' ? sql`received_at, seq` : sql`received_at desc, seq desc`;
  const pageOrder = order === 'urgency' ? sql`part.rank, ${arrival}` : arrival;

  // These filters have selective indexes of their own.
  if (refCode || ownerId || updatesSince) {
    return sql`select id from reports
      join ${partitions} on true
      where ${matches} order by ${pageOrder} limit ${limit}`;
  }
  return sql`select id from ${partitions},
      lateral (
        select id, received_at, seq from reports
        where ${matches} order by ${arrival} limit ${limit}
      ) as found
    order by ${pageOrder} limit ${limit}`;
}

/** The reports of the uuid array `ids`, in its order. */
function selectInOrder(db: Database, ids: RawBuilder<unknown>): Promise<StoredReport[]> {
  const page = sql<{ pageId: string; pageIndex: number }>`(
    select * from unnest(${ids}) with ordinality as page (page_id, page_index)
  )`;
  return selectReports(db)
    .innerJoin(page.as('page'), 'page.pageId', 'reports.id')
    .orderBy('page.pageIndex')
    .execute();
}

/** One page, by default newest first. Its cost does not grow with the number of reports stored. */
export function findReports(db: Database, request: PageRequest): Promise<StoredReport[]> {
  return selectInOrder(db, sql`array(${selectPageIds(request)})`);
}

export function findReportsById(db: Database, ids: string[]): Promise<StoredReport[]> {
  return selectInOrder(db, sql`${ids}::uuid[]`);
}

/** The lead `leadId`, then its followers in order of arrival. */
export async function listLinkedIds(db: Database, leadId: string): Promise<string[]> {
  const followers = await db
    .selectFrom('reports')
    .select('id')
    .where('leadId', '=', leadId)
    .orderBy('seq')
    .execute();
  return [leadId, ...followers.map(({ id }) => id)];
}

/**
 * The positions of reports in `groups`, and of their updates, that lie within NEARBY_INTERVAL_MS of
 * `centre` and in a bounding box of NEARBY_DISTANCE_M around it.
 */
export async function listPositionsAround(
  db: Database,
  centre: Coordinates & { observedAt: string },
  groups: readonly AnimalGroup[],
) {
  const time = Date.parse(centre.observedAt);
  const latSpan = NEARBY_DISTANCE_M / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((centre.lat * Math.PI) / 180);
  const isInBox = sql`
    point.observed_at between ${new Date(time - NEARBY_INTERVAL_MS)} and ${new Date(time + NEARBY_INTERVAL_MS)}
    and point.lat between ${centre.lat - latSpan} and ${centre.lat + latSpan}
    and point.lng between ${centre.lng - lngSpan} and ${centre.lng + lngSpan}
    and effective_group = ${anyOf(groups)}`;
  const { rows } = await sql<Coordinates & { reportId: string; observedAt: Date }>`
    select id as report_id, lat, lng, observed_at from reports as point where ${isInBox}
    union all
    select report_id, point.lat, point.lng, point.observed_at
    from report_entries as point join reports on reports.id = report_id where ${isInBox}
  `.execute(db);
  return rows;
}

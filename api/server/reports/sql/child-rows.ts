import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ReportTables } from './tables';

type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;

/** For each property of `Row`: true to read the column of that name, or else an expression. */
export type ColumnMap<Row> = Record<KeyOfUnion<Row>, true | Expression<unknown>>;

export const AUTHOR_NAME = sql`(select display_name from users where users.id = by_user_id)`;

/** A subquery for a select from `reports`: that report's rows of `table`, as a JSON array. */
export function selectChildRows<Row>(
  table: keyof ReportTables,
  orderColumn: string,
  columns: ColumnMap<Row>,
): RawBuilder<Row[]> {
  const pairs = Object.entries(columns).map(
    ([name, source]) =>
      sql`${sql.lit(name)}, ${source === true ? sql.ref(`${table}.${name}`) : source}`,
  );
  return sql`(
    select coalesce(json_agg(json_build_object(${sql.join(pairs)}) order by ${sql.ref(orderColumn)}), '[]')
    from ${sql.table(table)} where report_id = reports.id
  )`;
}

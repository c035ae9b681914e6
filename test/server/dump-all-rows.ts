import type { TestDatabase } from '../support/test-database';

/** Returns every row of every table as text, including the job queue's schema. */
export async function dumpAllRows({ query }: TestDatabase): Promise<string> {
  const tables = await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(({ name }) => `select '${name} ' || t::text as line from ${name} t`);
  return (await query(selects.join(' union all '))).map(({ line }) => line).join('\n');
}

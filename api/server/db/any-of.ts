import { sql } from 'kysely';

/** For `where(column, '=', anyOf(list))`. Unlike `in`, it takes a list of any length, even none. */
export function anyOf<Item extends string>(items: readonly Item[]) {
  return sql<Item>`any(${items})`;
}

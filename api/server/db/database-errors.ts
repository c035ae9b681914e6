import { DatabaseError } from 'pg';

// Connection trouble, a deadlock, exhausted resources, a lock timeout, a shutdown.
const PASSING_SQL_STATE = /^(08|40|53|55P03|57)/;
// pg's own errors carry no code.
const LOST_CONNECTION =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|connect ENOENT|Connection terminated|not queryable|trying to connect/;

/** True when the same request may well work in a moment. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return error.severity === 'FATAL' || PASSING_SQL_STATE.test(error.code ?? '');
  }
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  return error instanceof Error && LOST_CONNECTION.test(error.message);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraint;
}

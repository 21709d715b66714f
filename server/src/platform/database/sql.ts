import { sql } from 'kysely';
import pg from 'pg';

/** For `where('id', '=', anyOf(ids))`: one parameter however long the list, and valid when it is empty. */
export const anyOf = <Value>(values: readonly Value[]) =>
  sql<Value>`any(${values})`;

export const violates = (error: unknown, constraint: string) =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

/** Whether an error means that the database cannot be reached, rather than that a query was wrong. */
export function isConnectionError(error: NodeJS.ErrnoException) {
  return (
    /^(connect|getaddrinfo)$/.test(error.syscall ?? '') ||
    /^(08|57P|53300|25P03|ECONN|EPIPE|ETIMEDOUT)/.test(error.code ?? '') ||
    /connection (terminated|error)|trying to connect/i.test(error.message)
  );
}

/** Rows in groups small enough for one INSERT, which takes at most 65,535 parameters. */
export function* inBatches<Row>(rows: readonly Row[], size = 1_000) {
  for (let at = 0; at < rows.length; at += size) {
    yield rows.slice(at, at + size);
  }
}

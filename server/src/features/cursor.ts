import { invalidInput } from '../platform/http';
import type { Context } from './context';

/** The position that a cursor of this list stands for. A cursor is sealed, so it tells nothing and can't be forged. */
export function readCursor<Position>(
  ctx: Context,
  list: string,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return ctx.keys.server.open(list, Buffer.from(cursor, 'base64url'));
  } catch {
    throw invalidInput({ cursor: 'invalid' });
  }
}

/** Cuts rows, fetched one past the limit, to a page with the cursor of the next. */
export function toPage<Row>(
  ctx: Context,
  list: string,
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next_cursor: last
      ? ctx.keys.server.seal(list, positionOf(last)).toString('base64url')
      : null,
  };
}

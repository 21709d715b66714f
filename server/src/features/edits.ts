import { isDeepStrictEqual } from 'node:util';
import type { ErrorCode } from '@anteroom/contract';
import pg from 'pg';
import { Refusal } from '../platform/http';

const FOREIGN_KEY_VIOLATION = '23503';

/** The properties to which an edit gives another value. */
export const changedKeys = <Row extends object>(row: Row, edit: Partial<Row>) =>
  (Object.keys(edit) as (keyof Row & string)[]).filter(
    key => edit[key] !== undefined && !isDeepStrictEqual(edit[key], row[key]),
  );

/** For a delete's `catch`: refuses with this code if other rows still point at the row. */
export const refuseIfReferenced = (code: ErrorCode) => (error: unknown) => {
  const isReferenced =
    error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
  throw isReferenced ? new Refusal(code) : error;
};

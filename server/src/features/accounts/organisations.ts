import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database';
import type { Context } from '../context';

export function insertOrganisation(ctx: Context, db: Db, name: string) {
  const id = randomUUID();
  return db
    .insertInto('organisations')
    .values({
      id,
      name,
      data_key: ctx.keys.newDataKey(id),
      created_at: ctx.clock.now(),
    })
    .returning(['id', 'name', 'created_at'])
    .executeTakeFirstOrThrow();
}

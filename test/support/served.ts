import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Inbox } from '../../dev/inbox/inbox';
import type { Context } from '../../server/src/features/context';
import type { Clock } from '../../server/src/platform/clock';

/** What it takes to act on a server, which may be in another process. */
export interface Served {
  url: string;
  ctx: Context;
  clock: Clock;
  inbox: Inbox;
  settle(): Promise<void>;
}

/** Waits until every job has been tried. Those waiting for a retry are left. */
export async function jobsTried({ db }: Context) {
  const unfinished = sql`select from pgboss.job
    where state = 'active' or data->'failures' is null limit 1`;
  while ((await unfinished.execute(db)).rows.length > 0) await pause(20);
}

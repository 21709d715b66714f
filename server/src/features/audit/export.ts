import {
  refuseOverRowLimit,
  sheetDownload,
  wallTime,
} from '../../platform/sheets';
import type { Handler } from '../feature';
import { ENTRY_COLUMNS, entriesIn } from './read';
import { recordAudit } from './record';
import { wordEntry } from './wording';
import { WORDS } from './words';

const BATCH = 1_000;

export const exportAudit: Handler<'exportAudit'> = async (
  ctx,
  { caller, query, reply },
) => {
  const { timezone, format } = query;
  const words = WORDS[query.language ?? caller.language];
  const entries = entriesIn(ctx.db, caller.org_id, query);
  const { count, last } = await entries
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max('seq').as('last'),
    ])
    .executeTakeFirstOrThrow();
  refuseOverRowLimit(count);
  await recordAudit(ctx, ctx.db, caller, 'audit_exported', { count });

  async function* batches() {
    for (let after = 0; after < last;) {
      const rows = await entries
        .select(ENTRY_COLUMNS)
        .where('seq', '>', after)
        .where('seq', '<=', last)
        .orderBy('seq')
        .limit(BATCH)
        .execute();
      yield rows.map(row => {
        const { who, what, detail } = wordEntry(words, row);
        const when = wallTime(row.at.getTime(), timezone);
        const reference = row.subject.id ?? null;
        return [when, who, row.actor_email, what, detail, reference];
      });
      after = rows.at(-1)?.seq ?? last;
    }
  }
  return sheetDownload(
    reply,
    { name: 'audit-trail', format },
    {
      title: words.title,
      headings: [`${words.time} (${timezone})`, ...words.headings],
      batches: batches(),
    },
  );
};

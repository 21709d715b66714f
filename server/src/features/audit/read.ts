import {
  AUDIT_ACTIONS,
  endOfDate,
  rangeProblems,
  startOfDate,
  type AuditView,
} from '@anteroom/contract';
import type { Db } from '../../platform/database';
import { invalidInput } from '../../platform/http';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { wordEntry } from './wording';
import { WORDS } from './words';

const LIST = 'audit';

export const ENTRY_COLUMNS = [
  'seq',
  'action',
  'actor_id',
  'subject',
  'at',
  'users.full_name as actor_name',
  'users.email as actor_email',
] as const;

export function entriesIn(db: Db, orgId: string, view: AuditView) {
  const problems = rangeProblems(view);
  if (problems) throw invalidInput(problems);
  const { topic, from, to, timezone } = view;
  let entries = db
    .selectFrom('audit_entries')
    .leftJoin('users', 'users.id', 'actor_id')
    .where('audit_entries.org_id', '=', orgId);
  if (topic) entries = entries.where('action', 'in', AUDIT_ACTIONS[topic]);
  if (from) entries = entries.where('at', '>=', startOfDate(from, timezone));
  if (to) entries = entries.where('at', '<', endOfDate(to, timezone));
  return entries;
}

export const listAudit: Handler<'listAudit'> = async (
  ctx,
  { caller, query },
) => {
  const before = readCursor<number>(ctx, LIST, query.cursor);
  const rows = await entriesIn(ctx.db, caller.org_id, query)
    .select(ENTRY_COLUMNS)
    .where('seq', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('seq', 'desc')
    .limit(query.limit + 1)
    .execute();
  const words = WORDS[query.language ?? caller.language];
  const page = toPage(ctx, LIST, rows, query.limit, row => row.seq);
  return {
    ...page,
    items: page.items.map(row => ({
      action: row.action,
      actor_id: row.actor_id,
      subject: row.subject,
      at: row.at.toISOString(),
      words: wordEntry(words, row),
    })),
  };
};

import {
  check,
  emailSchema,
  phoneSchema,
  searchWords,
  type VisitorDetails,
} from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';
import { readCursor, toPage } from '../cursor';
import type { Handler } from '../feature';
import { readCandidates } from '../ledger/candidates';
import { selectionOf } from '../ledger/filters';
import type { Position } from '../ledger/ordering';
import { searchFor, type Search } from '../ledger/search';
import { holdsTerms } from '../ledger/search-index';
import { termsOfContact } from '../ledger/search-terms';
import { openVisit } from '../visits/read';
import { openRecord } from '../visits/record';

const LIST = 'personal-data';

interface PersonSearch extends Search {
  isSought(visitor: VisitorDetails): boolean;
}

/** "+44 7700 900123" is also "07700 900123". */
function isSameNumber(one: string, other: string) {
  const [a = '', b = ''] = [one, other].map(phone =>
    phone.replace(/^[+0]+(?=\d{7})/, ''),
  );
  return a.endsWith(b) || b.endsWith(a);
}

/** Unlike the log's search, it never finds a visit by its company or its host. */
function searchForPerson(cipher: Cipher, text: string): PersonSearch {
  const byName = searchFor(cipher, searchWords(text));
  const email = check(emailSchema, text).value;
  const phone = check(phoneSchema, text).value;
  if (!email && !phone) {
    return {
      ...byName,
      isSought: ({ full_name }) => byName.matches(full_name),
    };
  }
  const byContact = holdsTerms(termsOfContact(cipher, { email, phone }));
  return {
    ...byName,
    byVisitor: byContact,
    indexed: byContact,
    isSought: visitor =>
      phone && visitor.phone
        ? isSameNumber(phone, visitor.phone)
        : visitor.email === email,
  };
}

export const findPersonalData: Handler<'findPersonalData'> = async (
  ctx,
  { caller, query: { q, cursor, limit } },
) => {
  const after = readCursor<Position>(ctx, LIST, cursor);
  if (searchWords(q).length === 0) return { items: [], next_cursor: null };
  const cipher = await ctx.keys.of(ctx.db, caller.org_id);
  const search = searchForPerson(cipher, q);
  const candidates = readCandidates(
    ctx.db,
    await selectionOf(ctx, caller, {}),
    search,
    { order: 'newest', after, size: limit + 1 },
  );
  const rows = [];
  for await (const row of candidates) {
    const { visitor } = openRecord(cipher, row);
    if (visitor && search.isSought(visitor)) rows.push(row);
    if (rows.length > limit) break;
  }
  const page = toPage(ctx, LIST, rows, limit, row => row.position);
  return { ...page, items: page.items.map(row => openVisit(cipher, row)) };
};
